import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from './db/connection';

/**
 * A phone may come back after any pause and repeat an edit, or send one for a lineup deleted since.
 * What guards against both is kept past a season's length: by then the edit's round is refused.
 */
export const EDIT_MEMORY_DAYS = 400;
export const OPTIMIZER_RUN_DAYS = 30;

/** Deletes the rows that no request can need again, and counts them. Any instance may run it. */
export async function cleanUp(db: Database, now: number): Promise<Record<string, number>> {
  const ago = (days: number): Date => new Date(now - days * millisecondsInDay);
  const expired = {
    sessions: db.deleteFrom('sessions').where('expiresAt', '<', ago(0)),
    appleNonces: db.deleteFrom('appleNonces').where('expiresAt', '<', ago(0)),
    // Their wrong codes count for a day.
    signInMails: db.deleteFrom('signInMails').where('expiresAt', '<', ago(1)),
    // Past the longest grace period that a store gives.
    purchases: db
      .deleteFrom('purchases')
      .where('userId', 'is', null)
      .where('expiresAt', '<', ago(30)),
    acceptedEdits: db.deleteFrom('acceptedEdits').where('acceptedAt', '<', ago(EDIT_MEMORY_DAYS)),
    lineupTombstones: db
      .deleteFrom('lineupTombstones')
      .where('deletedAt', '<', ago(EDIT_MEMORY_DAYS)),
    optimizerRuns: db.deleteFrom('optimizerRuns').where('createdAt', '<', ago(OPTIMIZER_RUN_DAYS)),
  };
  const deleted: Record<string, number> = {};
  for (const [table, query] of Object.entries(expired)) {
    deleted[table] = Number((await query.executeTakeFirst()).numDeletedRows);
  }
  return deleted;
}
