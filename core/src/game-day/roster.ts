import { uniq } from 'es-toolkit';
import type { Projection } from '../api/forecasts';
import type { SeasonRules } from '../api/league';
import type { Selection } from '../api/lineups';
import type { Market } from '../rules/almanac';
import type { Projections } from '../rules/outlook';
import { parseFormation } from '../rules/roles';
import { POSITIONS } from '../rules/squad';

/** The points of those who have played. Null: he has played, and his score was not typed. */
export type TypedScores = ReadonlyMap<string, number | null>;

/** A count for each of `POSITIONS`. */
export type Counts = [guards: number, forwards: number, centers: number];

const PLAYED = -1;

export interface Member {
  id: string;
  /** His place in the roster, and in every list of scores. */
  index: number;
  /** An index into `POSITIONS`. */
  position: number;
  /** 0 for the next game day, 1 for the one after; negative once he has played. */
  day: number;
  /** His score if it is known, or else its expectation. */
  expected: number;
  moved: boolean;
  /** He is out, or his club has no game. */
  absent: boolean;
  /** Present while his score is uncertain and will be seen before a later game day. */
  pending: Projection | undefined;
}

/** One team's players at one moment of a round, with what the rules make of their roles. */
export interface Roster {
  members: Member[];
  /** The dates on which someone is still to play. */
  days: string[];
  /** Without a bench, the whole team is the one formation. */
  formations: Counts[];
  hasSixthMan: boolean;
  /** What a place on court adds to a player's weight, and what the armband adds to that. */
  placeWeight: number;
  armbandWeight: number;
}

export function countPositions(members: readonly Member[]): Counts {
  const counts: Counts = [0, 0, 0];
  for (const { position } of members) counts[position]!++;
  return counts;
}

/**
 * The roster before the deadline, or with `scores` after it; undefined if a player is not on the
 * market. It does not depend on the selection's roles or order.
 *
 * A day is over once anyone of that day or a later one has played. A moved game's or an idle club's
 * score is settled at the deadline, so from then on that player counts as having played. Someone
 * whose day is unknown can take any role now, but no later move relies on him.
 */
export function readRoster(
  rules: SeasonRules,
  market: Market,
  projections: Projections,
  { playerIds }: Selection,
  scores?: TypedScores,
): Roster | undefined {
  const dateOf = (id: string): string => projections.get(id)?.gameDay ?? '';
  const isOver = (date: string): boolean =>
    playerIds.some((id) => scores?.has(id) && dateOf(id) >= date);
  const ids = uniq(playerIds).sort((a, b) => (dateOf(a) + a < dateOf(b) + b ? -1 : 1));
  const days = uniq(ids.map(dateOf)).filter((date) => date && !isOver(date));

  const members = ids.map((id, index): Member => {
    const projection = projections.get(id);
    const date = dateOf(id);
    const settled = scores && (scores.has(id) || projection?.fixture !== 'scheduled');
    const day = settled || (date && isOver(date)) ? PLAYED : Math.max(0, days.indexOf(date));
    const moved = projection?.fixture === 'moved';
    return {
      id,
      index,
      position: POSITIONS.findIndex((position) => position === market.get(id)?.slot),
      day,
      expected: scores?.get(id) ?? projection?.expectedPoints ?? 0,
      moved,
      absent: !moved && (projection?.fixture === 'none' || !projection?.playProbability),
      pending: date && day !== PLAYED && day < days.length - 1 ? projection : undefined,
    };
  });
  if (members.some(({ position }) => position < 0)) return undefined;

  const formations = rules.bench?.formations
    .map(parseFormation)
    .map(({ guard, forward, center }): Counts => [guard, forward, center]) ?? [
    countPositions(members),
  ];
  return {
    members,
    days,
    formations,
    hasSixthMan: formations.some(([g, f, c]) => g + f + c < members.length),
    placeWeight: rules.bench ? 1 - rules.bench.multiplier : 0,
    armbandWeight: rules.captainMultiplier - 1,
  };
}
