import { closeSync, openSync, readSync, statSync } from 'node:fs';

import { resolvePath } from '../support/resolveArguments';
import { UsageError } from '../support/runCommand';

const SQLITE_HEADER = 'SQLite format 3\0';
const DATABASE_EXTENSION = /\.(db|sqlite3?)$/i;

export function resolveExistingIndex(value: string | undefined): string {
  const path = resolvePath('--database', value);
  if (!isSqliteFile(path)) {
    throw new UsageError(`--database must be a file built by the index command, received ${path}`);
  }
  return path;
}

/** The engine replaces a corrupt index, so a mistyped path must not give it one of the user's files. */
export function resolveWritableIndex(value: string | undefined): string {
  const path = resolvePath('--database', value);
  const stats = statSync(path, { throwIfNoEntry: false });
  const isReplaceable =
    !stats || (stats.isFile() && (stats.size === 0 || DATABASE_EXTENSION.test(path)));
  if (!isReplaceable && !isSqliteFile(path)) {
    throw new UsageError(`--database must be a new file or an index, received ${path}`);
  }
  return path;
}

function isSqliteFile(path: string): boolean {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    return false;
  }
  const header = Buffer.alloc(SQLITE_HEADER.length);
  const descriptor = openSync(path, 'r');
  try {
    readSync(descriptor, header);
  } finally {
    closeSync(descriptor);
  }
  return header.toString() === SQLITE_HEADER;
}
