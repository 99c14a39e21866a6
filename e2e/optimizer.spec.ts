import { getButton, getCourtTile, getGroup, getNotice, getRadio } from './locators';
import { longPressElement, openTab, readCourtNames, readStat, resumeApp } from './steps';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, signInAsManager }) => {
  await signInAsManager('ultra');
  await openTab(page, 'Creator');
});

async function readGain(page) {
  const text = await getGroup(page, 'Result').textContent();
  return Number(/\+([\d.]+) pts/.exec(text)[1]);
}

test('the gain is measured from the court, with the captain that it has', async ({ page }) => {
  await expect(getCourtTile(page, / points,/)).toHaveCount(11);
  const tile = getCourtTile(page, (await readCourtNames(page)).at(-1));
  await longPressElement(tile);
  await expect(tile).toHaveAccessibleName(/captain/);
  const courtPoints = await readStat(page, 'Expected');
  await getButton(page, 'Run Optimizer').click();
  await expect(getGroup(page, 'Trades')).toContainText('Choosing the captain anew');
  expect(await readGain(page)).toBeCloseTo((await readStat(page, 'Expected')) - courtPoints, 1);
});

test('turn balance shows how the ten players spread over the game days', async ({ page }) => {
  await getButton(page, 'Run Optimizer').click();
  await getRadio(page, 'Turn balance').click();
  const text = await getGroup(page, 'Result')
    .getByText(/\d on \w+day/)
    .textContent();
  expect(text.match(/\d+/g).reduce((sum, count) => sum + Number(count), 0)).toBe(10);
});

test('a result is withdrawn when its deadline passes', async ({ page, world }) => {
  await getButton(page, 'Run Optimizer').click();
  await expect(getButton(page, 'Apply to Creator')).toBeVisible();
  await world.passDeadline();
  await resumeApp(page);
  await expect(getNotice(page, 'Round 21’s deadline has passed')).toBeVisible();
  await expect(getButton(page, 'Apply to Creator')).toBeHidden();
});
