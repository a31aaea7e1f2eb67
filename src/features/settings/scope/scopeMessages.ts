/** The wording for roots and exclusions. `volumes` are the mounted ones. */

import { findCoveringRoot, hasScannedRoot } from '../../../domain/indexing/settingsUpdates';
import { findCoveringExclusion, type IndexScope } from '../../../engine/indexing/indexScope';
import { findVolume, getFileName, getParentPath } from '../../../engine/paths';
import type { StorageVolume } from '../../../ports/FileSystem';
import {
  formatCount,
  formatFullDirectoryPath,
  formatSize,
  formatVolumeName,
  joinDetails,
} from '../../../ui/format';

type Volumes = readonly StorageVolume[];

/** Android mounts a removable volume in this directory, under the volume's serial number. */
const MOUNT_DIRECTORY_PATH = '/storage';

export function findVolumeAt(path: string, volumes: Volumes): StorageVolume | undefined {
  return volumes.find((volume) => volume.path === path);
}

export function isMounted(path: string, volumes: Volumes): boolean {
  return findVolume(path, volumes) !== undefined;
}

/** "Internal storage", "Diary", or "SD card 1A2B-3C4D" for a volume that is not mounted. */
export function formatDirectoryName(path: string, volumes: Volumes): string {
  const volume = findVolumeAt(path, volumes);
  if (volume) {
    return formatVolumeName(volume);
  }
  const name = getFileName(path);
  return getParentPath(path) === MOUNT_DIRECTORY_PATH ? `SD card ${name}` : name;
}

export function describeLocation(path: string, volumes: Volumes): string {
  const volume = findVolumeAt(path, volumes);
  if (volume) {
    return joinDetails('All folders', `${formatSize(volume.totalBytes - volume.freeBytes)} used`);
  }
  return isMounted(path, volumes)
    ? formatFullDirectoryPath(getParentPath(path), volumes)
    : 'Not connected';
}

export function describeRoot(path: string, scope: IndexScope, volumes: Volumes): string {
  if (findCoveringExclusion(path, scope) !== undefined) {
    return 'Excluded, so it isn’t searched';
  }
  const coveringRoot = findCoveringRoot(path, scope);
  if (coveringRoot !== undefined) {
    return `Already part of ${formatDirectoryName(coveringRoot, volumes)}`;
  }
  return joinDetails(
    describeLocation(path, volumes),
    !isMounted(path, volumes) && 'Kept in the index',
  );
}

/** "Internal", "Documents", "3 places" */
export function summarizeRoots(rootPaths: readonly string[], volumes: Volumes): string {
  const [rootPath] = rootPaths;
  if (rootPath === undefined || rootPaths.length > 1) {
    return formatCount(rootPaths.length, 'place');
  }
  const isInternalVolume = findVolumeAt(rootPath, volumes)?.kind === 'internal';
  return isInternalVolume ? 'Internal' : formatDirectoryName(rootPath, volumes);
}

/**
 * Returns why `path` cannot become a root, or `null` if it can. A directory inside another root is
 * accepted, because that is the first step in narrowing the index down to it.
 */
export function findRootError(path: string, scope: IndexScope, volumes: Volumes): string | null {
  const exclusion = findCoveringExclusion(path, scope);
  if (exclusion !== undefined) {
    return `${formatDirectoryName(exclusion, volumes)} is excluded. Remove it from Excluded folders first.`;
  }
  return scope.rootPaths.includes(path)
    ? `${formatDirectoryName(path, volumes)} is already selected`
    : null;
}

/** Returns why `path` cannot be excluded, or `null` if it can. */
export function findExclusionError(
  path: string,
  scope: IndexScope,
  volumes: Volumes,
): string | null {
  const name = formatDirectoryName(path, volumes);
  const exclusion = findCoveringExclusion(path, scope);
  if (exclusion === path) {
    return `${name} is already excluded`;
  }
  if (exclusion !== undefined) {
    return `${name} is already excluded, as part of ${formatDirectoryName(exclusion, volumes)}`;
  }
  const narrowedScope = { ...scope, excludedPaths: [...scope.excludedPaths, path] };
  return hasScannedRoot(scope) && !hasScannedRoot(narrowedScope)
    ? `Excluding ${name} would leave nothing to search. Choose a folder inside it.`
    : null;
}
