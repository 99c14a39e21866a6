import {
  createStackParser,
  createTransport,
  nodeStackLineParser,
  ServerRuntimeClient,
} from '@sentry/core';
import { TIMEOUT_MS } from './outage';

/** Takes the server's own faults. They name a route, and never a manager or a request's content. */
export interface Monitor {
  report(error: Error, route: string): void;
  /** Sends what is queued. */
  close(): Promise<void>;
}

/** A bare client with no integrations: nothing is collected but what `report` is given. */
export function sentryMonitor(dsn: string): Monitor {
  const client = new ServerRuntimeClient({
    dsn,
    platform: 'node',
    integrations: [],
    stackParser: createStackParser(nodeStackLineParser()),
    transport: (options) =>
      createTransport(options, async ({ body }) => {
        const { status, headers } = await fetch(options.url, {
          method: 'POST',
          body: Buffer.from(body),
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        return {
          statusCode: status,
          headers: {
            'x-sentry-rate-limits': headers.get('x-sentry-rate-limits'),
            'retry-after': headers.get('retry-after'),
          },
        };
      }),
  });
  client.init();
  return {
    report: (error, route) =>
      void client.captureException(error, { captureContext: { tags: { route } } }),
    // Each send has its own timeout. One passed here would leave a timer that delays the exit.
    close: async () => void (await client.close()),
  };
}
