import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ChevronRight, type Icon } from './icons';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, themedStyles, useTheme, type Tone } from './theme';
import { Touch, usePressHandler } from './touch';

const useStyles = themedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: theme.fill.accent },
  secondary: { backgroundColor: theme.raised },
  danger: { backgroundColor: theme.fill.bad },
  plain: {},
  icon: { alignItems: 'center' },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
}));

const TONES = { primary: 'onFill', secondary: 'text', danger: 'onFill', plain: 'accent' } as const;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: Icon;
}

interface ButtonProps extends Action {
  kind?: keyof typeof TONES;
  /** What a screen reader says, where the label alone doesn't tell. */
  spoken?: string;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon: Glyph,
  kind = 'secondary',
  spoken,
  grow,
  busy,
  disabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = useTheme()[TONES[kind]];
  const handlePress = usePressHandler(onPress);
  return (
    <Touch
      aria-label={spoken}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={handlePress}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Glyph && <Glyph size={17} color={color} />
      )}
      <Text kind="strong" tone={TONES[kind]} center compact>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  onPress,
  icon: Glyph,
  tone = 'quiet',
  disabled,
}: Required<Action> & { tone?: Tone; disabled?: boolean }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const handlePress = usePressHandler(onPress);
  return (
    <Touch aria-label={label} disabled={disabled} onPress={handlePress} style={styles.icon}>
      <Glyph size={22} color={theme[tone]} />
    </Touch>
  );
}

/** A row of a menu or of settings. */
export function MenuItem({
  label,
  onPress,
  icon: Glyph,
  note,
  tone = 'text',
}: Action & { note?: string; tone?: Tone }): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const handlePress = usePressHandler(onPress);
  return (
    <Touch onPress={handlePress} style={styles.item}>
      {Glyph && <Glyph size={20} color={theme[tone === 'text' ? 'quiet' : tone]} />}
      <Column grow>
        <Text kind="strong" tone={tone}>
          {label}
        </Text>
        {note !== undefined && <Text kind="note">{note}</Text>}
      </Column>
      <ChevronRight size={18} color={theme.quiet} />
    </Touch>
  );
}
