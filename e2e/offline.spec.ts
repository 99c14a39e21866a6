import { sampleLeague } from '@fba/core/seed/sample-league';
import { millisecondsInDay } from 'date-fns/constants';
import {
  createDrafts,
  fetchDrafts,
  fetchLastFieldedLineup,
  fetchLeague,
  selectSquadByPrice,
} from './api';
import { getButton, getCourtTiles, getGroup, getNotice, getRadio, getResultRows } from './locators';
import {
  lockDraft,
  navigateBack,
  openTab,
  pickMember,
  readCourtNames,
  runDraftAction,
} from './steps';
import { restartAppAfter } from './support/device';
import { expect, test } from './support/fixtures';

const SIX_WEEKS_MS = 42 * millisecondsInDay;

const fetchDraftNames = async (world, account) =>
  (await fetchDrafts(world, account)).map(({ name }) => name);

async function renameDraft(page, oldName, newName) {
  await runDraftAction(page, oldName, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill(newName);
  await getButton(page, 'Save name').click();
  await expect(getGroup(page, newName)).toBeVisible();
}

async function expectOnlyPlayersOf(page, league) {
  const namePattern = new RegExp(league.players.map(({ name }) => name).join('|'));
  await expect(getResultRows(page).first()).toContainText(namePattern);
  await expect(getResultRows(page).filter({ hasNotText: namePattern })).toHaveCount(0);
}

test('a cold start offline six weeks later shows the cached season and lineups', async ({
  page,
  world,
  signInAsManager,
  network,
}) => {
  const league = await fetchLeague(world);
  await signInAsManager('free');
  const fieldedNames = await readCourtNames(page);
  await network.goOffline();
  await restartAppAfter(page, SIX_WEEKS_MS);

  expect(await readCourtNames(page)).toEqual(fieldedNames);
  await expect(getNotice(page, 'Offline. Last updated Wed 7 Jan')).toBeVisible();
  await openTab(page, 'Players');
  await pickMember(page, selectSquadByPrice(league, 5)[0].name);
  await expect(getGroup(page, 'Game log')).toContainText(/\d+ pts/);
  await navigateBack(page);
  await page.getByRole('searchbox').clear();
  await getRadio(page, 'Teams').click();
  await expect(getButton(page, /next: /)).toHaveCount(league.teams.length);
  await page.getByRole('button', { name: league.teams[0].name }).click();
  const player = league.players.find(({ teamId }) => teamId === league.teams[0].id);
  await expect(getGroup(page, 'Roster')).toContainText(player.name);
});

test('a server that never responds times out to the cache', async ({
  page,
  world,
  signInAsManager,
}) => {
  await page.clock.install();
  await signInAsManager('free');
  await expect(getCourtTiles(page)).toHaveCount(11);
  await page.route(`${world.apiUrl}/**`, () => {});
  await page.reload();
  await expect(getCourtTiles(page)).toHaveCount(11);
  await page.clock.fastForward('00:10');
  await expect(getNotice(page, 'Last updated Wed 7 Jan')).toBeVisible();
});

test('a first launch offline shows a marked sample, which the real season replaces', async ({
  page,
  world,
  network,
}) => {
  await network.goOffline();
  await page.goto('/');
  await getButton(page, 'Browse without an account').click();
  await openTab(page, 'Players');
  await expect(getNotice(page, 'Sample data')).toBeVisible();
  await expectOnlyPlayersOf(page, sampleLeague().league);

  await network.goOnline();
  await expect(getNotice(page, 'Sample data')).toBeHidden();
  await expectOnlyPlayersOf(page, await fetchLeague(world));
});

test('the paywall needs a connection', async ({ page, network }) => {
  await page.goto('/plans');
  await expect(getButton(page, 'Sign in to subscribe')).toBeVisible();
  await network.goOffline();
  await expect(getNotice(page, 'Buying or restoring a plan needs a connection')).toBeVisible();
  await expect(getButton(page, 'Sign in to subscribe')).toBeHidden();
  await expect(getButton(page, 'Restore purchases')).toBeDisabled();
});

test.describe('offline with the draft “A”', () => {
  let account;

  test.beforeEach(async ({ page, world, network }) => {
    account = await world.demoManager('free');
    await createDrafts(world, account, ['A']);
    await world.openAs(page, account);
    await openTab(page, 'Drafts');
    await expect(getGroup(page, 'A')).toBeVisible();
    await network.goOffline();
  });

  test('edits survive a restart, and sync when the network is back', async ({
    page,
    world,
    network,
  }) => {
    await renameDraft(page, 'A', 'On the train');
    await lockDraft(page, 'On the train');
    await page.reload();
    await expect(getNotice(page, '2 changes will sync later')).toBeVisible();
    await expect(getGroup(page, 'On the train')).toContainText('Locked');
    await network.goOnline();
    await expect
      .poll(() => fetchDrafts(world, account))
      .toMatchObject([{ name: 'On the train', state: 'locked' }]);
    await expect(getNotice(page, 'Offline')).toBeHidden();
  });

  test('a lock that arrives after the deadline can be recorded as fielded', async ({
    page,
    world,
    network,
  }) => {
    await lockDraft(page, 'A');
    await world.passDeadline();
    await network.goOnline();
    await getButton(page, 'Review').click();
    await expect(getGroup(page, 'Locking “A”')).toContainText('Round 21’s deadline has passed');
    await getButton(page, 'Record as fielded').click();
    await expect(page.getByText('All settled')).toBeVisible();
    await expect
      .poll(() => fetchLastFieldedLineup(world, account))
      .toMatchObject({ roundId: 'demo-r21', source: 'recorded' });
  });

  test('an edit that another phone overtook can be kept as a copy', async ({
    page,
    world,
    network,
  }) => {
    await renameDraft(page, 'A', 'Mine');
    world.clock.advance(60_000);
    const [{ id, updatedAt, ...draft }] = await fetchDrafts(world, account);
    await world.call('saveLineup', {
      as: account,
      params: { id },
      input: { ...draft, name: 'Theirs' },
    });
    await network.goOnline();
    await getButton(page, 'Review').click();
    await expect(getGroup(page, 'Saving “Mine”')).toContainText(
      'A newer change from another device',
    );
    await getButton(page, 'Keep as a copy').click();
    await expect.poll(() => fetchDraftNames(world, account)).toEqual(['Theirs', 'Mine copy']);
  });

  test('a draft refused for the limit is saved once a slot is free', async ({
    page,
    world,
    network,
  }) => {
    await runDraftAction(page, 'A', 'Duplicate');
    await createDrafts(world, account, ['B']);
    await network.goOnline();
    await getButton(page, 'Review').click();
    await expect(getGroup(page, 'Saving “A copy”')).toContainText('Free keeps 2 drafts a round');
    await getButton(page, 'Free a slot').click();
    await runDraftAction(page, 'B', 'Delete');
    await getButton(page, 'Review').click();
    await getButton(page, 'Try again').click();
    await expect.poll(() => fetchDraftNames(world, account)).toEqual(['A', 'A copy']);
  });

  test('an expired session loses no unsent edit', async ({ page, world, network }) => {
    await renameDraft(page, 'A', 'Unsent');
    await world.db
      .updateTable('sessions')
      .set({ expiresAt: new Date(world.clock.now()) })
      .execute();
    await network.goOnline();
    await getButton(getNotice(page, 'Your session has ended'), 'Sign in').click();
    await getButton(page, 'Send me a sign-in link').click();
    const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
    await expect(codeField).toBeVisible();
    await codeField.fill(world.standIns.mail.signInOf(account.user.email).code);
    await expect(getGroup(page, 'Unsent')).toBeVisible();
    const newSession = await world.signIn('free', account.user.email);
    await expect.poll(() => fetchDraftNames(world, newSession)).toEqual(['Unsent']);
  });
});
