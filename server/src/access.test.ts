import { randomUUID } from 'node:crypto';
import { routes } from '@fba/core/api/routes';
import { sql } from 'kysely';
import { DAY, startTestServer } from '../test/harness';
import { refusal } from '../test/refusal';
import { startSession } from './accounts/sessions';
import { cleanUp } from './clean-up';

const PRO_FIELDS =
  /"(expectedPoints|stdDev\w*|pointsIfPlays|playProbability|matchupDifficulty|difficulty|valueRating|riskRating|priceEstimate|scoreToRise|projectedBudget|pointsAllowedPer40|projections|undervalued|low|high|resultLineup)":/;
const ULTRA_FIELDS = /"(expectedMargin|bands|rotationDepth|analytics)":/;

let server, round, team;

beforeAll(async () => {
  server = await startTestServer({ data: 'demo' });
  const { body: league } = await server.call('league');
  round = league.rounds.find(({ number }) => number === league.season.currentRound);
  const as = await server.signIn('ultra');
  const best = await server.call('runOptimizer', { as, input: { objective: 'points' } });
  team = best.body.resultLineup;
});
afterAll(() => server.close());

const draft = (name) => ({ ...team, roundId: round.id, kind: 'draft', name });

async function appleCredential({ id, email }) {
  const { nonce } = (await server.call('appleNonce')).body;
  return server.standIns.apple.authorize({ nonce, sub: `apple.${id.slice(0, 8)}`, email });
}

/** An account with a row in every table that can name one. */
async function busyManager(productId) {
  const as = await server.signIn();
  const { id, email } = as.user;
  const order = { store: 'app-store', buyer: id, accountId: id, productId };
  const { purchase } = await server.standIns.stores.buy(order);
  const [draftId, name] = [randomUUID(), `Plan ${randomUUID()}`];
  const headers = { 'idempotency-key': 'first-edit' };
  for (const [route, options] of Object.entries({
    verifyPurchase: { input: purchase },
    saveLineup: { params: { id: draftId }, input: draft(name), headers },
    deleteLineup: { params: { id: randomUUID() } },
    runOptimizer: { input: { objective: 'points', base: team } },
    appleSignIn: { input: await appleCredential(as.user) },
    requestEmailSignIn: { input: { email } },
  })) {
    expect([route, (await server.call(route, { as, ...options })).status]).toEqual([route, 200]);
  }
  await server.standIns.courier.deliverWaiting();
  const { transactionId } = server.standIns.stores.subscriptions.at(-1).current;
  const traces = new RegExp([id, email, draftId, name, transactionId].join('|'));
  return { ...as, purchase, draftId, name, traces };
}

/** By table, every row of the whole database in which the pattern is found. */
async function rowsWith({ source }) {
  const found = {};
  for (const { name } of await server.db.introspection.getTables()) {
    const query = sql`select t::text as row from ${sql.table(name)} t where t::text ~ ${source} order by 1`;
    const { rows } = await query.execute(server.db);
    if (rows.length > 0) found[name] = rows;
  }
  return found;
}

