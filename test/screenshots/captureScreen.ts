import { test, type Page } from '@playwright/test';

/** Longer than the longest animation. Some run in JavaScript, which Playwright cannot finish. */
const SETTLE_DURATION_MS = 500;

/** Saves `screenshots/PROJECT/NAME.png`, for the running Playwright project. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
}
