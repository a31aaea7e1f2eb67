import { useQuery } from '@tanstack/react-query';

import type { StorageVolume } from '../ports/FileSystem';
import { STORAGE_QUERY_SCOPE } from './queryKeys';
import { useRuntime } from './RuntimeContext';

const NO_VOLUMES: readonly StorageVolume[] = [];

/** Returns the mounted volumes, and none until they are loaded. */
export function useVolumes(): readonly StorageVolume[] {
  const { fileSystem } = useRuntime().services;
  const { data: volumes } = useQuery({
    queryKey: [STORAGE_QUERY_SCOPE, 'volumes'],
    queryFn: () => fileSystem.listVolumes(),
  });
  return volumes ?? NO_VOLUMES;
}
