import type { BrowserContext } from '@playwright/test';

/**
 * Airplane mode for a browser context. A phone still has the app's own files without a network, so
 * those are served on, and a reload is a cold start offline.
 */
export function networkOf(context: BrowserContext, appUrl: string) {
  const appFiles = `${appUrl}/**`;
  return {
    async goOffline() {
      await context.route(appFiles, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);
    },
    async goOnline() {
      await context.setOffline(false);
      await context.unroute(appFiles);
    },
  };
}
