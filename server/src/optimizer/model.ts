import { squadSize } from '@fba/core/rules/squad';
import { combineConstraints, type CapacitySet, type Resource } from './constraints';
import type { Candidate } from './problem';
import type { Scoring } from './scoring';
import { getMaxAbsolute, getTotalWeight, type SearchSpace } from './search-space';
import type { WeightPattern } from './weight-patterns';

/** A linear function of the role weight. */
interface Term {
  constant: number;
  perWeight: number;
}

interface Usage extends Term {
  resourceIndex: number;
}

/** A candidate's coefficients in the objective and the constraints. */
export interface Item {
  candidate: Candidate;
  value: Term;
  tieBreakCost: number;
  /** Non-zero usages only. */
  usages: Usage[];
}

/**
 * The input of the search. A feasible lineup assigns `items`, in order, to one of `patterns`, and
 * stays within one of `capacitySets`. Its score is value minus tie-break cost minus penalty.
 */
export interface Model {
  resultCount: number;
  items: Item[];
  patterns: WeightPattern[];
  /** Penalties are in units of value. */
  capacitySets: CapacitySet[];
  resolution: number;
  /** An upper bound on the absolute value of any score. */
  maxMagnitude: number;
}

export const evaluateTerm = ({ constant, perWeight }: Term, weight: number): number =>
  constant + perWeight * weight;

function createItem(candidate: Candidate, scoring: Scoring, resources: Resource[]): Item {
  const usages: Usage[] = [];
  resources.forEach(({ getUsage, isWeighted }, resourceIndex) => {
    const usage = getUsage(candidate);
    if (usage === 0) return;
    usages.push({
      constant: isWeighted ? 0 : usage,
      perWeight: isWeighted ? usage : 0,
      resourceIndex,
    });
  });
  return {
    candidate,
    value: {
      constant: scoring.getConstantValue(candidate),
      perWeight: scoring.getValuePerWeight(candidate),
    },
    tieBreakCost: scoring.getTieBreakCost(candidate),
    usages,
  };
}

export function buildModel(space: SearchSpace, scoring: Scoring): Model {
  const { problem, resultCount, candidates, patterns } = space;
  const combined = combineConstraints(space.constraints);
  const capacitySets = combined.capacitySets.map(({ capacities, penalty }) => ({
    capacities,
    penalty: penalty * scoring.penaltyScale,
  }));
  const maxValue =
    squadSize(problem.rules) * getMaxAbsolute(candidates, scoring.getConstantValue) +
    getTotalWeight(space) * getMaxAbsolute(candidates, scoring.getValuePerWeight);
  const maxPenalty = getMaxAbsolute(capacitySets, ({ penalty }) => penalty);
  return {
    resultCount,
    items: candidates.map((candidate) => createItem(candidate, scoring, combined.resources)),
    patterns,
    capacitySets,
    resolution: scoring.resolution,
    maxMagnitude: maxValue + maxPenalty + 1,
  };
}
