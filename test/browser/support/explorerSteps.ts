/** What a user does in the Explorer and in the directory picker. */

import type { Locator, Page } from '@playwright/test';

import { openTab, pressButton } from './pageSteps';

export function getEntryRow(page: Page, name: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

export async function openDirectories(page: Page, ...directoryNames: string[]): Promise<void> {
  for (const name of directoryNames) {
    await getEntryRow(page, name).click();
  }
}

export async function openExplorer(page: Page, ...directoryNames: string[]): Promise<void> {
  await openTab(page, 'Explorer');
  await openDirectories(page, ...directoryNames);
}

/** Works in the Explorer and in search results. */
export async function selectFiles(page: Page, ...fileNames: string[]): Promise<void> {
  await pressButton(page, 'Select');
  for (const name of fileNames) {
    await page.getByRole('checkbox', { name }).first().click();
  }
}
