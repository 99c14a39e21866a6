import { squadSize } from '@fba/core/rules/squad';
import { sumBy } from 'es-toolkit';
import { contendersOf } from './contenders';
import { allOf, atMost, limitsOf, type Resource } from './limits';
import { flatPart, isTrade, weightedPart } from './objectives';
import type { Candidate, Problem } from './problem';
import { fullWeight, seatingsOf, type Seat } from './seatings';

/** In a seat, this comes to `flat + perWeight × the seat's weight`. */
interface Quantity {
  flat: number;
  perWeight: number;
}

export const inSeat = ({ flat, perWeight }: Quantity, { weight }: Seat): number =>
  flat + perWeight * weight;

export interface Item {
  candidate: Candidate;
  /** The objective, and below it the expected points, as one whole number. */
  merit: Quantity;
  /** His trade, and below it his price, as a fraction. A lineup's fractions add up to less than 1. */
  outlay: number;
  uses: (Quantity & { resource: number })[];
}

/** One way to seat a squad, with one cap for each resource. Every valid lineup fits some case. */
export interface Case {
  seats: Seat[];
  caps: number[];
  /** Taken off the merit of each lineup of this case. */
  penalty: number;
}

/** What the search works on. A lineup's score is its merit less its outlay. */
export interface Model {
  /** Slot by slot, each in the order in which its seats are filled. */
  items: Item[];
  cases: Case[];
  /** The smallest difference between two scores. */
  grain: number;
  /** No score is further from 0. */
  reach: number;
}

function usesOf(candidate: Candidate, resources: Resource[]): Item['uses'] {
  const uses: Item['uses'] = [];
  resources.forEach(({ amount, weighted }, resource) => {
    const used = amount(candidate);
    if (used > 0)
      uses.push({ flat: weighted ? 0 : used, perWeight: weighted ? used : 0, resource });
  });
  return uses;
}

/**
 * The model for a problem's `count` best lineups. `floor` is the least that the sum of points times
 * seat weights may come to.
 */
export function modelOf(problem: Problem, count: number, floor?: number): Model {
  const { rules, objective } = problem;
  const contenders = contendersOf(problem, count);
  const largest = (figure: (one: Candidate) => number): number =>
    contenders.reduce((most, one) => Math.max(most, Math.abs(figure(one))), 0);
  const moved = contenders.filter((one) => one.moved);
  const seatings = seatingsOf(rules, (slot) => moved.filter((one) => one.slot === slot).length);
  const totalWeight = (seats: Seat[]): number => sumBy(seats, ({ weight }) => weight);
  const heaviest = Math.max(...seatings.map(totalWeight));
  const size = squadSize(rules);

  // Each step of the order of results outweighs all that the steps below it can add up to.
  const topPoints = largest(({ points }) => points);
  const lead = objective === 'points' ? 0 : 2 * topPoints * heaviest + 1;
  const tradeOutlay = problem.budget + 1;
  const grain = 2 ** -Math.ceil(Math.log2((size + 1) * tradeOutlay));
  const meritOf = (one: Candidate): Quantity => ({
    flat: lead * flatPart(objective, one),
    perWeight: lead * weightedPart(objective, one) + one.points,
  });

  const limit = allOf(limitsOf(problem, contenders));
  // A floor on the points is a cap on how far they fall short of the top player's.
  const shortfall: Resource = { amount: ({ points }) => topPoints - points, weighted: true };
  const limitFor = (weight: number): typeof limit =>
    floor === undefined ? limit : allOf([limit, atMost(topPoints * weight - floor, shortfall)]);

  const { resources } = limitFor(heaviest);
  const items = contenders.map((candidate) => ({
    candidate,
    merit: meritOf(candidate),
    outlay: ((isTrade(problem, candidate) ? tradeOutlay : 0) + candidate.tenths) * grain,
    uses: usesOf(candidate, resources),
  }));
  const perPoint = lead * fullWeight(rules);
  const cases = seatings.flatMap((seats) =>
    limitFor(totalWeight(seats)).allowances.map(({ caps, penalty }) => ({
      seats,
      caps,
      penalty: penalty * perPoint,
    })),
  );
  const reach =
    heaviest * largest((one) => meritOf(one).perWeight) +
    size * largest((one) => meritOf(one).flat) +
    cases.reduce((most, { penalty }) => Math.max(most, penalty), 0) +
    1;
  return { items, cases, grain, reach };
}
