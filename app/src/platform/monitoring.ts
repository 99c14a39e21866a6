import type * as Sentry from '@sentry/react-native';

export interface Monitoring {
  setConsent(consent: boolean): void;
  report(error: unknown): void;
}

/** An inline require, so that Sentry's 400 modules are evaluated only after consent. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadSentry = (): typeof Sentry => require('@sentry/react-native');

/** Crash reports. Sentry is not started before consent, and is closed when consent ends. */
export function createMonitoring(dsn: string | undefined): Monitoring {
  let running = false;
  return {
    setConsent(consent) {
      if (!dsn || consent === running) return;
      running = consent;
      if (!consent) return void loadSentry().close();
      loadSentry().init({
        dsn,
        // The native side adds an installation id, and its crashes bypass `beforeSend`.
        enableNative: false,
        enableNativeNagger: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
        sendDefaultPii: false,
        // Breadcrumbs gather even while closed, and would carry over what happened without consent.
        maxBreadcrumbs: 0,
        beforeSend: ({ request, user, extra, ...event }) => (running ? event : null),
      });
    },
    report(error) {
      if (running) loadSentry().captureException(error);
    },
  };
}
