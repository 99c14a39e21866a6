import { difference, intersection, mapValues, mean, without } from 'es-toolkit';
import fc from 'fast-check';
import { expectedPoints } from '../rules/outlook';
import { BENCH_RULES, NO_BENCH_RULES } from '../rules/test/fixtures';
import { hasValidRoles, listValidSelections } from '../rules/test/selections';
import { bestMoves } from './moves';
import { planGameDays } from './plan';
import {
  createDayArbitrary,
  createTeamArbitrary,
  FULL_SIZE_SHAPES,
  playerArbitrary,
  SMALL_SHAPES,
} from './test/arbitrary';
import {
  evaluatePolicy,
  findOptimalTotal,
  getRemainingDays,
  isLegalChange,
} from './test/brute-force';
import { createTeam, getDate } from './test/teams';

const getPlan = ({ rules, market, projections, selection }) =>
  planGameDays(rules, market, projections, selection);

const getPlannedTotal = (team) =>
  expectedPoints(team.rules, team.projections, team.selection) + getPlan(team).gain;

const followAdvice = ({ rules, market, projections }, selection, scores) =>
  bestMoves(rules, market, projections, selection, scores).selection;

/** f3 is the best player and plays on day 2. f4 is out. */
const PLAYERS = {
  g1: [1, 19, 8],
  g2: [1, 14, 7],
  g3: [1, 9, 6],
  g4: [2, 12, 6],
  f1: [1, 16, 7],
  f2: [1, 10, 6],
  f3: [2, 20, 8],
  f4: [2, 9, 5, 0],
  c1: [1, 15, 7],
  c2: [1, 3, 3],
};

describe('with a bench and two game days', () => {
  const team = createTeam(BENCH_RULES, PLAYERS);
  const { arrangement, steps } = getPlan(team);

  test('day 1’s players start, and better players of day 2 are on the bench', () => {
    expect(arrangement).toMatchObject({ captainId: 'g1', benchIds: ['g4', 'f3', 'f4', 'c2'] });
  });

  test('the thresholds are the substitutes’ projections', () => {
    expect(steps).toMatchObject([
      {
        afterDay: getDate(1),
        armband: { captainId: 'g1', under: 20, toId: 'f3' },
        swaps: [
          { under: 20, inId: 'f3' },
          { under: 12, inId: 'g4' },
        ],
      },
    ]);
  });

  test('a forward cannot replace the only starting center', () => {
    expect(steps[0].swaps[0].outIds.toSorted()).toEqual(['f1', 'f2', 'g1', 'g2', 'g3']);
  });

  test.each([
    [{ g1: 19.9 }, { captainId: 'f3' }],
    [{ g1: 20.1 }, { captainId: 'g1' }],
    [{ g2: 0, f1: 11.9 }, { benchIds: ['g2', 'f1', 'f4', 'c2'] }],
    [{ g2: 0, f1: 12.1 }, { benchIds: ['g2', 'g4', 'f4', 'c2'] }],
  ])('bestMoves agrees with the thresholds at %j', (overrides, expected) => {
    const scores = { g1: 30, g2: 30, g3: 30, f1: 30, f2: 30, c1: 30, ...overrides };
    expect(followAdvice(team, arrangement, new Map(Object.entries(scores)))).toMatchObject(
      expected,
    );
  });

  test('the best player starts but is not captain if his game was moved', () => {
    const plan = getPlan(createTeam(BENCH_RULES, { ...PLAYERS, g1: ['moved', 30] }));
    expect(plan.arrangement.benchIds).not.toContain('g1');
    expect(plan.arrangement.captainId).toBe('f1');
  });

  test('the sixth man is promoted when that pays off only with the captaincy', () => {
    const bench = { multiplier: 0.5, formations: ['1-1-1', '2-1-0', '1-2-0'] };
    const players = {
      g1: [1, 14, 0, 0.7],
      g2: ['none', 0],
      f1: [1, 16, 0, 0.9],
      f2: ['none', 0],
      c1: [1, 27, 0, 0.7],
      c2: [2, 29, 0, 0.7],
    };
    expect(getPlan(createTeam({ ...BENCH_RULES, bench }, players)).arrangement.captainId).toBe(
      'c1',
    );
  });

  test.each([
    ['is out', [1, 14, 7, 0]],
    ['has no game', ['none', 14]],
  ])('a player who %s is on the bench', (_title, g2) => {
    const plan = getPlan(createTeam(BENCH_RULES, { ...PLAYERS, g2, c2: [2, 3, 3] }));
    expect(plan.arrangement.benchIds).toContain('g2');
  });

  test.each([[[]], [['g1', 'g2', 'f1']], [['g1', 'unlisted']]])(
    '%j gets an empty plan',
    (playerIds) => {
      const selection = { ...team.selection, playerIds };
      expect(getPlan({ ...team, selection })).toEqual({
        arrangement: selection,
        gain: 0,
        steps: [],
      });
    },
  );
});

