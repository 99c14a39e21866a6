import type { Selection } from '@fba/core/api/lineups';
import { modelOf } from './model';
import { arrange, pointsFloor } from './objectives';
import { forcedObstacle, limitObstacle } from './obstacles';
import type { Problem } from './problem';
import { search, type Found } from './search';

/** The best lineups, the best first, or in plain words why there is none. */
export type Solution = { lineups: [Selection, ...Selection[]] } | { obstacle: string };

function bestSquads(problem: Problem, count: number): Found[] {
  if (problem.objective !== 'budgetGain') return search(modelOf(problem, count), count);
  const [strongest] = bestSquads({ ...problem, objective: 'points' }, 1);
  return strongest ? search(modelOf(problem, count, pointsFloor(strongest.points)), count) : [];
}

/** Solves a problem exactly, for up to `count` lineups that differ in their members. */
export function solve(problem: Problem, count = 1): Solution {
  const obstacle = forcedObstacle(problem);
  if (obstacle) return { obstacle };
  const [best, ...others] = bestSquads(problem, count).map(({ members }) =>
    arrange(problem.rules, problem.objective, members),
  );
  return best ? { lineups: [best, ...others] } : { obstacle: limitObstacle(problem) };
}
