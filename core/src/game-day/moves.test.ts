import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { roleOf } from '../rules/roles';
import { sameSelection } from '../rules/squad';
import { BENCH_RULES, NO_BENCH_RULES } from '../rules/test/fixtures';
import { hasValidRoles } from '../rules/test/selections';
import { bestMoves } from './moves';
import {
  createDayArbitrary,
  createTeamArbitrary,
  FULL_SIZE_SHAPES,
  playerArbitrary,
  pointsArbitrary,
  SMALL_SHAPES,
} from './test/arbitrary';
import { findOptimalTotal, getRemainingDays, getTotal, isLegalChange } from './test/brute-force';
import { createTeam } from './test/teams';

const getAdvice = ({ rules, market, projections, selection }, scoresById) =>
  bestMoves(rules, market, projections, selection, new Map(Object.entries(scoresById)));

/** Only f3 and f4 play on day 2. */
const PLAYERS = {
  g1: [1, 20, 8],
  g2: [1, 14, 7],
  f1: [1, 16, 7],
  f2: [1, 13, 7],
  c1: [1, 15, 7],
  g3: [1, 11, 6],
  g4: [1, 5, 4],
  f3: [2, 12, 6],
  f4: [2, 6, 4],
  c2: [1, 4, 4],
};
const ROLES = { captainId: 'g1', sixthManId: 'g3', benchIds: ['g4', 'f3', 'f4', 'c2'] };
const DAY_1_SCORES = { g1: 20, g2: 14, f1: 16, f2: 13, c1: 15, g3: 12.5, g4: 5, c2: 4 };
const twoDayTeam = createTeam(BENCH_RULES, PLAYERS, ROLES);

describe('before the last game day', () => {
  const formatMove = ({ role, inId, outId }) => `${role} ${inId} for ${outId}`;

  test.each([
    ['scores as projected', {}, [], 0],
    ['a score equal to the substitute’s projection', { f2: 12 }, [], 0],
    ['a low score by a starter', { f2: 2 }, ['starter f3 for f2'], 5],
    ['a low score at another position', { g2: 2 }, ['starter f3 for g2'], 5],
    ['a low score by the sixth man', { g3: -2 }, ['sixthMan f3 for g3'], 7],
    ['a low score by the only starting center', { c1: -3 }, [], 0],
    ['two low scores', { f2: 2, g3: 4 }, ['starter f3 for f2', 'sixthMan f4 for g3'], 6],
    ['a low score by the captain', { g1: 8 }, ['starter f3 for g1', 'captain f3 for g1'], 6],
    [
      'a score below the captain’s',
      { g1: 8, f2: 7 },
      ['starter f3 for f2', 'captain f3 for g1'],
      6.5,
    ],
    ['40 points by a bench player', { c2: 40, c1: 0 }, [], 0],
  ])('the moves after %s', (_title, scores, expectedMoves, expectedGain) => {
    const { moves, gain } = getAdvice(twoDayTeam, { ...DAY_1_SCORES, ...scores });
    expect(moves.map(formatMove)).toEqual(expectedMoves);
    expect(gain).toBe(expectedGain);
  });

  test('the sixth man becomes a starter in order to be captain', () => {
    const team = createTeam(BENCH_RULES, { ...PLAYERS, g3: [2, 18, 8] }, ROLES);
    const { moves } = getAdvice(team, { ...omit(DAY_1_SCORES, ['g3']), g1: 7 });
    expect(moves.map(formatMove)).toEqual([
      'starter g3 for g1',
      'sixthMan f3 for g3',
      'captain g3 for g1',
    ]);
  });

  test('the total counts typed scores, the coach’s too, and projections for the rest', () => {
    const { expectedPoints } = getAdvice(twoDayTeam, { ...DAY_1_SCORES, coach: 20 });
    // 110.5 on court, 13.5 from the bench and 20 from the coach
    expect(expectedPoints).toBe(144);
  });

  test.each([{ f2: 2 }, { g1: null }])('the entry %j marks its whole day as played', (scores) => {
    const team = createTeam(BENCH_RULES, { ...PLAYERS, g4: [1, 30, 8] }, ROLES);
    expect(getAdvice(team, scores).selection.benchIds).toContain('g4');
  });

  test.each(['moved', 'none'])('a bench player with fixture "%s" stays there', (fixture) => {
    const team = createTeam(BENCH_RULES, { ...PLAYERS, c2: [fixture, 25] }, ROLES);
    expect(getAdvice(team, { ...omit(DAY_1_SCORES, ['c2']), c1: -4 }).moves).toEqual([]);
  });

  test('a captain whose game was moved is replaced, whatever his average', () => {
    const players = { g1: ['moved', 30], f1: [1, 9], c1: [2, 8] };
    const team = createTeam(NO_BENCH_RULES, players, { captainId: 'g1' });
    expect(getAdvice(team, { f1: 9 })).toMatchObject({ selection: { captainId: 'c1' }, gain: 8 });
  });

  test('with unknown game days, a player without a score has not played', () => {
    const players = { g1: ['unknown', 20], f1: ['unknown', 18], c1: ['unknown', 9] };
    const { moves } = getAdvice(createTeam(NO_BENCH_RULES, players), { g1: 5, f1: 30 });
    expect(moves.map(formatMove)).toEqual(['captain c1 for g1']);
  });
});