describe('the whole route table', () => {
  let other, othersRows;
  beforeAll(async () => {
    other = await busyManager('ultra_yearly');
    othersRows = await rowsWith(other.traces);
  });

  const ofRound = () => ({ params: { round: round.number } });
  const optimize = () => ({ input: { objective: 'points', base: team } });

  /** For each route: who may call it, a call, and the status that such a caller gets. */
  const CALLS = {
    health: ['guest'],
    league: ['guest'],
    history: ['guest'],
    trackRecord: ['guest'],
    requestEmailSignIn: ['guest', ({ user }) => ({ input: { email: user.email } })],
    verifyEmailSignIn: [
      'guest',
      ({ user }) => ({ input: server.standIns.mail.signInOf(user.email) }),
    ],
    appleNonce: ['guest'],
    appleSignIn: ['guest', async ({ user }) => ({ input: await appleCredential(user) })],
    appStoreNotification: [
      'guest',
      () => ({ input: { signedPayload: other.purchase.receipt } }),
      422,
    ],
    googlePlayNotification: ['guest', () => ({ input: { message: { data: '' } } }), 422],
    signOut: ['free'],
    me: ['free'],
    setConsent: ['free', () => ({ input: { analyticsConsent: true } })],
    exportAccount: ['free'],
    countUsage: ['free', () => ({ input: { event: 'app-opened' } })],
    subscription: ['free'],
    verifyPurchase: ['free', () => ({ input: other.purchase }), 409],
    lineups: ['free'],
    saveLineup: ['free', ({ lineupId }) => ({ params: { id: lineupId }, input: draft('Mine') })],
    deleteLineup: ['free', ({ lineupId }) => ({ params: { id: lineupId } })],
    projections: ['pro', ofRound],
    insights: ['pro', ofRound],
    runOptimizer: ['pro', optimize],
    optimizerExtras: ['pro', optimize],
    coachAnalytics: ['ultra', ofRound],
    deleteAccount: ['free'],
  };
  const RANKS = ['guest', 'free', 'pro', 'ultra'];

  async function lapsed() {
    const manager = await busyManager('ultra_weekly');
    await server.standIns.stores.lapse(manager.user.id);
    return manager;
  }

  test('has a call here for every route', () => {
    expect(Object.keys(CALLS).sort()).toEqual(Object.keys(routes).sort());
  });

  test.each([
    ['a guest', 'guest', async () => ({ user: { id: 'guest', email: 'guest@example.com' } })],
    ['Free', 'free', () => server.signIn('free')],
    ['Pro', 'pro', () => server.signIn('pro')],
    ['Ultra', 'ultra', () => server.signIn('ultra')],
    ['a lapsed Ultra', 'free', lapsed],
    [
      'someone after another’s draft',
      'ultra',
      async () => ({ ...(await server.signIn('ultra')), lineupId: other.draftId }),
    ],
  ])('gives %s only what is theirs', async (_, rank, enter) => {
    const caller = { lineupId: randomUUID(), ...(await enter()) };
    const holds = (needed) => RANKS.indexOf(rank) >= RANKS.indexOf(needed);
    const services = { ...server.standIns.services, db: server.db };
    const seen = [];

    for (const [name, [needed, prepare, usual = 200]] of Object.entries(CALLS)) {
      const as = holds('free') && { sessionToken: await startSession(services, caller.user.id) };
      const { params, input } = (await prepare?.(caller)) ?? {};
      const smuggled = { userId: other.user.id, id: other.user.id, tier: 'ultra', ...input };
      const { status, body } = await server.call(name, { as, params, input: smuggled });

      const intrudes = name === 'saveLineup' && caller.lineupId === other.draftId;
      const refused = holds('free') ? 403 : 401;
      expect([name, status]).toEqual([name, holds(needed) ? (intrudes ? 404 : usual) : refused]);
      // A manager's own past results are theirs to export, whatever their plan is now.
      seen.push(`${name} ${JSON.stringify({ ...body, optimizerRuns: undefined })}`);
    }

    const routesWith = (pattern) =>
      seen.filter((text) => pattern.test(text)).map((text) => text.split(' ')[0]);
    expect(routesWith(other.traces)).toEqual([]);
    expect(routesWith(PRO_FIELDS)).toEqual(
      holds('pro') ? ['projections', 'insights', 'runOptimizer', 'optimizerExtras'] : [],
    );
    expect(routesWith(ULTRA_FIELDS)).toEqual(holds('ultra') ? ['coachAnalytics'] : []);
    expect(await rowsWith(other.traces)).toEqual(othersRows);
  });

  test('declares no premium field in a reply below its plan, even one that is empty today', () => {
    for (const { access, output } of Object.values(routes)) {
      const declared = JSON.stringify(output.toJsonSchema({ fallback: ({ base }) => base }));
      if (access !== 'ultra') expect(declared).not.toMatch(ULTRA_FIELDS);
      if (access === 'pro' || access === 'ultra' || output === routes.exportAccount.output)
        continue;
      expect(declared).not.toMatch(PRO_FIELDS);
    }
  });

  test('keeps the open round out of the free track record', async () => {
    const { rounds } = (await server.call('trackRecord')).body;
    expect(Math.max(...rounds.map((one) => one.round))).toBe(round.number - 1);
  });

  test('checks the plan before the ETag', async () => {
    const paid = await server.call('projections', { as: other, ...ofRound() });
    const options = { ...ofRound(), headers: { 'if-none-match': paid.headers.etag } };
    expect((await server.call('projections', { as: other, ...options })).status).toBe(304);
    const free = await server.call('projections', { as: await server.signIn(), ...options });
    expect(free).toMatchObject(refusal('upgrade-needed'));
  });

  test('has logged no address, id or token', () => {
    const log = server.logs.join('');
    expect(log).toContain('"route":"PUT /lineups/:id","status":200');
    expect(log.replace(/"hostname":".*?"/g, '')).not.toMatch(/@|127\.0\.0\.1|[\w-]{32}/);
  });
});

