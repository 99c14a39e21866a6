import { publishSeason } from '../../season/snapshot';
import {
  after,
  attempt,
  before,
  csv,
  dayOf,
  GAMES_HEADER,
  getPoints,
  imported,
  lineOf,
  newSeason,
  playersBut,
  playFirstRound,
  scoreOf,
  shortLines,
} from '../test/league';
import { getPublished } from '../test/published';

let played;
beforeAll(async () => {
  played = await playFirstRound(await newSeason());
});

describe('a moved game', () => {
  let season;
  beforeAll(async () => {
    const moved = await imported(played, {
      'games.csv': csv('gameId,tipOff', `g2DF,${dayOf(6)}T18:00Z`),
    });
    season = await imported(
      moved,
      { 'a.json': shortLines(2, { d1: 30, a1: 4 }) },
      { now: after(2) },
    );
  });

  test('doesn’t hold its round open, and both clubs count their averages', () => {
    expect(season.games.find(({ id }) => id === 'g2DF')).toMatchObject({
      status: 'moved',
      gameDay: null,
    });
    expect(['d1', 'd2', 'kDEL'].map((id) => scoreOf(season, id, 2))).toMatchObject(
      [30, 0, 25].map((points) => ({ points, moved: true })),
    );
    expect(lineOf(season, 'd1', 2)).toBeUndefined();
  });

  test('joins the logs when it is played and changes no score, not even a later signing’s', async () => {
    const signed = await imported(
      season,
      { 'players.csv': csv('playerId,teamId', 'a1,DEL') },
      { now: after(2) },
    );
    const later = await imported(
      signed,
      { 'a.json': shortLines(2, { d1: 2, a1: 18 }, ['d1', 'f1', 'a1']) },
      { now: after(6) },
    );
    expect(later.scores).toEqual(season.scores);
    expect(getPublished(later, 'd1', after(6)).stats).toMatchObject({ games: 2, average: 16 });
    expect(getPublished(later, 'a1', after(6)).log.map((row) => [row[1], row[10]])).toEqual([
      ['g1AB', 21.4],
      ['g2AC', 4],
      ['g2DF', 18],
    ]);
  });

  test('may be played early, which leaves its round upcoming', async () => {
    const early = await imported(
      played,
      {
        'games.csv': csv('gameId,tipOff,homeScore,awayScore', `g4BA,${dayOf(1, 4)}T18:00Z,80,70`),
        'a.json': shortLines(4, {}, ['a1', 'b1']),
      },
      { now: before(2) },
    );
    expect(publishSeason(early, before(2)).league.rounds[3]).toMatchObject({
      state: 'upcoming',
      gameDays: [dayOf(4, 1)],
    });
    expect(getPublished(early, 'a1', before(2)).stats.games).toBe(2);
  });
});

test('a cancelled game scores 0 and takes no stat lines', async () => {
  const cancelled = await imported(played, {
    'games.csv': csv('gameId,status', 'g2DF,cancelled'),
  });
  const season = await imported(
    cancelled,
    { 'a.json': shortLines(2, {}, playersBut('d', 'f')) },
    { now: after(2) },
  );
  expect(getPoints(season, 2, 'a1', 'd1', 'kDEL')).toEqual([10, 0, 0]);
  const { text } = await attempt(
    season,
    { 'a.json': shortLines(2, {}, ['d1']) },
    { now: after(2) },
  );
  expect(text).toMatch(/Error: .*DEL, has no game in round 2/);
});

test('a playoff round of two clubs is the last, and the others score 0', async () => {
  const season = await imported(
    played,
    {
      'games.csv': csv(
        `${GAMES_HEADER},homeScore,awayScore`,
        `final,5,${dayOf(5)}T18:00Z,ARL,BRN,99,70`,
      ),
      'a.json':
        [2, 3, 4].map((round) => shortLines(round)).join('') + shortLines(5, {}, ['a1', 'b1']),
    },
    { now: after(5) },
  );
  expect(getPoints(season, 5, 'a1', 'kARL', 'c1', 'kCAD')).toEqual([10, 25, 0, 0]);
  expect(publishSeason(season, after(9)).league.season.currentRound).toBe(5);
});

describe('a row with the clubs of a played game', () => {
  const tipOff = `${dayOf(9)}T18:00Z`;

  test.each([
    ['gameId,tipOff,home,away', `final,${tipOff},ARL,BRN`, 'column round: The file has no such'],
    ['tipOff,home,away', `${tipOff},ARL,BRN`, 'column round: The file has no such'],
    [GAMES_HEADER, `next1,1,${tipOff},ARL,BRN`, 'ARL has two games in round 1'],
  ])('and a distant date does not move that game: %s', async (header, row, expectedError) => {
    const { report, text } = await attempt(played, { 'games.csv': csv(header, row) });
    expect(report.ok).toBe(false);
    expect(text).toContain(expectedError);
  });

  test('and its date updates that game, whatever its id', async () => {
    const results = csv(
      'gameId,date,home,away,homeScore,awayScore',
      `x7,${dayOf(1)},ARL,BRN,91,75`,
    );
    const { games } = await imported(played, { 'results.csv': results });
    expect(games[0]).toMatchObject({ id: 'g1AB', homeScore: 91 });
  });

  test('in the other order keeps each club’s score', async () => {
    const season = await imported(played, { 'games.csv': csv('gameId,home,away', 'g1AB,BRN,ARL') });
    expect(season.games[0]).toMatchObject({ homeTeamId: 'BRN', homeScore: 75, awayScore: 90 });
  });
});

test.each([
  [
    'a mistyped year',
    'gameId,tipOff',
    'g2DF,2031-10-09T18:00Z',
    'DEL-FAR, on 2031-10-09, is moved out of round 2',
  ],
  ['cancelling a played game', 'gameId,status', 'g1AB,cancelled', 'removes its result, 90-75'],
  [
    'a result that contradicts stored stat lines',
    'gameId,homeScore,awayScore',
    'g1CD,14,28',
    "CAD's players add up to 28, not 14",
  ],
])('%s gives a warning', async (_, header, row, expectedWarning) => {
  const { report } = await attempt(played, { 'games.csv': csv(header, row) });
  expect(report.warnings[0]).toMatchObject({
    row: 2,
    cause: expect.stringContaining(expectedWarning),
  });
});
