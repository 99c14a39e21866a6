import type { Round } from '@fba/core/api/league';
import type { Objective, OptimizerResult } from '@fba/core/api/optimizer';
import { formatCount } from '@fba/core/format-count';
import type { Market } from '@fba/core/rules/almanac';
import { costOf } from '@fba/core/rules/lineup';
import { toCredits } from '@fba/core/rules/money';
import { reliability, type Projections } from '@fba/core/rules/outlook';
import type { ReactElement } from 'react';
import { dotted } from '../../parts/words';
import { Stat } from '../../ui/figures';
import { figure, signed, weekday } from '../../ui/format';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Gain } from './gain';

const HEADLINES: Record<Objective, string> = {
  points: 'Best possible',
  consistency: 'Steadiest',
  turnBalance: 'Best spread over the game days',
  budgetGain: 'Biggest price rise',
};

interface Props {
  result: OptimizerResult;
  /** The expected points that the gain is measured from. */
  baselinePoints: number;
  objective: Objective;
  isAlternative: boolean;
  round: Round;
  market: Market;
  projections: Projections | undefined;
}

function formatHeadline({
  result: { trades, maxChanges },
  objective,
  isAlternative,
}: Props): string {
  const prefix = isAlternative ? 'A close alternative' : HEADLINES[objective];
  if (trades.length === 0) {
    return isAlternative || maxChanges === 0
      ? `${prefix} with no trade`
      : 'No trade improves on this team';
  }
  const hasSales = trades.some(({ outId }) => outId !== null);
  return `${prefix} with ${formatCount(trades.length, hasSales ? 'trade' : 'pick')}`;
}

/** The figure that an objective other than points aims at. */
function formatObjectiveFigure({
  result,
  objective,
  round,
  market,
  projections,
}: Props): string | undefined {
  const lineup = result.resultLineup;
  if (objective === 'points' || !projections) return undefined;
  if (objective === 'consistency') return `Reliability ${reliability(projections, lineup)} of 100`;
  if (objective === 'budgetGain') {
    return `Prices should move ${signed(result.projectedBudget - toCredits(costOf(market, lineup)))} credits`;
  }
  const countPlayers = (day: string): number =>
    lineup.playerIds.filter((id) => projections.get(id)?.gameDay === day).length;
  if (!round.gameDays.some((day) => countPlayers(day) > 0)) return undefined;
  return dotted(...round.gameDays.map((day) => `${countPlayers(day)} on ${weekday(day)}`));
}

export function ResultSummary(props: Props): ReactElement {
  const { expectedPoints, projectedBudget, creditsLeft } = props.result;
  const objectiveFigure = formatObjectiveFigure(props);
  return (
    <Card aria-label="Result" style={{ gap: 0 }}>
      <Text kind="note">{formatHeadline(props)}</Text>
      {objectiveFigure !== undefined && <Text kind="heading">{objectiveFigure}</Text>}
      <Row spread wrap>
        <Gain kind="hero" points={expectedPoints - props.baselinePoints}>
          <Text kind="note"> pts</Text>
        </Gain>
        <Row gap="lg">
          <Stat label="Expected" value={figure(expectedPoints)} />
          <Stat label="Credits left" value={figure(creditsLeft)} />
        </Row>
      </Row>
      <Text kind="note">{`Projected budget ${figure(projectedBudget)} + ${figure(creditsLeft)} left = ${figure(projectedBudget + creditsLeft)}`}</Text>
    </Card>
  );
}
