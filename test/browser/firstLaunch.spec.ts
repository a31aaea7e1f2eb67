import { expect } from '@playwright/test';

import { DatabaseError } from '../../src/ports/Database';
import { CHUNK_INSERT_SQL } from '../support/sqlPatterns';
import { test } from './support/appFixture';
import { failCalls, matchCalls } from './support/interceptCalls';
import { pressButton, searchFor } from './support/pageSteps';

const FIRST_LAUNCH = { isFirstLaunch: true, device: { isAccessGranted: false } };
const SHORT_VIEWPORT = { width: 360, height: 680 };

test('a new user gets from the first launch to highlighted results', async ({
  page,
  launchApp,
}) => {
  await launchApp(FIRST_LAUNCH);

  await pressButton(page, 'Grant access');
  await pressButton(page, 'Build index');
  await pressButton(page, 'Start searching');
  await searchFor(page, 'deposit');

  const firstResult = page.getByTestId('result').first();
  await expect(firstResult.getByTestId('highlight').last()).toHaveText(/^deposit$/i);
});

test('on a short screen the illustration shrinks until all of the text fits', async ({
  page,
  launchApp,
}) => {
  await page.setViewportSize(SHORT_VIEWPORT);

  await launchApp({ ...FIRST_LAUNCH, files: {} });

  await expect(page.getByText('Your files and searches are never uploaded.')).toBeInViewport({
    ratio: 1,
  });
});

test('on a short screen a failed job shows its next step without scrolling', async ({
  page,
  launchApp,
}) => {
  await page.setViewportSize(SHORT_VIEWPORT);
  await launchApp({ isFirstLaunch: true, files: { 'notes.txt': 'text' } });
  await failCalls(page, matchCalls(CHUNK_INSERT_SQL), new DatabaseError('disk-full', 'injected'));

  await pressButton(page, 'Build index');

  await expect(page.getByText(/^Free up some space/)).toBeInViewport({ ratio: 1 });
});
