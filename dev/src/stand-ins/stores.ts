import { randomInt, randomUUID } from 'node:crypto';
import { isUpgrade, PRODUCTS } from '@fba/core/api/subscriptions';
import type { ProductId, Receipt, Store } from '@fba/core/api/subscriptions';
import { millisecondsInDay } from 'date-fns/constants';
import type { Courier } from './courier';
import type { Change, Period, Storefront, Subscription } from './subscription';

const PERIOD_DAYS = { weekly: 7, monthly: 30, yearly: 365 };
const GRACE_DAYS = 6;

export interface Order {
  store: Store;
  buyer: string;
  productId: ProductId;
  accountId?: string;
  trialEligible?: boolean;
}

type NoSale = { status: 'pending' | 'cancelled' } | { status: 'refused'; message: string };

/** Both stores' tills. What happens to a subscription later is asked for by the app's user id. */
export interface Stores {
  subscriptions: Subscription[];
  buy(order: Order): Promise<NoSale | { status: 'purchased'; purchase: Receipt }>;
  /** The buyer's running subscription, and whether it has been finished. */
  owned(buyer: string): Promise<(Receipt & { finished: boolean })[]>;
  /** Makes the next purchase end this way. A pending one waits for `approve`. */
  endNextPurchase(outcome: NoSale): void;
  approve(): Promise<void>;
  renew(accountId: string): Promise<void>;
  /** Turns renewal off, and lets the period run out. */
  cancel(accountId: string): Promise<void>;
  /** The renewal's payment fails, and the grace period starts. */
  failPayment(accountId: string): Promise<void>;
  /** Ends it now, without waiting for the period to run out. */
  lapse(accountId: string): Promise<void>;
  refund(accountId: string): Promise<void>;
}

interface Parts {
  subscriptions: Subscription[];
  storefronts: Record<Store, Storefront>;
  courier: Courier;
  now: () => number;
  stamp: () => number;
}

const newId = (): string => String(randomInt(1e13, 1e14));

function lengthOf(productId: ProductId, trial: boolean): number {
  const { period, trialDays } = PRODUCTS[productId];
  return (trial ? trialDays : PERIOD_DAYS[period]) * millisecondsInDay;
}

function begin(subscription: Subscription, period: Period): void {
  subscription.earlier.push(subscription.current);
  Object.assign(subscription, { current: period, graceUntil: undefined });
}

export function createStores({ subscriptions, storefronts, courier, now, stamp }: Parts): Stores {
  let nextOutcome: NoSale | undefined;
  const pending: Order[] = [];

  const isRunning = ({ current, graceUntil }: Subscription): boolean =>
    !current.refundedAt && now() < (graceUntil ?? current.end);

  const receiptOf = async (subscription: Subscription): Promise<Receipt> => ({
    store: subscription.store,
    receipt: await storefronts[subscription.store].receipt(subscription),
  });

  async function announce(subscription: Subscription, change: Change): Promise<void> {
    courier.waiting.push(await storefronts[subscription.store].notification(subscription, change));
    // News of a sale waits for the next notification, so that the app's receipt is what delivers it.
    if (change !== 'bought' && change !== 'upgraded') await courier.deliverWaiting();
  }

  function sell(order: Order): [Subscription, Change] {
    const { store, buyer, productId, accountId, trialEligible = true } = order;
    const known = subscriptions.find((one) => one.buyer === buyer && one.store === store);
    const trial = !known && trialEligible && PRODUCTS[productId].trialDays > 0;
    const period: Period = {
      transactionId: newId(),
      token: randomUUID(),
      accountId,
      productId,
      start: stamp(),
      end: now() + lengthOf(productId, trial),
      trial,
      finished: false,
    };
    if (!known) {
      const id = period.transactionId;
      const made = { id, store, buyer, current: period, earlier: [], renewsAs: productId };
      subscriptions.push(made);
      return [made, 'bought'];
    }

    const { current } = known;
    known.renewsAs = productId;
    if (!isRunning(known)) {
      begin(known, { ...period, expiredToken: accountId ? undefined : current.token });
      return [known, 'bought'];
    }
    const linked = { token: period.token, linkedToken: current.token, finished: false };
    if (!isUpgrade(current.productId, productId)) {
      begin(known, { ...current, ...linked });
      return [known, 'downgraded'];
    }
    begin(known, { ...period, ...linked });
    return [known, 'upgraded'];
  }

  const happening =
    (change: Change, apply: (subscription: Subscription) => void) =>
    async (accountId: string): Promise<void> => {
      const subscription = subscriptions.findLast((one) => one.current.accountId === accountId);
      if (!subscription) throw new Error('That account has bought nothing in these stores.');
      apply(subscription);
      await announce(subscription, change);
    };

  const stop = { renewsAs: null, graceUntil: undefined };

  return {
    subscriptions,
    async buy(order) {
      const outcome = nextOutcome;
      nextOutcome = undefined;
      if (outcome?.status === 'pending') pending.push(order);
      if (outcome) return outcome;
      const [subscription, change] = sell(order);
      await announce(subscription, change);
      return { status: 'purchased', purchase: await receiptOf(subscription) };
    },
    owned: (buyer) =>
      Promise.all(
        subscriptions
          .filter((one) => one.buyer === buyer && isRunning(one))
          .map(async (one) => ({ ...(await receiptOf(one)), finished: one.current.finished })),
      ),
    endNextPurchase: (outcome) => void (nextOutcome = outcome),
    async approve() {
      for (const order of pending.splice(0)) await announce(...sell(order));
    },
    renew: happening('renewed', (subscription) => {
      const { current, graceUntil } = subscription;
      const productId = (subscription.renewsAs ??= current.productId);
      const start = graceUntil || current.end >= now() ? current.end : stamp();
      const { token, linkedToken, accountId } = current;
      const paid = { productId, start, end: start + lengthOf(productId, false), trial: false };
      const ids = { transactionId: newId(), token, linkedToken, accountId };
      begin(subscription, { ...ids, ...paid, finished: true });
    }),
    cancel: happening('cancelled', (subscription) => Object.assign(subscription, stop)),
    failPayment: happening('payment-failed', (subscription) => {
      subscription.graceUntil = subscription.current.end + GRACE_DAYS * millisecondsInDay;
    }),
    lapse: happening('lapsed', (subscription) => {
      const { current } = Object.assign(subscription, stop);
      current.end = Math.min(current.end, now());
    }),
    refund: happening('refunded', (subscription) => {
      Object.assign(subscription, stop).current.refundedAt = now();
    }),
  };
}
