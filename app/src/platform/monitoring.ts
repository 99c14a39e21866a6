import * as Sentry from '@sentry/react-native';

export interface Monitoring {
  setConsent(consent: boolean): void;
  report(error: unknown): void;
}

/** Crash reports. Sentry is not started before consent, and is closed when consent ends. */
export function createMonitoring(dsn: string | undefined): Monitoring {
  let running = false;
  return {
    setConsent(consent) {
      if (!dsn || consent === running) return;
      running = consent;
      if (!consent) return void Sentry.close();
      Sentry.init({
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
      if (running) Sentry.captureException(error);
    },
  };
}
