import { createTestDatabase } from '../../server/test/database';
import { openDevDatabase } from './database';
import { readOptions } from './options';
import { requireFreePort } from './ports';
import { startServers } from './servers';

const options = readOptions([], '.');
let database, running;

async function start() {
  const opened = await openDevDatabase(database.url, options);
  const servers = await startServers(opened, options.dataSet, { api: 0, page: 0, app: 8081 });
  running = { ...servers, stop: () => servers.close().then(() => opened.db.destroy()) };
}

beforeAll(async () => {
  database = await createTestDatabase();
  await start();
});
afterAll(async () => {
  await running.stop();
  await database.drop();
});

async function api(path, token, input) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const post = input && { method: 'POST', body: JSON.stringify(input) };
  return (await fetch(running.apiUrl + path, { headers, ...post })).json();
}

async function clickSignIn(tier) {
  const reply = await fetch(`${running.pageUrl}/sign-in/${tier}`, { redirect: 'manual' });
  const token = new URL(reply.headers.get('location')).searchParams.get('token');
  return api('/auth/email/verify', '', { token });
}

const press = async (action) =>
  (await fetch(`${running.pageUrl}/actions/${action}`, { method: 'POST' })).text();
const serverTime = async () =>
  Number((await fetch(`${running.apiUrl}/health`)).headers.get('x-server-time'));

test.each(['free', 'pro', 'ultra'])(
  'one click signs in the %s manager, who has a history',
  async (tier) => {
    const { user, sessionToken } = await clickSignIn(tier);
    const { lineups } = await api('/lineups', sessionToken);
    expect(user.tier).toBe(tier);
    expect(lineups.filter((lineup) => lineup.fieldedPoints > 30)).toHaveLength(20);
    expect(new Set(lineups.flatMap((lineup) => lineup.playerIds)).size).toBeGreaterThan(25);
  },
);

test('the Ultra manager can improve his team, but not afford the three dearest players', async () => {
  const { sessionToken } = await clickSignIn('ultra');
  const run = (forceIn) => api('/optimizer/run', sessionToken, { objective: 'points', forceIn });
  const dearest = (await api('/league')).players.sort((a, b) => b.price - a.price).slice(0, 3);
  const best = await run([]);
  expect(best.expectedPoints).toBeGreaterThan(best.baseExpectedPoints);
  expect((await run(dearest.map(({ id }) => id))).message).toMatch(/^No valid lineup/);
});

test('the page shows caught mail, and a notice as text', async () => {
  await api('/auth/email', '', { email: "o'new@example.com" });
  const page = await (await fetch(`${running.pageUrl}/?notice=<b>`)).text();
  expect(page).toMatch(/to o&#39;new@example.com[^]*?<a href="[^"]+#token=/);
  expect(page).toContain('&lt;b&gt;');
});

test('a port in use is named', async () => {
  const { port } = new URL(running.apiUrl);
  await expect(requireFreePort(Number(port))).rejects.toThrow(`Port ${port} is in use`);
});

test('the buttons pass the deadline and play the round, and a restart loses neither', async () => {
  expect(await press('pass-deadline')).toContain('Round 21 is live');
  expect(await press('play-round')).toContain('Round 22 is upcoming');
  const { sessionToken } = await clickSignIn('pro');
  const before = await serverTime();
  await running.stop();
  await start();
  expect(await serverTime()).toBeGreaterThan(before);
  expect((await api('/league')).season.currentRound).toBe(22);
  expect((await api('/projections/22', sessionToken)).projections).toHaveLength(340);
  expect((await api('/lineups', sessionToken)).lineups.at(-1)).toMatchObject({
    roundId: 'demo-r21',
    source: 'carried',
    fieldedPoints: expect.any(Number),
  });
});
