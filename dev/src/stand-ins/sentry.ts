import { parseEnvelope, type Event } from '@sentry/core';
import type { FastifyInstance } from 'fastify';

export const SENTRY_PROJECTS = { app: 1, server: 2 };

/** Every item that was sent, of whatever kind, oldest first. */
export type Reports = Record<keyof typeof SENTRY_PROJECTS, Event[]>;

export async function serveSentry(http: FastifyInstance): Promise<Reports> {
  const reports: Reports = { app: [], server: [] };
  await http.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
      done(null, body),
    );
    for (const sender of ['app', 'server'] as const) {
      const path = `/sentry/api/${SENTRY_PROJECTS[sender]}/envelope/`;
      scope.post<{ Body: string }>(path, async ({ body }) => {
        const [header, items] = parseEnvelope(body);
        for (const [, payload] of items) reports[sender].push(payload as Event);
        return { id: header.event_id };
      });
    }
  });
  return reports;
}
