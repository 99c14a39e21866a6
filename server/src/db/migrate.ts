import { Migrator } from 'kysely';
import type { Database } from './connection';
import * as league from './migrations/001-league';
import * as forecasts from './migrations/002-forecasts';
import * as accounts from './migrations/003-accounts';
import * as lineups from './migrations/004-lineups';

/** A released migration is frozen: change the schema by adding one that sorts last. */
const migrations = {
  '001-league': league,
  '002-forecasts': forecasts,
  '003-accounts': accounts,
  '004-lineups': lineups,
};

/** Safe to call from several processes at once: the migrator takes a lock. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
