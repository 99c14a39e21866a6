import rateLimit from '@fastify/rate-limit';
import { Refused } from '@fba/core/api/refusals';
import { routes, type RouteName } from '@fba/core/api/routes';
import { mapValues } from 'es-toolkit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/**
 * Each instance counts for itself. A carrier puts many managers behind one IP address, so only
 * calls without a session are counted by it.
 */
const CALLS_PER_MINUTE = {
  account: 6000,
  /** For each account: calls that spend Google's quota or read all of its rows. */
  costly: 120,
  address: 3000,
  /** For each IP address: calls that send a mail. */
  mail: 300,
};
export type CallsPerMinute = typeof CALLS_PER_MINUTE;
type Bucket = keyof CallsPerMinute;

/** Null: the reply is prepared once for everyone, so refusing would cost as much as answering. */
const SPECIAL: Partial<Record<RouteName, Bucket | null>> = {
  health: null,
  league: null,
  history: null,
  projections: null,
  insights: null,
  coachAnalytics: null,
  trackRecord: null,
  requestEmailSignIn: 'mail',
  verifyPurchase: 'costly',
  exportAccount: 'costly',
};

/** Counts a call, and refuses it past the limit. */
type Limiter = (request: FastifyRequest, reply: FastifyReply, userId?: string) => Promise<void>;
export type LimiterOf = (name: RouteName) => Limiter | undefined;

export async function rateLimiters(
  app: FastifyInstance,
  overrides: Partial<CallsPerMinute> = {},
): Promise<LimiterOf> {
  await app.register(rateLimit, { global: false, timeWindow: 60_000, cache: 20_000 });
  app.decorateRequest('userId', '');
  const byAccount = {
    keyGenerator: (request: FastifyRequest): string => request.getDecorator('userId'),
  };

  const limiters = mapValues(CALLS_PER_MINUTE, (usual, bucket): Limiter => {
    const signedIn = bucket === 'account' || bucket === 'costly';
    const max = overrides[bucket] ?? usual;
    const count = app.createRateLimit({ max, ...(signedIn && byAccount) });
    return async (request, reply, userId) => {
      request.setDecorator('userId', userId);
      const tally = await count(request);
      if (tally.isAllowed || !tally.isExceeded) return;
      reply.header('retry-after', tally.ttlInSeconds);
      const message = `Too many requests. Try again in ${tally.ttlInSeconds} s.`;
      throw new Refused('too-many-requests', message);
    };
  });

  return (name) => {
    const special = SPECIAL[name];
    if (special === null) return undefined;
    return limiters[special ?? (routes[name].access === 'public' ? 'address' : 'account')];
  };
}
