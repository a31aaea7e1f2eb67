import { chunk } from 'es-toolkit/array';

import { getNameSortKey } from '../../engine/analysis/fileNames';
import type { FileMetadata } from '../../engine/FileMetadata';
import { listDirectory } from '../../engine/listDirectory';
import { joinPath } from '../../engine/paths';
import { yieldIfDue } from '../../engine/scheduling';
import type { FileSystem } from '../../ports/FileSystem';

const ENTRIES_PER_STEP = 200;

export interface SortedEntry extends FileMetadata {
  readonly kind: 'file' | 'directory';
  readonly sortKey: string;
}

/** Lists directories, then files, each in natural order with the hidden ones last. Omits links. */
export async function listSortedEntries(
  fileSystem: FileSystem,
  directoryPath: string,
  signal?: AbortSignal,
): Promise<SortedEntry[]> {
  const entries = await listDirectory(fileSystem, directoryPath);
  const keyedEntries: SortedEntry[] = [];
  for (const batch of chunk(entries, ENTRIES_PER_STEP)) {
    for (const { name, kind, sizeBytes, modifiedAtMs } of batch) {
      if (kind !== 'other') {
        const path = joinPath(directoryPath, name);
        const sortKey = getSortKey(kind, name);
        keyedEntries.push({ path, name, kind, sizeBytes, modifiedAtMs, sortKey });
      }
    }
    await yieldIfDue(signal);
  }
  return sortEntries(keyedEntries, signal);
}

/** A merge sort that yields. On Hermes, one `sort` of 10,000 entries takes several frames. */
async function sortEntries(entries: SortedEntry[], signal?: AbortSignal): Promise<SortedEntry[]> {
  await yieldIfDue(signal);
  if (entries.length <= ENTRIES_PER_STEP) {
    return entries.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  }
  const middleIndex = Math.floor(entries.length / 2);
  const leftEntries = await sortEntries(entries.slice(0, middleIndex), signal);
  const rightEntries = await sortEntries(entries.slice(middleIndex), signal);
  await yieldIfDue(signal);
  return mergeEntries(leftEntries, rightEntries);
}

function mergeEntries(leftEntries: SortedEntry[], rightEntries: SortedEntry[]): SortedEntry[] {
  const mergedEntries: SortedEntry[] = [];
  let rightIndex = 0;
  let rightEntry = rightEntries[rightIndex];
  for (const leftEntry of leftEntries) {
    while (rightEntry && rightEntry.sortKey < leftEntry.sortKey) {
      mergedEntries.push(rightEntry);
      rightIndex += 1;
      rightEntry = rightEntries[rightIndex];
    }
    mergedEntries.push(leftEntry);
  }
  return mergedEntries.concat(rightEntries.slice(rightIndex));
}

/** The key ends with `name`, which makes it unique within a directory. */
function getSortKey(kind: SortedEntry['kind'], name: string): string {
  const kindRank = kind === 'directory' ? 0 : 1;
  const visibilityRank = name.startsWith('.') ? 1 : 0;
  return `${kindRank}${visibilityRank}${getNameSortKey(name)}\0${name}`;
}
