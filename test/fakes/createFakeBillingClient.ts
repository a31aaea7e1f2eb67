import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SubscriptionLevel } from '../../src/domain/subscription/levelCapabilities';
import { PRODUCT_IDS } from '../../src/domain/subscription/products';
import { waitForState } from '../../src/engine/waitForState';
import {
  BillingError,
  type BillingClient,
  type BillingErrorCode,
  type StoreProduct,
  type StorePurchase,
} from '../../src/ports/BillingClient';

export interface FakeBillingState {
  readonly isReachable: boolean;
  /** While it is `false`, requests stay pending. */
  readonly isResponding: boolean;
  readonly products: readonly StoreProduct[];
  readonly purchases: readonly StorePurchase[];
  /** How the purchase dialog ends. */
  readonly purchaseOutcome: 'purchased' | 'pending' | BillingErrorCode;
  /** The products whose management page was opened. */
  readonly managedProductIds: readonly string[];
}

export interface FakeBillingClient extends BillingClient {
  /** The app learns of a change at its next request, or through `notifyPurchaseListeners`. */
  readonly store: StoreApi<FakeBillingState>;

  notifyPurchaseListeners(): void;
}

const DEFAULT_STATE: FakeBillingState = {
  isReachable: true,
  isResponding: true,
  products: [
    { productId: PRODUCT_IDS.standard, displayPrice: '$1.99', billingPeriod: 'P1M' },
    { productId: PRODUCT_IDS.premium, displayPrice: '$3.99', billingPeriod: 'P1M' },
  ],
  purchases: [],
  purchaseOutcome: 'purchased',
  managedProductIds: [],
};

/** Returns the purchases of a subscriber on `level`. */
export function buildPurchases(
  level: SubscriptionLevel,
  overrides: Partial<StorePurchase> = {},
): StorePurchase[] {
  return level === 'basic' ? [] : [buildPurchase(PRODUCT_IDS[level], overrides)];
}

function buildPurchase(productId: string, overrides: Partial<StorePurchase>): StorePurchase {
  const purchaseToken = `${productId}-token`;
  return { productId, purchaseToken, state: 'purchased', isAcknowledged: true, ...overrides };
}

export function createFakeBillingClient(
  initialState: Partial<FakeBillingState> = {},
): FakeBillingClient {
  const store = createStore<FakeBillingState>(() => ({ ...DEFAULT_STATE, ...initialState }));
  const purchaseListeners = new Set<() => void>();

  async function connectToStore(): Promise<FakeBillingState> {
    if (!store.getState().isResponding) {
      await waitForState(store, (state) => state.isResponding);
    }
    if (!store.getState().isReachable) {
      throw new BillingError('unreachable');
    }
    return store.getState();
  }

  return {
    store,
    async listProducts(productIds) {
      const { products } = await connectToStore();
      return products.filter((product) => productIds.includes(product.productId));
    },
    async listPurchases() {
      const { purchases } = await connectToStore();
      return [...purchases];
    },
    async purchaseProduct(productId, replacedPurchase) {
      const { purchases, purchaseOutcome } = await connectToStore();
      if (purchaseOutcome !== 'purchased' && purchaseOutcome !== 'pending') {
        throw new BillingError(purchaseOutcome);
      }
      const purchase = buildPurchase(productId, { state: purchaseOutcome, isAcknowledged: false });
      const endedToken = purchaseOutcome === 'purchased' ? replacedPurchase?.purchaseToken : null;
      const otherPurchases = purchases.filter(({ purchaseToken }) => purchaseToken !== endedToken);
      store.setState({ purchases: [...otherPurchases, purchase] });
      return purchase;
    },
    async acknowledgePurchase({ purchaseToken }) {
      await connectToStore();
      store.setState(({ purchases }) => ({
        purchases: purchases.map((purchase) =>
          purchase.purchaseToken === purchaseToken
            ? { ...purchase, isAcknowledged: true }
            : purchase,
        ),
      }));
    },
    addPurchaseListener(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },
    notifyPurchaseListeners: () => purchaseListeners.forEach((listener) => listener()),
    openSubscriptionManagement(productId) {
      store.setState({ managedProductIds: [...store.getState().managedProductIds, productId] });
      return Promise.resolve();
    },
  };
}
