import { boardOf, selectionOn } from '@fba/core/rules/board';
import type { ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { goBack, useNavigator } from '../../navigation/routes';
import { GameDayPlan } from '../../parts/game-day-plan';
import { Missing } from '../../parts/missing';
import { usePlan } from '../../parts/plan';
import { PremiumBlock } from '../../parts/premium';
import { Screen } from '../../parts/screen';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';

/** The game-day plan for the lineup in the Creator. */
export function GameDayPlanScreen(): ReactElement {
  const navigator = useNavigator();
  const plan = usePlan();
  const projections = useProjections(plan?.round.number);
  if (!plan) return <Missing what="round" />;
  const { rules, market } = plan.standing;
  return (
    <Screen title="Between game days" subtitle={`Round ${plan.round.number}`}>
      <Text tone="quiet">
        {rules.bench
          ? 'After each day’s games you may bring on, or captain, someone who has yet to play. So start those who play first, and keep the later ones as a second chance.'
          : 'After each day’s games you may move the armband to someone who has yet to play. So captain an early player, and keep a later one as a second chance.'}
      </Text>
      <PremiumBlock
        of={projections}
        title="Game-day plan"
        pitch="Whom to start and captain first, and the scores under which to switch."
        rows={5}
      >
        {(data) => (
          <GameDayPlan
            market={market}
            projections={data}
            selection={selectionOn(plan.board)}
            fallback={<Notice>This team has nothing to gain from moves between game days.</Notice>}
            onArrange={(arrangement) => {
              plan.setBoard(boardOf(rules, market, arrangement));
              goBack(navigator);
            }}
          />
        )}
      </PremiumBlock>
    </Screen>
  );
}
