import { createAlmanac } from './almanac';
import { createTestAlmanac } from './test/fixtures';

const ROUNDS = [1, 2, 3, 4];

function getListingsByRound(overrides) {
  const almanac = createTestAlmanac({ members: { g1: overrides } });
  return ROUNDS.map((round) => almanac.market(round).get('g1'));
}

test('each round has its own price, and the latest carries forward', () => {
  const listings = getListingsByRound({ prices: [10, 9.6, 8.2] });
  expect(listings.map(({ tenths }) => tenths)).toEqual([100, 96, 82, 82]);
});

test('a late signing is not on earlier markets', () => {
  const listings = getListingsByRound({ prices: [null, null, 7] });
  expect(listings.map((listing) => listing?.tenths)).toEqual([undefined, undefined, 70, 70]);
});

test('rounds before the first price list use that list', () => {
  const { league } = createTestAlmanac({ openRound: 4 });
  const members = [{ id: 'g1', prices: [null, null, 7, 8], clubs: [] }];
  const almanac = createAlmanac(league, { members });
  expect(ROUNDS.map((round) => almanac.market(round).get('g1').tenths)).toEqual([70, 70, 70, 80]);
});

test('a season without prices has an empty market', () => {
  expect(createAlmanac(createTestAlmanac().league, { members: [] }).market(1).size).toBe(0);
});

test('a transferred player is listed at his club of that round', () => {
  const clubs = [
    { fromRound: 1, teamId: 'old' },
    { fromRound: 3, teamId: 'new' },
  ];
  const listings = getListingsByRound({ teamId: 'new', clubs });
  expect(listings.map(({ teamId }) => teamId)).toEqual(['old', 'old', 'new', 'new']);
});

test('a departed player stays listed, and is buyable up to leftAfterRound', () => {
  const listings = getListingsByRound({ leftAfterRound: 2 });
  expect(listings.map(({ buyable }) => buyable)).toEqual([true, true, false, false]);
});

test.each([
  ['g1', 1, { points: 0, moved: false }],
  ['g1', 2, { points: 12.5, moved: true }],
  ['g1', 3, undefined],
  ['unknown', 1, undefined],
])('the score of %s in round %d is %j', (id, round, expected) => {
  const members = { g1: { points: [0, 12.5, null], movedRounds: [2] } };
  expect(createTestAlmanac({ members }).score(id, round)).toEqual(expected);
});
