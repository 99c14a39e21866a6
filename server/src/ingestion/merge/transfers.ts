import { clubAt } from '../../season/clubs';
import { warn, type Place } from '../report';
import { careerIn, sightingsOf, type Draft, type Member } from './draft';
import type { Match } from './matching';

/** Moves a player or coach to another club from `round` on, and says so in the report. */
export function transfer(
  draft: Draft,
  member: Member,
  teamId: string,
  round: number,
  place: Place,
): void {
  const move = `${member.name} moves from ${member.teamId} to ${teamId}, from round ${round}.`;
  warn(draft.report, place, move);
  draft.members.set(member.id, { ...member, teamId, clubSince: round });
  const prices = draft.prices.get(member.id) ?? [];
  draft.prices.set(
    member.id,
    prices.map((price) => (price.round >= round ? { ...price, teamId } : price)),
  );
}

/**
 * The club that a row's price or stat line belongs to. A row that is the newest word on him moves
 * him there. Lists without ids often show someone under an earlier or later club, so they are
 * believed only when they name a club that he has never had.
 */
export function clubOfRow(
  draft: Draft,
  { member: matched, byId, club }: Match,
  round: number,
  place: () => Place,
): string {
  // An earlier row of the same file may have moved him.
  const member = draft.members.get(matched.id) ?? matched;
  if (byId && club === member.teamId) return club;
  const career = careerIn(draft, member);
  const known = clubAt(career, round) ?? member.teamId;
  if (club === undefined || club === known) return known;

  const isNewest =
    round >= (member.clubSince ?? 0) &&
    sightingsOf(draft, member.id).every((seen) => seen.round <= round);
  const moves =
    isNewest &&
    !draft.rostered.has(member.id) &&
    (byId || career.every(({ teamId }) => teamId !== club));
  if (moves) transfer(draft, member, club, round, place());
  return moves || byId || (isNewest && club === member.teamId) ? club : known;
}
