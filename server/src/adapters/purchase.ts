import { Refused } from '@fba/core/api/refusals';
import type { ProductId, Store } from '@fba/core/api/subscriptions';

/** What a store says of one purchase, in terms that both stores share. */
export interface Purchase {
  store: Store;
  /** The App Store's transaction id, or Google Play's token. */
  id: string;
  /** Shared by the App Store's renewals and plan changes. A Google Play token renews in place. */
  subscriptionId: string;
  /** The Google Play token that this plan change or resubscription succeeds. */
  replaces: string | null;
  /** The account that the app named when it was bought. */
  accountId: string | undefined;
  productId: ProductId;
  trial: boolean;
  purchasedAt: Date;
  expiresAt: Date;
  refunded: boolean;
  replaced: boolean;
  /** When the store said so. The newest statement stands. */
  statedAt: Date;
  /** An App Store receipt has none: only its notifications do. */
  renewal?: { renewsAs: ProductId | null; graceUntil: Date | null; renewalStatedAt: Date };
  /** Google Play refunds a purchase that is not acknowledged within three days. */
  acknowledge?(): Promise<void>;
}

export const invalidReceipt = (): Refused =>
  new Refused('invalid-receipt', 'The store doesn’t confirm this as a purchase of this app.');
