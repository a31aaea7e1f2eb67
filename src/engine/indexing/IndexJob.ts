export type IndexJobState =
  'idle' | 'scanning' | 'extracting' | 'paused' | 'done' | 'cancelled' | 'failed';

/** An `update` reads new and changed files; a `rebuild` reads all of them again. */
export type IndexJobKind = 'update' | 'rebuild';

export type IndexJobErrorCode = 'disk-full' | 'access-revoked' | 'corrupt-index' | 'other';

/** A snapshot of the current or latest job. */
export interface IndexJob {
  readonly state: IndexJobState;
  readonly kind: IndexJobKind;
  /** Files that this job's scan has found. */
  readonly scannedCount: number;
  /** Files that this job has to read; `null` until the scan ends. */
  readonly queuedCount: number | null;
  /** Queued files that this job has read. */
  readonly indexedCount: number;
  /** Queued files that this job has skipped. */
  readonly skippedCount: number;
  /** Files that this job has opened. One that is too large is skipped unopened. */
  readonly extractedCount: number;
  /** The directory being listed while `queuedCount` is `null`, and then the file being read. */
  readonly currentPath: string | null;
  /** Omits the time spent paused. */
  readonly elapsedMs: number;
  readonly errorCode: IndexJobErrorCode | null;
  /** What a failed job threw, for diagnostics. Its message can hold a path. */
  readonly error?: unknown;
}

export function isJobRunning({ state }: Pick<IndexJob, 'state'>): boolean {
  return state === 'scanning' || state === 'extracting';
}

export function isJobFinished({ state }: Pick<IndexJob, 'state'>): boolean {
  return state === 'done' || state === 'cancelled' || state === 'failed';
}
