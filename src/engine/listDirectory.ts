import { FileOperationError, type DirectoryEntry, type FileSystem } from '../ports/FileSystem';

/** Lists one directory. Rejects with `FileOperationError`, so `[]` always means empty. */
export async function listDirectory(
  fileSystem: FileSystem,
  directoryPath: string,
): Promise<readonly DirectoryEntry[]> {
  const [listing] = await fileSystem.listDirectories([directoryPath]);
  if (listing?.kind !== 'listed') {
    throw new FileOperationError('list', listing?.errorCode ?? 'other', directoryPath);
  }
  return listing.entries;
}
