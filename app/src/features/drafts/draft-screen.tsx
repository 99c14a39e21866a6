import type { Round } from '@fba/core/api/league';
import type { SavedLineup } from '@fba/core/api/lineups';
import { boardOf } from '@fba/core/rules/board';
import { readOnlyNotice } from '@fba/core/rules/edits';
import type { ReactElement } from 'react';
import { useProjections } from '../../data/forecasts';
import { useLineups } from '../../data/lineups';
import { useRuntime } from '../../data/runtime-context';
import { useSeason } from '../../data/season';
import type { ScreenProps } from '../../navigation/routes';
import { DraftWarnings } from '../../parts/concerns';
import { Court } from '../../parts/court/court';
import { planningFigures } from '../../parts/court/planning-figures';
import { GameDayPlan } from '../../parts/game-day-plan';
import { Missing } from '../../parts/missing';
import { useOpenInCreator } from '../../parts/plan';
import { Screen } from '../../parts/screen';
import { TradeRow } from '../../parts/trade-row';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/choices';
import { Lock, Share } from '../../ui/icons';
import { Card, Divider, Row } from '../../ui/layout';
import { Notice } from '../../ui/states';
import { Text } from '../../ui/text';
import { tellFailure } from '../../ui/toasts';
import { useDraftActions } from './draft-actions';
import { DraftFigures, DraftState } from './draft-card';
import { movesFor } from './moves';

function DraftPage({ round, draft }: { round: Round; draft: SavedLineup }): ReactElement {
  const season = useSeason();
  const { sharing } = useRuntime().services;
  const standing = useLineups().standing(round);
  const projections = useProjections(round.number).data;
  const openInCreator = useOpenInCreator();
  const { main } = useDraftActions(round, draft);
  const { rules, market } = standing;
  const { trades, roles, text } = movesFor(season, standing, draft);
  const readOnly = season.hasStarted(round);

  return (
    <Screen
      title={draft.name}
      subtitle={`Draft for round ${round.number}`}
      aside={<DraftState draft={draft} />}
      footer={
        <Row>
          {main.map((action) => (
            <Button key={action.label} grow {...action} />
          ))}
        </Row>
      }
    >
      {readOnly && (
        <Notice tone="caution" icon={Lock}>
          {readOnlyNotice(round)}
        </Notice>
      )}
      <DraftWarnings round={round} draft={draft} />
      <Card
        title="In the official game"
        aside={
          <Chip icon={Share} label="Share" onPress={() => sharing.text(text).catch(tellFailure)} />
        }
      >
        {trades.map((trade) => (
          <TradeRow key={trade.inId} market={market} {...trade} />
        ))}
        {trades.length === 0 && <Text tone="quiet">Make no trades.</Text>}
        <Divider />
        {roles.map(({ label, names }) => (
          <Text key={label} tone="quiet">
            {label}: <Text kind="strong">{names}</Text>
          </Text>
        ))}
      </Card>
      <Card>
        <DraftFigures round={round} draft={draft} />
      </Card>
      <Court
        board={boardOf(rules, market, draft)}
        round={round}
        figures={planningFigures(standing, projections)}
      />
      {projections && !readOnly && (
        <GameDayPlan
          market={market}
          projections={projections}
          selection={draft}
          onArrange={(arranged) => openInCreator(round, arranged, draft.id)}
        />
      )}
    </Screen>
  );
}

export function DraftScreen({ route }: ScreenProps<'Draft'>): ReactElement {
  const draft = useLineups().all.find(({ id, kind }) => id === route.params.id && kind === 'draft');
  const round = useSeason().almanac.round(draft?.roundId ?? '');
  return draft && round ? <DraftPage round={round} draft={draft} /> : <Missing what="draft" />;
}
