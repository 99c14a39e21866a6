import type { Problem } from './problem';
import { solveProblem, type Solution } from './solve';

/** A problem, and the limits at which to solve it. Its candidates cross to the worker only once. */
export interface Job {
  problem: Problem;
  variants: { maxChanges: number; count: number }[];
}

export default function work({ problem, variants }: Job): Solution[] {
  return variants.map(({ maxChanges, count }) => solveProblem({ ...problem, maxChanges }, count));
}
