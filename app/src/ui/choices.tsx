import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { Action } from './button';
import { Column, useTextWidth } from './layout';
import { Text } from './text';
import { faded, radius, space, themedStyles, useTheme } from './theme';
import { Touch, usePressHandler } from './touch';

/** Below this text width, segments wrap onto a second row instead of breaking their words. */
const MIN_ROW_WIDTH = 280;

const useStyles = themedStyles((theme) => ({
  segments: {
    flexDirection: 'row',
    backgroundColor: theme.card,
    borderRadius: radius.md,
    paddingHorizontal: space.xs,
  },
  wrap: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  singleWord: { flexShrink: 0 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: theme.line },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    backgroundColor: theme.raised,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chipTarget: { maxWidth: '100%' },
  chipOn: { backgroundColor: faded(theme.fill.accent, 0.12), borderColor: theme.accent },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: 48,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: theme.quiet,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: theme.fill.accent,
    borderColor: theme.fill.accent,
  },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: theme.quiet },
  thumbOn: { backgroundColor: theme.onFill },
}));

function Segment<Value extends string>({
  label,
  value,
  selected,
  onSelect,
}: {
  label: string;
  value: Value;
  selected: boolean;
  onSelect: (value: Value) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={() => onSelect(value)}
      style={[styles.segment, !label.includes(' ') && styles.singleWord]}
    >
      <View style={[styles.face, selected && styles.chosen]}>
        <Text kind="label" center compact tone={selected ? 'text' : 'quiet'}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

interface SegmentedProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  const isNarrow = useTextWidth() < MIN_ROW_WIDTH;
  const handleSelect = useLatestCallback(onChange);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, isNarrow && styles.wrap]}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Segment
          key={option}
          label={options[option]}
          value={option}
          selected={option === value}
          onSelect={handleSelect}
        />
      ))}
    </View>
  );
}

/** With `on` it is a checkbox; without, a small button. */
export function Chip({
  label,
  onPress,
  icon: Glyph,
  on,
  spoken,
}: Action & { on?: boolean; spoken?: string }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const tone = on ? 'accent' : 'text';
  const handlePress = usePressHandler(onPress);
  return (
    <Touch
      role={on === undefined ? 'button' : 'checkbox'}
      aria-checked={on}
      aria-label={spoken}
      onPress={handlePress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, on && styles.chipOn]}>
        {Glyph && <Glyph size={14} color={theme[tone]} />}
        <Text kind="label" tone={tone} compact numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

interface ToggleProps {
  label: string;
  note: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch. */
export function Toggle({ label, note, on, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch role="switch" aria-checked={on} onPress={() => onChange(!on)} style={styles.toggle}>
      <Column grow>
        <Text kind="strong">{label}</Text>
        <Text kind="note">{note}</Text>
      </Column>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Touch>
  );
}
