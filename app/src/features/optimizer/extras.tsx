import type { OptimizerResult } from '@fba/core/api/optimizer';
import { formatCount } from '@fba/core/format-count';
import { planGameDays } from '@fba/core/game-day/plan';
import type { Market } from '@fba/core/rules/almanac';
import type { Projections } from '@fba/core/rules/outlook';
import { tradesBetween } from '@fba/core/rules/trades';
import { uniqBy } from 'es-toolkit/array';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSeason } from '../../data/season';
import { shortNameOf } from '../../parts/words';
import { figure, signed } from '../../ui/format';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themedStyles } from '../../ui/theme';
import { Touch } from '../../ui/touch';

const TALLEST = 64;

const useStyles = themedStyles((theme) => ({
  bars: { alignItems: 'flex-end', columnGap: 6 },
  step: { flexGrow: 1, flexBasis: 0, maxWidth: '50%', gap: space.xs },
  denseStep: { flexGrow: 0, flexBasis: '15%' },
  bar: { borderRadius: radius.sm, backgroundColor: theme.line },
  chosenBar: { backgroundColor: theme.fill.accent },
  option: { padding: space.sm, borderRadius: radius.md, borderWidth: 1, borderColor: theme.line },
  chosen: { borderColor: theme.accent },
}));

interface LadderProps {
  /** The best result at each limit, in ascending order of `maxChanges`. */
  results: OptimizerResult[];
  /** The expected points that each gain is measured from. */
  baselinePoints: number;
  tradeCount: number;
  onChoose: (maxChanges: number) => void;
}

export const TradeLadder = memo(function TradeLadder({
  results,
  baselinePoints,
  tradeCount,
  onChoose,
}: LadderProps): ReactElement | null {
  const styles = useStyles();
  // Of several results with one number of trades, that with the highest limit is the best.
  const steps = uniqBy([...results].reverse(), ({ trades }) => trades.length).reverse();
  if (steps.length < 2) return null;
  const getGain = (step: OptimizerResult): number => step.expectedPoints - baselinePoints;
  const isDense = steps.length > 5;
  const most = Math.max(1, ...steps.map(getGain));
  return (
    <Card title="What each trade is worth">
      <Row wrap role="radiogroup" aria-label="Number of trades" style={styles.bars}>
        {steps.map((step) => (
          <Touch
            key={step.maxChanges}
            role="radio"
            aria-checked={step.trades.length === tradeCount}
            onPress={() => onChoose(step.maxChanges)}
            style={[styles.step, isDense && styles.denseStep]}
          >
            <Text kind="label" numeric center compact>
              {signed(getGain(step))}
            </Text>
            <View
              style={[
                styles.bar,
                step.trades.length === tradeCount && styles.chosenBar,
                { height: Math.max(4, (TALLEST * getGain(step)) / most) },
              ]}
            />
            <Text kind="tiny" tone="quiet" center>
              {isDense ? step.trades.length : formatCount(step.trades.length, 'trade')}
            </Text>
          </Touch>
        ))}
      </Row>
    </Card>
  );
});

interface AlternativesProps {
  market: Market;
  projections: Projections;
  /** The best result first. */
  results: OptimizerResult[];
  chosen: number;
  onChoose: (index: number) => void;
}

export function Alternatives({
  market,
  projections,
  results,
  chosen,
  onChoose,
}: AlternativesProps): ReactElement | null {
  const styles = useStyles();
  const season = useSeason();
  const { rules } = season;
  const gains = useMemo(
    () =>
      results.map(
        ({ resultLineup }) => planGameDays(rules, market, projections, resultLineup).gain,
      ),
    [rules, market, projections, results],
  );
  const [best] = results;
  if (!best) return null;
  const withMoves = results.map(
    ({ expectedPoints }, index) => expectedPoints + (gains[index] ?? 0),
  );
  const bestWithMoves = withMoves.indexOf(Math.max(...withMoves));
  const names = (ids: string[]): string => ids.map((id) => shortNameOf(season, id)).join(', ');
  return (
    <Card title="Close alternatives">
      <Column gap="sm" role="radiogroup" aria-label="Lineups">
        {results.map((result, index) => {
          const { ins, outs } = tradesBetween(best.resultLineup, result.resultLineup);
          return (
            <Touch
              key={index}
              role="radio"
              aria-checked={index === chosen}
              onPress={() => onChoose(index)}
              style={[styles.option, index === chosen && styles.chosen]}
            >
              <Row>
                <Column grow>
                  <Text kind="label">
                    {index === 0 ? 'The top result' : `${names(ins)} instead of ${names(outs)}`}
                  </Text>
                  <Text kind="note" tone={index === bestWithMoves ? 'good' : 'quiet'}>
                    {`${figure(withMoves[index])} with game-day moves${index === bestWithMoves ? ': the best' : ''}`}
                  </Text>
                </Column>
                <Text kind="heading" numeric>
                  {figure(result.expectedPoints)}
                </Text>
              </Row>
            </Touch>
          );
        })}
      </Column>
    </Card>
  );
}
