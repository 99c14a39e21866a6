import { type } from 'arktype';
import { User } from './accounts';
import { Done, type Tier } from './fields';
import type { RouteTable } from './route';

export type PaidTier = Exclude<Tier, 'free'>;

export interface Product {
  tier: PaidTier;
  period: 'weekly' | 'monthly' | 'yearly';
  /** Free days for a new subscriber. */
  trialDays: number;
}

/** What is on sale, by the id that it has in both stores. The stores set the prices. */
export const PRODUCTS = {
  pro_weekly: { tier: 'pro', period: 'weekly', trialDays: 0 },
  pro_monthly: { tier: 'pro', period: 'monthly', trialDays: 7 },
  pro_yearly: { tier: 'pro', period: 'yearly', trialDays: 7 },
  ultra_weekly: { tier: 'ultra', period: 'weekly', trialDays: 0 },
  ultra_monthly: { tier: 'ultra', period: 'monthly', trialDays: 7 },
  ultra_yearly: { tier: 'ultra', period: 'yearly', trialDays: 7 },
} as const satisfies Record<string, Product>;

export type ProductId = keyof typeof PRODUCTS;
export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];
const ProductId = type.enumerated(...PRODUCT_IDS);

export const knownProduct = (id: string | undefined): ProductId | undefined =>
  PRODUCT_IDS.find((known) => known === id);

/** An upgrade starts at once. Any other change of plan waits for the renewal. */
export const isUpgrade = (from: ProductId, to: ProductId): boolean =>
  PRODUCTS[from].tier === 'pro' && PRODUCTS[to].tier === 'ultra';

const Store = type("'app-store' | 'google-play'");
export type Store = typeof Store.infer;

/** The App Store's signed transaction, or Google Play's purchase token. */
const Receipt = type({ store: Store, receipt: '0 < string <= 20000' });
export type Receipt = typeof Receipt.infer;

const SubscriptionStatus = type({
  user: User,
  /** False once the account has subscribed in either store. */
  trialEligible: 'boolean',
  /** What gives the account its tier; null on Free. */
  plan: type({
    store: Store.or("'complimentary'"),
    productId: ProductId.or('null'),
    /** In `grace` a renewal's payment has failed, and the store is still trying. */
    state: "'trial' | 'active' | 'grace'",
    endsAt: 'string',
    /** What the store bills next: another product after a downgrade, null after cancelling. */
    renewsAs: ProductId.or('null'),
  }).or('null'),
  /** The store that will bill again, even if the account is deleted. */
  billedBy: Store.or('null'),
});
export type SubscriptionStatus = typeof SubscriptionStatus.infer;

export const subscriptionRoutes = {
  subscription: {
    method: 'GET',
    path: '/subscriptions',
    access: 'free',
    summary: "The account's plan, and whether it may start a trial",
    output: SubscriptionStatus,
  },
  verifyPurchase: {
    method: 'POST',
    path: '/subscriptions/verify',
    access: 'free',
    summary: "Check a store's receipt and give the account its plan. Safe to repeat",
    input: Receipt,
    output: SubscriptionStatus,
  },
  appStoreNotification: {
    method: 'POST',
    path: '/subscriptions/notifications/app-store',
    access: 'public',
    summary: 'Takes App Store Server Notifications, version 2',
    input: type({ signedPayload: 'string' }),
    output: Done,
  },
  googlePlayNotification: {
    method: 'POST',
    path: '/subscriptions/notifications/google-play',
    access: 'public',
    summary: "Takes Google Play's developer notifications, as an authenticated Pub/Sub push",
    input: type({ message: { data: 'string' } }),
    output: Done,
  },
} as const satisfies RouteTable;
