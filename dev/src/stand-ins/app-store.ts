import { randomUUID } from 'node:crypto';
import { subscriptionRoutes } from '@fba/core/api/subscriptions';
import type { JWTPayload } from 'jose';
import type { Chain } from './chain';
import { APP_ID } from './keys';
import type { Change, Storefront, Subscription } from './subscription';

const TYPES: Record<Change, [type: string, subtype?: string]> = {
  bought: ['SUBSCRIBED', 'INITIAL_BUY'],
  upgraded: ['DID_CHANGE_RENEWAL_PREF', 'UPGRADE'],
  downgraded: ['DID_CHANGE_RENEWAL_PREF', 'DOWNGRADE'],
  renewed: ['DID_RENEW'],
  cancelled: ['DID_CHANGE_RENEWAL_STATUS', 'AUTO_RENEW_DISABLED'],
  'payment-failed': ['DID_FAIL_TO_RENEW', 'GRACE_PERIOD'],
  lapsed: ['EXPIRED', 'VOLUNTARY'],
  refunded: ['REFUND'],
};

const APP = { bundleId: APP_ID, environment: 'Sandbox' };

/** `stamp` gives a later time at each call, as the store's own clock would. */
export function appStorefront(chain: Chain, stamp: () => number): Storefront {
  const sign = (payload: JWTPayload): Promise<string> =>
    chain.sign({ ...payload, signedDate: stamp() });

  const receipt = ({ id, current }: Subscription): Promise<string> =>
    sign({
      ...APP,
      type: 'Auto-Renewable Subscription',
      transactionId: current.transactionId,
      originalTransactionId: id,
      productId: current.productId,
      appAccountToken: current.accountId,
      purchaseDate: current.start,
      expiresDate: current.end,
      offerType: current.trial ? 1 : undefined,
      revocationDate: current.refundedAt,
    });

  return {
    receipt,
    async notification(subscription, change) {
      const [notificationType, subtype] = TYPES[change];
      const data = {
        ...APP,
        signedTransactionInfo: await receipt(subscription),
        signedRenewalInfo: await sign({
          environment: APP.environment,
          originalTransactionId: subscription.id,
          productId: subscription.current.productId,
          autoRenewProductId: subscription.renewsAs ?? subscription.current.productId,
          autoRenewStatus: subscription.renewsAs ? 1 : 0,
          gracePeriodExpiresDate: subscription.graceUntil,
        }),
      };
      const head = { notificationType, subtype, notificationUUID: randomUUID(), version: '2.0' };
      return {
        url: subscriptionRoutes.appStoreNotification.path,
        payload: { signedPayload: await sign({ ...head, data }) },
      };
    },
  };
}
