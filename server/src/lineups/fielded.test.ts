import { randomUUID } from 'node:crypto';
import { DAY, startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';
import { createClient, SELECTION } from './test/client';
import {
  getDeadline,
  importFiles,
  importPrices,
  processRound,
  resetSeason,
  updateGame,
} from './test/season';

/** `SELECTION` with gB traded for gD. */
const ONE_TRADE = { playerIds: ['gA', 'gD', 'fC', 'cC'] };
const POINTS_BY_ID = { gA: 21.4, gB: -3, fC: 7.7, cC: 3.3 };
/** For a win by 15. */
const COACH_POINTS = 20;

let server, client;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  await resetSeason(server);
  client = await createClient(server);
});

describe('fieldedPoints', () => {
  test('doubles the captain and adds the coach, whatever value the client sent', async () => {
    await processRound(server, 1, { pointsById: POINTS_BY_ID });
    const id = randomUUID();
    const input = {
      ...SELECTION,
      id,
      userId: client.session.user.id,
      roundId: 'test-r1',
      kind: 'fielded',
      name: 'My team',
      state: 'saved',
      fieldedPoints: 999,
      updatedAt: '2030-12-27T10:00:00+01:00',
    };
    await server.call('saveLineup', { as: client.session, params: { id }, input });
    // 2 × 21.4 − 3 + 7.7 + 3.3 + 20
    expect(await client.listFielded()).toMatchObject([{ ...SELECTION, id, fieldedPoints: 70.8 }]);
  });

  test('is null until the round is processed', async () => {
    server.clock.set(getDeadline(1) + 3 * DAY);
    expect((await client.saveRecord(1)).body.fieldedPoints).toBeNull();
  });

  test('counts 0 for a cancelled game', async () => {
    await updateGame(server, 'CD1', { status: 'cancelled' });
    await processRound(server, 1, { skipGameId: 'CD1' });
    expect((await client.saveRecord(1)).body.fieldedPoints).toBe(2 * 10 + 10 + COACH_POINTS);
  });

  describe('when the guards’ game of round 2 is moved', () => {
    const tipOff = '2031-01-10T18:00:00Z';
    const expected = 30 + 4 + 10 + 10 + COACH_POINTS;
    beforeEach(async () => {
      await processRound(server, 1, { pointsById: { gA: 30, gB: 4 } });
      await updateGame(server, 'AB2', { tipOff });
      await processRound(server, 2, { skipGameId: 'AB2' });
      await client.saveRecord(2);
    });

    test('counts their season averages, the captain’s undoubled', async () => {
      expect(await client.listFielded()).toMatchObject([{ fieldedPoints: expected }]);
    });

    test('does not change when the game is played', async () => {
      server.clock.set(Date.parse(tipOff) + DAY);
      await importFiles(server, {
        'box-scores.json': [{ playerId: 'gA', roundId: 'r_2', minutes: 30, fantasyPoints: 50 }],
      });
      expect((await client.listFielded())[0].fieldedPoints).toBe(expected);
    });
  });
});

describe('under bench rules', () => {
  const playerIds = ['gA', 'gD', 'gB', 'fD', 'fC', 'cC', 'cE'];
  beforeEach(async () => {
    await resetSeason(server, {
      budgetCap: 80,
      slots: { guard: 3, forward: 2, center: 2, coach: 1 },
      bench: { multiplier: 0.5, formations: ['2-2-1', '2-1-2'] },
    });
    await processRound(server, 1, { pointsById: POINTS_BY_ID });
  });

  test.each([[['fC']], [['gB', 'fC']]])(
    'benchIds %j with sixth man gB halves only fC',
    async (benchIds) => {
      const { body } = await client.saveRecord(1, { playerIds, sixthManId: 'gB', benchIds });
      // 2 × 21.4 − 3 + 7.7 / 2 + 3.3 + 3 × 10 + 20
      expect(body).toMatchObject({ benchIds: ['fC'], fieldedPoints: 96.95 });
    },
  );

  test.each([
    ['gA', { sixthManId: 'gB', benchIds: ['cE'] }],
    ['cE', { sixthManId: 'gB', benchIds: ['cC'] }],
  ])(
    'omitted roles follow the order of playerIds, with captain %s starting',
    async (captainId, expected) => {
      expect((await client.saveRecord(1, { playerIds, captainId })).body).toMatchObject(expected);
    },
  );

  test('an explicitly empty bench is refused', async () => {
    expect(await client.saveRecord(1, { playerIds, benchIds: [] })).toMatchObject(
      refusal('invalid-lineup', /3-2-2 is not a formation/),
    );
  });
});

