import type { Selection } from '@fba/core/api/lineups';
import { sumBy, uniq } from 'es-toolkit';
import { createResource } from './constraints';
import type { ScoredSquad } from './incumbents';
import { explainInfeasibility, findTrivialInfeasibility } from './infeasibility';
import { assignRoles, getMinPoints } from './objectives';
import type { Candidate, Problem } from './problem';
import { createSumScoring, createValueScoring } from './scoring';
import { findBestSquads } from './search';
import { addLowerBound, createSearchSpace, type SearchSpace } from './search-space';

/** The best lineups in descending order, or the user-facing reason that none is valid. */
export type Solution = { lineups: [Selection, ...Selection[]] } | { infeasibilityReason: string };

const getRise = ({ rise }: Candidate): number => rise;

const PRICE_RISE = createResource(getRise);
const WEIGHTED_POINTS = createResource(({ points }) => points, true);

const maximizeValue = (space: SearchSpace): ScoredSquad[] =>
  findBestSquads(space, createValueScoring(space));

/**
 * Three stages: maximize points; maximize the price rise subject to `minPoints`; then, for each of
 * the best rises, rank the squads with that rise by the tie-breaks.
 */
function maximizeBudgetGain(problem: Problem, resultCount: number): ScoredSquad[] {
  const [pointsOptimum] = maximizeValue(createSearchSpace({ ...problem, objective: 'points' }, 1));
  if (!pointsOptimum) return [];
  const minPoints = getMinPoints(pointsOptimum.weightedPoints);
  const space = createSearchSpace(problem, resultCount);
  const riseOptima = findBestSquads(
    addLowerBound(space, minPoints, WEIGHTED_POINTS),
    createSumScoring(getRise),
  );
  return uniq(riseOptima.map(({ value }) => value))
    .flatMap((rise) =>
      maximizeValue(addLowerBound(space, rise, PRICE_RISE)).filter(
        ({ members, weightedPoints }) =>
          weightedPoints >= minPoints && sumBy(members, getRise) === rise,
      ),
    )
    .slice(0, resultCount);
}

/** Solves `problem` exactly, for up to `resultCount` lineups with distinct member sets. */
export function solveProblem(problem: Problem, resultCount = 1): Solution {
  const infeasibilityReason = findTrivialInfeasibility(problem);
  if (infeasibilityReason) return { infeasibilityReason };
  const { rules, objective } = problem;
  const squads =
    objective === 'budgetGain'
      ? maximizeBudgetGain(problem, resultCount)
      : maximizeValue(createSearchSpace(problem, resultCount));
  const [best, ...others] = squads.map(({ members }) => assignRoles(rules, objective, members));
  return best
    ? { lineups: [best, ...others] }
    : { infeasibilityReason: explainInfeasibility(problem) };
}
