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
  getConstantValue(candidate: Candidate): number;
  /** Multiplied by the role weight. */
  getValuePerWeight(candidate: Candidate): number;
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
 * Orders lexicographically: the problem's objective, expected points, fewer trades, lower cost.
 * One unit of each criterion is scaled above the whole range of the later ones.
 */
export function createObjectiveScoring(space: SearchSpace): Scoring {
  const { problem, candidates } = space;
  const { rules, objective, budget } = problem;
  const objectiveScale =
    2 * getMaxAbsolute(candidates, ({ points }) => points) * getTotalWeight(space) + 1;
  const riseScale = objective === 'budgetGain' ? objectiveScale : 0;
  const memberValueScale =
    objective === 'consistency' || hasTurnPenalty(problem) ? objectiveScale : 0;
  const tradeCost = budget + 1;
  // A power of two, so that sums of tie-break costs are exact.
  const resolution = 2 ** -Math.ceil(Math.log2((squadSize(rules) + 1) * tradeCost));
  return {
    getConstantValue: ({ rise }) => riseScale * rise,
    getValuePerWeight: (candidate) =>
      memberValueScale * getMemberValue(objective, candidate) + candidate.points,
    getTieBreakCost: (candidate) =>
      resolution * ((isTrade(problem, candidate) ? tradeCost : 0) + candidate.tenths),
    resolution,
    penaltyScale: memberValueScale * getWeightScale(rules),
  };
}

export const MIN_COST_SCORING: Scoring = {
  getConstantValue: ({ tenths }) => -tenths,
  getValuePerWeight: () => 0,
  getTieBreakCost: () => 0,
  resolution: 1,
  penaltyScale: 0,
};
