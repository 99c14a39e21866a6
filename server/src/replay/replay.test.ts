import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { difference, intersection } from 'es-toolkit';
import { writeDemoSeason } from '../../../dev/src/demo/season';
import { readSeasons } from '../ingestion/read-seasons';
import { replaySeason } from './replay';
import { pointsARound } from './summary';

const LAST_ROUND = 4;
const rootDirectory = mkdtempSync(join(tmpdir(), 'replay-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

async function createSeason(roundsPlayed) {
  const directory = join(rootDirectory, `season-${roundsPlayed}`);
  writeDemoSeason(directory, { roundsPlayed, bench: true });
  return (await readSeasons([directory]))[0];
}

let season, replay, longerReplay;
beforeAll(async () => {
  season = await createSeason(LAST_ROUND);
  replay = replaySeason([season]);
  longerReplay = replaySeason([await createSeason(LAST_ROUND + 1)]);
});

/** `season` with different scores for everyone who played on `gameDays`. */
function changeScores(gameDays) {
  const gameIds = season.games
    .filter(({ gameDay }) => gameDays.includes(gameDay))
    .map(({ id }) => id);
  const changedLines = season.statLines.filter(
    (line) => line.played && gameIds.includes(line.gameId),
  );
  const isChanged = ({ round, entityId }) =>
    changedLines.some((line) => line.round === round && line.playerId === entityId);
  return {
    ...season,
    statLines: season.statLines.map((line) =>
      changedLines.includes(line)
        ? { ...line, minutes: 5, fantasyPoints: -line.fantasyPoints }
        : line,
    ),
    scores: season.scores.map((score) =>
      isChanged(score) ? { ...score, points: -score.points } : score,
    ),
  };
}

describe.each(['advised', 'baseline'])('the %s manager', (manager) => {
  const getLastRound = (result) => result[manager][0].at(-1);

  test('plays the same whether or not later rounds are in the data', () => {
    expect(longerReplay[manager][0].slice(0, -1)).toEqual(replay[manager][0]);
  });

  test('picks the same team whatever the round’s own scores are', () => {
    const changed = getLastRound(
      replaySeason([changeScores(season.rounds[LAST_ROUND - 1].gameDays)]),
    );
    expect(changed.teams[0]).toEqual(getLastRound(replay).teams[0]);
    expect(changed.points).not.toBe(getLastRound(replay).points);
  });
});

describe('the advised manager’s moves', () => {
  const getTeams = (result) => result.advised[0].at(-1).teams;
  const getGameDays = () => season.rounds[LAST_ROUND - 1].gameDays;

  test('do not depend on the last day’s scores', () => {
    expect(getTeams(replaySeason([changeScores(getGameDays().slice(-1))]))).toEqual(
      getTeams(replay),
    );
  });

  test('depend on the earlier days’ scores', () => {
    expect(getTeams(replaySeason([changeScores(getGameDays().slice(0, -1))]))).not.toEqual(
      getTeams(replay),
    );
  });
});

test('the baseline makes no moves between game days', () => {
  for (const { teams } of replay.baseline[0]) expect(teams.at(-1)).toEqual(teams[0]);
});

test('the baseline does not buy players who are listed as doubtful', () => {
  const getPurchases = ({ baseline: [rounds] }) =>
    difference(rounds.at(-1).teams[0].playerIds, rounds.at(-2).teams[0].playerIds);
  const purchases = getPurchases(replay);
  const entries = purchases.map((playerId) => ({ playerId, status: 'doubtful', note: null }));
  const injuryLists = season.injuryLists.map((list) =>
    list.round === LAST_ROUND ? { ...list, entries } : list,
  );
  expect(purchases).not.toEqual([]);
  expect(intersection(getPurchases(replaySeason([{ ...season, injuryLists }])), purchases)).toEqual(
    [],
  );
});

test('a run starts in each round of the first half, with the season’s budget', () => {
  expect(longerReplay.advised.map(([firstRound]) => firstRound)).toMatchObject([
    { round: 2, budget: 1000 },
    { round: 3, budget: 1000 },
  ]);
});

test('rounds before the first price list are excluded', () => {
  const prices = season.prices.filter(({ round }) => round >= LAST_ROUND);
  expect(replaySeason([{ ...season, prices }]).advised).toMatchObject([[{ round: LAST_ROUND }]]);
});

test('a season without prices is rejected', () => {
  expect(() => replaySeason([{ ...season, prices: [] }])).toThrow('it has no prices');
});

test('a season with one processed round is rejected', async () => {
  const shortSeason = await createSeason(1);
  expect(() => replaySeason([shortSeason])).toThrow('it has no scores after round 1');
});

test('npm run replay --json, with a relative path, prints only the two means', async () => {
  const projectDirectory = join(__dirname, '../../..');
  const { stdout } = await promisify(execFile)(
    'npm',
    [
      '--prefix',
      projectDirectory,
      'run',
      '--silent',
      'replay',
      '--',
      `season-${LAST_ROUND}`,
      '--json',
    ],
    { cwd: rootDirectory },
  );
  const { advised, baseline } = pointsARound(replay);
  expect(JSON.parse(stdout)).toEqual({ advised, baseline });
});