describe('a manager’s data', () => {
  test('is exported whole, without its secrets', async () => {
    const as = await busyManager('pro_monthly');
    const { body } = await server.call('exportAccount', { as });
    expect(body).toMatchObject({
      user: { id: as.user.id, email: as.user.email, tier: 'pro' },
      appleIds: [expect.stringMatching(/^apple\./)],
      purchases: [{ productId: 'pro_monthly', trial: true }],
      lineups: [{ ...team, id: as.draftId, name: as.name }],
      optimizerRuns: [{ objective: 'points' }],
    });
    const times = { createdAt: expect.any(String), expiresAt: expect.any(String) };
    expect(body.sessions).toEqual([times, times]);
  });

  test('is deleted from every table, and all sessions end', async () => {
    const as = await busyManager('pro_monthly');
    const otherPhone = await server.signIn('free', as.user.email);
    const personal = (await server.db.introspection.getTables())
      .filter(({ columns }) => columns.some(({ name }) => name === 'user_id' || name === 'email'))
      .map(({ name }) => name);
    expect(Object.keys(await rowsWith(as.traces))).toEqual(personal);

    expect((await server.call('deleteAccount', { as })).status).toBe(200);
    expect(await rowsWith(as.traces)).toEqual({});
    expect(await server.call('lineups', { as: otherPhone })).toMatchObject(refusal('signed-out'));
    const anew = await server.signIn('free', as.user.email);
    expect(anew.user.tier).toBe('free');
    expect((await server.call('lineups', { as: anew })).body.lineups).toEqual([]);
  });

  test('is counted as usage only between opt-in and opt-out, and under no name', async () => {
    const as = await server.signIn();
    const use = () => server.call('countUsage', { as, input: { event: 'draft-saved' } });
    await use();
    for (const analyticsConsent of [true, false]) {
      await server.call('setConsent', { as, input: { analyticsConsent } });
      await use();
      await use();
    }
    const counts = server.db
      .selectFrom('usageCounts')
      .selectAll()
      .where('event', '=', 'draft-saved');
    expect(await counts.execute()).toEqual([
      { day: expect.anything(), event: 'draft-saved', count: 2 },
    ]);
  });

  test('is cleaned up as it expires, but an offline phone’s guards outlast the season', async () => {
    const { traces } = await busyManager('pro_monthly');
    let left = Object.keys(await rowsWith(traces));
    async function goneAfter(days) {
      const before = left;
      await cleanUp(server.db, server.clock.now() + days * DAY);
      left = Object.keys(await rowsWith(traces));
      return before.filter((table) => !left.includes(table));
    }
    expect(await goneAfter(0)).toEqual([]);
    expect(await goneAfter(2)).toEqual(['sign_in_mails']);
    expect(await goneAfter(31)).toEqual(['optimizer_runs']);
    expect(await goneAfter(365)).toEqual(['sessions']);
    expect(await goneAfter(401)).toEqual(['accepted_edits', 'lineup_tombstones']);
    expect(left).toEqual(['apple_identities', 'lineups', 'purchases', 'users']);
  });
});
