import { nextPrice } from './pricing';
import { NO_BENCH_RULES } from './test/fixtures';

test.each([
  ['the break-even score keeps the price', 'player', 100, 11, 100],
  ['25 points above break-even add one credit', 'player', 100, 36, 110],
  ['a change of 0.36 rounds up', 'player', 100, 20, 104],
  ['a change of -0.44 rounds to -0.4', 'player', 100, 0, 96],
  ['an absence costs absenceDrop', 'player', 100, null, 99],
  ['a bad game stops at the floor', 'player', 41, -10, 40],
  ['an absence stops at the floor', 'player', 40, null, 40],
  ['a coach rises by his own rule', 'coach', 80, 20, 83],
  ['a coach falls by his own rule', 'coach', 80, -20, 73],
])('%s', (_title, kind, tenths, points, expected) => {
  expect(nextPrice(NO_BENCH_RULES, kind, tenths, points)).toBe(expected);
});
