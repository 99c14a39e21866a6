import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { DAY, MINUTE, startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';
import { grant } from '../subscriptions/ledger';
import { createClient, SELECTION } from './test/client';
import { getDeadline, resetSeason } from './test/season';

const START_TIME = getDeadline(2) - 3 * DAY;
const getTimestamp = (offsetMinutes) => new Date(START_TIME + offsetMinutes * MINUTE).toISOString();

let server, client, id;
beforeAll(async () => {
  server = await startTestServer();
  await resetSeason(server);
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(START_TIME);
  client = await createClient(server);
  id = randomUUID();
});

test('a new account has no lineups', async () => {
  expect((await server.call('lineups', { as: client.session })).body).toEqual({ lineups: [] });
});

test('a draft is returned and listed as it was saved', async () => {
  const name = `D’Ambrosio's "Aydın" <b>🏀</b>`;
  const { body } = await client.saveDraft(2, { id, name });
  expect(body).toMatchObject({
    ...SELECTION,
    id,
    name,
    userId: client.session.user.id,
    roundId: 'test-r2',
    state: 'saved',
    fieldedPoints: null,
    updatedAt: getTimestamp(0),
  });
  expect(await client.listDrafts()).toEqual([body]);
});

test('drafts are listed by sortOrder', async () => {
  await client.saveDraft(2, { name: 'Second', sortOrder: 1 });
  await client.saveDraft(2, { name: 'First', sortOrder: 0.5 });
  expect(await client.listDrafts()).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
});

test.each([
  [{ id: 'not-a-uuid' }, 'bad-input', /id/],
  [{ name: 'x'.repeat(61) }, 'bad-input', /name/],
  [{ name: 'a\u0000b' }, 'bad-input', /name/],
  [{ playerIds: 'gA' }, 'bad-input', /playerIds/],
  [{ updatedAt: 'yesterday' }, 'bad-input', /updatedAt/],
  [{ bank: -1 }, 'bad-input', /bank/],
  [{ roundId: 'test-r3' }, 'round-not-open', /Round 3/],
  [{ roundId: 'other-r2' }, 'round-not-open', /not in this season/],
  [{ playerIds: ['gA', 'gA', 'fC', 'cC'] }, 'invalid-lineup', /twice/],
  [{ playerIds: ['gA', 'gC', 'fC', 'cC'] }, 'invalid-lineup', /At most 2 players from one club/],
])('%j is refused as %s', async (fields, code, message) => {
  expect(await client.saveDraft(2, fields)).toMatchObject(refusal(code, message));
  expect(await client.listDrafts()).toEqual([]);
});

describe('another account', () => {
  let otherClient;
  beforeEach(async () => {
    await client.saveDraft(2, { id, name: 'Original' });
    otherClient = await createClient(server);
  });

  test('cannot read the draft', async () => {
    expect(await otherClient.listDrafts()).toEqual([]);
  });

  test('cannot overwrite the draft', async () => {
    const fields = { id, userId: client.session.user.id };
    expect(await otherClient.saveDraft(2, fields)).toMatchObject(refusal('not-found'));
    expect(await client.listDrafts()).toMatchObject([{ name: 'Original' }]);
  });

  test('cannot delete the draft', async () => {
    await otherClient.deleteLineup(id);
    expect(await client.listDrafts()).toMatchObject([{ name: 'Original' }]);
  });
});

describe('the draft limit', () => {
  const saveDrafts = (owner, count) => Promise.all(range(count).map(() => owner.saveDraft(2)));

  test.each([
    ['free', 2],
    ['pro', 5],
    ['ultra', 10],
  ])('of 12 concurrent saves on %s, %d succeed', async (tier, limit) => {
    const owner = await createClient(server, tier);
    const responses = await saveDrafts(owner, 12);
    expect(countBy(responses, ({ status }) => status)).toEqual({ 200: limit, 403: 12 - limit });
    expect(await owner.listDrafts()).toHaveLength(limit);
  });

  test('the refusal suggests an upgrade', async () => {
    await saveDrafts(client, 2);
    expect(await client.saveDraft(2)).toMatchObject(refusal('draft-limit', /Upgrade/));
  });

  describe('after a downgrade with three drafts', () => {
    let drafts;
    beforeEach(async () => {
      await grant(server.db, client.session.user.email, 'pro', 1, server.clock.now());
      await saveDrafts(client, 3);
      server.clock.advance(2 * DAY);
      drafts = await client.listDrafts();
    });

    test('all stay readable', () => {
      expect(drafts).toHaveLength(3);
    });

    test.each([
      [1, 403],
      [2, 200],
    ])('with %d deleted, a new draft gets status %d', async (deleteCount, expected) => {
      for (const draft of drafts.slice(0, deleteCount)) await client.deleteLineup(draft.id);
      expect((await client.saveDraft(2)).status).toBe(expected);
    });
  });
});

describe('locking', () => {
  test('locking B returns A to saved', async () => {
    await client.saveDraft(2, { name: 'A', sortOrder: 1, state: 'locked' });
    await client.saveDraft(2, { name: 'B', sortOrder: 2, state: 'locked' });
    expect(await client.listDrafts()).toMatchObject([
      { name: 'A', state: 'saved' },
      { name: 'B', state: 'locked' },
    ]);
  });

  test('concurrent locks leave one draft locked', async () => {
    const owner = await createClient(server, 'pro');
    await Promise.all(range(5).map(() => owner.saveDraft(2, { state: 'locked' })));
    expect(countBy(await owner.listDrafts(), ({ state }) => state)).toEqual({
      locked: 1,
      saved: 4,
    });
  });

  test('a draft that was unlocked again is not fielded', async () => {
    await client.saveDraft(2, { id, state: 'locked' });
    await client.saveDraft(2, { id, state: 'saved' });
    server.clock.set(getDeadline(2));
    expect(await client.listFielded()).toEqual([]);
  });

  test('a draft over the trade limit is saved but cannot be locked', async () => {
    await client.saveRecord(1);
    const fields = { id, playerIds: ['gA', 'gD', 'fC', 'cC'], coachId: 'kF' };
    await client.saveDraft(2, fields);
    expect(await client.saveDraft(2, { ...fields, state: 'locked' })).toMatchObject(
      refusal('too-many-trades', /2 trades/),
    );
    expect(await client.listDrafts()).toMatchObject([{ state: 'saved' }]);
  });
});

describe('the deadline', () => {
  beforeEach(() => client.saveDraft(2, { id }));

  test('a lock 1 ms before it is accepted', async () => {
    server.clock.set(getDeadline(2) - 1);
    expect((await client.saveDraft(2, { id, state: 'locked' })).body.state).toBe('locked');
  });

  test('a lock that was made in time but arrives late is refused', async () => {
    server.clock.set(getDeadline(2));
    const fields = { id, state: 'locked', updatedAt: getTimestamp(1) };
    expect(await client.saveDraft(2, fields)).toMatchObject(
      refusal('deadline-passed', /read-only/),
    );
  });

  test('a deletion after it is refused', async () => {
    server.clock.set(getDeadline(2));
    expect(await client.deleteLineup(id)).toMatchObject(refusal('deadline-passed'));
  });

  test('the next round opens at it', async () => {
    server.clock.set(getDeadline(2));
    expect((await client.saveDraft(3)).status).toBe(200);
  });
});

describe('a repeated Idempotency-Key', () => {
  const headers = { 'idempotency-key': 'edit-1' };

  test('does not revert a later edit', async () => {
    await client.saveDraft(2, { id, name: 'First' }, headers);
    await client.saveDraft(2, { id, name: 'Second' });
    expect((await client.saveDraft(2, { id, name: 'First' }, headers)).status).toBe(200);
    expect(await client.listDrafts()).toMatchObject([{ name: 'Second' }]);
  });

  test('succeeds after the deadline', async () => {
    const { body } = await client.saveDraft(2, { id }, headers);
    server.clock.set(getDeadline(2));
    expect(await client.saveDraft(2, { id }, headers)).toMatchObject({ status: 200, body });
  });

  test('does not restore a deleted draft', async () => {
    await client.saveDraft(2, { id }, headers);
    await client.deleteLineup(id);
    expect((await client.saveDraft(2, { id }, headers)).status).toBe(200);
    expect(await client.listDrafts()).toEqual([]);
  });

  test('does not delete a restored draft', async () => {
    await client.deleteLineup(id, {}, headers);
    await client.saveDraft(2, { id });
    expect((await client.deleteLineup(id, {}, headers)).status).toBe(200);
    expect(await client.listDrafts()).toHaveLength(1);
  });

  test('is processed again if the first attempt was refused', async () => {
    await client.saveDraft(2, { id, captainId: null }, headers);
    await client.saveDraft(2, { id }, headers);
    expect(await client.listDrafts()).toHaveLength(1);
  });

  test('is scoped to the account', async () => {
    const otherClient = await createClient(server);
    await otherClient.saveDraft(2, {}, headers);
    await client.saveDraft(2, {}, headers);
    expect(await client.listDrafts()).toHaveLength(1);
  });
});

describe('last write wins', () => {
  test('an older edit is refused', async () => {
    await client.saveDraft(2, { id, name: 'Newer', updatedAt: getTimestamp(-1) });
    expect(await client.saveDraft(2, { id, updatedAt: getTimestamp(-2) })).toMatchObject(
      refusal('overtaken'),
    );
    expect(await client.listDrafts()).toMatchObject([{ name: 'Newer' }]);
  });

  test('an older deletion is refused', async () => {
    await client.saveDraft(2, { id, updatedAt: getTimestamp(-1) });
    expect(await client.deleteLineup(id, { updatedAt: getTimestamp(-2) })).toMatchObject(
      refusal('overtaken'),
    );
  });

  test('updatedAt is capped at the server’s time', async () => {
    const { body } = await client.saveDraft(2, { updatedAt: getTimestamp(60) });
    expect(body.updatedAt).toBe(getTimestamp(0));
  });

  test.each([
    ['older', -3, 409],
    ['newer', -1, 200],
  ])('a save that is %s than the tombstone', async (_title, offsetMinutes, expected) => {
    await client.saveDraft(2, { id, updatedAt: getTimestamp(-4) });
    await client.deleteLineup(id, { updatedAt: getTimestamp(-2) });
    const { status } = await client.saveDraft(2, { id, updatedAt: getTimestamp(offsetMinutes) });
    expect(status).toBe(expected);
  });

  test('an older deletion does not move the tombstone back', async () => {
    await client.deleteLineup(id, { updatedAt: getTimestamp(-1) });
    await client.deleteLineup(id, { updatedAt: getTimestamp(-3) });
    expect(await client.saveDraft(2, { id, updatedAt: getTimestamp(-2) })).toMatchObject(
      refusal('overtaken'),
    );
  });
});
