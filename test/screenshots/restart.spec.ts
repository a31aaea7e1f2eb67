import { expect, test } from '@playwright/test';

import { DatabaseError } from '../../src/ports/Database';
import { failCalls } from '../browser/support/interceptCalls';
import { captureScreen } from './captureScreen';

// Without the app fixture, which fails a test in which React logs an error.
for (const errorCode of ['disk-full', 'other'] as const) {
  test(`failed launch: ${errorCode}`, async ({ page }) => {
    await failCalls(page, () => true, new DatabaseError(errorCode, 'Injected failure'));

    await page.goto('/');

    await expect(page.getByRole('button', { name: 'Restart' })).toBeVisible();
    await captureScreen(page, `restart-${errorCode}`);
  });
}
