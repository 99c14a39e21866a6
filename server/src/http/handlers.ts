import type { User } from '@fba/core/api/accounts';
import { Refused } from '@fba/core/api/refusals';
import type { Route } from '@fba/core/api/route';
import { routes } from '@fba/core/api/routes';
import type { InputOf, OutputOf, ParamsOf, RouteName, Routes } from '@fba/core/api/routes';
import { includesTier, TIER_NAMES } from '@fba/core/rules/plans';
import { type, type Type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { JSON_TYPE, Prepared, serialize } from './prepared';
import type { LimiterOf } from './rate-limits';

export interface Session {
  id: string;
  /** In milliseconds since the epoch. */
  expiresAt: number;
  /** With the tier that holds at this moment. */
  user: User;
}

/** Refuses with `signed-out` unless the Authorization header names a live session. */
export type Authenticate = (authorization: string | undefined) => Promise<Session>;

export const bearerOf = (authorization: string | undefined): string =>
  authorization?.replace(/^Bearer /i, '') ?? '';

export const takesQuery = ({ method }: Route): boolean => method === 'GET' || method === 'DELETE';

interface Call<Name extends RouteName> {
  params: ParamsOf<Name>;
  input: InputOf<Name>;
  session: Routes[Name]['access'] extends 'public' ? undefined : Session;
  request: FastifyRequest;
}

export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (call: Call<Name>) => Promise<OutputOf<Name> | Prepared<Name>>;
};

const MAX_PROBLEMS = 3;

function parser(shape: Type | undefined): (value: unknown) => unknown {
  const strict = shape?.onDeepUndeclaredKey('delete');
  return (value) => {
    const parsed: unknown = strict?.(value);
    if (!(parsed instanceof type.errors)) return parsed;
    const problems = [...parsed]
      .slice(0, MAX_PROBLEMS)
      .map(({ propString, message }) => `${propString || 'The body'} ${message}`.slice(0, 200));
    throw new Refused('bad-input', problems.join('; '));
  };
}

/** Serves the route table: sign-in, plan and rate first, then the input, the handler and the output. */
export function serveRoutes(
  app: FastifyInstance,
  { authenticate, limiterOf }: { authenticate: Authenticate; limiterOf: LimiterOf },
  handlers: Handlers,
): void {
  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const { method, path, access } = route;
    const handler = handlers[name] as (
      call: Record<keyof Call<RouteName>, unknown>,
    ) => Promise<unknown>;
    const parseParams = parser(route.params);
    const parseInput = parser(route.input);
    const inQuery = takesQuery(route);
    const limit = limiterOf(name);

    app.route({
      method,
      url: path,
      async handler(request, reply) {
        let session: Session | undefined;
        if (access !== 'public') {
          session = await authenticate(request.headers.authorization);
          if (!includesTier(session.user.tier, access)) {
            throw new Refused('upgrade-needed', `This needs the ${TIER_NAMES[access]} plan.`);
          }
        }
        if (limit) await limit(request, reply, session?.user.id);
        const params = parseParams(request.params);
        const input = parseInput(inQuery ? request.query : request.body);
        const output = await handler({ params, input, session, request });
        if (output instanceof Prepared) return output.negotiateBody(request, reply);
        reply.type(JSON_TYPE).header('cache-control', 'no-store');
        return serialize(name, output);
      },
    });
  }
}
