import fc from 'fast-check';
import { zipObject } from 'es-toolkit';
import { listValidSelections } from './test/selections';
import { bestRoles } from './roles';
import { lineupPoints } from './scoring';
import {
  BENCH_RULES,
  createTestAlmanac,
  getPosition,
  NO_BENCH_RULES,
  SELECTION,
} from './test/fixtures';

const VALUES = { g1: 20, g2: 19, g3: 18, g4: 17, f1: 9, f2: 8, f3: 7, f4: 6, c1: 2, c2: 1 };

const ratePlayers = (values, movedIds = []) =>
  Object.entries(values).map(([id, value]) => ({
    id,
    position: getPosition(id),
    value,
    moved: movedIds.includes(id),
  }));

test('without a bench, only the captain is chosen', () => {
  expect(bestRoles(NO_BENCH_RULES, ratePlayers(VALUES))).toEqual({
    captainId: 'g1',
    sixthManId: null,
    benchIds: [],
  });
});

test('the formation forces a weak center to start, and the fourth guard is sixth man', () => {
  expect(bestRoles(BENCH_RULES, ratePlayers(VALUES))).toEqual({
    captainId: 'g1',
    sixthManId: 'g4',
    benchIds: ['f2', 'f3', 'f4', 'c2'],
  });
});

describe.each([
  ['with a bench', BENCH_RULES],
  ['without a bench', NO_BENCH_RULES],
])('%s', (_title, rules) => {
  test('a player whose game was moved is not captain', () => {
    expect(bestRoles(rules, ratePlayers(VALUES, ['g1'])).captainId).toBe('g2');
  });

  test('there is a captain even if every game was moved', () => {
    expect(bestRoles(rules, ratePlayers(VALUES, SELECTION.playerIds)).captainId).toBe('g1');
  });
});

test('bestRoles reaches the maximum over all valid selections', () => {
  const market = createTestAlmanac().market(1);
  const selections = listValidSelections({ rules: BENCH_RULES, market, selection: SELECTION });
  const scoresArbitrary = fc.array(fc.integer({ min: -10, max: 40 }), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(scoresArbitrary, (scores) => {
      const values = zipObject(SELECTION.playerIds, scores);
      const getTotal = (selection) =>
        lineupPoints(BENCH_RULES, selection, (id) => ({ points: values[id] ?? 0, moved: false }));
      const selection = { ...SELECTION, ...bestRoles(BENCH_RULES, ratePlayers(values)) };
      expect(getTotal(selection)).toBe(Math.max(...selections.map(getTotal)));
    }),
    { seed: 1, numRuns: 30 },
  );
});
