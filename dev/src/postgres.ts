import { setDefaultUser } from '@fba/server/db/connection';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost';
setDefaultUser(SERVER_URL);

/** A database on the server that DATABASE_URL names, or else on localhost as the system user. */
export function databaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Lends a connection from which databases can be created and dropped. */
export async function administer<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
