import * as v from 'valibot';

import { joinPath } from '../../engine/paths';
import { FileOperationError, type FileSystem } from '../../ports/FileSystem';
import { directoryNameSchema } from './fileNames';
import { openTargetDirectory } from './openTargetDirectory';

/** Returns the new path. Rejects with `ValiError` for an invalid name, or `FileOperationError`. */
export async function createDirectory(
  fileSystem: FileSystem,
  parentPath: string,
  nameInput: string,
): Promise<string> {
  const name = v.parse(directoryNameSchema, nameInput);
  const path = joinPath(parentPath, name);
  const parentDirectory = await openTargetDirectory(fileSystem, parentPath);
  if (await parentDirectory.findConflictingEntry(name)) {
    throw new FileOperationError('create', 'already-exists', path);
  }
  await fileSystem.createDirectory(path);
  return path;
}
