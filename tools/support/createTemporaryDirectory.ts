import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a new empty directory, which is deleted when the process ends. */
export function createTemporaryDirectory(): string {
  const directoryPath = realpathSync(mkdtempSync(join(tmpdir(), 'file-content-search-')));
  const deleteDirectory = () => rmSync(directoryPath, { recursive: true, force: true });
  process.once('exit', deleteDirectory);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => {
      deleteDirectory();
      process.kill(process.pid, signal);
    });
  }
  return directoryPath;
}
