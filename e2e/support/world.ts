import { once } from 'node:events';
import type { SignedIn } from '@fba/core/api/accounts';
import type { Tier } from '@fba/core/api/fields';
import type { BrowserContext, Page } from '@playwright/test';
import { DEMO_MANAGERS, seedManager } from '../../dev/src/managers/seed';
import { roundControls } from '../../dev/src/rounds';
import { demoOptionsOf, type TestData } from '../../server/test/database';
import { startTestServer } from '../../server/test/harness';

export type World = Awaited<ReturnType<typeof startWorld>>;

/**
 * Everything behind the web app at `appUrl`, on free ports: a database, the real server, the
 * stand-ins and a ticking clock. It needs no test runner, so scripts can use it too.
 */
export async function startWorld(appUrl: string, data: TestData = 'demo') {
  const server = await startTestServer({
    data,
    ticking: true,
    services: { appLink: `${appUrl}/` },
  });
  const { db, clock, standIns } = server;
  // fastify's own `listen` would start the Optimizer's threads, which most tests never use.
  const httpServer = (await server.app.ready()).server.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const apiUrl = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    ...server,
    ...roundControls(db, clock, demoOptionsOf(data)),
    apiUrl,

    /** Points the app in a browser context at this world. */
    async connect(context: BrowserContext) {
      const addresses = { api: apiUrl, standIns: standIns.url };
      await context.addInitScript((value) => (globalThis.DEV_ADDRESSES = value), addresses);
    },

    /** Like `signIn`, for the manager of that tier who has fielded a team in every round so far. */
    async demoManager(tier: Tier) {
      await seedManager(db, tier, clock.now());
      return server.signIn(tier, DEMO_MANAGERS[tier].email);
    },

    /** Has a sign-in mail sent, opens the app with its token, and waits until the server took it. */
    async openAs(page: Page, account: SignedIn) {
      const { email } = account.user;
      await server.call('requestEmailSignIn', { input: { email } });
      const [reply] = await Promise.all([
        page.waitForResponse(`${apiUrl}/auth/email/verify`, { timeout: 30_000 }),
        page.goto(`${appUrl}/sign-in?token=${standIns.mail.signInOf(email).token}`),
      ]);
      if (!reply.ok()) throw new Error(`The app’s sign-in was refused: ${await reply.text()}`);
      return account;
    },
  };
}
