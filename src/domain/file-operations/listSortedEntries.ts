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
  const sortedEntries: SortedEntry[] = [];
  for (const batch of chunk(entries, ENTRIES_PER_STEP)) {
    for (const { name, kind, sizeBytes, modifiedAtMs } of batch) {
      if (kind !== 'other') {
        const path = joinPath(directoryPath, name);
        const sortKey = getSortKey(kind, name);
        sortedEntries.push({ path, name, kind, sizeBytes, modifiedAtMs, sortKey });
      }
    }
    await yieldIfDue(signal);
  }
  return sortedEntries.sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}

/** The key ends with `name`, which makes it unique within a directory. */
function getSortKey(kind: SortedEntry['kind'], name: string): string {
  const kindRank = kind === 'directory' ? 0 : 1;
  const visibilityRank = name.startsWith('.') ? 1 : 0;
  return `${kindRank}${visibilityRank}${getNameSortKey(name)}\0${name}`;
}
