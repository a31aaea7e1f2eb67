import { buildIndex } from '../support/buildIndex';
import { runWithEngine } from '../support/runWithEngine';

export function updateIndex(indexPath: string, rootPath: string): Promise<void> {
  const startTimeMs = performance.now();
  const options = { indexPath, volumePaths: [rootPath], hasWriterThread: true };

  return runWithEngine(options, async (engine) => {
    const { extractedCount } = await buildIndex(engine, rootPath);
    const { scannedCount, indexedCount, skippedCount } = await engine.indexReader.getStatistics();
    const elapsedMs = Math.round(performance.now() - startTimeMs);
    console.log(
      JSON.stringify({ scannedCount, indexedCount, skippedCount, extractedCount, elapsedMs }),
    );
  });
}
