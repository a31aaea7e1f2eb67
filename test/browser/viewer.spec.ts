import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit/math';

import { buildPdf } from '../documents/buildPdf';
import { buildXlsx } from '../documents/buildXlsx';
import { test } from './support/appFixture';
import { pressButton, searchFor } from './support/pageSteps';
import { expectActiveHit, getActiveHit, getDocumentText, openResult } from './support/viewerSteps';

const SENTENCE = 'The river runs past the old mill and on through the meadow. ';
/** Ten chunks. */
const MAX_MOUNTED_TEXT_LENGTH = 40_000;
const SCROLL_STEP = 400;

function buildParagraphs(count: number): string {
  return range(count)
    .map((index) => `Paragraph ${index}. ${SENTENCE.repeat(1 + (index % 3))}\n`)
    .join('');
}

async function expectHitInUpperThird(page: Page): Promise<void> {
  await expect(async () => {
    const viewport = await getDocumentText(page).evaluate((view) => view.getBoundingClientRect());
    const hit = await getActiveHit(page).evaluate((view) => view.getBoundingClientRect());
    expect(hit.top).toBeGreaterThanOrEqual(viewport.top);
    expect(hit.top).toBeLessThan(viewport.top + viewport.height / 3);
  }).toPass({ timeout: 30_000 });
}

async function expectOnlyNearbyText(page: Page): Promise<void> {
  const mountedText = await getDocumentText(page).textContent();
  expect(mountedText?.length).toBeLessThan(MAX_MOUNTED_TEXT_LENGTH);
}

/** Scrolls by `distance`, lets the window slide, and returns how far the visible text has moved. */
function measureScroll(page: Page, distance: number): Promise<number> {
  return getDocumentText(page).evaluate(async (scrollView, scrollDistance) => {
    const { top } = scrollView.getBoundingClientRect();
    const paragraph = [...scrollView.querySelectorAll('[dir=auto]')].find(
      (element) => element.getBoundingClientRect().top > top,
    );
    const initialTop = paragraph?.getBoundingClientRect().top ?? NaN;
    scrollView.scrollTop += scrollDistance;
    do {
      await new Promise((resolve) => setTimeout(resolve, 150));
    } while (
      scrollView.scrollTop < scrollView.clientHeight ||
      scrollView.scrollTop > scrollView.scrollHeight - 2 * scrollView.clientHeight
    );
    return initialTop - (paragraph?.getBoundingClientRect().top ?? NaN);
  }, distance);
}

test('three presses of the next arrow bring the fourth hit into the upper third', async ({
  page,
  launchApp,
}) => {
  await launchApp({ files: { 'story.txt': `A heron waits.\n${buildParagraphs(8)}`.repeat(4) } });
  await openResult(page, 'heron', 'story.txt');

  await pressButton(page, 'Next match');
  await pressButton(page, 'Next match');
  await pressButton(page, 'Next match');

  await expectActiveHit(page, '4 of 4');
  await expectHitInUpperThird(page);
});

test('a hit deep inside a long paragraph opens in the upper third', async ({ page, launchApp }) => {
  await launchApp({
    files: { 'story.txt': `${SENTENCE.repeat(110)}A heron. ${SENTENCE.repeat(90)}` },
  });

  await openResult(page, 'heron', 'story.txt');

  await expectHitInUpperThird(page);
});

test('a 20 MB text opens at its last hit with only nearby text', async ({ page, launchApp }) => {
  const text = `The first heron.\n${buildParagraphs(150_000)}The last heron.\n`;
  expect(text.length).toBeGreaterThan(20_000_000);
  await launchApp({ files: { 'long.txt': text } });
  await page.getByRole('radio', { name: 'Brief' }).click();
  await searchFor(page, 'heron');

  await page.getByRole('button', { name: 'The last heron' }).click();

  await expectActiveHit(page, '2 of 2');
  await expectOnlyNearbyText(page);
});

