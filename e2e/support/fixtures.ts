import type { SignedIn } from '@fba/core/api/accounts';
import type { Tier } from '@fba/core/api/fields';
import { test as base, expect } from '@playwright/test';
import type { TestData } from '../../server/test/database';
import { networkOf } from './network';
import type { World } from './world';

/** Chromium's own lines for a refusal and for no network. Both are answers that the app handles. */
const ROUTINE = /^Failed to load resource: .*(status of 4\d\d|ERR_INTERNET_DISCONNECTED)/;

interface Fixtures {
  /** An option: `test.use({ data: 'bench' })`. */
  data: TestData;
  world: World;
  /** Opens the app as a new account, which has no team yet. */
  signIn(tier?: Tier): Promise<SignedIn>;
  /** Opens the app as the demo manager of a tier, who has a season's history. */
  signInAsManager(tier: Tier): Promise<SignedIn>;
  network: ReturnType<typeof networkOf>;
  /** A console error or an uncaught one fails the test, unless a pattern pushed here matches it. */
  expectedErrors: RegExp[];
}

export const test = base.extend<Fixtures>({
  data: ['demo', { option: true }],
  baseURL: process.env.WEB_URL,

  world: [
    async ({ baseURL, data }, use) => {
      // Loaded here, so that the process which only lists the tests doesn't load the server.
      const { startWorld } = await import('./world');
      const world = await startWorld(baseURL, data);
      await use(world);
      await world.close();
    },
    // The first test of each data set waits for its import, which is not held against it.
    { timeout: 120_000 },
  ],

  // Depending on the world here makes it outlive the context, so no page sees its server go.
  contextOptions: ({ contextOptions, world: _world }, use) => use(contextOptions),

  context: async ({ context, world }, use) => {
    await world.connect(context);
    await use(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  signIn: ({ page, world }, use) =>
    use(async (tier) => world.openAs(page, await world.signIn(tier))),

  signInAsManager: ({ page, world }, use) =>
    use(async (tier) => world.openAs(page, await world.demoManager(tier))),

  network: ({ context, baseURL }, use) => use(networkOf(context, baseURL)),

  expectedErrors: [
    async ({ context, baseURL }, use) => {
      const [errors, expected]: [string[], RegExp[]] = [[], []];
      context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));
      context.on('console', (message) => {
        const { url } = message.location();
        const isRoutine = ROUTINE.test(message.text()) && !url.startsWith(`${baseURL}/`);
        if (message.type() === 'error' && !isRoutine) errors.push(`${message.text()} (${url})`);
      });
      await use(expected);
      const unexpected = errors.filter((text) => !expected.some((pattern) => pattern.test(text)));
      expect(unexpected, 'errors in the browser’s console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
