import type { Offering, Order } from '@fba/app/src/platform/purchases';
import { isUpgrade, knownProduct, PRODUCT_IDS, type Store } from '@fba/core/api/subscriptions';
import * as iap from 'expo-iap';

/** Where the two stores differ. */
interface StoreRules {
  store: Store;
  terms(product: iap.ProductSubscription): Promise<Omit<Offering, 'productId'> | undefined>;
  request(order: Order): Promise<iap.RequestSubscriptionPropsByPlatforms>;
  unfinished(): Promise<iap.Purchase[]>;
}

export async function subscriptionsOnSale(): Promise<iap.ProductSubscription[]> {
  const products = await iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' });
  return (products ?? []).filter((product) => product.type === 'subs');
}

export const appStore: StoreRules = {
  store: 'app-store',
  async terms(product) {
    if (product.platform !== 'ios') return undefined;
    const { subscriptionGroupIdIOS: group, introductoryPricePaymentModeIOS: offer } = product;
    const trial =
      offer === 'free-trial' && !!group && (await iap.isEligibleForIntroOfferIOS(group));
    return { price: product.displayPrice, amount: product.price ?? 0, trial };
  },
  request: async ({ productId, accountId }) => ({
    apple: { sku: productId, appAccountToken: accountId },
  }),
  unfinished: () => iap.getPendingTransactionsIOS(),
};

const phasesOf = (offer: iap.SubscriptionOffer | undefined): iap.PricingPhaseAndroid[] =>
  offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];

/** Google Play lists only the offers that this buyer may take. The base plan has a single phase. */
function offersOf(
  product: iap.ProductSubscription | undefined,
): Partial<Record<'base' | 'trial', iap.SubscriptionOffer>> {
  const offers = product?.subscriptionOffers ?? [];
  return {
    base: offers.find((offer) => phasesOf(offer).length === 1),
    trial: offers.find((offer) => phasesOf(offer)[0]?.priceAmountMicros === '0'),
  };
}

const isSuspended = (purchase: iap.Purchase): boolean =>
  'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid === true;

/** Unless it is told which subscription the new one replaces, Google Play bills for both. */
async function replacement(order: Order): Promise<Partial<iap.RequestSubscriptionAndroidProps>> {
  const purchases = await iap.getAvailablePurchases({ includeSuspendedAndroid: true });
  if (purchases.some((purchase) => isSuspended(purchase) && purchase.isAutoRenewing))
    throw new Error('Your plan is paused or on hold. Resume or cancel it in Google Play first.');
  const activePurchases = purchases.filter((purchase) => !isSuspended(purchase));
  for (const { productId, purchaseState, purchaseToken } of activePurchases) {
    const oldProductId = knownProduct(productId);
    if (!oldProductId || oldProductId === order.productId || purchaseState !== 'purchased')
      continue;
    const replacementMode = isUpgrade(oldProductId, order.productId)
      ? 'charge-full-price'
      : 'deferred';
    return {
      purchaseToken,
      subscriptionProductReplacementParams: { oldProductId, replacementMode },
    };
  }
  return {};
}

export const googlePlay: StoreRules = {
  store: 'google-play',
  async terms(product) {
    const { base, trial } = offersOf(product);
    const [billed] = phasesOf(base);
    if (!billed) return undefined;
    const amount = Number(billed.priceAmountMicros) / 1e6;
    return { price: billed.formattedPrice, amount, trial: trial !== undefined };
  },
  async request(order) {
    const { productId: sku, accountId, trialEligible } = order;
    const { base, trial } = offersOf((await subscriptionsOnSale()).find(({ id }) => id === sku));
    const offerToken = ((trialEligible && trial) || base)?.offerTokenAndroid;
    if (!offerToken) throw new Error('Google Play doesn’t offer this plan here.');
    return {
      google: {
        skus: [sku],
        subscriptionOffers: [{ sku, offerToken }],
        obfuscatedAccountId: accountId,
        ...(await replacement(order)),
      },
    };
  },
  unfinished: async () =>
    (await iap.getAvailablePurchases()).filter(
      (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
    ),
};
