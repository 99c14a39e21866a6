import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { DEV_JWT_SECRET } from '../../dev/src/stand-ins/keys';
import { startMailCatcher } from '../../dev/src/stand-ins/mail';
import { createTestDatabase } from '../test/database';
import { refusal } from '../test/refusal';

let database, mail, settings, serving;
beforeAll(async () => {
  database = await createTestDatabase();
  await sql`drop schema public cascade; create schema public`.execute(database.db);
  mail = await startMailCatcher(Date.now);
  settings = {
    PORT: '0',
    PUBLIC_URL: 'http://localhost:3000',
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mail.url,
    MAIL_FROM: 'sign-in@example.com',
  };
});
afterAll(async () => {
  serving?.child.kill('SIGKILL');
  await Promise.all([mail.close(), database.drop()]);
});

const run = (entry, words, env) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', join(__dirname, entry), ...words], {
    env: { ...process.env, DATABASE_URL: database.url, ...env },
  });

test('the release server won’t start with the development secret', async () => {
  await expect(
    run('main.ts', [], { ...settings, JWT_SECRET: DEV_JWT_SECRET }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('JWT_SECRET must be at least 32 random characters'),
  });
});

test('a plan granted on a bare database is there at sign-in, and the server drains when stopped', async () => {
  const granted = await run('commands/grant.ts', ['Ana@Example.com', 'Ultra', '30']);
  expect(granted.stdout).toMatch(/^ana@example.com is on Ultra until /);

  serving = run('main.ts', [], settings);
  const lines = createInterface({ input: serving.child.stdout })[Symbol.asyncIterator]();
  async function logged(pattern) {
    const { value } = await lines.next();
    return pattern.exec(JSON.parse(value).msg) ?? logged(pattern);
  }
  await logged(/^App Store billing is off/);
  const [url] = await logged(/http:.*/);
  async function post(path, input, token) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const reply = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(input) });
    return { status: reply.status, body: await reply.json() };
  }

  await post('/auth/email', { email: 'ana@example.com' });
  const { token } = mail.signInOf('ana@example.com');
  const { user, sessionToken } = (await post('/auth/email/verify', { token })).body;
  expect(user.tier).toBe('ultra');
  const receipt = { store: 'app-store', receipt: 'any' };
  expect(await post('/subscriptions/verify', receipt, sessionToken)).toMatchObject(
    refusal('switched-off'),
  );
  expect(await post('/auth/apple', { identityToken: 'any' })).toMatchObject(
    refusal('switched-off'),
  );

  let underWay;
  await database.db.transaction().execute(async (trx) => {
    await sql`lock table users`.execute(trx);
    underWay = post('/auth/sign-out', {}, sessionToken);
    const waiting = sql`select from pg_locks where relation = 'users'::regclass and not granted`;
    while ((await waiting.execute(trx)).rows.length === 0) await sleep(10);
    serving.child.kill('SIGTERM');
    await logged(/^stopping/);
  });
  expect((await underWay).status).toBe(200);
  const { stdout } = await serving;
  expect(stdout).toMatch(/"cleaned up".*"stopped"/s);
  for (const secret of ['ana@', token, sessionToken]) expect(stdout).not.toContain(secret);
});
