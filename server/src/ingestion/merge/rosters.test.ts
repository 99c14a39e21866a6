import {
  after,
  csv,
  during,
  imported,
  newSeason,
  playFirstRound,
  shortLines,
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
