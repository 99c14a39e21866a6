import { includesTier, optimizerLimits, tierAt } from './plans';

const EXPIRY = '2030-10-01T00:00:00Z';

test.each([
  ['free', ['free']],
  ['pro', ['free', 'pro']],
  ['ultra', ['free', 'pro', 'ultra']],
])('%s includes %j', (tier, expected) => {
  expect(['free', 'pro', 'ultra'].filter((other) => includesTier(tier, other))).toEqual(expected);
});

test.each([
  [-1, 'pro'],
  [0, 'free'],
])('at %d ms from the expiry of Pro, the tier is %s', (offset, expected) => {
  expect(tierAt({ tier: 'pro', tierExpiresAt: EXPIRY }, Date.parse(EXPIRY) + offset)).toBe(
    expected,
  );
});

test.each([
  ['pro', 1, 0, false],
  ['pro', 4, 2, false],
  ['pro', 5, 2, false],
  ['pro', 11, 5, false],
  ['ultra', 5, 5, true],
  ['ultra', 11, 11, true],
])('%s with %d trades gets %d changes', (tier, tradeCount, maxChanges, mayChangeCoach) => {
  expect(optimizerLimits(tier, tradeCount)).toEqual({ maxChanges, mayChangeCoach });
});
