import { expect } from '@playwright/test';

import { test } from './support/appFixture';
import { pressButton, searchFor } from './support/pageSteps';

const FIRST_LAUNCH = { isFirstLaunch: true, device: { isAccessGranted: false } };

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
  await page.setViewportSize({ width: 360, height: 680 });

  await launchApp({ ...FIRST_LAUNCH, files: {} });

  await expect(page.getByText('Your files and searches are never uploaded.')).toBeInViewport({
    ratio: 1,
  });
});
