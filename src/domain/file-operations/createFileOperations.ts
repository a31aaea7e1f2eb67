import type { FileMetadata } from '../../engine/FileMetadata';
import type { Indexer } from '../../engine/indexing/Indexer';
import type { FileSystem } from '../../ports/FileSystem';
import type { UserData } from '../../user-data/openUserData';
import type { BatchOptions, BatchResult, FileOutcome } from './Batch';
import { createFileTransferrer, type TransferRequest } from './createFileTransferrer';
import { createTemporaryFileJournal } from './createTemporaryFileJournal';
import { runBatch } from './runBatch';

/** Changes files on disk, and keeps the index in agreement after each one. */
export interface FileOperations {
  /** Rejects with `FileOperationError`, before any change, if the directory cannot be listed. */
  transferFiles(request: TransferRequest): Promise<BatchResult>;

  deleteFiles(files: readonly FileMetadata[], options?: BatchOptions): Promise<BatchResult>;

  /** Deletes the partial copies that process death left. Call it at launch. Never rejects. */
  deleteTemporaryFiles(): Promise<void>;
}

interface FileOperationsDependencies {
  readonly fileSystem: FileSystem;
  readonly indexer: Indexer;
  readonly userData: UserData;
}

export function createFileOperations({
  fileSystem,
  indexer,
  userData,
}: FileOperationsDependencies): FileOperations {
  const journal = createTemporaryFileJournal(fileSystem, indexer, userData);

  async function deleteFile({ path }: FileMetadata): Promise<FileOutcome> {
    await fileSystem.deleteFile(path);
    return { kind: 'completed', change: { kind: 'deleted', path } };
  }

  return {
    transferFiles: (request) =>
      journal.runWithTemporaryPath(request.directoryPath, async (temporaryPath) => {
        const transferFile = await createFileTransferrer(fileSystem, request, temporaryPath);
        return runBatch(indexer, request.files, transferFile, request);
      }),
    deleteFiles: (files, options = {}) => runBatch(indexer, files, deleteFile, options),
    deleteTemporaryFiles: journal.deleteTemporaryFiles,
  };
}
