import { expect, type Page } from '@playwright/test';

import { buildNumberedFiles } from '../support/buildNumberedFiles';
import { RESULT_PAGE_SQL } from '../support/sqlPatterns';
import { test } from './support/appFixture';
import { holdCalls, matchCalls } from './support/interceptCalls';
import { getResult, openTab, pressButton, searchFor } from './support/pageSteps';
import { chooseSyntax, scrollResultsToEnd } from './support/searchSteps';

const FILES = buildNumberedFiles(130, 'apple');

async function scrollToEndOfFirstPage(page: Page): Promise<void> {
  await searchFor(page, 'apple');
  await scrollResultsToEnd(page);
  await expect(page.getByText('Loading page 3 of 3')).toBeAttached();
  await expect(getResult(page, 'note-048.txt')).toBeInViewport();
}

test('the first page ends after 50 results, and scrolling loads pages 2 and 3', async ({
  page,
  launchApp,
}) => {
  await launchApp({ files: FILES });
  await searchFor(page, 'apple');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();

  const releaseCalls = await holdCalls(page, matchCalls(RESULT_PAGE_SQL));
  await scrollResultsToEnd(page);
  await expect(getResult(page, 'note-050.txt')).toBeInViewport();
  await expect(getResult(page, 'note-051.txt')).not.toBeAttached();
  releaseCalls();
  await expect(getResult(page, 'note-051.txt')).toBeAttached();

  await page.mouse.wheel(0, 1000);
  await expect(page.getByText('Page 2 of 3', { exact: true })).toBeVisible();
  await scrollResultsToEnd(page);
  await expect(page.getByText('Loading page 3 of 3')).not.toBeAttached();
  await scrollResultsToEnd(page);

  await expect(getResult(page, 'note-130.txt')).toBeInViewport();
  await expect(page.getByText('Page 3 of 3', { exact: true })).toBeVisible();
  await expect(page.getByText('130 files')).toBeVisible();
});

test('deleting a result keeps the scroll position', async ({ page, launchApp }) => {
  await launchApp({ files: FILES });
  await scrollToEndOfFirstPage(page);

  await pressButton(page, 'Select');
  await getResult(page, 'note-049.txt').click();
  await pressButton(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('129 files')).toBeVisible();
  await expect(getResult(page, 'note-048.txt')).toBeInViewport();
  await expect(getResult(page, 'note-050.txt')).toBeInViewport();
});

test('a visit to another tab keeps the scroll position', async ({ page, launchApp }) => {
  await launchApp({ files: FILES });
  await scrollToEndOfFirstPage(page);

  await openTab(page, 'History');
  await openTab(page, 'Search');

  await expect(getResult(page, 'note-048.txt')).toBeInViewport();
});

test('a new mode starts at the top', async ({ page, launchApp }) => {
  await launchApp({
    files: buildNumberedFiles(130, `apple ${'and so on '.repeat(20)}`.repeat(20)),
  });
  await scrollToEndOfFirstPage(page);

  await page.getByRole('radio', { name: 'Brief' }).click();

  await expect(page.getByRole('button', { name: 'Hide excerpts' })).toBeInViewport();
  await expect(getResult(page, 'note-001.txt')).toBeInViewport();
});

test('a new sort starts at the top', async ({ page, launchApp }) => {
  await launchApp({ files: FILES, level: 'standard' });
  await scrollToEndOfFirstPage(page);

  await pressButton(page, 'Sort');
  await page.getByRole('radio', { name: 'Name' }).click();

  await expect(getResult(page, 'note-001.txt')).toBeInViewport();
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
});

test('a double tap leaves a sheet open', async ({ page, launchApp }) => {
  await launchApp({ files: FILES, level: 'standard' });
  await searchFor(page, 'apple');

  await page.getByRole('button', { name: 'Sort' }).dblclick();
  await page.getByRole('radio', { name: 'Name' }).click();

  await expect(page.getByRole('radio', { name: 'Name' })).toBeChecked();
});

test('a right-to-left name is left of its extension', async ({ page, launchApp }) => {
  await launchApp({ files: { 'חוזה.txt': '' } });
  await searchFor(page, 'חוזה txt');
  const highlights = page.getByTestId('result').getByTestId('highlight');

  const nameBox = await highlights.getByText('חוזה').boundingBox();
  const extensionBox = await highlights.getByText('txt').boundingBox();

  expect(nameBox?.x).toBeLessThan(extensionBox?.x ?? NaN);
});

test('a 5 MB line is shown as clipped snippets', async ({ page, launchApp }) => {
  const line = `${'{"id":1,"tag":"hay"},'.repeat(250_000)}"needle"`;
  await launchApp({
    files: {},
    prepareData: ({ engine }, { writeFile }) =>
      engine.indexer.applyFileChange({ kind: 'modified', path: writeFile('data.json', line) }),
  });
  await chooseSyntax(page, 'Grep');
  await page.getByRole('radio', { name: 'Brief' }).click();

  await searchFor(page, 'needle');
  await expect(page.getByTestId('result-list').getByTestId('highlight')).toBeInViewport();

  await searchFor(page, 'hay');
  await expect(page.getByText('250,000 matches')).toBeVisible();
  await expect(page.getByText(/more matches$/)).toBeAttached();
});
