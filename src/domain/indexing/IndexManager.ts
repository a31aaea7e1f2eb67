import type { IndexJobKind } from '../../engine/indexing/IndexJob';
import type { IndexSettings } from '../../engine/indexing/IndexSettings';
import type { ReadonlyStore } from '../../engine/ReadonlyStore';

export interface IndexManagerState {
  readonly settings: IndexSettings;
  /** The user has pressed Build index at least once, and the settings are intact. */
  readonly isSetupComplete: boolean;
  /** The index holds a file, or a job has completed. */
  readonly hasIndex: boolean;
  /** A corrupt index was replaced, and the user has not dismissed the notice. */
  readonly wasIndexReset: boolean;
  /** The user paused or cancelled a job, so no update starts by itself. */
  readonly isStoppedByUser: boolean;
  /** The user started or resumed the current or latest job. */
  readonly isJobStartedByUser: boolean;
}

/** Returns the fields to change, given the latest settings. */
export type SettingsUpdate = (settings: IndexSettings) => Partial<IndexSettings>;

/** Decides when the indexer runs. Job progress is in `Indexer.jobStore`. */
export interface IndexManager {
  readonly store: ReadonlyStore<IndexManagerState>;

  /** Saves `settings` and starts a job. */
  completeSetup(settings: IndexSettings): Promise<void>;

  /** Saves and applies `update`, then updates the index unless the user has stopped indexing. */
  updateSettings(update: SettingsUpdate): Promise<void>;

  /**
   * Resolves when the job has started. An update continues an unfinished job, and a rebuild
   * replaces it. Does nothing without storage access.
   */
  startJob(kind: IndexJobKind): Promise<void>;

  /** After a pause or a cancellation only the user restarts indexing, also in a later launch. */
  pauseJob(): Promise<void>;
  cancelJob(): Promise<void>;

  dismissResetNotice(): void;
  dispose(): void;
}
