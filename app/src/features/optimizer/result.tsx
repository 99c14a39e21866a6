import type { Objective, OptimizerResult } from '@fba/core/api/optimizer';
import { formatCount } from '@fba/core/format-count';
import type { Market } from '@fba/core/rules/almanac';
import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { TradeRow } from '../../parts/trade-row';
import { nameOf } from '../../parts/words';
import { Stat } from '../../ui/figures';
import { figure, signed } from '../../ui/format';
import { Crown } from '../../ui/icons';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme, type Tone } from '../../ui/theme';

const HEADLINES: Record<Objective, string> = {
  points: 'Best possible',
  consistency: 'Steadiest',
  turnBalance: 'Best spread over the game days',
  budgetGain: 'Biggest price rise',
};

export const gainOf = (result: OptimizerResult): number =>
  result.expectedPoints - result.baseExpectedPoints;

const toneOf = (gain: number): Tone => (gain >= 0.05 ? 'good' : gain <= -0.05 ? 'bad' : 'quiet');

export function Result({
  result,
  objective,
  market,
}: {
  result: OptimizerResult;
  objective: Objective;
  market: Market;
}): ReactElement {
  const season = useSeason();
  const theme = useTheme();
  const { trades, projectedBudget, creditsLeft } = result;
  const hasSales = trades.some(({ outId }) => outId !== null);
  return (
    <>
      <Card aria-label="Result" style={{ gap: 0 }}>
        <Text kind="note">
          {trades.length === 0
            ? 'No trade improves on this team'
            : `${HEADLINES[objective]} with ${formatCount(trades.length, hasSales ? 'trade' : 'pick')}`}
        </Text>
        <Row spread wrap>
          <Text kind="hero" numeric tone={toneOf(gainOf(result))}>
            {signed(gainOf(result))}
            <Text kind="note"> pts</Text>
          </Text>
          <Row gap="lg">
            <Stat label="Expected" value={figure(result.expectedPoints)} />
            <Stat label="Credits left" value={figure(creditsLeft)} />
          </Row>
        </Row>
        <Text kind="note">{`Projected budget ${figure(projectedBudget)} + ${figure(creditsLeft)} left = ${figure(projectedBudget + creditsLeft)}`}</Text>
      </Card>
      <Card aria-label="Trades">
        {trades.map(({ outId, inId, gain, reason }) => (
          <Column key={inId} gap="sm">
            <Column>
              <TradeRow market={market} outId={outId} inId={inId} />
              <Row>
                <Text kind="note" grow>
                  {reason}
                </Text>
                <Text kind="heading" numeric tone={toneOf(gain)}>
                  {signed(gain)}
                </Text>
              </Row>
            </Column>
            <Divider />
          </Column>
        ))}
        <Row>
          <Crown size={18} color={theme.accent} />
          <Text tone="quiet">
            Captain <Text kind="strong">{nameOf(season, result.resultLineup.captainId)}</Text>
          </Text>
        </Row>
      </Card>
    </>
  );
}
