import { useMutation } from '@tanstack/react-query';

import type { SubscriptionLevel } from '../../domain/subscription/levelCapabilities';
import { useRuntime } from '../../state/RuntimeContext';
import { useShowSnackbar } from '../../state/SnackbarContext';
import { useRunAction } from '../../state/useRunAction';
import {
  formatPurchaseError,
  formatPurchaseResult,
  formatRestoreResult,
  UNREACHABLE_MESSAGE,
} from './billingMessages';

/** The store requests that the user can start. Each shows its outcome in a snackbar. */
export function useBillingRequests(refetchProducts: () => Promise<unknown>) {
  const { subscription } = useRuntime();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();
  const { getState } = subscription.store;

  const purchase = useMutation({
    mutationFn: (level: SubscriptionLevel) => subscription.purchaseLevel(level),
    onSuccess: () => showSnackbar({ message: formatPurchaseResult(getState()) }),
    onError: (error) => showSnackbar({ message: formatPurchaseError(error, getState()) }),
  });
  const restore = useMutation({
    mutationFn: refetchProducts,
    onSuccess: () => showSnackbar({ message: formatRestoreResult(getState()) }),
    onError: () => showSnackbar({ message: UNREACHABLE_MESSAGE }),
  });
  const retry = useMutation({
    mutationFn: refetchProducts,
    onError: () => showSnackbar({ message: UNREACHABLE_MESSAGE }),
  });

  function openManagementPage(level: SubscriptionLevel): void {
    runAction(
      () => subscription.openManagementPage(level),
      'Google Play didn’t open. Look there under “Payments & subscriptions”.',
    );
  }

  return {
    isBusy: purchase.isPending || restore.isPending || retry.isPending,
    purchaseLevel: purchase.mutate,
    restorePurchases: () => restore.mutate(),
    retryConnection: () => retry.mutate(),
    openManagementPage,
  };
}
