import { SLOTS, squadSize, type Slot } from '@fba/core/rules/squad';
import { countBy } from 'es-toolkit';
import { getSortKey, hasTurnPenalty } from './objectives';
import type { Candidate, Problem } from './problem';

/** An upper bound on the clubs that a lineup fills to `maxPerClub`, one added player excluded. */
function getMaxFullClubCount({ rules, candidates, maxChanges, vacancies }: Problem): number {
  const basePlayers = candidates.filter(({ added, slot }) => !added && slot !== 'coach');
  const maxClubSize = Math.max(0, ...Object.values(countBy(basePlayers, ({ teamId }) => teamId)));
  if (maxClubSize + maxChanges + vacancies <= rules.maxPerClub) return 0;
  return Math.floor((squadSize(rules) - rules.slots.coach - 1) / rules.maxPerClub);
}

/**
 * Whether `predecessors` from `minClubCount` distinct clubs are no worse than `candidate` in any
 * attribute. Each predecessor's sort key must be at least that of `candidate`.
 */
function isDominated(
  problem: Problem,
  candidate: Candidate,
  predecessors: Candidate[],
  minClubCount: number,
): boolean {
  const comparesRise = problem.objective === 'budgetGain';
  const comparesDay = hasTurnPenalty(problem);
  const teamIds: string[] = [];
  for (let index = predecessors.length - 1; index >= 0 && teamIds.length < minClubCount; index--) {
    const other = predecessors[index]!;
    const dominates =
      other.tenths <= candidate.tenths &&
      (!comparesRise || other.rise >= candidate.rise) &&
      (!comparesDay || other.day === candidate.day);
    if (dominates && !teamIds.includes(other.teamId)) teamIds.push(other.teamId);
  }
  return teamIds.length >= minClubCount;
}

function sortSlotCandidates({ candidates, objective }: Problem, slot: Slot): Candidate[] {
  return candidates
    .filter((candidate) => candidate.slot === slot)
    .sort(
      (a, b) =>
        getSortKey(objective, b) - getSortKey(objective, a) ||
        a.tenths - b.tenths ||
        (a.id < b.id ? -1 : 1),
    );
}

/**
 * Returns the candidates that the best `resultCount` lineups can need, grouped by slot in
 * descending sort key order. A new player is removed only if every lineup that contains him has
 * `resultCount` valid replacements that dominate him.
 */
export function removeDominated(problem: Problem, resultCount: number): Candidate[] {
  const { rules, maxChanges, vacancies } = problem;
  const fullClubCount = getMaxFullClubCount(problem);
  const retained: Candidate[] = [];
  for (const slot of SLOTS) {
    // A replacement is invalid if it is already in the lineup or its club is full.
    const selectedCount = Math.min(rules.slots[slot], maxChanges + vacancies) - 1;
    const minClubCount = resultCount + selectedCount + (slot === 'coach' ? 0 : fullClubCount);
    const predecessors: Candidate[] = [];
    for (const candidate of sortSlotCandidates(problem, slot)) {
      if (candidate.added && candidate.bought && !candidate.forced) {
        if (isDominated(problem, candidate, predecessors, minClubCount)) continue;
        predecessors.push(candidate);
      }
      retained.push(candidate);
    }
  }
  return retained;
}
