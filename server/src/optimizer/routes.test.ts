import { randomUUID } from 'node:crypto';
import { createAlmanac } from '@fba/core/rules/almanac';
import { brokenRules } from '@fba/core/rules/lineup';
import { membersOf } from '@fba/core/rules/squad';
import { standingAt } from '@fba/core/rules/timeline';
import { tradesBetween } from '@fba/core/rules/trades';
import { orderBy, sumBy, uniq } from 'es-toolkit';
import { startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';
import { fillSlots, OBJECTIVES } from './test/test-cases';

/** The demo season allows 5 trades in this round. */
const OPEN_ROUND = 21;

let server, league, standing, cheapTeam, sessions;

const saveLineup = (session, round, fields) =>
  server.call('saveLineup', {
    as: session,
    params: { id: randomUUID() },
    input: { roundId: league.rounds[round - 1].id, ...fields },
  });

/** Signs in a manager who fielded `cheapTeam` last round, so that every trade is an upgrade. */
async function createManager(tier, bank = 50) {
  const session = await server.signIn(tier);
  const { body } = await saveLineup(session, OPEN_ROUND - 1, {
    ...cheapTeam,
    kind: 'fielded',
    bank,
  });
  return { ...session, fieldedLineupId: body.id };
}

const runOptimizer = (session, fields = {}) =>
  server.call('runOptimizer', { as: session, input: { objective: 'points', ...fields } });

const fetchExtras = async (session, fields = {}) =>
  (await server.call('optimizerExtras', { as: session, input: { objective: 'points', ...fields } }))
    .body;

function listMostExpensive(slot, count) {
  const listings = [...standing.market.values()].filter((listing) => listing.slot === slot);
  return orderBy(listings, ['tenths'], ['desc'])
    .slice(0, count)
    .map(({ id }) => id);
}

const countChanges = ({ resultLineup }) => tradesBetween(cheapTeam, resultLineup).ins.length;

beforeAll(async () => {
  server = await startTestServer({ data: 'bench' });
  league = (await server.call('league')).body;
  const almanac = createAlmanac(league, (await server.call('history')).body);
  standing = standingAt(almanac, [], OPEN_ROUND);
  const { playerIds, coachId } = fillSlots(
    standing.rules,
    orderBy([...standing.market.values()], ['tenths'], ['asc']),
  );
  cheapTeam = { playerIds, coachId, captainId: playerIds[0] };
  sessions = { pro: await createManager('pro'), ultra: await createManager('ultra') };
});
afterAll(() => server.close());

describe('tier limits', () => {
  test('Free is refused', async () => {
    expect(await runOptimizer(await server.signIn('free'))).toMatchObject(
      refusal('upgrade-needed'),
    );
  });

  test('Pro changes 2 players of 5 trades and keeps the coach', async () => {
    const { body } = await runOptimizer(sessions.pro);
    expect([countChanges(body), body.resultLineup.coachId]).toEqual([2, cheapTeam.coachId]);
  });

  test('Ultra uses all 5 trades', async () => {
    expect(countChanges((await runOptimizer(sessions.ultra)).body)).toBe(5);
  });

  test.each([
    [1, 1],
    [9, 2],
  ])('a Pro request with maxChanges %d makes %d', async (maxChanges, expected) => {
    const { body } = await runOptimizer(sessions.pro, { maxChanges });
    expect([body.maxChanges, countChanges(body)]).toEqual([expected, expected]);
  });

  test('Pro cannot force out the coach', async () => {
    const response = await runOptimizer(sessions.pro, { forceOut: [cheapTeam.coachId] });
    expect(response).toMatchObject(refusal('no-valid-lineup', /On Pro your coach stays/));
  });

  test('Ultra can force in another coach', async () => {
    const [coachId] = listMostExpensive('coach', 1);
    const { body } = await runOptimizer(sessions.ultra, { forceIn: [coachId] });
    expect(body.resultLineup.coachId).toBe(coachId);
  });

  test('Pro needs a complete base', async () => {
    expect(await runOptimizer(await server.signIn('pro'))).toMatchObject(
      refusal('invalid-lineup', /complete lineup/),
    );
  });

  test('Ultra fills an empty court with a valid lineup', async () => {
    const { body } = await runOptimizer(await server.signIn('ultra'));
    expect(brokenRules(standing, body.resultLineup)).toEqual([]);
  });

  test('repeated Pro runs stop at the round’s 5 trades', async () => {
    let base = cheapTeam;
    const changeCounts = [];
    while (changeCounts.length < 4) {
      const { body } = await runOptimizer(sessions.pro, { base });
      base = body.resultLineup;
      changeCounts.push(countChanges(body));
    }
    expect(Math.max(...changeCounts)).toBe(5);
  });
});

test('after a sale, the trades are those from the fielded team', async () => {
  const base = { ...cheapTeam, playerIds: cheapTeam.playerIds.slice(1) };
  const { trades, resultLineup } = (await runOptimizer(sessions.ultra, { base })).body;
  expect(trades.map(({ outId }) => outId).sort()).toEqual(
    tradesBetween(cheapTeam, resultLineup).outs.sort(),
  );
});

describe('forced players', () => {
  test('a forced-out player is absent', async () => {
    const { captainId } = (await runOptimizer(sessions.ultra)).body.resultLineup;
    const { body } = await runOptimizer(sessions.ultra, { forceOut: [captainId] });
    expect(body.resultLineup.playerIds).not.toContain(captainId);
  });

  test('two forced centers are both selected', async () => {
    const forceIn = listMostExpensive('center', 2);
    const { body } = await runOptimizer(sessions.ultra, { forceIn });
    expect(body.resultLineup.playerIds).toEqual(expect.arrayContaining(forceIn));
  });

  test('three forced centers are refused with the slot rule', async () => {
    const response = await runOptimizer(sessions.ultra, {
      forceIn: listMostExpensive('center', 3),
    });
    expect(response).toMatchObject(
      refusal('no-valid-lineup', /^No valid lineup—loosen forced players\. .* 2 centers/),
    );
  });

  test('three forced players over the budget are refused with the amounts', async () => {
    const response = await runOptimizer(await createManager('ultra', 0), {
      forceIn: listMostExpensive('guard', 3),
    });
    expect(response).toMatchObject(refusal('no-valid-lineup', /\d credits, and your budget is \d/));
  });

  test('forced players count toward the Pro limit', async () => {
    const response = await runOptimizer(sessions.pro, { forceIn: listMostExpensive('guard', 3) });
    expect(response).toMatchObject(refusal('no-valid-lineup', /more than the 2 changes/));
  });
});

describe('invalid input', () => {
  test.each([
    ['an unknown objective', { objective: 'luck' }],
    ['a negative maxChanges', { maxChanges: -1 }],
    ['41 forced players', { forceIn: Array(41).fill('p') }],
  ])('%s is refused', async (_, fields) => {
    expect(await runOptimizer(sessions.ultra, fields)).toMatchObject(refusal('bad-input'));
  });

  test.each([
    ['an unknown player', () => ['unknown'], /not on round 21’s market/],
    ['a duplicate', () => [cheapTeam.captainId, cheapTeam.captainId], /twice/],
    ['a coach as a player', () => [cheapTeam.coachId], /is a coach/],
    ['three centers', () => listMostExpensive('center', 3), /room for 2 centers/],
  ])('a base with %s is refused', async (_, getPlayerIds, message) => {
    const response = await runOptimizer(sessions.ultra, { base: { playerIds: getPlayerIds() } });
    expect(response).toMatchObject(refusal('invalid-lineup', message));
  });
});

describe.each(OBJECTIVES)('the %s result', (objective) => {
  let result;
  beforeAll(async () => {
    result = (await runOptimizer(sessions.ultra, { objective })).body;
  });

  test('can be locked as a draft', async () => {
    const { body } = await saveLineup(sessions.ultra, OPEN_ROUND, {
      ...result.resultLineup,
      kind: 'draft',
      state: 'locked',
    });
    expect(body).toMatchObject({ ...result.resultLineup, state: 'locked' });
  });

  test('is the same for a repeated request', async () => {
    expect(await runOptimizer(sessions.ultra, { objective })).toMatchObject({
      status: 200,
      body: result,
    });
  });

  test('has trade gains that sum to the total gain', () => {
    const totalGain = sumBy(result.trades, ({ gain }) => gain);
    expect(totalGain).toBeCloseTo(result.expectedPoints - result.baseExpectedPoints);
  });
});

describe('extras', () => {
  test.each([
    ['pro', [1, 2]],
    ['ultra', [1, 2, 3, 4, 5]],
  ])('byTrades for %s has results with %j changes', async (tier, expected) => {
    expect((await fetchExtras(sessions[tier])).byTrades.map(countChanges)).toEqual(expected);
  });

  test('each byTrades entry equals a run at that limit', async () => {
    const { byTrades } = await fetchExtras(sessions.pro);
    const responses = await Promise.all(
      [1, 2].map((maxChanges) => runOptimizer(sessions.pro, { maxChanges })),
    );
    expect(byTrades).toEqual(responses.map(({ body }) => body));
  });

  test('byTrades omits infeasible limits', async () => {
    const { byTrades } = await fetchExtras(sessions.ultra, {
      forceIn: listMostExpensive('guard', 3),
    });
    expect(byTrades.map(({ maxChanges }) => maxChanges)).toEqual([3, 4, 5]);
  });

  test('the result and its alternatives are four distinct squads', async () => {
    const results = [
      (await runOptimizer(sessions.ultra)).body,
      ...(await fetchExtras(sessions.ultra)).alternatives,
    ];
    expect(
      uniq(results.map(({ resultLineup }) => membersOf(resultLineup).sort().join())),
    ).toHaveLength(4);
  });

  test('alternatives stay within the Pro limit', async () => {
    expect((await fetchExtras(sessions.pro)).alternatives.map(countChanges)).toEqual([2, 2, 2]);
  });
});

describe('stored runs', () => {
  const listRuns = ({ user }) =>
    server.db.selectFrom('optimizerRuns').selectAll().where('userId', '=', user.id).execute();

  test('a run is stored with its request, base and result', async () => {
    const session = await createManager('pro');
    const request = {
      objective: 'consistency',
      forceIn: listMostExpensive('center', 1),
      forceOut: [cheapTeam.captainId],
    };
    const { resultLineup } = (await runOptimizer(session, request)).body;
    expect(await listRuns(session)).toMatchObject([
      { ...request, resultLineup, maxChanges: 2, baseLineupId: session.fieldedLineupId },
    ]);
  });

  test('extras and refused runs are not stored', async () => {
    const session = await createManager('pro');
    await fetchExtras(session);
    await runOptimizer(session, { forceIn: listMostExpensive('center', 3) });
    expect(await listRuns(session)).toEqual([]);
  });
});

test('a run is refused until the previous round is processed', async () => {
  const originalTime = server.clock.now();
  server.clock.set(league.rounds[OPEN_ROUND - 1].deadline);
  const response = await runOptimizer(sessions.ultra);
  server.clock.set(originalTime);
  expect(response).toMatchObject(refusal('projections-pending', /after round 21 is processed/));
});
