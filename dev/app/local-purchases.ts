import type { Receipt, Store } from '@fba/core/api/subscriptions';
import type {
  PurchaseOutcome,
  PurchaseProvider,
  StorePurchase,
} from '@fba/app/src/platform/purchases';

const BUYER_KEY = 'store-buyer';
const POLL_MS = 500;

/** A browser is one store account, as a phone is, whoever is signed in to the app. */
function buyerId(): string {
  const buyer = localStorage.getItem(BUYER_KEY) ?? crypto.randomUUID();
  localStorage.setItem(BUYER_KEY, buyer);
  return buyer;
}

/** Buys from a stand-in store, whose receipts the server checks as it would real ones. */
export function localPurchases(standInsUrl: string, store: Store = 'app-store'): PurchaseProvider {
  const listeners = new Set<(purchase: StorePurchase) => void>();

  async function ask<Reply>(what: string, fields?: object): Promise<Reply> {
    const response = await fetch(`${standInsUrl}/store/${what}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ store, buyer: buyerId(), ...fields }),
    }).catch(() => undefined);
    if (!response?.ok) throw new Error('Cannot connect to the store.');
    return response.json();
  }

  const finishable = (purchase: Receipt): StorePurchase => ({
    store: purchase.store,
    receipt: purchase.receipt,
    finish: () => ask('finish'),
  });

  const owned = (): Promise<(Receipt & { finished: boolean })[]> => ask('owned');

  const listOwned = async (): Promise<StorePurchase[]> => (await owned()).map(finishable);

  const undelivered = async (): Promise<StorePurchase[]> =>
    (await owned()).filter(({ finished }) => !finished).map(finishable);

  async function awaitApproval(): Promise<void> {
    const [approved] = await undelivered().catch(() => []);
    if (approved) listeners.forEach((listener) => listener(approved));
    else setTimeout(awaitApproval, POLL_MS);
  }

  return {
    getOfferings: () => ask('offerings'),
    async purchase(order) {
      const outcome = await ask<PurchaseOutcome>('buy', order).catch(
        ({ message }: Error): PurchaseOutcome => ({ status: 'refused', message }),
      );
      if (outcome.status === 'pending') setTimeout(awaitApproval, POLL_MS);
      if (outcome.status !== 'purchased') return outcome;
      return { ...outcome, purchase: finishable(outcome.purchase) };
    },
    listOwned,
    restore: listOwned,
    undelivered,
    onPurchase(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    manage: async () => void window.open(standInsUrl),
  };
}
