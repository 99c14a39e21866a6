import type {
  Offering,
  PurchaseOutcome,
  PurchaseProvider,
  StorePurchase,
} from '@fba/app/src/platform/purchases';
import { knownProduct, type Store } from '@fba/core/api/subscriptions';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { appStore, googlePlay, subscriptionsOnSale } from './store-rules';

/** App Review guideline 2.3.10 forbids naming other mobile platforms in an iOS app. */
const OTHER_STORE_MESSAGES: Record<Store, string> = {
  'app-store': 'The App Store bills your plan. Change or cancel it there.',
  'google-play': 'Another store bills your plan. Change or cancel it where you bought it.',
};

function failure({ code, message }: { code?: iap.ErrorCode; message: string }): PurchaseOutcome {
  if (code === iap.ErrorCode.UserCancelled) return { status: 'cancelled' };
  const waits = code === iap.ErrorCode.DeferredPayment || code === iap.ErrorCode.Pending;
  return waits ? { status: 'pending' } : { status: 'refused', message };
}

/**
 * The App Store or Google Play. `androidPackage` is the app's id in Google Play.
 *
 * Each operation calls `initConnection`, which is a no-op while connected: expo-iap does not
 * reconnect after Google Play's billing service disconnects.
 */
export function storePurchases(androidPackage: string): PurchaseProvider {
  const rules = Platform.OS === 'ios' ? appStore : googlePlay;

  /** The product whose outcome `purchase` is waiting for. */
  let buying: string | undefined;

  const paidOf = (purchases: iap.Purchase[]): StorePurchase[] =>
    purchases.flatMap((purchase) => {
      const { purchaseState, purchaseToken: receipt } = purchase;
      if (purchaseState !== 'purchased' || !receipt) return [];
      const finish = async (): Promise<void> => iap.finishTransaction({ purchase });
      return [{ store: rules.store, receipt, finish }];
    });

  function outcomeOf(purchases: iap.Purchase | iap.Purchase[] | null): PurchaseOutcome {
    const [purchase] = paidOf([purchases ?? []].flat());
    return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
  }

  async function listOwned(): Promise<StorePurchase[]> {
    await iap.initConnection();
    return paidOf(await iap.getAvailablePurchases());
  }

  return {
    async getOfferings() {
      await iap.initConnection();
      const offerings: Offering[] = [];
      for (const product of await subscriptionsOnSale()) {
        const productId = knownProduct(product.id);
        const terms = await rules.terms(product);
        if (productId && terms) offerings.push({ productId, ...terms });
      }
      return offerings;
    },

    async purchase(order) {
      if (order.billedBy && order.billedBy !== rules.store)
        return { status: 'refused', message: OTHER_STORE_MESSAGES[order.billedBy] };
      const listeners: { remove(): void }[] = [];
      buying = order.productId;
      const outcome = await new Promise<PurchaseOutcome>((settle) => {
        listeners.push(
          iap.purchaseErrorListener((error) => settle(failure(error))),
          iap.purchaseUpdatedListener((purchase) => {
            if (purchase.productId === order.productId) settle(outcomeOf(purchase));
          }),
        );
        // A downgrade reaches neither listener as this product: the call returns the running plan.
        iap
          .initConnection()
          .then(() => rules.request(order))
          .then((request) => iap.requestPurchase({ type: 'subs', request }))
          .then(outcomeOf, failure)
          .then(settle);
      });
      buying = undefined;
      for (const listener of listeners) listener.remove();
      return outcome;
    },

    listOwned,

    async restore() {
      await iap.initConnection();
      await iap.restorePurchases();
      return listOwned();
    },

    async undelivered() {
      await iap.initConnection();
      return paidOf(await rules.unfinished());
    },

    onPurchase(listener) {
      const subscription = iap.purchaseUpdatedListener((purchase) => {
        if (purchase.productId !== buying) for (const paid of paidOf([purchase])) listener(paid);
      });
      return () => subscription.remove();
    },

    async manage(billedBy) {
      if (billedBy !== rules.store) throw new Error(OTHER_STORE_MESSAGES[billedBy]);
      await iap.initConnection();
      const [subscription] = await iap.getAvailablePurchases({ includeSuspendedAndroid: true });
      await iap.deepLinkToSubscriptions({
        packageNameAndroid: androidPackage,
        skuAndroid: subscription?.productId,
      });
    },
  };
}
