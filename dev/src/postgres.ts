import { userInfo } from 'node:os';
import pg from 'pg';

/** A database on the server that DATABASE_URL names, or else on localhost as the system user. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost');
  if (!process.env.DATABASE_URL) url.username = userInfo().username;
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
