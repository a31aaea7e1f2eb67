import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { buildQuery } from '../../src/engine/query/SearchQuery';
import { AbortError } from '../../src/engine/scheduling';
import { createSearchEngine } from '../../src/engine/search/createSearchEngine';
import { EMPTY_FILTER } from '../../src/engine/search/ResultView';
import type { SqlValue } from '../../src/ports/Database';
import { addCleanup } from '../support/cleanup';
import { createIndexedEngine } from '../support/createIndexedEngine';
import type { TestStorage } from '../support/createTestStorage';
import { getContentId, readNames } from './searchFiles';

/** Opens a second search engine, which runs `action` just before it first reads a text. */
async function interceptFirstTextRead(storage: TestStorage, action: () => unknown) {
  const database = await storage.services.databaseProvider.openDatabase('index', 'reader');
  addCleanup(() => database.close());
  const pendingActions = [action];
  const searchEngine = createSearchEngine({
    ...database,
    async queryRows<Row>(sql: string, parameters?: readonly SqlValue[]) {
      if (sql.includes('FROM chunks')) {
        await pendingActions.pop()?.();
      }
      return database.queryRows<Row>(sql, parameters);
    },
  });
  return { searchEngine, database };
}

test.each([
  { text: 'C++', expectedNames: ['1.txt'] },
  { text: 'NOT C++', expectedNames: ['2.txt'] },
])(
  '$text is exact when a rebuild replaces every text during the search',
  async ({ text, expectedNames }) => {
    const { engine, storage } = await createIndexedEngine({ '1.txt': 'C++', '2.txt': 'C ++' });
    const { searchEngine } = await interceptFirstTextRead(storage, () =>
      runJobToCompletion(engine.indexer, 'rebuild'),
    );

    const resultSet = await searchEngine.runSearch(buildQuery(text, { syntax: 'logical' }));

    expect(await readNames(resultSet)).toEqual(expectedNames);
  },
);

test('a cancelled search rejects and leaves no temporary rows', async () => {
  const { storage } = await createIndexedEngine({ '1.txt': 'C++' });
  const controller = new AbortController();
  const { searchEngine, database } = await interceptFirstTextRead(storage, () =>
    controller.abort(),
  );

  const search = searchEngine.runSearch(buildQuery('C++'), { signal: controller.signal });

  await expect(search).rejects.toThrow(AbortError);
  expect(
    await database.queryRows('SELECT 1 FROM results UNION SELECT 1 FROM leaf_matches'),
  ).toEqual([]);
});

test('searches that run at the same time keep their own results', async () => {
  const { engine } = await createIndexedEngine({ '1.txt': 'C++', '2.txt': 'C#', '3.txt': 'Go' });

  const names = await Promise.all(
    ['C++', 'C#', 'go'].map(async (text) =>
      readNames(await engine.searchEngine.runSearch(buildQuery(text))),
    ),
  );

  expect(names).toEqual([['1.txt'], ['2.txt'], ['3.txt']]);
});

test('the total is exact when verification takes many batches', async () => {
  const entries = Array.from(
    { length: 600 },
    (_entry, index) => [`${index}.txt`, index % 3 ? 'well, known' : 'well known'] as const,
  );
  const { engine } = await createIndexedEngine(Object.fromEntries(entries));

  const resultSet = await engine.searchEngine.runSearch(buildQuery('well-known'));

  expect(await resultSet.countResults(EMPTY_FILTER)).toMatchObject({ totalCount: 200 });
});

test('a file that is open outside the index has hits', async () => {
  const { engine, storage } = await createIndexedEngine({ '.hidden/a.txt': 'fox and fox' });
  const document = await engine.indexer.openDocument(storage.resolvePath('.hidden/a.txt'));
  const contentId = document.kind === 'text' ? document.outline.contentId : NaN;

  expect(await engine.searchEngine.countHits(contentId, buildQuery('fox'))).toBe(2);
});

test('listHits reports the first hits before it has found the last', async () => {
  const { engine, storage } = await createIndexedEngine({ 'a.txt': 'fox'.padEnd(9000).repeat(3) });
  const contentId = await getContentId(engine, storage.resolvePath('a.txt'));
  const hitCounts: number[] = [];

  await engine.searchEngine.listHits(contentId, buildQuery('fox'), undefined, (hits) =>
    hitCounts.push(hits.length),
  );

  expect(hitCounts).toEqual([1, 2, 3]);
});