describe('with a bench and three game days', () => {
  const { steps } = getPlan(createTeam(BENCH_RULES, { ...PLAYERS, g4: [3, 12, 6] }));

  test('each step names the next day’s players', () => {
    expect(steps).toMatchObject([
      { afterDay: getDate(1), armband: { captainId: 'g1', toId: 'f3' }, swaps: [{ inId: 'f3' }] },
      {
        afterDay: getDate(2),
        armband: { captainId: null, under: 12, toId: 'g4' },
        swaps: [{ inId: 'g4', under: 12, outIds: expect.arrayContaining(['f3']) }],
      },
    ]);
  });

  test('the first threshold exceeds f3’s projection of 20, since he can be replaced in turn', () => {
    expect(steps[0].armband.under).toBeGreaterThan(20.2);
  });

  test('the initial formation lets the best player come on later', () => {
    const rules = { ...BENCH_RULES, bench: { multiplier: 0.5, formations: ['2-0-1', '1-2-0'] } };
    const players = { g1: [1, 9, 5], g2: [2, 7], g3: [2, 6], f1: [1, 1], f2: [3, 28], c1: [2, 5] };
    const { arrangement } = getPlan(createTeam(rules, players));
    expect([...arrangement.benchIds, arrangement.sixthManId]).not.toContain('f1');
  });
});

describe.each([1, 'unknown'])('with every player on day %s', (day) => {
  const team = createTeam(
    BENCH_RULES,
    mapValues(PLAYERS, (player) => player.with(0, day)),
  );

  test('optimal roles get an empty plan', () => {
    expect(getPlan(team)).toEqual({ arrangement: team.selection, gain: 0, steps: [] });
  });

  test('a suboptimal captain is corrected', () => {
    const plan = getPlan({ ...team, selection: { ...team.selection, captainId: 'f1' } });
    expect(plan).toMatchObject({ arrangement: { captainId: 'f3' }, gain: 4, steps: [] });
  });
});

describe('without a bench', () => {
  test('the plan covers only the captain', () => {
    const team = createTeam(NO_BENCH_RULES, { g1: [1, 30, 0, 0.5], f1: [2, 18, 8], c1: [2, 9, 5] });
    expect(getPlan(team)).toEqual({
      arrangement: { ...team.selection, captainId: 'g1' },
      gain: expect.closeTo((30 - 18) / 2, 0),
      steps: [
        { afterDay: getDate(1), armband: { captainId: 'g1', under: 18, toId: 'f1' }, swaps: [] },
      ],
    });
  });

  test('the gain for two equal players is E[max(0, Z)] = 0.399 standard deviations', () => {
    const { gain } = getPlan(createTeam(NO_BENCH_RULES, { g1: [1, 20, 8], f1: [2, 20, 8] }));
    expect(gain).toBeCloseTo(0.399 * 8, 1);
  });

  test('there is no step before a day without a captain candidate', () => {
    const team = createTeam(NO_BENCH_RULES, { g1: [1, 20, 8], f1: [2, 3, 3], c1: [3, 20, 8] });
    expect(getPlan(team).steps).toEqual([
      { afterDay: getDate(2), armband: { captainId: 'g1', under: 20, toId: 'c1' }, swaps: [] },
    ]);
  });
});

