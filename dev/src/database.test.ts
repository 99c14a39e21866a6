import { SAMPLE_RULES } from '@fba/core/seed/sample-league';
import { accountOf } from '@fba/server/db/users';
import { sql } from 'kysely';
import { createTestDatabase } from '../../server/test/database';
import { openDevDatabase } from './database';
import { readOptions } from './options';
import { databaseUrl } from './postgres';

let database;
beforeEach(async () => (database = await createTestDatabase()));
afterEach(() => database.drop());

async function open(args = [], url = database.url) {
  const { db, state } = await openDevDatabase(url, readOptions(args, '.'));
  await db.destroy();
  return state;
}
const addAccount = () => accountOf(database.db, 'someone@example.com', database.now);
const accounts = () => database.db.selectFrom('users').select('email').execute();

test('a database that is missing is made', async () => {
  expect(await open([], databaseUrl(`${database.name}_new`))).toMatchObject({ dataSet: 'demo' });
});

test('its own data stays until a reset, which alone may change the data set', async () => {
  await open();
  await addAccount();
  await open();
  await expect(open(['--bench'])).rejects.toThrow(/another data set: add --reset/);
  expect(await accounts()).toHaveLength(1);
  expect(await open(['--bench', '--reset'])).toMatchObject({ dataSet: 'bench', now: null });
  expect(await accounts()).toEqual([]);
});

test('data that it did not put there is served, and neither seeded nor wiped', async () => {
  await addAccount();
  expect(await open()).toBeUndefined();
  for (const args of [['--reset'], ['--bench'], ['--data', '.']]) {
    await expect(open(args)).rejects.toThrow(/did not put there/);
  }
  expect(await accounts()).toHaveLength(1);
});

test.each([
  ['notes', sql`create table notes (note text)`],
  ['theirs', sql`insert into seasons (id, rules) values ('theirs', ${SAMPLE_RULES})`],
])('a reset is refused once someone has added %s', async (name, addition) => {
  await open();
  await addition.execute(database.db);
  await open();
  await expect(open(['--reset'])).rejects.toThrow(`data (${name})`);
});

test('another program’s database is not even migrated', async () => {
  await sql`drop schema public cascade; create schema public; create table notes ()`.execute(
    database.db,
  );
  await expect(open()).rejects.toThrow(/holds tables/);
  await expect(accounts()).rejects.toThrow(/does not exist/);
});
