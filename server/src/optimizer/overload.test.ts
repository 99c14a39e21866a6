import { startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';

// The real pool with one thread and one job. Each test aborts the job's timeout signal itself.
jest.mock('./pool', () => ({
  createPool: () =>
    jest.requireActual('./pool').createPool({ threads: 1, jobs: 1, milliseconds: 60_000 }),
}));

// Real worker threads, running a worker that never finishes a `consistency` job.
jest.mock('piscina', () => {
  const { Piscina } = jest.requireActual('piscina');
  const filename = `${__dirname}/test/blocking-worker.ts`;
  return {
    Piscina: class extends Piscina {
      constructor(options) {
        super({ ...options, filename });
      }
    },
  };
});

let server, session, blockedResponse, timeoutController;

const runOptimizer = (objective) =>
  server.call('runOptimizer', { as: session, input: { objective } });

function expireTimeout() {
  timeoutController.abort();
  return blockedResponse;
}

beforeAll(async () => {
  server = await startTestServer({ data: 'bench' });
});
afterAll(() => server.close());

beforeEach(async () => {
  session = await server.signIn('ultra');
  timeoutController = new AbortController();
  await new Promise<void>((onJobSubmitted) => {
    jest.spyOn(AbortSignal, 'timeout').mockImplementationOnce(() => {
      onJobSubmitted();
      return timeoutController.signal;
    });
    blockedResponse = runOptimizer('consistency');
  });
});
afterEach(async () => {
  await expireTimeout();
  jest.restoreAllMocks();
});

test('other routes respond while a job runs', async () => {
  expect((await server.call('lineups', { as: session })).status).toBe(200);
});

test('a run beyond the job limit is refused as busy', async () => {
  expect(await runOptimizer('points')).toMatchObject(refusal('busy', /The Optimizer is busy/));
});

test('a timeout is reported as a timeout, not as a result or as infeasible', async () => {
  expect(await expireTimeout()).toMatchObject(refusal('busy', /ran out of time/));
});

test('a run that timed out is not stored', async () => {
  await expireTimeout();
  const runs = await server.db
    .selectFrom('optimizerRuns')
    .select('id')
    .where('userId', '=', session.user.id)
    .execute();
  expect(runs).toEqual([]);
});

test('the pool accepts jobs again after a timeout', async () => {
  await expireTimeout();
  expect((await runOptimizer('points')).status).toBe(200);
});
