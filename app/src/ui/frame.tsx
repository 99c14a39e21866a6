import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { TriangleAlert } from './icons';
import { closeSheet } from './sheet';
import { Empty, Skeleton } from './states';
import { PHONE_WIDTH, space, ThemeContext, themes } from './theme';

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center' },
  page: { flex: 1, justifyContent: 'center', padding: space.lg, gap: space.sm },
});

/** The theme, the safe areas and the gesture root, at no more than a phone's width. */
export function Frame({
  appearance,
  children,
}: {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}): ReactElement {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[appearance === 'system' ? system : appearance];
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.ground }}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.phone}>
          {children}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

export function Starting(): ReactElement {
  return (
    <SafeAreaView style={styles.page}>
      <Skeleton rows={1} />
      <Skeleton rows={6} />
    </SafeAreaView>
  );
}

export function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const restart = (): void => {
    closeSheet();
    resetErrorBoundary();
  };
  return (
    <SafeAreaView style={styles.page}>
      <Empty
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your teams and drafts are safe."
        action={{ label: 'Back to the app', onPress: restart }}
      />
    </SafeAreaView>
  );
}
