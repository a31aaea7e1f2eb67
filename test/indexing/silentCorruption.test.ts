/** SQLite has no checksums, so it reads a page with one zeroed block without reporting corruption. */

import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { waitForState } from '../../src/engine/waitForState';
import { createIndexedEngine, openTestEngine } from '../support/createIndexedEngine';
import { searchNames } from './inspectIndex';
import { overwriteTable } from './overwriteTable';

const BLOCK_BYTES = 4096;

async function openDamagedEngine(tableName: string) {
  const { engine, storage } = await createIndexedEngine({ 'a.txt': 'apple', 'b.txt': 'apple' });
  await engine.close();
  overwriteTable(storage.indexPath, tableName, BLOCK_BYTES);
  return { engine: await openTestEngine(storage), storage };
}

test.each(['files', 'sqlite_autoindex_files_1', 'sqlite_sequence', 'chunk_index_config'])(
  'a rebuild repairs a zeroed block of %s',
  async (tableName) => {
    const { engine } = await openDamagedEngine(tableName);

    const job = await runJobToCompletion(engine.indexer, 'rebuild');

    expect(job.state).toBe('done');
    expect(await searchNames(engine, 'apple')).toEqual(['a.txt', 'b.txt']);
  },
);

test('an index is replaced if its damage fails an update with an ordinary error', async () => {
  const { engine, storage } = await openDamagedEngine('chunk_index_config');
  storage.writeFile('c.txt', 'apple');

  await runJobToCompletion(engine.indexer, 'update');

  expect(await waitForState(engine.resetCountStore, (resetCount) => resetCount > 0)).toBe(1);
});
