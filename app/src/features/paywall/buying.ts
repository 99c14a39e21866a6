import { PRODUCTS, type ProductId, type SubscriptionStatus } from '@fba/core/api/subscriptions';
import { TIER_NAMES } from '@fba/core/rules/plans';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isFinal, isRefusal } from '../../data/client';
import { deliverPurchase } from '../../data/delivery';
import { useRuntime } from '../../data/runtime-context';
import { deliverRestoredPurchases } from './restore';

const DELIVERED_LATER =
  'Your purchase is safe, but our server could not confirm it yet. Your plan starts by itself as soon as it can.';

/** How it went. Undefined where the manager backed out. */
type Ending = { done: boolean; message: string } | undefined;

function welcome({ user, plan }: SubscriptionStatus, bought?: ProductId): Ending {
  if (!bought || plan?.productId === bought)
    return { done: true, message: `${TIER_NAMES[user.tier]} is unlocked` };
  const { tier, period } = PRODUCTS[bought];
  return {
    done: true,
    message: `${TIER_NAMES[tier]} ${period} takes over when your current plan ends`,
  };
}

/** Buys a product or restores earlier purchases, and has the server confirm it. */
export function useBuying(): UseMutationResult<Ending, Error, ProductId | 'restore'> {
  const { session, queries, services } = useRuntime();

  /** A purchase would change the store account's running subscription, whoever's it is. */
  async function rejectForeignSubscription(): Promise<void> {
    for (const purchase of await services.purchases.listOwned()) {
      await deliverPurchase(session, queries, purchase).catch((error: unknown) => {
        if (isRefusal(error, 'purchase-taken')) throw error;
      });
    }
  }

  async function buy(productId: ProductId): Promise<Ending> {
    await rejectForeignSubscription();
    const { user, trialEligible, billedBy } = await session.call('subscription');
    const outcome = await services.purchases.purchase({
      productId,
      accountId: user.id,
      trialEligible,
      billedBy,
    });
    if (outcome.status === 'cancelled') return undefined;
    if (outcome.status === 'refused') throw new Error(outcome.message);
    if (outcome.status === 'pending')
      return {
        done: false,
        message: 'The store is waiting for the payment. Your plan starts as soon as it is through.',
      };
    const status = await deliverPurchase(session, queries, outcome.purchase).catch(
      (error: unknown) => {
        if (isFinal(error)) throw error;
      },
    );
    return status ? welcome(status, productId) : { done: false, message: DELIVERED_LATER };
  }

  async function restore(): Promise<Ending> {
    const purchases = await services.purchases.restore();
    const status = await deliverRestoredPurchases(purchases, (purchase) =>
      deliverPurchase(session, queries, purchase),
    );
    return status?.plan
      ? welcome(status)
      : { done: false, message: 'This store account has no running subscription.' };
  }

  return useMutation({ mutationFn: (wish) => (wish === 'restore' ? restore() : buy(wish)) });
}
