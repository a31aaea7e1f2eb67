/** In a desktop window the app is narrower than the window, so views must use their own width. */

import { expect } from '@playwright/test';

import { buildHistoryEntry } from '../support/buildHistoryEntry';
import { test } from './support/appFixture';
import { dragRowLeft, openTab } from './support/pageSteps';
import { expectActiveHit, openResult } from './support/viewerSteps';

test.use({ viewport: { width: 1280, height: 720 } });

test('a hit beyond the right edge of the app scrolls into view', async ({ page, launchApp }) => {
  await launchApp({ files: { 'birds.ts': `const birds = [${'"gull", '.repeat(8)}"heron"];\n` } });

  await openResult(page, 'heron', 'birds.ts');

  await expectActiveHit(page, '1 of 1');
});

test('a swipe across most of a history row deletes it', async ({ page, launchApp }) => {
  await launchApp({
    files: {},
    prepareData: ({ searchHistory }) => searchHistory.restoreEntries([buildHistoryEntry('boiler')]),
  });
  await openTab(page, 'History');

  await dragRowLeft(page, 'boiler', 250);
  await page.mouse.up();

  await expect(page.getByText('Search deleted')).toBeVisible();
});

test('a switch beside the app revokes access', async ({ page, launchApp }) => {
  await launchApp({ files: { 'note.txt': 'apple' } });

  await page.getByLabel('All-files access').selectOption('off');

  await expect(page.getByText('File access is off')).toBeVisible();
});
