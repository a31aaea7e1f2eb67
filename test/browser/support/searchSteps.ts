/** What a user does on the Search tab. */

import { expect, type Page } from '@playwright/test';

import { pressButton } from './pageSteps';

export async function chooseSyntax(page: Page, syntaxLabel: string): Promise<void> {
  await pressButton(page, /^How to search/);
  await page.getByRole('radio', { name: syntaxLabel }).click();
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function toggleSheetChip(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('checkbox', { name, exact: true }).click();
}

export async function scrollResultsToEnd(page: Page): Promise<void> {
  await page.getByTestId('result-list').hover();
  await page.mouse.wheel(0, 100_000);
}
