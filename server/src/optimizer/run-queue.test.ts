import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { createRunQueue } from './run-queue';

let enqueueRun, finishActiveRun;

beforeEach(async () => {
  enqueueRun = createRunQueue({ maxActiveCount: 1, maxTotalCount: 2, timeoutMs: 60_000 });
  void enqueueRun(() => new Promise((resolve) => (finishActiveRun = resolve)));
  await waitForEventLoop();
});
afterEach(() => jest.restoreAllMocks());

test('a run starts only after the active one has finished', async () => {
  const run = jest.fn().mockResolvedValue('result');
  const result = enqueueRun(run);
  await waitForEventLoop();
  expect(run).not.toHaveBeenCalled();
  finishActiveRun();
  expect(await result).toBe('result');
});

test('a run that timed out while it waited is refused without starting', async () => {
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
  const run = jest.fn();
  const result = enqueueRun(run);
  finishActiveRun();
  await expect(result).rejects.toMatchObject({ code: 'busy' });
  expect(run).not.toHaveBeenCalled();
});

test('a failed run frees its slot', async () => {
  finishActiveRun();
  await expect(enqueueRun(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
  expect(await enqueueRun(async () => 'result')).toBe('result');
});
