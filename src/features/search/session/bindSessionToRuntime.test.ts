import { renameSync, rmSync } from 'node:fs';

import { buildNumberedFiles } from '../../../../test/support/buildNumberedFiles';
import { createTestSearchSession } from '../../../../test/support/createTestSearchSession';
import type { FileTree } from '../../../../test/support/createTestStorage';
import { waitUntil } from '../../../../test/support/waitUntil';
import { DEFAULT_VIEW, EMPTY_FILTER, type ResultView } from '../../../engine/search/ResultView';

const CUSTOM_VIEW: ResultView = {
  sort: { key: 'name', direction: 'descending' },
  filter: { ...EMPTY_FILTER, fileTypes: ['text'] },
};

async function searchForApple(files: FileTree = { 'b.txt': 'apple pie', 'c.py': 'apple tart' }) {
  const fixture = await createTestSearchSession(files);
  await fixture.searchFor('apple');
  return { ...fixture, indexer: fixture.runtime.engine.indexer };
}

describe('after a file action', () => {
  test('a deleted file leaves the list, and the loaded pages stay', async () => {
    const { session, storage, indexer, listNames } = await searchForApple(
      buildNumberedFiles(60, 'apple'),
    );
    await session.loadNextPage();
    const path = storage.resolvePath('note-002.txt');

    rmSync(path);
    await indexer.applyFileChange({ kind: 'deleted', path });

    await waitUntil(() => !listNames().includes('note-002.txt'));
    expect(listNames()).toHaveLength(59);
  });

  test('a moved file has its new path, also in the parent results', async () => {
    const { session, storage, indexer, searchFor, listNames } = await searchForApple();
    session.narrowScope();
    await searchFor('pie');
    const sourcePath = storage.resolvePath('b.txt');
    const targetPath = storage.resolvePath('a.txt');

    renameSync(sourcePath, targetPath);
    await indexer.applyFileChange({ kind: 'moved', sourcePath, targetPath });
    await waitUntil(() => listNames().includes('a.txt'));
    session.returnToResults(0);

    expect(listNames()).toEqual(['a.txt', 'c.py']);
  });

  test('a copy is offered as a new result', async () => {
    const { storage, indexer, getState } = await searchForApple();
    const sourcePath = storage.resolvePath('b.txt');

    const targetPath = storage.writeFile('a.txt', 'apple pie');
    await indexer.applyFileChange({ kind: 'copied', sourcePath, targetPath });

    await waitUntil(() => getState().pendingChanges !== null);
    expect(getState().pendingChanges).toEqual({ addedCount: 1, removedCount: 0 });
  });
});

describe('after a job', () => {
  test('a new match is offered, and the list stays as it is', async () => {
    const { storage, updateIndex, getState, listNames } = await searchForApple();

    storage.writeFile('a.txt', 'apple');
    await updateIndex();

    await waitUntil(() => getState().pendingChanges !== null);
    expect(getState().pendingChanges).toEqual({ addedCount: 1, removedCount: 0 });
    expect(listNames()).toEqual(['b.txt', 'c.py']);
  });

  test('a new match is offered when the total is unchanged', async () => {
    const { storage, updateIndex, getState } = await searchForApple();

    storage.writeFile('a.txt', 'apple');
    storage.writeFile('b.txt', 'cherry pie');
    await updateIndex();

    await waitUntil(() => getState().pendingChanges !== null);
    expect(getState().pendingChanges).toEqual({ addedCount: 1, removedCount: 1 });
  });

  test('a new match fills an empty list at once', async () => {
    const { storage, updateIndex, listNames } = await searchForApple({ 'b.txt': 'cherry' });

    storage.writeFile('a.txt', 'apple');
    await updateIndex();

    await waitUntil(() => listNames().length > 0);
    expect(listNames()).toEqual(['a.txt']);
  });
});

describe('after a downgrade', () => {
  test('Standard leaves search in results, and keeps the sort and the filter', async () => {
    const { session, phone, searchFor, getState, getResults } = await searchForApple();
    await session.changeView(CUSTOM_VIEW);
    session.narrowScope();
    await searchFor('pie');

    phone.setLevel('standard');

    await waitUntil(() => getState().scopeDepth === 0);
    expect(getState().query.text).toBe('apple');
    expect(getResults().view).toEqual(CUSTOM_VIEW);
  });

  test('Basic loses the sort and the filter', async () => {
    const { session, phone, getResults, listNames } = await searchForApple();
    await session.changeView(CUSTOM_VIEW);

    phone.setLevel('basic');

    await waitUntil(() => listNames().length === 2);
    expect(getResults().view).toEqual(DEFAULT_VIEW);
  });
});
