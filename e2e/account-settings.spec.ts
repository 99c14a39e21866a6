import { readFile } from 'node:fs/promises';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { fetchLeague } from './api';
import { getButton, getHeading } from './locators';
import { openTab, triggerRenderError } from './steps';
import { readStorage } from './support/device';
import { expect, test } from './support/fixtures';

const toggleSwitch = (page, name) => page.getByRole('switch', { name }).click();
const readReminders = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('reminders')));

let user;

async function cachePremiumData(page) {
  await openTab(page, 'Insights');
  await expect(getHeading(page, 'Captain picks')).toBeVisible();
  expect(await readStorage(page)).toContain('expectedPoints');
  await openTab(page, 'Settings');
}

async function expectAccountClearedFromStorage(page) {
  for (const text of [user.id, user.email, 'expectedPoints', 'playerIds'])
    await expect.poll(async () => (await readStorage(page)).includes(text), text).toBe(false);
}

test.beforeEach(async ({ page, signInAsManager }) => {
  ({ user } = await signInAsManager('pro'));
  await openTab(page, 'Settings');
});

test('with consent, a crash is reported with no personal field and shows a way back', async ({
  page,
  world,
  expectedErrors,
}) => {
  expectedErrors.push(/staged crash/);
  const events = world.standIns.sentry.app;
  await toggleSwitch(page, 'Share usage and crash data');
  await triggerRenderError(page, 'staged crash');
  await expect.poll(() => events[0]?.exception.values[0].value).toBe('staged crash');
  for (const key of ['user', 'request', 'breadcrumbs', 'extra'])
    expect(events.flatMap(Object.keys)).not.toContain(key);
  for (const text of [user.id, user.email, 'Europe/Paris'])
    expect(JSON.stringify(events)).not.toContain(text);
});

test('usage is counted only after consent', async ({ page, world }) => {
  const usageEvents = [];
  page.on('request', (request) => {
    if (request.url() === `${world.apiUrl}/usage`) usageEvents.push(request.postDataJSON());
  });
  await page.reload();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PATCH'),
    toggleSwitch(page, 'Share usage and crash data'),
  ]);
  await getButton(page, 'See plans').click();
  await expect
    .poll(() => world.db.selectFrom('usageCounts').select(['event', 'count']).execute())
    .toEqual([{ event: 'paywall-seen', count: 1 }]);
  expect(usageEvents).toEqual([{ event: 'paywall-seen' }]);
});

test('deleting the account clears the phone', async ({ page, world }) => {
  await cachePremiumData(page);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getButton(page, 'Browse without an account')).toBeVisible();
  await expectAccountClearedFromStorage(page);
  expect(await world.db.selectFrom('users').select('id').execute()).toEqual([]);
});

test('another account on the same phone sees nothing of the first', async ({ page }) => {
  await cachePremiumData(page);
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in with Apple').click();
  await getButton(page, 'Skip for now').click();
  await expect(getButton(page, 'Record your team')).toBeVisible();
  await openTab(page, 'Insights');
  await expect(getButton(page, 'Upgrade to Pro').first()).toBeVisible();
  await expectAccountClearedFromStorage(page);
});

test('the export holds the account and its lineups', async ({ page }) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export my data').click(),
  ]);
  const exported = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exported.user).toMatchObject({ email: user.email, tier: 'pro' });
  expect(exported.lineups).toHaveLength(20);
});

test('reminders are set two hours before each deadline, until they are switched off', async ({
  page,
  world,
}) => {
  const rounds = (await fetchLeague(world)).rounds.filter(({ state }) => state === 'upcoming');
  expect(await readReminders(page)).toEqual([]);
  await toggleSwitch(page, 'Deadline reminder');
  await expect.poll(() => readReminders(page)).toHaveLength(rounds.length);

  // The device fires a reminder by its own clock, which differs from the test server's.
  const [{ at, title }] = await readReminders(page);
  const delayMs = Date.parse(at) - Date.now();
  const expectedDelayMs =
    Date.parse(rounds[0].deadline) - 2 * millisecondsInHour - world.clock.now();
  expect(Math.abs(delayMs - expectedDelayMs)).toBeLessThan(millisecondsInMinute);
  expect(title).toMatch(/^Round 21 locks \w+ \d+ Jan, \d\d:\d\d$/);

  await toggleSwitch(page, 'Deadline reminder');
  await expect.poll(() => readReminders(page)).toEqual([]);
});
