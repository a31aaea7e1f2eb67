import { setImmediate } from 'node:timers/promises';

import {
  buildPurchases,
  createFakeBillingClient,
  type FakeBillingState,
} from '../../../test/fakes/createFakeBillingClient';
import { createFakeDevice } from '../../../test/fakes/createFakeDevice';
import { addCleanup } from '../../../test/support/cleanup';
import { openTestUserData } from '../../../test/support/openTestUserData';
import { simulateFullDisk } from '../../../test/support/simulateFullDisk';
import { BillingError, type BillingClient, type StorePurchase } from '../../ports/BillingClient';
import type { UserData } from '../../user-data/openUserData';
import { createSubscription } from './createSubscription';

const DAY_MS = 24 * 60 * 60 * 1000;
const LAUNCH_TIME_MS = Date.parse('2030-03-01T12:00:00Z');

/** Resolves after the verification at launch. */
async function launchSubscription(
  billingState: Partial<FakeBillingState> = {},
  userData?: UserData,
) {
  const device = createFakeDevice({ fixedTimeMs: LAUNCH_TIME_MS });
  const billingClient = createFakeBillingClient(billingState);
  const services = { ...device.services, billingClient };
  const openedUserData = userData ?? (await openTestUserData());

  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  addCleanup(() => jest.useRealTimers());
  const subscription = createSubscription(openedUserData, services);
  addCleanup(() => subscription.dispose());
  await setImmediate();

  async function returnToApp(elapsedMs = 0): Promise<void> {
    device.store.setState({ isForeground: false });
    device.store.setState({ isForeground: true, fixedTimeMs: LAUNCH_TIME_MS + elapsedMs });
    await setImmediate();
  }

  return {
    billingClient,
    device,
    subscription,
    getState: subscription.store.getState,
    returnToApp,
  };
}

/** Leaves the next `listPurchases` call unanswered. Returns the function that answers it. */
function holdNextPurchaseList(billingClient: BillingClient) {
  let resolveRequest: (purchases: StorePurchase[]) => void = () => undefined;
  jest
    .spyOn(billingClient, 'listPurchases')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));

  return async (purchases: StorePurchase[]) => {
    resolveRequest(purchases);
    await setImmediate();
  };
}

