import { SignJWT } from 'jose';
import { generateChain } from '../../../dev/src/stand-ins/chain';
import { appStore } from './app-store';

const bundleId = 'com.example.app';
const signedDate = Date.parse('2021-03-01');
const TRANSACTION = {
  signedDate,
  bundleId,
  environment: 'Production',
  transactionId: '2',
  originalTransactionId: '1',
  productId: 'pro_weekly',
  purchaseDate: signedDate,
  expiresDate: Date.parse('2021-03-08'),
};
const INVALID = { code: 'invalid-receipt' };

let apple, forger, store;
beforeAll(async () => {
  [apple, forger] = [await generateChain(), await generateChain()];
  store = appStore({ bundleId, root: apple.root });
});

test.each(['Production', 'Sandbox'])('a receipt from %s is read', async (environment) => {
  const receipt = await apple.sign({ ...TRANSACTION, environment, offerType: 1, isUpgraded: true });
  expect(await store.readReceipt(receipt)).toMatchObject({
    id: '2',
    subscriptionId: '1',
    productId: 'pro_weekly',
    expiresAt: new Date('2021-03-08'),
    trial: true,
    replaced: true,
    refunded: false,
  });
});

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

test.each(
  Object.entries({
    'an edited one': async () =>
      (await apple.sign(TRANSACTION))
        .split('.')
        .with(1, encode({ ...TRANSACTION, productId: 'ultra_yearly' }))
        .join('.'),
    'another app’s': () => apple.sign({ ...TRANSACTION, bundleId: 'com.example.other' }),
    'another product’s': () => apple.sign({ ...TRANSACTION, productId: 'constructor' }),
    'one from Xcode': () => apple.sign({ ...TRANSACTION, environment: 'Xcode' }),
    'one under a root of the same name': () => forger.sign(TRANSACTION),
    'one that only shows the true root': () =>
      forger.sign(TRANSACTION, forger.x5c.with(2, apple.x5c[2])),
    'one with a leaf of its own': () => forger.sign(TRANSACTION, apple.x5c.with(0, forger.x5c[0])),
    'one that only shows the true chain': () => forger.sign(TRANSACTION, apple.x5c),
    'one with a short chain': () => apple.sign(TRANSACTION, apple.x5c.slice(0, 2)),
    'one of another algorithm': () =>
      new SignJWT(TRANSACTION)
        .setProtectedHeader({ alg: 'HS256', x5c: apple.x5c })
        .sign(Buffer.alloc(32)),
    'an unsigned one': () => `${encode({ alg: 'none', x5c: apple.x5c })}.${encode(TRANSACTION)}.`,
    'plain text': () => 'a receipt',
  }),
)('%s is refused', async (_, make) => {
  await expect(store.readReceipt(await make())).rejects.toMatchObject(INVALID);
});

const readUnder = async (flaws) => {
  const { root, sign } = await generateChain(flaws);
  return appStore({ bundleId, root }).readReceipt(await sign(TRANSACTION));
};

test.each([
  { leaf: { mark: '1.2.3' } },
  { intermediate: { mark: '1.2.3' } },
  { intermediate: { ca: false } },
  { leaf: { notAfter: new Date('2021-02-01') } },
  { intermediate: { notAfter: new Date('2021-02-01') } },
])('a chain with %j is refused, though the root signed it', async (flaws) => {
  await expect(readUnder(flaws)).rejects.toMatchObject(INVALID);
});

test('a certificate that has expired since it signed still counts', async () => {
  expect((await readUnder({ leaf: { notAfter: new Date('2021-04-01') } })).id).toBe('2');
});

test('a notification and both messages inside it must each be Apple’s', async () => {
  const read = async (outer, transaction, renewal) => {
    const data = {
      signedTransactionInfo: await transaction.sign(TRANSACTION),
      signedRenewalInfo: await renewal.sign({ signedDate, autoRenewStatus: 0 }),
    };
    return store.readNotification(
      await outer.sign({ signedDate, notificationType: 'EXPIRED', data }),
    );
  };
  expect(await read(apple, apple, apple)).toMatchObject({ id: '2', renewal: { renewsAs: null } });
  await expect(read(forger, apple, apple)).rejects.toMatchObject(INVALID);
  await expect(read(apple, forger, apple)).rejects.toMatchObject(INVALID);
  await expect(read(apple, apple, forger)).rejects.toMatchObject(INVALID);
});

test('a test notification is about nothing', async () => {
  const signed = await apple.sign({ signedDate, notificationType: 'TEST', data: { bundleId } });
  expect(await store.readNotification(signed)).toBeUndefined();
});
