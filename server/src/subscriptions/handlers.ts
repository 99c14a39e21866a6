import { Refused } from '@fba/core/api/refusals';
import type { subscriptionRoutes } from '@fba/core/api/subscriptions';
import type { Purchase } from '../adapters/purchase';
import { bearerOf, type Handlers } from '../http/handlers';
import type { Services } from '../services';
import { recordPurchase } from './ledger';
import { isRunning, subscriptionStatus, type PurchaseRow } from './plans';

function switchedOn<Store>(store: Store | undefined): Store {
  if (store) return store;
  throw new Refused('switched-off', 'Purchases from this store are off on this server.');
}

function whyEnded({ refunded, replaced }: PurchaseRow): string {
  if (refunded) return 'This purchase was refunded.';
  return replaced ? 'Another plan has replaced this purchase.' : 'This subscription has ended.';
}

export function subscriptionHandlers(
  services: Services,
): Handlers<keyof typeof subscriptionRoutes> {
  const { db, now, appStore, googlePlay } = services;

  /** A failed acknowledgement rejects, so that the store sends the notification again. */
  async function applyNotification(purchase: Purchase): Promise<void> {
    const stored = await recordPurchase(db, purchase, now());
    if (stored.userId && isRunning(stored, now())) await purchase.acknowledge?.();
  }

  return {
    subscription: ({ session }) => subscriptionStatus(db, session.user.id, now()),

    async verifyPurchase({ session: { user }, input, request }) {
      const store = switchedOn(input.store === 'app-store' ? appStore : googlePlay);
      const purchase = await store.readReceipt(input.receipt);
      const stored = await recordPurchase(db, purchase, now(), user.id);
      if (!isRunning(stored, now())) throw new Refused('purchase-ended', whyEnded(stored));
      // Google answers 409 if its notification is being acknowledged concurrently. The plan is
      // already stored, and the app acknowledges too, so a failure here must not fail the call.
      await purchase
        .acknowledge?.()
        .catch((error: Error) => request.log.warn({ err: error.cause }, 'acknowledgement failed'));
      if (stored.userId !== user.id) {
        const message = 'This subscription belongs to another account. Sign in with that one.';
        throw new Refused('purchase-taken', message);
      }
      return subscriptionStatus(db, user.id, now());
    },

    async appStoreNotification({ input }) {
      const purchase = await switchedOn(appStore).readNotification(input.signedPayload);
      if (purchase) await applyNotification(purchase);
      return { ok: true };
    },

    async googlePlayNotification({ input, request }) {
      const bearer = bearerOf(request.headers.authorization);
      const purchase = await switchedOn(googlePlay).readNotification(bearer, input.message.data);
      if (purchase) await applyNotification(purchase);
      return { ok: true };
    },
  };
}
