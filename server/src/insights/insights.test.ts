import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { meanBy, range } from 'es-toolkit';
import { importDemo } from '../../../dev/src/seasons';
import { startTestServer } from '../../test/harness';
import { ingest } from '../ingestion/ingest';

const OPEN_ROUND = 5;

let server, account, league;

async function startServer() {
  server = await startTestServer({ data: { roundsPlayed: OPEN_ROUND - 1 } });
  account = await server.signIn('ultra');
  league = (await server.call('league')).body;
}

const callRoute = (name, round = OPEN_ROUND) =>
  server.call(name, { as: account, params: { round } });
const getProjections = async () => (await callRoute('projections')).body.projections;
const findProjection = (projections, id) => projections.find(({ entityId }) => entityId === id);
const findPlayer = (id) => league.players.find((player) => player.id === id);

describe('the open round', () => {
  let insights, players;
  beforeAll(async () => {
    await startServer();
    insights = (await callRoute('insights')).body;
    players = insights.projections.filter(({ entityType }) => entityType === 'player');
  });
  afterAll(() => server.close());

  const getPoints = (projection) => projection.expectedPoints;
  const getRise = (projection) => projection.priceEstimate - findPlayer(projection.entityId).price;

  test.each([
    ['topProjected', 20, 0, getPoints],
    ['undervalued', 20, 0.75, (projection) => projection.valueRating],
    ['captains', 5, 0.75, getPoints],
    ['risers', 10, 0, getRise],
    ['fallers', 10, 0, (projection) => -getRise(projection)],
  ])(
    '%s ranks the first %i players whose chance of playing is at least %f',
    (list, count, minProbability, getMetric) => {
      const eligible = players.filter(({ playProbability }) => playProbability >= minProbability);
      const expected = eligible
        .map(getMetric)
        .sort((a, b) => b - a)
        .slice(0, count);
      expect(insights[list].map((id) => getMetric(findProjection(eligible, id)))).toEqual(expected);
    },
  );

  test('an absence’s gain names team-mates on the injury list', () => {
    expect(insights.absences.length).toBeGreaterThan(0);
    for (const { playerId, absentIds } of insights.absences) {
      expect(findPlayer(absentIds[0])).toMatchObject({
        teamId: findPlayer(playerId).teamId,
        injuryStatus: expect.stringMatching(/out|doubtful/),
      });
    }
  });

  test('every club has three defense ratings and five rounds ahead', () => {
    expect(insights.defense).toHaveLength(60);
    expect(insights.outlooks.map(({ games }) => games.length)).toEqual(Array(20).fill(5));
  });

  test('the projections route agrees with the insights', async () => {
    expect(await getProjections()).toEqual(insights.projections);
  });

  test('coach analytics agree with each coach’s public record', async () => {
    const { coaches } = (await callRoute('coachAnalytics')).body;
    expect(coaches.map(({ coachId, home, away }) => [coachId, home.wins + away.wins])).toEqual(
      league.coaches.map(({ id, stats }) => [id, stats.wins]),
    );
  });

  test('the round after it has no projections yet', async () => {
    expect((await callRoute('projections', OPEN_ROUND + 1)).body.message).toBe(
      'Projections arrive after round 5 is processed',
    );
  });

  test('a round outside the season is not found', async () => {
    expect((await callRoute('insights', 99)).status).toBe(404);
  });
});

describe('an injury list', () => {
  let directory, starId;
  beforeEach(async () => {
    await startServer();
    [starId] = (await callRoute('insights')).body.topProjected;
    directory = mkdtempSync(join(tmpdir(), 'insights-'));
  });
  afterEach(async () => {
    rmSync(directory, { recursive: true });
    await server.close();
  });

  async function importStarAsOut() {
    const path = join(directory, 'injuries.csv');
    writeFileSync(path, `round,playerId,status\n${OPEN_ROUND},${starId},out\n`);
    const report = await ingest(server.db, [path], { now: server.clock.now() });
    expect(report.ok).toBe(true);
  }

  test('imported before the deadline refreshes the projections', async () => {
    await importStarAsOut();
    expect(findProjection(await getProjections(), starId).expectedPoints).toBe(0);
  });

  test('imported at the deadline leaves them frozen', async () => {
    const frozen = await getProjections();
    server.clock.set(league.rounds[OPEN_ROUND - 1].deadline);
    await importStarAsOut();
    expect(await getProjections()).toEqual(frozen);
  });
});

describe('the track record, read by a guest once the open round is played', () => {
  /** `counted` holds the players not ruled out who had an earlier game, from the public history. */
  let records, counted;
  beforeAll(async () => {
    await startServer();
    const frozen = await getProjections();
    server.clock.set(await importDemo(server.db, { roundsPlayed: OPEN_ROUND }));
    records = (await server.call('trackRecord')).body.rounds;
    const { members } = (await server.call('history')).body;
    counted = members
      .filter(({ id }) => findPlayer(id))
      .map(({ id, points, log }) => ({
        projection: findProjection(frozen, id),
        scored: points[OPEN_ROUND - 1],
        earlierGames: log.filter(([round]) => round < OPEN_ROUND),
      }))
      .filter(
        ({ projection, earlierGames }) => projection.playProbability > 0 && earlierGames.length > 0,
      );
  });
  afterAll(() => server.close());

  test('covers the processed rounds from the second on', () => {
    expect(records.map(({ round }) => round)).toEqual(range(2, OPEN_ROUND + 1));
  });

  test('marks the rounds that were forecast only afterwards', () => {
    expect(records.map(({ afterwards }) => afterwards)).toEqual([true, true, true, false]);
  });

  test.each([
    ['error', ({ projection, scored }) => Math.abs(projection.expectedPoints - scored)],
    [
      'averageError',
      ({ earlierGames, scored }) => Math.abs(meanBy(earlierGames, (game) => game.at(-1)) - scored),
    ],
    [
      'inRange',
      ({ projection, scored }) => Number(projection.low <= scored && scored <= projection.high),
    ],
  ])('gives the mean %s of the frozen round', (field, getValue) => {
    expect(records.at(-1)[field]).toBeCloseTo(meanBy(counted, getValue), 2);
  });

  test('shows the five highest frozen projections with their scores', () => {
    const expected = counted
      .map(({ projection, scored }) => ({
        playerId: projection.entityId,
        projected: projection.expectedPoints,
        scored,
      }))
      .sort((a, b) => b.projected - a.projected)
      .slice(0, 5);
    expect(records.at(-1).top).toEqual(expected);
  });
});