describe('at the deadline of round 2', () => {
  beforeEach(async () => {
    await client.saveRecord(1);
    server.clock.set(getDeadline(1));
  });

  async function getTeamAtDeadline() {
    server.clock.set(getDeadline(2));
    return (await client.listFielded()).find(({ roundId }) => roundId === 'test-r2');
  }

  test('the locked draft is fielded', async () => {
    await client.saveDraft(2, { ...ONE_TRADE, state: 'locked' });
    expect(await getTeamAtDeadline()).toMatchObject({ ...ONE_TRADE, source: 'locked' });
  });

  test('without a lock, the last team carries over', async () => {
    await client.saveDraft(2, ONE_TRADE);
    expect(await getTeamAtDeadline()).toMatchObject({ ...SELECTION, source: 'carried' });
  });

  test('a recorded team is not overwritten', async () => {
    await client.saveRecord(2);
    await client.saveDraft(2, { ...ONE_TRADE, state: 'locked' });
    expect(await getTeamAtDeadline()).toMatchObject({ ...SELECTION, source: 'recorded' });
  });

  test('a locked draft that an import put over budget is still fielded', async () => {
    await client.saveDraft(2, { ...ONE_TRADE, state: 'locked' });
    await importPrices(server, 2, { gD: 11 });
    expect(await getTeamAtDeadline()).toMatchObject({ ...ONE_TRADE, source: 'locked', bank: 0 });
  });

  test('a carried-over team can be edited under its listed id', async () => {
    const carried = await getTeamAtDeadline();
    await client.save({ ...carried, captainId: 'gB' });
    expect(await getTeamAtDeadline()).toMatchObject({
      id: carried.id,
      captainId: 'gB',
      source: 'recorded',
    });
  });
});

describe('corrections', () => {
  beforeEach(async () => {
    await client.saveRecord(1);
    await processRound(server, 1);
    await processRound(server, 2, { pointsById: { gD: 25 } });
  });

  test('a new record replaces the old one, and carried-over rounds follow', async () => {
    await client.saveRecord(1, ONE_TRADE);
    expect(await client.listFielded()).toMatchObject([
      { ...ONE_TRADE, source: 'recorded', fieldedPoints: 70 },
      { ...ONE_TRADE, source: 'carried', fieldedPoints: 85 },
    ]);
  });

  test('an older record from another device is refused', async () => {
    expect(await client.saveRecord(1, { updatedAt: '2030-12-01T00:00:00Z' })).toMatchObject(
      refusal('overtaken'),
    );
  });

  test('deleting a record restores the carry-over', async () => {
    const { body } = await client.saveRecord(2, ONE_TRADE);
    await client.deleteLineup(body.id);
    expect((await client.listFielded())[1]).toMatchObject({ ...SELECTION, source: 'carried' });
  });
});

