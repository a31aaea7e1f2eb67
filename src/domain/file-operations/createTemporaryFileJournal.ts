import { without } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import * as v from 'valibot';

import type { Indexer } from '../../engine/indexing/Indexer';
import { joinPath } from '../../engine/paths';
import type { FileSystem } from '../../ports/FileSystem';
import type { UserData } from '../../user-data/openUserData';
import type { RecordDefinition } from '../../user-data/PersistedRecord';

/** The schema guarantees that a damaged record cannot name one of the user's files. */
const TEMPORARY_PATHS_RECORD: RecordDefinition<readonly string[]> = {
  key: 'temporaryPaths',
  schema: v.array(v.pipe(v.string(), v.regex(/\/\.file-content-search-[a-z\d]+\.tmp$/))),
  defaultValue: [],
};

/** Records each temporary path before its use, so that process death leaves no partial file. */
export interface TemporaryFileJournal {
  /** Calls `callback` with an unused path in `directoryPath`, and deletes what it leaves there. */
  runWithTemporaryPath<Result>(
    directoryPath: string,
    callback: (temporaryPath: string) => Promise<Result>,
  ): Promise<Result>;

  /** Call it at launch, before any transfer starts. Never rejects. */
  readonly deleteTemporaryFiles: () => Promise<void>;
}

export function createTemporaryFileJournal(
  fileSystem: FileSystem,
  indexer: Indexer,
  userData: UserData,
): TemporaryFileJournal {
  const record = userData.openRecord(TEMPORARY_PATHS_RECORD);

  /** The path stays recorded until a listing proves that its file is gone. */
  async function deleteTemporaryFile(temporaryPath: string): Promise<void> {
    await fileSystem.deleteFile(temporaryPath).catch(noop);
    if ((await indexer.checkFile(temporaryPath)) === 'missing') {
      await record.updateValue((paths) => without(paths, temporaryPath));
    }
  }

  return {
    async runWithTemporaryPath(directoryPath, callback) {
      const temporaryPath = joinPath(directoryPath, createTemporaryName());
      // A full disk fails this write, and must not stop a move that would free space.
      await record.updateValue((paths) => [...paths, temporaryPath]).catch(noop);
      try {
        return await callback(temporaryPath);
      } finally {
        await deleteTemporaryFile(temporaryPath).catch(noop);
      }
    },
    async deleteTemporaryFiles() {
      await Promise.allSettled(record.store.getState().map(deleteTemporaryFile));
    },
  };
}

/** The name does not include the target's, which can already be as long as the limit. */
function createTemporaryName(): string {
  return `.file-content-search-${Math.random().toString(36).slice(2)}.tmp`;
}
