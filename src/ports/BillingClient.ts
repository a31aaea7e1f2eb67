export interface StoreProduct {
  readonly productId: string;
  /** The recurring price, formatted by the store. */
  readonly displayPrice: string;
  /** An ISO 8601 duration, such as `P1M`. */
  readonly billingPeriod: string;
}

export interface StorePurchase {
  readonly productId: string;
  readonly purchaseToken: string;
  readonly state: 'purchased' | 'pending' | 'suspended';
  readonly isAcknowledged: boolean;
}

/** Google Play subscriptions. Rejects with `BillingError`. */
export interface BillingClient {
  /** Omits the products that the store does not sell. */
  listProducts(productIds: readonly string[]): Promise<StoreProduct[]>;

  /** While offline, the store can respond from an incomplete cache. */
  listPurchases(): Promise<StorePurchase[]>;

  /** Resolves when the purchase dialog closes with a completed or pending purchase. */
  purchaseProduct(
    productId: string,
    replacedPurchase: StorePurchase | null,
  ): Promise<StorePurchase>;

  /** Google Play refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase(purchase: StorePurchase): Promise<void>;

  /**
   * Calls `listener` when the store reports a new or changed purchase, such as a pending payment
   * that completes. Returns its removal function.
   */
  addPurchaseListener(listener: () => void): () => void;

  /** Opens the store's page on which the user cancels `productId` or fixes its payment. */
  openSubscriptionManagement(productId: string): Promise<void>;
}

export type BillingErrorCode = 'cancelled' | 'refused' | 'already-owned' | 'unreachable' | 'other';

export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, cause?: unknown) {
    super(`Billing call failed: code=${code}`, { cause });
    this.code = code;
  }
}
