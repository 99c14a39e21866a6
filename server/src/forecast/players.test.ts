import { nextPrice } from '@fba/core/rules/pricing';
import { maxBy, meanBy, sumBy } from 'es-toolkit';
import {
  findGame,
  findProjection,
  forecastRound,
  readDemoSeason,
  setInjuries,
  truncateSeason,
  updateGame,
  updateRows,
} from './test/seasons';

const ROUND = 9;

/** Nobody in `demo` is injured in `ROUND`, and `star` has its highest projection. */
let demo, baseline, star, starGame, starTenths;
beforeAll(async () => {
  demo = setInjuries(await readDemoSeason({ roundsPlayed: ROUND - 1 }), ROUND, {});
  baseline = forecastRound(demo, ROUND);
  star = maxBy(demo.players, ({ id }) => findProjection(baseline, id).expectedPoints);
  starGame = findGame(demo, ROUND, star.teamId);
  starTenths = getTenths(star.id);
});

const getTenths = (id) => demo.prices.findLast(({ entityId }) => entityId === id).tenths;
const projectStar = (season) => findProjection(forecastRound(season, ROUND), star.id);
const listStar = (status) => setInjuries(demo, ROUND, { [star.id]: status });

describe('a player who is out', () => {
  test('projects to 0, with no spread', () => {
    expect(projectStar(listStar('out'))).toMatchObject({
      expectedPoints: 0,
      playProbability: 0,
      stdDev: 0,
      low: 0,
      high: 0,
      valueRating: 0,
      riskRating: 100,
    });
  });

  test('loses the absence drop from his price', () => {
    expect(projectStar(listStar('out')).priceEstimate).toBeCloseTo(
      starTenths / 10 - demo.rules.pricing.absenceDrop,
      9,
    );
  });

  describe('leaves minutes', () => {
    let forecast, teamMates;
    const getGain = ({ id }) =>
      findProjection(forecast, id).minutes - findProjection(baseline, id).minutes;
    beforeAll(() => {
      forecast = forecastRound(listStar('out'), ROUND);
      teamMates = demo.players.filter(({ id, teamId }) => teamId === star.teamId && id !== star.id);
    });

    test('that his team-mates take up', () => {
      const sumMinutes = (source) =>
        sumBy(
          teamMates.map(({ id }) => findProjection(source, id)),
          (row) => row.playProbability * row.minutes,
        );
      const share =
        (sumMinutes(forecast) - sumMinutes(baseline)) / findProjection(baseline, star.id).minutes;
      expect(Math.abs(share - 1)).toBeLessThan(0.2);
    });

    test('mostly to his own position', () => {
      expect(maxBy(teamMates, getGain).position).toBe(star.position);
    });

    test('that are listed with the same points as in the team-mate’s reasons', () => {
      const [{ playerId, absentIds, extraPoints }] = forecast.absences;
      expect(absentIds).toEqual([star.id]);
      expect(findProjection(forecast, playerId).reasons).toContainEqual({
        label: expect.stringContaining(`${star.name.split(' ').at(-1)} out`),
        points: extraPoints,
      });
    });
  });
});

test('nobody gains from an absence when the injury list is empty', () => {
  expect(baseline.absences).toEqual([]);
});

test('nobody gains from the absence of a player who has not yet played for the club', () => {
  let season = truncateSeason(demo, 2);
  for (const round of [1, 2]) season = setInjuries(season, round, { [star.id]: 'out' });
  season.statLines = season.statLines.filter(({ playerId }) => playerId !== star.id);
  expect(forecastRound(season, 2).absences).toEqual([]);
});

test('a doubtful player has a 42% chance of playing', () => {
  const { playProbability, expectedPoints, pointsIfPlays } = projectStar(listStar('doubtful'));
  expect(playProbability).toBe(0.42);
  expect(Math.abs(expectedPoints - 0.42 * pointsIfPlays)).toBeLessThan(0.1);
});

test('a doubtful player is riskier than a fit one', () => {
  expect(projectStar(listStar('doubtful')).riskRating).toBeGreaterThan(
    findProjection(baseline, star.id).riskRating + 15,
  );
});

/** Scales the minutes of the star's team-mates so that each game has 200. */
function fillClubMinutes(season) {
  const isTeamMate = (line) => line.teamId === star.teamId && line.playerId !== star.id;
  const sumMinutes = (round, isMatch) =>
    sumBy(season.statLines, (line) => (line.round === round && isMatch(line) ? line.minutes : 0));
  return updateRows(season, 'statLines', isTeamMate, ({ round, minutes }) => {
    const remaining = 200 - sumMinutes(round, (line) => line.playerId === star.id);
    return { minutes: (minutes * remaining) / sumMinutes(round, isTeamMate) };
  });
}

