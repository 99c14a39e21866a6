import type { Tier } from '@fba/core/api/fields';
import type { Database } from '@fba/server/db/connection';
import { buildServer } from '@fba/server/server';
import { runningClock } from './clock';
import { addingOwn, saveState, type DevDatabase, type DevState } from './database';
import type { DemoOptions } from './demo/season';
import { DEMO_MANAGERS, seedManager } from './managers/seed';
import type { DataSet } from './options';
import { serveDevPage } from './page/routes';
import { roundControls } from './rounds';
import { importDemo, importFolders } from './seasons';
import { startStandIns } from './stand-ins/start';

const TIERS = Object.keys(DEMO_MANAGERS) as Tier[];
const SAVE_CLOCK_MS = 5000;

export interface Ports {
  api: number;
  page: number;
  app: number;
}

export const localUrl = (port: number): string => `http://localhost:${port}`;

const demoOf = ({ dirs, bench }: DataSet, state: DevState | undefined): DemoOptions | undefined =>
  state && dirs.length === 0 ? { bench, opensOn: state.opensOn } : undefined;

/** Imports the data set and the demo managers. Returns the eve of the open round. */
async function seed(db: Database, dirs: string[], demo: DemoOptions | undefined): Promise<number> {
  const now = await addingOwn(db, () => (demo ? importDemo(db, demo) : importFolders(db, dirs)));
  for (const tier of TIERS) await seedManager(db, tier, now);
  await saveState(db, { now });
  return now;
}

/**
 * Fills the database if it is new, then starts the API, the stand-ins and the dev page. The clock
 * stands still between runs, so the open round is still open after a week away.
 */
export async function startServers(
  { db, state }: DevDatabase,
  dataSet: DataSet,
  ports: Ports,
): Promise<{ apiUrl: string; pageUrl: string; close(): Promise<void> }> {
  const demo = demoOf(dataSet, state);
  // A killed run's clock was up to one interval past its last save, and time must not go back.
  const clock = runningClock(
    state ? (state.now ?? (await seed(db, dataSet.dirs, demo))) + SAVE_CLOCK_MS : Date.now(),
  );
  const saveClock = async (): Promise<void> => state && saveState(db, { now: clock.now() });

  const appUrl = localUrl(ports.app);
  const rounds = roundControls(db, clock, demo);
  const page = { db, clock, rounds, appUrl, tiers: state ? TIERS : [], afterAction: saveClock };
  const standIns = await startStandIns({
    now: clock.now,
    port: ports.page,
    publicUrl: localUrl(ports.api),
    appLink: `${appUrl}/`,
    addRoutes: (http, farEnds) => serveDevPage(http, farEnds, page),
  });
  const log = { level: 'warn', stream: process.stderr } as const;
  const api = await buildServer({ ...standIns.services, db, log });
  standIns.courier.server = api;
  const apiUrl = await api.listen({ host: '127.0.0.1', port: ports.api });
  // A save that fails while PostgreSQL restarts is made up for by the next.
  const saving = setInterval(() => saveClock().catch(() => {}), SAVE_CLOCK_MS);

  return {
    apiUrl,
    pageUrl: standIns.url,
    async close() {
      clearInterval(saving);
      api.server.closeAllConnections();
      await Promise.all([api.close(), standIns.close(), saveClock()]);
    },
  };
}
