import type { ReactElement, ReactNode } from 'react';
import { figure, isVisibleChange } from './format';
import { Info, type Icon } from './icons';
import { Column, Row } from './layout';
import { explain } from './sheet';
import { Text } from './text';
import { faded, radius, space, themedStyles, useTheme, type Tone } from './theme';
import { Touch } from './touch';

const useStyles = themedStyles(() => ({
  pill: { borderRadius: radius.round, paddingHorizontal: 10, paddingVertical: space.xs },
  stat: { justifyContent: 'flex-start' },
  value: { alignItems: 'baseline' },
}));

export function Pill({
  label,
  tone = 'quiet',
  icon: Glyph,
}: {
  label: string;
  tone?: Tone;
  icon?: Icon;
}): ReactElement {
  const styles = useStyles();
  const color = useTheme()[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: faded(color, 0.12) }]}>
      {Glyph && <Glyph size={12} color={color} />}
      <Text kind="label" tone={tone} compact>
        {label}
      </Text>
    </Row>
  );
}

/** A rise or fall, told by its arrow as well as its colour. Nothing where it rounds to zero. */
export function Change({ by }: { by: number }): ReactElement | null {
  if (!isVisibleChange(by)) return null;
  return (
    <Text kind="label" numeric tone={by > 0 ? 'good' : 'bad'}>
      {`${by > 0 ? '▲' : '▼'}${figure(Math.abs(by))}`}
    </Text>
  );
}

interface StatProps {
  label: string;
  value: ReactNode;
  tone?: Tone;
  change?: number;
  /** What the figure means, shown on a tap. */
  meaning?: string;
  onPress?: () => void;
}

export function Stat({
  label,
  value,
  tone,
  change = 0,
  meaning,
  onPress,
}: StatProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const content = (
    <>
      <Row gap="xs">
        <Text kind="note">{label}</Text>
        {meaning !== undefined && <Info size={11} color={theme.quiet} />}
      </Row>
      <Row gap="xs" style={styles.value}>
        {typeof value === 'string' ? (
          <Text kind="figure" numeric tone={tone}>
            {value}
          </Text>
        ) : (
          value
        )}
        <Change by={change} />
      </Row>
    </>
  );
  const press = onPress ?? (meaning === undefined ? undefined : () => explain(label, meaning));
  if (!press)
    return (
      <Column
        accessible
        role="group"
        aria-label={typeof value === 'string' ? `${label} ${value}` : label}
      >
        {content}
      </Column>
    );
  return (
    <Touch onPress={() => press()} style={styles.stat}>
      {content}
    </Touch>
  );
}
