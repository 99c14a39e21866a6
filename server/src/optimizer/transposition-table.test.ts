import { SAMPLE_RULES } from '@fba/core/seed/sample-league';
import { optimize } from './optimize';
import { createSituation } from './test/markets';
import { TranspositionTable } from './transposition-table';
import { TUNING } from './tuning';

afterEach(() => jest.restoreAllMocks());

const STORED = {
  depth: 2,
  itemIndex: 5,
  nextForcedIndex: 9,
  capacities: [300, 1],
  value: 100,
  tieBreakCost: 0.5,
};

function addPrefix(table, overrides = {}) {
  const { depth, itemIndex, nextForcedIndex, capacities, ...score } = { ...STORED, ...overrides };
  return table.addPrefix(depth, { itemIndex, nextForcedIndex }, capacities, score);
}

test.each([
  ['an equal score', {}],
  ['a lower value', { value: 99 }],
])('a prefix with %s skips the items that the stored prefix has tried', (_, overrides) => {
  const table = new TranspositionTable(1);
  addPrefix(table);
  expect(addPrefix(table, { itemIndex: 3, ...overrides })).toBe(STORED.itemIndex);
});

test.each([
  ['a higher value', { value: 101 }],
  ['a lower tie-break cost', { tieBreakCost: 0.25 }],
  ['other remaining capacities', { capacities: [301, 1] }],
  ['another depth', { depth: 3 }],
  ['another next forced item', { nextForcedIndex: 12 }],
])('a prefix with %s skips no item', (_, overrides) => {
  const table = new TranspositionTable(1);
  addPrefix(table);
  expect(addPrefix(table, overrides)).toBe(Infinity);
});

test('with a resultCount of 2, items are skipped only after two stored prefixes', () => {
  const table = new TranspositionTable(2);
  const maxItemIndexes = [6, 4, 3].map((itemIndex) => addPrefix(table, { itemIndex }));
  expect(maxItemIndexes).toEqual([Infinity, Infinity, 6]);
});

test('the search still extends a dominated prefix with the items that the better one passed', () => {
  jest.replaceProperty(TUNING, 'minNodesForTable', 0);
  jest.replaceProperty(TUNING, 'initialGap', 2);
  const slots = { guard: 3, forward: 0, center: 0, coach: 0 };
  // The prefix (a, d) costs as much as (b, c) and scores more, but d cannot follow it.
  const situation = createSituation(
    { ...SAMPLE_RULES, slots, budgetCap: 18, captainMultiplier: 1 },
    [
      { id: 'a', slot: 'guard', tenths: 100, expectedPoints: 10 },
      { id: 'b', slot: 'guard', tenths: 70, expectedPoints: 7 },
      { id: 'c', slot: 'guard', tenths: 70, expectedPoints: 6 },
      { id: 'd', slot: 'guard', tenths: 40, expectedPoints: 5 },
      { id: 'e', slot: 'guard', tenths: 40, expectedPoints: 1 },
    ],
  );
  const lineup = optimize(situation, 'ultra', { objective: 'points', forceIn: [], forceOut: [] });
  expect(lineup.playerIds).toEqual(['b', 'c', 'd']);
});
