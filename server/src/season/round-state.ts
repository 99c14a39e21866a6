import type { Round } from '@fba/core/api/league';
import type { InjuryList, RoundRow, SeasonData } from './data';

export function roundState(round: RoundRow, now: number): Round['state'] {
  if (round.processed) return 'processed';
  if (now < round.deadline.getTime()) return 'upcoming';
  return round.scoresAttempted || now >= round.endsAt.getTime() ? 'completed' : 'live';
}

/** The open round; with none, the first that awaits its scores, or else the last. */
export function currentRound({ rounds }: SeasonData, now: number): number {
  const round =
    rounds.find((one) => roundState(one, now) === 'upcoming') ??
    rounds.find((one) => !one.processed) ??
    rounds.at(-1);
  return round?.number ?? 1;
}

/** The list in force on the eve of a round. */
export const injuriesAt = ({ injuryLists }: SeasonData, round: number): InjuryList['entries'] =>
  injuryLists.findLast((list) => list.round <= round)?.entries ?? [];
