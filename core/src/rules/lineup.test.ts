import { brokenRules, brokenTradeLimit } from './lineup';
import {
  applyTrades,
  BENCH_RULES,
  BENCH_SELECTION,
  createTestAlmanac,
  NO_BENCH_RULES,
  SELECTION,
} from './test/fixtures';

function createStanding({ rules = NO_BENCH_RULES, members = {}, previous = null } = {}) {
  const market = createTestAlmanac({ rules, members }).market(3);
  return { rules, round: 3, market, budget: 1000, previous };
}

const getCodes = (standing, selection, options?) =>
  brokenRules(standing, selection, options).map(({ code }) => code);

describe('composition', () => {
  test.each([
    ['a complete lineup', SELECTION, []],
    ['a missing center', { ...SELECTION, playerIds: SELECTION.playerIds.slice(0, -1) }, ['slots']],
    ['a guard in a forward slot', applyTrades({ f4: 'g5' }), ['slots', 'slots']],
    ['no coach', { ...SELECTION, coachId: null }, ['slots']],
    ['a player in the coach slot', applyTrades({ k1: 'g5' }), ['slots']],
    ['a duplicate player', applyTrades({ g4: 'g3' }), ['twice']],
    ['an unknown player', applyTrades({ g4: 'unknown' }), ['unlisted', 'slots']],
    ['an unknown coach', applyTrades({ k1: 'unknown' }), ['unlisted']],
    ['no captain', { ...SELECTION, captainId: null }, ['captain']],
    ['a captain outside the lineup', { ...SELECTION, captainId: 'g5' }, ['captain']],
    ['the coach as captain', { ...SELECTION, captainId: 'k1' }, ['captain']],
    ['two violations', { ...SELECTION, coachId: null, captainId: null }, ['slots', 'captain']],
  ])('%s', (_title, selection, expected) => {
    expect(getCodes(createStanding(), selection)).toEqual(expected);
  });

  test.each([
    [null, []],
    ['k1', ['slots']],
  ])('coachId %s in a season without a coach slot', (coachId, expected) => {
    const rules = { ...NO_BENCH_RULES, slots: { guard: 1, forward: 1, center: 0, coach: 0 } };
    const selection = { ...SELECTION, playerIds: ['g1', 'f1'], coachId };
    expect(getCodes(createStanding({ rules }), selection)).toEqual(expected);
  });
});

describe('budget', () => {
  test('prices that sum to exactly the budget are valid', () => {
    // Added as floating-point credits, these exceed 100.
    const prices = [16.1, 16.1, 16.1, 4.2, 4.4, 4.4, 4.4, 4.4, 4.4, 15.5];
    const members = Object.fromEntries(
      SELECTION.playerIds.map((id, index) => [id, { prices: [prices[index]] }]),
    );
    expect(getCodes(createStanding({ members }), SELECTION)).toEqual([]);
  });

  test('one tenth over the budget is reported with the amount', () => {
    expect(brokenRules(createStanding({ members: { g1: { prices: [9.1] } } }), SELECTION)).toEqual([
      {
        code: 'budget',
        message: 'Over budget by 0.1 credits: your remaining budget is −0.1 of 100.0.',
      },
    ]);
  });
});

