import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  listSortedEntries,
  type SortedEntry,
} from '../../../domain/file-operations/listSortedEntries';
import { findVolume, getParentPath } from '../../../engine/paths';
import type { StorageVolume } from '../../../ports/FileSystem';
import { STORAGE_QUERY_SCOPE } from '../../../state/queryKeys';
import { useRuntime } from '../../../state/RuntimeContext';
import { useBackHandler } from '../../../state/useBackHandler';
import { useStorageAccess } from '../../../state/useStorageAccess';
import { useVolumes } from '../../../state/useVolumes';
import { useBrowserLocation, type BrowserLocation } from './useBrowserLocation';

export interface DirectoryBrowser {
  readonly volumes: readonly StorageVolume[];
  /** `undefined` until the volumes are loaded, as is `directoryPath`. */
  readonly volume: StorageVolume | undefined;
  readonly directoryPath: string | undefined;
  readonly location: BrowserLocation;
  readonly listing: UseQueryResult<readonly SortedEntry[]>;
  /** `null` while loading, after a failed listing and without storage access. */
  readonly entries: readonly SortedEntry[] | null;
  /** Also `true` while a listing loads, so that buttons do not flicker on navigation. */
  readonly isAccessible: boolean;
  readonly openDirectory: (path: string) => void;
  readonly openParentDirectory: () => void;
  /** Opens the parent of `path`, and highlights its entry. */
  readonly revealEntry: (path: string) => void;
}

interface DirectoryBrowserOptions {
  readonly initialPath?: string;
  /** Whether system Back opens the parent directory. */
  readonly handlesBack?: boolean;
}

export function useDirectoryBrowser({
  initialPath,
  handlesBack = true,
}: DirectoryBrowserOptions): DirectoryBrowser {
  const { fileSystem } = useRuntime().services;
  const { isGranted } = useStorageAccess();
  const isFocused = useIsFocused();
  const volumes = useVolumes();
  const { location, openDirectory, revealEntry } = useBrowserLocation(initialPath);
  const { volume, directoryPath } = resolveDirectory(location.requestedPath, volumes);

  const listing = useQuery({
    // Each navigation lists again, because an earlier listing could lack the entry to reveal.
    queryKey: [STORAGE_QUERY_SCOPE, 'entries', directoryPath, location.id],
    queryFn:
      isGranted && directoryPath !== undefined
        ? ({ signal }) => listSortedEntries(fileSystem, directoryPath, signal)
        : skipToken,
    // A hidden screen does not follow a batch file by file. It lists again on regaining focus.
    enabled: isFocused,
    staleTime: 0,
    gcTime: 0,
    // Comparing 10,000 entries costs more than rendering the visible rows again.
    structuralSharing: false,
  });

  function openParentDirectory(): void {
    openDirectory(getParentPath(location.requestedPath));
  }

  useBackHandler(handlesBack && directoryPath !== volume?.path, openParentDirectory);

  return {
    volumes,
    volume,
    directoryPath,
    location,
    listing,
    entries: isGranted && listing.isSuccess ? listing.data : null,
    isAccessible: isGranted && volume !== undefined && !listing.isError,
    openDirectory,
    openParentDirectory,
    revealEntry,
  };
}

/** A path on no mounted volume resolves to the root of the first one. */
function resolveDirectory(path: string, volumes: readonly StorageVolume[]) {
  const volume = findVolume(path, volumes);
  return volume
    ? { volume, directoryPath: path }
    : { volume: volumes[0], directoryPath: volumes[0]?.path };
}
