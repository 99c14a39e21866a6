import { randomUUID } from 'node:crypto';
import { MAX_NAME_LENGTH } from '@fba/core/api/lineups';
import { DRAFT_LIMITS } from '@fba/core/rules/plans';
import { range, sum } from 'es-toolkit';
import { startTestServer } from '../../server/test/harness';
import { createPremiumQuery, prunePremium } from '../src/data/forecasts';
import { createLineup } from './lineups';
import { startPhone } from './phone';

/** AsyncStorage on Android: the size of its SQLite database, and of the cursor window for one row. */
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const MAX_ENTRY_BYTES = 2 * 1024 * 1024;
const LAST_ROUND = 38;

let server, phone;

/** Inserts, for every round, a fielded team and Ultra's drafts, with the longest 3-byte names. */
async function insertSeasonOfLineups(userId, league) {
  const { roundId, ...lineup } = createLineup(league, { name: '篮'.repeat(MAX_NAME_LENGTH) });
  const rows = league.rounds.flatMap(({ number, seasonId, deadline }) =>
    range(DRAFT_LIMITS.ultra + 1).map((index) => ({
      ...lineup,
      id: randomUUID(),
      kind: index === 0 ? 'fielded' : 'draft',
      userId,
      seasonId,
      round: number,
      updatedAt: new Date(deadline),
    })),
  );
  await server.db.insertInto('lineups').values(rows).execute();
}

/** Fetches and prunes paid data as the app does while `round` is open. */
async function cachePremiumData(userId, seasonId, round) {
  const { session, queries } = phone.runtime;
  for (const name of ['projections', 'insights', 'coachAnalytics'])
    await queries.fetchQuery(createPremiumQuery(session, { userId, name, seasonId, round }));
  prunePremium(queries, { userId, tier: 'ultra', seasonId, fromRound: round - 1 });
}

const getEntrySizes = () =>
  [...phone.storageEntries].map(([key, value]) => Buffer.byteLength(key + value));

beforeAll(async () => {
  server = await startTestServer({ data: { roundsPlayed: LAST_ROUND - 1 } });
  const account = await server.signIn('ultra');
  phone = await startPhone(server, account);
  const { league } = await phone.fetchSeason();
  await insertSeasonOfLineups(account.user.id, league);
  await phone.runtime.syncAccount();
  expect(phone.getLineups()).toHaveLength(LAST_ROUND * (DRAFT_LIMITS.ultra + 1));
  for (const round of range(LAST_ROUND - 3, LAST_ROUND + 1))
    await cachePremiumData(account.user.id, league.season.id, round);
}, 120_000);

afterAll(async () => {
  await phone.close();
  await server.close();
});

describe('in the last round of a season with Ultra’s drafts', () => {
  test('every key starts with the format’s version', () => {
    const versions = [...phone.storageEntries.keys()].map((key) => key.split('/')[0]);
    expect(new Set(versions)).toEqual(new Set(['v1']));
  });

  test('paid data is stored for the last two rounds only', () => {
    const keys = [...phone.storageEntries.keys()].filter((key) => key.includes('premium'));
    const rounds = keys.map((key) => Number(/"round":(\d+)/.exec(key)[1]));
    expect(new Set(rounds)).toEqual(new Set([LAST_ROUND - 1, LAST_ROUND]));
  });

  test('the largest entry is under half of Android’s limit', () => {
    expect(Math.max(...getEntrySizes())).toBeLessThan(MAX_ENTRY_BYTES / 2);
  });

  test('all entries together are under half of Android’s limit', () => {
    expect(sum(getEntrySizes())).toBeLessThan(MAX_TOTAL_BYTES / 2);
  });
});
