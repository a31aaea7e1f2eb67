import { createDefaultIndexSettings } from '../../src/engine/indexing/IndexSettings';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { runWithEngine } from './runWithEngine';

export function updateIndex(indexPath: string, rootPath: string): Promise<void> {
  const startTimeMs = performance.now();
  const options = { indexPath, volumePaths: [rootPath], hasWriterThread: true };

  return runWithEngine(options, async ({ indexer, indexReader }) => {
    await indexer.applySettings(createDefaultIndexSettings([rootPath]));
    const job = await runJobToCompletion(indexer, 'update');
    if (job.state !== 'done') {
      throw new Error(
        `Index job ended early: state=${job.state}, errorCode=${String(job.errorCode)}`,
      );
    }

    const { scannedCount, indexedCount, skippedCount } = await indexReader.getStatistics();
    const { extractedCount } = job;
    const elapsedMs = Math.round(performance.now() - startTimeMs);
    console.log(
      JSON.stringify({ scannedCount, indexedCount, skippedCount, extractedCount, elapsedMs }),
    );
  });
}
