import type { BrowserContext } from '@playwright/test';

/**
 * Airplane mode for a browser context. A phone still has the app's own files without a network, so
 * those are served on, and a reload is a cold start offline.
 */
export function networkOf(context: BrowserContext, appUrl: string) {
  const appFiles = `${appUrl}/**`;
  return {
    async goOffline() {
      // Chromium takes a fulfilled page for a public one, which needs this to call the test server.
      await context.grantPermissions(['local-network-access'], { origin: appUrl });
      await context.route(appFiles, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await context.setOffline(true);
    },
    async goOnline() {
      await context.setOffline(false);
      await context.unroute(appFiles);
    },
    /** Fails the requests that match `urlPattern` while the device stays online. Returns the undo. */
    async blockRequests(urlPattern: string) {
      await context.route(urlPattern, (route) => route.abort('internetdisconnected'));
      return () => context.unroute(urlPattern);
    },
  };
}
