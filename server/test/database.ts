import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { connect } from '../src/db/connection';
import { migrate } from '../src/db/migrate';

/** Tests use the server that DATABASE_URL names, but only databases of their own on it. */
export function databaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL ?? `postgres://${userInfo().username}@localhost`);
  url.pathname = `/${name}`;
  return url.href;
}

export async function administer(statement) {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A new database: a clone of `template`, or an empty migrated one. */
export async function createTestDatabase(template) {
  const name = `fba_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} ${template ? `template ${template}` : ''}`);
  const url = databaseUrl(name);
  const db = connect(url);
  if (!template) await migrate(db);
  const drop = async () => {
    await db.destroy();
    await administer(`drop database ${name} with (force)`);
  };
  return { name, url, db, drop };
}
