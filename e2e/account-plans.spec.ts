import { millisecondsInDay } from 'date-fns/constants';
import { createDrafts } from './api';
import { getButton, getCourtTiles, getGroup, getHeading, getNotice, getRadio } from './locators';
import { openTab, resumeApp } from './steps';
import { restartAppAfter } from './support/device';
import { expect, test } from './support/fixtures';

const getTrialButton = (page) => getButton(page, 'Start 7-day free trial');
const expectInsightsUnlocked = (page) => expect(getHeading(page, 'Captain picks')).toBeVisible();
const expectInsightsLocked = (page) =>
  expect(getButton(page, 'Upgrade to Pro').first()).toBeVisible();

let account;

test.beforeEach(async ({ page, signInAsManager }) => {
  account = await signInAsManager('free');
  await openTab(page, 'Insights');
  await getButton(page, 'Upgrade to Pro').first().click();
  await expect(getTrialButton(page)).toBeVisible();
});

test('a trial opens the locks, and its drafts stay readable after it lapses', async ({
  page,
  world,
}) => {
  await getTrialButton(page).click();
  await expectInsightsUnlocked(page);
  await createDrafts(world, account, ['A', 'B', 'C']);

  await world.standIns.stores.lapse(account.user.id);
  await resumeApp(page);
  await expectInsightsLocked(page);
  await openTab(page, 'Drafts');
  await expect(page.getByText('3 of 2 drafts')).toBeVisible();
  await getButton(getGroup(page, 'C'), 'Open in Creator').click();
  await expect(getCourtTiles(page)).toHaveCount(11);
});

test('a refused purchase shows the store’s message', async ({ page, world }) => {
  const message = 'Your payment method was declined.';
  world.standIns.stores.endNextPurchase({ status: 'refused', message });
  await getRadio(page, 'Weekly').click();
  await getButton(page, 'Subscribe to Pro').click();
  await expect(getNotice(page, message)).toBeVisible();
});

test('a purchase made while the server is down is delivered after a restart', async ({
  page,
  world,
  network,
}) => {
  const unblockRequests = await network.blockRequests(`${world.apiUrl}/subscriptions/verify`);
  await getTrialButton(page).click();
  await expect(getNotice(page, 'Your purchase is safe')).toBeVisible();
  expect((await world.call('me', { as: account })).body.tier).toBe('free');
  await unblockRequests();
  await page.goto('/insights');
  await expectInsightsUnlocked(page);
});

test('a pending purchase starts the plan once it is approved', async ({ page, world }) => {
  world.standIns.stores.endNextPurchase({ status: 'pending' });
  await getTrialButton(page).click();
  await expect(getNotice(page, 'The store is waiting for the payment')).toBeVisible();
  await world.standIns.stores.approve();
  await expect(getButton(page, 'Your current plan')).toBeVisible();
  await expect(getNotice(page, 'The store is waiting for the payment')).toBeHidden();
});

test('Restore purchases brings back the store account’s subscription', async ({ page, world }) => {
  const { stores } = world.standIns;
  const buyer = await page.evaluate(() => localStorage.getItem('store-buyer'));
  await stores.buy({ store: 'app-store', buyer, productId: 'pro_yearly' });
  stores.subscriptions[0].current.finished = true;
  await getButton(page, 'Restore purchases').click();
  await expectInsightsUnlocked(page);
});

test('another account’s subscription in the same store account is left unchanged', async ({
  page,
  world,
}) => {
  const { stores } = world.standIns;
  const owner = await world.signIn();
  const buyer = await page.evaluate(() => localStorage.getItem('store-buyer'));
  await stores.buy({
    store: 'app-store',
    buyer,
    productId: 'ultra_weekly',
    accountId: owner.user.id,
  });
  await getTrialButton(page).click();
  await expect(getNotice(page, 'belongs to another account')).toBeVisible();
  expect(stores.subscriptions).toMatchObject([{ renewsAs: 'ultra_weekly' }]);
});

test('offline, the tier holds until it expires', async ({ page, network }) => {
  await getTrialButton(page).click();
  await openTab(page, 'Settings');
  await expect(getGroup(page, 'Plan')).toContainText('Free trial. Renews as Pro monthly on 14 Jan');
  await network.goOffline();
  await restartAppAfter(page, 6.9 * millisecondsInDay);
  await expect(getGroup(page, 'Plan')).toContainText(/Pro.*Active until 14 Jan/);
  await page.clock.fastForward(0.2 * millisecondsInDay);
  await expect(getGroup(page, 'Plan')).toContainText(/Free.*2 drafts a round/);
});
