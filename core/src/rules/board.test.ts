import {
  boardOf,
  formationOf,
  nextEmptyPlace,
  selectionOn,
  swapsFor,
  withFormation,
  withMember,
  withSwap,
} from './board';
import { EMPTY_SELECTION } from './squad';
import {
  BENCH_RULES,
  BENCH_SELECTION,
  createTestAlmanac,
  NO_BENCH_RULES,
  SELECTION,
} from './test/fixtures';
import { hasValidRoles } from './test/selections';

const market = createTestAlmanac().market(3);
const board = boardOf(BENCH_RULES, market, BENCH_SELECTION);
const getIndex = (id) => board.places.findIndex((place) => place.id === id);

describe('boardOf', () => {
  test.each([
    ['with a bench', BENCH_RULES, BENCH_SELECTION],
    ['without a bench', NO_BENCH_RULES, SELECTION],
    ['that is empty', BENCH_RULES, EMPTY_SELECTION],
  ])('round-trips a selection %s', (_title, rules, selection) => {
    expect(selectionOn(boardOf(rules, market, selection))).toEqual(selection);
  });

  test('an empty board has the first formation', () => {
    expect(formationOf(boardOf(BENCH_RULES, market, EMPTY_SELECTION))).toBe('2-2-1');
  });

  test('a lineup saved before the season had a bench gets roles', () => {
    expect(selectionOn(boardOf(BENCH_RULES, market, SELECTION))).toEqual(BENCH_SELECTION);
  });

  test('a sixth man who is not on the market is replaced from the bench', () => {
    const smallerMarket = createTestAlmanac({ members: { g3: { prices: [null] } } }).market(3);
    expect(selectionOn(boardOf(BENCH_RULES, smallerMarket, BENCH_SELECTION)).sixthManId).toBe('g4');
  });

  test('a player whose position was corrected stays on the board', () => {
    const correctedMarket = createTestAlmanac({ members: { f4: { position: 'guard' } } }).market(3);
    expect(boardOf(NO_BENCH_RULES, correctedMarket, SELECTION).places).toContainEqual({
      slot: 'guard',
      role: 'starter',
      id: 'f4',
    });
  });
});

describe('withFormation', () => {
  test.each([
    ['2-2-1', 'g3', ['g4', 'f3', 'f4', 'c2']],
    ['2-1-2', 'g3', ['g4', 'f2', 'f3', 'f4']],
    ['1-3-1', 'g3', ['g2', 'g4', 'f4', 'c2']],
    ['3-1-1', 'f2', ['g4', 'f3', 'f4', 'c2']],
  ])('%s changes the fewest roles', (formation, sixthManId, benchIds) => {
    expect(selectionOn(withFormation(board, formation))).toEqual({
      ...BENCH_SELECTION,
      sixthManId,
      benchIds,
    });
  });

  test('keeps the captain as a starter', () => {
    expect(selectionOn(withFormation({ ...board, captainId: 'g2' }, '1-3-1'))).toMatchObject({
      captainId: 'g2',
      benchIds: ['g1', 'g4', 'f4', 'c2'],
    });
  });
});

test.each([
  ['g1', 'g5', 'g5'],
  ['g1', null, null],
  ['g2', 'g5', 'g1'],
])('after withMember replaces %s by %s, the captain is %s', (oldId, newId, expected) => {
  expect(withMember(board, getIndex(oldId), newId).captainId).toBe(expected);
});

describe('swaps', () => {
  test('the substitute for the captain becomes captain', () => {
    expect(selectionOn(withSwap(board, getIndex('g3'), getIndex('g1')))).toEqual({
      ...BENCH_SELECTION,
      captainId: 'g3',
      sixthManId: 'g1',
    });
  });

  test.each([
    ['c1', ['c2']],
    ['g1', ['g3', 'g4', 'f3', 'f4', 'c2']],
    ['g4', ['g1', 'g2', 'g3', 'f1', 'f2']],
    ['k1', []],
  ])('%s can swap with %j', (id, expectedIds) => {
    expect(swapsFor(BENCH_RULES, board, getIndex(id))).toEqual(expectedIds.map(getIndex));
  });

  test.each(BENCH_RULES.bench.formations)('every swap offered from %s is valid', (formation) => {
    const start = withFormation(board, formation);
    const selections = start.places.flatMap((_place, index) =>
      swapsFor(BENCH_RULES, start, index).map((other) =>
        selectionOn(withSwap(start, index, other)),
      ),
    );
    const team = { rules: BENCH_RULES, market };
    expect(selections.length).toBeGreaterThan(0);
    expect(selections.filter((selection) => !hasValidRoles(team, selection))).toEqual([]);
  });
});

test('nextEmptyPlace wraps around', () => {
  expect(nextEmptyPlace(withMember(board, 1, null), 5)).toBe(1);
});

test('nextEmptyPlace is undefined on a full board', () => {
  expect(nextEmptyPlace(board, 0)).toBeUndefined();
});
