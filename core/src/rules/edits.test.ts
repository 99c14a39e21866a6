import { range } from 'es-toolkit';
import { sampleLeague } from '../seed/sample-league';
import { createAlmanac } from './almanac';
import { applyEdit, refuseEdit } from './edits';
import {
  applyTrades,
  createDraft,
  createRecord,
  createTestAlmanac,
  getDeadline,
  NO_BENCH_RULES,
} from './test/fixtures';

const EARLIER = '2030-10-20T11:59:59.999Z';
const STORED_AT = createDraft('a').updatedAt;
const LATER = '2030-10-20T12:00:00.001Z';

const OVER_BUDGET = applyTrades({ g4: 'g8' });
const OVER_TRADE_LIMIT = applyTrades({ g4: 'g5', f4: 'f5' });

const CONTEXT = {
  almanac: createTestAlmanac({
    rules: { ...NO_BENCH_RULES, tradesPerRound: 1 },
    members: { g8: { prices: [9, 17] } },
  }),
  lineups: [],
  tier: 'free',
  now: getDeadline(3) - 1,
};

/** These return the refusal's code, or 'accepted'. */
const checkEdit = (edit, context) =>
  refuseEdit({ ...CONTEXT, ...context }, edit)?.code ?? 'accepted';
const checkSave = (lineup, context = {}) => checkEdit({ type: 'save', lineup }, context);
const checkDelete = (id, updatedAt, context) =>
  checkEdit({ type: 'delete', id, updatedAt }, context);

describe('rounds', () => {
  test.each([
    ['draft', 'r2', 'deadline-passed'],
    ['draft', 'r3', 'accepted'],
    ['draft', 'r4', 'round-not-open'],
    ['draft', 'unknown', 'round-not-open'],
    ['fielded', 'r1', 'accepted'],
    ['fielded', 'r3', 'accepted'],
    ['fielded', 'r4', 'round-not-open'],
  ])('with round 3 open, a %s lineup for %s is %s', (kind, roundId, expected) => {
    expect(checkSave(createDraft('a', { kind, roundId }))).toBe(expected);
  });

  test.each([{ roundId: 'r2' }, { kind: 'fielded' }])(
    'a stored draft cannot change to %j',
    (change) => {
      expect(checkSave(createDraft('a', change), { lineups: [createDraft('a')] })).toBe(
        'invalid-lineup',
      );
    },
  );

  test('nothing is saved against the sample league', () => {
    const { league, history } = sampleLeague();
    expect(checkSave(createDraft('a'), { almanac: createAlmanac(league, history) })).toBe(
      'sample-league',
    );
  });
});

describe('at the deadline', () => {
  const context = { lineups: [createDraft('a'), createRecord(3)], now: getDeadline(3) };

  test.each([{ name: 'Renamed' }, { state: 'locked' }])('a draft cannot change to %j', (change) => {
    expect(checkSave(createDraft('a', change), context)).toBe('deadline-passed');
  });

  test('a draft cannot be deleted', () => {
    expect(checkDelete('a', LATER, context)).toBe('deadline-passed');
  });

  test('a recorded team can be deleted', () => {
    expect(checkDelete('record-3', LATER, context)).toBe('accepted');
  });

  test('a draft can be copied to the next round', () => {
    expect(checkSave(createDraft('copy', { roundId: 'r4' }), context)).toBe('accepted');
  });
});

describe('the draft limit', () => {
  const createDrafts = (count, fields?) =>
    range(count).map((index) => createDraft(`d${index}`, fields));

  test.each([
    ['free', 1, 'accepted'],
    ['free', 2, 'draft-limit'],
    ['pro', 4, 'accepted'],
    ['pro', 5, 'draft-limit'],
    ['ultra', 9, 'accepted'],
    ['ultra', 10, 'draft-limit'],
  ])('on %s with %d drafts, another is %s', (tier, draftCount, expected) => {
    expect(checkSave(createDraft('new'), { tier, lineups: createDrafts(draftCount) })).toBe(
      expected,
    );
  });

  test('counts neither other rounds nor a recorded team', () => {
    const lineups = [...createDrafts(2, { roundId: 'r2' }), createRecord(3), createDraft('a')];
    expect(checkSave(createDraft('new'), { lineups })).toBe('accepted');
  });

  test('does not block an edit of an existing draft after a downgrade', () => {
    expect(checkSave(createDraft('d4', { state: 'locked' }), { lineups: createDrafts(5) })).toBe(
      'accepted',
    );
  });
});