test('the arrows wrap around 100,000 hits with only nearby text', async ({ page, launchApp }) => {
  await launchApp({ files: { 'birds.log': 'Saw a heron by the mill\n'.repeat(100_000) } });
  await openResult(page, 'heron', 'birds.log');
  await expectActiveHit(page, '1 of 100,000');

  await pressButton(page, 'Previous match');
  await expectActiveHit(page, '100,000 of 100,000');
  await expectOnlyNearbyText(page);

  await pressButton(page, 'Next match');
  await expectActiveHit(page, '1 of 100,000');
});

for (const fileName of ['line.txt', 'line.json', 'line.csv']) {
  test(`the single 5 MB line of ${fileName} opens at its hit`, async ({ page, launchApp }) => {
    const halfLine = 'mill,pond,'.repeat(250_000);
    await launchApp({ files: { [fileName]: `${halfLine}heron,${halfLine}` } });

    await openResult(page, 'heron', fileName);

    await expectActiveHit(page, '1 of 1');
    await expectOnlyNearbyText(page);
  });
}

for (const { direction, distance } of [
  { direction: 'down', distance: SCROLL_STEP },
  { direction: 'up', distance: -SCROLL_STEP },
]) {
  test(`the window slides ${direction} without moving the text`, async ({ page, launchApp }) => {
    await launchApp({
      files: { 'story.txt': `${buildParagraphs(500)}A heron.\n${buildParagraphs(500)}` },
    });
    await openResult(page, 'heron', 'story.txt');
    await expectHitInUpperThird(page);

    for (let stepIndex = 0; stepIndex < 25; stepIndex += 1) {
      expect(await measureScroll(page, distance)).toBe(distance);
    }

    await expect(getActiveHit(page)).toHaveCount(0);
  });
}

test('a hit far to the right in a line of code scrolls into view', async ({ page, launchApp }) => {
  await launchApp({ files: { 'birds.ts': `const birds = [${'"gull", '.repeat(20)}"heron"];\n` } });

  await openResult(page, 'heron', 'birds.ts');

  await expectActiveHit(page, '1 of 1');
});

test('a hit in a distant cell scrolls into view with its column letter and row number', async ({
  page,
  launchApp,
}) => {
  const rows = range(300).map((row) =>
    range(40).map((column) => (row === 199 && column === 27 ? 'heron' : 'gull')),
  );
  await launchApp({ files: { 'birds.xlsx': buildXlsx([{ name: 'Counts', rows }]) } });

  await openResult(page, 'heron', 'birds.xlsx');

  await expectActiveHit(page, '1 of 1');
  await expectHitInUpperThird(page);
  await expect(page.getByText('AB', { exact: true })).toBeInViewport();
  await expect(page.getByText('200', { exact: true })).toBeInViewport();
});

test.describe('a PDF of 2,000 pages', () => {
  test.beforeEach(async ({ page, launchApp }) => {
    const pageTexts = range(1, 2001).map((number) => `Clause ${number}\n${SENTENCE.repeat(3)}`);
    await launchApp({ files: { 'terms.pdf': await buildPdf(pageTexts) } });
    await openResult(page, 'terms', 'terms.pdf');
  });

  test('the page label follows the scroll', async ({ page }) => {
    await page.getByText('Clause 3', { exact: true }).evaluate((row) => row.scrollIntoView());

    await expect(page.getByRole('button', { name: 'Page 3 of 2,000' })).toBeVisible();
  });

  test('a page number typed into the page list opens that page', async ({ page }) => {
    await pressButton(page, 'Page 1 of 2,000');

    await page.getByRole('textbox').fill('1500');
    await page.getByRole('textbox').press('Enter');

    await expect(page.getByRole('button', { name: 'Page 1,500 of 2,000' })).toBeVisible();
    await expect(page.getByText('Clause 1500', { exact: true })).toBeInViewport();
  });
});
