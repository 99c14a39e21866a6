import type { KeyObject } from 'node:crypto';
import { Refused } from '@fba/core/api/refusals';
import { knownProduct } from '@fba/core/api/subscriptions';
import { addMinutes } from 'date-fns/addMinutes';
import { maxBy } from 'es-toolkit';
import { jwtVerify, SignJWT } from 'jose';
import * as v from 'valibot';
import { ask, publishedKeys } from './outage';
import { invalidReceipt, type Purchase } from './purchase';

const PARTY = 'Google Play';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GOOGLE = {
  token: 'https://oauth2.googleapis.com/token',
  keys: 'https://www.googleapis.com/oauth2/v3/certs',
  api: 'https://androidpublisher.googleapis.com/androidpublisher/v3',
};

export interface GooglePlaySettings {
  packageName: string;
  /** The service account that reads and acknowledges purchases. */
  clientEmail: string;
  privateKey: KeyObject;
  /** The service account as which Pub/Sub pushes, and the address that it pushes to. */
  pushEmail: string;
  pushAudience: string;
  urls?: typeof GOOGLE;
}

export interface GooglePlay {
  /** Asks Google for the token's state. Refuses with `invalid-receipt` or `purchase-pending`. */
  readReceipt(token: string): Promise<Purchase>;
  /** Checks that Google sent the push, and fetches the purchase that it is about, if any. */
  readNotification(bearer: string, data: string): Promise<Purchase | undefined>;
}

const Time = v.pipe(
  v.string(),
  v.transform((text) => new Date(text)),
  v.date(),
);

const Subscription = v.object({
  subscriptionState: v.pipe(
    v.string(),
    v.transform((state) => state.replace('SUBSCRIPTION_STATE_', '')),
  ),
  acknowledgementState: v.optional(v.string()),
  startTime: v.optional(Time),
  linkedPurchaseToken: v.optional(v.string()),
  /** A resubscription in the Play Store has only this link to its account, until acknowledged. */
  outOfAppPurchaseContext: v.optional(v.object({ expiredPurchaseToken: v.optional(v.string()) })),
  externalAccountIdentifiers: v.optional(
    v.object({ obfuscatedExternalAccountId: v.optional(v.string()) }),
  ),
  lineItems: v.array(
    v.object({
      productId: v.string(),
      expiryTime: v.optional(Time),
      autoRenewingPlan: v.optional(v.object({ autoRenewEnabled: v.optional(v.boolean()) })),
      deferredItemReplacement: v.optional(v.object({ productId: v.string() })),
      offerPhase: v.optional(v.object({ freeTrial: v.optional(v.object({})) })),
    }),
  ),
});
type Subscription = v.InferOutput<typeof Subscription>;

const AboutToken = v.optional(v.object({ purchaseToken: v.string() }));
const Notification = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    packageName: v.string(),
    subscriptionNotification: AboutToken,
    voidedPurchaseNotification: AboutToken,
  }),
);

const AccessToken = v.object({ access_token: v.string(), expires_in: v.number() });

/** A token goes into a URL's path, where one of dots alone would name another resource. */
const TOKEN = /^[\w-][\w.-]{0,1999}$/;
const WITH_ACCESS = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];

