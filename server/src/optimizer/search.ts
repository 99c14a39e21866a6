import { createGraphLoader } from './assignment-graph';
import { BranchSearch, type Branch } from './branch-search';
import { isSatisfied } from './constraints';
import { Incumbents, type ScoredSquad } from './incumbents';
import { buildModel, type Model } from './model';
import { optimizeMultipliers } from './multipliers';
import { Relaxation } from './relaxation';
import type { Scoring } from './scoring';
import type { SearchSpace } from './search-space';
import { TUNING } from './tuning';

/** One branch per capacity set and pattern of `model`, all with the same multipliers. */
function createBranches(relaxation: Relaxation, model: Model, maxNodeCount: number): Branch[] {
  const multipliers = optimizeMultipliers(relaxation, model);
  relaxation.setMultipliers(multipliers);
  const loadGraphs = createGraphLoader(relaxation, multipliers);
  const branches: Branch[] = [];
  for (const capacitySet of model.capacitySets) {
    const capacityBound = relaxation.getCapacityBound(capacitySet);
    for (const pattern of model.patterns) {
      const upperBound = capacityBound + relaxation.getPatternBound(pattern);
      branches.push({ pattern, capacitySet, multipliers, loadGraphs, upperBound, maxNodeCount });
    }
  }
  return branches;
}

/**
 * Iterative deepening: each pass enumerates the lineups above a score threshold, which starts just
 * below the largest bound and falls until it reaches the incumbents' cutoff. A branch that
 * exceeds its node limit under the shared multipliers restarts with multipliers of its own.
 */
function searchModel(model: Model): ScoredSquad[] {
  const relaxation = new Relaxation(model);
  const incumbents = new Incumbents(model);
  const branches = createBranches(relaxation, model, TUNING.maxNodesWithSharedMultipliers);
  const initialGap = Math.max(TUNING.initialGap * model.maxMagnitude, model.resolution);
  let threshold = Infinity;
  while (threshold > incumbents.cutoff) {
    const maxBound = branches.sort((a, b) => b.upperBound - a.upperBound)[0]!.upperBound;
    threshold = maxBound - Math.max(initialGap, TUNING.gapGrowthFactor * (maxBound - threshold));
    if (maxBound - threshold > TUNING.maxGap * model.maxMagnitude) threshold = -Infinity;
    for (const [index, branch] of branches.entries()) {
      if (branch.upperBound < Math.max(threshold, incumbents.cutoff)) break;
      if (new BranchSearch(branch, threshold, incumbents).enumerateLineups()) continue;
      const submodel = { ...model, patterns: [branch.pattern], capacitySets: [branch.capacitySet] };
      const reoptimized = createBranches(relaxation, submodel, Infinity)[0]!;
      branches[index] = reoptimized;
      new BranchSearch(reoptimized, threshold, incumbents).enumerateLineups();
    }
  }
  return incumbents.squads;
}

/** Returns the best `space.resultCount` feasible squads, or all of them if fewer, best first. */
export function findBestSquads(space: SearchSpace, scoring: Scoring): ScoredSquad[] {
  if (space.patterns.length === 0) return [];
  const squads = searchModel(buildModel(space, scoring));
  const violated = space.lazyConstraints.filter((constraint) =>
    squads.some(({ members }) => !isSatisfied(constraint, members)),
  );
  if (violated.length === 0) return squads;
  return findBestSquads({ ...space, constraints: [...space.constraints, ...violated] }, scoring);
}
