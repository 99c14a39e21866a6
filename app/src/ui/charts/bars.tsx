import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { figure } from '../format';
import { Text } from '../text';
import { faded, radius, space, themedStyles, useTheme, type Theme } from '../theme';

const useStyles = themedStyles((theme) => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: theme.line,
    justifyContent: 'center',
  },
  span: {
    position: 'absolute',
    height: 6,
    borderRadius: radius.round,
    backgroundColor: faded(theme.fill.accent, 0.55),
  },
  dot: {
    position: 'absolute',
    width: 12,
    height: 12,
    marginLeft: -6,
    borderRadius: radius.round,
    backgroundColor: theme.accent,
  },
  form: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: 24, width: 33 },
  game: { width: 5, borderRadius: 1.5, backgroundColor: faded(theme.quiet, 0.6) },
  latest: { backgroundColor: theme.fill.accent },
  cell: {
    flex: 1,
    minHeight: 34,
    justifyContent: 'center',
    borderRadius: radius.sm,
    paddingVertical: space.xs,
  },
}));

const share = (value: number): DimensionValue => `${clamp(value, 0, 1) * 100}%`;

/** All ranges share one scale, so that they can be compared down a list. */
const onScale = (points: number): number => (points + 5) / 50;

export function RangeBar({
  low,
  high,
  expectedPoints,
}: {
  low: number;
  high: number;
  expectedPoints: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={`likely between ${figure(low, 0)} and ${figure(high, 0)}`}
      style={styles.track}
    >
      <View style={[styles.span, { left: share(onScale(low)), right: share(1 - onScale(high)) }]} />
      <View style={[styles.dot, { left: share(onScale(expectedPoints)) }]} />
    </View>
  );
}

export function FormBars({ scores }: { scores: number[] }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.form}>
      {scores.map((score, index) => (
        <View
          key={index}
          style={[
            styles.game,
            index === scores.length - 1 && styles.latest,
            { height: clamp(score * 0.7, 2, 24) },
          ]}
        />
      ))}
    </View>
  );
}

export function Meter({
  value,
  tone = 'accent',
}: {
  value: number;
  tone?: keyof Theme['fill'];
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.track, { flex: 1 }]}>
      <View style={[styles.span, { width: share(value), backgroundColor: theme.fill[tone] }]} />
    </View>
  );
}

/** A cell of a heat map. `heat` runs from −1, bad for the manager, to 1, good. */
export function HeatCell({
  heat,
  label,
  note,
}: {
  heat: number;
  label: string;
  note?: string;
}): ReactElement {
  const styles = useStyles();
  const { fill } = useTheme();
  const backgroundColor = faded(
    heat >= 0 ? fill.good : fill.bad,
    0.06 + 0.36 * Math.min(1, Math.abs(heat)),
  );
  return (
    <View style={[styles.cell, { backgroundColor }]}>
      <Text kind="label" numeric center compact>
        {label}
      </Text>
      {note !== undefined && (
        <Text kind="tiny" center>
          {note}
        </Text>
      )}
    </View>
  );
}
