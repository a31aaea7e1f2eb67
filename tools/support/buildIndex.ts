import type { Engine } from '../../src/engine/Engine';
import type { IndexJob } from '../../src/engine/indexing/IndexJob';
import { createDefaultIndexSettings } from '../../src/engine/indexing/IndexSettings';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';

/** Builds or updates the index of `rootPath` with the default settings. Throws if the job fails. */
export async function buildIndex({ indexer }: Engine, rootPath: string): Promise<IndexJob> {
  await indexer.applySettings(createDefaultIndexSettings([rootPath]));
  const job = await runJobToCompletion(indexer, 'update');
  if (job.state !== 'done') {
    throw new Error(
      `Index job ended early: state=${job.state}, errorCode=${String(job.errorCode)}`,
      { cause: job.error },
    );
  }
  return job;
}
