import { once } from 'node:events';
import { createServer } from 'node:net';
import { Refused } from '@fba/core/api/refusals';
import { connect } from '../../server/src/db/connection';
import { DAY, MINUTE, startTestServer } from '../../server/test/harness';
import { REQUEST_TIMEOUT_MS, Unreachable } from '../src/data/client';
import { deliverPurchase } from '../src/data/delivery';
import { createPremiumQuery } from '../src/data/forecasts';
import { createLineup } from './lineups';
import { fetchAlmanac, startPhone } from './phone';

let server, almanac, account, phone, startedPhones;

beforeAll(async () => {
  server = await startTestServer({ data: 'demo' });
  almanac = await fetchAlmanac(server);
});
afterAll(() => server.close());

beforeEach(async () => {
  startedPhones = [];
  account = await server.signIn();
  phone = await addPhone(account);
});
afterEach(async () => {
  jest.useRealTimers();
  await Promise.all(startedPhones.map((started) => started.close()));
});

async function addPhone(signedIn, { app } = server) {
  startedPhones.push(await startPhone({ ...server, app }, signedIn));
  return startedPhones.at(-1);
}

/** Submits `change` one minute after the previous one, and waits for one attempt to sync it. */
async function submitChange(device, change) {
  server.clock.advance(MINUTE);
  await device.getOutbox().submit(change, { almanac, tier: 'free' });
  await device.getOutbox().sync();
}

async function saveDraft(device, fields) {
  const draft = createLineup(almanac.league, fields);
  await submitChange(device, { save: draft });
  return draft;
}

async function restoreNetwork(device) {
  device.network.setFault('none');
  await device.runtime.refresh();
}

async function fetchStoredNames() {
  const rows = await server.db
    .selectFrom('lineups')
    .select('name')
    .where('userId', '=', account.user.id)
    .execute();
  return rows.map(({ name }) => name);
}

/** Resolves, once the server has handled a request for `url`, to the function that lets it respond. */
const holdResponse = (url) =>
  new Promise((resolveHeld) => {
    phone.network.beforeResponse = (request) => request.url === url && new Promise(resolveHeld);
  });

const useFakeTimeouts = () =>
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });

describe('the outbox', () => {
  test('keeps an offline edit across a restart, and sends it later', async () => {
    phone.network.setFault('request-lost');
    await saveDraft(phone, { name: 'Offline' });
    await phone.restartApp();
    await restoreNetwork(phone);
    expect(await fetchStoredNames()).toEqual(['Offline']);
  });

  test('retries without a user action', async () => {
    phone.network.setFault('bad-gateway');
    await saveDraft(phone, { name: 'Retried' });
    phone.network.setFault('none');
    await new Promise((resolve) => phone.getOutbox().state.subscribe(resolve));
    expect(await fetchStoredNames()).toEqual(['Retried']);
  });

  test('rejects an edit that it can’t store, and does not show it', async () => {
    phone.isDiskFull = true;
    await expect(saveDraft(phone)).rejects.toThrow('disk is full');
    expect(phone.getLineups()).toEqual([]);
  });

  test('keeps the content of an edit that another phone has overtaken', async () => {
    const { id } = await saveDraft(phone);
    phone.network.setFault('request-lost');
    await saveDraft(phone, { id, name: 'Older' });
    await saveDraft(await addPhone(account), { id, name: 'Newer' });
    await restoreNetwork(phone);
    expect(phone.getOutboxState()).toMatchObject({
      confirmed: [{ name: 'Newer' }],
      refused: [{ edit: { lineup: { name: 'Older' } }, refusal: { code: 'overtaken' } }],
    });
  });

  test('undoes a queued deletion after the device’s clock was set back', async () => {
    const draft = await saveDraft(phone, { name: 'Restored' });
    phone.network.setFault('request-lost');
    await submitChange(phone, { delete: draft.id });
    phone.clockErrorMs = -DAY;
    await saveDraft(phone, draft);
    await restoreNetwork(phone);
    expect(await fetchStoredNames()).toEqual(['Restored']);
  });

  test('sends the edits of an expired session after the next sign-in', async () => {
    await server.call('signOut', { as: account });
    await saveDraft(phone, { name: 'Kept' });
    expect(phone.runtime.session.state.getState().token).toBeNull();
    await phone.restartApp();
    await phone.runtime.session.signIn(await server.signIn('free', account.user.email));
    await phone.runtime.syncAccount();
    expect(await fetchStoredNames()).toEqual(['Kept']);
  });

  test('neither shows nor sends one account’s edits as another account', async () => {
    phone.network.setFault('request-lost');
    await saveDraft(phone);
    await phone.runtime.session.signIn(await server.signIn());
    await restoreNetwork(phone);
    expect(phone.getLineups()).toEqual([]);
    expect(phone.network.acceptedKeys.size).toBe(0);
  });

  test('keeps unsent edits through a sign-out', async () => {
    phone.network.setFault('request-lost');
    await saveDraft(phone, { name: 'Kept' });
    await phone.runtime.session.signOut();
    await phone.runtime.session.signIn(await server.signIn('free', account.user.email));
    await restoreNetwork(phone);
    expect(await fetchStoredNames()).toEqual(['Kept']);
  });
});

