import { range } from 'es-toolkit';
import { createChance } from '../../../dev/src/demo/chance';
import { getRankingKey, rankAllSquads } from './test/brute-force';
import { loadOracle } from './test/highs';
import { BENCH_RULES, DISTRIBUTIONS, generateMarket, generateRules } from './test/markets';
import { findMismatch, listViolations } from './test/reference';
import { generateTestCase, OBJECTIVES, solveTestCase } from './test/test-cases';
import { TUNING } from './tuning';

describe('against HiGHS', () => {
  let oracle;
  beforeAll(async () => {
    oracle = await loadOracle();
  });

  test.each(OBJECTIVES)('%s has the same optimum, with a valid lineup', (objective) => {
    const random = createChance(100 + OBJECTIVES.indexOf(objective));
    let feasibleCount = 0;
    for (const index of range(24)) {
      const market = generateMarket(random, {
        rules: [
          BENCH_RULES,
          { ...BENCH_RULES, bench: null, maxPerClub: 2 },
          generateRules(random, 5),
        ][index % 3],
        distribution: random.pick(['realistic', ...DISTRIBUTIONS]),
        clubCount: 10,
        playersPerPosition: 16,
        dayCount: random.pick([1, 2, 3]),
      });
      const testCase = generateTestCase(random, market);
      testCase.request.objective = objective;
      const [lineup = null] = solveTestCase(testCase);
      expect(findMismatch(testCase, lineup, oracle(testCase).optimum)).toBeUndefined();
      if (lineup) feasibleCount++;
    }
    expect(feasibleCount).toBeGreaterThanOrEqual(10);
  });
});

describe.each(DISTRIBUTIONS)('against brute force on small %s markets', (distribution) => {
  let samples;
  beforeAll(() => {
    const random = createChance(200 + DISTRIBUTIONS.indexOf(distribution));
    samples = range(50).map(() => {
      const market = generateMarket(random, {
        rules: generateRules(random, 2),
        distribution,
        clubCount: 4,
        playersPerPosition: 4,
        dayCount: random.pick([0, 2, 3]),
      });
      const testCase = generateTestCase(random, market);
      return { testCase, expectedKeys: rankAllSquads(testCase) };
    });
  });

  test('the sample has feasible and infeasible problems', () => {
    const feasibleCount = samples.filter(({ expectedKeys }) => expectedKeys.length > 0).length;
    expect(feasibleCount).toBeGreaterThanOrEqual(15);
    expect(feasibleCount).toBeLessThan(samples.length);
  });

  // Small problems never reach the default node counts, so the other rows force those code paths.
  describe.each([
    ['the default tuning', {}],
    [
      'per-branch multipliers and the transposition table',
      { maxNodesWithSharedMultipliers: 0, minNodesForTable: 0 },
    ],
    [
      'zero multipliers and a single pass',
      { maxMultiplierIterations: 0, initialGap: 2, minNodesForTable: 0 },
    ],
  ])('with %s', (_, overrides) => {
    beforeAll(() => {
      for (const [key, value] of Object.entries(overrides))
        jest.replaceProperty(TUNING, key, value);
    });
    afterAll(() => jest.restoreAllMocks());

    test.each([1, 4])('the best %d match, tie-breaks included', (resultCount) => {
      for (const { testCase, expectedKeys } of samples) {
        const keys = solveTestCase(testCase, resultCount).map((lineup) =>
          getRankingKey(testCase, lineup),
        );
        expect(keys).toEqual(expectedKeys.slice(0, resultCount));
      }
    });
  });

  test('every alternative is valid', () => {
    const violations = samples.flatMap(({ testCase }) =>
      solveTestCase(testCase, 4).flatMap((lineup) => listViolations(testCase, lineup)),
    );
    expect(violations).toEqual([]);
  });
});
