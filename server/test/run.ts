import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { databaseUrl } from '../../dev/src/postgres';

const LEFT_OVER = `
  select datname from pg_database, substring(datname from '^(fba_test_[0-9a-f]{8})_') as run
  where run = $1 or run not in (select coalesce(application_name, '') from pg_stat_activity)`;

/**
 * A run's databases all start with its name, and a connection of that name shows that it is alive.
 * Ending it drops them, along with those of any run that was killed, and leaves other runs' alone.
 */
export async function beginRun() {
  const name = `fba_test_${randomBytes(4).toString('hex')}`;
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  await client.query(`set application_name = ${name}`);
  const end = async () => {
    try {
      const { rows } = await client.query(LEFT_OVER, [name]);
      for (const { datname } of rows) {
        await client.query(`drop database if exists ${pg.escapeIdentifier(datname)} with (force)`);
      }
    } finally {
      await client.end();
    }
  };
  return { name, end };
}

/** Begins a run that this process and the workers that it starts share. Returns what ends it. */
export async function shareRun() {
  const { name, end } = await beginRun();
  process.env.TEST_RUN = name;
  return end;
}
