import type { Page } from '@playwright/test';

/** All keys and values in the app's storage and its stand-in keychain, as one string. */
export const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

/** Cold-starts the app with the device's clock `elapsedMs` ahead of the real time. */
export async function restartAppAfter(page: Page, elapsedMs: number) {
  await page.clock.setSystemTime(Date.now() + elapsedMs);
  await page.reload();
}
