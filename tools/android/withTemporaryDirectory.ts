import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs `call` with a new empty directory, and deletes the directory afterwards. */
export function withTemporaryDirectory<Result>(call: (directoryPath: string) => Result): Result {
  const directoryPath = realpathSync(mkdtempSync(join(tmpdir(), 'file-content-search-')));
  try {
    return call(directoryPath);
  } finally {
    rmSync(directoryPath, { recursive: true, force: true });
  }
}
