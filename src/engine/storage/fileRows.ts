import { runWithValues } from '../../database/runWithValues';
import type { Database } from '../../ports/Database';
import { getNameSortKey, normalizeName } from '../analysis/fileNames';
import type { SkipReason } from '../extraction/ExtractionError';
import { getFileType } from '../extraction/formatRegistry';
import type { FileMetadata } from '../FileMetadata';
import type { ReadableFileType } from '../fileTypes';
import { getExtension, getFileName, getParentPath } from '../paths';
import type { IndexedFile } from './IndexReader';
import {
  FILE_COLUMNS,
  getSubtreeParameters,
  JSON_LIST,
  MAX_RESULT_ROW_COUNT,
  runWithList,
  SUBTREE_CONDITION,
} from './sqlFragments';

const SELECT_FILES = `SELECT ${FILE_COLUMNS}, extractor_version AS extractorVersion,
  id IN (SELECT file_id FROM extraction_queue) AS isQueued FROM files`;

export interface StoredFile extends IndexedFile {
  /** The version that produced the entry; `null` if the file has not been read. */
  readonly extractorVersion: number | null;
  readonly isQueued: 0 | 1;
}

/** A new or changed file. One without a `skipReason` awaits extraction. */
interface DiscoveredFile {
  readonly file: FileMetadata;
  readonly skipReason: SkipReason | null;
}

export async function findStoredFile(database: Database, path: string): Promise<StoredFile | null> {
  const [file] = await database.queryRows<StoredFile>(`${SELECT_FILES} WHERE path = ?`, [path]);
  return file ?? null;
}

/** Returns the stored files that are direct children of `directoryPaths`, by path. */
export async function readDirectoryFiles(
  database: Database,
  directoryPaths: readonly string[],
): Promise<Map<string, StoredFile>> {
  const filesByPath = new Map<string, StoredFile>();
  let rows: StoredFile[] = [];
  do {
    rows = await database.queryRows<StoredFile>(
      `${SELECT_FILES} INDEXED BY files_by_directory
       WHERE directory_id IN (SELECT id FROM directories WHERE path IN ${JSON_LIST}) AND id > ?
       ORDER BY id LIMIT ${MAX_RESULT_ROW_COUNT}`,
      [JSON.stringify(directoryPaths), rows.at(-1)?.fileId ?? 0],
    );
    for (const row of rows) {
      filesByPath.set(row.path, row);
    }
  } while (rows.length === MAX_RESULT_ROW_COUNT);
  return filesByPath;
}

/**
 * Inserts or updates each file's row. Its directory must be stored. A file that awaits extraction
 * keeps its old text searchable.
 */
export function saveDiscoveredFiles(
  database: Database,
  discoveredFiles: readonly DiscoveredFile[],
): Promise<void> {
  return runWithValues(
    database,
    (values) => `
      INSERT INTO files (directory_id, path, name, normalized_name, name_sort_key, extension,
        file_type, size_bytes, modified_at_ms, skip_reason, status)
      SELECT (SELECT id FROM directories WHERE path = column1), column2, column3, column4, column5,
        column6, column7, column8, column9, column10, iif(column10 IS NULL, 'pending', 'skipped')
      FROM (${values}) WHERE true
      ON CONFLICT (path) DO UPDATE SET
        file_type = excluded.file_type,
        size_bytes = excluded.size_bytes,
        modified_at_ms = excluded.modified_at_ms,
        skip_reason = excluded.skip_reason,
        extractor_version = NULL,
        content_id = iif(excluded.status = 'pending', content_id, NULL),
        status = iif(excluded.status = 'pending' AND status = 'indexed', status, excluded.status)`,
    discoveredFiles.map(({ file, skipReason }) => [
      ...getPathValues(file.path),
      file.sizeBytes,
      file.modifiedAtMs,
      skipReason,
    ]),
  );
}

/** Keeps the file's ID and text. The target's directory must be stored, and its path unused. */
export async function updateFilePath(
  database: Database,
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await database.runStatement(
    `UPDATE files SET directory_id = (SELECT id FROM directories WHERE path = ?),
       path = ?, name = ?, normalized_name = ?, name_sort_key = ?, extension = ?, file_type = ?
     WHERE path = ?`,
    [...getPathValues(targetPath), sourcePath],
  );
}

function getPathValues(path: string): string[] {
  const name = getFileName(path);
  return [
    getParentPath(path),
    path,
    name,
    normalizeName(name),
    getNameSortKey(name),
    getExtension(name),
    getFileType(name),
  ];
}

export function deleteFiles(database: Database, paths: readonly string[]): Promise<void> {
  return runWithList(database, `DELETE FROM files WHERE path IN ${JSON_LIST}`, paths);
}

export async function deleteSubtree(database: Database, directoryPath: string): Promise<void> {
  const parameters = getSubtreeParameters(directoryPath);
  await database.runStatement(
    `DELETE FROM files WHERE directory_id IN (SELECT id FROM directories WHERE ${SUBTREE_CONDITION})`,
    parameters,
  );
  await database.runStatement(`DELETE FROM directories WHERE ${SUBTREE_CONDITION}`, parameters);
}

/** Leaves the files of `fileTypes` searchable by name only. */
export async function disableFileTypes(
  database: Database,
  fileTypes: readonly ReadableFileType[],
): Promise<void> {
  const parameters = [JSON.stringify(fileTypes)];
  await database.runStatement(
    `DELETE FROM extraction_queue
     WHERE file_id IN (SELECT id FROM files WHERE file_type IN ${JSON_LIST})`,
    parameters,
  );
  await database.runStatement(
    `UPDATE files SET status = 'skipped', skip_reason = 'disabled type', content_id = NULL,
       extractor_version = NULL
     WHERE file_type IN ${JSON_LIST}`,
    parameters,
  );
}
