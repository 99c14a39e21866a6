import { randomUUID } from 'node:crypto';
import { subscriptionRoutes } from '@fba/core/api/subscriptions';
import type { GooglePlaySettings } from '@fba/server/adapters/google-play';
import { once } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, type JWTPayload } from 'jose';
import { APP_ID, lifetime, signingKey } from './keys';
import type { Change, Period, Storefront, Subscription } from './subscription';

/** One key for the process, since generating it takes longer than the rest of a test's setup. */
const getSigningKey = once(signingKey);

const TYPES: Record<Change, number> = {
  renewed: 2,
  cancelled: 3,
  bought: 4,
  upgraded: 4,
  downgraded: 4,
  'payment-failed': 6,
  refunded: 12,
  lapsed: 13,
};

const PURCHASES = `/google/api/applications/${APP_ID}/purchases`;
const PUSH_PATH = subscriptionRoutes.googlePlayNotification.path;

export interface GoogleStandIn extends Storefront {
  settings: GooglePlaySettings;
  /** The token of a Pub/Sub push. `claims` replace the right ones. */
  pushToken(claims?: JWTPayload): Promise<string>;
}

function stateOf({ renewsAs, graceUntil }: Subscription, expired: boolean): string {
  if (expired) return 'EXPIRED';
  if (graceUntil) return 'IN_GRACE_PERIOD';
  return renewsAs ? 'ACTIVE' : 'CANCELED';
}

/** A replaced token is reported as still running, which is the worst that the server must handle. */
function describe(subscription: Subscription, period: Period, now: number): object {
  const { renewsAs, graceUntil } = subscription;
  const expiry = period.refundedAt ?? graceUntil ?? period.end;
  const waiting = renewsAs && renewsAs !== period.productId ? { productId: renewsAs } : undefined;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    startTime: new Date(period.start),
    subscriptionState: `SUBSCRIPTION_STATE_${period.playState ?? stateOf(subscription, expiry <= now)}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${period.finished ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: period.linkedToken,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: period.accountId },
    outOfAppPurchaseContext:
      period.expiredToken && !period.finished
        ? { expiredPurchaseToken: period.expiredToken }
        : undefined,
    lineItems: [
      {
        productId: period.productId,
        expiryTime: new Date(expiry),
        autoRenewingPlan: renewsAs && !waiting ? { autoRenewEnabled: true } : {},
        offerPhase: period.trial ? { freeTrial: {} } : { basePrice: {} },
        deferredItemReplacement: waiting,
      },
      ...(waiting ? [{ ...waiting, autoRenewingPlan: { autoRenewEnabled: true } }] : []),
    ],
  };
}

export function serveGooglePlay(
  http: FastifyInstance,
  now: () => number,
  publicUrl: string,
  subscriptions: Subscription[],
): GoogleStandIn {
  // One key plays both Google's and the service account's, since making one takes a while.
  const key = getSigningKey();
  const accessToken = randomUUID();
  const settings = {
    packageName: APP_ID,
    clientEmail: 'server@example.com',
    privateKey: key.privateKey,
    pushEmail: 'push@example.com',
    pushAudience: publicUrl + PUSH_PATH,
  };

  http.get('/google/keys', async () => ({ keys: [key.published] }));

  http.post<{ Body: { assertion: string } }>('/google/token', async ({ body }) => {
    await jwtVerify(body.assertion, key.publicKey, {
      issuer: settings.clientEmail,
      audience: 'https://oauth2.googleapis.com/token',
      requiredClaims: ['scope', 'iat', 'exp'],
      currentDate: new Date(now()),
    });
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 };
  });

  for (const [method, path] of [
    ['GET', 'subscriptionsv2/tokens/:token'],
    ['POST', 'subscriptions/:product/tokens/:token([^:]+)::acknowledge'],
  ] as const) {
    http.route<{ Params: { token: string } }>({
      method,
      url: `${PURCHASES}/${path}`,
      async handler({ headers, params }, reply) {
        if (headers.authorization !== `Bearer ${accessToken}`) return reply.code(401).send();
        for (const subscription of subscriptions) {
          const periods = [...subscription.earlier, subscription.current];
          const period = periods.findLast(({ token }) => token === params.token);
          if (!period) continue;
          if (method === 'GET') return describe(subscription, period, now());
          if (period.acknowledgeErrorStatus)
            return reply.code(period.acknowledgeErrorStatus).send();
          period.finished = true;
          return reply.code(204).send();
        }
        return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
      },
    });
  }

  const pushToken = (claims?: JWTPayload): Promise<string> =>
    key.sign({
      iss: 'https://accounts.google.com',
      aud: settings.pushAudience,
      email: settings.pushEmail,
      email_verified: true,
      ...lifetime(now()),
      ...claims,
    });

  return {
    settings,
    pushToken,
    receipt: async ({ current }) => current.token,
    async notification({ current }, change) {
      const event = {
        version: '1.0',
        packageName: APP_ID,
        eventTimeMillis: String(now()),
        subscriptionNotification: { notificationType: TYPES[change], purchaseToken: current.token },
      };
      const data = Buffer.from(JSON.stringify(event)).toString('base64');
      return {
        url: PUSH_PATH,
        bearer: pushToken,
        payload: { message: { data, messageId: randomUUID() } },
      };
    },
  };
}
