import type { DirectoryEntry, FileSystem } from '../../ports/FileSystem';
import { hasErrorCode } from './hasErrorCode';

/** Returns `null` only for `not-found`, so a failed check is never taken for a free name. */
export async function findEntry(
  fileSystem: FileSystem,
  path: string,
): Promise<DirectoryEntry | null> {
  try {
    return await fileSystem.getEntry(path);
  } catch (error) {
    if (hasErrorCode(error, 'not-found')) {
      return null;
    }
    throw error;
  }
}
