import type { Selection } from '@fba/core/api/lineups';
import type { ScoredSquad } from './incumbents';
import { explainInfeasibility, findTrivialInfeasibility } from './infeasibility';
import { assignRoles, getMinPoints } from './objectives';
import type { Problem } from './problem';
import { createObjectiveScoring } from './scoring';
import { findBestSquads } from './search';
import { createSearchSpace, requireMinPoints, type SearchSpace } from './search-space';

/** The best lineups in descending order, or the user-facing reason that none is valid. */
export type Solution = { lineups: [Selection, ...Selection[]] } | { infeasibilityReason: string };

const maximizeObjective = (space: SearchSpace): ScoredSquad[] =>
  findBestSquads(space, createObjectiveScoring(space));

/** Two stages: maximize points, then maximize the price rise subject to a lower bound on points. */
function maximizeBudgetGain(problem: Problem, resultCount: number): ScoredSquad[] {
  const pointsSpace = createSearchSpace({ ...problem, objective: 'points' }, resultCount);
  const pointsSquads = maximizeObjective(pointsSpace);
  if (!pointsSquads[0]) return [];
  const minPoints = getMinPoints(pointsSquads[0].weightedPoints);
  // A search for more squads than are feasible has no cutoff, and so prunes nothing by score.
  const squadCount = pointsSquads.filter((squad) => squad.weightedPoints >= minPoints).length;
  return maximizeObjective(requireMinPoints(createSearchSpace(problem, squadCount), minPoints));
}

/** Solves `problem` exactly, for up to `resultCount` lineups with distinct member sets. */
export function solveProblem(problem: Problem, resultCount = 1): Solution {
  const infeasibilityReason = findTrivialInfeasibility(problem);
  if (infeasibilityReason) return { infeasibilityReason };
  const { rules, objective } = problem;
  const squads =
    objective === 'budgetGain'
      ? maximizeBudgetGain(problem, resultCount)
      : maximizeObjective(createSearchSpace(problem, resultCount));
  const [best, ...others] = squads.map(({ members }) => assignRoles(rules, objective, members));
  return best
    ? { lineups: [best, ...others] }
    : { infeasibilityReason: explainInfeasibility(problem) };
}