describe('verification', () => {
  test.each([
    { name: 'no purchase', purchases: [], expectedLevel: 'basic' },
    { name: 'one purchase', purchases: buildPurchases('standard'), expectedLevel: 'standard' },
    {
      name: 'two purchases',
      purchases: [...buildPurchases('premium'), ...buildPurchases('standard')],
      expectedLevel: 'premium',
    },
    {
      name: 'a pending purchase',
      purchases: buildPurchases('premium', { state: 'pending' }),
      expectedLevel: 'basic',
    },
    {
      name: 'a suspended purchase',
      purchases: buildPurchases('premium', { state: 'suspended' }),
      expectedLevel: 'basic',
    },
    {
      name: 'an unknown product',
      purchases: buildPurchases('premium', { productId: 'other' }),
      expectedLevel: 'basic',
    },
  ])('the level is $expectedLevel with $name', async ({ purchases, expectedLevel }) => {
    const { getState } = await launchSubscription({ purchases });

    expect(getState().level).toBe(expectedLevel);
  });

  test('a purchase completed outside the app is granted on return', async () => {
    const { billingClient, getState, returnToApp } = await launchSubscription();
    billingClient.store.setState({ purchases: buildPurchases('premium') });

    await returnToApp();

    expect(getState().level).toBe('premium');
  });

  test('an unacknowledged purchase is acknowledged at launch', async () => {
    const { billingClient } = await launchSubscription({
      purchases: buildPurchases('premium', { isAcknowledged: false }),
    });

    expect(billingClient.store.getState().purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test('an ended subscription lowers the level on return', async () => {
    const { billingClient, getState, returnToApp } = await launchSubscription({
      purchases: buildPurchases('premium'),
    });
    billingClient.store.setState({ purchases: [] });

    await returnToApp();

    expect(getState().level).toBe('basic');
  });

  test('a late response does not override the response to a newer request', async () => {
    const { billingClient, getState, returnToApp } = await launchSubscription();
    const sendResponse = holdNextPurchaseList(billingClient);
    await returnToApp();
    billingClient.store.setState({ purchases: buildPurchases('premium') });
    await returnToApp();

    await sendResponse([]);

    expect(getState().level).toBe('premium');
  });

  test('an empty response received offline does not lower the level', async () => {
    const { billingClient, device, getState, returnToApp } = await launchSubscription({
      purchases: buildPurchases('premium'),
    });
    billingClient.store.setState({ isResponding: false });
    await returnToApp();

    device.store.setState({ isOnline: false });
    billingClient.store.setState({ isResponding: true, purchases: [] });
    await setImmediate();

    expect(getState().level).toBe('premium');
  });

  test("the store's offline cache does not extend the grace period", async () => {
    const { device, getState, returnToApp } = await launchSubscription({
      purchases: buildPurchases('premium'),
    });
    device.store.setState({ isOnline: false });

    await returnToApp(2 * DAY_MS);

    expect(getState().gracePeriodEndMs).toBe(LAUNCH_TIME_MS + 7 * DAY_MS);
  });
});

describe('grace period', () => {
  test.each([
    { elapsedMs: 7 * DAY_MS, expectedLevel: 'premium' },
    { elapsedMs: 7 * DAY_MS + 1, expectedLevel: 'basic' },
  ])(
    'returning after $elapsedMs ms without the store gives $expectedLevel',
    async ({ elapsedMs, expectedLevel }) => {
      const { billingClient, getState, returnToApp } = await launchSubscription({
        purchases: buildPurchases('premium'),
      });
      billingClient.store.setState({ isReachable: false });

      await returnToApp(elapsedMs);

      expect(getState().level).toBe(expectedLevel);
    },
  );

  test.each([
    { isOnline: false, expectedLevel: 'basic' },
    { isOnline: true, expectedLevel: 'premium' },
  ])(
    'staying in the app past its end gives $expectedLevel when isOnline is $isOnline',
    async ({ isOnline, expectedLevel }) => {
      const { device, getState } = await launchSubscription({
        purchases: buildPurchases('premium'),
      });

      device.store.setState({ isOnline, fixedTimeMs: LAUNCH_TIME_MS + 7 * DAY_MS + 1 });
      jest.advanceTimersByTime(7 * DAY_MS + 1);
      await setImmediate();

      expect(getState().level).toBe(expectedLevel);
    },
  );
});

describe('purchase', () => {
  test('a purchase is granted', async () => {
    const { getState, subscription } = await launchSubscription();

    await subscription.purchaseLevel('standard');

    expect(getState().level).toBe('standard');
  });

  test('a purchase is acknowledged', async () => {
    const { billingClient, subscription } = await launchSubscription();

    await subscription.purchaseLevel('standard');

    expect(billingClient.store.getState().purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test('a level change replaces a subscription that was bought since the last verification', async () => {
    const { billingClient, subscription } = await launchSubscription();
    billingClient.store.setState({ purchases: buildPurchases('standard') });

    await subscription.purchaseLevel('premium');

    expect(billingClient.store.getState().purchases).toMatchObject([{ productId: 'premium' }]);
  });

  test.each(['pending', 'suspended'] as const)(
    'a purchase that became %s since the last verification prevents a second one',
    async (state) => {
      const { billingClient, subscription } = await launchSubscription();
      const purchases = buildPurchases('standard', { state });
      billingClient.store.setState({ purchases });

      await Promise.allSettled([subscription.purchaseLevel('premium')]);

      expect(billingClient.store.getState().purchases).toEqual(purchases);
    },
  );

  test('a pending level change keeps the old level', async () => {
    const { getState, subscription } = await launchSubscription({
      purchases: buildPurchases('standard'),
      purchaseOutcome: 'pending',
    });

    await subscription.purchaseLevel('premium');

    expect(getState()).toMatchObject({ level: 'standard', pendingLevel: 'premium' });
  });

  test('a failed acknowledgement is retried on return', async () => {
    const { billingClient, returnToApp, subscription } = await launchSubscription();
    jest
      .spyOn(billingClient, 'acknowledgePurchase')
      .mockRejectedValueOnce(new BillingError('unreachable'));
    await subscription.purchaseLevel('premium');

    await returnToApp();

    expect(billingClient.store.getState().purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  test('a late response that predates the purchase does not lower the level', async () => {
    const { billingClient, getState, returnToApp, subscription } = await launchSubscription();
    const sendResponse = holdNextPurchaseList(billingClient);
    await returnToApp();
    await subscription.purchaseLevel('premium');

    await sendResponse([]);

    expect(getState().level).toBe('premium');
  });

  test('a purchase is granted on a full disk', async () => {
    const { getState, subscription } = await launchSubscription(
      {},
      simulateFullDisk(await openTestUserData()),
    );

    await subscription.purchaseLevel('premium');

    expect(getState().level).toBe('premium');
  });
});
