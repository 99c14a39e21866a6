import { EMPTY_SELECTION } from '@fba/core/rules/squad';
import { SAMPLE_RULES } from '@fba/core/seed/sample-league';
import { optimize } from './optimize';
import { createSituation } from './test/markets';

/** Two guards for 20 credits. */
const RULES = {
  ...SAMPLE_RULES,
  budgetCap: 20,
  slots: { guard: 2, forward: 0, center: 0, coach: 0 },
};

/** `guardsById` overrides the defaults: a price of 10 credits and 10 expected points. */
function optimizeGuards(
  guardsById,
  { rules = {}, fieldedIds = null, budget = 200, ...request } = {},
) {
  const entries = Object.entries(guardsById).map(([id, overrides]) => ({
    id,
    slot: 'guard',
    tenths: 100,
    expectedPoints: 10,
    ...overrides,
  }));
  const situation = createSituation({ ...RULES, ...rules }, entries);
  situation.standing.budget = budget;
  situation.standing.previous = fieldedIds && { ...EMPTY_SELECTION, playerIds: fieldedIds };
  return optimize(situation, 'ultra', {
    objective: 'points',
    forceIn: [],
    forceOut: [],
    ...request,
  });
}

const selectIds = (guardsById, options?) => optimizeGuards(guardsById, options).playerIds.sort();

describe('objectives', () => {
  test('points: a cheap reserve is bought to pay for a star', () => {
    const guards = {
      a: {},
      b: {},
      reserve: { tenths: 40, expectedPoints: 0.1 },
      star: { tenths: 160, expectedPoints: 16 },
    };
    expect(selectIds(guards, { fieldedIds: ['a', 'b'] })).toEqual(['reserve', 'star']);
  });

  test('consistency: the captain has the largest expected points minus stdDev', () => {
    const guards = { steady: { stdDev: 2 }, volatile: { expectedPoints: 14, stdDev: 7 } };
    expect(optimizeGuards(guards, { objective: 'consistency' }).captainId).toBe('steady');
  });

  test.each([
    [6.01, ['a', 'late']],
    [5.99, ['a', 'b']],
  ])(
    'turn balance: a 2-0 split costs 4 points, so %d points on day 2 selects %j',
    (expectedPoints, expected) => {
      const guards = {
        a: { expectedPoints: 20 },
        b: {},
        late: { gameDay: 'day 2', expectedPoints },
      };
      expect(selectIds(guards, { objective: 'turnBalance' })).toEqual(expected);
    },
  );

  test.each([
    [5, ['a', 'riser']],
    [4.99, ['a', 'b']],
  ])(
    'budget gain: 45 of 50 points must remain, so a riser with %d selects %j',
    (expectedPoints, expected) => {
      const guards = {
        a: { expectedPoints: 20 },
        b: {},
        riser: { priceEstimate: 11, expectedPoints },
      };
      expect(selectIds(guards, { objective: 'budgetGain' })).toEqual(expected);
    },
  );
});

describe('tie-breaks', () => {
  const STAR = { expectedPoints: 30 };

  test('more expected points precede fewer trades', () => {
    const guards = { a: STAR, owned: {}, stronger: { expectedPoints: 12, stdDev: 2 } };
    expect(selectIds(guards, { objective: 'consistency', fieldedIds: ['a', 'owned'] })).toEqual([
      'a',
      'stronger',
    ]);
  });

  test('fewer trades precede more credits left', () => {
    const guards = { a: STAR, cheaper: { tenths: 40 }, owned: {} };
    expect(selectIds(guards, { fieldedIds: ['a', 'owned'] })).toEqual(['a', 'owned']);
  });

  test('more credits left decide last', () => {
    expect(selectIds({ a: STAR, b: {}, cheaper: { tenths: 99 } })).toEqual(['a', 'cheaper']);
  });

  test('a complete tie does not depend on market order', () => {
    expect(optimizeGuards({ d: {}, c: {}, b: {}, a: {} })).toEqual(
      optimizeGuards({ a: {}, b: {}, c: {}, d: {} }),
    );
  });
});

