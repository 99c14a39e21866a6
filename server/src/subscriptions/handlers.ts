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

  async function deliver(purchase: Purchase, claimantId?: string): Promise<PurchaseRow> {
    const stored = await recordPurchase(db, purchase, now(), claimantId);
    if (stored.userId && isRunning(stored, now())) await purchase.acknowledge?.();
    return stored;
  }

  return {
    subscription: ({ session }) => subscriptionStatus(db, session.user.id, now()),

    async verifyPurchase({ session: { user }, input }) {
      const store = switchedOn(input.store === 'app-store' ? appStore : googlePlay);
      const stored = await deliver(await store.readReceipt(input.receipt), user.id);
      if (!isRunning(stored, now())) throw new Refused('purchase-ended', whyEnded(stored));
      if (stored.userId !== user.id) {
        const message = 'This subscription belongs to another account. Sign in with that one.';
        throw new Refused('purchase-taken', message);
      }
      return subscriptionStatus(db, user.id, now());
    },

    async appStoreNotification({ input }) {
      const purchase = await switchedOn(appStore).readNotification(input.signedPayload);
      if (purchase) await deliver(purchase);
      return { ok: true };
    },

    async googlePlayNotification({ input, request }) {
      const bearer = bearerOf(request.headers.authorization);
      const purchase = await switchedOn(googlePlay).readNotification(bearer, input.message.data);
      if (purchase) await deliver(purchase);
      return { ok: true };
    },
  };
}
