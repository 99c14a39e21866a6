import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pick } from 'es-toolkit';
import Papa from 'papaparse';
import { writeDemoSeason } from '../../../dev/src/demo/season';
import { readSeasons } from '../ingestion/read-seasons';
import { formatReport, runBacktest } from './backtest';
import { forecastRounds } from './forecast';
import { findProjection, truncateSeason } from './test/seasons';

const { REAL_DATA } = process.env;
const PROJECT_ROOT = join(__dirname, '../../..');
const HEADER = 'round,entityId,expectedPoints,pointsIfPlays,playProbability,stdDev,low,high';

describe('npm run backtest', () => {
  let directory, season, result;
  const runCommand = (...args) =>
    spawnSync('npm', ['run', '--silent', '--prefix', PROJECT_ROOT, 'backtest', '--', ...args], {
      cwd: directory,
      encoding: 'utf8',
    });
  const readOutput = () => readFileSync(join(directory, 'forecasts.csv'), 'utf8');

  beforeAll(async () => {
    directory = mkdtempSync(join(tmpdir(), 'backtest-'));
    writeDemoSeason(join(directory, 'demo'), { roundsPlayed: 3 });
    [season] = await readSeasons([join(directory, 'demo')]);
    result = runCommand('demo', '--out', 'forecasts.csv');
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  test('prints the model’s errors beside both baselines', () => {
    expect(result.status).toBe(0);
    expect(result.stdout).toMatch(
      /Model +\d\.\d{3}.*\n +Season average +\d.*\n +Last five games +\d/,
    );
  });

  test('writes the fixed columns to a path relative to the caller', () => {
    expect(readOutput().split('\n')[0]).toBe(HEADER);
  });

  test('writes the server’s projections for each processed round and the open one', () => {
    const expected = [...forecastRounds([season], [1, 2, 3, 4])].flatMap(
      ([round, { projections }]) =>
        projections.map((projection) => pick({ round, ...projection }, HEADER.split(','))),
    );
    const { data } = Papa.parse(readOutput(), {
      header: true,
      dynamicTyping: true,
      skipEmptyLines: true,
    });
    expect(data).toEqual(expected);
  });

  test('fails with the name of a missing directory', () => {
    expect(runCommand('no-such-season')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('no-such-season'),
    });
  });

  test('says that an unplayed season has no errors to measure', () => {
    expect(formatReport(runBacktest([truncateSeason(season, 1)]))).toContain(
      'no errors to measure',
    );
  });
});

(REAL_DATA ? describe : describe.skip)('on 2025-26, rounds 2 to 20', () => {
  let seasons, backtest, withoutHistory;
  beforeAll(async () => {
    const seasonIds = ['2022-23', '2023-24', '2024-25', '2025-26'];
    seasons = await readSeasons(seasonIds.map((id) => join(REAL_DATA, 'league', id)));
    backtest = runBacktest(seasons);
    withoutHistory = runBacktest(seasons.slice(-1));
  });

  test.each([
    ['pointsIfPlays', 4015, 8.162],
    ['expectedPoints', 5579, 7.833],
  ])('%s has %i rows, on which the season average’s RMSE is %f', (name, rowCount, rmse) => {
    expect(backtest[name].rowCount).toBe(rowCount);
    expect(backtest[name].seasonAverage.rmse).toBeCloseTo(rmse, 3);
  });

  test.each([
    ['pointsIfPlays', 7.61],
    ['expectedPoints', 6.797],
  ])('the RMSE of %s stays under %f', (name, limit) => {
    expect(backtest[name].model.rmse).toBeLessThan(limit);
  });

  test.each(['pointsIfPlays', 'expectedPoints'])('the bias of %s is within 0.2', (name) => {
    expect(Math.abs(backtest[name].model.bias)).toBeLessThan(0.2);
  });

  test('the range holds 78 to 82% of scores', () => {
    expect(Math.abs(backtest.coverage.share - 0.8)).toBeLessThan(0.02);
  });

  test('the coaches’ MAE is 10% under their season average’s', () => {
    expect(backtest.coaches.model.mae).toBeLessThan(0.9 * backtest.coaches.seasonAverage.mae);
  });

  test('a moved game’s projection is the score that the game awards', () => {
    const awarded = seasons.at(-1).scores.filter(({ moved, points }) => moved && points !== 0);
    const projected = awarded.map(
      ({ round, entityId }) =>
        findProjection(backtest.forecasts.get(round), entityId).expectedPoints,
    );
    expect(awarded.length).toBeGreaterThan(20);
    expect(projected).toEqual(awarded.map(({ points }) => points));
  });

  test('with no earlier season the RMSE is still 10% under the season average’s', () => {
    const { model, seasonAverage } = withoutHistory.expectedPoints;
    expect(model.rmse).toBeLessThan(0.9 * seasonAverage.rmse);
  });
});
