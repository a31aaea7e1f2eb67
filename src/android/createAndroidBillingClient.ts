import {
  acknowledgePurchaseAndroid,
  deepLinkToSubscriptions,
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type RequestSubscriptionAndroidProps,
} from 'expo-iap';

import { BillingError, type BillingClient, type StorePurchase } from '../ports/BillingClient';
import {
  findBasePlan,
  toBillingError,
  toStorePurchases,
  type BasePlan,
} from './billingConversions';

export function createAndroidBillingClient(): BillingClient {
  return {
    async listProducts(productIds) {
      const basePlans = await callStore(() => fetchBasePlans(productIds));
      return basePlans.map((basePlan) => basePlan.product);
    },
    async listPurchases() {
      const purchases = await callStore(() =>
        getAvailablePurchases({ includeSuspendedAndroid: true }),
      );
      return purchases.flatMap(toStorePurchases);
    },
    purchaseProduct: (productId, replacedPurchase) =>
      callStore(() => purchaseProduct(productId, replacedPurchase)),
    async acknowledgePurchase({ purchaseToken }) {
      await callStore(() => acknowledgePurchaseAndroid(purchaseToken));
    },
    addPurchaseListener(listener) {
      const subscription = purchaseUpdatedListener(() => listener());
      return () => subscription.remove();
    },
    openSubscriptionManagement: (productId) =>
      callStore(() => deepLinkToSubscriptions({ skuAndroid: productId })),
  };
}

async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    // Returns at once while connected, and reconnects after the Play Store has restarted.
    await initConnection();
    return await request();
  } catch (error) {
    throw toBillingError(error);
  }
}

async function fetchBasePlans(productIds: readonly string[]): Promise<BasePlan[]> {
  const products = await fetchProducts({ skus: [...productIds], type: 'subs' });
  return (products ?? []).flatMap((product) => findBasePlan(product) ?? []);
}

async function purchaseProduct(
  productId: string,
  replacedPurchase: StorePurchase | null,
): Promise<StorePurchase> {
  const [basePlan] = await fetchBasePlans([productId]);
  if (!basePlan) {
    throw new BillingError('refused');
  }

  const request: RequestSubscriptionAndroidProps = {
    skus: [productId],
    subscriptionOffers: [{ sku: productId, offerToken: basePlan.offerToken }],
  };
  if (replacedPurchase) {
    request.purchaseToken = replacedPurchase.purchaseToken;
    request.subscriptionProductReplacementParams = {
      oldProductId: replacedPurchase.productId,
      // Takes effect at once and credits the unused time, for an upgrade and a downgrade alike.
      replacementMode: 'with-time-proration',
    };
  }
  return runPurchaseDialog(productId, request);
}

/** The dialog's outcome arrives as an event, not as the result of `requestPurchase`. */
function runPurchaseDialog(
  productId: string,
  request: RequestSubscriptionAndroidProps,
): Promise<StorePurchase> {
  const eventSubscriptions: { remove(): void }[] = [];

  return new Promise<StorePurchase>((resolve, reject) => {
    eventSubscriptions.push(
      purchaseErrorListener(reject),
      purchaseUpdatedListener((event) => {
        const purchase = toStorePurchases(event).find((item) => item.productId === productId);
        if (purchase) {
          resolve(purchase);
        }
      }),
    );
    requestPurchase({ type: 'subs', request: { google: request } }).catch(reject);
  }).finally(() => eventSubscriptions.forEach((subscription) => subscription.remove()));
}
