import { renameSync, rmSync } from 'node:fs';

import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { buildQuery } from '../../src/engine/query/SearchQuery';
import { DEFAULT_VIEW, EMPTY_FILTER } from '../../src/engine/search/ResultView';
import { createIndexedEngine, openTestEngine } from '../support/createIndexedEngine';
import { createTestStorage } from '../support/createTestStorage';
import { readNames } from './searchFiles';

async function searchThreeFiles() {
  const storage = createTestStorage();
  storage.writeFile('Doc/ch10.txt', 'fox', new Date(2000));
  storage.writeFile('Documents/Ch2.csv', 'fox, hen, owl', new Date(3000));
  storage.writeFile('Documents/ébauche.js', 'fox hen', new Date(1000));
  const engine = await openTestEngine(storage);
  await runJobToCompletion(engine.indexer, 'update');
  return { engine, storage, resultSet: await engine.searchEngine.runSearch(buildQuery('fox')) };
}

describe('sorting', () => {
  test.each([
    { key: 'relevance', expectedNames: ['Ch2.csv', 'ébauche.js', 'ch10.txt'] },
    { key: 'name', expectedNames: ['Ch2.csv', 'ch10.txt', 'ébauche.js'] },
    { key: 'modified', expectedNames: ['ébauche.js', 'ch10.txt', 'Ch2.csv'] },
    { key: 'size', expectedNames: ['ch10.txt', 'ébauche.js', 'Ch2.csv'] },
    { key: 'type', expectedNames: ['Ch2.csv', 'ébauche.js', 'ch10.txt'] },
  ] as const)('results sort by $key in both directions', async ({ key, expectedNames }) => {
    const { resultSet } = await searchThreeFiles();

    const ascendingNames = await readNames(resultSet, { sort: { key, direction: 'ascending' } });
    const descendingNames = await readNames(resultSet, { sort: { key, direction: 'descending' } });

    expect(ascendingNames).toEqual(expectedNames);
    expect(descendingNames.reverse()).toEqual(expectedNames);
  });
});

describe('filtering', () => {
  test.each([
    { filter: { fileTypes: ['excel', 'code'] }, expectedNames: ['Ch2.csv', 'ébauche.js'] },
    { filter: { minModifiedAtMs: 2000, maxModifiedAtMs: 2000 }, expectedNames: ['ch10.txt'] },
    { filter: { minSizeBytes: 7, maxSizeBytes: 7 }, expectedNames: ['ébauche.js'] },
  ] as const)('$filter keeps $expectedNames', async ({ filter, expectedNames }) => {
    const { resultSet } = await searchThreeFiles();

    const files = await resultSet.listFiles({ ...EMPTY_FILTER, ...filter });

    expect(files.map((file) => file.name)).toEqual(expectedNames);
  });

  test('a directory does not include a sibling with a longer name', async () => {
    const { resultSet, storage } = await searchThreeFiles();
    const filter = { ...EMPTY_FILTER, directoryPrefix: storage.resolvePath('Doc') };

    expect(await readNames(resultSet, { filter })).toEqual(['ch10.txt']);
  });

  test('counts per type ignore only the type filter', async () => {
    const { resultSet } = await searchThreeFiles();

    const counts = await resultSet.countResults({
      ...EMPTY_FILTER,
      fileTypes: ['code'],
      minSizeBytes: 4,
    });

    expect(counts).toEqual({
      totalCount: 1,
      unfilteredCount: 3,
      countsByFileType: { code: 1, excel: 1 },
    });
  });
});

describe('search within results', () => {
  test.each([
    { query: buildQuery('hen') },
    { query: buildQuery('NOT owl', { syntax: 'logical' }) },
    { query: buildQuery('h.n', { syntax: 'regex' }) },
  ])('$query.text sees only the filtered results of its parent', async ({ query }) => {
    const { engine, resultSet } = await searchThreeFiles();
    const parent = { resultSet, filter: { ...EMPTY_FILTER, fileTypes: ['code' as const] } };

    expect(await readNames(await engine.searchEngine.runSearch(query, { parent }))).toEqual([
      'ébauche.js',
    ]);
  });

  test('releasing the parent keeps its child', async () => {
    const { engine, resultSet } = await searchThreeFiles();
    const parent = { resultSet, filter: EMPTY_FILTER };
    const child = await engine.searchEngine.runSearch(buildQuery('owl'), { parent });

    await resultSet.release();

    expect([await readNames(resultSet), await readNames(child)]).toEqual([[], ['Ch2.csv']]);
  });
});

describe('a changing index', () => {
  test('pages of 50 stay stable while files are added and deleted', async () => {
    const names = Array.from({ length: 130 }, (_name, index) => `${100 + index}.txt`);
    const { engine, storage } = await createIndexedEngine(
      Object.fromEntries(names.map((name) => [name, 'fox'])),
    );
    const resultSet = await engine.searchEngine.runSearch(buildQuery('fox'));

    storage.writeFile('fox.txt', 'fox');
    rmSync(storage.resolvePath('160.txt'));
    await runJobToCompletion(engine.indexer, 'update');

    const pages = await Promise.all(
      [1, 2, 3, 4].map((pageNumber) => readNames(resultSet, {}, pageNumber)),
    );
    expect(pages).toEqual([names.slice(0, 50), names.slice(50, 100), names.slice(100), []]);
  });

  test('a result whose file was indexed again has a snippet of the new text', async () => {
    const { engine, storage, resultSet } = await searchThreeFiles();

    await engine.indexer.applyFileChange({
      kind: 'modified',
      path: storage.writeFile('Doc/ch10.txt', 'new fox'),
    });

    const [item] = await resultSet.getPage(DEFAULT_VIEW, 1);
    expect(item).toMatchObject({ snippet: { text: 'new fox' }, hitCount: null });
  });

  test('syncing drops a deleted file', async () => {
    const { engine, storage, resultSet } = await searchThreeFiles();
    await engine.indexer.applyFileChange({
      kind: 'deleted',
      path: storage.resolvePath('Doc/ch10.txt'),
    });

    await resultSet.syncWithIndex();

    expect(await readNames(resultSet)).toEqual(['ébauche.js', 'Ch2.csv']);
  });

  test('syncing follows a moved file', async () => {
    const { engine, storage, resultSet } = await searchThreeFiles();
    const sourcePath = storage.resolvePath('Doc/ch10.txt');
    const targetPath = storage.resolvePath('Documents/ch10.txt');
    renameSync(sourcePath, targetPath);
    await engine.indexer.applyFileChange({ kind: 'moved', sourcePath, targetPath });

    await resultSet.syncWithIndex();

    expect((await resultSet.getPage(DEFAULT_VIEW, 1))[0]?.path).toBe(targetPath);
  });
});
