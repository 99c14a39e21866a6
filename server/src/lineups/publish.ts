import type { Lineup, SavedLineup } from '@fba/core/api/lineups';
import type { Almanac } from '@fba/core/rules/almanac';
import { toCredits } from '@fba/core/rules/money';
import { fieldedTeams } from '@fba/core/rules/timeline';
import { v5 as uuidFromName } from 'uuid';

/** The added keys come first: on Node 20, adding keys after a leading spread is many times slower. */
export const publishDraft = (userId: string, draft: SavedLineup): Lineup => ({
  userId,
  source: null,
  bankEntered: false,
  fieldedPoints: null,
  ...draft,
});

/** A manager's drafts, and the team fielded in each round with its points and credits left. */
export function publishLineups(
  almanac: Almanac,
  userId: string,
  saved: readonly SavedLineup[],
  now: number,
): Lineup[] {
  // A locked or carried team has no row. Its stable id is this prefix and its round number.
  const idPrefix = uuidFromName(almanac.league.season.id, userId).slice(0, -3);
  const fielded = fieldedTeams(almanac, saved, now).map(
    ({ round, source, lineup, bank, points }): Lineup => ({
      userId,
      ...lineup,
      id: source === 'recorded' ? lineup.id : idPrefix + String(round.number).padStart(3, '0'),
      roundId: round.id,
      kind: 'fielded',
      state: 'saved',
      source,
      bank: toCredits(bank),
      bankEntered: source === 'recorded' && lineup.bank !== undefined,
      fieldedPoints: points,
    }),
  );
  const drafts = saved.filter(({ kind }) => kind === 'draft');
  return [...fielded, ...drafts.map((draft) => publishDraft(userId, draft))];
}
