import { expect, type Page } from '@playwright/test';

import { CURRENT_TIME_MS, test } from '../browser/support/appFixture';
import { openTab, pressButton, searchFor } from '../browser/support/pageSteps';
import { buildPurchases } from '../fakes/createFakeBillingClient';
import { captureScreen } from './captureScreen';

const DAY_MS = 24 * 60 * 60 * 1000;
const files = { 'notes.txt': 'deposit' };

async function openSetting(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

async function goOffline(page: Page, elapsedDays: number): Promise<void> {
  await page.evaluate(
    (fixedTimeMs) => window.fakePhone.changeDeviceInBackground({ isOnline: false, fixedTimeMs }),
    CURRENT_TIME_MS + elapsedDays * DAY_MS,
  );
}

test('upgrade prompts @main', async ({ page, launchApp }) => {
  await launchApp();
  await searchFor(page, 'deposit');

  await pressButton(page, 'Sort, locked');
  await expect(page.getByText('$1.99')).toBeVisible();
  await captureScreen(page, '06d-upgrade-prompt');

  await pressButton(page, 'Not now');
  await pressButton(page, 'Search in results, locked');
  await expect(page.getByText('Search in results with Premium')).toBeVisible();
  await captureScreen(page, 'upgrade-prompt-premium');
});

test('buying a plan @main', async ({ page, launchApp }) => {
  await launchApp({ files, billing: { isResponding: false, purchaseOutcome: 'cancelled' } });

  await openSetting(page, /^Subscription/);
  await expect(page.getByText('Getting prices…')).toBeVisible();
  await captureScreen(page, 'subscription-loading');

  await page.evaluate(() => window.fakePhone.billingClient.store.setState({ isResponding: true }));
  await expect(page.getByText('$1.99')).toBeVisible();
  await captureScreen(page, '10d-subscription');

  await pressButton(page, 'Buy Premium · $3.99 a month');
  await expect(page.getByText('Purchase cancelled.')).toBeVisible();
  await captureScreen(page, '13d-purchase-cancelled');
});

test('changing a plan', async ({ page, launchApp }) => {
  await launchApp({ files, level: 'premium' });

  await openSetting(page, /^Subscription/);
  await expect(page.getByText('Manage in Google Play')).toBeVisible();
  await captureScreen(page, 'subscription-current');

  await page.getByRole('radio', { name: /^Standard/ }).click();
  await expect(page.getByText('Replaces Premium now.')).toBeVisible();
  await captureScreen(page, 'subscription-change');

  await page.getByRole('radio', { name: /^Basic/ }).click();
  await expect(page.getByRole('button', { name: 'Cancel in Google Play' })).toBeVisible();
  await captureScreen(page, 'subscription-cancel');
});

test('store unreachable', async ({ page, launchApp }) => {
  await launchApp({ files, level: 'premium' });

  await goOffline(page, 2);
  await openSetting(page, /^Subscription/);
  await expect(page.getByText('Premium stays on until Jan 15')).toBeVisible();
  await captureScreen(page, '12d-store-unreachable');

  await goOffline(page, 8);
  await expect(page.getByText('Premium couldn’t be confirmed')).toBeVisible();
  await captureScreen(page, 'subscription-grace-period-ended');
});

for (const { state, expectedTitle } of [
  { state: 'pending', expectedTitle: 'Waiting for your payment' },
  { state: 'suspended', expectedTitle: 'Premium is on hold' },
] as const) {
  test(`${state} purchase`, async ({ page, launchApp }) => {
    await launchApp({ files, billing: { purchases: buildPurchases('premium', { state }) } });

    await openSetting(page, /^Subscription/);
    await expect(page.getByText(expectedTitle)).toBeVisible();
    await captureScreen(page, `subscription-${state}`);
  });
}

test('privacy @main', async ({ page, launchApp }) => {
  await launchApp({ files });
  await searchFor(page, 'deposit');

  await openSetting(page, /^Privacy/);
  await expect(page.getByText('Stays on this phone')).toBeVisible();
  await captureScreen(page, '10c-privacy');
});

test('privacy without Firebase', async ({ page, launchApp }) => {
  await launchApp({ files, isCrashReporterAvailable: false });

  await openSetting(page, /^Privacy/);
  await expect(page.getByText('Stays on this phone')).toBeVisible();
  await captureScreen(page, 'privacy-reports-unavailable');
});
