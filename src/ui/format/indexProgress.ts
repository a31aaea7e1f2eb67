import type { IndexJob } from '../../engine/indexing/IndexJob';

type JobProgress = Pick<IndexJob, 'state' | 'queuedCount' | 'indexedCount' | 'skippedCount'>;

/** A whole number from 0 to 100. It rounds down, so 100 means that no file is left. */
export function getProgressPercent(job: JobProgress): number {
  if (job.state === 'done') {
    return 100;
  }
  if (job.queuedCount === null || job.queuedCount === 0) {
    return 0;
  }
  const processedCount = job.indexedCount + job.skippedCount;
  return Math.min(100, Math.floor((processedCount * 100) / job.queuedCount));
}
