import { squadSize } from '@fba/core/rules/squad';
import { getMemberValue, hasTurnPenalty, isTrade } from './objectives';
import type { Candidate } from './problem';
import { getMaxAbsolute, getTotalWeight, type SearchSpace } from './search-space';
import { getWeightScale } from './weight-patterns';

/** The number `value - tieBreakCost`, stored in two parts so that comparisons are exact. */
export interface Score {
  /** An integer. */
  value: number;
  /** Sums to less than 1 over a lineup. */
  tieBreakCost: number;
}

/** An objective function, as per-candidate terms. */
export interface Scoring {
  getValue(candidate: Candidate): number;
  /** Whether the value is multiplied by the role weight. */
  isWeighted: boolean;
  getTieBreakCost(candidate: Candidate): number;
  /** The smallest possible difference between two unequal scores. */
  resolution: number;
  /** Converts a penalty from hundredths of a point to units of `value`. */
  penaltyScale: number;
}

/** Sorts in descending score order. */
export const compareScores = (a: Score, b: Score): number =>
  b.value - a.value || a.tieBreakCost - b.tieBreakCost;

/**
 * Orders lexicographically: weighted member value minus penalty, expected points, fewer trades,
 * lower cost. One unit of each criterion is scaled above the whole range of the later ones.
 */
export function createValueScoring(space: SearchSpace): Scoring {
  const { problem, candidates } = space;
  const { rules, objective, budget } = problem;
  const differsFromPoints = objective === 'consistency' || hasTurnPenalty(problem);
  const pointsRange =
    2 * getMaxAbsolute(candidates, ({ points }) => points) * getTotalWeight(space);
  const valueScale = differsFromPoints ? pointsRange + 1 : 0;
  const tradeCost = budget + 1;
  // A power of two, so that sums of tie-break costs are exact.
  const resolution = 2 ** -Math.ceil(Math.log2((squadSize(rules) + 1) * tradeCost));
  return {
    getValue: (candidate) => valueScale * getMemberValue(objective, candidate) + candidate.points,
    isWeighted: true,
    getTieBreakCost: (candidate) =>
      resolution * ((isTrade(problem, candidate) ? tradeCost : 0) + candidate.tenths),
    resolution,
    penaltyScale: valueScale * getWeightScale(rules),
  };
}

/** Orders by the unweighted sum of the integer `getValue`, with no tie-break. */
export const createSumScoring = (getValue: Scoring['getValue']): Scoring => ({
  getValue,
  isWeighted: false,
  getTieBreakCost: () => 0,
  resolution: 1,
  penaltyScale: 0,
});
