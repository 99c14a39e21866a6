import { subtle, type webcrypto } from 'node:crypto';
import DataLoader from 'dataloader';
import { millisecondsInDay } from 'date-fns/constants';
import { keyBy, memoize } from 'es-toolkit';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/connection';
import { publishUser, signedOut, type UserRow } from '../db/users';
import { bearerOf, type Authenticate, type Session } from '../http/handlers';
import type { Services } from '../services';

/** A session ends after this long unused. Its token lasts a year, so that a season fits in it. */
export const SESSION_IDLE_DAYS = 90;
const IDLE_MS = SESSION_IDLE_DAYS * millisecondsInDay;
const TOKEN_MS = 365 * millisecondsInDay;
const ISSUER = 'fantasy-basketball-analytics';
const AUDIENCE = 'session';
const MAX_CACHED_TOKENS = 10_000;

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

/** Restarts the session's idle timeout, writing at most once a day. */
export async function extendSession({ db, now }: SessionServices, session: Session): Promise<void> {
  const expiresAt = now() + IDLE_MS;
  if (expiresAt - session.expiresAt <= millisecondsInDay) return;
  await db
    .updateTable('sessions')
    .set({ expiresAt: new Date(expiresAt) })
    .where('id', '=', session.id)
    .execute();
}

type SessionRow = UserRow & { sessionExpiresAt: Date };

/** The user and expiry of each of `sessionIds`, in order; undefined for an unknown id. */
async function loadSessions(
  db: Database,
  sessionIds: readonly string[],
): Promise<(SessionRow | undefined)[]> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'sessions.expiresAt as sessionExpiresAt'])
    .where('sessions.id', 'in', sessionIds)
    .execute();
  const rowsById = keyBy(rows, (row) => row.sessionId);
  return sessionIds.map((id) => rowsById[id]);
}

interface Claims {
  jti: string;
  exp: number;
}

/**
 * A token's signature is verified once, and its row is read on every request, so a sign-out or a
 * change of plan applies at once on every instance. Requests that arrive together share one query.
 */
export function createAuthenticator({ db, now, jwtSecret }: SessionServices): Authenticate {
  const claimsByToken = new LRUCache<string, Claims>({ max: MAX_CACHED_TOKENS });
  const sessionLoader = new DataLoader((ids: readonly string[]) => loadSessions(db, ids), {
    cache: false,
    maxBatchSize: 500,
    batchScheduleFn: (dispatch) => setImmediate(dispatch),
  });

  async function verifyToken(token: string): Promise<Claims> {
    const { payload } = await jwtVerify<Claims>(token, await keyOf(jwtSecret), {
      algorithms: ['HS256'],
      issuer: ISSUER,
      audience: AUDIENCE,
      requiredClaims: ['exp', 'jti'],
      currentDate: new Date(now()),
    }).catch(() => Promise.reject(signedOut()));
    claimsByToken.set(token, payload);
    return payload;
  }

  return async (authorization) => {
    const token = bearerOf(authorization);
    const { jti: id, exp } = claimsByToken.get(token) ?? (await verifyToken(token));
    const row = await sessionLoader.load(id);
    if (!row) throw signedOut();
    const expiresAt = row.sessionExpiresAt.getTime();
    if (now() >= Math.min(expiresAt, exp * 1000)) throw signedOut();
    return { id, expiresAt, user: publishUser(row, now()) };
  };
}
