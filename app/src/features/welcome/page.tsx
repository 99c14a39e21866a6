import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Floor } from '../../parts/court/floor';
import { Jersey } from '../../ui/jersey';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, themedStyles, useTheme } from '../../ui/theme';

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.ground },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  hero: {
    flexGrow: 1,
    minHeight: 132,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
}));

/** The frame of the first screens: a court, a promise, and what to do next. */
export function Page({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { fill } = useTheme();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.hero}>
            <Floor />
            <View>
              <Jersey size={64} club={{ shortName: 'IN', color: fill.good }} />
            </View>
            <View>
              <Jersey size={96} club={{ shortName: 'C', color: fill.accent }} />
            </View>
            <View>
              <Jersey size={64} club={{ shortName: 'OUT', color: fill.bad }} />
            </View>
          </View>
          <Column gap="xs">
            <Text kind="label" tone="accent">
              Fantasy Basketball Analytics
            </Text>
            <Text kind="title" role="heading" aria-level={1}>
              {title}
            </Text>
            <Text tone="quiet">{message}</Text>
          </Column>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
