import { connect, type Database } from '@fba/server/db/connection';
import { migrate } from '@fba/server/db/migrate';
import { formatISO } from 'date-fns/formatISO';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import pg from 'pg';
import { CannotStart, type DevOptions } from './options';
import { administer } from './postgres';

const NO_SUCH_DATABASE = '3D000';
const STATE_TABLE = 'dev_state';
/** A migrated database has rows in these before anyone has put data there. */
const BOOKKEEPING = ['kysely_migration', 'kysely_migration_lock', 'data_version'];

interface Contents {
  tables: string[];
  seasons: string[];
}

/** Kept in a database that `npm run dev` filled, which also marks it as such. */
export interface DevState extends Contents {
  dataSet: string;
  /** The first game day of the demo season's round 21. */
  opensOn: string;
  /** The dev clock when last saved. Null until the season and the managers are all there. */
  now: number | null;
}

export interface DevDatabase {
  db: Database;
  /** Undefined where the data is somebody else's, and is served as it stands. */
  state: DevState | undefined;
}

async function reach(db: Database, url: URL): Promise<void> {
  try {
    await sql`select 1`.execute(db).catch(async (error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(new pg.Client(url.href).database ?? '');
      await administer((client) => client.query(`create database ${name}`));
    });
  } catch (error) {
    const where = `PostgreSQL at ${url.host || 'its socket'}`;
    throw new CannotStart(
      error instanceof pg.DatabaseError
        ? `${where} says “${error.message}”: set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE for a user who owns or may create that database.`
        : `${where} does not answer: start it, or set DATABASE_URL to a server that runs.`,
    );
  }
}

async function contentsOf(db: Database): Promise<Contents> {
  const { rows } = await sql<{ name: string }>`
    select oid::regclass::text as name from pg_class
    where relkind in ('r', 'p', 'm', 'v')
      and relnamespace::regnamespace::text !~ '^(pg_|information_schema$)'`.execute(db);
  const tables = rows.map(({ name }) => name);
  const isMigrated = difference(BOOKKEEPING, tables).length === 0;
  const seasons = isMigrated ? await db.selectFrom('seasons').select('id').execute() : [];
  return { tables, seasons: seasons.map(({ id }) => id) };
}

async function holdsRows(db: Database, tables: string[]): Promise<boolean> {
  for (const table of difference(tables, BOOKKEEPING)) {
    const { rows } = await sql`select 1 from ${sql.raw(table)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

export async function saveState(db: Database, change: Partial<DevState>): Promise<void> {
  await sql`update dev_state set state = state || ${JSON.stringify(change)}`.execute(db);
}

/** Does `work`, and notes the tables and seasons that it adds as ones that a reset may wipe. */
export async function addingOwn<Result>(
  db: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  const before = await contentsOf(db);
  const result = await work();
  const [after, own] = [await contentsOf(db), await readState(db)];
  await saveState(db, {
    tables: [...own.tables, ...difference(after.tables, before.tables)],
    seasons: [...own.seasons, ...difference(after.seasons, before.seasons)],
  });
  return result;
}

async function readState(db: Database): Promise<DevState> {
  const { rows } = await sql<{ state: DevState }>`select state from dev_state`.execute(db);
  return rows[0]!.state;
}

async function claim(db: Database, dataSet: string): Promise<void> {
  const opensOn = formatISO(startOfTomorrow(), { representation: 'date' });
  const { tables } = await contentsOf(db);
  const state: DevState = {
    dataSet,
    opensOn,
    now: null,
    tables: [...tables, STATE_TABLE],
    seasons: [],
  };
  await sql`create table dev_state as select ${sql.lit(JSON.stringify(state))}::jsonb as state`.execute(
    db,
  );
}

/** Drops the tables, and the domains and enums that their columns use, in one transaction. */
async function wipe(db: Database, tables: string[]): Promise<void> {
  const { rows } = await sql<{ name: string }>`
    select distinct atttypid::regtype::text as name from pg_attribute join pg_type on oid = atttypid
    where attrelid = any(${tables}::regclass[]) and typtype in ('d', 'e')`.execute(db);
  const drops = [`drop table ${tables.join(', ')}`, ...rows.map(({ name }) => `drop type ${name}`)];
  await sql.raw(drops.join('; ')).execute(db);
}

async function prepare(
  db: Database,
  name: string,
  options: DevOptions,
): Promise<DevState | undefined> {
  const { dataSet, reset } = options;
  const { tables, seasons } = await contentsOf(db);
  const foreign = (what: string): CannotStart =>
    new CannotStart(
      `The database ${name} holds ${what} that npm run dev did not put there, so it was left alone: set DATABASE_URL to another database, or drop this one yourself.`,
    );

  if (tables.includes(STATE_TABLE)) {
    const own = await readState(db);
    if (reset) {
      const added = [...difference(tables, own.tables), ...difference(seasons, own.seasons)];
      if (added.length > 0) throw foreign(`data (${added.join(', ')})`);
      await wipe(db, tables);
      await claim(db, dataSet.key);
    } else if (own.dataSet !== dataSet.key) {
      throw new CannotStart(
        `The database ${name} holds another data set: add --reset to replace it, or unset DATABASE_URL to give each its own.`,
      );
    }
  } else if (tables.length > 0 && difference(BOOKKEEPING, tables).length > 0) {
    throw foreign('tables');
  } else if (await holdsRows(db, tables)) {
    if (reset || dataSet.key !== 'demo') throw foreign('data');
    await migrate(db);
    return undefined;
  } else {
    await claim(db, dataSet.key);
  }
  await addingOwn(db, () => migrate(db));
  return readState(db);
}

/** Opens, creates and migrates the database. It wipes or claims none that holds another's data. */
export async function openDevDatabase(url: string, options: DevOptions): Promise<DevDatabase> {
  if (!/^postgres(ql)?:/.test(url) || !URL.canParse(url)) {
    throw new CannotStart(
      'Set DATABASE_URL to postgres://USER:PASSWORD@HOST/DATABASE, or unset it.',
    );
  }
  const address = new URL(url);
  const db = connect(url);
  try {
    await reach(db, address);
    return { db, state: await prepare(db, address.pathname.slice(1), options) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
