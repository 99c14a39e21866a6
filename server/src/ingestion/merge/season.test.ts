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
  imported,
  lineOf,
  newSeason,
  PLAYERS,
  processedRounds,
  scoreOf,
  shortLines,
  tenthsOf,
} from '../test/league';

let fresh, played;
beforeAll(async () => {
  fresh = await newSeason();
  played = await imported(fresh, {
    'scores.json': shortLines(
      1,
      { a1: 21.4, d1: 30 },
      PLAYERS.filter((id) => id !== 'd2'),
    ),
    'results.csv': csv('gameId,homeScore,awayScore', 'g1AB,90,75', 'g1CD,70,91', 'g1EF,80,79'),
  });
});

const playersBut = (...clubs) => PLAYERS.filter((id) => !clubs.includes(id[0]));
const pointsOf = (season, round, ...ids) => ids.map((id) => scoreOf(season, id, round)?.points);
function shown(season, id, now) {
  const { league, history } = publishSeason(season, now);
  const has = (one) => one.id === id;
  return {
    ...[...league.players, ...league.coaches, ...league.teams].find(has),
    ...history.members.find(has),
  };
}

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
    expect(pointsOf(played, 1, 'a1', 'd2', 'kARL', 'kBRN', 'kDEL', 'kFAR')).toEqual([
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
    expect(pointsOf(season, 1, 'a1', 'kARL')).toEqual([10, undefined]);
    expect(text).toContain("Round 1's coach points wait for the results of ARL-BRN");
    const later = await imported(season, {
      'b.csv': csv('home,away,homeScore,awayScore', 'ARL,BRN,80,70'),
    });
    expect(pointsOf(later, 1, 'kARL', 'kCAD')).toEqual([10, undefined]);
  });

  test('with a game missing waits, and shows nothing, until the rest comes', async () => {
    const { season, text } = await attempt(
      fresh,
      { 'a.json': shortLines(1, {}, playersBut('e', 'f')) },
      { now: during(1) },
    );
    expect(text).toContain('Round 1 is not processed yet: it has no stat lines for EDE, FAR.');
    expect(publishSeason(season, during(1)).league.rounds[0].state).toBe('completed');
    expect(shown(season, 'a1', during(1))).toMatchObject({ log: [], points: [null, null] });
    const whole = await imported(season, { 'b.json': shortLines(1, {}, ['e1', 'f1']) });
    expect(shown(whole, 'a1', after(1))).toMatchObject({ stats: { games: 1 }, points: [10, null] });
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
    expect([lineOf(bare, 'a1').gameId, ...pointsOf(bare, 1, 'a1', 'kARL')]).toEqual([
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
    expect(pointsOf(season, 1, 'a1', 'a2')).toEqual([23.6, 10]);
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

describe('prices', () => {
  const table = (price) => ({
    'round-1.csv': csv(
      'playerId,FPT,CR,PLUS',
      PLAYERS.map((id) => `${id},20,${price},+0.4`),
    ),
  });

  test('in the official table are those after its round', async () => {
    expect(shown(await imported(fresh, table(10.4)), 'a1', after(1))).toMatchObject({
      prices: [10, 10.4],
      priceChange: 0.4,
    });
  });

  test('in a table that was saved weeks later count only by their change', async () => {
    const { season, text } = await attempt(fresh, table(12));
    expect(tenthsOf(season, 'a1', 2)).toBe(104);
    expect(text).toContain('These prices are of a later day');
    expect(await imported(season, table(12))).toEqual(season);
  });

  test('may come as an old and a new price', async () => {
    const change = { playerId: 'a1', roundId: 'r_1', oldPrice: 9.9, newPrice: 10.3 };
    expect(
      shown(await imported(fresh, { 'a.json': JSON.stringify(change) }), 'a1', after(1)).prices,
    ).toEqual([9.9, 10.3]);
  });

  test('carry forward, and one early price hides nobody’s last move', async () => {
    const season = await imported(
      await imported(fresh, table(10.4)),
      { 'a.csv': csv('playerId,price', 'b1,9') },
      { now: during(2) },
    );
    expect(shown(season, 'a1', during(2))).toMatchObject({
      prices: [10, 10.4, 10.4],
      priceChange: 0.4,
    });
  });
});

describe('an injury list', () => {
  const list = (id) => csv('playerId,status,note', `${id},out,Knee`);
  const injured = (season, now) =>
    publishSeason(season, now)
      .league.players.filter((one) => one.injuryStatus !== 'fit')
      .map(({ id }) => id);

  test('carries forward until the next replaces it, and lists of one batch add up', async () => {
    const first = await imported(played, { 'injuries.csv': list('a1') });
    expect(injured(first, before(4))).toEqual(['a1']);
    expect(
      injured(await imported(first, { 'x.csv': list('b1'), 'y.csv': list('c1') }), before(2)),
    ).toEqual(['b1', 'c1']);
  });

  test('belongs to the first deadline after its date, and the newer of two wins', async () => {
    const files = {
      'b-2030-10-06.csv': list('a1'),
      'a.csv': csv('playerId,status,date', 'b1,out,8 Oct 2030'),
    };
    const season = await imported(played, files, { now: after(3) });
    expect(season.injuryLists).toMatchObject([{ round: 2, entries: [{ playerId: 'b1' }] }]);
  });

  test.each([
    ['injuries.csv', 'playerId,status\n'],
    ['injuries.json', '[]'],
    ['list.csv', csv('round,playerId,status', '3,,')],
  ])('%s can say that nobody is injured', async (name, content) => {
    const first = await imported(played, { 'injuries.csv': list('a1') });
    const season = await imported(first, { [name]: content }, { now: before(3) });
    expect([injured(season, before(2)), injured(season, before(3))]).toEqual([['a1'], []]);
  });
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
    expect(shown(later, 'd1', after(6)).stats).toMatchObject({ games: 2, average: 16 });
    expect(shown(later, 'a1', after(6)).log.map((row) => [row[1], row[10]])).toEqual([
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
    expect(shown(early, 'a1', before(2)).stats.games).toBe(2);
  });
});

describe('during a season', () => {
  test('a cancelled game scores 0 and takes no stat lines', async () => {
    const cancelled = await imported(played, {
      'games.csv': csv('gameId,status', 'g2DF,cancelled'),
    });
    const season = await imported(
      cancelled,
      { 'a.json': shortLines(2, {}, playersBut('d', 'f')) },
      { now: after(2) },
    );
    expect(pointsOf(season, 2, 'a1', 'd1', 'kDEL')).toEqual([10, 0, 0]);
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
    expect(pointsOf(season, 5, 'a1', 'kARL', 'c1', 'kCAD')).toEqual([10, 25, 0, 0]);
    expect(publishSeason(season, after(9)).league.season.currentRound).toBe(5);
  });

  test.each([
    ['players.csv', csv('playerId,teamId', 'd2,FAR')],
    ['prices.csv', csv('name,team,credits', 'Novak Marko,FBC,10')],
  ])('a transfer in %s holds from the open round', async (name, content) => {
    const season = await imported(played, { [name]: content }, { now: during(2) });
    const scored = await imported(
      season,
      { 'a.csv': csv('round,playerId,teamId,FPT', '2,d2,DEL,5') },
      { now: after(2) },
    );
    for (const one of [season, scored]) {
      expect(shown(one, 'd2', after(2))).toMatchObject({
        teamId: 'FAR',
        clubs: [
          { fromRound: 1, teamId: 'DEL' },
          { fromRound: 3, teamId: 'FAR' },
        ],
      });
    }
  });

  test('a signing joins the market, and one who leaves stays on record', async () => {
    const roster = csv(
      'playerId,name,teamId,position,price,leftAfterRound',
      'n1,"Lind, Arvo",ARL,C,6.5,',
      'a1,,,,,1',
    );
    const season = await imported(played, { 'players.csv': roster });
    expect(shown(season, 'n1', after(1))).toMatchObject({
      name: 'Arvo Lind',
      position: 'center',
      prices: [null, 6.5],
      priceChange: 0,
    });
    expect(shown(season, 'a1', after(1))).toMatchObject({
      name: 'Carlo Jansen',
      leftAfterRound: 1,
      points: [21.4, null],
    });
    expect(season.players).toHaveLength(13);
  });

  test('a new coach takes over from the open round, and each keeps his own games', async () => {
    const hired = await imported(played, {
      'coaches.csv': csv('coachId,name,teamId,price', 'kNew,Otto Brandt,ARL,5'),
    });
    const season = await imported(
      hired,
      { 'a.json': shortLines(2), 'b.csv': csv('gameId,homeScore,awayScore', 'g2AC,70,75') },
      { now: after(2) },
    );
    expect(shown(season, 'ARL', after(2)).coachId).toBe('kNew');
    expect(shown(season, 'kARL', after(2))).toMatchObject({
      leftAfterRound: 1,
      points: [20, 0, null],
      stats: { wins: 1, losses: 0 },
    });
    expect(shown(season, 'kNew', after(2))).toMatchObject({
      points: [0, -5, null],
      stats: { wins: 0, losses: 1 },
    });
  });
});
