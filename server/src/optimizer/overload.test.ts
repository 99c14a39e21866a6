import { Piscina } from 'piscina';
import { startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';

// The real queue with room for one run. Each test aborts the run's timeout signal itself.
jest.mock('./run-queue', () => ({
  createRunQueue: () =>
    jest
      .requireActual('./run-queue')
      .createRunQueue({ maxActiveCount: 1, maxTotalCount: 1, timeoutMs: 60_000 }),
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
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  await new Promise<void>((onJobSubmitted) => {
    jest.spyOn(Piscina.prototype, 'run').mockImplementationOnce(function (job, options) {
      onJobSubmitted();
      return this.run(job, options);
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