/** Undefined for what is not paid yet, or is not one of our products. */
function purchaseOf(token: string, found: Subscription, statedAt: Date): Purchase | undefined {
  const { subscriptionState: state, startTime, lineItems } = found;
  // While a downgrade waits there are two items, and only the running one has an expiry.
  const item = maxBy(lineItems, ({ expiryTime }) => Number(expiryTime ?? 0));
  const productId = knownProduct(item?.productId);
  if (state.startsWith('PENDING') || !productId || !item?.expiryTime || !startTime) return;
  const cutShort = !WITH_ACCESS.includes(state) && item.expiryTime > statedAt;
  const renews =
    state !== 'EXPIRED' &&
    lineItems.some(({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled);
  const next = knownProduct(item.deferredItemReplacement?.productId) ?? productId;
  return {
    store: 'google-play',
    id: token,
    subscriptionId: token,
    replaces:
      found.linkedPurchaseToken ?? found.outOfAppPurchaseContext?.expiredPurchaseToken ?? null,
    accountId: found.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    productId,
    trial: item.offerPhase?.freeTrial !== undefined,
    purchasedAt: startTime,
    expiresAt: cutShort ? statedAt : item.expiryTime,
    refunded: false,
    replaced: false,
    statedAt,
    renewal: {
      renewsAs: renews ? next : null,
      graceUntil: state === 'IN_GRACE_PERIOD' ? item.expiryTime : null,
      renewalStatedAt: statedAt,
    },
  };
}

export function googlePlay(settings: GooglePlaySettings, now: () => number): GooglePlay {
  const { packageName, clientEmail, privateKey, urls = GOOGLE } = settings;
  const purchases = `${urls.api}/applications/${packageName}/purchases`;
  const keys = publishedKeys(PARTY, urls.keys);
  let access: { token: string; until: number } | undefined;

  async function authorization(): Promise<Record<string, string>> {
    if (!access || access.until <= now()) {
      const assertion = await new SignJWT({ iss: clientEmail, aud: GOOGLE.token, scope: SCOPE })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
        .setIssuedAt(new Date(now()))
        .setExpirationTime(addMinutes(now(), 5))
        .sign(privateKey);
      const grant = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
      const request = { method: 'POST', body: new URLSearchParams(grant) };
      const issued = v.parse(AccessToken, (await ask(PARTY, urls.token, request)).body);
      access = { token: issued.access_token, until: now() + (issued.expires_in - 60) * 1000 };
    }
    return { authorization: `Bearer ${access.token}` };
  }

  async function lookUp(token: string): Promise<{ pending?: boolean; purchase?: Purchase }> {
    if (!TOKEN.test(token)) return {};
    const headers = await authorization();
    const statedAt = new Date(now());
    const url = `${purchases}/subscriptionsv2/tokens/${token}`;
    const { ok, body } = await ask(PARTY, url, { headers }, [400, 404, 410]);
    if (!ok) return {};
    const found = v.parse(Subscription, body);
    const purchase = purchaseOf(token, found, statedAt);
    if (!purchase) return { pending: found.subscriptionState === 'PENDING' };
    const acknowledge = async (): Promise<void> => {
      if (found.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return;
      const product = `${purchases}/subscriptions/${purchase.productId}`;
      await ask(PARTY, `${product}/tokens/${token}:acknowledge`, { method: 'POST', headers });
    };
    return { purchase: { ...purchase, acknowledge } };
  }

  async function sentByGoogle(bearer: string): Promise<boolean> {
    try {
      const { payload } = await jwtVerify(bearer, keys, {
        algorithms: ['RS256'],
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        audience: settings.pushAudience,
        requiredClaims: ['exp'],
        currentDate: new Date(now()),
      });
      return payload.email === settings.pushEmail && payload.email_verified === true;
    } catch (error) {
      if (error instanceof Refused) throw error;
      return false;
    }
  }

  return {
    async readReceipt(token) {
      const { pending, purchase } = await lookUp(token);
      if (pending) throw new Refused('purchase-pending', 'Google Play is waiting for the payment.');
      if (!purchase) throw invalidReceipt();
      return purchase;
    },
    async readNotification(bearer, data) {
      if (!(await sentByGoogle(bearer))) throw invalidReceipt();
      const { success, output } = v.safeParse(Notification, Buffer.from(data, 'base64').toString());
      if (!success || output.packageName !== packageName) return undefined;
      const about = output.subscriptionNotification ?? output.voidedPurchaseNotification;
      return about && (await lookUp(about.purchaseToken)).purchase;
    },
  };
}
