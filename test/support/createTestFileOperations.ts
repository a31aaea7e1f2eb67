import { mkdirSync } from 'node:fs';
import { basename, relative } from 'node:path';

import { createFileOperations } from '../../src/domain/file-operations/createFileOperations';
import type {
  TransferKind,
  TransferRequest,
} from '../../src/domain/file-operations/createFileTransferrer';
import type {
  ConflictDecision,
  ConflictResolution,
  NameConflict,
} from '../../src/domain/file-operations/NameConflict';
import type { FileMetadata } from '../../src/engine/FileMetadata';
import type { Indexer } from '../../src/engine/indexing/Indexer';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import type { FileSystem } from '../../src/ports/FileSystem';
import { openTestEngine } from './createIndexedEngine';
import { createTestStorage, type FileTree, type TestStorage } from './createTestStorage';
import { openTestUserData } from './openTestUserData';

interface TestFileOperationsOptions {
  /** Replaces calls of the file operations and of the indexer, once the files are indexed. */
  readonly overrideFileSystem?: (
    fileSystem: FileSystem,
    storage: TestStorage,
  ) => Partial<FileSystem>;
  readonly indexerOverrides?: Partial<Indexer>;
}

/** Indexes both volumes, and creates the directory `Target`. All paths are those of a file tree. */
export async function createTestFileOperations(
  files: FileTree,
  { overrideFileSystem, indexerOverrides }: TestFileOperationsOptions = {},
) {
  const storage = createTestStorage(files);
  const { internalPath, sdCardPath, resolvePath, services } = storage;
  mkdirSync(sdCardPath, { recursive: true });
  mkdirSync(resolvePath('Target'), { recursive: true });

  const fileSystem = { ...services.fileSystem };
  const { indexer, indexReader } = await openTestEngine(storage, {
    services: { fileSystem },
    settings: { rootPaths: [internalPath, sdCardPath], excludedPaths: [resolvePath('Excluded')] },
  });
  await runJobToCompletion(indexer, 'update');
  Object.assign(fileSystem, overrideFileSystem?.(services.fileSystem, storage));
  const userData = await openTestUserData(storage);
  const fileOperations = createFileOperations({
    fileSystem,
    indexer: { ...indexer, ...indexerOverrides },
    userData,
  });

  function buildFile(path: string): FileMetadata {
    return { path: resolvePath(path), name: basename(path), sizeBytes: 0, modifiedAtMs: 0 };
  }

  return {
    storage,
    indexer,
    deleteFiles: (paths: readonly string[]) => fileOperations.deleteFiles(paths.map(buildFile)),
    transferFiles: (
      kind: TransferKind,
      paths: readonly string[],
      directoryPath: string,
      overrides: Partial<TransferRequest> = {},
    ) =>
      fileOperations.transferFiles({
        kind,
        files: paths.map(buildFile),
        directoryPath: resolvePath(directoryPath),
        resolveConflict: () => Promise.resolve(null),
        ...overrides,
      }),
    /** Returns the stored text of every indexed file, in the shape of `readFileTree`. */
    readIndexedTree: async () => {
      const textsByPath: Record<string, string> = {};
      for (const { path, contentId } of await indexReader.listFiles({ offset: 0, limit: 100 })) {
        const [chunk] = contentId === null ? [] : await indexReader.readChunks(contentId, 0, 1);
        textsByPath[relative(internalPath, path)] = chunk?.text ?? '';
      }
      return textsByPath;
    },
  };
}

/** Returns a `resolveConflict` that always gives one decision, and records its conflicts. */
export function createConflictResponder(
  resolution: ConflictResolution,
  { appliesToRest = false } = {},
) {
  return jest.fn<Promise<ConflictDecision>, [NameConflict]>().mockResolvedValue({
    resolution,
    appliesToRest,
  });
}
