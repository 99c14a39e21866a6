import {
  fetchDrafts,
  fetchLastFieldedLineup,
  fetchLeague,
  fetchRoundScores,
  selectSquadByPrice,
} from './api';
import { getButton, getCourtTile, getCourtTiles, getGroup, getRadio } from './locators';
import {
  enterCreditsLeft,
  lockDraft,
  longPressElement,
  navigateBack,
  openTab,
  pickSquad,
  readCourtNames,
  readStat,
  resumeApp,
} from './steps';
import { expect, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

test('a new manager records a team, applies the Optimizer’s trades and locks the draft', async ({
  page,
  world,
  signIn,
}) => {
  const account = await signIn('ultra');
  const squad = selectSquadByPrice(await fetchLeague(world), 8.5);
  await getButton(page, 'Record my team').click();
  await pickSquad(page, squad);
  await longPressElement(getCourtTiles(page).first());
  await getButton(page, 'Save as fielded').click();
  await getButton(page, 'Plan round 21').click();
  await getButton(page, 'Run Optimizer').click();
  await expect(getGroup(page, 'Result')).toContainText(/Best possible with 5 trades\+\d/);
  await getButton(page, 'Apply to Creator').click();
  await getButton(page, 'Save as draft').click();
  await getButton(page, 'View').click();
  await lockDraft(page, 'Draft 1');

  await expect.poll(() => fetchDrafts(world, account)).toMatchObject([{ state: 'locked' }]);
  const [draft] = await fetchDrafts(world, account);
  const draftIds = [...draft.playerIds, draft.coachId];
  expect(squad.filter(({ id }) => draftIds.includes(id))).toHaveLength(6);
});

test('credits typed for a carried-over round leave it carried over', async ({ page, world }) => {
  const account = await world.demoManager('free');
  await world.passDeadline();
  await world.openAs(page, account);
  await enterCreditsLeft(page, '1.5');
  await expect(
    page.getByText('Carried over: no draft was locked · 1.5 credits left'),
  ).toBeVisible();
});

test('typed credits replace an abandoned edit of the same round', async ({
  page,
  signInAsManager,
}) => {
  await signInAsManager('free');
  await getButton(page, 'Edit team').click();
  await enterCreditsLeft(page, '2.5');
  await navigateBack(page);
  await enterCreditsLeft(page, '6.6');
  await expect(page.getByText('6.6 credits left')).toBeVisible();
  await getButton(page, 'Edit team').click();
  expect(await readStat(page, 'Credits left')).toBe(6.6);
});

test.describe('under bench rules', () => {
  test.use({ data: 'bench' });

  async function arrangeCourtByPlan(page) {
    await openTab(page, 'Creator');
    await getButton(page, /^Game-day plan/).click();
    await getButton(page, 'Arrange the court this way').click();
  }

  async function saveAndLockDraft(page, world, account) {
    await getButton(page, 'Save as draft').click();
    await getButton(page, 'View').click();
    await lockDraft(page, 'Draft 1');
    await expect.poll(() => fetchDrafts(world, account)).toMatchObject([{ state: 'locked' }]);
    return (await fetchDrafts(world, account))[0];
  }

  test('a locked draft is fielded at the deadline, and its bench counts half', async ({
    page,
    world,
    signInAsManager,
  }) => {
    const account = await signInAsManager('pro');
    await openTab(page, 'Creator');
    await getButton(page, 'Run Optimizer').click();
    await getButton(page, 'Apply to Creator').click();
    await getRadio(page, '1-2-2').click();
    const draft = await saveAndLockDraft(page, world, account);
    await world.playNextRound();
    await resumeApp(page);

    const scores = await fetchRoundScores(world, 21);
    const sumScores = (ids) => ids.reduce((sum, id) => sum + (scores.get(id) ?? 0), 0);
    const expectedTotal =
      sumScores([...draft.playerIds, draft.coachId, draft.captainId]) -
      sumScores(draft.benchIds) / 2;
    await openTab(page, 'My Team');
    await expect(page.getByText('From your locked draft')).toBeVisible();
    expect(draft.benchIds).toHaveLength(4);
    await expect.poll(() => readStat(page, 'Round 21')).toBeCloseTo(expectedTotal, 2);
  });

  test('a formation sets the number of starters at each position', async ({
    page,
    signInAsManager,
  }) => {
    await signInAsManager('free');
    await openTab(page, 'Creator');
    await getRadio(page, '3-1-1').click();
    const court = getGroup(page, 'Court');
    await expect(getButton(court, /, guard,/)).toHaveCount(3);
    await expect(getButton(court, /, forward,/)).toHaveCount(1);
    await expect(getButton(court, /, center,/)).toHaveCount(1);
  });

  test('a bench player swaps roles with the sixth man', async ({ page, signInAsManager }) => {
    await signInAsManager('free');
    await openTab(page, 'Creator');
    const [sixthManName, benchName] = (await readCourtNames(page)).slice(6);
    await getCourtTile(page, benchName).click();
    await getButton(page, 'Swap').click();
    await getButton(page.getByRole('dialog'), /Sixth man/).click();
    await expect(getCourtTile(page, benchName)).toHaveAccessibleName(/sixth man/);
    await expect(getCourtTile(page, sixthManName)).toHaveAccessibleName(/bench/);
  });

  test('the game-day plan captains a player who does not play on the last day', async ({
    page,
    signInAsManager,
  }) => {
    await signInAsManager('pro');
    await arrangeCourtByPlan(page);
    await expect(getCourtTile(page, ', captain')).toHaveAccessibleName(/day [12],/);
  });

  test('after the captain scores badly, the advised moves are recorded offline', async ({
    page,
    world,
    network,
    signInAsManager,
  }) => {
    const account = await signInAsManager('pro');
    await arrangeCourtByPlan(page);
    const draft = await saveAndLockDraft(page, world, account);
    const { players, games } = await fetchLeague(world);
    const captain = players.find(({ id }) => id === draft.captainId);
    const { tipOff } = games.find(
      (game) => game.round === 21 && [game.homeTeamId, game.awayTeamId].includes(captain.teamId),
    );
    world.clock.set(Date.parse(tipOff) + 6 * HOUR_MS);
    await resumeApp(page);
    await openTab(page, 'My Team');
    await getButton(page, /^Game-day moves/).click();
    await network.goOffline();

    await page.getByRole('textbox', { name: captain.name }).fill('-4');
    await expect(getGroup(page, 'Best moves')).toContainText(/Captain .* in place of/);
    await getButton(page, 'Record as fielded').click();
    await expect(getGroup(page, 'Best moves')).toContainText('No change');
    await network.goOnline();

    await expect
      .poll(() => fetchLastFieldedLineup(world, account))
      .toMatchObject({ source: 'recorded', roundId: draft.roundId });
    expect((await fetchLastFieldedLineup(world, account)).captainId).not.toBe(captain.id);
  });
});
