import { READABLE_FILE_TYPES, type ReadableFileType } from '../fileTypes';

export const DEFAULT_MAX_FILE_SIZE_MB = 50;

/** The unit of `maxFileSizeMb`, of the size filter and of displayed sizes. */
export const BYTES_PER_MB = 1024 * 1024;

export interface IndexSettings {
  readonly rootPaths: readonly string[];
  readonly excludedPaths: readonly string[];
  /** Decides whose content is read. Every file under the roots is found by name. */
  readonly enabledFileTypes: readonly ReadableFileType[];
  readonly maxFileSizeMb: number;
}

export function createDefaultIndexSettings(rootPaths: readonly string[]): IndexSettings {
  return {
    rootPaths,
    excludedPaths: [],
    enabledFileTypes: READABLE_FILE_TYPES,
    maxFileSizeMb: DEFAULT_MAX_FILE_SIZE_MB,
  };
}

export function exceedsSizeLimit(sizeBytes: number, maxFileSizeMb: number): boolean {
  return sizeBytes > maxFileSizeMb * BYTES_PER_MB;
}
