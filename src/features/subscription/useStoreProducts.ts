import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ProductsByLevel } from '../../domain/subscription/Subscription';
import { useRuntime } from '../../state/RuntimeContext';

interface StoreProducts {
  /** `undefined` until the store has responded. A later failure keeps the last response. */
  readonly products: ProductsByLevel | undefined;
  /** The last completed request failed. Stays `true` during a retry. */
  readonly isUnreachable: boolean;
  /** Rejects with `BillingError`. */
  readonly refetchProducts: () => Promise<unknown>;
}

/** Also verifies the purchases, so that what is offered agrees with what the user owns. */
export function useStoreProducts(): StoreProducts {
  const { services, subscription } = useRuntime();
  const { data, errorUpdateCount, isSuccess, refetch } = useQuery({
    queryKey: ['storeProducts'],
    queryFn: async () => {
      await subscription.verifyPurchases();
      return subscription.fetchProducts();
    },
    staleTime: 0,
  });

  // The user can have left to turn on a connection.
  useEffect(
    () =>
      services.appLifecycle.addListener((isForeground) => {
        if (isForeground) {
          void refetch({ cancelRefetch: false });
        }
      }),
    [services, refetch],
  );

  return {
    products: data,
    isUnreachable: !isSuccess && errorUpdateCount > 0,
    refetchProducts: () => refetch({ throwOnError: true }),
  };
}
