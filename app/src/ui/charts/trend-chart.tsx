import { curveMonotoneX } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-wagmi-charts';
import { exact, figure } from '../format';
import { Row, useContentWidth } from '../layout';
import { Text } from '../text';
import { space, themedStyles, useTheme, type Tone } from '../theme';

const HEIGHT = 96;
const GUTTER = 8;
const AXIS_WIDTH = 40;
/** wagmi-charts keeps this much under its plot for labels of its own. */
const RESERVED = 40;

const useStyles = themedStyles((theme) => ({
  axis: { width: AXIS_WIDTH, height: HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, height: HEIGHT, overflow: 'hidden' },
  grid: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: GUTTER,
    bottom: GUTTER,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.line,
  },
  only: { margin: 'auto', width: 10, height: 10, borderRadius: 5 },
  rounds: { marginLeft: AXIS_WIDTH },
}));

interface Props {
  label: string;
  /** At least one, oldest first. */
  points: { round: number; value: number }[];
  tone?: Tone;
}

/** A figure round by round. Holding a finger on it reads off any round. */
export function TrendChart({ label, points, tone = 'accent' }: Props): ReactElement {
  const styles = useStyles();
  const color = useTheme()[tone];
  const width = useContentWidth() - 2 * space.md - AXIS_WIDTH;
  const [cursor, setCursor] = useState(-1);
  const values = points.map(({ value }) => value);
  const flat = Math.min(...values) === Math.max(...values) ? 1 : 0;
  const range = { min: Math.min(...values) - flat, max: Math.max(...values) + flat };
  const decimals = range.max - range.min > 20 ? 0 : 1;
  const shown = points[cursor] ?? points.at(-1);
  const spoken = points.map(({ round, value }) => `round ${round}: ${exact(value)}`).join(', ');

  return (
    <View accessible role="img" aria-label={`${label}, ${spoken}`}>
      <Row style={{ gap: 0 }}>
        <View style={styles.axis}>
          <Text kind="tiny" tone="quiet" numeric>
            {figure(range.max, decimals)}
          </Text>
          <Text kind="tiny" tone="quiet" numeric>
            {figure(range.min, decimals)}
          </Text>
        </View>
        <View style={styles.plot}>
          <View style={styles.grid} />
          {points.length === 1 ? (
            <View style={[styles.only, { backgroundColor: color }]} />
          ) : (
            <LineChart.Provider
              data={points.map(({ round, value }) => ({ timestamp: round, value }))}
              yRange={range}
              onCurrentIndexChange={setCursor}
            >
              <LineChart
                width={width}
                height={HEIGHT + RESERVED}
                yGutter={GUTTER}
                shape={curveMonotoneX}
              >
                <LineChart.Path color={color} width={2}>
                  <LineChart.Gradient />
                </LineChart.Path>
                <LineChart.CursorCrosshair color={color} minDurationMs={80} />
              </LineChart>
            </LineChart.Provider>
          )}
        </View>
      </Row>
      <Row spread style={styles.rounds}>
        <Text kind="tiny" tone="quiet">
          {points.length > 1 && `R${points[0]?.round}`}
        </Text>
        <Text kind="label" numeric>{`Round ${shown?.round}: ${exact(shown?.value)}`}</Text>
        <Text kind="tiny" tone="quiet">
          {points.length > 1 && `R${points.at(-1)?.round}`}
        </Text>
      </Row>
    </View>
  );
}
