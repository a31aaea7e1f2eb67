import type { Indexer } from './Indexer';
import type { IndexJob, IndexJobKind, IndexJobState } from './IndexJob';

const FINAL_STATES: readonly IndexJobState[] = ['done', 'cancelled', 'failed'];

/**
 * Starts a job, or joins the current one, and resolves with its final snapshot. A job that finds
 * the index corrupt leaves an empty one, which a second job then fills.
 */
export async function runJobToCompletion(indexer: Indexer, kind: IndexJobKind): Promise<IndexJob> {
  const job = await runJob(indexer, kind);
  return job.errorCode === 'corrupt-index' ? runJob(indexer, kind) : job;
}

function runJob(indexer: Indexer, kind: IndexJobKind): Promise<IndexJob> {
  return new Promise((resolve) => {
    indexer.startJob(kind);
    const unsubscribe = indexer.jobStore.subscribe(resolveIfFinal);
    resolveIfFinal(indexer.jobStore.getState());

    function resolveIfFinal(job: IndexJob): void {
      if (FINAL_STATES.includes(job.state)) {
        unsubscribe();
        resolve(job);
      }
    }
  });
}
