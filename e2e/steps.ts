import { getButton, getCourtTile, getCourtTiles, getGroup } from './locators';
import { expect } from './support/fixtures';

const LONG_PRESS_MS = 700;

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const navigateBack = (page) => getButton(page, 'Back').click();

export const longPressElement = (locator) => locator.click({ delay: LONG_PRESS_MS });

/** Dispatches the event that AppState reports as a return to the foreground. */
export const resumeApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export async function readCourtNames(page) {
  await expect(getCourtTile(page, /(points|credits)$/)).toHaveCount(11);
  const labels = await getCourtTiles(page).evaluateAll((tiles) =>
    tiles.map((tile) => tile.ariaLabel),
  );
  return labels.map((label) => label.split(',')[0]);
}

/** Reads the number displayed under `label`, such as "Credits left". */
export async function readStat(page, label) {
  const text = await getGroup(page, new RegExp(`^${label} −?\\d`)).getAttribute('aria-label');
  return Number(text.slice(label.length).replace('−', '-').replace(',', ''));
}

/** Searches for `name` within `scope`, a page or a dialog, and taps the first result. */
export async function pickMember(scope, name) {
  await scope.getByRole('searchbox').fill(name);
  await scope.getByRole('button', { name }).first().click();
}

/** Fills an empty court. The picker advances to the next empty slot after each pick. */
export async function pickSquad(page, squad) {
  await getButton(page, 'Add a guard').first().click();
  for (const { name } of squad) await pickMember(page, name);
}

export async function enterCreditsLeft(page, text) {
  await getButton(page, 'Enter my credits left').click();
  await page.getByRole('textbox', { name: 'Credits left' }).fill(text);
  await getButton(page, 'Set my budget').click();
}

export async function runDraftAction(page, draftName, actionLabel) {
  await getButton(getGroup(page, draftName), 'More actions').click();
  await getButton(page, actionLabel).click();
}

export async function lockDraft(page, draftName) {
  await getButton(getGroup(page, draftName), 'Lock').click();
  await getButton(page, 'Lock it').click();
  await expect(getGroup(page, draftName)).toContainText('Locked');
}

/**
 * Makes My Team throw `message` during a render, by patching Number.prototype.toFixed, then
 * recovers through the error boundary. The account needs fielded lineups in two rounds.
 */
export async function triggerRenderError(page, message) {
  await openTab(page, 'My Team');
  await expect(getCourtTiles(page)).toHaveCount(11);
  const originalToFixed = await getButton(page, 'Previous round').evaluateHandle(
    (button, message) => {
      const { toFixed } = Number.prototype;
      Number.prototype.toFixed = function (digits) {
        if (digits === 1) throw new Error(message);
        return toFixed.call(this, digits);
      };
      button.click();
      return toFixed;
    },
    message,
  );
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.evaluate((toFixed) => {
    Number.prototype.toFixed = toFixed;
  }, originalToFixed);
  await getButton(page, 'Back to the app').click();
  await expect(getCourtTiles(page)).toHaveCount(11);
}
