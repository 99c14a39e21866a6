import { Uuid, type Tier } from '@fba/core/api/fields';
import { PRODUCTS } from '@fba/core/api/subscriptions';
import { millisecondsInDay } from 'date-fns/constants';
import { compact, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Purchase } from '../adapters/purchase';
import type { Database } from '../db/connection';
import { inTurn } from '../db/in-turn';
import { accountOf } from '../db/users';
import { settleTier, type PurchaseRow } from './plans';

/** One purchase can end another account's, and they are few, so all of them take turns. */
const LEDGER = 'purchases';

/**
 * A purchase stays with the account that has it. A new one goes to the account that bought it, or,
 * if that is unknown or deleted, to the one that has its subscription, and last to the claimant.
 */
async function ownerOf(
  trx: Database,
  { store, id, subscriptionId, replaces, accountId }: Purchase,
  claimantId: string | undefined,
): Promise<string | null> {
  const related = await trx
    .selectFrom('purchases')
    .select(['id', 'userId'])
    .where('store', '=', store)
    .where('subscriptionId', 'in', compact([subscriptionId, replaces]))
    .orderBy('purchasedAt', 'desc')
    .execute();
  const candidates = compact([
    related.find((row) => row.id === id)?.userId,
    Uuid.allows(accountId) && accountId,
    ...related.map(({ userId }) => userId),
    claimantId,
  ]);
  if (candidates.length === 0) return null;
  const users = await trx
    .selectFrom('users')
    .select('id')
    .where('id', 'in', candidates)
    .forKeyShare()
    .execute();
  return candidates.find((candidate) => users.some((user) => user.id === candidate)) ?? null;
}

/** Only a newer statement overwrites, so a repeated or late message changes nothing. */
async function storeStatement(trx: Database, purchase: Purchase): Promise<void> {
  const { store, id, subscriptionId, replaces, productId, statedAt, renewal } = purchase;
  const { trial, purchasedAt, expiresAt, refunded } = purchase;
  const { tier } = PRODUCTS[productId];
  const facts = { productId, tier, trial, purchasedAt, expiresAt, refunded, statedAt };
  await trx
    .insertInto('purchases')
    .values({ store, id, subscriptionId, replaces, renewsAs: productId, ...facts })
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'id'])
        .doUpdateSet(facts)
        .where('purchases.statedAt', '<=', statedAt),
    )
    .execute();
  if (!renewal) return;
  await trx
    .updateTable('purchases')
    .set(renewal)
    .where((row) => row.and({ store, id }))
    .where((row) =>
      row('renewalStatedAt', 'is', null).or('renewalStatedAt', '<=', renewal.renewalStatedAt),
    )
    .execute();
}

/**
 * Voids what a later purchase cut short, whichever of the two was heard of first: one that the
 * store marks so, one that another names, one that was upgraded, and one whose grace period ended
 * in a payment. Returns their owners. The App Store bills a renewal up to a day before its
 * `purchased_at`, so `stated_at` also shows that a row existed before an upgrade.
 */
async function voidReplaced(trx: Database, purchase: Purchase): Promise<(string | null)[]> {
  const { store, id, subscriptionId, replaces, replaced } = purchase;
  const { rows } = await sql<{ userId: string | null }>`
    update purchases earlier set replaced = true
    where store = ${store} and subscription_id in (${subscriptionId}, ${replaces}) and not replaced
      and (
        (id = ${id} and ${replaced})
        or exists (select from purchases later where later.replaces = earlier.id)
        or exists (
          select from purchases later
          where later.subscription_id = earlier.subscription_id
            and later.purchased_at > least(earlier.purchased_at, earlier.stated_at)
            and case when later.purchased_at < earlier.expires_at
              then earlier.tier = 'pro' and later.tier = 'ultra'
              else later.purchased_at < earlier.grace_until
            end
        )
      )
    returning user_id
  `.execute(trx);
  return rows.map(({ userId }) => userId);
}

/** Stores what a store says, and settles the tier of everyone whom it touches. */
export const recordPurchase = (
  db: Database,
  purchase: Purchase,
  now: number,
  claimantId?: string,
): Promise<PurchaseRow> =>
  inTurn(db, LEDGER, async (trx) => {
    const userId = await ownerOf(trx, purchase, claimantId);
    await storeStatement(trx, purchase);
    const losers = await voidReplaced(trx, purchase);
    const stored = await trx
      .updateTable('purchases')
      .set({ userId })
      .where((row) => row.and({ store: purchase.store, id: purchase.id }))
      .returningAll()
      .executeTakeFirstOrThrow();
    for (const touched of uniq(compact([userId, ...losers]))) await settleTier(trx, touched, now);
    return stored;
  });

/**
 * Sets the complimentary plan of a lower-case address, making its account if need be. Free takes
 * the plan away. What the manager pays for is left alone. Returns the account's id.
 */
export const grant = (
  db: Database,
  email: string,
  tier: Tier,
  days: number,
  now: number,
): Promise<string> =>
  inTurn(db, LEDGER, async (trx) => {
    const { id } = await accountOf(trx, email, now);
    const key = { store: 'complimentary', id } as const;
    await trx
      .deleteFrom('purchases')
      .where((row) => row.and(key))
      .execute();
    if (tier !== 'free') {
      const [start, expiresAt] = [new Date(now), new Date(now + days * millisecondsInDay)];
      const plan = { tier, purchasedAt: start, statedAt: start, expiresAt };
      await trx
        .insertInto('purchases')
        .values({ ...key, ...plan, subscriptionId: id, userId: id })
        .execute();
    }
    await settleTier(trx, id, now);
    return id;
  });
