import type { User } from '@fba/core/api/accounts';
import type { SavedLineup } from '@fba/core/api/lineups';
import { Refused } from '@fba/core/api/refusals';
import type { Almanac } from '@fba/core/rules/almanac';
import { applyEdit, getEditTarget, refuseEdit, type Edit } from '@fba/core/rules/edits';
import { toTenths } from '@fba/core/rules/money';
import { sql } from 'kysely';
import type { Database } from '../db/connection';
import { loadSavedLineups } from '../db/saved-lineups';

export interface EditRequest {
  user: User;
  almanac: Almanac;
  now: number;
  edit: Edit;
  /** A repeat of an accepted edit with the same key succeeds and changes nothing. */
  key: string | undefined;
}

/**
 * Locks the user's row and stores the edit's key, in one round trip. `isRepeat` is true if the key
 * was already stored.
 */
async function beginEdit(
  trx: Database,
  { user, key, now }: EditRequest,
): Promise<{ isRepeat: boolean }> {
  const { rows } = await sql<{ isRepeat: boolean }>`
    with edit as (
      select id as user_id, ${key ?? null}::text as key from users where id = ${user.id}
      for no key update
    ), accepted as (
      insert into accepted_edits (user_id, key, accepted_at)
      select user_id, key, ${new Date(now)} from edit where key is not null
      on conflict do nothing
      returning key
    )
    select key is not null and not exists (select from accepted) as is_repeat from edit
  `.execute(trx);
  if (!rows[0]) throw new Refused('signed-out', 'This account has been deleted.');
  return rows[0];
}

async function upsertLineup(
  trx: Database,
  { user, almanac }: EditRequest,
  lineup: SavedLineup,
): Promise<void> {
  const roundNumber = almanac.round(lineup.roundId)?.number;
  const bankTenths = lineup.bank === undefined ? null : toTenths(lineup.bank);
  const { numAffectedRows } = await sql`
    insert into lineups (id, user_id, season_id, round, kind, name, state, player_ids, coach_id,
      captain_id, bench_ids, sixth_man_id, bank_tenths, sort_order, updated_at)
    values (${lineup.id}, ${user.id}, ${almanac.league.season.id}, ${roundNumber}, ${lineup.kind},
      ${lineup.name}, ${lineup.state}, ${lineup.playerIds}, ${lineup.coachId}, ${lineup.captainId},
      ${lineup.benchIds}, ${lineup.sixthManId}, ${bankTenths}, ${lineup.sortOrder},
      ${lineup.updatedAt})
    on conflict (id) do update set
      name = excluded.name, state = excluded.state, player_ids = excluded.player_ids,
      coach_id = excluded.coach_id, captain_id = excluded.captain_id,
      bench_ids = excluded.bench_ids, sixth_man_id = excluded.sixth_man_id,
      bank_tenths = excluded.bank_tenths, sort_order = excluded.sort_order,
      updated_at = excluded.updated_at
    where lineups.user_id = excluded.user_id and lineups.season_id = excluded.season_id
  `.execute(trx);
  if (!numAffectedRows) {
    throw new Refused('not-found', 'That lineup is not among yours of this season.');
  }
}

async function deleteLineup(
  trx: Database,
  userId: string,
  id: string,
  deletedAt: Date,
): Promise<void> {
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
 * throughout, so parallel edits are serialized across instances. Returns the lineups afterwards.
 */
export function storeEdit(db: Database, request: EditRequest): Promise<SavedLineup[]> {
  const { user, almanac, now, edit } = request;
  const { id, updatedAt } = getEditTarget(edit);
  return db.transaction().execute(async (trx) => {
    const { isRepeat } = await beginEdit(trx, request);
    const lineups = await loadSavedLineups(trx, user.id, almanac.league.season.id);
    if (isRepeat) return lineups;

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
    const removedIds = new Set([id, ...lineups.map((lineup) => lineup.id)]);
    for (const lineup of after) removedIds.delete(lineup.id);
    for (const removedId of removedIds)
      await deleteLineup(trx, user.id, removedId, new Date(updatedAt));
    for (const lineup of after)
      if (!lineups.includes(lineup)) await upsertLineup(trx, request, lineup);
    return after;
  });
}
