import { counted } from '@fba/core/rules/lineup';
import { formatTenths } from '@fba/core/rules/money';
import { SLOTS, squadSize } from '@fba/core/rules/squad';
import { sumBy } from 'es-toolkit';
import { modelOf } from './model';
import type { Candidate, Problem } from './problem';
import { search } from './search';

const costOf = (members: Candidate[]): number => sumBy(members, ({ tenths }) => tenths);

/** Why no lineup is valid, where counting the forced and the remaining candidates shows it. */
export function forcedObstacle({ rules, candidates, budget }: Problem): string | undefined {
  const forced = candidates.filter((one) => one.forced);
  for (const slot of SLOTS) {
    const room = rules.slots[slot];
    const wanted = forced.filter((one) => one.slot === slot).length;
    if (wanted > room) {
      return slot === 'coach'
        ? `A team has room for ${room === 0 ? 'no' : 'one'} coach.`
        : `A team has room for ${counted(room, slot)}, and you force in ${wanted}.`;
    }
    if (sumBy(candidates, (one) => Number(one.slot === slot)) < room) {
      return `A team needs ${counted(room, slot)}, and too few are left to choose from.`;
    }
  }
  if (costOf(forced) <= budget) return undefined;
  return `They alone cost ${formatTenths(costOf(forced))} credits, and your budget is ${formatTenths(budget)}.`;
}

/** What the cheapest lineup costs that keeps every rule but the budget, if there is one. */
function leastCost(problem: Problem): number | undefined {
  const model = modelOf(
    {
      ...problem,
      objective: 'budgetGain',
      candidates: problem.candidates.map((one) => ({ ...one, points: 0, rise: -one.tenths })),
      budget: costOf(problem.candidates),
    },
    1,
  );
  const [cheapest] = search(model, 1);
  return cheapest && costOf(cheapest.members);
}

/** Names what stops a problem that has no valid lineup, by lifting its limits one after another. */
export function limitObstacle(problem: Problem): string {
  const { rules, budget, maxChanges, maxBought } = problem;
  const cost = leastCost(problem);
  if (cost !== undefined) {
    return `The cheapest lineup within these limits costs ${formatTenths(cost)} credits, and your budget is ${formatTenths(budget)}.`;
  }
  const size = squadSize(rules);
  const liftings: [lifted: Partial<Problem>, obstacle: string][] = [
    [
      { maxChanges: size },
      `It takes more than the ${counted(maxChanges, 'change')} that this run may make.`,
    ],
    [
      { maxBought: size },
      `It takes more than the round’s ${counted(maxBought ?? size, 'trade')}, counted from your last fielded team.`,
    ],
    [
      { rules: { ...rules, maxPerClub: size } },
      `A team holds at most ${counted(rules.maxPerClub, 'player')} from one club.`,
    ],
  ];
  let looser = problem;
  for (const [lifted, obstacle] of liftings) {
    looser = { ...looser, ...lifted };
    if (leastCost(looser) !== undefined) return obstacle;
  }
  return 'The captain must be a starter whose game was not moved.';
}
