import { deliverRestoredPurchases } from './restore';

const VALID = { receipt: 'valid' };
const TAKEN = { receipt: 'taken' };
const STATUS = { user: { tier: 'pro' } };

async function deliver(purchase) {
  if (purchase === TAKEN) throw new Error('This subscription belongs to another account.');
  return STATUS;
}

test.each([
  [TAKEN, VALID],
  [VALID, TAKEN],
])('a refused purchase does not block a valid one: %j, %j', async (...purchases) => {
  expect(await deliverRestoredPurchases(purchases, deliver)).toBe(STATUS);
});

test('the refusal is thrown if no purchase is accepted', async () => {
  await expect(deliverRestoredPurchases([TAKEN], deliver)).rejects.toThrow('another account');
});

test('no purchases give no status', async () => {
  expect(await deliverRestoredPurchases([], deliver)).toBeUndefined();
});
