import { squadSize } from '@fba/core/rules/squad';
import { groupBy, range, sumBy } from 'es-toolkit';
import { hasTurnPenalty, TURN_PENALTY } from './objectives';
import type { Candidate, Problem } from './problem';

/** A quantity that members consume, such as credits or trades. Usage is never negative. */
export interface Resource {
  getUsage(candidate: Candidate): number;
  /** Whether the usage is multiplied by the role weight. */
  isWeighted: boolean;
}

/** One capacity per resource, and the objective penalty for using this set. */
export interface CapacitySet {
  capacities: number[];
  penalty: number;
}

/** A disjunction: satisfied when a lineup's usage is within any one of `capacitySets`. */
export interface Constraint {
  resources: Resource[];
  /** Penalties are in hundredths of a point. */
  capacitySets: CapacitySet[];
}

const createResource = (getUsage: Resource['getUsage']): Resource => ({
  getUsage,
  isWeighted: false,
});

const createCounter = (predicate: (candidate: Candidate) => boolean): Resource =>
  createResource((candidate) => (predicate(candidate) ? 1 : 0));

export const createUpperBound = (capacity: number, resource: Resource): Constraint => ({
  resources: [resource],
  capacitySets: [{ capacities: [capacity], penalty: 0 }],
});

const isPlayer = ({ slot }: Candidate): boolean => slot !== 'coach';

/** A club that a real transfer pushed over `maxPerClub` may stay over it if nobody is bought. */
function createClubConstraint(
  maxPerClub: number,
  teamId: string,
  players: Candidate[],
): Constraint {
  const total = createCounter((candidate) => candidate.teamId === teamId && isPlayer(candidate));
  const ownedCount = players.filter(({ bought }) => !bought).length;
  if (ownedCount <= maxPerClub) return createUpperBound(maxPerClub, total);
  const bought = createResource((candidate) => (candidate.bought ? total.getUsage(candidate) : 0));
  return {
    resources: [total, bought],
    capacitySets: [
      { capacities: [maxPerClub, maxPerClub], penalty: 0 },
      { capacities: [ownedCount, 0], penalty: 0 },
    ],
  };
}

/**
 * The turn penalty, as one capacity set per feasible (`min`, `max`) player count on a game day.
 * "At least `min` on a day" is expressed as "at most `playerCount - min` not on that day".
 */
function createDayConstraint({ rules, days }: Problem, candidates: Candidate[]): Constraint {
  const playerCount = squadSize(rules) - rules.slots.coach;
  const unscheduledCount = candidates.filter(isPlayer).filter(({ day }) => day < 0).length;
  const capacitySets: CapacitySet[] = [];
  for (let min = Math.floor(playerCount / days); min >= 0; min--) {
    for (let max = min; max + min * (days - 1) <= playerCount; max++) {
      if (min + max * (days - 1) + unscheduledCount < playerCount) continue;
      const capacities = range(2 * days).map((index) => (index < days ? max : playerCount - min));
      capacitySets.push({ capacities, penalty: TURN_PENALTY * (max - min) });
    }
  }
  const onDay = range(days).map((day) =>
    createCounter((candidate) => isPlayer(candidate) && candidate.day === day),
  );
  const offDay = range(days).map((day) =>
    createCounter((candidate) => isPlayer(candidate) && candidate.day !== day),
  );
  return { resources: [...onDay, ...offDay], capacitySets };
}

const getGcd = (a: number, b: number): number => (b === 0 ? a : getGcd(b, a % b));

/** The budget, change, trade and game-day constraints that `candidates` could violate. */
export function createConstraints(problem: Problem, candidates: Candidate[]): Constraint[] {
  const { rules, budget, maxChanges, vacancies, maxBought } = problem;
  const size = squadSize(rules);
  const maxAdded = maxChanges + vacancies;
  const baseTradeCount = candidates.filter(({ added, bought }) => bought && !added).length;
  // No lineup can spend `budget % priceStep`, which would otherwise loosen every bound.
  const priceStep = candidates.reduce((divisor, { tenths }) => getGcd(tenths, divisor), 0) || 1;
  const constraints = [
    createUpperBound(
      budget - (budget % priceStep),
      createResource(({ tenths }) => tenths),
    ),
  ];
  if (maxAdded < size)
    constraints.push(
      createUpperBound(
        maxAdded,
        createCounter(({ added }) => added),
      ),
    );
  if (maxBought !== null && maxBought < Math.min(size, baseTradeCount + maxAdded)) {
    constraints.push(
      createUpperBound(
        maxBought,
        createCounter(({ bought }) => bought),
      ),
    );
  }
  if (hasTurnPenalty(problem)) constraints.push(createDayConstraint(problem, candidates));
  return constraints;
}

/** One constraint for each club in which `candidates` could exceed `maxPerClub`. */
export function createClubConstraints({ rules }: Problem, candidates: Candidate[]): Constraint[] {
  return Object.entries(groupBy(candidates.filter(isPlayer), ({ teamId }) => teamId))
    .filter(([, players]) => players.length > rules.maxPerClub)
    .map(([teamId, players]) => createClubConstraint(rules.maxPerClub, teamId, players));
}

/** The constraint must have no weighted resource. */
export function isSatisfied(
  { resources, capacitySets }: Constraint,
  members: Candidate[],
): boolean {
  const usages = resources.map(({ getUsage }) => sumBy(members, getUsage));
  return capacitySets.some(({ capacities }) =>
    usages.every((usage, index) => usage <= capacities[index]!),
  );
}

/** The conjunction of `constraints`: the Cartesian product of their capacity sets. */
export const combineConstraints = (constraints: Constraint[]): Constraint =>
  constraints.reduce((combined, next) => ({
    resources: combined.resources.concat(next.resources),
    capacitySets: combined.capacitySets.flatMap((left) =>
      next.capacitySets.map((right) => ({
        capacities: left.capacities.concat(right.capacities),
        penalty: left.penalty + right.penalty,
      })),
    ),
  }));
