import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { clamp } from 'es-toolkit';
import { Piscina } from 'piscina';
import type { Solution } from './solve';
import type { Job } from './worker';

interface Pool {
  /** Starts the threads, which otherwise wait for the first job. */
  start(): void;
  /** If `signal` aborts, the job's thread is terminated and replaced. */
  run(job: Job, signal: AbortSignal): Promise<Solution[]>;
  close(): Promise<void>;
}

/** The worker lies beside this module: as TypeScript in the source, as JavaScript in the bundle. */
function startThreads(): Piscina<Job, Solution[]> {
  const extension = extname(import.meta.url);
  const threadCount = clamp(availableParallelism() - 1, 2, 4);
  return new Piscina({
    filename: new URL(`worker${extension}`, import.meta.url).href,
    execArgv:
      extension === '.ts' ? ['--require', createRequire(import.meta.url).resolve('tsx/cjs')] : [],
    minThreads: threadCount,
    maxThreads: threadCount,
    stricterFIFO: true,
  });
}

/** Searches on worker threads, so that no run holds up another request. */
export function createPool(): Pool {
  let threads: Piscina<Job, Solution[]> | undefined;
  const start = (): Piscina<Job, Solution[]> => (threads ??= startThreads());
  return {
    start,
    run: (job, signal) => start().run(job, { signal }),
    close: async () => threads?.destroy(),
  };
}
