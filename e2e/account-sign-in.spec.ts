import { getButton, getGroup, getNotice } from './locators';
import { openTab } from './steps';
import { expect, test } from './support/fixtures';

const EMAIL = 'ada@example.com';

const getCodeField = (page) => page.getByRole('textbox', { name: 'Six-digit code' });
const expectOnboarding = (page) => expect(getButton(page, 'Record my team')).toBeVisible();

async function submitEmail(page, text) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(text);
  await getButton(page, 'Send me a sign-in link').click();
}

async function readSignInMail(page, world) {
  await expect(getNotice(page, `We sent a link to ${EMAIL}`)).toBeVisible();
  return world.standIns.mail.signInOf(EMAIL);
}

test.beforeEach(({ page }) => page.goto('/'));

test('the mailed link signs in through its landing page, with a retry after a failure', async ({
  page,
  world,
  network,
}) => {
  await submitEmail(page, ' Ada@Example.com ');
  const { pathname, hash } = new URL((await readSignInMail(page, world)).link);
  await page.goto(world.apiUrl + pathname + hash);
  const unblockRequests = await network.blockRequests(`${world.apiUrl}/auth/email/verify`);
  await page.getByRole('link', { name: 'Open the app' }).click();
  await expect(getNotice(page, 'the server can’t be reached')).toBeVisible();
  await unblockRequests();
  await getButton(page, 'Retry').click();
  await expectOnboarding(page);
});

test('the mailed code signs in, after a wrong one was refused', async ({ page, world }) => {
  await submitEmail(page, EMAIL);
  const { code } = await readSignInMail(page, world);
  await getCodeField(page).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await getCodeField(page).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expectOnboarding(page);
});

test('a mail outage is shown, and the request can be retried', async ({
  page,
  world,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 503/);
  world.standIns.mail.down = true;
  await submitEmail(page, EMAIL);
  await expect(page.getByText(/mail.*Try again in a moment/)).toBeVisible();
  world.standIns.mail.down = false;
  await getButton(page, 'Try again').click();
  await expect(getCodeField(page)).toBeVisible();
});

test('Sign in with Apple works, with a retry after a failure', async ({
  page,
  world,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 503/);
  world.standIns.down.add('apple');
  await getButton(page, 'Sign in with Apple').click();
  await expect(getNotice(page, 'Apple can’t be reached')).toBeVisible();
  world.standIns.down.delete('apple');
  await getButton(page, 'Retry').click();
  await expectOnboarding(page);
});

test('a used link leaves a signed-in manager in the app', async ({ page, world, signIn }) => {
  const { user } = await signIn();
  await expectOnboarding(page);
  await page.goto(`/sign-in?token=${world.standIns.mail.signInOf(user.email).token}`);
  await expect(getNotice(page, `already signed in as ${user.email}`)).toBeVisible();
  await expect(getButton(page, 'Record your team')).toBeVisible();
});

for (const [choice, expectedEmail] of [
  ['Cancel', EMAIL],
  ['Switch', 'other@example.com'],
]) {
  test(`another account’s link asks first, and ${choice} leaves ${expectedEmail} signed in`, async ({
    page,
    world,
  }) => {
    await world.openAs(page, await world.signIn('free', EMAIL));
    await expectOnboarding(page);
    await world.openAs(page, await world.signIn('free', 'other@example.com'));
    await getButton(page, choice).click();
    await openTab(page, 'Settings');
    await expect(getGroup(page, 'Account')).toContainText(expectedEmail);
  });
}
