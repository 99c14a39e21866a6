import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type Action } from './button';
import { CircleAlert, CircleCheck, Info, TriangleAlert, type Icon } from './icons';
import { Card, Column, Row } from './layout';
import { Text } from './text';
import { faded, radius, space, themedStyles, useTheme } from './theme';
import { Touch } from './touch';

const useStyles = themedStyles((theme) => ({
  notice: {
    borderRadius: radius.md,
    paddingHorizontal: space.md,
    rowGap: 0,
    justifyContent: 'flex-end',
  },
  // With flexShrink too, Yoga would ignore flexBasis and never wrap the action.
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: space.sm },
  empty: { padding: space.xl, gap: space.md },
  badge: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: faded(theme.fill.accent, 0.14),
  },
  bone: { height: 14, borderRadius: radius.sm, backgroundColor: theme.raised },
  avatar: { width: 36, height: 36 },
}));

const ICONS = { quiet: Info, good: CircleCheck, caution: TriangleAlert, bad: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof ICONS;
  icon?: Icon;
  action?: Action;
  children: ReactNode;
}

/** A line that stays on screen, with the next step if there is one. */
export function Notice({ tone = 'quiet', icon, action, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = useTheme()[tone];
  const Glyph = icon ?? ICONS[tone];
  return (
    <Row
      wrap
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: faded(color, 0.12) }]}
    >
      <Row style={styles.message}>
        <View>
          <Glyph size={16} color={color} />
        </View>
        <Text kind="note" tone="text" grow>
          {children}
        </Text>
      </Row>
      {action && (
        <Touch onPress={() => action.onPress()}>
          <Text kind="label" tone="accent" center>
            {action.label}
          </Text>
        </Touch>
      )}
    </Row>
  );
}

interface EmptyProps {
  icon: Icon;
  title: string;
  message: string;
  action?: Action;
}

export function Empty({ icon: Glyph, title, message, action }: EmptyProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Card style={styles.empty}>
      <View style={styles.badge}>
        <Glyph size={26} color={theme.accent} />
      </View>
      <Column gap="xs">
        <Text kind="heading" center>
          {title}
        </Text>
        <Text tone="quiet" center>
          {message}
        </Text>
      </Column>
      {action && <Button kind="primary" {...action} />}
    </Card>
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card role="progressbar" aria-label="Loading" style={{ gap: space.lg }}>
      {Array.from({ length: rows }, (_, row) => (
        <Row key={row} gap="md">
          <View style={[styles.bone, styles.avatar]} />
          <Column grow gap="sm">
            <View style={[styles.bone, { width: `${70 - (row % 3) * 12}%` }]} />
            <View style={[styles.bone, { width: '35%' }]} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
