import { X509Certificate } from 'node:crypto';
import { knownProduct } from '@fba/core/api/subscriptions';
import { X509Certificate as Extensions } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import * as v from 'valibot';
import { invalidReceipt, type Purchase } from './purchase';

/** Apple's root signs many certificates. Only those that sign for the App Store carry these. */
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

export interface AppStoreSettings {
  bundleId: string;
  root: X509Certificate;
}

/** Both refuse with `invalid-receipt` whatever the App Store did not sign for this app. */
export interface AppStore {
  readReceipt(receipt: string): Promise<Purchase>;
  /** Undefined for a notification that is about none of our subscriptions, such as a test. */
  readNotification(signedPayload: string): Promise<Purchase | undefined>;
}

const Time = v.pipe(
  v.number(),
  v.transform((ms) => new Date(ms)),
  v.date(),
);
const Certificate = v.pipe(
  v.string(),
  v.transform((der) => new X509Certificate(Buffer.from(der, 'base64'))),
);
/** The third is the root as the sender has it, which proves nothing. */
const Chain = v.strictTuple([Certificate, Certificate, v.string()]);

const Transaction = v.object({
  signedDate: Time,
  bundleId: v.string(),
  // App Review buys in the sandbox, against the production server.
  environment: v.picklist(['Production', 'Sandbox']),
  transactionId: v.string(),
  originalTransactionId: v.string(),
  productId: v.string(),
  appAccountToken: v.optional(v.pipe(v.string(), v.toLowerCase())),
  purchaseDate: Time,
  expiresDate: v.optional(Time),
  revocationDate: v.optional(Time),
  isUpgraded: v.optional(v.boolean(), false),
  offerType: v.optional(v.number()),
});

const RenewalInfo = v.object({
  signedDate: Time,
  autoRenewStatus: v.number(),
  autoRenewProductId: v.optional(v.string()),
  gracePeriodExpiresDate: v.optional(Time),
});

const Notification = v.object({
  signedDate: Time,
  notificationType: v.string(),
  data: v.optional(
    v.object({
      signedTransactionInfo: v.optional(v.string()),
      signedRenewalInfo: v.optional(v.string()),
    }),
  ),
});

const INTRODUCTORY_OFFER = 1;

const issued = (issuer: X509Certificate, certificate: X509Certificate, mark: string): boolean =>
  issuer.ca &&
  certificate.checkIssued(issuer) &&
  certificate.verify(issuer.publicKey) &&
  new Extensions(certificate.toString()).getExtension(mark) !== null;

const validAt = (time: Date, { validFrom, validTo }: X509Certificate): boolean =>
  new Date(validFrom) <= time && time <= new Date(validTo);

export function appStore({ bundleId, root }: AppStoreSettings): AppStore {
  async function open<Payload extends { signedDate: Date }>(
    shape: v.GenericSchema<unknown, Payload>,
    jws: string,
  ): Promise<Payload> {
    try {
      const [leaf, intermediate] = v.parse(Chain, decodeProtectedHeader(jws).x5c);
      if (issued(root, intermediate, INTERMEDIATE_MARK) && issued(intermediate, leaf, LEAF_MARK)) {
        const signed = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
        const payload = v.parse(shape, JSON.parse(Buffer.from(signed.payload).toString()));
        const chain = [leaf, intermediate, root];
        if (chain.every((certificate) => validAt(payload.signedDate, certificate))) return payload;
      }
    } catch {
      // What can't be read is refused like what can't be trusted.
    }
    throw invalidReceipt();
  }

  async function readTransaction(jws: string): Promise<Purchase | undefined> {
    const transaction = await open(Transaction, jws);
    if (transaction.bundleId !== bundleId) throw invalidReceipt();
    const productId = knownProduct(transaction.productId);
    if (!productId || !transaction.expiresDate) return undefined;
    return {
      store: 'app-store',
      id: transaction.transactionId,
      subscriptionId: transaction.originalTransactionId,
      replaces: null,
      accountId: transaction.appAccountToken,
      productId,
      trial: transaction.offerType === INTRODUCTORY_OFFER,
      purchasedAt: transaction.purchaseDate,
      expiresAt: transaction.expiresDate,
      refunded: transaction.revocationDate !== undefined,
      replaced: transaction.isUpgraded,
      statedAt: transaction.signedDate,
    };
  }

  return {
    async readReceipt(receipt) {
      const purchase = await readTransaction(receipt);
      if (!purchase) throw invalidReceipt();
      return purchase;
    },
    async readNotification(signedPayload) {
      const { data } = await open(Notification, signedPayload);
      if (!data?.signedTransactionInfo) return undefined;
      const purchase = await readTransaction(data.signedTransactionInfo);
      if (!purchase || !data.signedRenewalInfo) return purchase;
      const info = await open(RenewalInfo, data.signedRenewalInfo);
      const next = knownProduct(info.autoRenewProductId) ?? purchase.productId;
      const renewal = {
        renewsAs: info.autoRenewStatus === 1 ? next : null,
        graceUntil: info.gracePeriodExpiresDate ?? null,
        renewalStatedAt: info.signedDate,
      };
      return { ...purchase, renewal };
    },
  };
}
