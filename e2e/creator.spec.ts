import { fetchLeague } from './api';
import {
  getButton,
  getCheckbox,
  getCourtTile,
  getCourtTiles,
  getNotice,
  getResultRows,
} from './locators';
import { enterCreditsLeft, openTab, pickMember, readCourtNames, readStat } from './steps';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, signInAsManager }) => {
  await signInAsManager('free');
  await openTab(page, 'Creator');
});

async function sellMember(page, name) {
  await getCourtTile(page, name).click();
  await getButton(page, 'Sell').click();
}

async function findMostExpensiveGuard(world, excludedNames) {
  const { players } = await fetchLeague(world);
  return players
    .filter(({ position, name }) => position === 'guard' && !excludedNames.includes(name))
    .sort((a, b) => b.price - a.price)[0];
}

test('selling two players frees both of their prices', async ({ page, world }) => {
  const soldNames = (await readCourtNames(page)).slice(0, 2);
  const creditsBefore = await readStat(page, 'Credits left');
  const [first, second] = (await fetchLeague(world)).players.filter(({ name }) =>
    soldNames.includes(name),
  );
  for (const name of soldNames) await sellMember(page, name);
  await expect(getButton(page, 'Add a center')).toHaveCount(2);
  expect(await readStat(page, 'Credits left')).toBeCloseTo(
    creditsBefore + first.price + second.price,
  );
});

test('Undo restores a sold player', async ({ page }) => {
  const [name] = await readCourtNames(page);
  await sellMember(page, name);
  await expect(getCourtTile(page, name)).toBeHidden();
  await getButton(page, 'Undo').click();
  await expect(getCourtTile(page, name)).toBeVisible();
});

test('unsaved edits survive a restart', async ({ page }) => {
  await sellMember(page, (await readCourtNames(page))[0]);
  await expect(getButton(page, 'Add a center')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Add a center')).toBeVisible();
});

test('Reset restores the last fielded team', async ({ page }) => {
  const namesBefore = await readCourtNames(page);
  await sellMember(page, namesBefore[0]);
  await expect(getButton(page, 'Add a center')).toBeVisible();
  await getButton(page, 'Reset').click();
  await expect.poll(() => readCourtNames(page)).toEqual(namesBefore);
});

test('the picker offers players up to exactly the sale price plus the credits left', async ({
  page,
  world,
}) => {
  const names = await readCourtNames(page);
  const { players } = await fetchLeague(world);
  const salePrice = players.find(({ name }) => name === names.at(-1)).price;
  const priceLimit = Math.min(
    ...players
      .filter(
        ({ position, name, price }) =>
          position === 'guard' && price > salePrice && !names.includes(name),
      )
      .map(({ price }) => price),
  );
  await openTab(page, 'My Team');
  await enterCreditsLeft(page, (priceLimit - salePrice).toFixed(1));
  await openTab(page, 'Creator');
  await getCourtTile(page, names.at(-1)).click();
  await getButton(page, 'Sort by: Average').click();
  await getButton(page, 'Highest price').click();
  await expect(getResultRows(page).first()).toContainText(` ${priceLimit.toFixed(1)} cr`);
});

test('the picker lists unaffordable players only on request, with the shortfall', async ({
  page,
}) => {
  await expect(getCourtTile(page, ', guard')).toHaveCount(4);
  await getCourtTiles(page).last().click();
  await expect(getResultRows(page).first()).not.toContainText('short');
  await getCheckbox(page, 'Affordable').click();
  await expect(getResultRows(page).first()).toContainText(/\d\.\d credits short/);
});

test('a player traded in from his page over the budget shows the broken rule', async ({
  page,
  world,
}) => {
  const names = await readCourtNames(page);
  const guard = await findMostExpensiveGuard(world, names);
  await openTab(page, 'Players');
  await pickMember(page, guard.name);
  await getButton(page, 'Trade in').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: names.at(-1) })
    .click();
  await expect(getCourtTile(page, guard.name)).toBeVisible();
  await expect(getNotice(page, 'Over budget by')).toBeVisible();
});
