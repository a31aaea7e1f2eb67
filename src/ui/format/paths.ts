import { findVolume } from '../../engine/paths';
import type { StorageVolume } from '../../ports/FileSystem';
import { hasRightToLeftText, LEFT_TO_RIGHT_MARK } from './textSegments';

export function formatVolumeName(volume: StorageVolume): string {
  return volume.kind === 'internal' ? 'Internal storage' : volume.label || 'SD card';
}

/** "Internal storage/Download". A path on no mounted volume is returned unchanged. */
export function formatFullDirectoryPath(
  directoryPath: string,
  volumes: readonly StorageVolume[],
): string {
  const volume = findVolume(directoryPath, volumes);
  return volume
    ? formatVolumeName(volume) + directoryPath.slice(volume.path.length)
    : directoryPath;
}

/** "Documents/Home", "SD card/Books". Internal storage is named only for its root. */
export function formatDirectoryPath(
  directoryPath: string,
  volumes: readonly StorageVolume[],
): string {
  const volume = findVolume(directoryPath, volumes);
  if (volume?.kind === 'internal' && directoryPath !== volume.path) {
    return directoryPath.slice(volume.path.length + 1);
  }
  return formatFullDirectoryPath(directoryPath, volumes);
}

/** Without the marks, adjacent Arabic or Hebrew segments would be drawn in reverse order. */
export function addDirectionMarks(displayPath: string): string {
  return displayPath
    .split('/')
    .map((segment) =>
      hasRightToLeftText(segment) ? LEFT_TO_RIGHT_MARK + segment + LEFT_TO_RIGHT_MARK : segment,
    )
    .join('/');
}

/** Replaces leading segments with an ellipsis to fit `maxLength`. The last segment always stays. */
export function shortenPath(displayPath: string, maxLength: number): string {
  const segments = displayPath.split('/');
  let shortenedPath = displayPath;
  while (shortenedPath.length > maxLength && segments.length > 1) {
    segments.shift();
    shortenedPath = `…/${segments.join('/')}`;
  }
  return shortenedPath;
}
