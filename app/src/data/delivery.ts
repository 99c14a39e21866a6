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
 * Hands a purchase to the server, and tells the store only once the server has settled it. Until
 * then the store offers it again, so one made while our server is down is delivered later.
 */
export async function deliver(
  session: Session,
  queries: QueryClient,
  purchase: StorePurchase,
): Promise<SubscriptionStatus> {
  const { store, receipt } = purchase;
  try {
    const status = await session.call('verifyPurchase', { input: { store, receipt } });
    queries.setQueryData(subscriptionKey(status.user.id), status);
    await session.remember(status.user);
    await purchase.finish();
    return status;
  } catch (error) {
    if (isRefusal(error, 'purchase-ended')) await purchase.finish();
    throw error;
  }
}
