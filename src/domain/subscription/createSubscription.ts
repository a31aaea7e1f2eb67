/**
 * Invariant: only a store response received while online changes the entitlement. Offline, Google
 * Play responds from a cache that can omit purchases.
 */

import { createStore } from 'zustand/vanilla';

import { BillingError, type StorePurchase } from '../../ports/BillingClient';
import type { Services } from '../../ports/Services';
import { createWriteBehindRecord } from '../../user-data/createWriteBehindRecord';
import { ENTITLEMENT_RECORD } from '../../user-data/entitlementRecord';
import type { UserData } from '../../user-data/openUserData';
import { getGracePeriodEndMs, resolveEntitlementLevel } from './gracePeriod';
import { SUBSCRIPTION_LEVELS, type SubscriptionLevel } from './levelCapabilities';
import { findHighestLevel, findPurchase, PRODUCT_IDS } from './products';
import type { ProductsByLevel, Subscription, SubscriptionState } from './Subscription';

type SubscriptionServices = Pick<
  Services,
  'appLifecycle' | 'billingClient' | 'clock' | 'networkMonitor'
>;

/** Starts from the cached entitlement, and asks the store in the background. */
export function createSubscription(
  userData: UserData,
  { appLifecycle, billingClient, clock, networkMonitor }: SubscriptionServices,
): Subscription {
  const entitlementRecord = createWriteBehindRecord(userData.openRecord(ENTITLEMENT_RECORD));
  let purchases: readonly StorePurchase[] = [];
  // Responses can arrive out of order, so each request has a number and only a newer one applies.
  let requestCount = 0;
  let appliedRequestNumber = 0;
  let gracePeriodTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;
  const store = createStore(computeState);

  function computeState(): SubscriptionState {
    const entitlement = entitlementRecord.getValue();
    return {
      level: resolveEntitlementLevel(entitlement, clock.getCurrentTimeMs()),
      verifiedLevel: entitlement.level,
      gracePeriodEndMs: getGracePeriodEndMs(entitlement),
      purchasedLevel: findHighestLevel(purchases, 'purchased'),
      pendingLevel: findHighestLevel(purchases, 'pending'),
      suspendedLevel: findHighestLevel(purchases, 'suspended'),
    };
  }

  function publishState(): void {
    const state = computeState();
    clearTimeout(gracePeriodTimer);
    if (state.level !== 'basic' && !isDisposed) {
      const delayMs = state.gracePeriodEndMs + 1 - clock.getCurrentTimeMs();
      gracePeriodTimer = setTimeout(refreshState, delayMs);
    }
    store.setState(state);
  }

  function refreshState(): void {
    publishState();
    // After a failure, the grace period applies to the cached entitlement.
    verifyPurchases().catch(() => undefined);
  }

  async function assertOnline(): Promise<void> {
    if (!(await networkMonitor.isOnline())) {
      throw new BillingError('unreachable');
    }
  }

  async function applyPurchases(
    verifiedPurchases: readonly StorePurchase[],
    requestNumber: number,
  ): Promise<void> {
    if (requestNumber < appliedRequestNumber) {
      return;
    }
    appliedRequestNumber = requestNumber;
    purchases = verifiedPurchases;
    entitlementRecord.setValue({
      level: findHighestLevel(purchases, 'purchased') ?? 'basic',
      verifiedAtMs: clock.getCurrentTimeMs(),
    });
    publishState();

    // The next verification retries a failed acknowledgement.
    await Promise.allSettled(
      purchases
        .filter((purchase) => purchase.state === 'purchased' && !purchase.isAcknowledged)
        .map((purchase) => billingClient.acknowledgePurchase(purchase)),
    );
  }

  async function verifyPurchases(): Promise<void> {
    await assertOnline();
    const requestNumber = ++requestCount;
    const listedPurchases = await billingClient.listPurchases();
    await assertOnline();
    await applyPurchases(listedPurchases, requestNumber);
  }

  async function purchaseLevel(level: SubscriptionLevel): Promise<void> {
    // With a stale list, the user could end up paying for two subscriptions.
    await verifyPurchases();
    const { purchasedLevel, pendingLevel, suspendedLevel } = store.getState();
    if (purchasedLevel === level) {
      throw new BillingError('already-owned');
    }
    // Either purchase can become active later, beside the new one.
    if (pendingLevel || suspendedLevel) {
      throw new BillingError('other');
    }

    const replacedPurchase = purchasedLevel && findPurchase(purchases, purchasedLevel, 'purchased');
    const purchase = await billingClient.purchaseProduct(PRODUCT_IDS[level], replacedPurchase);
    // The old subscription continues until the new one is paid.
    const newPurchases = purchase.state === 'purchased' ? [purchase] : [...purchases, purchase];
    // Numbered last, because a list that was requested during the dialog can predate the purchase.
    await applyPurchases(newPurchases, ++requestCount);
  }

  async function fetchProducts(): Promise<ProductsByLevel> {
    await assertOnline();
    const products = await billingClient.listProducts(Object.values(PRODUCT_IDS));
    return Object.fromEntries(
      SUBSCRIPTION_LEVELS.map((level) => [
        level,
        products.find((product) => product.productId === PRODUCT_IDS[level]),
      ]),
    );
  }

  const removePurchaseListener = billingClient.addPurchaseListener(refreshState);
  const removeLifecycleListener = appLifecycle.addListener((isForeground) => {
    if (isForeground) {
      refreshState();
    }
  });
  refreshState();

  return {
    store,
    fetchProducts,
    verifyPurchases,
    purchaseLevel,
    openManagementPage: (level) => billingClient.openSubscriptionManagement(PRODUCT_IDS[level]),
    dispose() {
      isDisposed = true;
      clearTimeout(gracePeriodTimer);
      removeLifecycleListener();
      removePurchaseListener();
    },
  };
}
