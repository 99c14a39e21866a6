import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { Refused } from '@fba/core/api/refusals';
import { clamp } from 'es-toolkit';
import { Piscina } from 'piscina';
import type { Solution } from './solve';
import type { Job } from './worker';

interface PoolLimits {
  threads: number;
  /** Running and waiting together. */
  jobs: number;
  /** For one job, its wait included. */
  milliseconds: number;
}

const LIMITS: PoolLimits = {
  threads: clamp(availableParallelism() - 1, 2, 4),
  jobs: 200,
  milliseconds: 10_000,
};

interface Pool {
  /** Starts the threads, which otherwise wait for the first job. */
  start(): void;
  run(job: Job): Promise<Solution[]>;
  close(): Promise<void>;
}

/** The worker lies beside this module: as TypeScript in the source, as JavaScript in the bundle. */
function startThreads(threads: number): Piscina<Job, Solution[]> {
  const extension = extname(import.meta.url);
  return new Piscina({
    filename: new URL(`worker${extension}`, import.meta.url).href,
    execArgv:
      extension === '.ts' ? ['--require', createRequire(import.meta.url).resolve('tsx/cjs')] : [],
    minThreads: threads,
    maxThreads: threads,
    stricterFIFO: true,
  });
}

/** Searches on worker threads, so that no run holds up another request. */
export function createPool(limits: PoolLimits = LIMITS): Pool {
  let threads: Piscina<Job, Solution[]> | undefined;
  const start = (): Piscina<Job, Solution[]> => (threads ??= startThreads(limits.threads));
  // Counted here because piscina's `maxQueue` overlooks tasks that have an abort signal.
  let jobs = 0;

  return {
    start,
    async run(job) {
      if (jobs >= limits.jobs) {
        throw new Refused('busy', 'The Optimizer is busy. Try again in a moment.');
      }
      const signal = AbortSignal.timeout(limits.milliseconds);
      jobs++;
      try {
        return await start().run(job, { signal });
      } catch (error) {
        if (!signal.aborted) throw error;
        throw new Refused(
          'busy',
          'The Optimizer ran out of time before it had an answer. Try again.',
        );
      } finally {
        jobs--;
      }
    },
    close: async () => threads?.destroy(),
  };
}
