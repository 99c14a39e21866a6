import type { SeasonRules } from '../api/league';
import type { Selection } from '../api/lineups';
import { roleOf } from '../rules/roles';
import { countPositions, type Member, type Roster } from './roster';

/** Who holds a role; everyone else is on the bench. A part of a court leaves some roles open. */
export interface Court {
  starters: Member[];
  sixthMan: Member | undefined;
  captain: Member | undefined;
}

export function readCourt(rules: SeasonRules, { members }: Roster, selection: Selection): Court {
  const starters = members.filter(({ id }) => roleOf(rules, selection, id) === 'starter');
  return {
    starters,
    sixthMan: members.find(({ id }) => roleOf(rules, selection, id) === 'sixthMan'),
    captain: starters.find(({ id }) => id === selection.captainId),
  };
}

export const onCourt = ({ starters, sixthMan }: Court): Member[] =>
  sixthMan ? [...starters, sixthMan] : starters;

export const benchOf = ({ members }: Roster, { starters, sixthMan }: Court): Member[] =>
  members.filter((member) => member !== sixthMan && !starters.includes(member));

export function writeCourt({ playerIds, coachId }: Selection, court: Court): Selection {
  const playing = onCourt(court).map(({ id }) => id);
  return {
    playerIds,
    coachId,
    captainId: court.captain?.id ?? null,
    benchIds: playerIds.filter((id) => !playing.includes(id)),
    sixthManId: court.sixthMan?.id ?? null,
  };
}

/** The part of a court that has played before `day`. */
export const playedBefore = ({ starters, sixthMan, captain }: Court, day: number): Court => ({
  starters: starters.filter((starter) => starter.day < day),
  sixthMan: sixthMan && sixthMan.day < day ? sixthMan : undefined,
  captain: captain && captain.day < day ? captain : undefined,
});

/**
 * Whether the game lets `from` become `to` on the eve of `day`. The result must be a valid court,
 * and whoever has played can keep his role or lose it, but not take another.
 */
export function isLegal(roster: Roster, from: Court, to: Court, day: number): boolean {
  const [guards, forwards, centers] = countPositions(to.starters);
  const { starters, sixthMan, captain } = playedBefore(to, day);
  return (
    roster.formations.some((f) => f[0] === guards && f[1] === forwards && f[2] === centers) &&
    roster.hasSixthMan === (to.sixthMan !== undefined) &&
    to.starters.some((starter) => starter === to.captain) &&
    starters.every((starter) => from.starters.includes(starter)) &&
    (!sixthMan || sixthMan === from.sixthMan) &&
    (!captain || captain === from.captain)
  );
}

/** The court after two players take each other's roles, the armband included. */
export function exchange({ starters, sixthMan, captain }: Court, a: Member, b: Member): Court {
  const other = (member: Member): Member => (member === a ? b : member === b ? a : member);
  return {
    starters: starters.map(other),
    sixthMan: sixthMan && other(sixthMan),
    captain: captain && other(captain),
  };
}

/** How many roles have a new holder. */
export const countChanges = (from: Court, to: Court): number =>
  to.starters.filter((starter) => !from.starters.includes(starter)).length +
  Number(to.sixthMan !== from.sixthMan) +
  Number(to.captain !== from.captain);

/** Equal for courts in which those who play before `day` have the same roles. */
export function signature({ starters, sixthMan, captain }: Court, day: number): number {
  let key = 0;
  for (let n = 0; n < starters.length; n++) {
    if (starters[n]!.day < day) key += 2 ** starters[n]!.index;
  }
  key = key * 64 + (sixthMan && sixthMan.day < day ? sixthMan.index + 1 : 0);
  return key * 64 + (captain && captain.day < day ? captain.index + 1 : 0);
}
