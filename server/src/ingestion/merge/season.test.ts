import { publishSeason } from '../../season/snapshot';
import {
  after,
  attempt,
  before,
  csv,
  dayOf,
  during,
  FOLDER,
  GAMES_HEADER,
  getPoints,
  imported,
  lineOf,
  newSeason,
  playersBut,
  playFirstRound,
  processedRounds,
  shortLines,
} from '../test/league';
import { getPublished } from '../test/published';

let fresh, played;
beforeAll(async () => {
  fresh = await newSeason();
  played = await playFirstRound(fresh);
});

describe('a round', () => {
  test('has its deadline a minute before its first tip-off, and its days in the season’s zone', async () => {
    const late = await imported(fresh, {
      'games.csv': csv('gameId,tipOff', 'g2DF,2030-10-09T22:30:00Z'),
    });
    expect(late.rounds[1]).toMatchObject({
      deadline: new Date('2030-10-08T17:59:00Z'),
      gameDays: ['2030-10-08', '2030-10-09', '2030-10-10'],
      endsAt: new Date('2030-10-10T22:00:00Z'),
    });
  });

  test('scores players as imported, the absent 0, and coaches by margin', () => {
    expect(processedRounds(played)).toEqual([1]);
    expect(getPoints(played, 1, 'a1', 'd2', 'kARL', 'kBRN', 'kDEL', 'kFAR')).toEqual([
      21.4, 0, 20, -10, 25, -5,
    ]);
    expect(lineOf(played, 'a1')).toMatchObject({
      gameId: 'g1AB',
      teamId: 'ARL',
      assists: 3,
      steals: null,
    });
  });

  test('is processed without results, and its coaches wait for them', async () => {
    const { season, text } = await attempt(fresh, { 'a.json': shortLines(1) });
    expect(getPoints(season, 1, 'a1', 'kARL')).toEqual([10, undefined]);
    expect(text).toContain("Round 1's coach points wait for the results of ARL-BRN");
    const later = await imported(season, {
      'b.csv': csv('home,away,homeScore,awayScore', 'ARL,BRN,80,70'),
    });
    expect(getPoints(later, 1, 'kARL', 'kCAD')).toEqual([10, undefined]);
  });

  test('with a game missing waits, and shows nothing, until the rest comes', async () => {
    const { season, text } = await attempt(
      fresh,
      { 'a.json': shortLines(1, {}, playersBut('e', 'f')) },
      { now: during(1) },
    );
    expect(text).toContain('Round 1 is not processed yet: it has no stat lines for EDE, FAR.');
    expect(publishSeason(season, during(1)).league.rounds[0].state).toBe('completed');
    expect(getPublished(season, 'a1', during(1))).toMatchObject({ log: [], points: [null, null] });
    const whole = await imported(season, { 'b.json': shortLines(1, {}, ['e1', 'f1']) });
    expect(getPublished(whole, 'a1', after(1))).toMatchObject({
      stats: { games: 1 },
      points: [10, null],
    });
  });

  test.each([
    ['a.json', shortLines(2)],
    ['a.csv', csv('gameId,homeScore,awayScore', 'g2AC,80,70')],
  ])('takes no scores from %s before its deadline', async (name, content) => {
    const { report, attempted } = await attempt(played, { [name]: content }, { now: before(2) });
    expect(report.errors).toMatchObject([
      { cause: expect.stringContaining('before its deadline') },
    ]);
    expect(attempted).toEqual([]);
  });

  test('is reported as unprocessed however many other warnings there are', async () => {
    const unknownRows = Array.from({ length: 120 }, (_, index) => `x${index},DNP,0`);
    const { text } = await attempt(fresh, {
      'round-1.csv': csv('playerId,MIN,FPT', 'a1,20,7', unknownRows),
    });
    expect(text).toContain('Round 1 is not processed yet');
  });

  test('keeps a passed deadline when fixtures change, unless rounds.csv moves it', async () => {
    const later = csv('gameId,tipOff', 'g1AB,2030-10-01T20:00:00Z', 'g2AC,2030-10-08T20:00:00Z');
    const deadlines = ({ rounds }) =>
      rounds.slice(0, 2).map(({ deadline }) => deadline.toISOString().slice(5, 16));
    expect(deadlines(await imported(fresh, { 'games.csv': later }))).toEqual([
      '10-01T17:59',
      '10-08T19:59',
    ]);
    const stated = await imported(fresh, {
      'rounds.csv': csv('round,deadline', '1,2030-10-05T10:00Z', '2,2030-10-08T10:00Z'),
    });
    expect(deadlines(await imported(stated, { 'games.csv': later }))).toEqual([
      '10-05T10:00',
      '10-08T10:00',
    ]);
    expect(publishSeason(stated, after(1)).league.season.currentRound).toBe(1);
  });

  test('that a mistyped fixture made goes with the correction', async () => {
    const typo = await imported(fresh, { 'games.csv': csv('gameId,round', 'g4BA,44') });
    expect(typo.rounds).toHaveLength(5);
    expect(await imported(typo, { 'games.csv': csv('gameId,round', 'g4BA,4') })).toEqual(fresh);
  });

  test.each([
    [csv(GAMES_HEADER, `g9,2,${dayOf(2)}T18:00Z,ARL,FAR`), 'ARL has two games in round 2'],
    [csv('gameId,round', 'g1AB,5'), 'g1AB has stat lines, so it stays ARL-BRN in round 1'],
    [csv('gameId,homeScore,awayScore', 'g1AB,80,80'), "can't end level"],
  ])('refuses impossible fixtures, case %#', async (games, cause) => {
    expect((await attempt(played, { 'games.csv': games })).report.errors[0].cause).toContain(cause);
  });

  test('needs no fixtures, and takes them later', async () => {
    const { 'games.csv': games, ...folder } = FOLDER;
    const rounds = csv('round,deadline,gameDays', '1,2030-10-01T17:59Z,2030-10-01;2030-10-02');
    const bare = await imported([], { ...folder, 'rounds.csv': rounds, 'a.json': shortLines(1) });
    expect(bare.rounds).toMatchObject([
      { processed: true, gameDays: ['2030-10-01', '2030-10-02'] },
    ]);
    expect([lineOf(bare, 'a1').gameId, ...getPoints(bare, 1, 'a1', 'kARL')]).toEqual([
      null,
      10,
      undefined,
    ]);
    expect(lineOf(await imported(bare, { 'games.csv': games }), 'a1').gameId).toBe('g1AB');
  });
});

