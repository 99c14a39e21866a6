import { forecastRoutes } from '@fba/core/api/forecasts';
import { maxBy, meanBy, sumBy, uniq } from 'es-toolkit';
import { sampleCorrelation } from 'simple-statistics';
import { forecastRounds } from './forecast';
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

const OPEN_ROUND = 17;
const OPTIONAL_STATISTICS = [
  'starter',
  'steals',
  'blocks',
  'turnovers',
  'foulsDrawn',
  'foulsCommitted',
  'blocksAgainst',
  'fieldGoalsMade',
  'fieldGoalsAttempted',
  'threesMade',
  'threesAttempted',
  'freeThrowsMade',
  'freeThrowsAttempted',
];

let demo;
beforeAll(async () => {
  demo = await readDemoSeason({ roundsPlayed: OPEN_ROUND - 1 });
});

const updateAllLines = (season, changes) =>
  updateRows(
    season,
    'statLines',
    () => true,
    () => changes,
  );

function keepMinimalFields(season) {
  const playedOnly = { ...season, statLines: season.statLines.filter((line) => line.played) };
  return updateAllLines(
    playedOnly,
    Object.fromEntries(OPTIONAL_STATISTICS.map((name) => [name, null])),
  );
}

const removeFixtures = (season) => ({ ...updateAllLines(season, { gameId: null }), games: [] });

const listPoints = (forecast) => forecast.projections.map(({ expectedPoints }) => expectedPoints);

describe.each([
  ['a full season', (season) => season, OPEN_ROUND],
  ['round 1 with no history', (season) => truncateSeason(season, 1), 1],
  ['only the seven minimal fields', keepMinimalFields, OPEN_ROUND],
  ['no minutes', (season) => updateAllLines(season, { minutes: null }), OPEN_ROUND],
  ['no fixtures', removeFixtures, OPEN_ROUND],
  [
    'no prices or injury lists',
    (season) => ({ ...season, prices: [], injuryLists: [] }),
    OPEN_ROUND,
  ],
])('with %s', (_, transformSeason, round) => {
  let forecast;
  beforeAll(() => {
    forecast = forecastRound(transformSeason(demo), round);
  });

  test('every player and coach has one projection', () => {
    const expectedIds = [...demo.players, ...demo.coaches].map(({ id }) => id);
    expect(forecast.projections.map(({ entityId }) => entityId).sort()).toEqual(expectedIds.sort());
  });

  test('the stored JSON matches the payload schemas', () => {
    const { projections, coaches } = JSON.parse(JSON.stringify(forecast));
    expect(forecastRoutes.projections.output.allows({ projections })).toBe(true);
    expect(forecastRoutes.coachAnalytics.output.allows({ coaches })).toBe(true);
  });

  test('the reasons add up to the expected points', () => {
    for (const { reasons, expectedPoints } of forecast.projections) {
      expect(sumBy(reasons, ({ points }) => points)).toBeCloseTo(expectedPoints, 9);
    }
  });

  test('no projection repeats a reason', () => {
    for (const { reasons } of forecast.projections) {
      expect(uniq(reasons.map(({ label }) => label))).toHaveLength(reasons.length);
    }
  });

  test('ratings are integers on their scales', () => {
    const isOnScale = (value, min, max) => Number.isInteger(value) && value >= min && value <= max;
    const offScale = forecast.projections.filter(
      (row) =>
        !isOnScale(row.matchupDifficulty, 1, 5) ||
        !isOnScale(row.valueRating, 0, 100) ||
        !isOnScale(row.riskRating, 0, 100),
    );
    expect(offScale).toEqual([]);
  });

  test('the range surrounds every projection of 5 or more', () => {
    const regulars = forecast.projections.filter(({ expectedPoints }) => expectedPoints >= 5);
    expect(regulars.length).toBeGreaterThan(100);
    expect(
      regulars.filter((row) => row.low >= row.expectedPoints || row.high <= row.expectedPoints),
    ).toEqual([]);
  });

  test('a club’s expected minutes come to about 200', () => {
    const totalMinutes = sumBy(forecast.projections, (row) => row.playProbability * row.minutes);
    expect(Math.abs(totalMinutes / demo.teams.length - 200)).toBeLessThan(20);
  });
});

