import type { Selection } from '@fba/core/api/lineups';
import { planGameDays } from '@fba/core/game-day/plan';
import type { Step } from '@fba/core/game-day/steps';
import type { Market } from '@fba/core/rules/almanac';
import { expectedPoints, type Projections } from '@fba/core/rules/outlook';
import { startersOf } from '@fba/core/rules/roles';
import { sameSelection } from '@fba/core/rules/squad';
import { useMemo, type ReactElement } from 'react';
import { useSeason } from '../data/season';
import { Button } from '../ui/button';
import { Pill } from '../ui/figures';
import { figure, signed, weekday } from '../ui/format';
import { ArrowUpDown, Crown } from '../ui/icons';
import { Card, Column } from '../ui/layout';
import { Text } from '../ui/text';
import { AdviceRow } from './advice-row';
import { shortNameOf } from './words';

function AfterDay({ step: { afterDay, armband, swaps } }: { step: Step }): ReactElement {
  const season = useSeason();
  const name = (id: string): string => shortNameOf(season, id);
  const formatCondition = (subject: string, under: number): string =>
    `if ${subject} scored under ${figure(under, 0)}`;
  return (
    <Column gap="sm">
      <Text kind="label" tone="quiet">{`After ${weekday(afterDay)}’s games`}</Text>
      {swaps.map(({ outIds, anyone, under, inId }, index) => {
        const outNames = outIds.map(name).join(', ');
        const rank = index === 0 ? 'the lowest' : 'the next lowest';
        const group = anyone ? `${rank} on court` : `${rank} of ${outNames}`;
        return (
          <AdviceRow
            key={inId}
            icon={ArrowUpDown}
            note={formatCondition(outIds.length === 1 ? outNames : group, under)}
          >
            Bring on <Text kind="strong">{name(inId)}</Text>
          </AdviceRow>
        );
      })}
      {armband && (
        <AdviceRow
          icon={Crown}
          note={formatCondition(
            armband.captainId ? name(armband.captainId) : 'your captain',
            armband.under,
          )}
        >
          Move the armband to <Text kind="strong">{name(armband.toId)}</Text>
        </AdviceRow>
      )}
    </Column>
  );
}

interface Props {
  market: Market;
  projections: Projections;
  selection: Selection;
  onArrange?: (arrangement: Selection) => void;
  /** Rendered when the plan has no steps, as in a round with one game day. */
  fallback?: ReactElement;
}

/** Whom to start and captain first, and what to do after each game day. */
export function GameDayPlan({
  market,
  projections,
  selection,
  onArrange,
  fallback,
}: Props): ReactElement | null {
  const season = useSeason();
  const { rules } = season;
  const { arrangement, gain, steps } = useMemo(
    () => planGameDays(rules, market, projections, selection),
    [rules, market, projections, selection],
  );
  if (steps.length === 0) return fallback ?? null;
  const name = (id: string | null): string => shortNameOf(season, id);
  return (
    <Card title="Game-day plan" aside={<Pill tone="good" label={`${signed(gain)} expected`} />}>
      <Column gap="xs">
        <Text kind="label" tone="quiet">
          Before the deadline, if you can come back between days
        </Text>
        <Text>
          Captain <Text kind="strong">{name(arrangement.captainId)}</Text>.
          {rules.bench && ` Start ${startersOf(rules, arrangement).map(name).join(', ')}.`}
          {arrangement.sixthManId !== null && ` Sixth man: ${name(arrangement.sixthManId)}.`}
        </Text>
      </Column>
      {steps.map((step) => (
        <AfterDay key={step.afterDay} step={step} />
      ))}
      <Text kind="note">
        {`Expect ${figure(expectedPoints(rules, projections, selection) + gain)} points with these moves. Arranged this way but left alone, the team expects ${figure(expectedPoints(rules, projections, arrangement))}.`}
      </Text>
      {onArrange && !sameSelection(arrangement, selection) && (
        <Button label="Arrange the court this way" onPress={() => onArrange(arrangement)} />
      )}
    </Card>
  );
}
