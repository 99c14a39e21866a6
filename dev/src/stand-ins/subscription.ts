import type { ProductId, Store } from '@fba/core/api/subscriptions';

/** One stretch that was paid for, or given as a trial. */
export interface Period {
  /** The App Store's name for it. */
  transactionId: string;
  /** Google Play's: a renewal keeps the token, and a plan change links a new one to the old. */
  token: string;
  linkedToken?: string;
  /** Set on a resubscription made in the Play Store, which names no account. */
  expiredToken?: string;
  accountId: string | undefined;
  productId: ProductId;
  start: number;
  end: number;
  trial: boolean;
  refundedAt?: number;
  /** Makes Google Play report this state, such as ON_HOLD. */
  playState?: string;
  /** Makes Google Play fail each acknowledgement with this HTTP status. */
  acknowledgeErrorStatus?: number;
  /** The app has finished it, or the server has acknowledged it. */
  finished: boolean;
}

export interface Subscription {
  id: string;
  store: Store;
  /** The store's account, which is not the app's. */
  buyer: string;
  current: Period;
  /** Oldest first. */
  earlier: Period[];
  renewsAs: ProductId | null;
  graceUntil?: number;
}

export type Change =
  | 'bought'
  | 'upgraded'
  | 'downgraded'
  | 'renewed'
  | 'cancelled'
  | 'payment-failed'
  | 'lapsed'
  | 'refunded';

/** A request that a store makes of our server. */
export interface Notification {
  url: string;
  /** Signed anew for each attempt. */
  bearer?(): Promise<string>;
  payload: object;
}

/** How one store puts a subscription into words. */
export interface Storefront {
  receipt(subscription: Subscription): Promise<string>;
  notification(subscription: Subscription, change: Change): Promise<Notification>;
}
