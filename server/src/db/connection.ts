import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AccountTables } from './tables/accounts';
import type { LeagueTables } from './tables/league';
import type { LineupTables } from './tables/lineups';

export type Tables = AccountTables & LeagueTables & LineupTables;

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

export const POOL_SIZE = 10;

/**
 * When a host or the network fails without closing a connection, TCP takes minutes to hours to
 * notice. With these options PostgreSQL releases that connection's locks after `timeoutMs`, and the
 * pool discards its socket soon after.
 */
const getTimeoutOptions = (timeoutMs: number): pg.PoolConfig => ({
  statement_timeout: timeoutMs,
  idle_in_transaction_session_timeout: timeoutMs,
  // Shorter than the socket timeout, so that only a connection in use can reach that.
  idleTimeoutMillis: timeoutMs,
  stream() {
    const socket = new Socket();
    return socket.setTimeout(1.2 * timeoutMs, () => socket.destroy());
  },
});

/** Like psql, defaults to the system user. pg's own default is $USER, which containers leave unset. */
export function setDefaultUser(url: string): void {
  if (!url.includes('@')) pg.defaults.user ||= userInfo().username;
}

/** Without `timeoutMs`, as for imports and migrations, statements and transactions are unlimited. */
export function connect(url: string, timeoutMs?: number): Database {
  setDefaultUser(url);
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: timeoutMs ?? 5000,
    ...(timeoutMs && getTimeoutOptions(timeoutMs)),
  });
  // A dropped connection fails the query that holds it, and the pool opens a new one. Without
  // these listeners, pg's error event would end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
