import type { ProductId, Receipt, Store } from '@fba/core/api/subscriptions';

/** A product as the store sells it to this buyer. `PRODUCTS` has its tier and period. */
export interface Offering {
  productId: ProductId;
  /** What each period is billed at, as the store writes it: "€4.99". */
  price: string;
  /** The same as a number, for comparing periods. */
  amount: number;
  /** Whether the store would start this buyer on a free trial. */
  trial: boolean;
}

export interface Order {
  productId: ProductId;
  /** The user's id. The store signs it into the receipt, which ties the purchase to the account. */
  accountId: string;
  /** The server's word on this account. Only Google Play lets an app withhold a trial. */
  trialEligible: boolean;
  /** The store that bills this account. Another store refuses the order, since both would charge. */
  billedBy: Store | null;
}

export interface StorePurchase extends Receipt {
  /**
   * Tells the store that the purchase was delivered. Call it once the server has accepted the
   * receipt or answered `purchase-ended`. Until then the purchase stays among `undelivered`.
   */
  finish(): Promise<void>;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  /** It waits for a parent's approval or a slow payment, and arrives through `onPurchase`. */
  | { status: 'pending' }
  | { status: 'cancelled' }
  /** With the store's own words. */
  | { status: 'refused'; message: string };

/** The phone's store. All but `purchase` reject with the store's message when it fails. */
export interface PurchaseProvider {
  getOfferings(): Promise<Offering[]>;
  /** Subscribes or changes plan. An upgrade starts at once, any other change at renewal. */
  purchase(order: Order): Promise<PurchaseOutcome>;
  /** The store account's running subscriptions, as this phone knows them. */
  listOwned(): Promise<StorePurchase[]>;
  /** `listOwned` after a sync with the store. It may ask for a password, so call it on a tap. */
  restore(): Promise<StorePurchase[]>;
  /** Paid for and not yet finished. The store keeps these across restarts, and asks nothing. */
  undelivered(): Promise<StorePurchase[]>;
  /** Reports purchases that complete outside `purchase`. Returns the way to stop listening. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
  /** Opens the store's subscription settings. Rejects if `billedBy` is not this phone's store. */
  manage(billedBy: Store): Promise<void>;
}
