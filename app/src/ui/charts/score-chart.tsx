import type { ReactElement } from 'react';
import { View } from 'react-native';
import { exact, figure } from '../format';
import { Text } from '../text';
import { faded, space, themedStyles } from '../theme';

const PLOT_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;
/** The scale reaches at least this score, so that a reserve's bars stay short. */
const MIN_SCALE_SCORE = 20;

const useStyles = themedStyles((theme) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  column: { flex: 1, maxWidth: 56, gap: 2 },
  bar: { borderRadius: space.xs, backgroundColor: faded(theme.quiet, 0.45) },
  aboveAverage: { backgroundColor: theme.fill.accent },
  negative: { backgroundColor: theme.fill.bad },
}));

interface Props {
  /** Oldest first. `score` is null for a round without a game played. */
  rounds: { round: number; score: number | null }[];
  average: number;
}

/** One labelled bar for each round. A negative score hangs below the zero line. */
export function ScoreChart({ rounds, average }: Props): ReactElement {
  const styles = useStyles();
  const scores = rounds.map(({ score }) => score ?? 0);
  const minScore = Math.min(0, ...scores);
  const heightPerPoint = PLOT_HEIGHT / (Math.max(MIN_SCALE_SCORE, ...scores) - minScore);
  const description = rounds
    .map(({ round, score }) => `round ${round}: ${score === null ? 'did not play' : exact(score)}`)
    .join(', ');
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {rounds.map(({ round, score }) => {
        const value = score ?? 0;
        const height = Math.max(MIN_BAR_HEIGHT, Math.abs(value) * heightPerPoint);
        const marginBottom = (Math.min(0, value) - minScore) * heightPerPoint;
        return (
          <View key={round} style={styles.column}>
            <Text kind="tiny" numeric center>
              {figure(score, 0)}
            </Text>
            <View
              style={[
                styles.bar,
                score !== null && score >= average && styles.aboveAverage,
                value < 0 && styles.negative,
                { height, marginBottom },
              ]}
            />
            <Text kind="tiny" tone="quiet" numeric center>
              {round}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
