/** Operations on absolute, slash-separated paths that have no trailing slash. */

import type { StorageVolume } from '../ports/FileSystem';

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '/' ? `/${name}` : `${directoryPath}/${name}`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || '/';
}

/** Returns the lowercase extension without its dot. `README` and `.profile` have none. */
export function getExtension(fileName: string): string {
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(dotIndex + 1).toLowerCase() : '';
}

/** Whether `path` is `directoryPath` or lies below it. `/Documents` is not within `/Doc`. */
export function isWithinDirectory(path: string, directoryPath: string): boolean {
  return path === directoryPath || path.startsWith(joinPath(directoryPath, ''));
}

/** Returns the volume that is `path` or contains it. */
export function findVolume(
  path: string,
  volumes: readonly StorageVolume[],
): StorageVolume | undefined {
  return volumes.find((volume) => isWithinDirectory(path, volume.path));
}
