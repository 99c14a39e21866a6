import type { SeasonRules } from '@fba/core/api/league';
import type { Selection } from '@fba/core/api/lineups';
import type { Objective } from '@fba/core/api/optimizer';
import { bestRoles } from '@fba/core/rules/roles';
import type { Candidate, Member, Problem } from './problem';

/** In hundredths of a point, per unit of (maximum − minimum) player count over the game days. */
export const TURN_PENALTY = 200;

/** Exceeds the difference between any two members' `points`. */
const SORT_KEY_SCALE = 2 ** 18;

export const hasTurnPenalty = ({ objective, days }: Problem): boolean =>
  objective === 'turnBalance' && days > 1;

/** The lower bound on points for `budgetGain`: `maxPoints` minus 10% of its absolute value. */
export const getMinPoints = (maxPoints: number): number =>
  maxPoints - Math.floor(Math.abs(maxPoints) / 10);

/** The per-member value that the role weight multiplies. */
export const getMemberValue = (objective: Objective, { points, stdDev }: Member): number =>
  objective === 'consistency' ? points - stdDev : points;

/** Orders by value, then by points. The member with the larger key takes the larger weight. */
export const getSortKey = (objective: Objective, member: Member): number =>
  getMemberValue(objective, member) * SORT_KEY_SCALE + member.points;

/** For tie-breaking. Without a previous fielded team, changes to the base count as trades. */
export const isTrade = ({ maxBought }: Problem, { added, bought }: Candidate): boolean =>
  maxBought === null ? added : bought;

/** Returns `members` in the roles that maximize `objective`. */
export function assignRoles(
  rules: SeasonRules,
  objective: Objective,
  members: readonly Member[],
): Selection {
  const players = members.flatMap((member) => {
    const { id, slot, moved } = member;
    return slot === 'coach'
      ? []
      : { id, position: slot, moved, value: getSortKey(objective, member) };
  });
  return {
    playerIds: players.map(({ id }) => id),
    coachId: members.find(({ slot }) => slot === 'coach')?.id ?? null,
    ...bestRoles(rules, players),
  };
}
