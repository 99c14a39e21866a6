import { delimiter } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { createDrafts } from './api';
import {
  getButton,
  getCourtTiles,
  getGroup,
  getHeading,
  getRadio,
  getResultRows,
} from './locators';
import { lockDraft, navigateBack, openTab, resumeApp } from './steps';
import { expect, test } from './support/fixtures';

/**
 * SCREENSHOTS is an output directory; when it is set, all four configurations run and save their
 * screens. SCREENSHOT_DATA lists season directories to load instead of the demo season.
 */
const { SCREENSHOTS, SCREENSHOT_DATA } = process.env;
const LARGE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
const CONFIGURATIONS = [
  { viewport: LARGE, colorScheme: 'dark', data: 'bench' },
  { viewport: SMALL, colorScheme: 'light', data: 'demo' },
  { viewport: LARGE, colorScheme: 'light', data: 'demo' },
  { viewport: SMALL, colorScheme: 'dark', data: 'bench' },
].slice(0, SCREENSHOTS ? 4 : 2);

/** Runs in the page. Returns each text that overflows its element or the viewport. */
const findClippedTexts = () =>
  [...document.querySelectorAll('[dir="auto"]:not(input)')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden="true"]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return text.scrollWidth > text.clientWidth + 1 || left < 0 || right > innerWidth;
    })
    .map((text) => text.textContent);

for (const { data, ...contextOptions } of CONFIGURATIONS) {
  const title = `${contextOptions.viewport.width}-${contextOptions.colorScheme}`;
  test.describe(`every screen at ${title}`, () => {
    test.use({
      ...contextOptions,
      data: [SCREENSHOT_DATA?.split(delimiter) ?? data, { scope: 'test' }],
    });
    test.slow();

    async function checkScreen(page, name, readyLocator) {
      await expect(readyLocator.first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.evaluate(() =>
        Promise.allSettled(document.getAnimations().map((animation) => animation.finished)),
      );
      if (SCREENSHOTS) {
        const path = `${SCREENSHOTS}/${title}/${name}`;
        await page.screenshot({ path: `${path}.png` });
        await page.setViewportSize({ ...contextOptions.viewport, height: 1500 });
        await page.screenshot({ path: `${path}-long.png` });
        await page.setViewportSize(contextOptions.viewport);
      }
      expect.soft(await page.evaluate(findClippedTexts), `clipped on ${name}`).toEqual([]);
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      const findings = serious.map(
        ({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
      );
      expect.soft(findings, `axe on ${name}`).toEqual([]);
    }

    test('of a newcomer on Free', async ({ page, signIn }) => {
      await page.goto('/');
      await checkScreen(page, 'welcome', getButton(page, 'Sign in with Apple'));
      await signIn();
      await checkScreen(page, 'onboarding', getButton(page, 'Record my team'));
      await getButton(page, 'Record my team').click();
      await checkScreen(page, 'record', getButton(page, 'Save as fielded'));
      await navigateBack(page);
      await checkScreen(page, 'my-team-empty', getButton(page, 'Record your team'));
      await openTab(page, 'Creator');
      await getButton(page, 'Run Optimizer, locked').click();
      await checkScreen(page, 'optimizer-locked', getButton(page, 'Upgrade to Pro'));
      await getButton(page, 'Upgrade to Pro').click();
      await checkScreen(page, 'paywall', getButton(page, 'Start 7-day free trial'));
      await navigateBack(page);
      await navigateBack(page);
      await openTab(page, 'Players');
      await getResultRows(page).first().click();
      await checkScreen(page, 'player-locked', getButton(page, 'Upgrade to Pro'));
      await navigateBack(page);
      await openTab(page, 'Insights');
      await checkScreen(page, 'insights-locked', getButton(page, 'Upgrade to Pro'));
      await getButton(page, /How good are our forecasts/).click();
      await getButton(page, /^Round 20/).click();
      await checkScreen(page, 'track-record', getGroup(page, 'Summary'));
      await navigateBack(page);
      await openTab(page, 'Settings');
      await checkScreen(page, 'settings', getButton(page, 'See plans'));
    });

    test('of planning on Ultra', async ({ page, world }) => {
      const account = await world.demoManager('ultra');
      await createDrafts(world, account, ['Stand pat']);
      await world.openAs(page, account);
      await checkScreen(page, 'my-team', getCourtTiles(page));
      await openTab(page, 'Creator');
      await getButton(page, 'Run Optimizer').click();
      await checkScreen(page, 'optimizer', getHeading(page, 'Close alternatives'));
      await getButton(page, 'Apply to Creator').click();
      await checkScreen(page, 'creator', getButton(page, /, new,/));
      await getButton(page, /^Game-day plan/).click();
      await checkScreen(page, 'game-day-plan', getHeading(page, 'Game-day plan'));
      await navigateBack(page);
      await getCourtTiles(page).first().click();
      await checkScreen(page, 'picker', getResultRows(page));
      await getButton(page, 'Filters').click();
      await checkScreen(page, 'filters', getButton(page, 'Done'));
      await getButton(page, 'Done').click();
      await navigateBack(page);
      await getButton(page, 'Save as draft').click();
      await getButton(page, 'View').click();
      await lockDraft(page, 'Draft 2');
      await expect(getButton(page, 'View')).toBeHidden();
      await checkScreen(page, 'drafts', getButton(page, 'Unlock'));
      await getButton(page, 'See the moves to make').click();
      await checkScreen(page, 'draft', getHeading(page, 'In the official game'));
      await navigateBack(page);
      await getButton(page, 'Compare').click();
      await checkScreen(page, 'compare-drafts', page.getByRole('table'));
      await navigateBack(page);
      await world.passDeadline();
      world.clock.advance(8 * 3600_000);
      await resumeApp(page);
      await openTab(page, 'My Team');
      await checkScreen(page, 'my-team-live', getButton(page, /^Game-day moves/));
      await getButton(page, /^Game-day moves/).click();
      await page.getByRole('textbox').first().fill('2');
      await checkScreen(page, 'game-day', getHeading(page, 'Best moves'));
    });

    test('of research on Ultra', async ({ page, signInAsManager }) => {
      await signInAsManager('ultra');
      await openTab(page, 'Insights');
      await checkScreen(page, 'insights', getHeading(page, 'Points allowed per 40'));
      await getRadio(page, 'Price movers').click();
      await getRadio(page, 'Next five rounds').click();
      await checkScreen(page, 'insights-schedule', getHeading(page, 'Easiest schedule first'));
      await openTab(page, 'Players');
      await checkScreen(page, 'players', getResultRows(page).filter({ hasText: 'proj' }));
      await getResultRows(page).first().click();
      await checkScreen(page, 'player', getGroup(page, 'Projection'));
      await getButton(page, 'Compare').click();
      for (let added = 0; added < 2; added++) {
        await getButton(page, 'Add a player').click();
        await getButton(page.getByRole('dialog'), / cr/).first().click();
      }
      await checkScreen(page, 'compare-players', page.getByRole('table'));
      await navigateBack(page);
      await navigateBack(page);
      await getRadio(page, 'Coaches').click();
      await getResultRows(page).first().click();
      await checkScreen(page, 'coach', getButton(page, /^Rotation/));
      await navigateBack(page);
      await getRadio(page, 'Teams').click();
      await checkScreen(page, 'teams', getButton(page, /next: /));
      await getButton(page, /next: /)
        .first()
        .click();
      await checkScreen(page, 'team', getHeading(page, 'Roster'));
      await getRadio(page, 'Schedule').click();
      await checkScreen(page, 'team-schedule', getHeading(page, 'To come'));
    });
  });
}
