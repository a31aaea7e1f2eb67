import { chunk } from 'es-toolkit/array';

import { listDirectory } from '../../engine/listDirectory';
import { joinPath } from '../../engine/paths';
import { yieldIfDue } from '../../engine/scheduling';
import type { DirectoryEntry, FileSystem } from '../../ports/FileSystem';
import { createNumberedName, getConflictKey } from './fileNames';
import { findEntry } from './findEntry';

const NAMES_PER_STEP = 200;

/** Looks names up as shared storage does, also on a volume that distinguishes letter case. */
export interface TargetDirectory {
  /** Returns the current entry that `name` conflicts with, under its own spelling. */
  findConflictingEntry(name: string): Promise<DirectoryEntry | null>;
  /** Returns the first of `a (1).pdf`, `a (2).pdf` and so on that has no conflict. */
  findFreeName(name: string): Promise<string>;
  addName(name: string): void;
}

export async function openTargetDirectory(
  fileSystem: FileSystem,
  directoryPath: string,
): Promise<TargetDirectory> {
  const spellingsByKey = new Map<string, Set<string>>();
  /** Keeps a batch of equally named files linear. */
  const lastCopyNumberByName = new Map<string, number>();

  function addName(name: string): void {
    const key = getConflictKey(name);
    spellingsByKey.set(key, new Set(spellingsByKey.get(key)).add(name));
  }

  async function loadNames(): Promise<void> {
    const entries = await listDirectory(fileSystem, directoryPath);
    spellingsByKey.clear();
    for (const batch of chunk(entries, NAMES_PER_STEP)) {
      batch.forEach((entry) => addName(entry.name));
      await yieldIfDue();
    }
  }

  function findKnownSpelling(name: string): string | undefined {
    const spellings = [...(spellingsByKey.get(getConflictKey(name)) ?? [])];
    return spellings.includes(name) ? name : spellings[0];
  }

  async function findConflictingEntry(name: string): Promise<DirectoryEntry | null> {
    const knownSpelling = findKnownSpelling(name);
    const entry = await findEntry(fileSystem, joinPath(directoryPath, knownSpelling ?? name));
    if (entry && knownSpelling === undefined) {
      // Another app created the entry, and only a listing gives its spelling.
      await loadNames();
    }
    return entry && { ...entry, name: findKnownSpelling(name) ?? name };
  }

  async function findFreeName(name: string): Promise<string> {
    let copyNumber = lastCopyNumberByName.get(name) ?? 1;
    while (await findConflictingEntry(createNumberedName(name, copyNumber))) {
      copyNumber += 1;
    }
    lastCopyNumberByName.set(name, copyNumber);
    return createNumberedName(name, copyNumber);
  }

  await loadNames();
  return { findConflictingEntry, findFreeName, addName };
}
