import type { ReadonlyStore } from '../../engine/ReadonlyStore';
import type { StoreProduct } from '../../ports/BillingClient';
import type { SubscriptionLevel } from './levelCapabilities';

export interface SubscriptionState {
  /** What the user may do now: `verifiedLevel` within its grace period, and Basic outside it. */
  readonly level: SubscriptionLevel;
  /** The level of the store's latest response, which can be from an earlier launch. */
  readonly verifiedLevel: SubscriptionLevel;
  readonly gracePeriodEndMs: number;

  // These three are `null` without such a purchase, and until the store responds in this launch.
  readonly purchasedLevel: SubscriptionLevel | null;
  readonly pendingLevel: SubscriptionLevel | null;
  readonly suspendedLevel: SubscriptionLevel | null;
}

/** Omits the levels that the store does not sell. */
export type ProductsByLevel = Partial<Record<SubscriptionLevel, StoreProduct>>;

/** The asynchronous methods reject with `BillingError`, whose code is `unreachable` offline. */
export interface Subscription {
  /** Refreshed at launch, on every return to the app, and when the store reports a purchase. */
  readonly store: ReadonlyStore<SubscriptionState>;

  fetchProducts(): Promise<ProductsByLevel>;

  /** Reads the purchases from the store, renews the entitlement and acknowledges new purchases. */
  verifyPurchases(): Promise<void>;

  /** Buys `level` in place of the current subscription. Also resolves for a pending purchase. */
  purchaseLevel(level: SubscriptionLevel): Promise<void>;

  openManagementPage(level: SubscriptionLevel): Promise<void>;

  dispose(): void;
}
