import { expect } from '@playwright/test';

import { buildHistoryEntry } from '../support/buildHistoryEntry';
import { test } from './support/appFixture';
import { dragRowLeft, openTab } from './support/pageSteps';

const ENTRIES = [buildHistoryEntry('lentil soup'), buildHistoryEntry('boiler')];

test.beforeEach(async ({ page, launchApp }) => {
  await launchApp({
    files: {},
    prepareData: ({ searchHistory }) => searchHistory.restoreEntries(ENTRIES),
  });
  await openTab(page, 'History');
});

test('a swipe past the threshold deletes only that entry', async ({ page }) => {
  await dragRowLeft(page, 'lentil soup', 250);
  await page.mouse.up();

  await expect(page.getByText('Search deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Simple · Full' })).toHaveText([/boiler/]);
  await expect(page.getByRole('button', { name: 'boiler' })).toBeInViewport({ ratio: 1 });
});

test('a short swipe neither deletes nor runs the entry', async ({ page }) => {
  await dragRowLeft(page, 'lentil soup', 80);
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'lentil soup' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
});
