import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { startTestServer } from '../../test/harness';
import { loadForecast, loadSeason } from '../season/load';
import { ingest } from './ingest';
import { readSeasons } from './read-seasons';
import { formatStatus } from './status';
import { after, before, csv, during, FOLDER, RULES, shortLines, useFolders } from './test/league';

const folderOf = useFolders();
const rules = { ...RULES, slots: { guard: 2, forward: 0, center: 0, coach: 1 } };
const SEASON = { ...FOLDER, 'season.json': JSON.stringify(rules) };
const ROUND_1 = {
  'scores.json': shortLines(1, { a1: 21.4 }),
  'results.csv': csv('gameId,homeScore,awayScore', 'g1AB,90,75'),
  'prices.csv': csv('playerId,price', 'a1,10.4'),
};

let server;
beforeAll(async () => {
  server = await startTestServer({ data: 'empty' });
});
afterAll(() => server.close());
beforeEach(async () => {
  await sql`delete from seasons; delete from import_runs`.execute(server.db);
  await drop(SEASON, before(1));
});

function drop(files, now, options = {}) {
  server.clock.set(now);
  return ingest(server.db, [folderOf(files)], { now, ...options });
}
const league = async () => (await server.call('league')).body;
const forecastOf = (round) => loadForecast(server.db, rules.id, round);
const everything = async () => ({
  season: await loadSeason(server.db, rules.id),
  forecasts: await server.db.selectFrom('forecasts').selectAll().orderBy('round').execute(),
  version: await server.db.selectFrom('dataVersion').selectAll().execute(),
});

test('the database holds what reading the same folder gives', async () => {
  const more = {
    'injuries.csv': csv('round,playerId,status', '2,a2,out'),
    'aliases.csv': csv('alias,id', 'Z,a1'),
  };
  const folder = { ...SEASON, ...more, 'scores.json': shortLines(1) };
  await drop(folder, after(1));
  const [read] = await readSeasons([folderOf(folder)]);
  const stamps = { pricesAt: new Date(before(1)), injuriesAt: new Date(after(1)) };
  expect(await loadSeason(server.db, rules.id)).toEqual({ ...read, ...stamps });
});

test('a running server scores fielded teams at once, and again after a correction', async () => {
  server.clock.set(during(1));
  const as = await server.signIn();
  const input = {
    roundId: '2030-31-r1',
    kind: 'fielded',
    playerIds: ['a1', 'b1'],
    coachId: 'kARL',
    captainId: 'a1',
  };
  await server.call('saveLineup', { as, params: { id: randomUUID() }, input });
  const points = async () =>
    (await server.call('lineups', { as })).body.lineups.map((one) => one.fieldedPoints);
  expect(await points()).toEqual([null]);

  expect((await drop(ROUND_1, during(1))).changes).toMatchObject([
    { processed: [1], forecast: [2] },
  ]);
  expect(await points()).toEqual([2 * 21.4 + 10 + 20]);

  await drop({ 'a.json': shortLines(2) }, after(2));
  const report = await drop({ 'fix.json': shortLines(1, { a1: 25 }, ['a1']) }, after(2));
  expect(report.changes).toMatchObject([{ processed: [], rescored: [1], forecast: [3] }]);
  expect(await points()).toEqual([2 * 25 + 10 + 20, 2 * 10 + 10]);
});

test('the same files twice change nothing', async () => {
  await drop(ROUND_1, after(1));
  const first = await everything();
  expect(await drop(ROUND_1, before(2))).toMatchObject({ ok: true, changes: [] });
  expect(await drop(SEASON, before(2))).toMatchObject({ ok: true, changes: [] });
  expect(await everything()).toEqual(first);
});

test('a dry run reports what a real one then does, and writes nothing', async () => {
  const untouched = await everything();
  const dry = await drop(ROUND_1, during(1), { dryRun: true });
  expect(await everything()).toEqual(untouched);
  expect(dry.changes).toEqual((await drop(ROUND_1, during(1))).changes);
});

test('one bad row stores nothing of its batch, and leaves the round completed', async () => {
  const report = await drop({ ...ROUND_1, 'more.json': shortLines(1, {}, ['nobody']) }, during(1));
  expect(report).toMatchObject({ ok: false, changes: [] });
  const { rounds, players, games } = await league();
  expect([rounds[0].state, players[0].price, players[0].stats.games, games[0].homeScore]).toEqual([
    'completed',
    10,
    0,
    null,
  ]);
  expect(await formatStatus(server.db, during(1))).toMatch(
    /1 {2}completed .* waits for stat lines\n[^]* failed [^]*"nobody" is in no roster/,
  );
});

test('a failure at the last write undoes all the others', async () => {
  await sql`alter table forecasts add constraint broken check (round < 2)`.execute(server.db);
  await expect(drop(ROUND_1, during(1))).rejects.toThrow('broken');
  await sql`alter table forecasts drop constraint broken`.execute(server.db);
  expect(await loadSeason(server.db, rules.id)).toMatchObject({ statLines: [], scores: [] });
  expect((await league()).rounds[0].state).toBe('completed');
});

test('runs at once each see the other’s work', async () => {
  const halves = [
    ['a1', 'b1', 'c1'],
    ['d1', 'e1', 'f1'],
    ['a1', 'b1', 'c1'],
  ];
  const reports = await Promise.all(
    halves.map((ids) => drop({ 'a.json': shortLines(1, {}, ids) }, after(1))),
  );
  expect(reports.map(({ changes }) => changes.length).sort()).toEqual([0, 1, 1]);
  expect((await league()).rounds[0].state).toBe('processed');
});

test('projections wait for the round before, follow the news, and freeze at the deadline', async () => {
  const expected = async (id) =>
    (await forecastOf(1)).projections.find((one) => one.entityId === id).expectedPoints;
  expect(await forecastOf(2)).toBeUndefined();
  expect(await expected('a1')).toBeGreaterThan(0);

  await drop({ 'injuries.csv': csv('playerId,status', 'a1,out') }, before(1));
  expect(await expected('a1')).toBe(0);

  const frozen = await forecastOf(1);
  await drop({ ...ROUND_1, 'injuries.csv': csv('round,playerId,status', '1,b1,out') }, after(1));
  expect(await forecastOf(1)).toEqual(frozen);
  expect((await forecastOf(2)).madeAt).toEqual(new Date(after(1)));
});

test('a new season keeps the last as history, whichever is loaded first', async () => {
  const next = {
    ...SEASON,
    'season.json': JSON.stringify({ ...rules, id: '2031-32' }),
    'games.csv': FOLDER['games.csv'].replaceAll('2030-', '2031-'),
    'scores.json': shortLines(1),
  };
  const last = {
    ...SEASON,
    'scores.json': [1, 2, 3, 4].map((round) => shortLines(round, { a1: 35 })).join(''),
  };
  const results = [];
  for (const order of [
    [last, next],
    [next, last],
  ]) {
    await sql`delete from seasons`.execute(server.db);
    for (const folder of order) await drop(folder, after(60));
    results.push({
      league: await league(),
      history: await loadSeason(server.db, rules.id),
      forecast: await loadForecast(server.db, '2031-32', 2),
    });
  }
  expect(results[1]).toEqual(results[0]);
  expect(results[1].forecast.projections).toHaveLength(18);
  expect(results[1].league.season).toMatchObject({ id: '2031-32', currentRound: 2 });
  expect(results[1].history.statLines).toHaveLength(48);
});
