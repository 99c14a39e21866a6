import { startTestServer } from '../../test/harness';
import { createClient, SELECTION } from './test/client';
import { importFiles, importPrices, processRound, resetSeason } from './test/season';

let server, client;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  await resetSeason(server);
  await processRound(server, 1, { pointsById: { gA: 40 } });
  client = await createClient(server, 'ultra');
});

const runOptimizer = (fields) =>
  server.call('runOptimizer', { as: client.session, input: { objective: 'points', ...fields } });

test.each([
  [9.8, 200],
  [9.9, 422],
])(
  'bought at 10.0, now 9.6, 0.2 in the bank: forcing in a replacement at %d gets status %d',
  async (price, expected) => {
    await client.saveRecord(1, { bank: 0.2 });
    await importPrices(server, 2, { gB: 9.6, gD: price });
    expect((await runOptimizer({ forceIn: ['gD'], forceOut: ['gB'] })).status).toBe(expected);
  },
);

test('the Optimizer can return a team that is worth more than the cap unchanged', async () => {
  await client.saveRecord(1);
  await importPrices(server, 2, { gA: 14, gB: 12.2 });
  const { body } = await runOptimizer({ maxChanges: 0 });
  expect(body).toMatchObject({ resultLineup: { playerIds: SELECTION.playerIds }, creditsLeft: 0 });
});

describe('when the captain is listed out after the draft was locked', () => {
  let captainId;
  beforeEach(async () => {
    await client.saveRecord(1);
    captainId = (await runOptimizer({ maxChanges: 0 })).body.resultLineup.captainId;
    await client.saveDraft(2, { captainId, state: 'locked' });
    await importFiles(server, {
      'injuries.csv': [{ round: 2, playerId: captainId, status: 'out' }],
    });
  });

  test('the draft stays locked', async () => {
    expect(await client.listDrafts()).toMatchObject([{ captainId, state: 'locked' }]);
  });

  test('he projects to 0', async () => {
    const { body } = await server.call('projections', { as: client.session, params: { round: 2 } });
    expect(body.projections.find(({ entityId }) => entityId === captainId).expectedPoints).toBe(0);
  });

  test('the Optimizer chooses another captain', async () => {
    const { body } = await runOptimizer({ maxChanges: 0 });
    expect(body.resultLineup.captainId).not.toBe(captainId);
  });
});
