import { renameSync } from 'node:fs';
import { basename } from 'node:path';

import type { IndexJobKind, IndexJobState } from '../../src/engine/indexing/IndexJob';
import {
  createDefaultIndexSettings,
  type IndexSettings,
} from '../../src/engine/indexing/IndexSettings';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { waitForState } from '../../src/engine/waitForState';
import type { Database } from '../../src/ports/Database';
import type { DirectoryListing, FileSystem } from '../../src/ports/FileSystem';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { openTestEngine } from '../support/createIndexedEngine';
import { createTestStorage, type FileTree } from '../support/createTestStorage';
import { wrapConnections } from '../support/wrapConnections';
import { readEntries, searchNames } from './inspectIndex';

/** Lets a test act at an exact moment of a job. */
interface FileSystemHooks {
  beforeRead?: (fileName: string) => unknown;
  afterRead?: (fileName: string) => unknown;
  /** Returning a listing replaces the real one. */
  onList?: (directoryPath: string) => DirectoryListing | undefined;
}

function addHooks(fileSystem: FileSystem, hooks: FileSystemHooks): FileSystem {
  return {
    ...fileSystem,
    async readBytes(path, offset, maxLength) {
      await hooks.beforeRead?.(basename(path));
      const bytes = await fileSystem.readBytes(path, offset, maxLength);
      await hooks.afterRead?.(basename(path));
      return bytes;
    },
    async listDirectories(paths) {
      const listings = await fileSystem.listDirectories(paths);
      return listings.map((listing, index) => hooks.onList?.(paths[index] ?? '') ?? listing);
    },
  };
}

/** Returns `fileCount` text files. Each has `first`, `wordCount` words of its own, and `last`. */
export function buildTextFiles(fileCount: number, wordCount: number): FileTree {
  return Object.fromEntries(
    Array.from({ length: fileCount }, (_, fileIndex) => {
      const words = Array.from({ length: wordCount }, (_, index) => `w${fileIndex}x${index % 500}`);
      return [`group${fileIndex % 4}/file${fileIndex}.txt`, `first ${words.join(' ')} last`];
    }),
  );
}

/** Opens an engine whose roots are the internal volume and the SD card. Runs no job. */
export async function createIndexingFixture(files: FileTree = {}) {
  const storage = createTestStorage(files);
  const device = createFakeDevice();
  const hooks: FileSystemHooks = {};
  const settings = createDefaultIndexSettings([storage.internalPath, storage.sdCardPath]);
  let writer: Database | undefined;

  const databaseProvider = wrapConnections(
    storage.services.databaseProvider,
    (database, _name, role) => {
      writer = role === 'writer' ? database : writer;
      return database;
    },
  );
  const fileSystem = addHooks(storage.services.fileSystem, hooks);
  const services = { ...device.services, databaseProvider, fileSystem };
  const engine = await openTestEngine(storage, { settings, services });
  const { indexer } = engine;

  return {
    storage,
    device,
    hooks,
    engine,
    indexer,
    runJob: (kind: IndexJobKind = 'update') => runJobToCompletion(indexer, kind),
    waitForJob: (state: IndexJobState) =>
      waitForState(indexer.jobStore, (job) => job.state === state),
    applySettings: (changes: Partial<IndexSettings>) =>
      indexer.applySettings({ ...settings, ...changes }),
    /** `applySettings` is queued behind the last writes of a stopped job. */
    waitForWrites: () => indexer.applySettings(settings),
    searchNames: (text: string) => searchNames(engine, text),
    readEntries: () => readEntries(engine, storage),
    executeOnWriter: async (sql: string) => writer?.executeScript(sql),
    setAccess: (isAccessGranted: boolean) => device.store.setState({ isAccessGranted }),
    unmountSdCard: () => renameSync(storage.sdCardPath, `${storage.sdCardPath}-unmounted`),
    mountSdCard: () => renameSync(`${storage.sdCardPath}-unmounted`, storage.sdCardPath),
  };
}

export async function createIndexedFixture(files: FileTree) {
  const fixture = await createIndexingFixture(files);
  await fixture.runJob();
  return fixture;
}
