import { writeFileSync } from 'node:fs';

import type { FileSystem } from '../../src/ports/FileSystem';

/**
 * Replaces the file system call with the 0-based `faultIndex` by `fault`. A copy that it replaces
 * leaves a partial target.
 */
export function createFaultInjector(faultIndex: number, fault: () => Promise<never>) {
  let callCount = 0;

  function runCall<Result>(call: () => Promise<Result>, beforeFault?: () => void): Promise<Result> {
    callCount += 1;
    if (callCount - 1 !== faultIndex) {
      return call();
    }
    beforeFault?.();
    return fault();
  }

  return {
    hasInjectedFault: () => callCount > faultIndex,
    overrideFileSystem: (fileSystem: FileSystem): Partial<FileSystem> => ({
      listVolumes: () => runCall(() => fileSystem.listVolumes()),
      readBytes: (...readArguments) => runCall(() => fileSystem.readBytes(...readArguments)),
      listDirectories: (paths) => runCall(() => fileSystem.listDirectories(paths)),
      getEntry: (path) => runCall(() => fileSystem.getEntry(path)),
      copyFile: (sourcePath, targetPath) =>
        runCall(
          () => fileSystem.copyFile(sourcePath, targetPath),
          () => writeFileSync(targetPath, 'partial'),
        ),
      renameFile: (...renameArguments) => runCall(() => fileSystem.renameFile(...renameArguments)),
      deleteFile: (path) => runCall(() => fileSystem.deleteFile(path)),
    }),
  };
}