describe('after gA rises to 12 and gD to 10.5 for round 2', () => {
  beforeEach(async () => {
    await processRound(server, 1);
    await importPrices(server, 2, { gA: 12, gD: 10.5 });
  });

  test('a first record over the cap is refused with the amount', async () => {
    expect(await client.saveRecord(2)).toMatchObject(refusal('over-budget', /by 2\.0 credits/));
  });

  test('an entered bank makes that record valid', async () => {
    const { body } = await client.saveRecord(2, { bank: 0.3 });
    expect(body).toMatchObject({ bank: 0.3, bankEntered: true });
  });

  test('a bank on a draft is ignored', async () => {
    expect(await client.saveDraft(2, { bank: 5 })).toMatchObject(refusal('over-budget'));
  });

  test('the team of round 1 stays affordable', async () => {
    await client.saveRecord(1);
    expect((await client.saveDraft(2, { state: 'locked' })).status).toBe(200);
  });

  test.each([
    [0.4, 422],
    [0.5, 200],
  ])('with %d in the bank, buying gD gets status %d', async (bank, expected) => {
    await client.saveRecord(1, { bank });
    expect((await client.saveDraft(2, ONE_TRADE)).status).toBe(expected);
  });

  describe('a lineup that is read, edited and sent back', () => {
    let lineup;
    beforeEach(async () => {
      await client.saveRecord(1);
      lineup = (await client.saveRecord(2)).body;
    });

    test('is still checked against the budget', async () => {
      expect(await client.save({ ...lineup, ...ONE_TRADE })).toMatchObject(refusal('over-budget'));
    });

    test('takes a changed bank as entered', async () => {
      const { body } = await client.save({ ...lineup, bank: 1.5 });
      expect(body).toMatchObject({ bank: 1.5, bankEntered: true });
    });
  });
});

describe('after a roster import in which gA joins club C and gB leaves the league', () => {
  beforeEach(async () => {
    await client.saveRecord(1);
    await processRound(server, 1);
    await importFiles(server, {
      'players.csv': [
        { playerId: 'gA', name: 'guard A', teamId: 'C', position: 'guard', leftAfterRound: '' },
        { playerId: 'gB', name: 'guard B', teamId: 'B', position: 'guard', leftAfterRound: 1 },
      ],
    });
  });

  test('the unchanged team can be locked', async () => {
    expect((await client.saveDraft(2, { state: 'locked' })).status).toBe(200);
  });

  test('another player of club C cannot be bought', async () => {
    expect(await client.saveDraft(2, { playerIds: ['gA', 'gC', 'fC', 'cC'] })).toMatchObject(
      refusal('invalid-lineup', /from one club/),
    );
  });

  test('gB cannot be bought', async () => {
    await client.saveRecord(1, ONE_TRADE);
    expect(await client.saveDraft(2)).toMatchObject(refusal('invalid-lineup', /left the league/));
  });

  test('round 1 keeps its players and points', async () => {
    expect(await client.listFielded()).toMatchObject([{ ...SELECTION, fieldedPoints: 70 }]);
  });
});

test('an unlimited round allows a new squad, and the next round counts trades from it', async () => {
  await resetSeason(server, { unlimitedTradeRounds: [2] });
  await client.saveRecord(1);
  server.clock.set(getDeadline(1));
  const newSquad = { playerIds: ['gE', 'gF', 'fE', 'cF'], coachId: 'kA', captainId: 'gE' };
  await client.saveDraft(2, { ...newSquad, state: 'locked' });
  server.clock.set(getDeadline(2));
  expect(await client.saveDraft(3, { state: 'locked' })).toMatchObject(
    refusal('too-many-trades', /5 trades, and this round allows 1/),
  );
});

test('a player with an apostrophe and an accent in his id and name can be bought', async () => {
  const playerId = "o'néill";
  await importFiles(server, {
    'players.csv': [{ playerId, name: 'Seán O’Néill', teamId: 'D', position: 'guard', price: 9 }],
  });
  const playerIds = ['gA', playerId, 'fC', 'cC'];
  await client.saveRecord(1, { playerIds });
  expect(await client.listFielded()).toMatchObject([{ playerIds, bank: 1 }]);
});
