import type { accountRoutes, SignedIn } from '@fba/core/api/accounts';
import { Refused } from '@fba/core/api/refusals';
import { accountOf, publishUser, signedOut, type UserRow } from '../db/users';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { issueNonce, signInWithApple } from './apple-sign-in';
import { mailSignIn, redeemCode, redeemLink } from './email-sign-in';
import { deleteAccount, exportAccount } from './personal-data';
import { extendSession, startSession } from './sessions';

export function accountHandlers(services: Services): Handlers<keyof typeof accountRoutes> {
  const { db, now } = services;
  const signIn = async (user: UserRow): Promise<SignedIn> => ({
    sessionToken: await startSession(services, user.id),
    user: publishUser(user, now()),
  });

  return {
    async requestEmailSignIn({ input }) {
      await mailSignIn(services, input.email);
      return { ok: true };
    },

    async verifyEmailSignIn({ input: { token, email, code } }) {
      if (token !== undefined) {
        return signIn(await accountOf(db, await redeemLink(services, token), now()));
      }
      if (email === undefined || code === undefined) {
        throw new Refused('bad-input', 'Send either token, or email and code.');
      }
      await redeemCode(services, email, code);
      return signIn(await accountOf(db, email, now()));
    },

    appleNonce: async () => ({ nonce: await issueNonce(services) }),

    appleSignIn: async ({ input, request }) =>
      signIn(await signInWithApple(services, input, request.log)),

    async signOut({ session }) {
      await db.deleteFrom('sessions').where('id', '=', session.id).execute();
      return { ok: true };
    },

    async me({ session }) {
      await extendSession(services, session);
      return session.user;
    },

    async setConsent({ session, input }) {
      const user = await db
        .updateTable('users')
        .set({ analyticsConsent: input.analyticsConsent })
        .where('id', '=', session.user.id)
        .returningAll()
        .executeTakeFirstOrThrow(signedOut);
      return publishUser(user, now());
    },

    exportAccount: ({ session }) => exportAccount(services, session.user),

    async deleteAccount({ session, request }) {
      await deleteAccount(services, session.user, request.log);
      return { ok: true };
    },

    async countUsage({ session, input: { event } }) {
      if (!session.user.analyticsConsent) return { ok: true };
      await db
        .insertInto('usageCounts')
        .values({ day: new Date(now()).toISOString().slice(0, 10), event, count: 1 })
        .onConflict((conflict) =>
          conflict
            .columns(['day', 'event'])
            .doUpdateSet((row) => ({ count: row('usageCounts.count', '+', 1) })),
        )
        .execute();
      return { ok: true };
    },
  };
}
