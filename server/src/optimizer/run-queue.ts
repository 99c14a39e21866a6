import { Refused } from '@fba/core/api/refusals';
import { Semaphore } from 'es-toolkit';

interface QueueLimits {
  /** Runs that may hold the event loop, the database and the worker threads at once. */
  maxActiveCount: number;
  /** Active and waiting runs together. */
  maxTotalCount: number;
  /** For one run, its wait included. */
  timeoutMs: number;
}

/** `timeoutMs` is below the app's request timeout, so that the app receives the refusal. */
const LIMITS: QueueLimits = { maxActiveCount: 6, maxTotalCount: 200, timeoutMs: 8000 };

/** Calls `run` when it is its turn. `signal` aborts at the timeout. */
type EnqueueRun = <Result>(run: (signal: AbortSignal) => Promise<Result>) => Promise<Result>;

/**
 * Admission control for the Optimizer. On a saturated server its runs wait here, at no cost to the
 * reads and saves that must arrive before a deadline.
 */
export function createRunQueue(limits: QueueLimits = LIMITS): EnqueueRun {
  const semaphore = new Semaphore(limits.maxActiveCount);
  let totalCount = 0;

  return async (run) => {
    if (totalCount >= limits.maxTotalCount) {
      throw new Refused('busy', 'The Optimizer is busy. Try again in a moment.');
    }
    const signal = AbortSignal.timeout(limits.timeoutMs);
    totalCount++;
    await semaphore.acquire();
    try {
      signal.throwIfAborted();
      return await run(signal);
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new Refused(
        'busy',
        'The Optimizer ran out of time before it had an answer. Try again.',
      );
    } finally {
      semaphore.release();
      totalCount--;
    }
  };
}
