import type { SubscriptionLevel } from '../../domain/subscription/levelCapabilities';
import type { ProductsByLevel, SubscriptionState } from '../../domain/subscription/Subscription';
import type { StoreProduct } from '../../ports/BillingClient';

/** What the Subscription screen's main button does. */
export type PlanAction =
  | { readonly kind: 'wait' | 'retry' | 'check-payment' | 'keep-basic' }
  | {
      readonly kind: 'resume' | 'manage' | 'cancel' | 'unavailable';
      readonly level: SubscriptionLevel;
    }
  | {
      readonly kind: 'buy';
      readonly level: SubscriptionLevel;
      readonly product: StoreProduct;
      readonly replacedLevel: SubscriptionLevel | null;
    };

interface PlanSelection {
  readonly selectedLevel: SubscriptionLevel;
  readonly subscriptionState: SubscriptionState;
  readonly products: ProductsByLevel | undefined;
  readonly isUnreachable: boolean;
}

export function choosePlanAction({
  selectedLevel,
  subscriptionState: { purchasedLevel, pendingLevel, suspendedLevel },
  products,
  isUnreachable,
}: PlanSelection): PlanAction {
  if (isUnreachable) {
    return { kind: 'retry' };
  }
  if (!products) {
    return { kind: 'wait' };
  }
  // Either purchase can become active later, so buying another now could bill the user twice.
  if (suspendedLevel) {
    return { kind: 'resume', level: suspendedLevel };
  }
  if (pendingLevel) {
    return { kind: 'check-payment' };
  }
  if (selectedLevel === purchasedLevel) {
    return { kind: 'manage', level: purchasedLevel };
  }

  const product = products[selectedLevel];
  if (product) {
    return { kind: 'buy', level: selectedLevel, product, replacedLevel: purchasedLevel };
  }
  if (selectedLevel !== 'basic') {
    return { kind: 'unavailable', level: selectedLevel };
  }
  return purchasedLevel ? { kind: 'cancel', level: purchasedLevel } : { kind: 'keep-basic' };
}
