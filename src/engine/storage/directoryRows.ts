import { runWithValues } from '../../database/runWithValues';
import type { Database } from '../../ports/Database';
import { JSON_LIST, MAX_RESULT_ROW_COUNT, runWithList } from './sqlFragments';

interface StoredDirectory {
  readonly path: string;
  /** `null` makes the next scan compare each file of the directory. */
  readonly signature: string | null;
}

/** Returns the signature of every stored directory, by path. */
export async function readDirectorySignatures(
  database: Database,
): Promise<Map<string, string | null>> {
  const signatures = new Map<string, string | null>();
  let rows: StoredDirectory[] = [];
  do {
    rows = await database.queryRows<StoredDirectory>(
      'SELECT path, signature FROM directories WHERE path > ? ORDER BY path LIMIT ?',
      [rows.at(-1)?.path ?? '', MAX_RESULT_ROW_COUNT],
    );
    for (const { path, signature } of rows) {
      signatures.set(path, signature);
    }
  } while (rows.length === MAX_RESULT_ROW_COUNT);
  return signatures;
}

export function saveDirectories(
  database: Database,
  directories: readonly StoredDirectory[],
): Promise<void> {
  return runWithValues(
    database,
    (values) => `INSERT INTO directories (path, signature) ${values}
      ON CONFLICT (path) DO UPDATE SET signature = excluded.signature`,
    directories.map(({ path, signature }) => [path, signature]),
  );
}

/** Stores the directories if they are new, and clears their signatures. */
export function invalidateDirectories(
  database: Database,
  directoryPaths: readonly string[],
): Promise<void> {
  return saveDirectories(
    database,
    directoryPaths.map((path) => ({ path, signature: null })),
  );
}

/** Deletes the directories with their own files, and leaves their subdirectories. */
export async function deleteDirectories(
  database: Database,
  directoryPaths: readonly string[],
): Promise<void> {
  await runWithList(
    database,
    `DELETE FROM files WHERE directory_id IN (SELECT id FROM directories WHERE path IN ${JSON_LIST})`,
    directoryPaths,
  );
  await runWithList(database, `DELETE FROM directories WHERE path IN ${JSON_LIST}`, directoryPaths);
}
