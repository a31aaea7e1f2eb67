import { existsSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

import type { Engine } from '../../src/engine/Engine';
import { buildQuery } from '../../src/engine/query/SearchQuery';
import type { ResultItem } from '../../src/engine/search/SearchEngine';
import { readFirstPage } from '../search/searchFiles';
import type { TestStorage } from '../support/createTestStorage';

/** Returns the first page of a Simple search. */
export function searchItems(engine: Engine, text: string): Promise<ResultItem[]> {
  return readFirstPage(engine, buildQuery(text));
}

export async function searchNames(engine: Engine, text: string): Promise<string[]> {
  return (await searchItems(engine, text)).map((item) => item.name).sort();
}

/** Returns each file's skip reason, or else its status, by path relative to the internal volume. */
export async function readEntries(
  engine: Engine,
  storage: TestStorage,
): Promise<Record<string, string>> {
  const files = await engine.indexReader.listFiles({ offset: 0, limit: 10_000 });
  return Object.fromEntries(
    files.map((file) => [
      relative(storage.internalPath, file.path),
      file.skipReason ?? file.status,
    ]),
  );
}

/** Returns the bytes of the database file and its write-ahead log. */
export function readIndexBytes({ indexPath }: TestStorage): Buffer {
  const paths = [indexPath, `${indexPath}-wal`].filter((path) => existsSync(path));
  return Buffer.concat(paths.map((path) => readFileSync(path)));
}
