import type { Database, SqlValue } from '../../ports/Database';
import { joinPath } from '../paths';

/** The phone converts a result on the JavaScript thread, so a long one is read in pages. */
export const MAX_RESULT_ROW_COUNT = 500;

/** Selects the fields of `IndexedFile` from `files`. */
export const FILE_COLUMNS = `id AS fileId, path, name, size_bytes AS sizeBytes,
  files.modified_at_ms AS modifiedAtMs, status, skip_reason AS skipReason, content_id AS contentId`;

/** The operand of `IN` for one parameter that holds a JSON array of any length. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Matches a path and everything below it. Takes the values of `getSubtreeParameters`. */
export const SUBTREE_CONDITION = '(path = ? OR (path >= ? AND path < ?))';

export function getSubtreeParameters(path: string): string[] {
  const prefix = joinPath(path, '');
  // `0` is the character after `/`.
  return [path, prefix, `${prefix.slice(0, -1)}0`];
}

/** Runs a statement whose only parameter is a `JSON_LIST`, unless `values` is empty. */
export async function runWithList(
  database: Database,
  sql: string,
  values: readonly SqlValue[],
): Promise<void> {
  if (values.length > 0) {
    await database.runStatement(sql, [JSON.stringify(values)]);
  }
}
