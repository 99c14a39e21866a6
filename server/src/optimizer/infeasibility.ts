import { formatCount } from '@fba/core/format-count';
import { formatTenths } from '@fba/core/rules/money';
import { SLOTS, squadSize } from '@fba/core/rules/squad';
import { sumBy } from 'es-toolkit';
import type { Candidate, Problem } from './problem';
import { MIN_COST_SCORING } from './scoring';
import { findBestSquads } from './search';
import { createSearchSpace } from './search-space';

const getCost = (members: Candidate[]): number => sumBy(members, ({ tenths }) => tenths);

/** Returns a user-facing reason if slot counts or the forced cost alone prove infeasibility. */
export function findTrivialInfeasibility({
  rules,
  candidates,
  budget,
}: Problem): string | undefined {
  const forced = candidates.filter((candidate) => candidate.forced);
  for (const slot of SLOTS) {
    const slotCount = rules.slots[slot];
    const forcedCount = forced.filter((candidate) => candidate.slot === slot).length;
    if (forcedCount > slotCount) {
      return slot === 'coach'
        ? `A team has room for ${slotCount === 0 ? 'no' : 'one'} coach.`
        : `A team has room for ${formatCount(slotCount, slot)}, and you force in ${forcedCount}.`;
    }
    if (candidates.filter((candidate) => candidate.slot === slot).length < slotCount) {
      return `A team needs ${formatCount(slotCount, slot)}, and too few are left to choose from.`;
    }
  }
  if (getCost(forced) <= budget) return undefined;
  return `They alone cost ${formatTenths(getCost(forced))} credits, and your budget is ${formatTenths(budget)}.`;
}

/** The minimum lineup cost with the budget constraint removed; undefined if still infeasible. */
function findMinCost(problem: Problem): number | undefined {
  const budget = getCost(problem.candidates);
  const space = createSearchSpace({ ...problem, objective: 'points', budget }, 1);
  const [cheapest] = findBestSquads(space, MIN_COST_SCORING);
  return cheapest && getCost(cheapest.members);
}

/** Relaxes the constraints of an infeasible `problem` cumulatively, and names the decisive one. */
export function explainInfeasibility(problem: Problem): string {
  const { rules, budget, maxChanges, maxBought } = problem;
  const minCost = findMinCost(problem);
  if (minCost !== undefined) {
    return `The cheapest lineup within these limits costs ${formatTenths(minCost)} credits, and your budget is ${formatTenths(budget)}.`;
  }
  const size = squadSize(rules);
  const relaxations: [overrides: Partial<Problem>, reason: string][] = [
    [
      { maxChanges: size },
      `It takes more than the ${formatCount(maxChanges, 'change')} that this run may make.`,
    ],
    [
      { maxBought: size },
      `It takes more than the round’s ${formatCount(maxBought ?? size, 'trade')}, counted from your last fielded team.`,
    ],
    [
      { rules: { ...rules, maxPerClub: size } },
      `A team holds at most ${formatCount(rules.maxPerClub, 'player')} from one club.`,
    ],
  ];
  let relaxed = problem;
  for (const [overrides, reason] of relaxations) {
    relaxed = { ...relaxed, ...overrides };
    if (findMinCost(relaxed) !== undefined) return reason;
  }
  return 'The captain must be a starter whose game was not moved.';
}
