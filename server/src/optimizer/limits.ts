import { squadSize } from '@fba/core/rules/squad';
import { groupBy, range } from 'es-toolkit';
import { balancesDays, TURN_PENALTY } from './objectives';
import type { Candidate, Problem } from './problem';

/** Something that members use up, such as credits or a club's places. No amount is negative. */
export interface Resource {
  amount(candidate: Candidate): number;
  /** The amount is multiplied by the role's weight. */
  weighted?: boolean;
}

/** A cap for each resource, and what keeping to these caps costs, in hundredths of a point. */
export interface Allowance {
  caps: number[];
  penalty: number;
}

/** A rule that holds when a lineup keeps to any one of its allowances. */
export interface Limit {
  resources: Resource[];
  allowances: Allowance[];
}

export const atMost = (cap: number, resource: Resource): Limit => ({
  resources: [resource],
  allowances: [{ caps: [cap], penalty: 0 }],
});

const countOf = (counts: (candidate: Candidate) => boolean): Resource => ({
  amount: (candidate) => (counts(candidate) ? 1 : 0),
});

const isPlayer = ({ slot }: Candidate): boolean => slot !== 'coach';

/** A team that a real transfer pushed over the limit may stay over it, if it adds nobody. */
function clubLimit(maxPerClub: number, teamId: string, players: Candidate[]): Limit {
  const inClub = (one: Candidate): boolean => one.teamId === teamId && isPlayer(one);
  const held = players.filter(({ bought }) => !bought).length;
  if (held <= maxPerClub) return atMost(maxPerClub, countOf(inClub));
  return {
    resources: [countOf(inClub), countOf((one) => inClub(one) && one.bought)],
    allowances: [
      { caps: [maxPerClub, maxPerClub], penalty: 0 },
      { caps: [held, 0], penalty: 0 },
    ],
  };
}

/**
 * Turn balance: an allowance for each pair of fewest and most players on a day that can occur.
 * At least `fewest` on a day is at most `size - fewest` off it.
 */
function dayLimit(days: number, size: number, players: Candidate[]): Limit {
  const dayless = players.filter(({ day }) => day < 0).length;
  const allowances: Allowance[] = [];
  for (let fewest = Math.floor(size / days); fewest >= 0; fewest--) {
    for (let most = fewest; most + fewest * (days - 1) <= size; most++) {
      if (fewest + most * (days - 1) + dayless < size) continue;
      const caps = range(days).flatMap(() => [most, size - fewest]);
      allowances.push({ caps, penalty: TURN_PENALTY * (most - fewest) });
    }
  }
  const resources = range(days).flatMap((day) => [
    countOf((one) => isPlayer(one) && one.day === day),
    countOf((one) => isPlayer(one) && one.day !== day),
  ]);
  return { resources, allowances };
}

/** The limits that a lineup of these contenders could break. */
export function limitsOf(problem: Problem, contenders: Candidate[]): Limit[] {
  const { rules, budget, maxChanges, vacancies, maxBought, days } = problem;
  const maxAdded = maxChanges + vacancies;
  const size = squadSize(rules);
  const players = contenders.filter(isPlayer);
  const limits = [atMost(budget, { amount: ({ tenths }) => tenths })];
  const added = countOf((one) => one.added);
  const bought = countOf((one) => one.bought);
  if (maxAdded < size) limits.push(atMost(maxAdded, added));
  if (maxBought !== null && maxBought < size) limits.push(atMost(maxBought, bought));
  for (const [teamId, club] of Object.entries(groupBy(players, (one) => one.teamId))) {
    if (club.length > rules.maxPerClub) limits.push(clubLimit(rules.maxPerClub, teamId, club));
  }
  if (balancesDays(problem)) limits.push(dayLimit(days, size - rules.slots.coach, players));
  return limits;
}

/** One limit that holds when all of these do. */
export const allOf = (limits: Limit[]): Limit =>
  limits.reduce((all, next) => ({
    resources: all.resources.concat(next.resources),
    allowances: all.allowances.flatMap(({ caps, penalty }) =>
      next.allowances.map((one) => ({
        caps: caps.concat(one.caps),
        penalty: penalty + one.penalty,
      })),
    ),
  }));