test('with two days left, a starter who is out is benched before a fit one', () => {
  const players = {
    g1: [3, 6.2, 5],
    g2: [2, 8.4, 6],
    f1: [2, 8.3, 6],
    f2: [2, 12, 6, 0],
    c1: [1, 15, 7],
    g3: [3, 9.4, 6],
    g4: [3, 5.5, 5],
    f3: [2, 7.7, 6],
    f4: [1, 4, 4],
    c2: [1, 4, 4],
  };
  const team = createTeam(BENCH_RULES, players, ROLES);
  expect(getAdvice(team, { c1: 40, f4: -3, c2: 2.5 }).selection.benchIds).toContain('f2');
});

test('there is no change when all ten have played', () => {
  expect(getAdvice(twoDayTeam, { ...DAY_1_SCORES, g1: 0, f3: 40, f4: 30 })).toEqual({
    selection: twoDayTeam.selection,
    moves: [],
    // 70.5 on court, 39.5 from the bench and 5 from the coach
    expectedPoints: 115,
    gain: 0,
  });
});

// f1 projects to 15, but as captain he is worth (30 + 14) / 2, since c1 can replace him after a 0.
test.each([
  [21, 'f1'],
  [23, 'g1'],
])('with two days left and a captain’s score of %d, the captain is %s', (score, expected) => {
  const team = createTeam(NO_BENCH_RULES, { g1: [1, 25], f1: [2, 30, 0, 0.5], c1: [3, 14] });
  expect(getAdvice(team, { g1: score }).selection.captainId).toBe(expected);
});

test('a team with a player who is not on the market gets no moves', () => {
  const playerIds = [...twoDayTeam.selection.playerIds, 'unlisted'];
  const selection = { ...twoDayTeam.selection, playerIds };
  expect(getAdvice({ ...twoDayTeam, selection }, { g1: 0 })).toMatchObject({
    selection,
    moves: [],
  });
});

const scoresArbitrary = fc.array(pointsArbitrary, { minLength: 10, maxLength: 10 });

describe('after every game day of 500 random rounds', () => {
  /** Follows the advice through a round, and returns the input and output of each decision. */
  function playRound([team, points]) {
    const decisions = [];
    const scores = new Map();
    let current = team.selection;
    for (const ids of getRemainingDays(team)) {
      for (const id of ids) scores.set(id, points[scores.size]);
      const advice = bestMoves(team.rules, team.market, team.projections, current, scores);
      decisions.push({ team, current, scores: new Map(scores), advice });
      current = advice.selection;
    }
    return decisions;
  }

  function applyMoves(rules, selection, moves) {
    const roles = new Map(selection.playerIds.map((id) => [id, roleOf(rules, selection, id)]));
    const substitutions = moves.filter(({ role }) => role !== 'captain');
    for (const { outId } of substitutions) roles.set(outId, 'bench');
    for (const { role, inId } of substitutions) roles.set(inId, role);
    return {
      ...selection,
      captainId: moves.find(({ role }) => role === 'captain')?.inId ?? selection.captainId,
      benchIds: selection.playerIds.filter((id) => roles.get(id) === 'bench'),
      sixthManId: selection.playerIds.find((id) => roles.get(id) === 'sixthMan') ?? null,
    };
  }

  let decisions;
  beforeAll(() => {
    const teams = createTeamArbitrary([...FULL_SIZE_SHAPES, ...SMALL_SHAPES], playerArbitrary);
    decisions = fc
      .sample(fc.tuple(teams, scoresArbitrary), { seed: 1, numRuns: 500 })
      .flatMap(playRound);
  });

  test('the advised team is valid, and the change to it is legal', () => {
    for (const { team, current, scores, advice } of decisions) {
      expect(hasValidRoles(team, advice.selection)).toBe(true);
      expect(isLegalChange(team, current, advice.selection, scores)).toBe(true);
    }
  });

  test('the listed moves produce the advised team', () => {
    for (const { team, current, advice } of decisions) {
      expect(sameSelection(applyMoves(team.rules, current, advice.moves), advice.selection)).toBe(
        true,
      );
    }
  });

  test('there are moves exactly when the gain is positive', () => {
    for (const { advice } of decisions) expect(advice.gain > 0).toBe(advice.moves.length > 0);
  });
});

test.each([
  ['small', SMALL_SHAPES, 400],
  ['full-size', FULL_SIZE_SHAPES, 60],
])('before the last day, the moves for %s teams match brute force', (_size, shapes, numRuns) => {
  const teams = createTeamArbitrary(shapes, fc.tuple(createDayArbitrary(2), pointsArbitrary));
  fc.assert(
    fc.property(teams, scoresArbitrary, (team, points) => {
      const [firstDayIds = []] = getRemainingDays(team);
      const scores = new Map(firstDayIds.map((id, index) => [id, points[index]]));
      const advice = getAdvice(team, Object.fromEntries(scores));
      const expected = findOptimalTotal(team, team.selection, scores);
      expect(getTotal(team, advice.selection, scores)).toBe(expected);
      expect(advice.expectedPoints).toBe(expected);
    }),
    { seed: 2, numRuns },
  );
});
