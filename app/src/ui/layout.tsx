import { clamp } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { MAX_FONT_SCALE, PHONE_WIDTH, radius, space, themedStyles } from './theme';

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  card: { backgroundColor: theme.card, borderRadius: radius.lg, padding: space.md, gap: space.sm },
  divider: { height: 1, backgroundColor: theme.line },
}));

const gapStyles = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[gap && gapStyles[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  grow,
  spread,
  wrap,
  style,
  ...props
}: StackProps & { spread?: boolean; wrap?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyles[gap],
        grow && styles.grow,
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

interface CardProps extends ViewProps {
  title?: string;
  /** Stands to the right of the title. */
  aside?: ReactNode;
}

export function Card({ title, aside, children, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <Row spread wrap gap="xs">
          <Text kind="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {typeof aside === 'string' ? <Text kind="note">{aside}</Text> : aside}
        </Row>
      )}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** The width between a screen's margins. */
export const useContentWidth = (): number =>
  Math.min(useWindowDimensions().width, PHONE_WIDTH) - 2 * space.lg;

/** The content width that would fit as much text at the default text size. */
export const useTextWidth = (maxFontScale: number = MAX_FONT_SCALE.content): number =>
  useContentWidth() / clamp(useWindowDimensions().fontScale, 1, maxFontScale);
