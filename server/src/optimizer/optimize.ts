import type { Tier } from '@fba/core/api/fields';
import type { Selection } from '@fba/core/api/lineups';
import type { OptimizerRequest } from '@fba/core/api/optimizer';
import { getLineups, pose, type Situation } from './pose';
import { solveProblem } from './solve';

/** The best lineup for a request, found on the calling thread. Throws `Refused` if there is none. */
export function optimize(situation: Situation, tier: Tier, request: OptimizerRequest): Selection {
  return getLineups(solveProblem(pose(situation, tier, request).problem))[0];
}
