import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { storePurchases } from './store-purchases';

// expo-iap runs only on a phone. This stands in for it, after its types.
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-iap', () => {
  const events = new (jest.requireActual('node:events').EventEmitter)();
  const listen = (name) => (listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  return {
    events,
    ErrorCode: {
      UserCancelled: 'user-cancelled',
      DeferredPayment: 'deferred-payment',
      Pending: 'pending',
    },
    purchaseUpdatedListener: listen('purchase'),
    purchaseErrorListener: listen('failure'),
    initConnection: jest.fn(),
    fetchProducts: jest.fn(),
    isEligibleForIntroOfferIOS: jest.fn(),
    getAvailablePurchases: jest.fn(),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(),
    finishTransaction: jest.fn(),
    deepLinkToSubscriptions: jest.fn(),
  };
});

const ORDER = {
  productId: 'pro_monthly',
  accountId: 'account',
  trialEligible: true,
  billedBy: null,
};
const PAID = { productId: 'pro_monthly', purchaseState: 'purchased', purchaseToken: 'receipt' };

let store;
const onPlatform = (OS) => () => {
  jest.resetAllMocks();
  iap.events.removeAllListeners();
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  Platform.OS = OS;
  store = storePurchases('com.example.app');
};

/** The store answers the next request through its listeners alone. */
const answer = (...events) =>
  iap.requestPurchase.mockImplementation(
    () => new Promise(() => events.forEach((event) => iap.events.emit(...event))),
  );

describe('the App Store', () => {
  beforeEach(onPlatform('ios'));

  test('offers a trial only to a buyer who may have it', async () => {
    iap.fetchProducts.mockResolvedValue([
      {
        id: 'pro_monthly',
        type: 'subs',
        platform: 'ios',
        displayPrice: '€3.99',
        price: 3.99,
        introductoryPricePaymentModeIOS: 'free-trial',
        subscriptionGroupIdIOS: '1',
      },
    ]);
    for (const trial of [true, false]) {
      iap.isEligibleForIntroOfferIOS.mockResolvedValue(trial);
      expect(await store.getOfferings()).toEqual([
        { productId: 'pro_monthly', price: '€3.99', amount: 3.99, trial },
      ]);
    }
  });

  test('a purchase names the account, is told from a renewal, and is finished only on request', async () => {
    const others = jest.fn();
    store.onPurchase(others);
    answer(
      ['purchase', { ...PAID, productId: 'pro_weekly', purchaseToken: 'renewal' }],
      ['purchase', PAID],
    );
    const { purchase } = await store.purchase(ORDER);
    expect(iap.requestPurchase.mock.lastCall[0].request.apple.appAccountToken).toBe('account');
    expect(purchase).toMatchObject({ store: 'app-store', receipt: 'receipt' });
    expect(others.mock.calls).toMatchObject([[{ receipt: 'renewal' }]]);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
    await purchase.finish();
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PAID });
  });

  test.each([
    ['user-cancelled', { status: 'cancelled' }],
    ['deferred-payment', { status: 'pending' }],
    ['purchase-error', { status: 'refused', message: 'Card declined' }],
  ])('%s ends as %j', async (code, outcome) => {
    answer(['failure', { code, message: 'Card declined' }]);
    expect(await store.purchase(ORDER)).toEqual(outcome);
  });

  test('a failed connection is a refusal, and is tried again', async () => {
    iap.initConnection.mockRejectedValueOnce(new Error('No store'));
    answer(['purchase', PAID]);
    expect(await store.purchase(ORDER)).toEqual({ status: 'refused', message: 'No store' });
    expect((await store.purchase(ORDER)).status).toBe('purchased');
  });
});

