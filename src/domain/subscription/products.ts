import type { StorePurchase } from '../../ports/BillingClient';
import { SUBSCRIPTION_LEVELS, type SubscriptionLevel } from './levelCapabilities';

/** The subscription IDs in the Play Console. */
export const PRODUCT_IDS: Readonly<Record<SubscriptionLevel, string>> = {
  basic: 'basic',
  standard: 'standard',
  premium: 'premium',
};

export function findPurchase(
  purchases: readonly StorePurchase[],
  level: SubscriptionLevel,
  state: StorePurchase['state'],
): StorePurchase | null {
  const productId = PRODUCT_IDS[level];
  return (
    purchases.find((purchase) => purchase.productId === productId && purchase.state === state) ??
    null
  );
}

/** Returns the highest level that has a purchase in `state`. Unknown products are ignored. */
export function findHighestLevel(
  purchases: readonly StorePurchase[],
  state: StorePurchase['state'],
): SubscriptionLevel | null {
  return SUBSCRIPTION_LEVELS.findLast((level) => findPurchase(purchases, level, state)) ?? null;
}
