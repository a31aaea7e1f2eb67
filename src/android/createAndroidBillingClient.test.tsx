/** Runs the adapter and expo-iap's JavaScript against a mock of expo-iap's native module. */

import type { PurchaseAndroid, SubscriptionOffer } from 'expo-iap';
import { EventEmitter } from 'node:events';

import { buildPurchases } from '../../test/fakes/createFakeBillingClient';
import { createAndroidBillingClient } from './createAndroidBillingClient';

const mockNativeModule = Object.assign(new EventEmitter(), {
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
});

jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockNativeModule;
  },
  getNativeModule: () => mockNativeModule,
  NATIVE_ERROR_CODES: {},
}));

/** `ProductDetails.RecurrenceMode` in the Play Billing Library. */
const INFINITE_RECURRING = 1;
const FINITE_RECURRING = 2;

const billingClient = createAndroidBillingClient();

function buildOffer(id: string, formattedPrice: string, recurrenceMode: number): SubscriptionOffer {
  const price = { formattedPrice, priceAmountMicros: '0', priceCurrencyCode: 'USD' };
  return {
    id,
    basePlanIdAndroid: 'monthly',
    displayPrice: formattedPrice,
    price: 0,
    type: 'promotional',
    offerTokenAndroid: `${id}-offer`,
    pricingPhasesAndroid: {
      pricingPhaseList: [{ ...price, billingCycleCount: 0, billingPeriod: 'P1M', recurrenceMode }],
    },
  };
}

function buildNativePurchase(overrides: Partial<PurchaseAndroid> = {}): PurchaseAndroid {
  return {
    id: 'order',
    productId: 'premium',
    purchaseState: 'purchased',
    purchaseToken: 'premium-token',
    isAutoRenewing: true,
    quantity: 1,
    store: 'google',
    transactionDate: 1,
    ...overrides,
  };
}

function setDialogOutcome(eventName: 'purchase-updated' | 'purchase-error', payload: object): void {
  mockNativeModule.requestPurchase.mockImplementation(() => {
    setImmediate(() => mockNativeModule.emit(eventName, payload));
    return Promise.resolve([]);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNativeModule.initConnection.mockResolvedValue(true);
  mockNativeModule.fetchProducts.mockResolvedValue([
    { id: 'basic', platform: 'android', subscriptionOffers: [], productStatusAndroid: 'not-found' },
    {
      id: 'premium',
      platform: 'android',
      subscriptionOffers: [
        buildOffer('trial', 'Free', FINITE_RECURRING),
        buildOffer('monthly', '$3.99', INFINITE_RECURRING),
      ],
    },
  ]);
});

test('a product has the price of its base plan, not of a trial', async () => {
  expect(await billingClient.listProducts(['premium'])).toEqual([
    { productId: 'premium', displayPrice: '$3.99', billingPeriod: 'P1M' },
  ]);
});

test('a product that the store does not sell is omitted', async () => {
  expect(await billingClient.listProducts(['basic'])).toEqual([]);
});

test.each<{ overrides: Partial<PurchaseAndroid>; expectedStates: string[] }>([
  { overrides: { purchaseState: 'purchased' }, expectedStates: ['purchased'] },
  { overrides: { purchaseState: 'pending' }, expectedStates: ['pending'] },
  { overrides: { purchaseState: 'unknown' }, expectedStates: [] },
  { overrides: { isSuspendedAndroid: true }, expectedStates: ['suspended'] },
])(
  'a purchase with $overrides is listed as $expectedStates',
  async ({ overrides, expectedStates }) => {
    mockNativeModule.getAvailableItems.mockResolvedValue([buildNativePurchase(overrides)]);

    const purchases = await billingClient.listPurchases();

    expect(purchases.map((purchase) => purchase.state)).toEqual(expectedStates);
  },
);

test('a failed connection rejects as unreachable', async () => {
  mockNativeModule.initConnection.mockRejectedValue({ code: 'init-connection' });

  await expect(billingClient.listPurchases()).rejects.toMatchObject({ code: 'unreachable' });
});

test('a level change names the base plan and the purchase that it replaces', async () => {
  setDialogOutcome('purchase-updated', buildNativePurchase());
  const [standardPurchase = null] = buildPurchases('standard', { purchaseToken: 'old-token' });

  await billingClient.purchaseProduct('premium', standardPurchase);

  expect(mockNativeModule.requestPurchase).toHaveBeenCalledWith(
    expect.objectContaining({
      type: 'subs',
      subscriptionOffers: [{ sku: 'premium', offerToken: 'monthly-offer' }],
      purchaseToken: 'old-token',
      subscriptionProductReplacementParams: {
        oldProductId: 'standard',
        replacementMode: 'with-time-proration',
      },
    }),
  );
});

test('a level change that awaits payment resolves to a pending purchase', async () => {
  const pendingPurchaseUpdateAndroid = { products: ['premium'], purchaseToken: 'new-token' };
  setDialogOutcome(
    'purchase-updated',
    buildNativePurchase({ productId: 'standard', pendingPurchaseUpdateAndroid }),
  );

  const purchase = await billingClient.purchaseProduct('premium', null);

  expect(purchase).toMatchObject({ productId: 'premium', state: 'pending' });
});

test.each([
  { nativeCode: 'user-cancelled', expectedCode: 'cancelled' },
  { nativeCode: 'billing-unavailable', expectedCode: 'refused' },
  { nativeCode: 'already-owned', expectedCode: 'already-owned' },
  { nativeCode: 'network-error', expectedCode: 'unreachable' },
  { nativeCode: 'developer-error', expectedCode: 'other' },
])('the error event $nativeCode rejects as $expectedCode', async ({ nativeCode, expectedCode }) => {
  setDialogOutcome('purchase-error', { code: nativeCode });

  const purchase = billingClient.purchaseProduct('premium', null);

  await expect(purchase).rejects.toMatchObject({ name: 'BillingError', code: expectedCode });
});

test('a finished purchase leaves no event listener behind', async () => {
  setDialogOutcome('purchase-updated', buildNativePurchase());

  await billingClient.purchaseProduct('premium', null);

  expect(mockNativeModule.eventNames()).toEqual([]);
});

test('a purchase is acknowledged by its token', async () => {
  await billingClient.acknowledgePurchase({
    productId: 'premium',
    purchaseToken: 'premium-token',
    state: 'purchased',
    isAcknowledged: false,
  });

  expect(mockNativeModule.acknowledgePurchaseAndroid).toHaveBeenCalledWith('premium-token');
});