describe('for 150 random teams', () => {
  let cases;
  beforeAll(() => {
    const teams = createTeamArbitrary([...FULL_SIZE_SHAPES, ...SMALL_SHAPES], playerArbitrary);
    cases = fc.sample(teams, { seed: 3, numRuns: 150 }).map((team) => ({ team, ...getPlan(team) }));
  });

  const getIdsPlayedBy = ({ selection, projections }, date) =>
    selection.playerIds.filter((id) => (projections.get(id).gameDay ?? '') <= date);

  test('the arrangement is valid', () => {
    for (const { team, arrangement } of cases) expect(hasValidRoles(team, arrangement)).toBe(true);
  });

  test('the gain is not negative', () => {
    for (const { gain } of cases) expect(gain).toBeGreaterThanOrEqual(0);
  });

  test('the planned total does not depend on the given roles or order', () => {
    for (const { team, arrangement } of cases) {
      const selection = { ...arrangement, playerIds: arrangement.playerIds.toReversed() };
      expect(getPlannedTotal({ ...team, selection })).toBeCloseTo(getPlannedTotal(team), 1);
    }
  });

  test('no step promotes a player who has played', () => {
    for (const { team, steps } of cases) {
      for (const { afterDay, armband, swaps } of steps) {
        const promotedIds = [armband?.toId, ...swaps.map(({ inId }) => inId)];
        expect(intersection(promotedIds, getIdsPlayedBy(team, afterDay))).toEqual([]);
      }
    }
  });

  test('every substitution of the first step can be made legally', () => {
    const casesWithSwaps = cases.filter(({ steps }) => steps[0]?.swaps.length > 0).slice(0, 30);
    expect(casesWithSwaps).toHaveLength(30);
    for (const { team, arrangement, steps } of casesWithSwaps) {
      const { afterDay, swaps } = steps[0];
      const scores = new Map(getIdsPlayedBy(team, afterDay).map((id) => [id, 0]));
      const legalBenches = listValidSelections(team)
        .filter((selection) => isLegalChange(team, arrangement, selection, scores))
        .map(({ benchIds }) => benchIds.toSorted().join());
      for (const { inId, outIds } of swaps) {
        const benches = outIds.map((outId) =>
          [...without(arrangement.benchIds, inId), outId].sort().join(),
        );
        expect(difference(benches, legalBenches)).toEqual([]);
      }
    }
  });
});

// The search for the initial roles is local, so with several game days it can miss the optimum.
// With three, bestMoves also skips a first change that gains 0.1 points or less.
describe.each([
  { dayCount: 1, teamCount: 100, tolerance: 0.01, maxMissCount: 0 },
  { dayCount: 2, teamCount: 100, tolerance: 0.01, maxMissCount: 3 },
  { dayCount: 3, teamCount: 20, tolerance: 0.1, maxMissCount: 2 },
])(
  'against brute force on $teamCount small teams with $dayCount game days',
  ({ dayCount, teamCount, tolerance, maxMissCount }) => {
    let cases;
    beforeAll(() => {
      const player = fc.tuple(
        createDayArbitrary(dayCount),
        fc.integer({ min: 1, max: 30 }),
        fc.constant(0),
        fc.constantFrom(0.4, 0.7, 0.9, 1),
      );
      const teams = createTeamArbitrary(SMALL_SHAPES, player).filter(
        (team) => getRemainingDays(team).length === dayCount,
      );
      cases = fc
        .sample(teams, { seed: 4, numRuns: teamCount })
        .map((team) => ({ team, optimum: findOptimalTotal(team) }));
    });

    test(`following the plan reaches the optimum for all but at most ${maxMissCount}`, () => {
      const regrets = cases.map(({ team, optimum }) => {
        const chooseMoves = (selection, scores) => followAdvice(team, selection, scores);
        return optimum - evaluatePolicy(team, chooseMoves, getPlan(team).arrangement);
      });
      const missCount = regrets.filter((regret) => Math.abs(regret) > tolerance).length;
      expect(missCount).toBeLessThanOrEqual(maxMissCount);
      expect(mean(regrets)).toBeLessThan(0.03);
    });

    test('the planned total is within 0.1 points of the optimum on average', () => {
      const errors = cases.map(({ team, optimum }) => Math.abs(optimum - getPlannedTotal(team)));
      expect(mean(errors)).toBeLessThan(0.1);
    });
  },
);
