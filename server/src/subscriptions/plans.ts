import type { Store, SubscriptionStatus } from '@fba/core/api/subscriptions';
import { millisecondsInDay } from 'date-fns/constants';
import { maxBy, orderBy, uniqBy } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../db/connection';
import { publishUser, signedOut } from '../db/users';

export type PurchaseRow = Selectable<Tables['purchases']>;

/** Covers Google Play's longest pause, and both stores' 60 days of billing retry. */
const MAX_SUSPENSION_MS = 93 * millisecondsInDay;

const endOf = ({ expiresAt, graceUntil }: PurchaseRow): Date =>
  graceUntil && graceUntil > expiresAt ? graceUntil : expiresAt;

export const isRunning = (purchase: PurchaseRow, now: number): boolean =>
  !purchase.refunded && !purchase.replaced && now < endOf(purchase).getTime();

const longest = (purchases: PurchaseRow[]): PurchaseRow | undefined =>
  maxBy(purchases, (purchase) => endOf(purchase).getTime());

/** The higher tier wins even where the lower one runs longer. */
const best = (running: PurchaseRow[]): PurchaseRow | undefined =>
  longest(running.filter(({ tier }) => tier === 'ultra')) ?? longest(running);

const purchasesOf = (db: Database, userId: string): Promise<PurchaseRow[]> =>
  db.selectFrom('purchases').selectAll().where('userId', '=', userId).execute();

/** Writes to the user's row what their purchases give, so that a request reads only that row. */
export async function settleTier(trx: Database, userId: string, now: number): Promise<void> {
  const running = (await purchasesOf(trx, userId)).filter((one) => isRunning(one, now));
  const [plan, last] = [best(running), longest(running)];
  await trx
    .updateTable('users')
    .set({
      tier: plan?.tier ?? 'free',
      tierExpiresAt: plan ? endOf(plan) : null,
      paidUntil: last ? endOf(last) : null,
    })
    .where('id', '=', userId)
    .execute();
}

function publishPlan(purchase: PurchaseRow): SubscriptionStatus['plan'] {
  const { store, productId, renewsAs, graceUntil, trial } = purchase;
  const state = graceUntil ? 'grace' : trial ? 'trial' : 'active';
  return { store, productId, renewsAs, state, endsAt: endOf(purchase).toISOString() };
}

/** Paused or in billing retry: after `expiresAt`, the store stated that it still renews. */
const isSuspended = ({ renewsAs, renewalStatedAt, expiresAt }: PurchaseRow, now: number): boolean =>
  renewsAs !== null &&
  renewalStatedAt !== null &&
  renewalStatedAt >= expiresAt &&
  now < renewalStatedAt.getTime() + MAX_SUSPENSION_MS;

/** The store that will charge again. Only a subscription's latest purchase has its renewal state. */
function findBillingStore(purchases: PurchaseRow[], now: number): Store | null {
  const newestFirst = orderBy(
    purchases.filter(({ replaced }) => !replaced),
    ['purchasedAt'],
    ['desc'],
  );
  for (const purchase of uniqBy(newestFirst, ({ subscriptionId }) => subscriptionId)) {
    if (purchase.store === 'complimentary' || purchase.refunded || !purchase.renewsAs) continue;
    if (isRunning(purchase, now) || isSuspended(purchase, now)) return purchase.store;
  }
  return null;
}

export async function subscriptionStatus(
  db: Database,
  userId: string,
  now: number,
): Promise<SubscriptionStatus> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
  const purchases = await purchasesOf(db, userId);
  const plan = best(purchases.filter((purchase) => isRunning(purchase, now)));
  return {
    user: publishUser(user, now),
    trialEligible: purchases.every(({ store }) => store === 'complimentary'),
    plan: plan ? publishPlan(plan) : null,
    billedBy: findBillingStore(purchases, now),
  };
}