test('a request times out even if `fetch` ignores the abort while it reads the body', async () => {
  useFakeTimeouts();
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(new ReadableStream()));
  const call = phone.runtime.session.call('health');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(call).rejects.toThrow(Unreachable);
});

test('a database outage counts as offline, so that screens show when they were last updated', async () => {
  const deadDatabase = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(deadDatabase, 'listening');
  const db = connect(`postgres://test@127.0.0.1:${deadDatabase.address().port}/test`);
  const { runtime } = await addPhone(account, await server.startInstance({ db }));
  await runtime.refresh();
  deadDatabase.close();
  expect(runtime.online.getState()).toBe(false);
});

describe('the clock', () => {
  test.each([-DAY, DAY])('corrects a device error of %d ms, across restarts', async (errorMs) => {
    phone.clockErrorMs = errorMs;
    await phone.runtime.syncAccount();
    await phone.restartApp();
    expect(phone.runtime.clock.now()).toBe(server.clock.now());
  });

  test('is corrected for a guest too', async () => {
    phone.runtime.session.state.setState({ token: null });
    phone.clockErrorMs = DAY;
    await phone.runtime.syncAccount();
    expect(phone.runtime.clock.now()).toBe(server.clock.now());
  });

  test('is not set back by the old time on a response that may be cached', async () => {
    const cachedResponse = await fetch(`${phone.network.url}/league`);
    server.clock.advance(MINUTE);
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(cachedResponse);
    await phone.runtime.session.call('league');
    expect(phone.runtime.clock.now()).toBe(server.clock.now());
  });

  test('is not set back by a slow response', async () => {
    const delayMs = REQUEST_TIMEOUT_MS / 2;
    useFakeTimeouts();
    const held = holdResponse('/health');
    const call = phone.runtime.session.call('health');
    const releaseResponse = await held;
    server.clock.advance(delayMs);
    jest.advanceTimersByTime(delayMs);
    releaseResponse();
    await call;
    expect(phone.runtime.clock.now()).toBe(server.clock.now());
  });
});

