import type { UsageEvent } from '@fba/core/api/accounts';
import type { Tier } from '@fba/core/api/fields';
import type { PaidTier, ProductId, Store } from '@fba/core/api/subscriptions';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    createdAt: Date;
    analyticsConsent: Generated<boolean>;
    /** These three follow from the user's purchases, and are rewritten whenever one changes. */
    tier: Generated<Tier>;
    tierExpiresAt: Date | null;
    /** The end of the longest plan. A Pro plan may outlast an Ultra one. */
    paidUntil: Date | null;
  };
  sessions: { id: Generated<string>; userId: string; createdAt: Date; expiresAt: Date };
  /** Mails that have not been used. They outlive their links, to count towards the limits. */
  signInMails: {
    tokenHash: string;
    codeHash: string;
    email: string;
    attempts: Generated<number>;
    expiresAt: Date;
  };
  appleNonces: { nonceHash: string; expiresAt: Date };
  appleIdentities: { subject: string; userId: string; refreshToken: string | null };
  /** One App Store transaction, one Google Play token, or an account's complimentary plan. */
  purchases: {
    store: Store | 'complimentary';
    id: string;
    subscriptionId: string;
    replaces: string | null;
    /** Null until an account claims it, and for a void one whose account was deleted. */
    userId: string | null;
    productId: ProductId | null;
    tier: PaidTier;
    trial: Generated<boolean>;
    purchasedAt: Date;
    expiresAt: Date;
    refunded: Generated<boolean>;
    /** A later purchase cut it short. This is never undone. */
    replaced: Generated<boolean>;
    statedAt: Date;
    renewsAs: ProductId | null;
    graceUntil: Date | null;
    renewalStatedAt: Date | null;
  };
  usageCounts: { day: string; event: UsageEvent; count: number };
}
