import { sumBy } from 'es-toolkit';
import {
  createClubConstraints,
  createConstraints,
  createUpperBound,
  type Constraint,
  type Resource,
} from './constraints';
import { removeDominated } from './dominance';
import type { Candidate, Problem } from './problem';
import { listWeightPatterns, type WeightPattern } from './weight-patterns';

/** The feasible lineups of a problem, independent of how they are scored. */
export interface SearchSpace {
  problem: Problem;
  /** The number of best squads to return. */
  resultCount: number;
  /** Grouped by slot, in descending sort key order. */
  candidates: Candidate[];
  patterns: WeightPattern[];
  constraints: Constraint[];
  /** Rarely binding, so each enters the model only after a result violates it. */
  lazyConstraints: Constraint[];
}

export function createSearchSpace(problem: Problem, resultCount: number): SearchSpace {
  const candidates = removeDominated(problem, resultCount);
  return {
    problem,
    resultCount,
    candidates,
    patterns: listWeightPatterns(problem.rules, candidates),
    constraints: createConstraints(problem, candidates),
    lazyConstraints: createClubConstraints(problem, candidates),
  };
}

/** Equal for all patterns, because all formations have the same number of starters. */
export const getTotalWeight = ({ patterns }: SearchSpace): number =>
  sumBy(patterns[0] ?? [], ({ weight }) => weight);

export const getMaxAbsolute = <Element>(
  elements: Element[],
  getValue: (element: Element) => number,
): number => elements.reduce((max, element) => Math.max(max, Math.abs(getValue(element))), 0);

/** Adds `sum(points × weight) >= minPoints`, as an upper bound on the shortfall from the maximum. */
export function requireMinPoints(space: SearchSpace, minPoints: number): SearchSpace {
  const maxPoints = getMaxAbsolute(space.candidates, ({ points }) => points);
  const shortfall: Resource = { getUsage: ({ points }) => maxPoints - points, isWeighted: true };
  const constraint = createUpperBound(maxPoints * getTotalWeight(space) - minPoints, shortfall);
  return { ...space, constraints: [...space.constraints, constraint] };
}
