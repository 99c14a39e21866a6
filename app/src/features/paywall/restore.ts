import type { SubscriptionStatus } from '@fba/core/api/subscriptions';
import type { StorePurchase } from '../../platform/purchases';

/**
 * Delivers each of `purchases` and returns the last status, or undefined if there are none. Rejects
 * only if every delivery fails, so that a refused purchase does not block a valid one.
 */
export async function deliverRestoredPurchases(
  purchases: StorePurchase[],
  deliver: (purchase: StorePurchase) => Promise<SubscriptionStatus>,
): Promise<SubscriptionStatus | undefined> {
  let status: SubscriptionStatus | undefined;
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    try {
      status = await deliver(purchase);
    } catch (error) {
      errors.push(error);
    }
  }
  if (!status && errors.length > 0) throw errors[0];
  return status;
}
