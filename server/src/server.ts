import cors from '@fastify/cors';
import { Refused } from '@fba/core/api/refusals';
import { SERVER_TIME_HEADER } from '@fba/core/api/route';
import { once } from 'es-toolkit';
import fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { accountHandlers } from './accounts/handlers';
import { createAuthenticator } from './accounts/sessions';
import { BODY_LIMIT_KB, errorHandler } from './http/errors';
import { serveRoutes } from './http/handlers';
import { acceptEmptyJsonBodies } from './http/json-body';
import { logOptions } from './http/logging';
import { describeApi } from './http/openapi';
import { rateLimiters } from './http/rate-limits';
import { insightHandlers } from './insights/handlers';
import { leagueHandlers } from './league/handlers';
import { lineupHandlers } from './lineups/handlers';
import { startOptimizer } from './optimizer/handlers';
import { pages } from './pages/pages';
import { watchSeason } from './season/snapshot';
import type { Context, Services } from './services';
import { subscriptionHandlers } from './subscriptions/handlers';

/** The whole server, ready to listen. */
export async function buildServer(services: Services): Promise<FastifyInstance> {
  const context: Context = { ...services, snapshot: watchSeason(services.db, services.now) };
  const answerError = errorHandler(services.monitor);
  const app = fastify({
    ...logOptions(services.log),
    bodyLimit: BODY_LIMIT_KB * 1024,
    requestTimeout: 30_000,
    trustProxy: services.trustProxy,
    frameworkErrors: answerError,
    // A request that reaches a closing server is still answered, and its connection then closed.
    return503OnClosing: false,
  });
  app.setErrorHandler(answerError).setNotFoundHandler(() => {
    throw new Refused('not-found', 'There is no such route.');
  });
  acceptEmptyJsonBodies(app);
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'etag', 'retry-after'],
    maxAge: 7200,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, services.now()).header('x-content-type-options', 'nosniff');
    done();
  });

  const optimizer = startOptimizer(context);
  app.addHook('onListen', optimizer.warmUp);
  app.addHook('onClose', optimizer.close);

  const guards = {
    authenticate: createAuthenticator(services),
    limiterOf: await rateLimiters(app, services.callsPerMinute),
  };
  serveRoutes(app, guards, {
    async health() {
      await sql`select 1`.execute(services.db);
      return { ok: true };
    },
    ...accountHandlers(services),
    ...subscriptionHandlers(services),
    ...leagueHandlers(context),
    ...lineupHandlers(context),
    ...insightHandlers(context),
    ...optimizer.handlers,
  });
  const description = once(() => describeApi(services.publicUrl));
  app.get('/openapi.json', async () => description());
  await app.register(pages, { appLink: services.appLink });
  return app;
}
