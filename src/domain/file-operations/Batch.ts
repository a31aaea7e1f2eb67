import type { FileMetadata } from '../../engine/FileMetadata';
import type { FileChange } from '../../engine/indexing/Indexer';

export type FailureReason =
  | 'missing'
  | 'unreachable'
  | 'target-unreachable'
  | 'permission-denied'
  | 'disk-full'
  | 'invalid-name'
  | 'source-changed'
  /** A move between volumes made its copy, and both files remain. */
  | 'source-not-deleted'
  | 'other';

/** `change` is what happened on disk. */
export type FileOutcome =
  | { readonly kind: 'completed'; readonly change: FileChange }
  | { readonly kind: 'skipped'; readonly change?: undefined }
  | { readonly kind: 'failed'; readonly reason: FailureReason; readonly change?: FileChange };

export interface FileFailure {
  readonly file: FileMetadata;
  readonly reason: FailureReason;
}

export interface BatchProgress {
  readonly processedCount: number;
  readonly totalCount: number;
  readonly currentFile: FileMetadata;
}

export interface BatchOptions {
  /** Stops the batch. Finished files stay finished, and an unfinished copy is discarded. */
  readonly signal?: AbortSignal;
  /** Called before each file. */
  readonly onProgress?: (progress: BatchProgress) => void;
}

export interface BatchResult {
  readonly completedCount: number;
  readonly skippedCount: number;
  readonly failures: readonly FileFailure[];
  readonly lastChange: FileChange | null;
  readonly isCancelled: boolean;
  /** An index write failed after the disk had changed. The next index update corrects it. */
  readonly isIndexStale: boolean;
}
