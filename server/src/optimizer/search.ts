import { maxBy } from 'es-toolkit';
import { Bounds } from './bounds';
import { inSeat, type Case, type Item, type Model } from './model';
import { PriceFinder } from './prices';
import type { Candidate } from './problem';

export interface Found {
  members: Candidate[];
  /** The sum of points times seat weights. */
  points: number;
  merit: number;
  outlay: number;
}

/** These three only tune the speed. The first two are shares of the model's reach. */
const FIRST_DEPTH = 1e-4;
const TIGHT_ENOUGH = 1e-13;
const MOST_PRICINGS = 200;

const byScore = (a: Found, b: Found): number => b.merit - a.merit || a.outlay - b.outlay;

/**
 * The `count` best distinct squads, the best first; fewer if no more are valid.
 *
 * Each case holds a bound on the lineups that it has not shown yet. The case with the highest bound
 * does a step of work that lowers it, until no bound is high enough to enter the ranking.
 */
export function search({ items, cases, grain, reach }: Model, count: number): Found[] {
  if (!cases[0]) return [];
  const bounds = new Bounds(items, cases[0].seats.length);
  const { taking, from, stride } = bounds;
  let ranking: Found[] = [];
  /** The least score that enters the ranking. */
  let bar = -reach;

  function rank({ seats, penalty }: Case, lineup: Item[]): void {
    const members = lineup.map(({ candidate }) => candidate);
    const found = { members, points: 0, merit: -penalty, outlay: 0 };
    lineup.forEach(({ candidate, merit, outlay }, seat) => {
      found.points += candidate.points * seats[seat]!.weight;
      found.merit += inSeat(merit, seats[seat]!);
      found.outlay += outlay;
    });
    const twin = ranking.find((other) => other.members.every((one, at) => one === members[at]));
    if (twin && byScore(twin, found) <= 0) return;
    ranking = [...ranking.filter((other) => other !== twin), found].sort(byScore).slice(0, count);
    const last = ranking[count - 1];
    if (last) bar = last.merit - last.outlay + grain / 2 - reach * 2 ** -49;
  }

  /**
   * Ranks each valid lineup whose bound at these prices is `level` or more, depth first. Returns the
   * highest bound among the rest.
   */
  function dive(subject: Case, prices: number[], level: number): number {
    const { seats } = subject;
    const firsts = seats.map(({ slot }) => bounds.firstOf(slot));
    const left = [...subject.caps];
    const lineup: Item[] = [];
    let unseen = -Infinity;

    function fill(depth: number, after: number, bound: number, score: number): void {
      const seat = seats[depth];
      if (!seat) return score >= bar ? rank(subject, lineup) : undefined;
      const row = depth * stride;
      const start = Math.max(after, firsts[depth]!);
      const soFar = bound - from[row + start]!;
      for (let index = start; ; index++) {
        const needed = Math.max(level, bar);
        if (soFar + from[row + index]! < needed) {
          unseen = Math.max(unseen, soFar + from[row + index]!);
          return;
        }
        const item = items[index]!;
        const next = soFar + taking[row + index]!;
        if (next < needed) {
          unseen = Math.max(unseen, next);
        } else {
          let fits = true;
          for (const use of item.uses)
            fits = (left[use.resource]! -= inSeat(use, seat)) >= 0 && fits;
          lineup[depth] = item;
          if (fits)
            fill(depth + 1, index + 1, next, score + inSeat(item.merit, seat) - item.outlay);
          for (const use of item.uses) left[use.resource]! += inSeat(use, seat);
        }
        if (item.candidate.forced) return;
      }
    }

    fill(0, 0, bounds.price(subject, prices), -subject.penalty);
    return unseen;
  }

  /** The prices that last proved best for a case. They are a good first guess for the others. */
  let proven = cases[0].caps.map(() => 0);

  /** Works on a case, yielding ever lower bounds: first by better prices, then by deeper dives. */
  function* workOn(subject: Case): Generator<number, never> {
    let prices = proven;
    let bound = bounds.price(subject, prices);
    if (subject !== cases[0] || bound < bar) yield bound;

    const finder = new PriceFinder(subject, reach);
    bounds.price(subject, prices);
    for (let tries = 0; tries < MOST_PRICINGS; tries++) {
      finder.blend(bounds.best(subject));
      if (subject !== cases[0] || bound < bar) yield bound;
      const tried = bounds.price(subject, finder.prices);
      if (tried < bound) [bound, prices] = [tried, finder.prices];
      if (bound - finder.score <= TIGHT_ENOUGH * reach) break;
    }
    proven = prices;
    yield bound;

    const top = bound;
    for (let depth = FIRST_DEPTH * reach; ; depth = 1.5 * (top - bound)) {
      bound = dive(subject, prices, top - depth);
      yield bound;
    }
  }

  const open = cases.map((subject) => ({ bound: Infinity, work: workOn(subject) }));
  for (;;) {
    const highest = maxBy(open, ({ bound }) => bound)!;
    if (highest.bound < bar) return ranking;
    highest.bound = highest.work.next().value;
  }
}
