import { subtle, type webcrypto } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { memoize } from 'es-toolkit';
import { jwtVerify, SignJWT } from 'jose';
import { publishUser, signedOut } from '../db/users';
import { bearerOf, type Authenticate } from '../http/handlers';
import type { Services } from '../services';

/** A session ends after this long unused. Its token lasts a year, so that a season fits in it. */
export const SESSION_IDLE_DAYS = 90;
const IDLE_MS = SESSION_IDLE_DAYS * millisecondsInDay;
const TOKEN_MS = 365 * millisecondsInDay;
const ISSUER = 'fantasy-basketball-analytics';
const AUDIENCE = 'session';

type SessionServices = Pick<Services, 'db' | 'now' | 'jwtSecret'>;

const keyOf = memoize((secret: string): Promise<webcrypto.CryptoKey> =>
  subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

/** Stores a session and signs its token. */
export async function startSession(
  { db, now, jwtSecret }: SessionServices,
  userId: string,
): Promise<string> {
  const { id } = await db
    .insertInto('sessions')
    .values({ userId, createdAt: new Date(now()), expiresAt: new Date(now() + IDLE_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return new SignJWT({ jti: id, iss: ISSUER, aud: AUDIENCE })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(now() + TOKEN_MS))
    .sign(await keyOf(jwtSecret));
}

/** Starts the session's idle time anew, writing at most once a day. */
export async function extendSession({ db, now }: SessionServices, id: string): Promise<void> {
  const expiry = now() + IDLE_MS;
  await db
    .updateTable('sessions')
    .set({ expiresAt: new Date(expiry) })
    .where('id', '=', id)
    .where('expiresAt', '<', new Date(expiry - millisecondsInDay))
    .execute();
}

export function authenticator({ db, now, jwtSecret }: SessionServices): Authenticate {
  return async (authorization) => {
    const at = new Date(now());
    const claims = await jwtVerify(bearerOf(authorization), await keyOf(jwtSecret), {
      algorithms: ['HS256'],
      issuer: ISSUER,
      audience: AUDIENCE,
      requiredClaims: ['exp', 'jti'],
      currentDate: at,
    }).catch(() => undefined);
    const id = claims?.payload.jti;
    if (!id) throw signedOut();
    const row = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .where('sessions.id', '=', id)
      .where('sessions.expiresAt', '>', at)
      .executeTakeFirstOrThrow(signedOut);
    return { id, user: publishUser(row, now()) };
  };
}
