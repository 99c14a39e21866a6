import { once } from 'node:events';
import { openDevDatabase } from './database';
import { runExpo, warmBundle } from './expo';
import { CannotStart, readOptions } from './options';
import { requireFreePort } from './ports';
import { databaseUrl } from './postgres';
import { localUrl, startServers, type Ports } from './servers';

const PORTS: Ports = { api: 3000, page: 3001, app: 8081 };

function directions(database: string): string {
  const address = new URL(database);
  address.password = '';
  return `
  Start here  ${localUrl(PORTS.page)}  sign in with one click, read mail, play rounds
  App         ${localUrl(PORTS.app)}
  API         ${localUrl(PORTS.api)}
  Database    ${address.href}

Ctrl-C stops everything.`;
}

async function main(): Promise<void> {
  const options = readOptions(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd());
  // Before the database, so that a second start can't reset the one that a running start serves.
  for (const port of Object.values(PORTS)) await requireFreePort(port);
  const url = process.env.DATABASE_URL || databaseUrl(`fba_dev_${options.dataSet.key}`);
  const database = await openDevDatabase(url, options);

  // Bundling takes longest, so it runs while the season loads.
  const expo = runExpo(['start', '--localhost', '--port', String(PORTS.app)], {
    EXPO_PUBLIC_API_URL: localUrl(PORTS.api),
    EXPO_PUBLIC_STAND_INS_URL: localUrl(PORTS.page),
  });
  process.on('exit', () => expo.kill());
  const expoEnded = once(expo, 'exit');
  const bundled = warmBundle(localUrl(PORTS.app)).catch(() => false);

  let closeServers: (() => Promise<void>) | undefined = undefined;
  let stopping = false;
  async function stop(code: number): Promise<void> {
    if (stopping) return;
    stopping = true;
    expo.kill();
    await Promise.allSettled([expoEnded, closeServers?.()]);
    process.exit(code);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));
  void expoEnded.then(([code]) => stop(code ?? 1));

  if (!database.state) console.log('This database has data of its own, which is served as it is.');
  else if (database.state.now === null) console.log('Loading the season and the demo managers…');
  closeServers = (await startServers(database, options.dataSet, PORTS)).close;
  console.log(`The API is up at ${localUrl(PORTS.api)}. Waiting for the app’s bundle…`);
  const ready = await bundled;
  if (stopping) return;
  if (!ready) console.error('The app did not bundle: mend what Expo reports, then reload it.');
  console.log(directions(url));
}

try {
  await main();
} catch (error) {
  console.error(error instanceof CannotStart ? error.message : error);
  process.exit(1);
}
