/** What a user does and sees in the Viewer. */

import { expect, type Locator, type Page } from '@playwright/test';

import { getResult, searchFor } from './pageSteps';

/** The list renders only nearby rows, and with large text those are few. */
async function scrollToResult(page: Page, fileName: string): Promise<void> {
  await page.getByTestId('result').first().hover();
  await expect(async () => {
    try {
      await getResult(page, fileName).waitFor({ timeout: 3000 });
    } catch (error) {
      await page.mouse.wheel(0, 500);
      throw error;
    }
  }).toPass({ timeout: 30_000 });
}

export async function openResult(page: Page, queryText: string, fileName: string): Promise<void> {
  await searchFor(page, queryText);
  await scrollToResult(page, fileName);
  await getResult(page, fileName).click();
}

export function getDocumentText(page: Page): Locator {
  return page.getByTestId('document-text');
}

export function getActiveHit(page: Page): Locator {
  return page.getByTestId('active-highlight').first();
}

export async function expectActiveHit(page: Page, position: string): Promise<void> {
  await expect(page.getByText(position, { exact: true })).toBeVisible();
  await expect(getActiveHit(page)).toBeInViewport({ ratio: 0.99 });
}
