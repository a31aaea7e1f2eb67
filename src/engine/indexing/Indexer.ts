import type { SkipReason } from '../extraction/ExtractionError';
import type { FileMetadata } from '../FileMetadata';
import type { ReadonlyStore } from '../ReadonlyStore';
import type { DocumentOutline } from '../storage/IndexReader';
import type { IndexJob, IndexJobKind } from './IndexJob';
import type { IndexSettings } from './IndexSettings';

/** A change that has already happened on disk. A target can have replaced another file. */
export type FileChange =
  | { readonly kind: 'copied'; readonly sourcePath: string; readonly targetPath: string }
  | { readonly kind: 'moved'; readonly sourcePath: string; readonly targetPath: string }
  | { readonly kind: 'modified'; readonly path: string }
  | { readonly kind: 'deleted'; readonly path: string };

/**
 * `missing` is proved by a successful listing. `unreachable` covers an unmounted volume, a failed
 * listing and revoked access, none of which says that the file is gone.
 */
export type FileAvailability = 'available' | 'missing' | 'unreachable';

export type OpenedDocument =
  | {
      readonly kind: 'text';
      readonly file: FileMetadata;
      readonly outline: DocumentOutline;
      /** The content stays readable until this call, even if its file is indexed again. */
      readonly release: () => Promise<void>;
    }
  | { readonly kind: 'no-text'; readonly file: FileMetadata; readonly skipReason: SkipReason }
  | { readonly kind: 'missing' }
  /** The file cannot be reached, and the index has neither its text nor a skip reason. */
  | { readonly kind: 'unreachable' };

/** The only writer of the index. */
export interface Indexer {
  /** Progress is published a few times a second, and a change of state at once. */
  readonly jobStore: ReadonlyStore<IndexJob>;

  /**
   * Sets what later calls index, and removes the entries that are now out of scope and the text of
   * disabled types. An unfinished job scans again.
   */
  applySettings(settings: IndexSettings): Promise<void>;

  /** Needs an earlier `applySettings`. Does nothing while a job is running or paused. */
  startJob(kind: IndexJobKind): void;
  pauseJob(): void;
  resumeJob(): void;
  cancelJob(): void;

  /** Resolves when the index reflects `change`, and rejects if it cannot. Works during a job. */
  applyFileChange(change: FileChange): Promise<void>;

  /** Calls `listener` after each applied change, also one that a check found. Not called by jobs. */
  addFileChangeListener(listener: (change: FileChange) => void): () => void;

  /** Removes the file's entry if it is `missing`. */
  checkFile(path: string): Promise<FileAvailability>;

  /**
   * Checks the file, and reads it first if it is pending or has changed. An unreachable file opens
   * from its stored text. A readable file outside the index is read without becoming searchable.
   */
  openDocument(path: string, signal?: AbortSignal): Promise<OpenedDocument>;
}
