import type { SeasonRules } from '@fba/core/api/league';
import type { Selection } from '@fba/core/api/lineups';
import type { Objective } from '@fba/core/api/optimizer';
import { bestRoles } from '@fba/core/rules/roles';
import type { Candidate, Member, Problem } from './problem';

/** Turn balance: hundredths of a point off for each player between the fullest and emptiest day. */
export const TURN_PENALTY = 200;

/** Budget gain: the expected points to keep, which are within a tenth of the best's size. */
export const pointsFloor = (best: number): number => best - Math.floor(Math.abs(best) / 10);

/** The part of the objective that a role's weight multiplies. */
export function weightedPart(objective: Objective, { points, stdDev }: Member): number {
  if (objective === 'budgetGain') return 0;
  return objective === 'consistency' ? points - stdDev : points;
}

/** The part that is the same in any role. */
export const flatPart = (objective: Objective, { rise }: Candidate): number =>
  objective === 'budgetGain' ? rise : 0;

const ABOVE_ANY_POINTS = 1e6;

/** Of two members, the one with the larger claim gains more from a larger weight. */
export const claimOf = (objective: Objective, member: Member): number =>
  weightedPart(objective, member) * ABOVE_ANY_POINTS + member.points;

export const balancesDays = ({ objective, days }: Problem): boolean =>
  objective === 'turnBalance' && days > 1;

/** For breaking ties. With no earlier fielded team, changes to the base stand in for trades. */
export const isTrade = ({ maxBought }: Problem, { added, bought }: Candidate): boolean =>
  maxBought === null ? added : bought;

/** A squad in the roles that serve the objective best. */
export function arrange(
  rules: SeasonRules,
  objective: Objective,
  members: readonly Member[],
): Selection {
  const players = members.flatMap((member) => {
    const { id, slot, moved } = member;
    return slot === 'coach' ? [] : { id, position: slot, moved, value: claimOf(objective, member) };
  });
  return {
    playerIds: players.map(({ id }) => id),
    coachId: members.find(({ slot }) => slot === 'coach')?.id ?? null,
    ...bestRoles(rules, players),
  };
}
