import type { Database } from '../../ports/Database';
import type { DirectoryEntry } from '../../ports/FileSystem';
import type { FileMetadata } from '../FileMetadata';
import { getParentPath, joinPath } from '../paths';
import { yieldIfDue } from '../scheduling';
import { invalidateDirectories, saveDirectories } from '../storage/directoryRows';
import { readDirectoryFiles } from '../storage/fileRows';
import { isEntryStale, saveStaleFiles } from './changeDetection';
import type { IndexSettings } from './IndexSettings';

const FILES_PER_STEP = 100;

export interface ListedDirectory {
  readonly path: string;
  readonly signature: string;
  readonly files: readonly DirectoryEntry[];
}

/** Saves the new and changed files, and returns the stored paths that the listings lack. */
export async function syncDirectories(
  database: Database,
  directories: readonly ListedDirectory[],
  settings: IndexSettings,
): Promise<string[]> {
  const directoryPaths = directories.map((directory) => directory.path);
  const unlistedFiles = await readDirectoryFiles(database, directoryPaths);
  await saveDirectories(database, directories);

  for (const files of generateFileBatches(directories)) {
    await yieldIfDue();
    const staleFiles = files.filter((file) =>
      isEntryStale(file, unlistedFiles.get(file.path) ?? null, settings),
    );
    files.forEach((file) => unlistedFiles.delete(file.path));
    await saveStaleFiles(database, staleFiles, settings);
  }

  // These rows stay for now, so their directories do not match their listings yet.
  const unlistedPaths = [...unlistedFiles.keys()];
  await invalidateDirectories(database, [...new Set(unlistedPaths.map(getParentPath))]);
  return unlistedPaths;
}

function* generateFileBatches(directories: readonly ListedDirectory[]): Generator<FileMetadata[]> {
  let batch: FileMetadata[] = [];
  for (const directory of directories) {
    for (const { name, sizeBytes, modifiedAtMs } of directory.files) {
      batch.push({ path: joinPath(directory.path, name), name, sizeBytes, modifiedAtMs });
      if (batch.length === FILES_PER_STEP) {
        yield batch;
        batch = [];
      }
    }
  }
  yield batch;
}
