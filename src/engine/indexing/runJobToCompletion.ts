import { waitForState } from '../waitForState';
import type { Indexer } from './Indexer';
import { isJobFinished, type IndexJob, type IndexJobKind } from './IndexJob';

/**
 * Starts a job, or joins the current one, and resolves with its final snapshot. A job that finds
 * the index corrupt leaves an empty one, which a second job then fills.
 */
export async function runJobToCompletion(indexer: Indexer, kind: IndexJobKind): Promise<IndexJob> {
  const job = await runJob(indexer, kind);
  return job.errorCode === 'corrupt-index' ? runJob(indexer, kind) : job;
}

function runJob(indexer: Indexer, kind: IndexJobKind): Promise<IndexJob> {
  indexer.startJob(kind);
  return waitForState(indexer.jobStore, isJobFinished);
}
