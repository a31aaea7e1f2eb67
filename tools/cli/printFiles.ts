import { runWithEngine } from '../support/runWithEngine';

export function printFiles(indexPath: string): Promise<void> {
  return runWithEngine({ indexPath, volumePaths: [] }, async ({ indexReader }) => {
    const files = await indexReader.listFiles({ offset: 0, limit: Number.MAX_SAFE_INTEGER });
    for (const { path, status, skipReason } of files) {
      console.log(JSON.stringify({ path, status, skipReason }));
    }
  });
}
