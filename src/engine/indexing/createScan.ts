/**
 * Walks the roots, makes every file searchable by name and queues the stale ones.
 *
 * A step lists directories and writes their rows in one task of the write queue, so a file action
 * cannot come between the two. Nothing is removed until the walk has ended.
 */

import { chunk } from 'es-toolkit/array';

import type { Database } from '../../ports/Database';
import type { DirectoryEntry, DirectoryListing } from '../../ports/FileSystem';
import { joinPath } from '../paths';
import { throwIfAborted, yieldIfDue } from '../scheduling';
import { readDirectorySignatures } from '../storage/directoryRows';
import { deleteFiles, deleteSubtree } from '../storage/fileRows';
import { applyIndexRules } from './applyIndexRules';
import { computeDirectorySignature } from './computeDirectorySignature';
import { findMissingPaths, requireAccess } from './fileAvailability';
import type { IndexingContext } from './IndexingContext';
import { isDirectoryInScope } from './indexScope';
import type { JobProgress } from './JobProgress';
import { syncDirectories, type ListedDirectory } from './syncDirectories';

const DIRECTORIES_PER_STEP = 128;
const DIRECTORIES_PER_LISTING_CALL = 32;

export interface Scan {
  /** Directories whose listing failed. */
  readonly unreachablePaths: readonly string[];
  /** After an abort, another call continues where this one stopped. */
  runScan(signal: AbortSignal): Promise<void>;
}

export function createScan(context: IndexingContext, progress: JobProgress): Scan {
  const { services, getWriteQueue } = context;
  const settings = context.getSettings();
  const discoveredPaths = new Set(
    settings.rootPaths.filter((path) => isDirectoryInScope(path, settings)),
  );
  const pendingPaths = [...discoveredPaths];
  const unreachablePaths: string[] = [];
  let unlistedFilePaths: string[] = [];
  let scannedCount = 0;
  /** The stored signatures of the directories that have not been listed so far. */
  let unlistedSignatures: Map<string, string | null> | undefined;

  async function listDirectories(paths: readonly string[]): Promise<DirectoryListing[]> {
    const calls = chunk(paths, DIRECTORIES_PER_LISTING_CALL).map((batch) =>
      services.fileSystem.listDirectories(batch),
    );
    return (await Promise.all(calls)).flat();
  }

  async function addSubdirectories(path: string, entries: readonly DirectoryEntry[]) {
    for (const { name } of entries.filter((entry) => entry.kind === 'directory')) {
      await yieldIfDue();
      const childPath = joinPath(path, name);
      if (!discoveredPaths.has(childPath) && isDirectoryInScope(childPath, settings)) {
        discoveredPaths.add(childPath);
        pendingPaths.push(childPath);
      }
    }
  }

  async function scanDirectories(database: Database, paths: readonly string[]): Promise<void> {
    const listings = await listDirectories(paths);
    const changedDirectories: ListedDirectory[] = [];
    for (const [pathIndex, path] of paths.entries()) {
      const listing = listings[pathIndex];
      if (listing?.kind !== 'listed') {
        unreachablePaths.push(path);
        continue;
      }
      const files = listing.entries.filter((entry) => entry.kind === 'file');
      const signature = await computeDirectorySignature(files);
      if (signature !== unlistedSignatures?.get(path)) {
        changedDirectories.push({ path, signature, files });
      }
      unlistedSignatures?.delete(path);
      scannedCount += files.length;
      await addSubdirectories(path, listing.entries);
    }
    if (changedDirectories.length > 0) {
      const filePaths = await syncDirectories(database, changedDirectories, settings);
      unlistedFilePaths = unlistedFilePaths.concat(filePaths);
    }
  }

  /** Lists again, because access or a volume can have been lost and regained since the walk. */
  async function removeMissingEntries(database: Database, signal: AbortSignal): Promise<void> {
    const unlistedPaths = [...(unlistedSignatures?.keys() ?? [])];
    for (const path of await findMissingPaths(services, unlistedPaths, 'directory')) {
      await deleteSubtree(database, path);
    }
    await deleteFiles(database, await findMissingPaths(services, unlistedFilePaths, 'file'));
    throwIfAborted(signal);
  }

  async function runScan(signal: AbortSignal): Promise<void> {
    await requireAccess(services);
    await applyIndexRules(context);
    unlistedSignatures ??= await getWriteQueue().runExclusive(readDirectorySignatures);

    while (pendingPaths.length > 0) {
      await yieldIfDue(signal);
      const paths = pendingPaths.splice(0, DIRECTORIES_PER_STEP);
      progress.currentPath = paths[0] ?? null;
      await getWriteQueue().runTransaction((database) => scanDirectories(database, paths));
      progress.scannedCount = scannedCount;
    }

    await requireAccess(services);
    await getWriteQueue().runTransaction((database) => removeMissingEntries(database, signal));
  }

  return { unreachablePaths, runScan };
}
