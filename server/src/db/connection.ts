import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/accounts';
import type { LeagueTables } from './tables/league';
import type { LineupTables } from './tables/lineups';

export type Tables = AccountTables & LeagueTables & LineupTables;

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

export function connect(url: string): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 5000 });
  // A dropped connection fails the query that holds it, and the pool opens a new one. Without
  // these listeners, pg's error event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
