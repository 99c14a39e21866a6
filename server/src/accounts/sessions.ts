import { Refused } from '@fba/core/api/refusals';
import { tierAt } from '@fba/core/rules/plans';
import { jwtVerify, SignJWT } from 'jose';
import type { Authenticate } from '../http/handlers';
import type { Services } from '../services';

const SESSION_MS = 90 * 24 * 60 * 60 * 1000;
const AUDIENCE = 'fantasy-basketball-analytics';

type SessionServices = Pick<Services, 'db' | 'now' | 'jwtSecret'>;

/** Stores a session and signs its token. */
export async function startSession(
  { db, now, jwtSecret }: SessionServices,
  userId: string,
): Promise<string> {
  const expiresAt = new Date(now() + SESSION_MS);
  const { id } = await db
    .insertInto('sessions')
    .values({ userId, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(id)
    .setAudience(AUDIENCE)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(jwtSecret));
}

export function authenticator({ db, now, jwtSecret }: SessionServices): Authenticate {
  return async (authorization) => {
    const claims = await jwtVerify(
      authorization?.replace(/^Bearer /i, '') ?? '',
      Buffer.from(jwtSecret),
      {
        algorithms: ['HS256'],
        audience: AUDIENCE,
        requiredClaims: ['exp', 'jti'],
        currentDate: new Date(now()),
      },
    ).catch(() => undefined);
    const id = claims?.payload.jti;
    const row =
      id &&
      (await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .selectAll('users')
        .where('sessions.id', '=', id)
        .executeTakeFirst());
    if (!id || !row) throw new Refused('signed-out', 'Sign in to continue.');
    const user = {
      ...row,
      createdAt: row.createdAt.toISOString(),
      tierExpiresAt: row.tierExpiresAt?.toISOString() ?? null,
    };
    return { id, user: { ...user, tier: tierAt(user, now()) } };
  };
}
