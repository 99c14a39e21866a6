import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DRAFT_LIMITS } from '@fba/core/rules/plans';
import { openRound } from '@fba/core/rules/rounds';
import { standingAt } from '@fba/core/rules/timeline';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { createChance } from '../../dev/src/demo/chance';
import { pickTeam } from '../../dev/src/managers/history';
import { MINUTE, startTestServer } from '../test/harness';
import { refusal } from '../test/refusal';
import { getReleaseSettings, startServerProcess } from '../test/server-process';
import { startTcpProxy } from '../test/tcp-proxy';
import { startSession } from './accounts/sessions';
import { smtpMailer } from './adapters/smtp';
import { connect, POOL_SIZE } from './db/connection';
import { watchSeason } from './season/snapshot';

const jwtSecret = randomBytes(32).toString('hex');
let server, round, team, startTime;

beforeAll(async () => {
  server = await startTestServer({ data: 'demo', services: { jwtSecret } });
  startTime = server.clock.now();
  const snapshot = await watchSeason(server.db, server.clock.now)();
  round = openRound(snapshot.league.rounds, startTime);
  const standing = standingAt(snapshot.almanac, [], round.number);
  team = pickTeam(snapshot, standing, { misjudgment: 1, trades: 0 }, createChance(1));
});
afterAll(() => server.close());

/** The options of one `saveLineup` call. Sending them again repeats the same edit. */
const createSave = (as, fields = {}, id = randomUUID()) => ({
  as,
  params: { id },
  input: { ...team, roundId: round.id, kind: 'draft', ...fields },
  headers: { 'idempotency-key': randomUUID() },
});

const getLineups = async (as, instance = server) =>
  (await instance.call('lineups', { as })).body.lineups;

const getStatesByName = async (as, instance = server) =>
  Object.fromEntries((await getLineups(as, instance)).map(({ name, state }) => [name, state]));

/**
 * Blocks the save's last statement, the insert of `lineupId`, on an uncommitted row with that id,
 * and runs `injectFault` while the save's earlier writes are uncommitted. Returns its outcome.
 */
async function interruptSave(lineupId, sendSave, injectFault) {
  const blocker = createSave(await server.signIn());
  await server.call('saveLineup', blocker);
  const trx = await server.db.startTransaction().execute();
  try {
    await sql`update lineups set id = ${lineupId} where id = ${blocker.params.id}`.execute(trx);
    const outcome = sendSave().catch((error) => error);
    const blocked = sql`
      select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    while ((await blocked.execute(trx)).rows.length === 0) await sleep(10);
    await injectFault(trx);
    return outcome;
  } finally {
    await trx.rollback().execute();
  }
}

describe('parallel edits on two instances', () => {
  let instances;
  beforeAll(async () => {
    instances = [server, await server.startInstance()];
  });
  afterAll(() => instances[1].app.close());

  const saveInParallel = (saves) =>
    Promise.all(saves.map((save, index) => instances[index % 2].call('saveLineup', save)));

  test.each(Object.entries(DRAFT_LIMITS))('stop at the %s limit of %d', async (tier, limit) => {
    const as = await server.signIn(tier);
    const replies = await saveInParallel(range(limit + 6).map(() => createSave(as)));
    const acceptedIds = replies.filter(({ status }) => status === 200).map(({ body }) => body.id);
    const refused = replies.filter(({ status }) => status !== 200);
    expect(refused).toMatchObject(range(6).map(() => refusal('draft-limit')));
    expect((await getLineups(as)).map(({ id }) => id).sort()).toEqual(acceptedIds.sort());
  });

  test('leave one draft locked', async () => {
    const as = await server.signIn('ultra');
    const ids = range(10).map(() => randomUUID());
    await saveInParallel(ids.map((id) => createSave(as, {}, id)));
    const replies = await saveInParallel(ids.map((id) => createSave(as, { state: 'locked' }, id)));
    expect(replies.map(({ status }) => status)).toEqual(ids.map(() => 200));
    expect((await getLineups(as)).filter(({ state }) => state === 'locked')).toHaveLength(1);
  });

  test('keep only the latest recorded team of a round', async () => {
    const as = await server.signIn();
    const saves = [3, 1, 5, 0, 4, 2].map((ageInMinutes) => {
      const updatedAt = new Date(startTime - ageInMinutes * MINUTE).toISOString();
      return createSave(as, { kind: 'fielded', name: `Age ${ageInMinutes}`, updatedAt });
    });
    await saveInParallel(saves);
    const { body } = await server.call('exportAccount', { as });
    expect(body.lineups).toMatchObject([{ name: 'Age 0' }]);
  });
});

describe('a fault while a second draft is being locked', () => {
  let as, save;
  beforeEach(async () => {
    as = await server.signIn();
    await server.call('saveLineup', createSave(as, { name: 'first', state: 'locked' }));
    save = createSave(as, { name: 'second', state: 'locked' });
  });

  async function expectRollbackAndRetry(instance) {
    expect(await getStatesByName(as, instance)).toEqual({ first: 'locked' });
    expect((await instance.call('saveLineup', save)).status).toBe(200);
    expect(await getStatesByName(as, instance)).toEqual({ first: 'saved', second: 'locked' });
  }

  test('the database drops its connections', async () => {
    const terminateOthers = sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;
    const reply = await interruptSave(
      save.params.id,
      () => server.call('saveLineup', save),
      (trx) => terminateOthers.execute(trx),
    );
    expect(reply).toMatchObject(refusal('unavailable', /database/));
    await expectRollbackAndRetry(server);
  });

  test('the connection to the database stalls and is never closed', async () => {
    const proxy = await startTcpProxy(server.databaseUrl, 5432);
    const db = connect(proxy.url, 2000);
    try {
      const instance = await server.startInstance({ db });
      const reply = await interruptSave(
        save.params.id,
        () => instance.call('saveLineup', save),
        proxy.stallConnections,
      );
      expect(reply).toMatchObject(refusal('unavailable', /database/));
      await expectRollbackAndRetry(instance);
    } finally {
      await db.destroy();
      await proxy.close();
    }
  });
});

test('a server killed in mid-write keeps what it acknowledged, and the retry is stored', async () => {
  // The process runs on the real clock, where this round is past and takes only recorded teams.
  const { user } = await server.signIn();
  const as = {
    sessionToken: await startSession({ db: server.db, now: Date.now, jwtSecret }, user.id),
  };
  const [first, second] = ['first', 'second'].map((name) =>
    createSave(as, { kind: 'fielded', name, updatedAt: new Date(startTime).toISOString() }),
  );
  const { url, stop } = await startServerProcess(join(__dirname, 'main.ts'), ['--import', 'tsx'], {
    ...getReleaseSettings(jwtSecret, server.standIns.mail.url),
    DATABASE_URL: server.databaseUrl,
  });
  const sendSave = ({ params, input, headers }) =>
    fetch(`${url}/lineups/${params.id}`, {
      method: 'PUT',
      headers: {
        ...headers,
        authorization: `Bearer ${as.sessionToken}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(input),
    });
  try {
    expect((await sendSave(first)).status).toBe(200);
    const outcome = await interruptSave(
      second.params.id,
      () => sendSave(second),
      () => stop('SIGKILL'),
    );
    expect(outcome.message).toBe('fetch failed');
  } finally {
    await stop('SIGKILL');
  }

  expect(await getLineups(as)).toMatchObject([{ name: 'first' }]);
  expect((await server.call('saveLineup', second)).status).toBe(200);
  expect(await getLineups(as)).toMatchObject([{ name: 'second' }]);
});

