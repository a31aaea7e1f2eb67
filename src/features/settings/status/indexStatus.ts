import { isJobRunning, type IndexJob } from '../../../engine/indexing/IndexJob';
import { isIndexIncomplete, type IndexStatistics } from '../../../engine/storage/IndexReader';
import { formatCount } from '../../../ui/format';

export type IndexStatus =
  | 'no-access'
  | 'running'
  | 'paused'
  | 'failed'
  | 'never-built'
  | 'incomplete'
  /** The index is complete, but a Pause or Cancel has suspended the automatic updates. */
  | 'stopped'
  | 'up-to-date';

export interface IndexStatusInput {
  readonly job: Pick<IndexJob, 'state' | 'errorCode'>;
  /** `undefined` until loaded. */
  readonly statistics: Pick<IndexStatistics, 'pendingCount' | 'updatedAtMs'> | undefined;
  readonly hasIndex: boolean;
  readonly isAccessGranted: boolean;
  readonly isStoppedByUser: boolean;
}

export function getIndexStatus(input: IndexStatusInput): IndexStatus {
  const { job, statistics } = input;
  if (!input.isAccessGranted) {
    return 'no-access';
  }
  if (isJobRunning(job)) {
    return 'running';
  }
  if (job.state === 'paused' || job.state === 'failed') {
    return job.state;
  }
  if (!input.hasIndex) {
    return 'never-built';
  }
  // The statistics are stale for a moment after a job completes.
  if (job.state !== 'done' && statistics && isIndexIncomplete(statistics)) {
    return 'incomplete';
  }
  return input.isStoppedByUser ? 'stopped' : 'up-to-date';
}

/** Returns what is wrong and what to do about it, or `null` if the card needs no explanation. */
export function findStatusNote(input: IndexStatusInput): string | null {
  const pendingCount = input.statistics?.pendingCount ?? 0;
  switch (getIndexStatus(input)) {
    case 'failed':
      return input.job.errorCode === 'disk-full'
        ? 'Your phone is full. Free up space to finish.'
        : 'An error stopped the last update.';
    case 'never-built':
      return 'Build it once to search the words in your files.';
    case 'incomplete':
      return pendingCount > 0
        ? `Stopped with ${formatCount(pendingCount, 'file')} still to read.`
        : 'Stopped before all your files were found.';
    case 'stopped':
      return 'You stopped the last update. New files are added again after you tap Update now.';
    default:
      return null;
  }
}
