/** What a user does in the app, for browser tests and screenshot scenarios. */

import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit/string';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Drags a row to the left by `distance` and keeps holding it. */
export async function dragRowLeft(page: Page, text: string, distance: number): Promise<void> {
  const row = page.getByRole('button', { name: text });
  await row.hover();
  const { x, y, width, height } = await row.evaluate((element) => element.getBoundingClientRect());
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 20 });
}

/** Replaces the query and presses the search key. Does not wait for the results. */
export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

/** Returns the first result row of a file named `fileName`. */
export function getResult(page: Page, fileName: string) {
  const label = new RegExp(`^${escapeRegExp(fileName)},`);
  return page.getByTestId('result').and(page.getByLabel(label)).first();
}
