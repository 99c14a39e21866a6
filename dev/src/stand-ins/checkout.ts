import { PRODUCT_IDS, PRODUCTS, type ProductId } from '@fba/core/api/subscriptions';
import type { FastifyInstance } from 'fastify';
import type { Order, Stores } from './stores';

const EUROS: Record<ProductId, number> = {
  pro_weekly: 1.49,
  pro_monthly: 3.99,
  pro_yearly: 24.99,
  ultra_weekly: 2.49,
  ultra_monthly: 6.99,
  ultra_yearly: 44.99,
};

/** What a phone asks of its store, for the browser's `PurchaseProvider`. */
export function serveCheckout(http: FastifyInstance, stores: Stores): void {
  const answer = (path: string, reply: (order: Order) => object): unknown =>
    http.post<{ Body: Order }>(`/store/${path}`, async ({ body }) => reply(body));

  answer('offerings', ({ buyer }) => {
    const isNew = stores.subscriptions.every((one) => one.buyer !== buyer);
    return PRODUCT_IDS.map((productId) => ({
      productId,
      price: `€${EUROS[productId].toFixed(2)}`,
      amount: EUROS[productId],
      trial: isNew && PRODUCTS[productId].trialDays > 0,
    }));
  });
  answer('buy', stores.buy);
  answer('owned', ({ buyer }) => stores.owned(buyer));
  answer('finish', ({ buyer }) => {
    for (const one of stores.subscriptions) if (one.buyer === buyer) one.current.finished = true;
    return {};
  });
}
