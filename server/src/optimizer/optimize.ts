import type { Tier } from '@fba/core/api/fields';
import type { Selection } from '@fba/core/api/lineups';
import type { OptimizerRequest } from '@fba/core/api/optimizer';
import { lineupsOf, pose, type Situation } from './pose';
import { solve } from './solve';

/** The best lineup for a request, found on the calling thread. Throws `Refused` if there is none. */
export function optimize(situation: Situation, tier: Tier, request: OptimizerRequest): Selection {
  return lineupsOf(solve(pose(situation, tier, request).problem))[0];
}
