import { test, type Page } from '@playwright/test';

/** Longer than the longest animation. Some run in JavaScript, which Playwright cannot finish. */
const SETTLE_DURATION_MS = 400;

async function saveScreenshot(page: Page, directoryName: string, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({ path: `screenshots/${directoryName}/${name}.png` });
}

/**
 * Saves `screenshots/PROJECT/NAME.png`. The `light-and-dark` project switches the running app's
 * theme, which is quicker than a second run, and saves to `light` and `dark`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const projectName = test.info().project.name;
  if (projectName !== 'light-and-dark') {
    await saveScreenshot(page, projectName, name);
    return;
  }
  await saveScreenshot(page, 'light', name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, 'dark', name);
  await page.emulateMedia({ colorScheme: 'light' });
}
