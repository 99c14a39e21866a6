import { coachPoints, lineupPoints, playerPoints } from './scoring';
import { BENCH_RULES, BENCH_SELECTION, NO_BENCH_RULES, SELECTION } from './test/fixtures';

const EMPTY_BOX_SCORE = {
  points: 0,
  rebounds: 0,
  assists: 0,
  steals: 0,
  blocks: 0,
  foulsDrawn: 0,
  turnovers: 0,
  blocksAgainst: 0,
  foulsCommitted: 0,
  fieldGoalsMade: 0,
  fieldGoalsAttempted: 0,
  freeThrowsMade: 0,
  freeThrowsAttempted: 0,
};

describe('playerPoints', () => {
  test.each([
    [{}, 0],
    [{ points: 14 }, 14],
    [{ rebounds: 6 }, 6],
    [{ assists: 3 }, 3],
    [{ steals: 2 }, 2],
    [{ blocks: 1 }, 1],
    [{ foulsDrawn: 4 }, 4],
    [{ turnovers: 2 }, -2],
    [{ blocksAgainst: 1 }, -1],
    [{ foulsCommitted: 5 }, -5],
    [{ fieldGoalsMade: 5, fieldGoalsAttempted: 12 }, -7],
    [{ freeThrowsMade: 3, freeThrowsAttempted: 4 }, -1],
  ])('%j scores %d in a loss', (stats, expected) => {
    expect(playerPoints(NO_BENCH_RULES, { ...EMPTY_BOX_SCORE, ...stats }, false)).toBe(expected);
  });

  test.each([
    [{ points: 21 }, 0.1, 23.1],
    [{ turnovers: 5 }, 0.1, -4.5],
    [{ points: 20 }, 0.25, 25],
  ])('%j with a win bonus of %d scores %d', (stats, winBonus, expected) => {
    const rules = { ...NO_BENCH_RULES, winBonus };
    expect(playerPoints(rules, { ...EMPTY_BOX_SCORE, ...stats }, true)).toBe(expected);
  });
});

test.each([
  [1, false, 10],
  [10, false, 10],
  [11, false, 20],
  [20, false, 20],
  [21, false, 25],
  [-10, false, -5],
  [-11, false, -10],
  [-21, false, -20],
  [12, true, 10],
  [-12, true, -5],
])('coachPoints for margin %d, overtime %s, is %d', (margin, overtime, expected) => {
  expect(coachPoints(NO_BENCH_RULES, margin, overtime)).toBe(expected);
});

describe('lineupPoints', () => {
  const createScoreLookup = (pointsById, movedId?) => (id) =>
    id in pointsById ? { points: pointsById[id], moved: id === movedId } : undefined;

  test.each([
    ['a starter counts in full', { f1: 12.1 }, 12.1],
    ['the sixth man counts in full', { g3: 12.1 }, 12.1],
    ['the coach counts in full', { k1: -5 }, -5],
    ['the bench counts half, to two decimals', { g4: 3.3 }, 1.65],
    ['a negative bench score is halved', { g4: -3 }, -1.5],
    ['the captain is doubled', { g1: 12.1 }, 24.2],
    ['a negative captain score is doubled', { g1: -4.5 }, -9],
    ['a player outside the lineup adds nothing', { g5: 30 }, 0],
    ['the total has no floating-point residue', { f1: 0.1, f2: 0.2 }, 0.3],
  ])('with a bench, %s', (_title, pointsById, expected) => {
    expect(lineupPoints(BENCH_RULES, BENCH_SELECTION, createScoreLookup(pointsById))).toBe(
      expected,
    );
  });

  test('without a bench, benchIds has no effect', () => {
    expect(lineupPoints(NO_BENCH_RULES, BENCH_SELECTION, createScoreLookup({ g4: 8 }))).toBe(8);
  });

  test('the captain multiplier comes from the season', () => {
    const rules = { ...NO_BENCH_RULES, captainMultiplier: 1.5 };
    expect(lineupPoints(rules, SELECTION, createScoreLookup({ g1: 20 }))).toBe(30);
  });

  test('a captain whose game was moved is not doubled', () => {
    expect(lineupPoints(NO_BENCH_RULES, SELECTION, createScoreLookup({ g1: 20 }, 'g1'))).toBe(20);
  });
});
