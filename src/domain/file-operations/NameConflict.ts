import type { DirectoryEntry } from '../../ports/FileSystem';

/** What holds the name. A `selected-file` is another source of the same batch, or its copy. */
export type ConflictKind = 'file' | 'selected-file' | 'same-file' | 'non-file';

export interface NameConflict {
  readonly kind: ConflictKind;
  readonly sourceEntry: DirectoryEntry;
  readonly existingEntry: DirectoryEntry;
  /** The name that Keep both gives the new file. */
  readonly freeName: string;
  readonly isLastFile: boolean;
}

export type ConflictResolution = 'replace' | 'keep-both' | 'skip';

export interface ConflictDecision {
  readonly resolution: ConflictResolution;
  readonly appliesToRest: boolean;
}

/** Asks the user. `null` cancels the batch. */
export type ResolveConflict = (conflict: NameConflict) => Promise<ConflictDecision | null>;

/** A file never replaces itself or a directory. */
export function canReplace(conflict: NameConflict): boolean {
  return conflict.kind === 'file' || conflict.kind === 'selected-file';
}
