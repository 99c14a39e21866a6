import type { Court } from './court';
import { countPositions, type Counts, type Member, type Roster } from './roster';
import type { Worth } from './worth';

/** The roles that go to players who have yet to play, and their worth. */
export interface Fill extends Court {
  worth: number;
}

/** Takes how many starters of each position stay, and whether the sixth man and the captain do. */
type Filler = (staying: Counts, sixthManStays: boolean, captainStays: boolean) => Fill;

const IMPOSSIBLE: Fill = {
  starters: [],
  sixthMan: undefined,
  captain: undefined,
  worth: -Infinity,
};

/**
 * Completes a court in the best way from those who have yet to play. Once the formation and the
 * captain are given, that is to start the best of each position and make the next best sixth man.
 */
export function createFiller(roster: Roster, { day, places, armbands }: Worth): Filler {
  const { formations, hasSixthMan, placeWeight, armbandWeight } = roster;
  const waiting = roster.members
    .filter((member) => member.day >= day)
    .sort((a, b) => places[b.index]! - places[a.index]! || a.index - b.index);
  const outranks = (a: Member, b: Member): boolean =>
    a.position === b.position && armbands[a.index]! >= armbands[b.index]!;
  const captains = waiting.filter((one) => waiting.find((other) => outranks(other, one)) === one);

  function fill(open: Counts, needsSixthMan: boolean, captain: Member | undefined): Fill {
    if (captain && open[captain.position]!-- < 1) return IMPOSSIBLE;
    const starters = captain ? [captain] : [];
    let sixthMan: Member | undefined;
    let total = captain ? places[captain.index]! : 0;
    for (let rank = 0; rank < waiting.length; rank++) {
      const member = waiting[rank]!;
      if (member === captain) continue;
      if (open[member.position]!-- > 0) starters.push(member);
      else if (needsSixthMan && !sixthMan) sixthMan = member;
      else continue;
      total += places[member.index]!;
    }
    if (needsSixthMan && !sixthMan) return IMPOSSIBLE;
    const bonus = captain ? armbandWeight * armbands[captain.index]! : 0;
    return { starters, sixthMan, captain, worth: placeWeight * total + bonus };
  }

  const [allGuards, allForwards, allCenters] = countPositions(waiting);
  return (staying, sixthManStays, captainStays) => {
    let best = IMPOSSIBLE;
    for (const formation of formations) {
      const guards = formation[0] - staying[0];
      const forwards = formation[1] - staying[1];
      const centers = formation[2] - staying[2];
      if (guards < 0 || forwards < 0 || centers < 0) continue;
      if (guards > allGuards || forwards > allForwards || centers > allCenters) continue;
      for (const captain of captainStays ? [undefined] : captains) {
        const found = fill([guards, forwards, centers], hasSixthMan && !sixthManStays, captain);
        if (found.worth > best.worth + 1e-9) best = found;
      }
    }
    return best;
  };
}
