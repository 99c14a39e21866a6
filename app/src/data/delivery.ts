import type { SubscriptionStatus } from '@fba/core/api/subscriptions';
import type { QueryClient } from '@tanstack/react-query';
import type { StorePurchase } from '../platform/purchases';
import { isRefusal } from './client';
import type { Session } from './session';

export const subscriptionKey = (userId: string | undefined): unknown[] => [
  'account',
  userId,
  'subscription',
];

/**
 * Sends the receipt to the server, and finishes the store's transaction only after the server's
 * verdict. The store keeps an unfinished purchase, so one made during an outage is delivered later.
 */
export async function deliverPurchase(
  session: Session,
  queries: QueryClient,
  purchase: StorePurchase,
): Promise<SubscriptionStatus> {
  const { store, receipt } = purchase;
  // If `finish` fails, the next sync delivers the purchase again, which is idempotent.
  const finishPurchase = (): Promise<void> => purchase.finish().catch(() => undefined);
  try {
    const status = await session.call('verifyPurchase', { input: { store, receipt } });
    const queryKey = subscriptionKey(status.user.id);
    await queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, status);
    await session.updateUser(async () => status.user);
    await finishPurchase();
    return status;
  } catch (error) {
    if (isRefusal(error, 'purchase-ended')) await finishPurchase();
    throw error;
  }
}
