import { byEntity, expectedPoints, projectedBudget, reliability } from './outlook';
import { membersOf } from './squad';
import {
  BENCH_RULES,
  BENCH_SELECTION,
  createTestAlmanac,
  NO_BENCH_RULES,
  SELECTION,
} from './test/fixtures';

const createProjections = (overrides = {}) =>
  byEntity(
    membersOf(SELECTION).map((entityId) => ({
      entityId,
      expectedPoints: 10,
      riskRating: 30,
      priceEstimate: 9.04,
      fixture: 'scheduled',
      ...overrides[entityId],
    })),
  );

test.each([
  ['doubles the captain and counts the coach', {}, 120],
  ['loses both shares of a captain who is out', { g1: { expectedPoints: 0 } }, 100],
  ['does not double a captain whose game was moved', { g1: { fixture: 'moved' } }, 110],
])('expectedPoints %s', (_title, overrides, expected) => {
  expect(expectedPoints(NO_BENCH_RULES, createProjections(overrides), SELECTION)).toBe(expected);
});

test('expectedPoints applies the bench weight', () => {
  expect(expectedPoints(BENCH_RULES, createProjections(), BENCH_SELECTION)).toBe(100);
});

test('reliability is 100 minus the mean risk rating', () => {
  expect(reliability(createProjections({ g1: { riskRating: 85 } }), SELECTION)).toBe(65);
});

test('reliability is 0 without projections', () => {
  expect(reliability(new Map(), SELECTION)).toBe(0);
});

describe('projectedBudget', () => {
  const market = createTestAlmanac().market(3);

  test('rounds the sum of the estimates, not each estimate', () => {
    expect(projectedBudget(market, createProjections(), SELECTION)).toBe(994);
  });

  test('uses the current price where there is no projection', () => {
    expect(projectedBudget(market, new Map(), SELECTION)).toBe(1000);
  });
});
