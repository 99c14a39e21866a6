import { maxBy, meanBy, memoize, uniqBy } from 'es-toolkit';
import { createBreak, type Break, type Choice } from './break';
import { benchOf, countChanges, exchange, isLegal, onCourt, signature, type Court } from './court';
import type { Roster } from './roster';
import { COARSE, FINE, scenariosOf, type Lattice } from './scenarios';
import { weighCourt, worthByDay } from './worth';

/** How many of a court's neighbours are played out, the most promising first. */
const SHORTLIST = 6;
/** A neighbour whose estimate is this many points behind is not worth playing out. */
const HOPELESS = 1.5;
/** Among courts of equal value the one with fewer changes wins. It is below any real difference. */
const COST_OF_A_CHANGE = 1e-5;
/** Outweighs the changes that bench an absent player now, although a later break could do it too. */
const COST_OF_AN_ABSENTEE = 10 * COST_OF_A_CHANGE;

export interface Search {
  /** One before each remaining game day. */
  breaks: Break[];
  /** The best court that `current` may become before the next game day, if any is legal. */
  bestCourt(current: Court): Court | undefined;
  /** What the best moves of later breaks add to a court's expected points. */
  laterGain(court: Court): number;
}

const countAbsentees = (court: Court): number =>
  onCourt(court).filter(({ absent }) => absent).length;

const varyCaptain = (court: Court): Court[] =>
  court.starters.map((captain) => ({ ...court, captain }));

/** Every court that is one role exchange away from `court`, legal or not. */
function listNeighbors(roster: Roster, court: Court): Court[] {
  const { starters, sixthMan, captain } = court;
  const benchSwaps = benchOf(roster, court).flatMap((reserve) =>
    onCourt(court).map((player) => exchange(court, player, reserve)),
  );
  const sixthManSwaps = sixthMan
    ? starters.map((starter) => exchange(court, starter, sixthMan))
    : [];
  return [
    ...varyCaptain(court),
    ...[...benchSwaps, ...sixthManSwaps].flatMap((swapped) =>
      swapped.captain === captain ? swapped : varyCaptain(swapped),
    ),
    // Promoting the sixth man may pay off only if he also becomes captain.
    ...sixthManSwaps.map((swapped) => ({ ...swapped, captain: sixthMan })),
  ];
}

/**
 * With one game day left, a break's answer is exact. With more, it is a first guess: that court and
 * its neighbours are played out through the later breaks in many scenarios, and the best is kept
 * until no neighbour beats it.
 */
export function createSearch(roster: Roster): Search {
  const { members } = roster;
  const breaks = worthByDay(roster).map((worth) => createBreak(roster, worth));
  const [now, next, ...later] = breaks as [Break, ...Break[]];
  const expectations = {
    places: members.map(({ expected }) => expected),
    armbands: members.map(({ expected, moved }) => (moved ? 0 : expected)),
  };
  const withoutMoves = (court: Court): number => weighCourt(roster, court, expectations);

  function playOut(first: Choice, scores: number[]): number {
    let choice = first;
    // A legal court can always stay as it is, so each break has an answer.
    for (let n = 0; n < later.length; n++) choice = later[n]!.choiceFor(choice.bestCourt(scores)!);
    return choice.bestWorth(scores);
  }

  function withMoves(lattice: Lattice): (court: Court) => number {
    if (!next) return withoutMoves;
    const scenarios = scenariosOf(members, lattice);
    const value = (court: Court): number => {
      const first = next.choiceFor(court);
      return meanBy(scenarios, (scores) => playOut(first, scores));
    };
    return memoize(value, { getCacheKey: (court: Court) => signature(court, 1) });
  }
  const roughly = withMoves(COARSE);
  const closely = withMoves(FINE);

  function shortlist(court: Court, rivals: Court[]): Court[] {
    if (!next) return [];
    const estimate = (one: Court): number => weighCourt(roster, one, now.worth);
    const floor = estimate(court) - HOPELESS;
    const ranked = rivals
      .map((rival) => ({ rival, worth: estimate(rival) }))
      // A court that can still be had after the day's scores is no better for being taken now.
      .filter(({ rival, worth }) => worth > floor && !isLegal(roster, court, rival, 1))
      .sort((a, b) => b.worth - a.worth)
      .map(({ rival }) => rival);
    return uniqBy(ranked, (rival) => signature(rival, 1)).slice(0, SHORTLIST);
  }

  /** A guess can't see that its formation shuts a later player out, so each formation gets its own. */
  function otherFormations(current: Court): Court[] {
    if (!next || roster.formations.length === 1) return [];
    return roster.formations.flatMap((formation) => {
      const confined = createBreak({ ...roster, formations: [formation] }, now.worth);
      return confined.choiceFor(current).bestCourt(expectations.places) ?? [];
    });
  }

  function bestCourt(current: Court): Court | undefined {
    const guess = now.choiceFor(current).bestCourt(expectations.places);
    if (!guess) return undefined;
    const value = (court: Court): number =>
      roughly(court) -
      COST_OF_A_CHANGE * countChanges(current, court) -
      COST_OF_AN_ABSENTEE * countAbsentees(court);
    for (let best = maxBy([guess, ...otherFormations(current)], value) ?? guess; ;) {
      const rivals = [current, ...listNeighbors(roster, best)].filter((rival) =>
        isLegal(roster, current, rival, 0),
      );
      const changes = countChanges(current, best);
      const simpler = rivals.filter((rival) => countChanges(current, rival) < changes);
      const winner = maxBy([...simpler, ...shortlist(best, rivals)], value);
      if (!winner || value(winner) <= value(best) + COST_OF_A_CHANGE / 2) return best;
      best = winner;
    }
  }

  return {
    breaks,
    bestCourt,
    laterGain: (court) => Math.max(0, closely(court) - withoutMoves(court)),
  };
}
