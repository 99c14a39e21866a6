import { meanBy, sum } from 'es-toolkit';
import { onCourt, type Court } from './court';
import type { Member, Roster } from './roster';
import { outcomesOf } from './scenarios';

/**
 * What each role is worth to each player on the eve of one game day, in unweighted points. Before
 * the last day that is his expectation. Earlier it is more, since a poor score can still be replaced.
 */
export interface Worth {
  day: number;
  /** For a player who has scored this much. */
  ofPlace(score: number): number;
  ofArmband(score: number): number;
  /** By member, before the scores are in. */
  places: number[];
  armbands: number[];
  /** The score that is worth as much as a place for this player. */
  breakEven(member: Member): number;
}

const OUTCOMES = 31;
/** The logistic scale, in points, of the score that a place falls back on. */
const FALLBACK_SCALE = 2;
/** A role goes to a later player unless an earlier one makes at least this much more of it. */
const WORTH_THE_TROUBLE = 0.05;
/** Later players who wait in a role are ordered by their worth on the following day. */
const TIE_BREAK = 1e-3;
/** A moved game's player gets the armband only if no other starter can. */
const LAST_RESORT = -1000;

function lastDay({ members }: Roster, day: number): Worth {
  return {
    day,
    ofPlace: (score) => score,
    ofArmband: (score) => score,
    places: members.map(({ expected }) => expected),
    armbands: members.map(({ expected, moved }) => (moved ? LAST_RESORT : expected)),
    breakEven: ({ expected }) => expected,
  };
}

/** About what takes a place whose holder flops: the last to make the court among all the others. */
function fallbackScore({ members, formations, hasSixthMan }: Roster, next: Worth): number {
  const places = sum(formations[0] ?? []) + Number(hasSixthMan);
  const ranked = (scores: number[]): number[] => scores.sort((a, b) => b - a);
  const early = ranked(members.filter(({ day }) => day < next.day).map(({ expected }) => expected));
  const late = members.filter(({ day }) => day >= next.day).map(({ expected }) => expected);
  return Math.min(...ranked([...early.slice(0, places - 1), ...late]).slice(0, places));
}

function dayBefore(roster: Roster, next: Worth): Worth {
  const { members } = roster;
  const day = next.day - 1;
  const fallback = fallbackScore(roster, next);
  const nextCaptain = Math.max(...next.armbands.filter((_, index) => members[index]!.day > day));
  // The expected larger of a score and a logistic fallback.
  const ofPlace = (score: number): number =>
    Math.max(score, fallback) +
    FALLBACK_SCALE * Math.log1p(Math.exp(-Math.abs(score - fallback) / FALLBACK_SCALE));
  const ofArmband = (score: number): number => Math.max(score, nextCaptain);

  const byMember = (ofScore: (score: number) => number, tomorrow: number[]): number[] =>
    members.map((member) => {
      const later = tomorrow[member.index]!;
      if (member.day > day) return ofScore(-Infinity) + WORTH_THE_TROUBLE + TIE_BREAK * later;
      if (later === LAST_RESORT || (member.absent && member.day === day)) return Math.min(0, later);
      return meanBy(outcomesOf(member, OUTCOMES), ofScore);
    });
  const places = byMember(ofPlace, next.places);
  return {
    day,
    ofPlace,
    ofArmband,
    places,
    armbands: byMember(ofArmband, next.armbands),
    breakEven({ index }) {
      const worth = places[index]!;
      return worth + FALLBACK_SCALE * Math.log(-Math.expm1((fallback - worth) / FALLBACK_SCALE));
    },
  };
}

/** One for each remaining game day, worked out from the last day back. There is always a first. */
export function worthByDay(roster: Roster): [Worth, ...Worth[]] {
  const days: [Worth, ...Worth[]] = [lastDay(roster, Math.max(0, roster.days.length - 1))];
  while (days[0].day > 0) days.unshift(dayBefore(roster, days[0]));
  return days;
}

/** What a court's roles add to the total, given each member's figure for a place and the armband. */
export function weighCourt(
  { placeWeight, armbandWeight }: Roster,
  court: Court,
  { places, armbands }: Pick<Worth, 'places' | 'armbands'>,
): number {
  return (
    placeWeight * sum(onCourt(court).map(({ index }) => places[index]!)) +
    armbandWeight * (court.captain ? armbands[court.captain.index]! : 0)
  );
}
