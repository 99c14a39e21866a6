import { sql } from 'kysely';
import type { Database } from './connection';

/** Runs a transaction once no other with the same key is running, on any instance. */
export const inTurn = <Result>(
  db: Database,
  key: string,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(trx);
    return work(trx);
  });