describe('validation', () => {
  test.each([
    ['a draft over the trade limit', createDraft('a', OVER_TRADE_LIMIT), 'accepted'],
    [
      'a lock over the trade limit',
      createDraft('a', { ...OVER_TRADE_LIMIT, state: 'locked' }),
      'too-many-trades',
    ],
    ['a record over the trade limit', createRecord(2, OVER_TRADE_LIMIT), 'accepted'],
    ['a draft over budget', createDraft('a', OVER_BUDGET), 'over-budget'],
    ['a record over budget', createRecord(2, OVER_BUDGET), 'over-budget'],
    ['a record within budget at its own round’s prices', createRecord(1, OVER_BUDGET), 'accepted'],
    [
      'a record over budget with an entered bank',
      createRecord(2, { ...OVER_BUDGET, bank: 0 }),
      'accepted',
    ],
    [
      'a record over budget without a captain',
      createRecord(2, { ...OVER_BUDGET, captainId: null }),
      'invalid-lineup',
    ],
  ])('%s', (_title, lineup, expected) => {
    expect(checkSave(lineup, { lineups: [createRecord(1)] })).toBe(expected);
  });

  test.each([
    ['locked', { name: 'Renamed' }, 'accepted'],
    ['locked', { state: 'saved' }, 'accepted'],
    ['locked', { coachId: 'k2' }, 'over-budget'],
    ['saved', { state: 'locked' }, 'over-budget'],
  ])('for a %s draft that an import put over budget, %j is %s', (state, change, expected) => {
    const stored = createDraft('a', { ...OVER_BUDGET, state });
    expect(checkSave({ ...stored, ...change }, { lineups: [stored] })).toBe(expected);
  });
});

describe.each([
  ['an earlier', EARLIER, 'overtaken'],
  ['the same', STORED_AT, 'accepted'],
  ['a later', LATER, 'accepted'],
])('an edit with %s timestamp', (_title, updatedAt, expected) => {
  test(`against the stored version is ${expected}`, () => {
    expect(checkSave(createDraft('a', { updatedAt }), { lineups: [createDraft('a')] })).toBe(
      expected,
    );
  });

  test(`against a tombstone is ${expected}`, () => {
    expect(checkSave(createDraft('a', { updatedAt }), { deletedAt: STORED_AT })).toBe(expected);
  });

  test(`against another record of the round is ${expected}`, () => {
    const lineups = [createRecord(2)];
    expect(checkSave(createRecord(2, { id: 'other', updatedAt }), { lineups })).toBe(expected);
  });

  test(`against another lock of the round is ${expected}`, () => {
    const lineups = [createDraft('a', { state: 'locked' })];
    expect(checkSave(createDraft('b', { state: 'locked', updatedAt }), { lineups })).toBe(expected);
  });

  test(`that deletes the lineup is ${expected}`, () => {
    expect(checkDelete('a', updatedAt, { lineups: [createDraft('a')] })).toBe(expected);
  });
});

describe('applyEdit', () => {
  const locked = createDraft('a', { state: 'locked' });
  const applySave = (lineups, lineup) => applyEdit(lineups, { type: 'save', lineup });

  test.each([
    ['another lock', { state: 'locked' }, 'saved'],
    ['an unlocked draft', { state: 'saved' }, 'locked'],
    ['a lock in another round', { state: 'locked', roundId: 'r4' }, 'locked'],
  ])('the state of a locked draft after %s', (_title, fields, state) => {
    const other = createDraft('b', fields);
    expect(applySave([locked], other)).toEqual([{ ...locked, state }, other]);
  });

  test('a save replaces the stored version', () => {
    const renamed = { ...locked, name: 'Renamed' };
    expect(applySave([locked], renamed)).toEqual([renamed]);
  });

  test('a record replaces only the record of its round', () => {
    const correction = createRecord(2, { id: 'correction' });
    expect(applySave([createRecord(1), createRecord(2)], correction)).toEqual([
      createRecord(1),
      correction,
    ]);
  });

  test('a deletion removes only its lineup', () => {
    const edit = { type: 'delete', id: 'a', updatedAt: LATER };
    expect(applyEdit([locked, createRecord(1)], edit)).toEqual([createRecord(1)]);
  });
});