describe('Google Play', () => {
  const FREE = { priceAmountMicros: '0', formattedPrice: 'Free' };
  const BILLED = { priceAmountMicros: '3990000', formattedPrice: '€3.99' };
  const offer = (offerTokenAndroid, ...pricingPhaseList) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList },
  });
  const subscriptionOffers = [offer('trial', FREE, BILLED), offer('base', BILLED)];

  beforeEach(onPlatform('android'));
  beforeEach(() => {
    const products = ['pro_monthly', 'ultra_monthly'].map((id) => ({
      id,
      type: 'subs',
      subscriptionOffers,
    }));
    iap.fetchProducts.mockResolvedValue(products);
  });

  async function requestOf(order) {
    iap.requestPurchase.mockResolvedValue([PAID]);
    await store.purchase({ ...ORDER, ...order });
    return iap.requestPurchase.mock.lastCall[0].request.google;
  }

  test('the price is the billed one, and an earlier subscriber gets no trial', async () => {
    expect((await store.getOfferings())[0]).toMatchObject({
      price: '€3.99',
      amount: 3.99,
      trial: true,
    });
    expect((await requestOf({})).subscriptionOffers[0].offerToken).toBe('trial');
    expect((await requestOf({ trialEligible: false })).subscriptionOffers[0].offerToken).toBe(
      'base',
    );
  });

  test.each([
    ['pro_monthly', 'ultra_monthly', 'charge-full-price'],
    ['ultra_monthly', 'pro_monthly', 'deferred'],
  ])(
    'going from %s to %s replaces the old plan: %s',
    async (oldProductId, productId, replacementMode) => {
      iap.getAvailablePurchases.mockResolvedValue([{ ...PAID, productId: oldProductId }]);
      expect(await requestOf({ productId, billedBy: 'google-play' })).toMatchObject({
        obfuscatedAccountId: 'account',
        purchaseToken: 'receipt',
        subscriptionProductReplacementParams: { oldProductId, replacementMode },
      });
    },
  );

  test('the connection is reopened after the billing service disconnects', async () => {
    let isConnected = false;
    iap.initConnection.mockImplementation(async () => (isConnected = true));
    iap.getAvailablePurchases.mockImplementation(async () => {
      if (!isConnected) throw new Error('Billing client not ready');
      return [PAID];
    });
    await store.undelivered();
    isConnected = false;
    expect(await store.restore()).toMatchObject([{ receipt: 'receipt' }]);
  });

  test('no second subscription is sold while one is paused or on hold', async () => {
    const suspended = { ...PAID, isSuspendedAndroid: true, isAutoRenewing: true };
    iap.getAvailablePurchases.mockImplementation(async (options) =>
      options?.includeSuspendedAndroid ? [suspended] : [],
    );
    expect(await store.purchase({ ...ORDER, productId: 'ultra_monthly' })).toEqual({
      status: 'refused',
      message: expect.stringContaining('paused or on hold'),
    });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  test('a suspended subscription that was cancelled is not replaced', async () => {
    iap.getAvailablePurchases.mockImplementation(async (options) =>
      options?.includeSuspendedAndroid
        ? [{ ...PAID, isSuspendedAndroid: true, isAutoRenewing: false }]
        : [],
    );
    expect(await requestOf({ productId: 'ultra_monthly' })).not.toHaveProperty('purchaseToken');
  });

  test('no subscription is sold to an account that the App Store bills', async () => {
    expect(await store.purchase({ ...ORDER, billedBy: 'app-store' })).toEqual({
      status: 'refused',
      message: expect.stringContaining('The App Store bills'),
    });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  test('manage opens Google Play only for a plan that it bills', async () => {
    await expect(store.manage('app-store')).rejects.toThrow('The App Store bills');
    expect(iap.deepLinkToSubscriptions).not.toHaveBeenCalled();
    await store.manage('google-play');
    expect(iap.deepLinkToSubscriptions).toHaveBeenCalledTimes(1);
  });

  test('a slow payment is pending, and arrives later', async () => {
    const later = jest.fn();
    store.onPurchase(later);
    answer(['purchase', { ...PAID, purchaseState: 'pending' }]);
    expect(await store.purchase(ORDER)).toEqual({ status: 'pending' });
    iap.events.emit('purchase', PAID);
    expect(later.mock.calls).toMatchObject([[{ store: 'google-play', receipt: 'receipt' }]]);
  });

  test('all that is paid is restored, and what is not acknowledged is undelivered', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      { ...PAID, purchaseToken: 'old', isAcknowledgedAndroid: true },
      { ...PAID, purchaseToken: 'new', isAcknowledgedAndroid: false },
      { ...PAID, purchaseState: 'pending', isAcknowledgedAndroid: false },
    ]);
    expect(await store.restore()).toMatchObject([{ receipt: 'old' }, { receipt: 'new' }]);
    expect(await store.undelivered()).toMatchObject([{ receipt: 'new' }]);
  });
});
