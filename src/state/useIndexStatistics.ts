import { useQuery } from '@tanstack/react-query';

import type { IndexStatistics } from '../engine/storage/IndexReader';
import { INDEX_QUERY_SCOPE } from './queryKeys';
import { useRuntime } from './RuntimeContext';

/** Returns `undefined` until the statistics are loaded. */
export function useIndexStatistics(): IndexStatistics | undefined {
  const { indexReader } = useRuntime().engine;
  const { data: statistics } = useQuery({
    queryKey: [INDEX_QUERY_SCOPE, 'statistics'],
    queryFn: () => indexReader.getStatistics(),
  });
  return statistics;
}
