import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Button, IconButton, MenuItem, type Action } from './button';
import { X } from './icons';
import { Column, Row } from './layout';
import { Text } from './text';
import { PHONE_WIDTH, space, themedStyles, type Tone } from './theme';

interface Sheet {
  title: string;
  content: ReactNode;
}

/** One sheet shows at a time, in one modal: iOS can't present a modal while another is closing. */
const useSheet = create<{ sheet?: Sheet }>(() => ({}));

export const openSheet = (title: string, content: ReactNode): void =>
  useSheet.setState({ sheet: { title, content } });

export const closeSheet = (): void => useSheet.setState({ sheet: undefined });

/** Closes the sheet after pending microtasks, so that a sheet which `action` opens reuses the modal. */
const closing = (action: () => void) => (): void => {
  const { sheet } = useSheet.getState();
  setTimeout(() => {
    if (useSheet.getState().sheet === sheet) closeSheet();
  });
  action();
};

export const explain = (title: string, meaning: string): void =>
  openSheet(title, <Text>{meaning}</Text>);

export function openMenu(title: string, items: (Action & { note?: string; tone?: Tone })[]): void {
  openSheet(
    title,
    <Column>
      {items.map((item) => (
        <MenuItem key={item.label} {...item} onPress={closing(item.onPress)} />
      ))}
    </Column>,
  );
}

export function confirm(
  title: string,
  message: string,
  action: Action & { danger?: boolean },
): void {
  openSheet(
    title,
    <>
      <Text>{message}</Text>
      <Row wrap>
        <Button grow label="Cancel" onPress={closeSheet} />
        <Button
          grow
          kind={action.danger ? 'danger' : 'primary'}
          label={action.label}
          onPress={closing(action.onPress)}
        />
      </Row>
    </>,
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.scrim },
  outside: { flex: 1, minHeight: 64 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: PHONE_WIDTH,
    backgroundColor: theme.bar,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
}));

export function SheetHost(): ReactElement | null {
  const styles = useStyles();
  const sheet = useSheet((state) => state.sheet);
  const { bottom } = useSafeAreaInsets();
  if (!sheet) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={sheet.title}
      onRequestClose={closeSheet}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={styles.outside} />
        <View key={sheet.title} style={[styles.sheet, { paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Text kind="figure" role="heading" grow>
              {sheet.title}
            </Text>
            <IconButton label="Close" icon={X} onPress={closeSheet} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {sheet.content}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
