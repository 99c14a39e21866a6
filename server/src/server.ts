import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@fba/core/api/route';
import fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { authenticator } from './accounts/sessions';
import { answerErrors } from './http/errors';
import { serveRoutes } from './http/handlers';
import { insightHandlers } from './insights/handlers';
import { leagueHandlers } from './league/handlers';
import { lineupHandlers } from './lineups/handlers';
import { startOptimizer } from './optimizer/handlers';
import { watchSeason } from './season/snapshot';
import type { Context, Services } from './services';

/** The whole server, ready to listen. */
export async function buildServer(services: Services): Promise<FastifyInstance> {
  const context: Context = { ...services, snapshot: watchSeason(services.db, services.now) };
  const app = fastify({ bodyLimit: 64 * 1024 });
  answerErrors(app);
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'etag'],
    maxAge: 7200,
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, services.now());
    done();
  });

  const optimizer = startOptimizer(context);
  app.addHook('onClose', optimizer.close);

  serveRoutes(app, authenticator(services), {
    async health() {
      await sql`select 1`.execute(services.db);
      return { ok: true };
    },
    ...leagueHandlers(context),
    ...lineupHandlers(context),
    ...insightHandlers(context),
    ...optimizer.handlers,
  });
  return app;
}
