import { queryOptions, useQuery } from '@tanstack/react-query';

import type { FileSystem, StorageVolume } from '../ports/FileSystem';
import { STORAGE_QUERY_SCOPE } from './queryKeys';
import { useRuntime } from './RuntimeContext';

const NO_VOLUMES: readonly StorageVolume[] = [];

export function createVolumesQuery(fileSystem: FileSystem) {
  return queryOptions({
    queryKey: [STORAGE_QUERY_SCOPE, 'volumes'],
    queryFn: () => fileSystem.listVolumes(),
    gcTime: Infinity,
  });
}

/** Returns the mounted volumes, and none until they are loaded. */
export function useVolumes(): readonly StorageVolume[] {
  const { fileSystem } = useRuntime().services;
  const { data: volumes } = useQuery(createVolumesQuery(fileSystem));
  return volumes ?? NO_VOLUMES;
}
