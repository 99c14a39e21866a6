import { TranspositionTable } from './transposition-table';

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
