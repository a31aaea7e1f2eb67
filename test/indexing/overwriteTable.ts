import { readFileSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

/** Zeroes the root page of a table or an SQL index, or only its last `byteCount` bytes. */
export function overwriteTable(indexPath: string, tableName: string, byteCount?: number): void {
  const database = new Sqlite(indexPath);
  const pageSize = Number(database.pragma('page_size', { simple: true }));
  const statement = database.prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?');
  const endOffset = Number(statement.pluck().get(tableName)) * pageSize;
  database.close();
  const startOffset = endOffset - (byteCount ?? pageSize);
  writeFileSync(indexPath, readFileSync(indexPath).fill(0, startOffset, endOffset));
}
