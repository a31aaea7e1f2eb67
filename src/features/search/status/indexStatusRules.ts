import type { IndexJob } from '../../../engine/indexing/IndexJob';
import { isIndexIncomplete, type IndexStatistics } from '../../../engine/storage/IndexReader';

export type JobNoticeKind = 'disk-full' | 'failed' | 'incomplete';

type Completeness = Pick<IndexStatistics, 'pendingCount' | 'updatedAtMs'>;

/** Every launch scans for changes, which is worth showing only once it finds files to read. */
export function hasVisibleProgress(
  job: Pick<IndexJob, 'state' | 'kind' | 'queuedCount'>,
  statistics: Completeness | undefined,
): boolean {
  switch (job.state) {
    case 'scanning':
      return job.kind === 'rebuild' || isKnownIncomplete(statistics);
    case 'extracting':
      return job.queuedCount !== 0;
    case 'paused':
      return true;
    default:
      return false;
  }
}

export function findJobNotice(
  job: Pick<IndexJob, 'state' | 'errorCode'>,
  statistics: Completeness | undefined,
): JobNoticeKind | null {
  switch (job.state) {
    case 'failed':
      return job.errorCode === 'disk-full' ? 'disk-full' : 'failed';
    case 'idle':
    case 'cancelled':
      return isKnownIncomplete(statistics) ? 'incomplete' : null;
    default:
      return null;
  }
}

function isKnownIncomplete(statistics: Completeness | undefined): boolean {
  return statistics !== undefined && isIndexIncomplete(statistics);
}
