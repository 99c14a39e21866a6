import { randomUUID } from 'node:crypto';
import type { Tier } from '@fba/core/api/fields';
import { routes, type RouteName } from '@fba/core/api/routes';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { runningClock } from '../../dev/src/clock';
import { startStandIns } from '../../dev/src/stand-ins/start';
import { connect } from '../src/db/connection';
import { takesQuery } from '../src/http/handlers';
import { buildServer } from '../src/server';
import type { Services } from '../src/services';
import { grant } from '../src/subscriptions/ledger';
import { createTestDatabase, type TestData } from './database';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

interface Options {
  data?: TestData;
  /** By default the clock stands still until it is moved. */
  ticking?: boolean;
  /** Replaces some of the server's services, such as `appLink` or `callsPerMinute`. */
  services?: Partial<Services>;
}

export interface CallOptions extends Pick<InjectOptions, 'headers' | 'remoteAddress'> {
  /** What `signIn` returned. Without it, the call is a guest's. */
  as?: { sessionToken: string };
  params?: Record<string, string | number>;
  input?: object;
}

function createClock(start: number, ticking: boolean) {
  let time = start;
  const still = { now: () => time, set: (to: number) => void (time = to) };
  const { now, set } = ticking ? runningClock(start) : still;
  return {
    now,
    set: (to: number | string | Date) => set(new Date(to).getTime()),
    advance: (ms: number) => set(now() + ms),
  };
}

/** Calls a route by its name in the table. */
const caller =
  (app: FastifyInstance) =>
  async (name: RouteName, { as, params = {}, input, headers, ...rest }: CallOptions = {}) => {
    const route = routes[name];
    const reply = await app.inject({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key]!)),
      headers: { ...(as && { authorization: `Bearer ${as.sessionToken}` }), ...headers },
      [takesQuery(route) ? 'query' : 'payload']: input,
      ...rest,
    });
    const isJson = reply.body && !reply.headers['content-encoding'];
    return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : null };
  };

/**
 * The real server on a database of its own, with the real adapters talking to the stand-ins. The
 * clock starts on the eve of the open round.
 */
export async function startTestServer({ data, ticking = false, services: own }: Options = {}) {
  const database = await createTestDatabase(data);
  const { db } = database;
  const clock = createClock(database.now, ticking);
  const standIns = await startStandIns({
    now: clock.now,
    publicUrl: own?.publicUrl ?? 'http://localhost:3000',
    appLink: 'fba://',
  });
  /** Every line that any instance has logged. */
  const logs: string[] = [];
  const log = { level: 'info', stream: { write: (line: string) => logs.push(line) } } as const;
  const apps: FastifyInstance[] = [];

  async function instance(overrides: Partial<Services>) {
    const app = await buildServer({ ...standIns.services, db, log, ...own, ...overrides });
    apps.push(app);
    return {
      app,
      call: caller(app),
      /** Returns the server's URL. */
      listen: (port = 0) => app.listen({ host: '127.0.0.1', port }),
    };
  }

  const first = await instance({});
  standIns.courier.server = first.app;

  return {
    ...first,
    db,
    databaseUrl: database.url,
    clock,
    standIns,
    logs,

    /** Signs in by the mailed link: `{sessionToken, user}`. A paid tier is granted for a year. */
    async signIn(tier: Tier = 'free', email = `${tier}-${randomUUID().slice(0, 8)}@example.com`) {
      if (tier !== 'free') await grant(db, email, tier, 365, clock.now());
      await first.call('requestEmailSignIn', { input: { email } });
      const { token } = standIns.mail.signInOf(email);
      const { status, body } = await first.call('verifyEmailSignIn', { input: { token } });
      if (status !== 200) throw new Error(body.message);
      return body;
    },

    /** Another server on the same database, with a connection pool of its own. */
    async startInstance(overrides: Partial<Services> = {}) {
      const pool = connect(database.url);
      const other = await instance({ db: pool, ...overrides });
      other.app.addHook('onClose', () => pool.destroy());
      return other;
    },

    async close() {
      for (const app of apps) app.server.closeAllConnections();
      await Promise.all(apps.map((app) => app.close()));
      await standIns.close();
      await database.drop();
    },
  };
}