test('a request that gets no free connection is refused as busy', async () => {
  const db = connect(server.databaseUrl, 2000);
  const instance = await server.startInstance({ db });
  const callWithConnectionsHeld = (count) =>
    count === 0
      ? instance.call('health')
      : db.connection().execute(() => callWithConnectionsHeld(count - 1));
  const reply = await callWithConnectionsHeld(POOL_SIZE);
  await db.destroy();
  expect(reply).toMatchObject(refusal('busy'));
});

test('a mail server that refuses connections gives a clear error until it is back', async () => {
  const proxy = await startTcpProxy(server.standIns.mail.url);
  const instance = await server.startInstance({ sendMail: smtpMailer(proxy.url, 'a@example.com') });
  const input = { email: 'ana@example.com' };

  await proxy.close();
  const refused = await instance.call('requestEmailSignIn', { input });
  await proxy.reopen();
  await instance.call('requestEmailSignIn', { input });
  await proxy.close();

  expect(refused).toMatchObject(refusal('unavailable', /mail server/));
  const { token } = server.standIns.mail.signInOf(input.email);
  expect((await instance.call('verifyEmailSignIn', { input: { token } })).status).toBe(200);
});

describe('a deadline that passes between one instance stopping and the next starting', () => {
  let as, lock, restarted;
  beforeEach(async () => {
    as = await server.signIn();
    lock = createSave(as, { state: 'locked' });
    const stopped = await server.startInstance();
    await stopped.call('saveLineup', lock);
    await stopped.app.close();
    // Only the new instance's clock is past the deadline: no server has seen that minute.
    restarted = await server.startInstance({ now: () => Date.parse(round.deadline) + 60 * MINUTE });
  });

  test('fields the locked draft', async () => {
    const fielded = (await getLineups(as, restarted)).filter(({ kind }) => kind === 'fielded');
    expect(fielded).toMatchObject([{ ...team, roundId: round.id, source: 'locked' }]);
  });

  test('makes the round’s drafts read-only', async () => {
    const rename = createSave(as, { name: 'Late' }, lock.params.id);
    expect(await restarted.call('saveLineup', rename)).toMatchObject(refusal('deadline-passed'));
  });
});