describe('budget', () => {
  test('a 9.6 sale plus 0.2 in the bank buys a 9.8 replacement, never a better 9.9', () => {
    const guards = {
      a: { expectedPoints: 40 },
      sold: { tenths: 96 },
      exact: { tenths: 98, expectedPoints: 11 },
      over: { tenths: 99, expectedPoints: 20 },
    };
    expect(selectIds(guards, { fieldedIds: ['a', 'sold'], budget: 198 })).toEqual(['a', 'exact']);
  });

  test.each([
    [204, ['a', 'b']],
    [205, ['a', 'better']],
  ])('with prices in steps of 0.5, a budget of %d tenths selects %j', (budget, expected) => {
    const guards = {
      a: { expectedPoints: 40 },
      b: {},
      better: { tenths: 105, expectedPoints: 11 },
    };
    expect(selectIds(guards, { budget })).toEqual(expected);
  });

  test('an optimal team that is worth more than the cap is returned unchanged', () => {
    const guards = { a: { tenths: 124 }, b: {}, weaker: { tenths: 40, expectedPoints: 9 } };
    expect(selectIds(guards, { fieldedIds: ['a', 'b'], budget: 224 })).toEqual(['a', 'b']);
  });
});

describe('eligibility', () => {
  const UNAVAILABLE = [
    ['is out', { playProbability: 0 }],
    ['has no game', { fixture: 'none' }],
    ['has a moved game', { fixture: 'moved' }],
  ];

  test.each([...UNAVAILABLE, ['left the league', { buyable: false }]])(
    'a player who %s is not bought',
    (_, overrides) => {
      expect(selectIds({ a: {}, b: {}, c: { expectedPoints: 30, ...overrides } })).toEqual([
        'a',
        'b',
      ]);
    },
  );

  test.each(UNAVAILABLE)('a player who %s can be forced in', (_, overrides) => {
    expect(selectIds({ a: {}, b: {}, c: overrides }, { forceIn: ['c'] })).toContain('c');
  });

  test('an owned player with a moved game is kept, but is not captain', () => {
    const guards = { a: {}, b: {}, moved: { expectedPoints: 30, fixture: 'moved' } };
    expect(optimizeGuards(guards, { fieldedIds: ['a', 'moved'] })).toMatchObject({
      playerIds: ['moved', 'a'],
      captainId: 'a',
    });
  });

  test('a club that is over the limit keeps its players and gains none', () => {
    const guards = {
      a: { teamId: 'X' },
      b: { teamId: 'X' },
      clubmate: { teamId: 'X', expectedPoints: 11 },
      other: { expectedPoints: 1 },
    };
    expect(selectIds(guards, { rules: { maxPerClub: 1 }, fieldedIds: ['a', 'b'] })).toEqual([
      'a',
      'b',
    ]);
  });
});

describe('an infeasible request names its cause', () => {
  const GUARDS = {
    a: { teamId: 'X' },
    b: { teamId: 'X' },
    c: {},
    d: {},
    star: { tenths: 150 },
    gone: { buyable: false },
    moved1: { fixture: 'moved' },
    moved2: { fixture: 'moved' },
  };
  const fieldedIds = ['a', 'b'];

  test.each([
    ['A team has room for 2 guards, and you force in 3.', { forceIn: ['a', 'b', 'c'] }],
    [
      'A team needs 2 guards, and too few are left to choose from.',
      { forceOut: ['a', 'b', 'c', 'd'] },
    ],
    ['They alone cost 25.0 credits, and your budget is 20.0.', { forceIn: ['a', 'star'] }],
    [
      'The cheapest lineup within these limits costs 25.0 credits, and your budget is 20.0.',
      { forceIn: ['star'] },
    ],
    [
      'It takes more than the 1 change that this run may make.',
      { fieldedIds, forceOut: fieldedIds, maxChanges: 1 },
    ],
    [
      'It takes more than the round’s 1 trade, counted from your last fielded team.',
      {
        rules: { tradesPerRound: 1 },
        fieldedIds,
        base: { playerIds: ['a', 'c'], coachId: null },
        forceIn: ['c', 'd'],
      },
    ],
    [
      'A team holds at most 1 player from one club.',
      { rules: { maxPerClub: 1 }, forceIn: ['a', 'b'] },
    ],
    ['The captain must be a starter whose game was not moved.', { forceIn: ['moved1', 'moved2'] }],
    ['A. a is forced both in and out.', { forceIn: ['a'], forceOut: ['a'] }],
    ['A. gone has left the league and can’t be bought.', { forceIn: ['gone'] }],
    ['Someone who is forced in is not on the market.', { forceIn: ['unknown'] }],
  ])('%s', (reason, options) => {
    expect(() => optimizeGuards(GUARDS, options)).toThrow(
      `No valid lineup—loosen forced players. ${reason}`,
    );
  });
});
