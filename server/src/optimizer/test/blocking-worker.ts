import work, { type Job } from '../worker';

/**
 * The real worker, except that a `consistency` job blocks its thread until it is terminated.
 *
 * @public The thread pool loads this module by path.
 */
export default function runJob(job: Job) {
  if (job.problem.objective === 'consistency') {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return work(job);
}
