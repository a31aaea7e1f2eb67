import type { IndexJob } from '../../engine/indexing/IndexJob';
import { joinDetails } from './labels';
import { formatCount } from './numbers';

type ProgressCounts = Pick<IndexJob, 'state' | 'queuedCount' | 'indexedCount' | 'skippedCount'>;

export type JobStatusInput = ProgressCounts & Pick<IndexJob, 'scannedCount'>;

/** A whole number from 0 to 100. It rounds down, so 100 means that no file is left. */
export function getProgressPercent(job: ProgressCounts): number {
  if (job.state === 'done') {
    return 100;
  }
  if (job.queuedCount === null || job.queuedCount === 0) {
    return 0;
  }
  const processedCount = job.indexedCount + job.skippedCount;
  return Math.min(100, Math.floor((processedCount * 100) / job.queuedCount));
}

/** "Scanning · 1,207 files", "Indexing · 62%", "Paused · 62%", or `null` once the job has ended. */
export function formatJobStatus(job: JobStatusInput): string | null {
  const percentLabel = job.queuedCount !== null && `${getProgressPercent(job)}%`;
  switch (job.state) {
    case 'scanning':
      return joinDetails('Scanning', formatCount(job.scannedCount, 'file'));
    case 'extracting':
      return joinDetails('Indexing', percentLabel);
    case 'paused':
      return joinDetails('Paused', percentLabel);
    default:
      return null;
  }
}
