import { buildNumberedFiles } from '../../../../test/support/buildNumberedFiles';
import { createTestSearchSession } from '../../../../test/support/createTestSearchSession';

const FILES = buildNumberedFiles(60, 'apple');

test('overlapping page requests add each result once', async () => {
  const { session, searchFor, listNames } = await createTestSearchSession(FILES);
  await searchFor('apple');
  expect(listNames()).toHaveLength(50);

  await Promise.all([session.loadNextPage(), session.loadNextPage()]);

  expect(listNames()).toEqual(Object.keys(FILES));
});

test('a sort covers the results that are not loaded', async () => {
  const { session, searchFor, listNames } = await createTestSearchSession(FILES);
  await searchFor('apple');

  await session.changeView({ sort: { key: 'name', direction: 'descending' } });

  expect(listNames()[0]).toBe('note-060.txt');
});

test('a page that failed to load can be requested again', async () => {
  const { session, searchFor, getResults, listNames } = await createTestSearchSession(FILES);
  await searchFor('apple');
  jest.spyOn(getResults().resultSet, 'getPage').mockRejectedValueOnce(new Error('Injected'));
  await session.loadNextPage();
  expect(getResults().hasPageError).toBe(true);

  await session.loadNextPage();

  expect(getResults().hasPageError).toBe(false);
  expect(listNames()).toHaveLength(60);
});

test('a failed sync can be retried while the field is empty', async () => {
  const { session, searchFor, waitForSearch, getState, getResults } =
    await createTestSearchSession(FILES);
  await searchFor('apple');
  session.narrowScope();
  jest.spyOn(getResults().resultSet, 'syncWithIndex').mockRejectedValueOnce(new Error('Injected'));
  await session.syncResults();
  expect(getState().phase).toBe('failed');

  session.retrySearch();
  await waitForSearch();

  expect(getState()).toMatchObject({ phase: 'ready', scopeDepth: 1 });
});
