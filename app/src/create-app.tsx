import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { LineupsProvider } from './data/lineups';
import { openRuntime, type Runtime } from './data/runtime';
import { RuntimeContext, useDevice, useRuntime } from './data/runtime-context';
import { SeasonProvider } from './data/season';
import { keepFresh, Upkeep } from './data/upkeep';
import { Navigation } from './navigation/navigation';
import { newId } from './platform/ids';
import { createMonitoring } from './platform/monitoring';
import type { AppServices } from './platform/services';
import { Crashed, Frame, Starting } from './ui/frame';
import { SheetHost } from './ui/sheet';
import { ToastHost } from './ui/toasts';

function Running(): ReactElement {
  const runtime = useRuntime();
  useEffect(() => keepFresh(runtime), [runtime]);
  return (
    <Frame appearance={useDevice(({ appearance }) => appearance)}>
      <ErrorBoundary FallbackComponent={Crashed} onError={runtime.monitoring.report}>
        <QueryClientProvider client={runtime.queries}>
          <SeasonProvider loading={<Starting />}>
            <LineupsProvider>
              <Upkeep />
              <Navigation />
              <SheetHost />
              <ToastHost />
            </LineupsProvider>
          </SeasonProvider>
        </QueryClientProvider>
      </ErrorBoundary>
    </Frame>
  );
}

function Launch({ services }: { services: AppServices }): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const [runtime, setRuntime] = useState<Runtime>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    const monitoring = createMonitoring(services.sentryDsn);
    const deviceApis = { storage: AsyncStorage, monitoring, newId, getDeviceTime: Date.now };
    openRuntime(services, deviceApis).then(setRuntime, showBoundary);
  }, [services, showBoundary]);
  if (!runtime || !(fontsLoaded || fontError)) return null;
  return (
    <RuntimeContext value={runtime}>
      <Running />
    </RuntimeContext>
  );
}

/** The whole app, on the services that an entry point hands in. */
export function createApp(services: AppServices): ComponentType {
  return function App() {
    return (
      <ErrorBoundary
        fallbackRender={(props) => (
          <Frame appearance="system">
            <Crashed {...props} />
          </Frame>
        )}
      >
        <Launch services={services} />
      </ErrorBoundary>
    );
  };
}
