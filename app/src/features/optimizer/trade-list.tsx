import type { OptimizerResult } from '@fba/core/api/optimizer';
import type { Market } from '@fba/core/rules/almanac';
import type { ReactElement } from 'react';
import { useSeason } from '../../data/season';
import { TradeRow } from '../../parts/trade-row';
import { nameOf } from '../../parts/words';
import { isVisibleChange } from '../../ui/format';
import { Crown } from '../../ui/icons';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Gain } from './gain';

interface Props {
  result: OptimizerResult;
  baselinePoints: number;
  market: Market;
}

/** The parts of a result's gain over `baselinePoints`: each trade, and the better use of the base. */
export function TradeList({ result, baselinePoints, market }: Props): ReactElement {
  const season = useSeason();
  const theme = useTheme();
  const roleGain = result.baseExpectedPoints - baselinePoints;
  return (
    <Card aria-label="Trades">
      {result.trades.map(({ outId, inId, gain, reason }) => (
        <Column key={inId} gap="sm">
          <Column>
            <TradeRow market={market} outId={outId} inId={inId} />
            <Row>
              <Text kind="note" grow>
                {reason}
              </Text>
              <Gain points={gain} />
            </Row>
          </Column>
          <Divider />
        </Column>
      ))}
      <Row>
        <Crown size={18} color={theme.accent} />
        <Column grow>
          <Text tone="quiet">
            Captain <Text kind="strong">{nameOf(season, result.resultLineup.captainId)}</Text>
          </Text>
          {isVisibleChange(roleGain) && (
            <Text kind="note">
              {`Choosing the captain${season.rules.bench ? ' and bench' : ''} anew, before any trade.`}
            </Text>
          )}
        </Column>
        {isVisibleChange(roleGain) && <Gain points={roleGain} />}
      </Row>
    </Card>
  );
}
