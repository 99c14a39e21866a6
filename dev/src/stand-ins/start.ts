import cors from '@fastify/cors';
import { appStore } from '@fba/server/adapters/app-store';
import { appleSignIn } from '@fba/server/adapters/apple';
import { googlePlay } from '@fba/server/adapters/google-play';
import { sentryMonitor } from '@fba/server/adapters/sentry';
import { smtpMailer } from '@fba/server/adapters/smtp';
import type { Services } from '@fba/server/services';
import fastify, { type FastifyInstance } from 'fastify';
import { appStorefront } from './app-store';
import { serveApple, type AppleStandIn } from './apple';
import { generateChain, type Chain } from './chain';
import { serveCheckout } from './checkout';
import { createCourier, type Courier } from './courier';
import { serveGooglePlay, type GoogleStandIn } from './google-play';
import { APP_ID, DEV_JWT_SECRET } from './keys';
import { startMailCatcher, type MailCatcher } from './mail';
import { SENTRY_PROJECTS, serveSentry, type Reports } from './sentry';
import { createStores, type Stores } from './stores';
import type { Subscription } from './subscription';

/** The far ends, to steer and to look into. */
export interface FarEnds {
  mail: MailCatcher;
  apple: AppleStandIn;
  google: GoogleStandIn;
  /** What signs the App Store's messages. */
  chain: Chain;
  stores: Stores;
  /** Set its `server` to receive the stores' notifications. */
  courier: Courier;
  sentry: Reports;
  /** Whoever is in here answers 503. */
  down: Set<'apple' | 'google' | 'store'>;
}

export interface StandIns extends FarEnds {
  url: string;
  /** The real adapters, pointed at the stand-ins. Add a database, and it is a server. */
  services: Omit<Services, 'db'>;
  close(): Promise<void>;
}

interface Options extends Pick<Services, 'now' | 'publicUrl' | 'appLink'> {
  /** By default any free one. */
  port?: number;
  /** Adds routes to the HTTP server before it listens. Form bodies arrive as objects. */
  addRoutes?(http: FastifyInstance, farEnds: FarEnds): void;
}

async function createHttp(down: Set<string>): Promise<FastifyInstance> {
  const http = fastify({ forceCloseConnections: true });
  // Only pages of this machine may ask: the dev page holds working sign-in links.
  await http.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ });
  http.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );
  http.addHook('onRequest', async ({ url }, reply) => {
    if (down.has(url.split('/')[1] ?? '')) return reply.code(503).send();
  });
  return http;
}

/** Starts a mail server and one HTTP server, both on 127.0.0.1, for all the outside services. */
export async function startStandIns(options: Options): Promise<StandIns> {
  const { now, publicUrl, appLink, port = 0 } = options;
  let lastStamp = 0;
  const stamp = (): number => (lastStamp = Math.max(lastStamp + 1, now()));

  const down: FarEnds['down'] = new Set();
  const http = await createHttp(down);
  const subscriptions: Subscription[] = [];
  const chain = await generateChain();
  const courier = createCourier();
  const apple = serveApple(http, now);
  const google = serveGooglePlay(http, now, publicUrl, subscriptions);
  const storefronts = { 'app-store': appStorefront(chain, stamp), 'google-play': google };
  const stores = createStores({ subscriptions, storefronts, courier, now, stamp });
  serveCheckout(http, stores);
  const sentry = await serveSentry(http);
  const mail = await startMailCatcher(now);
  const farEnds = { mail, apple, google, chain, stores, courier, sentry, down };
  options.addRoutes?.(http, farEnds);

  const url = await http.listen({ host: '127.0.0.1', port }).catch(async (error: unknown) => {
    await mail.close();
    throw error;
  });
  const monitor = sentryMonitor(
    `http://local@${new URL(url).host}/sentry/${SENTRY_PROJECTS.server}`,
  );
  const urls = {
    token: `${url}/google/token`,
    keys: `${url}/google/keys`,
    api: `${url}/google/api`,
  };

  return {
    ...farEnds,
    url,
    services: {
      now,
      publicUrl,
      appLink,
      jwtSecret: DEV_JWT_SECRET,
      sendMail: smtpMailer(mail.url, 'sign-in@example.com'),
      apple: appleSignIn({ ...apple.settings, origin: `${url}/apple` }, now),
      appStore: appStore({ bundleId: APP_ID, root: chain.root }),
      googlePlay: googlePlay({ ...google.settings, urls }, now),
      monitor,
    },
    async close() {
      await monitor.close();
      await Promise.all([http.close(), mail.close()]);
    },
  };
}
