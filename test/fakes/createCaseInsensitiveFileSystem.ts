import { existsSync, readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { FileSystem } from '../../src/ports/FileSystem';

/** Resolves paths as Android's shared storage does: ignoring letter case and Unicode form. */
export function createCaseInsensitiveFileSystem(fileSystem: FileSystem): FileSystem {
  return {
    ...fileSystem,
    getEntry: async (path) => ({
      ...(await fileSystem.getEntry(resolveSpelling(path))),
      name: basename(path),
    }),
    copyFile: (sourcePath, targetPath) =>
      fileSystem.copyFile(resolveSpelling(sourcePath), resolveSpelling(targetPath)),
    renameFile: (sourcePath, targetPath, options) =>
      fileSystem.renameFile(resolveSpelling(sourcePath), resolveSpelling(targetPath), options),
    deleteFile: (path) => fileSystem.deleteFile(resolveSpelling(path)),
  };
}

function resolveSpelling(path: string): string {
  if (existsSync(path)) {
    return path;
  }
  const directoryPath = resolveSpelling(dirname(path));
  const names = existsSync(directoryPath) ? readdirSync(directoryPath) : [];
  const spelling = names.find(
    (name) => name.localeCompare(basename(path), 'en', { sensitivity: 'accent' }) === 0,
  );
  return join(directoryPath, spelling ?? basename(path));
}
