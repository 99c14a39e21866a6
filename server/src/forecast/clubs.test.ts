import { meanBy, range, sortBy, sumBy } from 'es-toolkit';
import { listBands } from './coaches';
import {
  findGame,
  findProjection,
  forecastRound,
  readDemoSeason,
  updateGame,
  updateRows,
} from './test/seasons';

const ROUND = 11;

let demo, baseline, teamId, coachId;
beforeAll(async () => {
  demo = await readDemoSeason({ roundsPlayed: ROUND - 1 });
  baseline = forecastRound(demo, ROUND);
  ({ id: coachId, teamId } = demo.coaches[0]);
});

const isClubGame = (game) => [game.homeTeamId, game.awayTeamId].includes(teamId);
const getOpponentId = (game) => (game.homeTeamId === teamId ? game.awayTeamId : game.homeTeamId);
const getMargin = (game) =>
  (game.homeScore - game.awayScore) * (game.homeTeamId === teamId ? 1 : -1);

/** The demo season with the same `margin` in each of the club's games. */
const setMargins = (margin) =>
  updateRows(
    demo,
    'games',
    (game) => isClubGame(game) && game.round < ROUND,
    (game) => ({
      homeScore: game.homeTeamId === teamId ? 80 + margin : 80 - margin,
      awayScore: 80,
      overtimes: 0,
    }),
  );

describe('defense', () => {
  const findRating = (forecast, position) =>
    forecast.defense.find((rating) => rating.teamId === teamId && rating.position === position);

  /** The demo season with 20 more points per 40 minutes for each center's line that matches. */
  function boostCenters(isMatch) {
    const centerIds = new Set(
      demo.players.filter(({ position }) => position === 'center').map(({ id }) => id),
    );
    return updateRows(
      demo,
      'statLines',
      (line) => centerIds.has(line.playerId) && isMatch(line),
      (line) => ({ fantasyPoints: line.fantasyPoints + line.minutes / 2 }),
    );
  }
  const isAgainstClub = (line) => line.teamId === getOpponentId(findGame(demo, line.round, teamId));
  const getIncrease = (season, round, position) =>
    findRating(forecastRound(season, round), position).pointsAllowedPer40 -
    findRating(forecastRound(demo, round), position).pointsAllowedPer40;

  test.each(['guard', 'forward', 'center'])(
    'ranks 1 to 20 follow the points allowed to a %s',
    (position) => {
      const ratings = baseline.defense.filter((rating) => rating.position === position);
      expect(sortBy(ratings, ['pointsAllowedPer40', 'rank']).map(({ rank }) => rank)).toEqual(
        range(1, 21),
      );
    },
  );

  test('before any game, all clubs share the middle rank', () => {
    expect(forecastRound(demo, 1).defense.map(({ rank }) => rank)).toEqual(Array(60).fill(10));
  });

  test('a club that concedes to every center ranks last against centers', () => {
    expect(findRating(forecastRound(boostCenters(isAgainstClub), ROUND), 'center').rank).toBe(20);
  });

  test('what it concedes to centers barely moves its rating against guards', () => {
    expect(Math.abs(getIncrease(boostCenters(isAgainstClub), ROUND, 'guard'))).toBeLessThan(1);
  });

  test('one game’s evidence is shrunk more than ten games’', () => {
    const season = boostCenters(isAgainstClub);
    expect(getIncrease(season, 2, 'center')).toBeLessThan(getIncrease(season, ROUND, 'center') / 3);
  });

  test('centers who score against everyone count for less against a defense', () => {
    const opponentIds = range(1, ROUND).map((round) =>
      getOpponentId(findGame(demo, round, teamId)),
    );
    const getExcess = (season) => {
      const forecast = forecastRound(season, ROUND);
      const ratings = forecast.defense.filter(({ position }) => position === 'center');
      return (
        findRating(forecast, 'center').pointsAllowedPer40 -
        meanBy(ratings, (rating) => rating.pointsAllowedPer40)
      );
    };
    const strongOpponents = boostCenters((line) => opponentIds.includes(line.teamId));
    expect(getExcess(strongOpponents)).toBeLessThan(getExcess(boostCenters(isAgainstClub)) - 2);
  });
});

