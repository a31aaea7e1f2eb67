import { act, screen } from '@testing-library/react-native';

import { buildPurchases } from '../fakes/createFakeBillingClient';
import { openTab, pressButton, pressRadio } from '../support/appSteps';
import { launchApp, type TestApp } from '../support/launchApp';
import type { LaunchOptions } from '../support/prepareAppData';

const BUY_PREMIUM_LABEL = 'Buy Premium · $3.99 a month';

async function openSubscriptionScreen(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp(options);
  await openTab('Settings');
  await pressButton(/^Subscription/);
  return app;
}

function findCurrentPlan(label: string) {
  return screen.findByRole('radio', { name: new RegExp(`^${label}.*Your current plan`) });
}

test('no price is shown until the store responds', async () => {
  const { phone } = await openSubscriptionScreen({ billing: { isResponding: false } });
  expect(await screen.findByRole('button', { name: 'Getting prices…' })).toBeDisabled();
  expect(screen.queryByText(/\$/)).toBeNull();

  await act(() => phone.billingClient.store.setState({ isResponding: true }));

  expect(await screen.findByText('$1.99')).toBeOnTheScreen();
});

test('a bought plan becomes the current plan', async () => {
  await openSubscriptionScreen();

  await pressButton(BUY_PREMIUM_LABEL);

  expect(await screen.findByText('You’re now on Premium. Thank you!')).toBeOnTheScreen();
  expect(await findCurrentPlan('Premium')).toBeChecked();
});

test.each([
  { purchaseOutcome: 'cancelled', expectedReason: 'Purchase cancelled.' },
  { purchaseOutcome: 'refused', expectedReason: 'Google Play declined the purchase.' },
] as const)(
  'a $purchaseOutcome purchase keeps the level and says why',
  async ({ purchaseOutcome, expectedReason }) => {
    await openSubscriptionScreen({ billing: { purchaseOutcome } });

    await pressButton(BUY_PREMIUM_LABEL);

    expect(await screen.findByText(`${expectedReason} You’re still on Basic.`)).toBeOnTheScreen();
  },
);

test('a pending purchase is granted only when its payment clears', async () => {
  const { phone } = await openSubscriptionScreen({ billing: { purchaseOutcome: 'pending' } });
  await pressButton(BUY_PREMIUM_LABEL);
  await screen.findByText('Waiting for your payment');
  expect(await findCurrentPlan('Basic')).toBeOnTheScreen();

  await act(() => phone.setLevel('premium'));

  expect(await findCurrentPlan('Premium')).toBeOnTheScreen();
});

test.each([
  { state: 'pending', expectedLabel: 'Check payment' },
  { state: 'suspended', expectedLabel: 'Open Google Play' },
] as const)(
  'no second plan can be bought beside a $state one',
  async ({ state, expectedLabel }) => {
    await openSubscriptionScreen({ billing: { purchases: buildPurchases('premium', { state }) } });

    await pressRadio(/^Standard/);

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  },
);

test('Restore finds a subscription bought on another phone', async () => {
  const { phone } = await openSubscriptionScreen();
  await screen.findByText('$1.99');
  phone.billingClient.store.setState({ purchases: buildPurchases('standard') });

  await pressButton('Restore');

  expect(await screen.findByText('Standard restored.')).toBeOnTheScreen();
  expect(await findCurrentPlan('Standard')).toBeChecked();
});

test('Restore without a subscription says so', async () => {
  await openSubscriptionScreen();

  await pressButton('Restore');

  expect(await screen.findByText(/^No subscription found/)).toBeOnTheScreen();
});

test('Try again loads the plans once the store is reachable', async () => {
  const { phone } = await openSubscriptionScreen({ billing: { isReachable: false } });
  await screen.findByText('Can’t reach Google Play');
  phone.billingClient.store.setState({ isReachable: true });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: BUY_PREMIUM_LABEL })).toBeOnTheScreen();
});

test('the plans load when the user returns with a connection', async () => {
  const { phone } = await openSubscriptionScreen({ device: { isOnline: false } });
  await screen.findByText('Can’t reach Google Play');

  await act(() => phone.changeDeviceInBackground({ isOnline: true }));

  expect(await screen.findByRole('button', { name: BUY_PREMIUM_LABEL })).toBeOnTheScreen();
});

test('choosing Basic, when it is not sold, sends a subscriber to Google Play', async () => {
  const { phone } = await openSubscriptionScreen({ level: 'premium' });

  await pressRadio(/^Basic/);
  await pressButton('Cancel in Google Play');

  expect(phone.billingClient.store.getState().managedProductIds).toEqual(['premium']);
});

test('buying Basic, when it is sold, replaces the subscription', async () => {
  const products = [{ productId: 'basic', displayPrice: '€4.99', billingPeriod: 'P1Y' }];
  const { phone } = await openSubscriptionScreen({ level: 'premium', billing: { products } });

  await pressRadio(/^Basic/);
  await pressButton('Buy Basic · €4.99 a year');

  await findCurrentPlan('Basic');
  expect(phone.billingClient.store.getState().purchases).toMatchObject([{ productId: 'basic' }]);
});
