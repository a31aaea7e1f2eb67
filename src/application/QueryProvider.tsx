import { QueryClient, QueryClientProvider, usePrefetchQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useRuntime } from '../state/RuntimeContext';
import { createVolumesQuery } from '../state/useVolumes';
import { startQueryInvalidation } from './startQueryInvalidation';

/** The data is local: it is available offline, and it changes only when the app is told so. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function QueryProvider({ children }: { readonly children: ReactNode }) {
  const runtime = useRuntime();
  const [queryClient] = useState(createQueryClient);

  // Every result row names its volume, so the first results would otherwise render twice.
  usePrefetchQuery(createVolumesQuery(runtime.services.fileSystem), queryClient);

  useEffect(() => startQueryInvalidation(runtime, queryClient), [runtime, queryClient]);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
