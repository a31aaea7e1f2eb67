import { expect } from '@playwright/test';

import { test } from './support/appFixture';
import { getEntryRow, openDirectories, openExplorer } from './support/explorerSteps';
import { pressButton } from './support/pageSteps';

const LONG_PRESS_DURATION_MS = 900;

function buildFileTree(fileCount: number, getPath: (fileNumber: number) => string) {
  return Object.fromEntries(
    Array.from({ length: fileCount }, (_, fileIndex) => [getPath(fileIndex + 1), '']),
  );
}

test('a revealed file is scrolled into view among 10,000 entries', async ({ page, launchApp }) => {
  const photos = buildFileTree(10_000, (fileNumber) => `Camera/IMG_${fileNumber}.jpg`);
  await launchApp({ files: { ...photos, 'IMG_7000.txt': 'caption' } });
  await openExplorer(page);
  await pressButton(page, 'Actions for IMG_7000.txt');
  await page.getByRole('menuitem', { name: 'Move' }).click();
  await openDirectories(page, 'Camera');
  await pressButton(page, 'Move here');

  await pressButton(page, 'Show');

  await expect(getEntryRow(page, 'IMG_7000.jpg')).toBeInViewport();
  await expect(getEntryRow(page, 'IMG_7000.txt')).toBeInViewport({ ratio: 1 });
});

test('returning to the parent shows the directory that was open', async ({ page, launchApp }) => {
  await launchApp({ files: buildFileTree(60, (fileNumber) => `Week ${fileNumber}/notes.txt`) });
  await openExplorer(page);
  await getEntryRow(page, 'Week 1').hover();
  await page.mouse.wheel(0, 2400);
  await openDirectories(page, 'Week 40');
  await getEntryRow(page, 'notes.txt').waitFor();

  await pressButton(page, 'Internal storage');

  await expect(getEntryRow(page, 'Week 40')).toBeInViewport({ ratio: 1 });
});

test('a long-pressed file stays selected after the release', async ({ page, launchApp }) => {
  await launchApp({ files: { 'a.txt': 'apple' } });
  await openExplorer(page);

  await getEntryRow(page, 'a.txt').click({ delay: LONG_PRESS_DURATION_MS });

  await expect(page.getByRole('checkbox', { name: 'a.txt' })).toBeChecked();
});