describe('a club limit of 2', () => {
  const rules = { ...NO_BENCH_RULES, maxPerClub: 2 };
  const inClub = { teamId: 'A' };
  const members = { g1: inClub, g2: inClub, g5: inClub, k1: inClub };

  test.each([
    ['allows two players and their coach', {}, []],
    ['rejects a third player', { g4: 'g5' }, ['club']],
  ])('%s', (_title, trades, expected) => {
    expect(getCodes(createStanding({ rules, members }), applyTrades(trades))).toEqual(expected);
  });

  describe('after a real transfer brings a third player to the club', () => {
    const clubs = [
      { fromRound: 1, teamId: 'B' },
      { fromRound: 3, teamId: 'A' },
    ];
    const standing = createStanding({ rules, members: { ...members, g3: { clubs } } });

    test.each([
      ['the unchanged team is valid', {}, []],
      ['a trade at another club is valid', { f1: 'f5' }, []],
      ['a fourth player is rejected', { g4: 'g5' }, ['club']],
      ['a purchase that leaves three is rejected', { g2: 'g5' }, ['club']],
      ['a purchase that leaves two is valid', { g2: 'g5', g3: 'g6' }, []],
    ])('%s', (_title, trades, expected) => {
      expect(getCodes({ ...standing, previous: SELECTION }, applyTrades(trades))).toEqual(expected);
    });

    test('a new manager cannot draft all three', () => {
      expect(getCodes(standing, SELECTION)).toEqual(['club']);
    });

    test('a new manager can record all three', () => {
      expect(getCodes(standing, SELECTION, { recording: true })).toEqual([]);
    });
  });
});

describe('a player who left the league', () => {
  const members = { g4: { leftAfterRound: 2 } };
  const withoutPlayer = applyTrades({ g4: 'g5' });

  test.each([
    ['can be kept', SELECTION, SELECTION, []],
    ['can be sold', SELECTION, withoutPlayer, []],
    ['cannot be bought', withoutPlayer, SELECTION, ['left']],
    ['cannot be in a first draft', null, SELECTION, ['left']],
  ])('%s', (_title, previous, selection, expected) => {
    expect(getCodes(createStanding({ members, previous }), selection)).toEqual(expected);
  });

  test('can be in a first recorded team', () => {
    expect(getCodes(createStanding({ members }), SELECTION, { recording: true })).toEqual([]);
  });
});

describe('roles under bench rules', () => {
  test.each([
    ['formation 2-2-1', {}, []],
    ['formation 1-2-2', { benchIds: ['g2', 'g4', 'f3', 'f4'] }, []],
    ['no starting center', { benchIds: ['g4', 'f4', 'c1', 'c2'] }, ['roles']],
    ['six starters', { benchIds: ['g4', 'f4', 'c2'] }, ['roles']],
    ['no sixth man', { sixthManId: null, benchIds: ['g3', 'g4', 'f3', 'f4', 'c2'] }, ['roles']],
    ['a bench player outside the lineup', { benchIds: ['g4', 'f3', 'f4', 'c2', 'c3'] }, ['roles']],
    ['the sixth man as captain', { captainId: 'g3' }, ['captain']],
    ['a bench player as captain', { captainId: 'g4' }, ['captain']],
  ])('%s', (_title, roles, expected) => {
    const standing = createStanding({ rules: BENCH_RULES });
    expect(getCodes(standing, { ...BENCH_SELECTION, ...roles })).toEqual(expected);
  });
});

describe('a trade limit of 2', () => {
  const rules = { ...NO_BENCH_RULES, tradesPerRound: 2, unlimitedTradeRounds: [4] };
  const standing = createStanding({ rules, previous: SELECTION });
  const newSquad = {
    playerIds: ['g5', 'g6', 'g7', 'g8', 'f5', 'f6', 'f7', 'f8', 'c3', 'c4'],
    coachId: 'k2',
  };

  test('allows two trades', () => {
    expect(brokenTradeLimit(standing, applyTrades({ g1: 'g5', f1: 'f5' }))).toBeUndefined();
  });

  test('counts the coach as a trade', () => {
    expect(brokenTradeLimit(standing, applyTrades({ g1: 'g5', f1: 'f5', k1: 'k2' }))).toEqual({
      code: 'trades',
      message: '3 trades, and this round allows 2. It can be saved, but not locked.',
    });
  });

  test('does not apply in an unlimited round', () => {
    expect(brokenTradeLimit({ ...standing, round: 4 }, newSquad)).toBeUndefined();
  });

  test('does not apply without an earlier team', () => {
    expect(brokenTradeLimit({ ...standing, previous: null }, newSquad)).toBeUndefined();
  });
});
