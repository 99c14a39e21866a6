import type { Lineup, SavedLineup } from '@fba/core/api/lineups';
import type { Almanac } from '@fba/core/rules/almanac';
import { toCredits } from '@fba/core/rules/money';
import { fieldedTeams } from '@fba/core/rules/timeline';
import { v5 as uuidFromName } from 'uuid';

/** A manager's drafts, and the team fielded in each round with its points and credits left. */
export function publishLineups(
  almanac: Almanac,
  userId: string,
  saved: readonly SavedLineup[],
  now: number,
): Lineup[] {
  const fielded = fieldedTeams(almanac, saved, now).map(
    ({ round, source, lineup, bank, points }): Lineup => ({
      ...lineup,
      id: source === 'recorded' ? lineup.id : uuidFromName(round.id, userId),
      userId,
      roundId: round.id,
      kind: 'fielded',
      state: 'saved',
      source,
      bank: toCredits(bank),
      bankEntered: source === 'recorded' && lineup.bank !== undefined,
      fieldedPoints: points,
    }),
  );
  const drafts = saved
    .filter(({ kind }) => kind === 'draft')
    .map((draft): Lineup => ({
      ...draft,
      userId,
      source: null,
      bankEntered: false,
      fieldedPoints: null,
    }));
  return [...fielded, ...drafts];
}
