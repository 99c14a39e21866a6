import type { Tier } from '@fba/core/api/fields';
import type { Database } from '@fba/server/db/connection';
import { watchSeason } from '@fba/server/season/snapshot';
import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import { DEMO_MANAGERS, seedManager } from '../managers/seed';
import type { RoundControls } from '../rounds';
import type { FarEnds } from '../stand-ins/start';
import { createActions } from './actions';
import { renderPage } from './render';

interface PageParts {
  db: Database;
  clock: Clock;
  rounds: RoundControls;
  appUrl: string;
  /** The demo managers that this database has. */
  tiers: Tier[];
  afterAction(): Promise<void>;
}

/** The dev page, its buttons and its sign-in links. */
export function serveDevPage(http: FastifyInstance, farEnds: FarEnds, parts: PageParts): void {
  const { db, clock, appUrl, tiers } = parts;
  const actions = createActions(parts.rounds, clock, farEnds.stores);
  const snapshot = watchSeason(db, clock.now);

  http.get<{ Querystring: { notice?: string } }>('/', async ({ query }, reply) => {
    const { league } = await snapshot();
    const users = await db.selectFrom('users').select(['id', 'email']).execute();
    const emails = new Map(users.map(({ id, email }) => [id, email]));
    const notice = query.notice?.toString();
    const view = { ...farEnds, appUrl, now: clock.now(), league, tiers, emails, actions, notice };
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .send(renderPage(view));
  });

  for (const [name, { label, run }] of Object.entries(actions)) {
    http.post<{ Querystring: { account?: string } }>(
      `/actions/${name}`,
      async ({ query }, reply) => {
        let notice: string;
        try {
          notice = (await run(query.account ?? '')) ?? `${label}: done.`;
        } catch (error) {
          notice = `${label}: ${(error as Error).message}`;
        }
        await parts.afterAction();
        return reply.redirect(`/?${new URLSearchParams({ notice })}`, 303);
      },
    );
  }

  // Each click has a mail sent and follows its link, as the manager would.
  for (const tier of tiers) {
    http.get(`/sign-in/${tier}`, async (_request, reply) => {
      const { email } = DEMO_MANAGERS[tier];
      await seedManager(db, tier, clock.now());
      await farEnds.courier.server?.inject({
        method: 'POST',
        url: '/auth/email',
        payload: { email },
      });
      return reply.redirect(`${appUrl}/sign-in?token=${farEnds.mail.signInOf(email).token}`);
    });
  }
}
