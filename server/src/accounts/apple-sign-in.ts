import { Refused } from '@fba/core/api/refusals';
import type { InputOf } from '@fba/core/api/routes';
import type { FastifyBaseLogger } from 'fastify';
import { appleSignInFailed, type AppleIdentity, type AppleSignIn } from '../adapters/apple';
import { inTurn } from '../db/in-turn';
import { accountOf, type UserRow } from '../db/users';
import type { Services } from '../services';
import { hashSecret, newSecret, secretExpiry } from './secrets';

function appleOf({ apple }: Services): AppleSignIn {
  if (apple) return apple;
  throw new Refused('switched-off', 'Sign in with Apple is off on this server. Use your e-mail.');
}

export async function issueNonce(services: Services): Promise<string> {
  appleOf(services);
  const { db, now, jwtSecret } = services;
  const nonce = newSecret();
  await db
    .insertInto('appleNonces')
    .values({ nonceHash: hashSecret(jwtSecret, nonce), expiresAt: secretExpiry(now()) })
    .execute();
  return nonce;
}

/** People are their subject. The address matters only the first time, to join an account. */
const accountOfIdentity = (
  { db, now }: Services,
  { subject, email }: AppleIdentity,
): Promise<UserRow> =>
  inTurn(db, `apple ${subject}`, async (trx) => {
    const known = await trx
      .selectFrom('appleIdentities')
      .innerJoin('users', 'users.id', 'appleIdentities.userId')
      .selectAll('users')
      .where('subject', '=', subject)
      .executeTakeFirst();
    if (known) return known;
    const user = await accountOf(trx, email, now());
    await trx.insertInto('appleIdentities').values({ subject, userId: user.id }).execute();
    return user;
  });

export async function signInWithApple(
  services: Services,
  { identityToken, authorizationCode }: InputOf<'appleSignIn'>,
  log: FastifyBaseLogger,
): Promise<UserRow> {
  const { db, now, jwtSecret } = services;
  const apple = appleOf(services);
  const identity = await apple.verify(identityToken);
  await db
    .deleteFrom('appleNonces')
    .where('nonceHash', '=', hashSecret(jwtSecret, identity.nonce))
    .where('expiresAt', '>', new Date(now()))
    .returning('nonceHash')
    .executeTakeFirstOrThrow(appleSignInFailed);
  const user = await accountOfIdentity(services, identity);

  // Only deleting the account needs this token, so a sign-in goes ahead without it.
  const refreshToken =
    authorizationCode &&
    (await apple
      .refreshToken(authorizationCode)
      .catch((error: Error) => log.warn({ err: error.cause ?? error }, 'Apple gave no token')));
  if (refreshToken) {
    await db
      .updateTable('appleIdentities')
      .set({ refreshToken })
      .where('subject', '=', identity.subject)
      .execute();
  }
  return user;
}