describe('the cache', () => {
  test('keeps the season and its timestamp when a slow server times out', async () => {
    const season = await phone.fetchSeason();
    const lastUpdated = server.clock.now();
    server.clock.advance(MINUTE);
    await phone.restartApp();

    useFakeTimeouts();
    phone.network.setFault('no-response');
    const refetch = phone.fetchSeason().catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await refetch).toBeInstanceOf(Unreachable);
    expect(phone.runtime.online.getState()).toBe(false);
    expect(phone.runtime.queries.getQueryData(['season'])).toEqual(season);
    expect(phone.runtime.device.getState()).toMatchObject({ lastUpdated });
  });

  test.each([
    ['is truncated', (entry) => entry.slice(0, 100)],
    ['has another version', (entry) => JSON.stringify({ ...JSON.parse(entry), version: 0 })],
  ])('is discarded when an entry %s, and the outbox is not', async (_title, modifyEntry) => {
    // React Query logs the failed restore outside production.
    for (const level of ['error', 'warn'])
      jest.spyOn(console, level).mockImplementationOnce(() => {});
    await phone.fetchSeason();
    phone.network.setFault('request-lost');
    await saveDraft(phone, { name: 'Kept' });
    const key = 'v1/cache/["season"]';
    phone.storageEntries.set(key, modifyEntry(phone.storageEntries.get(key)));
    await phone.restartApp();
    expect(phone.runtime.queries.getQueryData(['season'])).toBeUndefined();
    expect(phone.getLineups()).toMatchObject([{ name: 'Kept' }]);
  });

  test('repeats a write that failed', async () => {
    const { queries } = phone.runtime;
    await phone.fetchSeason();
    phone.isDiskFull = true;
    queries.setQueryData(['season'], 'newer season');
    await new Promise(setImmediate);
    phone.isDiskFull = false;
    await phone.runtime.refresh();
    await phone.restartApp();
    expect(phone.runtime.queries.getQueryData(['season'])).toBe('newer season');
  });

  test('is invalidated as soon as any request shows that the server is back', async () => {
    const { session, queries } = phone.runtime;
    await phone.fetchSeason();
    phone.network.setFault('request-lost');
    await expect(session.call('health')).rejects.toThrow(Unreachable);
    phone.network.setFault('none');
    await session.call('health');
    expect(queries.getQueryState(['season']).isInvalidated).toBe(true);
  });
});

describe('the account', () => {
  test('keeps a purchased tier when an older response arrives afterwards', async () => {
    const { session, queries, syncAccount } = phone.runtime;
    const { purchase } = await server.standIns.stores.buy({
      store: 'app-store',
      buyer: account.user.id,
      productId: 'pro_weekly',
      accountId: account.user.id,
    });
    const held = holdResponse('/me');
    const sync = syncAccount();
    queries.getQueryCache().subscribe(await held);
    await deliverPurchase(session, queries, { ...purchase, finish: async () => {} });
    await sync;
    expect(session.state.getState().user.tier).toBe('pro');
  });

  test('receives the consent that was given on Welcome, before signing in', async () => {
    const { session, setConsent, syncAccount } = phone.runtime;
    await session.signOut();
    await setConsent(true);
    const signedIn = await server.signIn();
    await session.signIn(signedIn);
    await syncAccount();
    expect((await server.call('me', { as: signedIn })).body.analyticsConsent).toBe(true);
  });

  test('keeps unsaved work on the court through a sign-out', async () => {
    const { session } = phone.runtime;
    const plan = { roundId: 'round', board: { places: [], captainId: null }, draftId: null };
    await session.state.getState().workbench.update(() => ({ plan }));
    await session.signOut();
    await session.signIn(await server.signIn('free', account.user.email));
    expect(session.state.getState().workbench.getState().plan).toEqual(plan);
  });

  test('leaves no entry with its id in storage after deletion', async () => {
    const proAccount = await server.signIn('pro');
    const proPhone = await addPhone(proAccount);
    const { session, queries } = proPhone.runtime;
    const { id: seasonId, currentRound: round } = almanac.league.season;
    const userId = proAccount.user.id;
    await queries.fetchQuery(
      createPremiumQuery(session, { userId, name: 'projections', seasonId, round }),
    );
    await saveDraft(proPhone);
    await session.deleteAccount();
    expect(JSON.stringify([...proPhone.storageEntries])).not.toContain(userId);
    await expect(session.call('me')).rejects.toThrow(Refused);
  });
});
