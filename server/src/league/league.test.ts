import { DAY, startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';
import { createClient } from '../lineups/test/client';
import {
  getDeadline,
  importFiles,
  importPrices,
  processRound,
  resetSeason,
  RULES,
} from '../lineups/test/season';

let server;
const getLeague = async () => (await server.call('league')).body;
const findById = (items, id) => items.find((item) => item.id === id);

describe('on an empty database', () => {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  test('GET /league serves the bundled seed, marked as a sample', async () => {
    const { sample, teams, coaches, players } = await getLeague();
    expect(sample).toBe(true);
    expect([teams.length, coaches.length, players.length]).toEqual([4, 4, 20]);
  });

  test('no lineup can be saved', async () => {
    const client = await createClient(server);
    expect(await client.saveDraft(1)).toMatchObject(refusal('sample-league'));
    expect(await client.listDrafts()).toEqual([]);
  });
});

describe('GET /league after round 1', () => {
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    await resetSeason(server);
    await processRound(server, 1, { pointsById: { gA: 21.4 } });
  });

  test('has the season’s rules and the open round', async () => {
    expect(await getLeague()).toMatchObject({
      sample: false,
      season: { ...RULES, currentRound: 2 },
    });
  });

  test('has each round’s deadline and game days', async () => {
    expect((await getLeague()).rounds[0]).toEqual({
      id: 'test-r1',
      seasonId: 'test',
      number: 1,
      deadline: '2030-12-24T17:59:00.000Z',
      gameDays: ['2030-12-24', '2030-12-25'],
      state: 'processed',
    });
  });

  test('has a player’s public fields and no others', async () => {
    await importPrices(server, 2, { gA: 10.4 });
    await importFiles(server, {
      'injuries.csv': [{ round: 2, playerId: 'gA', status: 'out', note: 'Ankle' }],
    });
    expect(findById((await getLeague()).players, 'gA')).toEqual({
      id: 'gA',
      name: 'guard A',
      teamId: 'A',
      position: 'guard',
      price: 10.4,
      priceChange: 0.4,
      injuryStatus: 'out',
      injuryNote: 'Ankle',
      leftAfterRound: null,
      stats: { games: 1, average: 21.4, lastFive: [21.4] },
    });
  });

  test('has a coach’s public fields and no others', async () => {
    expect(findById((await getLeague()).coaches, 'kB')).toEqual({
      id: 'kB',
      name: 'Coach B',
      teamId: 'B',
      price: 10,
      priceChange: 0,
      leftAfterRound: null,
      stats: { games: 1, average: -10, lastFive: [-10], wins: 0, losses: 1 },
    });
  });

  test('has a club’s coach and record', async () => {
    expect(findById((await getLeague()).teams, 'A')).toMatchObject({
      name: 'Club A',
      shortName: 'A',
      coachId: 'kA',
      wins: 1,
      losses: 0,
    });
  });

  test.each([
    ['2030-12-31T17:58:59Z', 'upcoming', 2],
    ['2030-12-31T17:59:00Z', 'live', 3],
    ['2031-01-01T23:59:59+01:00', 'live', 3],
    ['2031-01-02T00:00:00+01:00', 'completed', 3],
  ])(
    'at %s, round 2 is %s and round %d of the same season is open',
    async (time, state, currentRound) => {
      // The first request fills the server's cache, which the clock alone must then invalidate.
      await getLeague();
      server.clock.set(time);
      const { season, rounds } = await getLeague();
      expect(rounds[1].state).toBe(state);
      expect(season).toMatchObject({ id: 'test', currentRound });
    },
  );

  test('keeps round 1’s data after a failed import of round 2', async () => {
    server.clock.set(getDeadline(2) + 3 * DAY);
    const { players } = await getLeague();
    const lines = [
      { playerId: 'gA', roundId: 'r_2', minutes: 20, fantasyPoints: 5 },
      { playerId: 'gB', roundId: 'r_2', minutes: 20, fantasyPoints: 'many' },
    ];
    await expect(importFiles(server, { 'box-scores.json': lines })).rejects.toThrow('many');
    expect((await getLeague()).players).toEqual(players);
  });

  test('answers 304 until an import changes the data', async () => {
    const headers = { 'if-none-match': (await server.call('league')).headers.etag };
    expect((await server.call('league', { headers })).status).toBe(304);
    await importPrices(server, 2, { gA: 10.4 });
    expect((await server.call('league', { headers })).status).toBe(200);
  });
});
