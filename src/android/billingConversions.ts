/** Converts expo-iap's values to those of `BillingClient`. */

import { ErrorCode, type Product, type ProductSubscription, type PurchaseAndroid } from 'expo-iap';

import {
  BillingError,
  type BillingErrorCode,
  type StoreProduct,
  type StorePurchase,
} from '../ports/BillingClient';
import { getNativeCode } from './nativeErrors';

/** `ProductDetails.RecurrenceMode.INFINITE_RECURRING` in the Play Billing Library. */
const INFINITE_RECURRING = 1;

const ERROR_CODES = new Map<unknown, BillingErrorCode>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.AlreadyOwned, 'already-owned'],
  // Google Play also reports a declined payment method as BILLING_UNAVAILABLE.
  [ErrorCode.BillingUnavailable, 'refused'],
  [ErrorCode.ItemUnavailable, 'refused'],
  [ErrorCode.InitConnection, 'unreachable'],
  [ErrorCode.NetworkError, 'unreachable'],
  [ErrorCode.NotPrepared, 'unreachable'],
  [ErrorCode.ServiceDisconnected, 'unreachable'],
  [ErrorCode.ServiceError, 'unreachable'],
  [ErrorCode.ServiceTimeout, 'unreachable'],
]);

export interface BasePlan {
  readonly product: StoreProduct;
  readonly offerToken: string;
}

/**
 * Returns the product's first auto-renewing base plan, so that the price shown is the price charged.
 * expo-iap returns a product that is not sold as one without offers.
 */
export function findBasePlan(product: Product | ProductSubscription): BasePlan | null {
  for (const offer of product.subscriptionOffers ?? []) {
    // A trial or a discount has an ID of its own.
    const isBasePlan = offer.id === offer.basePlanIdAndroid;
    const phase = offer.pricingPhasesAndroid?.pricingPhaseList[0];
    if (isBasePlan && phase?.recurrenceMode === INFINITE_RECURRING && offer.offerTokenAndroid) {
      const { formattedPrice, billingPeriod } = phase;
      return {
        product: { productId: product.id, displayPrice: formattedPrice, billingPeriod },
        offerToken: offer.offerTokenAndroid,
      };
    }
  }
  return null;
}

/** A level change that awaits payment is attached to the old purchase, and becomes a second one. */
export function toStorePurchases(purchase: PurchaseAndroid): StorePurchase[] {
  const { productId, purchaseState, purchaseToken } = purchase;
  if (!purchaseToken || purchaseState === 'unknown') {
    return [];
  }
  const state = purchase.isSuspendedAndroid ? 'suspended' : purchaseState;
  const isAcknowledged = purchase.isAcknowledgedAndroid === true;
  return [{ productId, purchaseToken, state, isAcknowledged }, ...listPendingUpdates(purchase)];
}

function listPendingUpdates({
  pendingPurchaseUpdateAndroid: update,
}: PurchaseAndroid): StorePurchase[] {
  if (!update) {
    return [];
  }
  return update.products.map((productId) => ({
    productId,
    purchaseToken: update.purchaseToken,
    state: 'pending',
    isAcknowledged: false,
  }));
}

/** `error` is a rejection or the plain object of a purchase error event. */
export function toBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) {
    return error;
  }
  return new BillingError(ERROR_CODES.get(getNativeCode(error)) ?? 'other', error);
}
