import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { TARGET } from './theme';

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/**
 * Calls `onPress` without the event. The handler keeps its identity, so a new `onPress` alone does
 * not render a control's views again.
 */
export const usePressHandler = (onPress: () => void): (() => void) =>
  useLatestCallback(() => onPress());

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}