describe('the outlook', () => {
  const listGames = (forecast, id) =>
    forecast.outlooks.find((outlook) => outlook.teamId === id).games;

  test('lists the opponents and venues of the next five rounds', () => {
    const expected = range(ROUND, ROUND + 5).map((round) => {
      const game = findGame(demo, round, teamId);
      return { round, opponentId: getOpponentId(game), home: game.homeTeamId === teamId };
    });
    expect(listGames(baseline, teamId)).toMatchObject(expected);
  });

  test('leaves out a cancelled game', () => {
    const season = updateGame(demo, findGame(demo, 12, teamId).id, { status: 'cancelled' });
    expect(listGames(forecastRound(season, ROUND), teamId).map(({ round }) => round)).toEqual([
      11, 13, 14, 15,
    ]);
  });

  test.each([
    [30, 5],
    [-30, 1],
  ])('rates an opponent with margins of %i as difficulty %i', (margin, difficulty) => {
    const opponentId = getOpponentId(findGame(demo, ROUND, teamId));
    expect(listGames(forecastRound(setMargins(margin), ROUND), opponentId)[0].difficulty).toBe(
      difficulty,
    );
  });
});

describe('a coach', () => {
  const findAnalytics = (forecast) => forecast.coaches.find((coach) => coach.coachId === coachId);

  test('has the normal distribution’s chance of each band in an even game', () => {
    const rows = listBands(demo.rules, 0).map(({ label, points, chance }) => [
      label,
      points,
      chance.toFixed(3),
    ]);
    expect(rows).toEqual([
      ['Win by 21+', 25, '0.040'],
      ['Win by 11–20', 20, '0.145'],
      ['Win by 1–10', 10, '0.315'],
      ['Lose by 1–10', -5, '0.315'],
      ['Lose by 11–20', -10, '0.145'],
      ['Lose by 21+', -20, '0.040'],
    ]);
  });

  test('has band chances that add up to 1', () => {
    for (const { bands } of baseline.coaches)
      expect(sumBy(bands, ({ chance }) => chance)).toBeCloseTo(1, 3);
  });

  test('is projected at the mean of his bands', () => {
    const mean = sumBy(findAnalytics(baseline).bands, ({ points, chance }) => points * chance);
    expect(Math.abs(findProjection(baseline, coachId).expectedPoints - mean)).toBeLessThan(0.06);
  });

  test('is projected higher after wins than after losses', () => {
    const project = (margin) =>
      findProjection(forecastRound(setMargins(margin), ROUND), coachId).expectedPoints;
    expect(project(15) - project(-15)).toBeGreaterThan(8);
  });

  test('has his club’s last five margins as his form', () => {
    const expected = range(ROUND - 5, ROUND).map((round) =>
      getMargin(findGame(demo, round, teamId)),
    );
    expect(findAnalytics(baseline).form).toEqual(expected);
  });

  test.each(['home', 'away'])('has his %s record', (venue) => {
    const games = demo.games.filter(
      (game) => game[`${venue}TeamId`] === teamId && game.round < ROUND,
    );
    const getScore = (game) =>
      demo.scores.find(({ entityId, round }) => entityId === coachId && round === game.round)
        .points;
    expect(findAnalytics(baseline)[venue]).toEqual({
      games: games.length,
      wins: games.filter((game) => getMargin(game) > 0).length,
      average: Math.round(10 * meanBy(games, getScore)) / 10,
    });
  });

  test('has the recent number of ten-minute players as his rotation depth', () => {
    const lines = demo.statLines.filter(
      (line) => line.teamId === teamId && line.round >= ROUND - 5 && line.minutes >= 10,
    );
    expect(findAnalytics(baseline).rotationDepth).toBe(lines.length / 5);
  });

  test('has his players listed by projected minutes', () => {
    const rows = findAnalytics(baseline).minutes;
    const projected = rows.map(({ playerId }) => findProjection(baseline, playerId).minutes);
    expect(rows).toHaveLength(10);
    expect(rows.map(({ minutes }) => minutes)).toEqual(projected.sort((a, b) => b - a));
  });
});
