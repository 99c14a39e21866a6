import type { SavedLineup } from '@fba/core/api/lineups';
import { toCredits } from '@fba/core/rules/money';
import { roundId } from '@fba/core/rules/rounds';
import { selectionOf } from '@fba/core/rules/squad';
import type { Database } from './connection';

/** A manager's drafts and recorded teams: of one season, or of all. */
export async function savedLineups(
  db: Database,
  userId: string,
  seasonId?: string,
): Promise<SavedLineup[]> {
  let query = db.selectFrom('lineups').selectAll().where('userId', '=', userId);
  if (seasonId !== undefined) query = query.where('seasonId', '=', seasonId);
  const rows = await query.orderBy('round').orderBy('sortOrder').orderBy('id').execute();
  return rows.map((row) => ({
    ...selectionOf(row),
    id: row.id,
    roundId: roundId(row.seasonId, row.round),
    kind: row.kind,
    name: row.name,
    state: row.state,
    sortOrder: row.sortOrder,
    updatedAt: row.updatedAt.toISOString(),
    ...(row.bankTenths !== null && { bank: toCredits(row.bankTenths) }),
  }));
}
