import type { User } from '@fba/core/api/accounts';
import type { SavedLineup } from '@fba/core/api/lineups';
import { Refused } from '@fba/core/api/refusals';
import type { Almanac } from '@fba/core/rules/almanac';
import { applyEdit, refuseEdit, type Edit } from '@fba/core/rules/edits';
import { toTenths } from '@fba/core/rules/money';
import type { Database } from '../db/connection';
import { savedLineups } from '../db/saved-lineups';

export interface EditRequest {
  user: User;
  almanac: Almanac;
  now: number;
  edit: Edit;
  /** A repeat of an accepted edit with the same key succeeds and changes nothing. */
  key: string | undefined;
}

async function upsert(
  trx: Database,
  { user, almanac }: EditRequest,
  lineup: SavedLineup,
): Promise<void> {
  const { roundId, bank, updatedAt, ...fields } = lineup;
  const row = {
    ...fields,
    userId: user.id,
    seasonId: almanac.league.season.id,
    round: almanac.round(roundId)?.number ?? 0,
    bankTenths: bank === undefined ? null : toTenths(bank),
    updatedAt: new Date(updatedAt),
  };
  const stored = await trx
    .insertInto('lineups')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(row)
        .where('lineups.userId', '=', row.userId)
        .where('lineups.seasonId', '=', row.seasonId),
    )
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw new Refused('not-found', 'That lineup is not among yours of this season.');
}

async function bury(trx: Database, userId: string, id: string, deletedAt: Date): Promise<void> {
  await trx.deleteFrom('lineups').where('id', '=', id).where('userId', '=', userId).execute();
  await trx
    .insertInto('lineupTombstones')
    .values({ userId, id, deletedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'id'])
        .doUpdateSet({ deletedAt })
        .where('lineupTombstones.deletedAt', '<', deletedAt),
    )
    .execute();
}

/**
 * Checks an edit by the shared rule and stores it, or throws its refusal. The user's row is locked
 * throughout, so parallel edits, on any instance, take turns. Returns the lineups afterwards.
 */
export function storeEdit(db: Database, request: EditRequest): Promise<SavedLineup[]> {
  const { user, almanac, now, edit, key } = request;
  const { id, updatedAt } = edit.type === 'save' ? edit.lineup : edit;
  return db.transaction().execute(async (trx) => {
    const owner = await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!owner) throw new Refused('signed-out', 'This account has been deleted.');
    const lineups = await savedLineups(trx, user.id, almanac.league.season.id);
    if (key !== undefined) {
      const first = await trx
        .insertInto('acceptedEdits')
        .values({ userId: user.id, key, acceptedAt: new Date(now) })
        .onConflict((conflict) => conflict.doNothing())
        .returning('key')
        .executeTakeFirst();
      if (!first) return lineups;
    }

    const tombstone = lineups.some((lineup) => lineup.id === id)
      ? undefined
      : await trx
          .selectFrom('lineupTombstones')
          .select('deletedAt')
          .where('userId', '=', user.id)
          .where('id', '=', id)
          .executeTakeFirst();
    const deletedAt = tombstone?.deletedAt.toISOString();
    const refusal = refuseEdit({ almanac, lineups, tier: user.tier, now, deletedAt }, edit);
    if (refusal) throw new Refused(refusal.code, refusal.message);

    const after = applyEdit(lineups, edit);
    const gone = new Set([id, ...lineups.map((lineup) => lineup.id)]);
    for (const lineup of after) gone.delete(lineup.id);
    for (const goneId of gone) await bury(trx, user.id, goneId, new Date(updatedAt));
    for (const lineup of after) if (!lineups.includes(lineup)) await upsert(trx, request, lineup);
    return after;
  });
}
