import { createHash, randomBytes } from 'node:crypto';
import type { DemoOptions } from '../../dev/src/demo/season';
import { administer, databaseUrl } from '../../dev/src/postgres';
import { connect } from '../src/db/connection';
import { migrate } from '../src/db/migrate';
import { beginRun } from './run';

/** No season, the demo season (`bench`: with one), the demo with options, or season folders. */
export type TestData = 'empty' | 'demo' | 'bench' | DemoOptions | string[];

/** The time that an empty database is tested at. */
const NO_SEASON_NOW = Date.parse('2026-01-07T05:00:00Z');

/** Undefined when the data is not the demo season. */
export function demoOptionsOf(data: TestData): DemoOptions | undefined {
  if (data === 'empty' || Array.isArray(data)) return undefined;
  return typeof data === 'string' ? { bench: data === 'bench' } : data;
}

async function fill(name: string, data: TestData) {
  const db = connect(databaseUrl(name));
  try {
    await migrate(db);
    if (data === 'empty') return NO_SEASON_NOW;
    // Most test files only clone, and need not load the importer and the model.
    const { importDemo, importFolders } = await import('../../dev/src/seasons');
    const demo = demoOptionsOf(data);
    return await (demo ? importDemo(db, demo) : importFolders(db, data as string[]));
  } finally {
    await db.destroy();
  }
}

/** The first worker to need a template makes it. Its comment, written last, holds its time. */
function templateOf(run: string, data: TestData) {
  const hash = createHash('sha256').update(JSON.stringify(data)).digest('hex').slice(0, 12);
  const template = `${run}_template_${hash}`;
  return administer(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [template]);
    const { rows } = await client.query(
      `select shobj_description(oid, 'pg_database') as now from pg_database where datname = $1`,
      [template],
    );
    if (rows[0]?.now) return { template, now: Number(rows[0].now) };
    if (rows[0]) await client.query(`drop database ${template} with (force)`);
    await client.query(`create database ${template}`);
    const now = await fill(template, data);
    await client.query(`comment on database ${template} is '${now}'`);
    return { template, now };
  });
}

/**
 * A migrated database of the caller's own, holding `data` as the real importer stored it. `now` is
 * the eve of its open round. It works in a plain script too, where nothing is shared between calls.
 */
export async function createTestDatabase(data: TestData = 'empty') {
  const shared = process.env.TEST_RUN;
  const run = shared ? { name: shared, end: async () => {} } : await beginRun();
  try {
    const { template, now } = await templateOf(run.name, data);
    const name = `${run.name}_${randomBytes(6).toString('hex')}`;
    await administer((client) => client.query(`create database ${name} template ${template}`));
    const url = databaseUrl(name);
    const db = connect(url);
    const drop = async () => {
      await db.destroy();
      await administer((client) => client.query(`drop database if exists ${name} with (force)`));
      await run.end();
    };
    return { name, url, db, drop, now };
  } catch (error) {
    await run.end();
    throw error;
  }
}
