import { brokenRules, brokenTradeLimit } from './lineup';
import {
  applyTrades,
  createDraft,
  createRecord,
  createTestAlmanac,
  getDeadline,
  NO_BENCH_RULES,
  SELECTION,
} from './test/fixtures';
import { budgetAfter, fieldedTeams, getStanding } from './timeline';

const almanac = createTestAlmanac({
  members: {
    g1: { prices: [8, 8.5, 9.2], points: [20, 30] },
    g5: { prices: [7, 6.5, 6], points: [1, 2] },
    k1: { points: [10, null] },
  },
});
const BEFORE_ROUND_3 = getDeadline(3) - 1;

const getStandingBeforeDeadline = (seasonAlmanac, lineups, round) =>
  getStanding(seasonAlmanac, lineups, getDeadline(round) - 1, round);

describe('the team of each round', () => {
  const lockedDraft = createDraft('draft', { state: 'locked' });
  const getTeam = (lineups, round, now) => {
    const team = fieldedTeams(almanac, lineups, now).find((entry) => entry.round.number === round);
    return team && [team.source, team.lineup.id];
  };

  test.each([
    ['there is none without lineups', [], undefined],
    ['an unlocked draft is not fielded', [createDraft('draft')], undefined],
    ['the locked draft is fielded', [createRecord(2), lockedDraft], ['locked', 'draft']],
    ['the last team carries over', [createRecord(1), createRecord(2)], ['carried', 'record-2']],
    ['a recorded team beats the lock', [createRecord(3), lockedDraft], ['recorded', 'record-3']],
    ['a later team does not carry back', [createRecord(4)], undefined],
  ])('at the deadline, %s', (_title, lineups, expected) => {
    expect(getTeam(lineups, 3, getDeadline(3))).toEqual(expected);
  });

  test('nothing is fielded before the deadline', () => {
    expect(getTeam([createRecord(2), lockedDraft], 3, BEFORE_ROUND_3)).toBeUndefined();
  });

  test('a fielded draft carries over to the next round', () => {
    expect(getTeam([lockedDraft], 4, getDeadline(4))).toEqual(['carried', 'draft']);
  });
});

test('points use each round’s scores, skip a pending coach and are null until processed', () => {
  const teams = fieldedTeams(almanac, [createRecord(1)], getDeadline(3));
  expect(teams.map(({ points }) => points)).toEqual([2 * 20 + 10, 2 * 30, null]);
});

describe('the bank, in tenths, in rounds 1 and 2', () => {
  const traded = applyTrades({ g1: 'g5' });

  test.each([
    ['starts as the cap minus the cost, and carries over', [createRecord(1)], [10, 10]],
    [
      'follows a trade at that round’s prices',
      [createRecord(1), createRecord(2, traded)],
      [10, 30],
    ],
    ['takes an entered value', [createRecord(1, { bank: 4.3 })], [43, 43]],
    ['takes an entered 0', [createRecord(1), createRecord(2, { bank: 0 })], [10, 0]],
    ['is never negative', [createRecord(1, { ...traded, bank: 0 }), createRecord(2)], [0, 0]],
  ])('%s', (_title, lineups, expected) => {
    expect(fieldedTeams(almanac, lineups, BEFORE_ROUND_3).map(({ bank }) => bank)).toEqual(
      expected,
    );
  });
});

describe('the budget', () => {
  test('is the cap until a team has been fielded in an earlier round', () => {
    expect(getStandingBeforeDeadline(almanac, [createRecord(2)], 2)).toMatchObject({
      budget: 1000,
      previous: null,
    });
  });

  test('is the bank plus the current prices of the last team', () => {
    expect(getStandingBeforeDeadline(almanac, [createRecord(1)], 3).budget).toBe(1012);
  });

  test('after a round uses the next round’s prices', () => {
    const teams = fieldedTeams(almanac, [createRecord(1)], BEFORE_ROUND_3);
    expect(teams.map((team) => budgetAfter(almanac, team))).toEqual([1005, 1012]);
  });

  test.each([
    [9.8, []],
    [9.9, ['budget']],
  ])(
    'bought at 10.0, now 9.6, 0.2 in the bank: a replacement at %d breaks %j',
    (price, expected) => {
      const members = {
        g1: { prices: [10, 10, 9.6] },
        g2: { prices: [7.8] },
        g5: { prices: [price] },
      };
      const standing = getStandingBeforeDeadline(
        createTestAlmanac({ members }),
        [createRecord(2)],
        3,
      );
      const violations = brokenRules(standing, applyTrades({ g1: 'g5' }));
      expect(violations.map(({ code }) => code)).toEqual(expected);
    },
  );

  test('allows an unchanged team worth 112.4 with nothing in the bank', () => {
    const members = { g1: { prices: [9, 15, 21.4] } };
    const standing = getStandingBeforeDeadline(
      createTestAlmanac({ members }),
      [createRecord(1)],
      3,
    );
    expect(standing.budget).toBe(1124);
    expect(brokenRules(standing, SELECTION)).toEqual([]);
  });
});

test('after eight trades in an unlimited round, the usual limit counts from the new team', () => {
  const rules = { ...NO_BENCH_RULES, unlimitedTradeRounds: [3] };
  const playerIds = ['g1', 'g6', 'g7', 'g8', 'f5', 'f6', 'f7', 'f8', 'c1', 'c3'];
  const draft = createDraft('draft', { playerIds, state: 'locked' });
  const standing = getStandingBeforeDeadline(
    createTestAlmanac({ rules }),
    [createRecord(2), draft],
    4,
  );
  expect(brokenTradeLimit(standing, draft)).toBeUndefined();
  expect(brokenTradeLimit(standing, SELECTION).message).toMatch(
    '8 trades, and this round allows 5',
  );
});
