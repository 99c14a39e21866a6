import type { AccountExport, User } from '@fba/core/api/accounts';
import type { FastifyBaseLogger } from 'fastify';
import { loadSavedLineups } from '../db/saved-lineups';
import type { Services } from '../services';

/** The reply's shape decides which columns leave: tokens and the stores' ids don't. */
export async function exportAccount({ db, now }: Services, user: User): Promise<AccountExport> {
  const identities = await db
    .selectFrom('appleIdentities')
    .select('subject')
    .where('userId', '=', user.id)
    .execute();
  const sessions = await db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', user.id)
    .execute();
  const purchases = await db
    .selectFrom('purchases')
    .selectAll()
    .where('userId', '=', user.id)
    .orderBy('purchasedAt')
    .execute();
  const runs = await db
    .selectFrom('optimizerRuns')
    .selectAll()
    .where('userId', '=', user.id)
    .orderBy('createdAt')
    .execute();
  return {
    exportedAt: new Date(now()).toISOString(),
    user,
    appleIds: identities.map(({ subject }) => subject),
    sessions: sessions.map(({ createdAt, expiresAt }) => ({
      createdAt: createdAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    })),
    purchases: purchases.map((purchase) => ({
      ...purchase,
      purchasedAt: purchase.purchasedAt.toISOString(),
      expiresAt: purchase.expiresAt.toISOString(),
    })),
    lineups: await loadSavedLineups(db, user.id),
    optimizerRuns: runs.map((run) => ({ ...run, createdAt: run.createdAt.toISOString() })),
  };
}

/** Every table that names a user cascades from `users`, the sessions too. */
export async function deleteAccount(
  { db, apple }: Services,
  user: User,
  log: FastifyBaseLogger,
): Promise<void> {
  const identities = await db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', user.id).forUpdate().execute();
    // An older copy of a void receipt still verifies, so the store's word on it stays until it
    // expires, tied to nobody. Otherwise a new account could claim a refunded plan.
    await trx
      .updateTable('purchases')
      .set({ userId: null })
      .where('userId', '=', user.id)
      .where((purchase) => purchase.or({ refunded: true, replaced: true }))
      .execute();
    const removed = await trx
      .deleteFrom('appleIdentities')
      .where('userId', '=', user.id)
      .returning('refreshToken')
      .execute();
    await trx.deleteFrom('signInMails').where('email', '=', user.email).execute();
    await trx.deleteFrom('users').where('id', '=', user.id).execute();
    return removed;
  });

  for (const { refreshToken } of identities) {
    if (!refreshToken) continue;
    await apple
      ?.revoke(refreshToken)
      .catch((error: Error) => log.warn({ err: error.cause ?? error }, 'Apple revoked no token'));
  }
}
