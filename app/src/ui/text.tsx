import type { ReactElement } from 'react';
import { Text as NativeText, PixelRatio, Platform, StyleSheet, type TextProps } from 'react-native';
import { font, MAX_FONT_SCALE, themedStyles, type Tone } from './theme';

const type = (
  fontSize: number,
  lineHeight: number,
  fontFamily: string,
  letterSpacing = 0,
): object => ({
  fontSize,
  lineHeight,
  fontFamily,
  letterSpacing,
  flexShrink: 1,
});

const kinds = StyleSheet.create({
  hero: type(40, 46, font.bold, -1),
  title: type(26, 32, font.bold, -0.6),
  figure: type(20, 26, font.bold, -0.3),
  heading: type(16, 22, font.bold),
  strong: type(15, 20, font.medium),
  body: type(15, 21, font.regular),
  label: type(13, 18, font.medium),
  note: type(13, 18, font.regular),
  tiny: type(11, 14, font.medium),
});

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
  naturalLineHeight: { lineHeight: undefined },
});

const useToneStyles = themedStyles((theme) => ({
  text: { color: theme.text },
  quiet: { color: theme.quiet },
  accent: { color: theme.accent },
  good: { color: theme.good },
  bad: { color: theme.bad },
  caution: { color: theme.caution },
  ultra: { color: theme.ultra },
  onFill: { color: theme.onFill },
}));

interface Props extends TextProps {
  kind?: keyof typeof kinds;
  tone?: Tone;
  /** Tabular figures that never wrap to make room for a neighbour. */
  numeric?: boolean;
  /** For a bar or control with little room, where the system's text size applies only in part. */
  compact?: boolean;
  center?: boolean;
  grow?: boolean;
}

export function Text({
  kind = 'body',
  tone,
  numeric,
  compact,
  center,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const toneStyle = useToneStyles()[tone ?? (kind === 'note' ? 'quiet' : 'text')];
  const isScaleLimited = compact || kind === 'hero' || kind === 'title' || kind === 'tiny';
  const maxFontScale = isScaleLimited ? MAX_FONT_SCALE.control : MAX_FONT_SCALE.content;
  // Android applies maxFontSizeMultiplier to fontSize, but not to lineHeight.
  const isLineTooTall = Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontScale;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[
        kinds[kind],
        numeric && styles.numeric,
        center && styles.center,
        grow && styles.grow,
        isLineTooTall && styles.naturalLineHeight,
        toneStyle,
        style,
      ]}
    />
  );
}
