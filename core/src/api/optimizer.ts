import { type } from 'arktype';
import { EntityId, EntityIds } from './fields';
import { Selection } from './lineups';
import type { RouteTable } from './route';

const Objective = type("'points' | 'consistency' | 'turnBalance' | 'budgetGain'");
export type Objective = typeof Objective.infer;

const OptimizerRequest = type({
  objective: Objective,
  forceIn: EntityIds.default(() => []),
  forceOut: EntityIds.default(() => []),
  /** By default the last fielded team. */
  'base?': { playerIds: EntityIds, coachId: EntityId.or('null').default(null) },
  /** Only ever lowers the plan's own limit. */
  'maxChanges?': '0 <= number.integer <= 1000',
});
export type OptimizerRequest = typeof OptimizerRequest.infer;

const OptimizerResult = type({
  resultLineup: Selection,
  expectedPoints: 'number',
});
export type OptimizerResult = typeof OptimizerResult.infer;

export const optimizerRoutes = {
  runOptimizer: {
    method: 'POST',
    path: '/optimizer/run',
    access: 'pro',
    summary: 'The best lineup for the open round under an objective',
    input: OptimizerRequest,
    output: OptimizerResult,
  },
} as const satisfies RouteTable;