describe('after 28 minutes, 28 minutes, an injury and a return to fitness', () => {
  let projection;
  beforeAll(() => {
    let season = updateRows(
      truncateSeason(demo, 4),
      'statLines',
      (line) => line.playerId === star.id,
      () => ({ played: true, minutes: 28, fantasyPoints: 18 }),
    );
    season.statLines = season.statLines.filter(
      (line) => line.playerId !== star.id || line.round < 3,
    );
    for (const round of [1, 2, 4]) season = setInjuries(season, round, {});
    season = setInjuries(season, 3, { [star.id]: 'out' });
    projection = findProjection(forecastRound(fillClubMinutes(season), 4), star.id);
  });

  test('his minutes if he plays stay near 28', () => {
    expect(Math.abs(projection.minutes - 28)).toBeLessThan(2);
  });

  test('he is expected to play', () => {
    expect(projection.playProbability).toBeGreaterThan(0.85);
  });
});

describe('a moved game', () => {
  const moveGame = (season) =>
    updateGame(season, starGame.id, {
      status: 'moved',
      gameDay: null,
      tipOff: new Date('2026-03-17T19:00:00Z'),
    });

  test('projects the season average, for an injured player too', () => {
    const lines = demo.statLines.filter((line) => line.playerId === star.id && line.played);
    expect(projectStar(moveGame(listStar('out'))).expectedPoints).toBeCloseTo(
      meanBy(lines, (line) => line.fantasyPoints),
      1,
    );
  });

  test('has no spread, game day or price change', () => {
    const projection = projectStar(moveGame(demo));
    expect(projection).toMatchObject({
      fixture: 'moved',
      stdDev: 0,
      low: projection.expectedPoints,
      high: projection.expectedPoints,
      gameDay: null,
      priceEstimate: starTenths / 10,
    });
  });

  test('projects the coach’s season average', () => {
    const coach = demo.coaches.find(({ teamId }) => teamId === star.teamId);
    const scores = demo.scores.filter(({ entityId }) => entityId === coach.id);
    expect(
      findProjection(forecastRound(moveGame(demo), ROUND), coach.id).expectedPoints,
    ).toBeCloseTo(
      meanBy(scores, ({ points }) => points),
      1,
    );
  });
});

test.each([
  ['a cancelled game', () => updateGame(demo, starGame.id, { status: 'cancelled' })],
  ['no game', () => ({ ...demo, games: demo.games.filter((game) => game !== starGame) })],
  [
    'leaving the league',
    () =>
      updateRows(
        demo,
        'players',
        (player) => player === star,
        () => ({ leftAfterRound: ROUND - 1 }),
      ),
  ],
])('%s projects to 0 with no price change', (_, createSeason) => {
  expect(projectStar(createSeason())).toMatchObject({
    fixture: 'none',
    expectedPoints: 0,
    stdDev: 0,
    gameDay: null,
    priceEstimate: starTenths / 10,
  });
});

test('a transferred player takes his new club’s fixture', () => {
  const newGame = demo.games.find(
    (game) => game.round === ROUND && game.gameDay !== starGame.gameDay,
  );
  const season = updateRows(
    demo,
    'prices',
    (price) => price.entityId === star.id && price.round === ROUND,
    () => ({ teamId: newGame.homeTeamId }),
  );
  expect(projectStar(season).gameDay).toBe(newGame.gameDay);
});

test('the same game is worth more at home', () => {
  const opponentId = [starGame.homeTeamId, starGame.awayTeamId].find((id) => id !== star.teamId);
  const home = projectStar(
    updateGame(demo, starGame.id, { homeTeamId: star.teamId, awayTeamId: opponentId }),
  );
  const away = projectStar(
    updateGame(demo, starGame.id, { homeTeamId: opponentId, awayTeamId: star.teamId }),
  );
  expect(home.expectedPoints).toBeGreaterThan(away.expectedPoints + 0.5);
});

test('scoreToRise is the lowest score that raises the price', () => {
  for (const { entityId, entityType, scoreToRise } of baseline.projections) {
    const tenths = getTenths(entityId);
    expect(nextPrice(demo.rules, entityType, tenths, scoreToRise)).toBe(tenths + 1);
    expect(nextPrice(demo.rules, entityType, tenths, scoreToRise - 0.11)).toBe(tenths);
  }
});

test('the price estimate is the mean of the price rule over playing and not playing', () => {
  const { priceEstimate, playProbability, pointsIfPlays } = findProjection(baseline, star.id);
  const { absenceDrop, player } = demo.rules.pricing;
  const price = starTenths / 10;
  const changeIfPlays = (pointsIfPlays - player.breakEven * price) / player.divisor;
  const expected = price + playProbability * changeIfPlays - (1 - playProbability) * absenceDrop;
  expect(Math.abs(priceEstimate - expected)).toBeLessThan(0.02);
});

test('no price estimate is under the floor', () => {
  expect(
    Math.min(...baseline.projections.map(({ priceEstimate }) => priceEstimate)),
  ).toBeGreaterThanOrEqual(demo.rules.pricing.floor);
});

test('the most expected points a credit have a value rating of 100', () => {
  const { id } = maxBy(
    demo.players,
    (player) => findProjection(baseline, player.id).expectedPoints / getTenths(player.id),
  );
  expect(findProjection(baseline, id).valueRating).toBe(100);
});
