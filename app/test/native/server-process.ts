// The test server, in a child process: jest-expo's environment resolves modules as a phone does.
import { DEMO_MANAGERS, seedManager } from '../../../dev/src/managers/seed';
import { SENTRY_PROJECTS } from '../../../dev/src/stand-ins/sentry';
import { startTestServer } from '../../../server/test/harness';

async function startServer() {
  const server = await startTestServer({ data: process.argv[2], ticking: true });
  process.on('disconnect', () => server.close());
  const { email } = DEMO_MANAGERS.ultra;
  await seedManager(server.db, 'ultra', server.clock.now());
  await server.call('requestEmailSignIn', { input: { email } });
  const signInToken = server.standIns.mail.signInOf(email).token;
  const league = (await server.call('league')).body;
  const sentryDsn = `http://local@${new URL(server.standIns.url).host}/sentry/${SENTRY_PROJECTS.app}`;
  process.send({ apiUrl: await server.listen(), sentryDsn, signInToken, league });
}

void startServer();
