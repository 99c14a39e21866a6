import {
  createDrafts,
  fetchDrafts,
  fetchLastFieldedLineup,
  fetchLeague,
  fetchLineups,
  fetchRoundScores,
  selectSquadByPrice,
} from './api';
import {
  getButton,
  getCourtTiles,
  getGroup,
  getHeading,
  getNotice,
  getResultRows,
} from './locators';
import {
  enterCreditsLeft,
  lockDraft,
  longPressElement,
  navigateBack,
  openTab,
  pickMember,
  pickSquad,
  readCourtNames,
  resumeApp,
  triggerRenderError,
} from './steps';
import { expect, test } from './support/fixtures';

async function openOptimizer(page) {
  await openTab(page, 'Creator');
  const namesBefore = await readCourtNames(page);
  await getButton(page, 'Run Optimizer').click();
  await expect(getGroup(page, 'Result')).toBeVisible();
  return namesBefore;
}

async function forceMember(page, direction, name) {
  await getButton(page, `Force ${direction}`).click();
  await pickMember(page.getByRole('dialog'), name);
  await expect(page.getByRole('checkbox', { name: `${name} forced ${direction}` })).toBeVisible();
}

async function fetchCoachName(world, account) {
  const { coachId } = await fetchLastFieldedLineup(world, account);
  return (await fetchLeague(world)).coaches.find(({ id }) => id === coachId).name;
}

test('1. a new account is asked to record its team, and has no drafts', async ({
  page,
  signIn,
}) => {
  await signIn();
  await getButton(page, 'Skip for now').click();
  await expect(getButton(page, 'Record your team')).toBeVisible();
  await openTab(page, 'Drafts');
  await expect(page.getByText('0 of 2 drafts')).toBeVisible();
  await expect(page.getByText('No drafts yet')).toBeVisible();
});

test('2. a team over the budget can’t be saved as fielded', async ({ page, world, signIn }) => {
  const account = await signIn();
  const team = selectSquadByPrice(await fetchLeague(world), 10);
  const excess = (team.reduce((sum, { price }) => sum + price, 0) - 100).toFixed(1);
  await getButton(page, 'Record my team').click();
  await pickSquad(page, team);
  await longPressElement(getCourtTiles(page).first());
  await getButton(page, 'Save as fielded').click();
  await expect(
    getNotice(page, `Over budget by ${excess} credits: your remaining budget is −${excess}`),
  ).toBeVisible();
  await expect(getHeading(page, 'Record your team')).toBeVisible();
  expect(await fetchLineups(world, account)).toEqual([]);
});

test('3. a third draft on Free brings an upgrade prompt', async ({
  page,
  world,
  signInAsManager,
}) => {
  const account = await signInAsManager('free');
  await openTab(page, 'Creator');
  for (const name of ['Draft 1', 'Draft 2']) {
    await getButton(page, 'Save as draft').click();
    await expect(getNotice(page, name)).toBeVisible();
  }
  await getButton(page, 'Save as draft').click();
  await expect(page.getByRole('dialog')).toContainText('Free keeps 2 drafts a round');
  await getButton(page, 'Upgrade').click();
  await expect(getButton(page, 'Start 7-day free trial')).toBeVisible();
  await expect.poll(() => fetchDrafts(world, account)).toHaveLength(2);
});

test('4. Pro’s Optimizer changes at most two players, and keeps the coach', async ({
  page,
  world,
  signInAsManager,
}) => {
  const account = await signInAsManager('pro');
  const namesBefore = await openOptimizer(page);
  await expect(getButton(page, 'Max 2 changes')).toBeVisible();
  await getButton(page, 'Apply to Creator').click();
  await expect(getGroup(page, /^Trades [12] of 5$/)).toBeVisible();
  const namesAfter = await readCourtNames(page);
  expect([1, 2]).toContain(namesAfter.filter((name) => !namesBefore.includes(name)).length);
  expect(namesAfter).toContain(await fetchCoachName(world, account));
});

test('5. Ultra’s Optimizer leaves out whoever is forced out, the coach too', async ({
  page,
  world,
  signInAsManager,
}) => {
  const coach = await fetchCoachName(world, await signInAsManager('ultra'));
  const namesBefore = await openOptimizer(page);
  const soldLabels = await getButton(page, /^Out: /).evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel),
  );
  const keptName = namesBefore.find(
    (name) => name !== coach && !soldLabels.includes(`Out: ${name}`),
  );
  await forceMember(page, 'out', keptName);
  await forceMember(page, 'out', coach);
  await getButton(page, 'Apply to Creator').click();
  await expect(getButton(page, /, coach, new,/)).toBeVisible();
  const namesAfter = await readCourtNames(page);
  expect(namesAfter).not.toContain(keptName);
  expect(namesAfter).not.toContain(coach);
});

test('6. forcing in three players beyond the budget finds no valid lineup', async ({
  page,
  world,
  signIn,
}) => {
  await signIn('ultra');
  const league = await fetchLeague(world);
  await getButton(page, 'Record my team').click();
  await pickSquad(page, selectSquadByPrice(league, 8));
  await longPressElement(getCourtTiles(page).first());
  await enterCreditsLeft(page, '0');
  await getButton(page, 'Save as fielded').click();
  await openOptimizer(page);
  for (const { name } of league.players.sort((a, b) => b.price - a.price).slice(0, 3))
    await forceMember(page, 'in', name);
  await expect(getNotice(page, /No valid lineup—loosen forced players.*budget/)).toBeVisible();
  await expect(getButton(page, 'Apply to Creator')).toBeHidden();
});

