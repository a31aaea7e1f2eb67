import type { FileMetadata } from '../../engine/FileMetadata';
import { getParentPath, joinPath } from '../../engine/paths';
import { FileOperationError, type DirectoryEntry, type FileSystem } from '../../ports/FileSystem';
import type { BatchOptions, FileOutcome } from './Batch';
import { createConflictResolver } from './createConflictResolver';
import { getConflictKey } from './fileNames';
import { hasErrorCode } from './hasErrorCode';
import type { ConflictKind, NameConflict, ResolveConflict } from './NameConflict';
import { openTargetDirectory } from './openTargetDirectory';
import { copyFile, moveFile } from './transferFile';

/** An attempt fails when another app creates or changes the target first. */
const MAX_ATTEMPT_COUNT = 3;

export type TransferKind = 'copy' | 'move';

export interface TransferRequest extends BatchOptions {
  readonly kind: TransferKind;
  readonly files: readonly FileMetadata[];
  readonly directoryPath: string;
  readonly resolveConflict: ResolveConflict;
}

interface Target {
  readonly name: string;
  readonly replacedEntry: DirectoryEntry | null;
}

/** Returns a function that chooses the target of one of the request's files and transfers it. */
export async function createFileTransferrer(
  fileSystem: FileSystem,
  { kind, files, directoryPath, resolveConflict, signal }: TransferRequest,
  temporaryPath: string,
): Promise<(file: FileMetadata) => Promise<FileOutcome>> {
  const directory = await openTargetDirectory(fileSystem, directoryPath);
  const getResolution = createConflictResolver(resolveConflict);
  const transferFile = kind === 'copy' ? copyFile : moveFile;
  /** The names in the directory that hold a selected file's content. */
  const selectedNames = new Set(files.filter(isInDirectory).map((file) => file.name));

  function isInDirectory(file: FileMetadata): boolean {
    return getParentPath(file.path) === directoryPath;
  }

  function getConflictKind(file: FileMetadata, existingEntry: DirectoryEntry): ConflictKind {
    if (existingEntry.kind !== 'file') {
      return 'non-file';
    }
    if (getConflictKey(joinPath(directoryPath, existingEntry.name)) === getConflictKey(file.path)) {
      return 'same-file';
    }
    return selectedNames.has(existingEntry.name) ? 'selected-file' : 'file';
  }

  /** Returns `null` if the user skips the file. */
  async function chooseTarget(file: FileMetadata, attemptNumber: number): Promise<Target | null> {
    const sourceEntry = await getSourceEntry(fileSystem, file.path);
    const existingEntry = await directory.findConflictingEntry(file.name);
    if (existingEntry === null) {
      return { name: file.name, replacedEntry: null };
    }
    if (kind === 'move' && isInDirectory(file)) {
      return null;
    }
    const freeName = await directory.findFreeName(file.name);
    const conflict: NameConflict = {
      kind: getConflictKind(file, existingEntry),
      sourceEntry,
      existingEntry,
      freeName,
      isLastFile: file === files.at(-1),
    };
    switch (await getResolution(conflict, attemptNumber)) {
      case 'replace':
        // With the existing spelling, one rename replaces the file on any volume.
        return { name: existingEntry.name, replacedEntry: existingEntry };
      case 'keep-both':
        return { name: freeName, replacedEntry: null };
      case 'skip':
        return null;
    }
  }

  async function attemptTransfer(file: FileMetadata, attemptNumber: number): Promise<FileOutcome> {
    const target = await chooseTarget(file, attemptNumber);
    if (target === null) {
      return { kind: 'skipped' };
    }
    const outcome = await transferFile(fileSystem, {
      sourcePath: file.path,
      targetPath: joinPath(directoryPath, target.name),
      replacedEntry: target.replacedEntry,
      temporaryPath,
      signal,
    });
    if (outcome.change) {
      directory.addName(target.name);
      selectedNames.add(target.name);
    }
    return outcome;
  }

  return (file) => retryIfNameIsTaken((attemptNumber) => attemptTransfer(file, attemptNumber));
}

/** Rejects with `not-found` if a directory has taken the file's path, since a rename would move it. */
async function getSourceEntry(fileSystem: FileSystem, path: string): Promise<DirectoryEntry> {
  const entry = await fileSystem.getEntry(path);
  if (entry.kind !== 'file') {
    throw new FileOperationError('read', 'not-found', path);
  }
  return entry;
}

async function retryIfNameIsTaken(
  runAttempt: (attemptNumber: number) => Promise<FileOutcome>,
): Promise<FileOutcome> {
  for (let attemptNumber = 1; attemptNumber < MAX_ATTEMPT_COUNT; attemptNumber += 1) {
    try {
      return await runAttempt(attemptNumber);
    } catch (error) {
      if (!hasErrorCode(error, 'already-exists')) {
        throw error;
      }
    }
  }
  return runAttempt(MAX_ATTEMPT_COUNT);
}
