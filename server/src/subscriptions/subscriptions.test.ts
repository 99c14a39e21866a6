import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@fba/core/api/subscriptions';
import fc from 'fast-check';
import { deliver } from '../../../dev/src/stand-ins/courier';
import { DAY, startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';
import { startSession } from '../accounts/sessions';
import { grant } from './ledger';
import { subscriptionStatus } from './plans';

let server, stores, courier;
beforeAll(async () => {
  server = await startTestServer();
  ({ stores, courier } = server.standIns);
});
beforeEach(() => {
  Object.assign(courier, { server: server.app, waiting: [] });
});
afterAll(() => server.close());

const wait = (days) => server.clock.advance(days * DAY);

/** A new account, on a phone whose store account is `buyer`. */
async function manager(store, buyer = randomUUID()) {
  const { db, clock, standIns } = server;
  const email = `${randomUUID()}@example.com`;
  const id = await grant(db, email, 'free', 0, clock.now());
  const as = { sessionToken: await startSession({ ...standIns.services, db }, id) };
  const pay = async (productId) =>
    (await stores.buy({ store, buyer, productId, accountId: id })).purchase;
  const verify = (input) => server.call('verifyPurchase', { as, input });
  return {
    id,
    buyer,
    pay,
    verify,
    async buy(productId) {
      const receipt = await pay(productId);
      expect((await verify(receipt)).status).toBe(200);
      return receipt;
    },
    restore: async () => verify((await stores.owned(buyer))[0]),
    grant: (tier, days) => grant(db, email, tier, days, clock.now()),
    leave: () => server.call('deleteAccount', { as }),
    status: async () => (await server.call('subscription', { as })).body,
    /** The tier, with its days left: "pro 7". */
    async tier() {
      const { tier, tierExpiresAt } = (await server.call('me', { as })).body;
      if (!tierExpiresAt) return tier;
      return `${tier} ${Math.round((Date.parse(tierExpiresAt) - clock.now()) / DAY)}`;
    },
  };
}

describe.each(['app-store', 'google-play'])('%s', (store) => {
  test('each product gives its tier, and the monthly and yearly ones start as a trial', async () => {
    const seen = {};
    for (const productId of PRODUCT_IDS) {
      const one = await manager(store);
      await one.buy(productId);
      seen[productId] = `${await one.tier()} ${(await one.status()).plan.state}`;
    }
    expect(seen).toEqual({
      pro_weekly: 'pro 7 active',
      pro_monthly: 'pro 7 trial',
      pro_yearly: 'pro 7 trial',
      ultra_weekly: 'ultra 7 active',
      ultra_monthly: 'ultra 7 trial',
      ultra_yearly: 'ultra 7 trial',
    });
  });

  test('a trial lapses with no word from the store, and there is no second one', async () => {
    const one = await manager(store);
    expect(await one.status()).toMatchObject({ trialEligible: true, plan: null, billedBy: null });
    const receipt = await one.buy('pro_monthly');
    wait(7);
    expect(await one.tier()).toBe('free');
    expect(await one.status()).toMatchObject({ trialEligible: false, plan: null });
    expect(await one.verify(receipt)).toMatchObject(refusal('purchase-ended', /has ended/));
    await one.buy('ultra_yearly');
    expect(await one.tier()).toBe('ultra 365');
  });

  test('it renews, and after cancelling runs to its end', async () => {
    const one = await manager(store);
    const first = await one.buy('pro_monthly');
    wait(7);
    await stores.renew(one.id);
    await one.verify(first);
    expect(await one.tier()).toBe('pro 30');
    expect(await one.status()).toMatchObject({ plan: { state: 'active' }, billedBy: store });

    await stores.cancel(one.id);
    expect(await one.tier()).toBe('pro 30');
    expect(await one.status()).toMatchObject({ plan: { renewsAs: null }, billedBy: null });
    wait(30);
    expect(await one.tier()).toBe('free');
  });

  test('an upgrade starts at once, and the longer plan that it replaced is gone', async () => {
    const one = await manager(store);
    await one.buy('pro_yearly');
    wait(7);
    await stores.renew(one.id);
    const [yearly] = await stores.owned(one.buyer);
    wait(1);
    await one.buy('ultra_weekly');
    expect(await one.tier()).toBe('ultra 7');
    wait(7);
    expect(await one.verify(yearly)).toMatchObject(refusal('purchase-ended', /replaced/));
    expect(await one.tier()).toBe('free');
  });

  test('a downgrade waits for the renewal', async () => {
    const one = await manager(store);
    await one.buy('ultra_weekly');
    wait(2);
    await one.buy('pro_monthly');
    expect(await one.tier()).toBe('ultra 5');
    const { plan } = await one.status();
    expect(plan).toMatchObject({ productId: 'ultra_weekly', renewsAs: 'pro_monthly' });
    wait(5);
    await stores.renew(one.id);
    expect(await one.tier()).toBe('pro 30');
  });

  test('a failed payment is served through its grace period, and no longer', async () => {
    const [paying, gone] = [await manager(store), await manager(store)];
    for (const one of [paying, gone]) await one.buy('pro_weekly');
    wait(7);
    for (const one of [paying, gone]) await stores.failPayment(one.id);
    wait(2);
    expect((await gone.restore()).body.plan.state).toBe('grace');
    expect(await gone.tier()).toBe('pro 4');

    await stores.renew(paying.id);
    expect(await paying.tier()).toBe('pro 5');
    await stores.refund(paying.id);
    expect(await paying.tier()).toBe('free');
    wait(4);
    expect(await gone.tier()).toBe('free');
  });

  test('a refund ends the plan, and its receipt stays refused, for a new account too', async () => {
    const one = await manager(store);
    const receipt = await one.buy('ultra_weekly');
    await stores.refund(one.id);
    expect(await one.verify(receipt)).toMatchObject(refusal('purchase-ended'));
    expect(await one.tier()).toBe('free');

    await one.leave();
    const again = await manager(store, one.buyer);
    expect(await again.verify(receipt)).toMatchObject(refusal('purchase-ended'));
    expect(await again.tier()).toBe('free');
  });

  test('a second account can’t use a receipt, even by sending it first', async () => {
    const owner = await manager(store);
    const second = await manager(store, owner.buyer);
    const receipt = await owner.pay('ultra_weekly');
    expect(await second.verify(receipt)).toMatchObject(refusal('purchase-taken'));
    expect((await owner.verify(receipt)).status).toBe(200);
    expect(await second.restore()).toMatchObject(refusal('purchase-taken'));
    expect([await owner.tier(), await second.tier()]).toEqual(['ultra 7', 'free']);
  });

  test('after a deletion one new account can restore the plan, and gets its renewals', async () => {
    const old = await manager(store);
    await old.buy('pro_weekly');
    await old.leave();
    const rivals = [await manager(store, old.buyer), await manager(store, old.buyer)];
    const replies = await Promise.all(rivals.map((one) => one.restore()));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    wait(7);
    await stores.renew(old.id);
    const tiers = await Promise.all(rivals.map((one) => one.tier()));
    expect(tiers).toEqual(replies.map(({ status }) => (status === 200 ? 'pro 7' : 'free')));
  });

  test('a purchase made while our server is down arrives later, by receipt or by notification', async () => {
    const [opens, never] = [await manager(store), await manager(store)];
    for (const one of [opens, never]) await one.pay('pro_weekly');
    wait(1);
    expect(await opens.tier()).toBe('free');
    await opens.restore();
    expect([await opens.tier(), await never.tier()]).toEqual(['pro 6', 'free']);
    await courier.deliverWaiting();
    expect(await never.tier()).toBe('pro 6');
  });

  const STORIES = [
    ['ultra 7', ['pro_yearly', 7, 'renew', 1, 'ultra_weekly']],
    ['free', ['pro_yearly', 7, 'renew', 1, 'ultra_weekly', 1, 'refund']],
    ['pro 30', ['ultra_weekly', 1, 'pro_monthly', 6, 'renew', 'cancel']],
    ['pro 4', ['pro_weekly', 7, 'failPayment', 2]],
    ['free', ['pro_weekly', 7, 'failPayment', 2, 'lapse']],
  ];

  test.each(STORIES)('notifications repeated and out of order end at %s: %j', (tier, story) => {
    const count = story.filter((step) => typeof step === 'string').length;
    const twice = Array.from({ length: 2 * count }, (_, index) => index % count);
    const orders = fc.shuffledSubarray(twice, { minLength: twice.length });
    const endsRight = fc.asyncProperty(orders, async (order) => {
      Object.assign(courier, { server: undefined, waiting: [] });
      const one = await manager(store);
      for (const step of story) {
        if (typeof step === 'number') wait(step);
        else await (step in stores ? stores[step](one.id) : one.pay(step));
      }
      for (const index of order)
        expect(await deliver(server.app, courier.waiting[index])).toBe(200);
      expect(await one.tier()).toBe(tier);
    });
    return fc.assert(endsRight, { seed: 4, numRuns: 3, examples: [[twice.toReversed()]] });
  });
});

test('an upgrade holds when the App Store has already billed the old plan’s next period', async () => {
  const one = await manager('app-store');
  await one.buy('pro_weekly');
  wait(6.5);
  await stores.renew(one.id);
  await one.buy('ultra_monthly');
  wait(1);
  expect(await one.tier()).toBe('ultra 29');
});

describe('the App Store', () => {
  test('an upgrade voids a renewal that was billed before its period began', async () => {
    const account = await manager('app-store');
    await account.buy('pro_yearly');
    wait(6.5);
    await stores.renew(account.id);
    await account.buy('ultra_weekly');
    wait(7);
    expect(await account.tier()).toBe('free');
  });

  test('billing retry after the grace period sets billedBy until the store gives up', async () => {
    const account = await manager('app-store');
    await account.buy('pro_weekly');
    wait(14);
    await stores.failPayment(account.id);
    expect(await account.status()).toMatchObject({ plan: null, billedBy: 'app-store' });
    await stores.lapse(account.id);
    expect(await account.status()).toMatchObject({ plan: null, billedBy: null });
  });

  test('cancelling after a recovered payment clears billedBy', async () => {
    const account = await manager('app-store');
    await account.buy('pro_weekly');
    wait(14);
    await stores.failPayment(account.id);
    await account.buy('pro_weekly');
    await stores.cancel(account.id);
    expect((await account.status()).billedBy).toBeNull();
  });
});

describe('Google Play', () => {
  test('a resubscription in the Play Store is delivered and acknowledged without the app', async () => {
    const account = await manager('google-play');
    await account.buy('pro_weekly');
    await stores.lapse(account.id);
    await stores.buy({ store: 'google-play', buyer: account.buyer, productId: 'pro_weekly' });
    await courier.deliverWaiting();
    expect(await account.tier()).toBe('pro 7');
    expect(await stores.owned(account.buyer)).toMatchObject([{ finished: true }]);
  });

  test('a failed acknowledgement fails the notification, but not the app’s receipt', async () => {
    const account = await manager('google-play');
    const receipt = await account.pay('pro_weekly');
    stores.subscriptions.at(-1).current.acknowledgeErrorStatus = 409;
    expect(await account.verify(receipt)).toMatchObject({ body: { user: { tier: 'pro' } } });
    expect(await deliver(server.app, courier.waiting[0])).toBe(503);
  });

  test.each([
    ['ON_HOLD', 'google-play'],
    ['PAUSED', 'google-play'],
    ['EXPIRED', null],
  ])('a subscription in state %s has billedBy %s', async (state, billedBy) => {
    const account = await manager('google-play');
    const receipt = await account.buy('pro_weekly');
    wait(8);
    stores.subscriptions.at(-1).current.playState = state;
    await account.verify(receipt);
    expect(await account.status()).toMatchObject({ plan: null, billedBy });
  });

  test('an account hold whose end is never notified stops setting billedBy', async () => {
    const account = await manager('google-play');
    const receipt = await account.buy('pro_weekly');
    stores.subscriptions.at(-1).current.playState = 'ON_HOLD';
    await account.verify(receipt);
    const status = await subscriptionStatus(server.db, account.id, server.clock.now() + 100 * DAY);
    expect(status.billedBy).toBeNull();
  });

  test('a purchase is acknowledged once it is delivered, and not while Google is down', async () => {
    const one = await manager('google-play');
    const receipt = await one.pay('pro_weekly');
    server.standIns.down.add('google');
    expect(await one.verify(receipt)).toMatchObject(refusal('unavailable', /Google Play/));
    expect(await deliver(server.app, courier.waiting[0])).toBe(503);
    server.standIns.down.clear();
    expect(await stores.owned(one.buyer)).toMatchObject([{ finished: false }]);
    await one.verify(receipt);
    expect(await stores.owned(one.buyer)).toMatchObject([{ finished: true }]);
  });

  test('a token that Google doesn’t know, or that would change the URL, is refused', async () => {
    const one = await manager('google-play');
    const { store, receipt: token } = await one.pay('pro_weekly');
    for (const receipt of [`${token}0`, '..', `x/../${token}`, `${token}?`, `${token}#copy`]) {
      expect(await one.verify({ store, receipt })).toMatchObject(refusal('invalid-receipt'));
    }
  });

  test.each([
    ['PENDING', 'purchase-pending', 'pro 7'],
    ['PENDING_PURCHASE_CANCELED', 'invalid-receipt', 'pro 7'],
    ['ON_HOLD', 'purchase-ended', 'free'],
    ['PAUSED', 'purchase-ended', 'free'],
  ])('an upgrade in state %s is answered %s, and leaves %s', async (state, code, tier) => {
    const one = await manager('google-play');
    await one.buy('pro_weekly');
    const receipt = await one.pay('ultra_weekly');
    stores.subscriptions.at(-1).current.playState = state;
    expect(await one.verify(receipt)).toMatchObject(refusal(code));
    expect(await one.tier()).toBe(tier);
  });

  test.each([
    { aud: 'https://example.com/other' },
    { iss: 'https://example.com' },
    { email: 'anyone@example.com' },
    { email_verified: false },
    { exp: 1 },
  ])('a push whose token has %j is refused', async (claims) => {
    const one = await manager('google-play');
    await one.pay('pro_weekly');
    const bearer = () => server.standIns.google.pushToken(claims);
    expect(await deliver(server.app, { ...courier.waiting[0], bearer })).toBe(422);
    expect(await one.tier()).toBe('free');
  });
});

describe('a complimentary plan', () => {
  test('replaces the one before, and leaves the trial open', async () => {
    const one = await manager('app-store');
    await one.grant('ultra', 30);
    await one.grant('pro', 10);
    expect(await one.tier()).toBe('pro 10');
    expect(await one.status()).toMatchObject({ trialEligible: true, billedBy: null });
    await one.grant('free', 0);
    expect(await one.tier()).toBe('free');
  });

  test('takes nothing from a paid plan', async () => {
    const one = await manager('app-store');
    await one.buy('pro_weekly');
    await one.grant('ultra', 3);
    expect(await one.tier()).toBe('ultra 3');
    expect((await one.status()).billedBy).toBe('app-store');
    wait(3);
    expect(await one.tier()).toBe('pro 4');
    await one.grant('free', 0);
    expect(await one.tier()).toBe('pro 4');
  });
});