describe('a later file', () => {
  const FULL = 'round,playerId,min,pts,reb,ast,stl,blk,tov,fgm,fga,ftm,fta,fd,pf,ba';

  test('changes only the fields and lines that it has', async () => {
    const season = await imported(played, {
      'fix.csv': csv('round,playerId,steals,assists,FPT', '1,a1,2,,23.6'),
    });
    expect(lineOf(season, 'a1')).toEqual({
      ...lineOf(played, 'a1'),
      steals: 2,
      fantasyPoints: 23.6,
    });
    expect(season.statLines).toHaveLength(11);
    expect(getPoints(season, 1, 'a1', 'a2')).toEqual([23.6, 10]);
  });

  test('of whole minutes keeps the exact ones, and those who played a few seconds', async () => {
    const brief = await imported(played, {
      'a.csv': csv('round,playerId,min,pts,reb,ast,FPT', '1,a2,0:20,0,0,0,0'),
    });
    const rows = ['a1,28,21.4', 'a2,0,0', 'b1,27,10', 'b2,12,10', 'c1,0,0'];
    const season = await imported(brief, { 'round-1.csv': csv('playerId,MIN,FPT', rows) });
    expect(season.statLines.slice(0, 5).map((line) => [line.minutes, line.played])).toEqual([
      [27.5, true],
      [0.33, true],
      [27.5, true],
      [12, true],
      [0, false],
    ]);
  });

  test('with the result adds the win bonus to points that were worked out', async () => {
    const first = await imported(fresh, { 'a.csv': csv(FULL, '1,a1,9,0,0,0,0,0,2,0,2,0,0,0,1,0') });
    expect(lineOf(first, 'a1').fantasyPoints).toBe(-5);
    const won = await imported(first, { 'b.csv': csv('gameId,homeScore,awayScore', 'g1AB,80,70') });
    expect(lineOf(won, 'a1').fantasyPoints).toBe(-4.5);
  });

  test('with statistics alone leaves imported points, and says where they differ', async () => {
    const { season, text } = await attempt(played, {
      'a.csv': csv(FULL, '1,a1,27.5,10,0,0,0,0,0,5,5,0,0,0,0,0'),
    });
    expect(lineOf(season, 'a1')).toMatchObject({ points: 10, fantasyPoints: 21.4 });
    expect(text).toContain(
      'keeps his imported 21.4 fantasy points, though his statistics give 11.',
    );
    expect(text).toContain("the points of ARL's players add up to 24, not 90.");
  });

  test('never counts a missing statistic as zero', async () => {
    const { text } = await attempt(fresh, {
      'a.csv': csv('round,playerId,min,pts,reb', '1,a1,20,10,4'),
    });
    expect(text).toMatch(/Error: a.csv, row 2, .*can't be worked out without assists, steals/);
  });
});
