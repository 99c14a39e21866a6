import {
  after,
  attempt,
  csv,
  during,
  FOLDER,
  imported,
  newSeason,
  playFirstRound,
  shortLines,
  tenthsOf,
} from '../test/league';
import { getPublished } from '../test/published';

let played;
beforeAll(async () => {
  played = await playFirstRound(await newSeason());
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
    expect(getPublished(one, 'd2', after(2))).toMatchObject({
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
  expect(getPublished(season, 'n1', after(1))).toMatchObject({
    name: 'Arvo Lind',
    position: 'center',
    prices: [null, 6.5],
    priceChange: 0,
  });
  expect(getPublished(season, 'a1', after(1))).toMatchObject({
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
  expect(getPublished(season, 'ARL', after(2)).coachId).toBe('kNew');
  expect(getPublished(season, 'kARL', after(2))).toMatchObject({
    leftAfterRound: 1,
    points: [20, 0, null],
    stats: { wins: 1, losses: 0 },
  });
  expect(getPublished(season, 'kNew', after(2))).toMatchObject({
    points: [0, -5, null],
    stats: { wins: 0, losses: 1 },
  });
});

test.each([
  [
    'players.json',
    JSON.stringify([{ id: 'n1', name: 'Arvo Lind', teamId: 'ARL', position: 'guard', price: 6 }]),
  ],
  ['coaches.json', JSON.stringify([{ id: 'n1', name: 'Arvo Lind', teamId: 'ARL', price: 6 }])],
  ['new-player.csv', csv('playerId,name,teamId,position,price', 'n1,Arvo Lind,ARL,guard,6')],
])('%s adds a signing with his price', async (name, content) => {
  expect(tenthsOf(await imported(played, { [name]: content }), 'n1', 2)).toBe(60);
});

describe('the price of a known player in a roster', () => {
  const roster = csv('playerId,name,teamId,price', 'a1,Carlo Jansen,ARL,12');

  test('is imported, with a warning', async () => {
    const { season, text } = await attempt(played, { 'players.csv': roster });
    expect(tenthsOf(season, 'a1', 2)).toBe(120);
    expect(text).toContain("This roster changes round 2's price of Carlo Jansen.");
  });

  test('is ignored in a season directory', async () => {
    const files = { 'season.json': FOLDER['season.json'], 'players.csv': roster };
    expect((await imported(played, files)).prices).toEqual(played.prices);
  });
});

test.each([
  [
    'playerId,name,teamId',
    'n1,Jansen Carlo,ARL',
    'Carlo Jansen (a1, ARL) is in the roster already',
  ],
  ['playerId,leftAfterRound', 'a9,1', '"a9" is in no roster'],
])('a roster row with a wrong id is rejected: %s', async (header, row, expectedError) => {
  const { report } = await attempt(played, { 'players.csv': csv(header, row) });
  expect(report.errors).toMatchObject([
    { column: 'playerId', cause: expect.stringContaining(expectedError) },
  ]);
});

test('a signing under a used id gives a warning', async () => {
  const { text } = await attempt(played, { 'players.csv': csv('playerId,name', 'a1,Arvo Lind') });
  expect(text).toContain('Carlo Jansen (a1, ARL) is renamed Arvo Lind.');
});

test('a change of position gives a warning', async () => {
  const { text } = await attempt(played, { 'players.csv': csv('playerId,position', 'a1,C') });
  expect(text).toContain('Carlo Jansen (a1, ARL) changes from guard to center');
});

test('a player may become his club’s coach under a new id', async () => {
  const { coaches } = await imported(played, {
    'coaches.csv': csv('coachId,name,teamId', 'kNew,Carlo Jansen,ARL'),
  });
  expect(coaches.at(-1)).toMatchObject({ id: 'kNew', name: 'Carlo Jansen' });
});
