import { publishSeason } from '../../season/snapshot';
import {
  after,
  attempt,
  before,
  csv,
  during,
  imported,
  newSeason,
  PLAYERS,
  playFirstRound,
  tenthsOf,
} from '../test/league';
import { getPublished } from '../test/published';

let fresh, played;
beforeAll(async () => {
  fresh = await newSeason();
  played = await playFirstRound(fresh);
});

describe('prices', () => {
  const table = (price) => ({
    'round-1.csv': csv(
      'playerId,FPT,CR,PLUS',
      PLAYERS.map((id) => `${id},20,${price},+0.4`),
    ),
  });

  test('in the official table are those after its round', async () => {
    expect(getPublished(await imported(fresh, table(10.4)), 'a1', after(1))).toMatchObject({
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

  test('that replace those of a processed round give a warning', async () => {
    const { text } = await attempt(played, {
      'prices-round-1.csv': csv('playerId,price', 'a1,11'),
    });
    expect(text).toContain('It replaces 1 price of the market before round 1, already processed.');
  });

  test('that differ between two files of a batch give a warning', async () => {
    const { report } = await attempt(played, {
      'prices (1).csv': csv('playerId,price', 'a1,11', 'a2,9'),
      'prices.csv': csv('playerId,price', 'a1,12', 'a2,9'),
    });
    expect(report.warnings).toMatchObject([
      { file: 'prices.csv', cause: 'It replaces 1 price from prices (1).csv.' },
    ]);
  });

  test('may come as an old and a new price', async () => {
    const change = { playerId: 'a1', roundId: 'r_1', oldPrice: 9.9, newPrice: 10.3 };
    expect(
      getPublished(await imported(fresh, { 'a.json': JSON.stringify(change) }), 'a1', after(1))
        .prices,
    ).toEqual([9.9, 10.3]);
  });

  test('carry forward, and one early price hides nobody’s last move', async () => {
    const season = await imported(
      await imported(fresh, table(10.4)),
      { 'a.csv': csv('playerId,price', 'b1,9') },
      { now: during(2) },
    );
    expect(getPublished(season, 'a1', during(2))).toMatchObject({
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

  test('that is dated before the stored list gives a warning', async () => {
    const season = await imported(played, { 'injuries.csv': list('a1') });
    const { text } = await attempt(season, { 'injuries-2030-09-20.csv': list('b1') });
    expect(text).toContain('It is the list for round 1, so that of round 2 stays the latest.');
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

describe('a file name settles ambiguous columns', () => {
  test('the averages in a price list replace no score', async () => {
    const season = await imported(played, {
      'prices-after-round-1.csv': csv('Name,Team,FPT,CR', 'Carlo Jansen,ARL,15.5,11'),
    });
    expect(tenthsOf(season, 'a1', 2)).toBe(110);
    expect(season.scores).toEqual(played.scores);
  });

  test('a price list with roster columns adds no player', async () => {
    const players = [{ playerId: 'n1', name: 'Arvo Lind', teamId: 'ARL', price: 11 }];
    const season = await imported(played, { 'prices.json': JSON.stringify({ players }) });
    expect(season.players).toEqual(played.players);
  });

  test.each(['credits', 'PTS', 'FPT'])('an injury list may have a %s column', async (column) => {
    const season = await imported(played, {
      'injuries.csv': csv(`playerId,${column},status`, 'a1,9,out'),
    });
    expect(season.injuryLists).toMatchObject([{ entries: [{ playerId: 'a1', status: 'out' }] }]);
  });
});
