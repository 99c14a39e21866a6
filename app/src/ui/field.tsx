import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, TextInput, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { Search, X } from './icons';
import { Column, Row } from './layout';
import { Text } from './text';
import { font, MAX_FONT_SCALE, radius, space, TARGET, themedStyles, useTheme } from './theme';

const useStyles = themedStyles((theme) => ({
  box: {
    backgroundColor: theme.card,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: theme.line,
    paddingLeft: space.md,
  },
  focused: { borderColor: theme.accent },
  wrong: { borderColor: theme.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    color: theme.text,
    fontFamily: font.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

interface InputProps extends TextInputProps {
  label: string;
  wrong?: boolean;
  before?: ReactElement;
  after?: ReactElement | false;
}

/** A bare text box, for where its label stands beside it. */
export function Input({ label, wrong, before, after, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Row style={[styles.box, focused && styles.focused, wrong && styles.wrong]}>
      {before}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.quiet}
        keyboardAppearance={theme.scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        autoCorrect={false}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...props}
      />
      {after}
    </Row>
  );
}

export function Field({
  error,
  ...props
}: TextInputProps & { label: string; error?: string }): ReactElement {
  useEffect(() => {
    if (error !== undefined) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <Column gap="xs">
      <Text kind="label" tone="quiet">
        {props.label}
      </Text>
      <Input {...props} wrong={error !== undefined} />
      {error !== undefined && (
        <Text kind="note" tone="bad" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

export function SearchField({
  value,
  onChange,
  autoFocus,
}: {
  value: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}): ReactElement {
  const theme = useTheme();
  return (
    <Input
      label="Search"
      placeholder="Search by name or club"
      inputMode="search"
      autoFocus={autoFocus}
      autoCapitalize="none"
      maxLength={60}
      value={value}
      onChangeText={onChange}
      before={<Search size={18} color={theme.quiet} />}
      after={value !== '' && <IconButton label="Clear" icon={X} onPress={() => onChange('')} />}
    />
  );
}

/** A number as people type it, with a decimal comma or a true minus sign; undefined if it is none. */
export function typedNumber(text: string): number | undefined {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : undefined;
}
