import { sql } from 'kysely';
import { administer } from '../../dev/src/postgres';
import { createTestDatabase } from './database';
import { beginRun } from './run';

const query = (text, values = []) => administer((client) => client.query(text, values));
const exists = async (name) =>
  (await query('select from pg_database where datname = $1', [name])).rowCount === 1;

test('databases asked for at once are migrated and apart, and go when dropped', async () => {
  const [one, other] = await Promise.all([createTestDatabase(), createTestDatabase()]);
  await sql`drop table lineups cascade`.execute(one.db);
  expect(await other.db.selectFrom('lineups').selectAll().execute()).toEqual([]);
  await Promise.all([one.drop(), other.drop()]);
  expect(await exists(one.name)).toBe(false);
});

test('a run clears up after itself and after a killed run, and spares a live one', async () => {
  const [ending, live, killed] = await Promise.all([beginRun(), beginRun(), beginRun()]);
  await killed.end();
  const names = [ending, live, killed].map((run) => `${run.name}_forgotten`);
  for (const name of names) await query(`create database ${name}`);
  await ending.end();
  const left = await Promise.all(names.map(exists));
  await live.end();
  expect(left).toEqual([false, true, false]);
});