test('7. locking draft B returns draft A to saved', async ({ page, world }) => {
  const account = await world.demoManager('free');
  await createDrafts(world, account, ['A', 'B']);
  await world.openAs(page, account);
  await openTab(page, 'Drafts');
  await lockDraft(page, 'A');
  await getButton(getGroup(page, 'B'), 'Lock').click();
  await expect(page.getByRole('dialog')).toContainText('This unlocks “A”');
  await getButton(page, 'Lock it').click();
  await expect(getGroup(page, 'B')).toContainText('Locked');
  await expect(getGroup(page, 'A')).toContainText('Saved');
  await expect
    .poll(() => fetchDrafts(world, account))
    .toMatchObject([
      { name: 'A', state: 'saved' },
      { name: 'B', state: 'locked' },
    ]);
});

test('8. after the deadline a draft is read-only', async ({ page, world }) => {
  const account = await world.demoManager('free');
  await createDrafts(world, account, ['A']);
  await world.openAs(page, account);
  await openTab(page, 'Drafts');
  await getButton(page, 'Open in Creator').click();
  await expect(getButton(page, 'Save as draft')).toBeVisible();
  await world.passDeadline();
  await resumeApp(page);
  await expect(
    getNotice(page, 'Round 21’s deadline has passed, so its drafts are read-only'),
  ).toBeVisible();
  await expect(getButton(page, 'Save as draft')).toBeHidden();

  await openTab(page, 'Drafts');
  await getButton(page, 'Previous round').click();
  await expect(getNotice(page, 'read-only')).toBeVisible();
  await expect(getButton(page, 'Lock')).toBeHidden();
});

test('9. on Free a player’s projection is a locked preview', async ({ page, signInAsManager }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await signInAsManager('free');
  await openTab(page, 'Players');
  await getResultRows(page).first().click();
  await expect(getHeading(page, 'Game log')).toBeVisible();
  await expect(getGroup(page, 'Projection')).not.toContainText(/\d/);
  await getButton(getGroup(page, 'Projection'), 'Upgrade to Pro').click();
  await expect(getButton(page, 'Restore purchases')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('/projections'))).toEqual([]);
});

test('10. in airplane mode players load from the cache, and the Optimizer says that it is offline', async ({
  page,
  world,
  signInAsManager,
  network,
}) => {
  await signInAsManager('pro');
  await expect(getCourtTiles(page)).toHaveCount(11);
  await network.goOffline();
  await page.reload();
  await openTab(page, 'Players');
  await expect(getNotice(page, /Offline\. Last updated Wed 7 Jan/)).toBeVisible();
  await pickMember(page, selectSquadByPrice(await fetchLeague(world), 9)[0].name);
  await expect(getGroup(page, 'Game log')).toContainText(/R\d+.* min · \d+ pts/);
  await navigateBack(page);
  await openTab(page, 'Creator');
  await getButton(page, 'Run Optimizer').click();
  await expect(page.getByText('The Optimizer needs a connection')).toBeVisible();
});

test('11. a recorded team’s points are charted with the captain doubled', async ({
  page,
  world,
  signIn,
}) => {
  await signIn();
  const team = selectSquadByPrice(await fetchLeague(world), 8.5);
  const scoresById = await fetchRoundScores(world, 20);
  const scores = team.map(({ id }) => scoresById.get(id) ?? 0);
  const captainScore = Math.max(...scores.slice(0, 10));
  const total = (scores.reduce((sum, score) => sum + score) + captainScore).toFixed(1);
  const captain = team[scores.indexOf(captainScore)].name;

  await getButton(page, 'Record my team').click();
  await pickSquad(page, team);
  await longPressElement(page.getByRole('button', { name: captain }));
  await getButton(page, 'Save as fielded').click();
  await expect(page.getByRole('img', { name: `Points, round 20: ${total}` })).toBeVisible();
  await expect(getGroup(page, `Season ${total}`)).toBeVisible();
  await expect(
    getButton(page, new RegExp(`captain, ${(2 * captainScore).toFixed(1)} points`)),
  ).toBeVisible();
});

test('12. a crash is reported only while consent is on', async ({
  page,
  world,
  signInAsManager,
  expectedErrors,
}) => {
  expectedErrors.push(/staged crash/);
  const sentryRequests = [];
  page.on(
    'request',
    (request) => request.url().includes('/sentry/') && sentryRequests.push(request.postData()),
  );
  const { user } = await signInAsManager('free');
  const toggleConsent = async () => {
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: 'Share usage and crash data' }).click();
  };

  await triggerRenderError(page, 'staged crash before consent');
  expect(sentryRequests).toEqual([]);
  await toggleConsent();
  await triggerRenderError(page, 'staged crash with consent');
  await expect
    .poll(() => JSON.stringify(world.standIns.sentry.app))
    .toContain('staged crash with consent');
  await toggleConsent();
  await triggerRenderError(page, 'staged crash after opting out');

  const payloads = JSON.stringify([world.standIns.sentry.app, sentryRequests]);
  for (const forbiddenText of [
    'before consent',
    'after opting out',
    user.email,
    user.id,
    'token=',
  ]) {
    expect(payloads).not.toContain(forbiddenText);
  }
});