describe('little history', () => {
  test('round 1 ranks players by their prices', () => {
    const season = setInjuries(truncateSeason(demo, 1), 1, {});
    const forecast = forecastRound(season, 1);
    const prices = demo.players.map(
      ({ id }) => season.prices.find(({ entityId }) => entityId === id).tenths,
    );
    const points = demo.players.map(({ id }) => findProjection(forecast, id).expectedPoints);
    expect(sampleCorrelation(prices, points)).toBeGreaterThan(0.9);
  });

  test('the seven minimal fields give nearly the projections of full stat lines', () => {
    const fullPoints = listPoints(forecastRound(demo, OPEN_ROUND));
    const minimalPoints = listPoints(forecastRound(keepMinimalFields(demo), OPEN_ROUND));
    const differences = fullPoints.map((points, index) => points - minimalPoints[index]);
    expect(meanBy(differences, Math.abs)).toBeLessThan(0.75);
  });

  test('a new signing is projected from his price', () => {
    const projectSigning = (tenths) => {
      const signing = { ...demo.players[0], id: 'signing', clubSince: OPEN_ROUND };
      const price = { round: OPEN_ROUND, entityId: signing.id, teamId: signing.teamId, tenths };
      const season = {
        ...demo,
        players: [...demo.players, signing],
        prices: [...demo.prices, price],
      };
      return findProjection(forecastRound(season, OPEN_ROUND), signing.id).expectedPoints;
    };
    expect(projectSigning(40)).toBeLessThan(4);
    expect(projectSigning(150)).toBeGreaterThan(7);
  });

  test('an earlier season informs round 1', () => {
    const season = setInjuries(truncateSeason(demo, 1), 1, {});
    const { playerId } = maxBy(demo.statLines, (line) => line.minutes);
    const projectAfterScoring = (fantasyPoints) => {
      const earlier = updateRows(
        { ...demo, rules: { ...demo.rules, id: 'earlier' }, prices: [] },
        'statLines',
        (line) => line.playerId === playerId && line.played,
        () => ({ fantasyPoints }),
      );
      return findProjection(forecastRounds([earlier, season], [1]).get(1), playerId).pointsIfPlays;
    };
    expect(projectAfterScoring(30) - projectAfterScoring(10)).toBeGreaterThan(5);
  });
});

describe('the future', () => {
  test.each([1, 2, 9, 16])('deleting all that followed deadline %i changes nothing', (round) => {
    expect(forecastRound(truncateSeason(demo, round), round)).toEqual(forecastRound(demo, round));
  });

  test.each([
    [
      'statLines',
      9,
      (line) => ({ fantasyPoints: 30 - line.fantasyPoints, minutes: 17, played: true }),
    ],
    ['games', 9, (game) => ({ homeScore: game.awayScore, awayScore: game.homeScore })],
    ['prices', 10, (price) => ({ tenths: price.tenths + 30 })],
    ['injuryLists', 10, () => ({ entries: [] })],
  ])(
    'changing %s from round %i changes round 10 and not round 9',
    (list, firstRound, getChanges) => {
      const season = updateRows(demo, list, (row) => row.round >= firstRound, getChanges);
      const original = forecastRounds([demo], [9, 10]);
      const changed = forecastRounds([season], [9, 10]);
      expect(changed.get(9)).toEqual(original.get(9));
      expect(listPoints(changed.get(10))).not.toEqual(listPoints(original.get(10)));
    },
  );

  test('a round’s forecast does not depend on which other rounds are requested', () => {
    expect(forecastRounds([demo], [3, 8, 9, 12]).get(9)).toEqual(forecastRound(demo, 9));
  });

  describe('a moved game of round 14', () => {
    /** The forecasts of `round` with the game played at `tipOff`, and with it still unplayed. */
    function forecastWithAndWithout(tipOff, round) {
      const { id } = findGame(demo, 14, demo.teams[0].id);
      const played = updateGame(demo, id, { tipOff, status: 'moved', gameDay: null });
      const unplayed = {
        ...updateGame(played, id, { homeScore: null, awayScore: null }),
        statLines: demo.statLines.filter((line) => line.gameId !== id),
      };
      return [forecastRound(played, round), forecastRound(unplayed, round)];
    }

    test('played in March, feeds no forecast made before March', () => {
      const [withGame, withoutGame] = forecastWithAndWithout(
        new Date('2026-03-17T19:00:00Z'),
        OPEN_ROUND,
      );
      expect(withGame).toEqual(withoutGame);
    });

    test('played early, feeds the next forecast', () => {
      const eveOfRoundTen = new Date(demo.rounds[9].deadline - 86_400_000);
      const [withGame, withoutGame] = forecastWithAndWithout(eveOfRoundTen, 10);
      expect(listPoints(withGame)).not.toEqual(listPoints(withoutGame));
    });
  });
});
