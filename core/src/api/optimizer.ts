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

/** Both are of one position, or both coaches. */
const SuggestedTrade = type({
  /** Null for an empty slot from which nobody of the last fielded team was sold. */
  outId: 'string | null',
  inId: 'string',
  /** In expected points. A trade that pays for another has a negative gain. */
  gain: 'number',
  reason: 'string',
});
export type SuggestedTrade = typeof SuggestedTrade.infer;

const OptimizerResult = type({
  resultLineup: Selection,
  expectedPoints: 'number',
  round: 'number',
  /** The base, with sold members back in its empty slots, in its best roles for the objective. */
  baseExpectedPoints: 'number',
  /** In credits, as is `projectedBudget`, the sum of the lineup's price estimates. */
  creditsLeft: 'number',
  projectedBudget: 'number',
  /** The limit that applied. Filling an empty place is no change. */
  maxChanges: 'number',
  /** The largest gain first. The gains add up to `expectedPoints` less `baseExpectedPoints`. */
  trades: SuggestedTrade.array(),
});
export type OptimizerResult = typeof OptimizerResult.infer;

const OptimizerExtras = type({
  /**
   * The best result at each `maxChanges` from 1 (0 if the base has an empty slot) to the plan's
   * limit, whatever limit the request asks for. A limit with no valid lineup is left out, as is one
   * above the size of the base.
   */
  byTrades: OptimizerResult.array(),
  /** Up to three squads that come next after the request's own result, the best first. */
  alternatives: OptimizerResult.array(),
});
export type OptimizerExtras = typeof OptimizerExtras.infer;

export const optimizerRoutes = {
  runOptimizer: {
    method: 'POST',
    path: '/optimizer/run',
    access: 'pro',
    summary: 'The best lineup for the open round under an objective',
    input: OptimizerRequest,
    output: OptimizerResult,
  },
  optimizerExtras: {
    method: 'POST',
    path: '/optimizer/extras',
    access: 'pro',
    summary: 'For the same request: the best lineup at each number of trades, and the next best',
    input: OptimizerRequest,
    output: OptimizerExtras,
  },
} as const satisfies RouteTable;
