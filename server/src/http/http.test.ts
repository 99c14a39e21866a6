import { routes } from '@fba/core/api/routes';
import { sql } from 'kysely';
import { administer } from '../../../dev/src/postgres';
import { startTestServer } from '../../test/harness';
import { refusal } from '../../test/refusal';

let server, as;
beforeAll(async () => {
  server = await startTestServer();
  as = await server.signIn('pro');
});
afterAll(() => server.close());

async function send(options) {
  const reply = await server.app.inject(options);
  return { status: reply.statusCode, body: reply.json() };
}

const post = (payload, type = 'application/json') =>
  send({ method: 'POST', url: '/auth/email', payload, headers: { 'content-type': type } });

describe('bad input', () => {
  test('past a limit is refused with the limit', async () => {
    expect(await post({ email: 'a'.repeat(70_000) })).toMatchObject(refusal('too-large', /64 kB/));
    const input = { objective: 'points', forceOut: Array(5000).fill('p') };
    expect(await server.call('runOptimizer', { as, input })).toMatchObject(
      refusal('bad-input', /forceOut must be at most \d+/),
    );
  });

  test('of any form gets a short refusal', async () => {
    const nested = `${'['.repeat(30_000)}${']'.repeat(30_000)}`;
    const headers = {
      authorization: `Bearer ${as.sessionToken}`,
      'content-type': 'application/json',
    };
    for (const reply of [
      await post('{'),
      await post(''),
      await post('null'),
      await post('{"__proto__":{"email":"a@example.com"}}'),
      await post(`{"email":${nested}}`),
      await post('<a/>', 'text/xml'),
      await send({ method: 'POST', url: '/usage', headers, payload: `{"event":${nested}}` }),
      await send({ url: '/projections/%E0%A4%A' }),
    ]) {
      expect(reply).toMatchObject(refusal('bad-input', /^.{10,600}$/));
    }
    expect(await send({ url: '/nowhere' })).toMatchObject(refusal('not-found'));
  });
});

test('a DELETE may carry a JSON content type and no body', async () => {
  const options = { as: await server.signIn(), headers: { 'content-type': 'application/json' } };
  expect((await server.call('deleteAccount', options)).status).toBe(200);
});

describe('rate limits', () => {
  const callsPerMinute = { account: 2, address: 2 };

  async function statuses(instance, name, calls) {
    const seen = [];
    for (const options of calls) seen.push((await instance.call(name, options)).status);
    return seen;
  }
  const via = (remoteAddress, forwarded) => ({
    remoteAddress,
    headers: { 'x-forwarded-for': forwarded },
  });

  test('count signed-in calls by account, and leave prepared replies alone', async () => {
    const limited = await server.startInstance({ callsPerMinute });
    const calls = [{ as }, { as }, { as }, { as: await server.signIn() }];
    expect(await statuses(limited, 'me', calls)).toEqual([200, 200, 429, 200]);
    expect(await statuses(limited, 'league', calls)).toEqual([200, 200, 200, 200]);
    const refused = await limited.call('lineups', { as });
    expect(refused).toMatchObject(refusal('too-many-requests', /again in \d+ s/));
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('believe no forwarded address by default', async () => {
    const limited = await server.startInstance({ callsPerMinute });
    const calls = [1, 2, 3].map((host) => via('127.0.0.1', `203.0.113.${host}`));
    expect(await statuses(limited, 'appleNonce', calls)).toEqual([200, 200, 429]);
  });

  test('behind a proxy, believe only the address that the proxy added', async () => {
    const limited = await server.startInstance({ callsPerMinute, trustProxy: ['127.0.0.0/8'] });
    const calls = [
      ...[1, 2, 3].map((host) => via('127.0.0.1', `198.51.100.${host}, 203.0.113.1`)),
      via('203.0.113.1', '203.0.113.2'),
      via('127.0.0.1', '203.0.113.2'),
    ];
    expect(await statuses(limited, 'appleNonce', calls)).toEqual([200, 200, 429, 429, 200]);
  });
});

test('while the database is away nobody is signed out, and the server recovers unaided', async () => {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  await administer(async (admin) => {
    await admin.query(`alter database ${name} allow_connections false`);
    await admin.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [name],
    );
    const names = ['health', 'league', 'me', 'lineups'];
    const replies = await Promise.all(names.map((route) => server.call(route, { as })));
    await admin.query(`alter database ${name} allow_connections true`);
    for (const reply of replies) expect(reply).toMatchObject(refusal('unavailable', /database/));
  });
  expect((await server.call('me', { as })).status).toBe(200);
});

test('a fault reaches the log and Sentry without what it quoted, and the caller not at all', async () => {
  const sendMail = ({ to, text }) =>
    sql`select ${`${to} ${text.split('\n')[2]}`}::integer`.execute(server.db);
  const faulty = await server.startInstance({ sendMail });
  const reply = await faulty.call('requestEmailSignIn', { input: { email: 'ana@example.com' } });
  expect(reply).toMatchObject(refusal('server-fault', /^Something went wrong on our side/));

  await server.standIns.services.monitor.close();
  expect(server.standIns.sentry.server).toMatchObject([{ tags: { route: 'POST /auth/email' } }]);
  for (const told of [server.logs.join(''), JSON.stringify(server.standIns.sentry.server)]) {
    expect(told).toContain('invalid input syntax for type integer');
    expect(told).not.toMatch(/example\.com|token=/);
  }
});

test('the OpenAPI description holds every route, with its parameters and sign-in', async () => {
  const { paths } = (await send({ url: '/openapi.json' })).body;
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  expect(paths['/league'].get.security).toBeUndefined();
  const { put, delete: remove } = paths['/lineups/{id}'];
  expect(put.requestBody.content['application/json'].schema.required).toContain('playerIds');
  expect(remove).toMatchObject({
    security: [{ session: [] }],
    parameters: [
      { name: 'id', in: 'path', required: true },
      { name: 'updatedAt', in: 'query', required: false },
    ],
  });
});
