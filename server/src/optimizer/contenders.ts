import { SLOTS, squadSize } from '@fba/core/rules/squad';
import { balancesDays, claimOf, flatPart } from './objectives';
import type { Candidate, Problem } from './problem';

/**
 * The candidates who can be needed for the `count` best lineups, slot by slot in falling order of
 * claim. One is dropped only if, in any lineup that holds him, `count` others who are no worse in
 * any respect could each legally take his place.
 */
export function contendersOf(problem: Problem, count: number): Candidate[] {
  const { rules, objective } = problem;
  const byDay = balancesDays(problem);
  const teammates = squadSize(rules) - rules.slots.coach - 1;
  const fullClubs = Math.floor(teammates / rules.maxPerClub);

  /** For a `rival` whose claim is no smaller. */
  const isNoWorse = (rival: Candidate, one: Candidate): boolean =>
    rival.tenths <= one.tenths &&
    flatPart(objective, rival) >= flatPart(objective, one) &&
    (one.added || !rival.added) &&
    (one.bought || !rival.bought) &&
    (one.moved || !rival.moved) &&
    (!byDay || rival.day === one.day);

  const contenders: Candidate[] = [];
  for (const slot of SLOTS) {
    // A club has no stand-in to offer when he is in the lineup already, or the club is full.
    const blocked = slot === 'coach' ? 0 : Math.min(teammates, rules.slots[slot] - 1 + fullClubs);
    const kept: Candidate[] = [];
    const isReplaceable = (one: Candidate): boolean => {
      const clubs: string[] = [];
      for (let index = kept.length - 1; index >= 0 && clubs.length < blocked + count; index--) {
        const rival = kept[index]!;
        if (isNoWorse(rival, one) && !clubs.includes(rival.teamId)) clubs.push(rival.teamId);
      }
      return clubs.length === blocked + count;
    };
    const ranked = problem.candidates
      .filter((one) => one.slot === slot)
      .sort(
        (a, b) =>
          claimOf(objective, b) - claimOf(objective, a) ||
          a.tenths - b.tenths ||
          (a.id < b.id ? -1 : 1),
      );
    for (const one of ranked) {
      if (one.forced || !isReplaceable(one)) kept.push(one);
    }
    contenders.push(...kept);
  }
  return contenders;
}
