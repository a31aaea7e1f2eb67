import { createTestSearchSession } from '../../../../test/support/createTestSearchSession';
import { waitUntil } from '../../../../test/support/waitUntil';

const FILES = { 'a.txt': 'apple', 'b.txt': 'banana' };

test('a search that completes after a later one is discarded and released', async () => {
  const { session, searchEngine, searchFor, listNames } = await createTestSearchSession(FILES);
  const slowQuery = { ...session.store.getState().query, text: 'apple' };
  const slowResultSet = await searchEngine.runSearch(slowQuery);
  const release = jest.spyOn(slowResultSet, 'release');
  let completeSlowSearch: () => void = () => undefined;
  jest.spyOn(searchEngine, 'runSearch').mockReturnValueOnce(
    new Promise((resolve) => {
      completeSlowSearch = () => resolve(slowResultSet);
    }),
  );

  session.submitQuery(slowQuery);
  await searchFor('banana');
  completeSlowSearch();

  await waitUntil(() => release.mock.calls.length > 0);
  expect(listNames()).toEqual(['b.txt']);
});

test('Stop aborts the running search and reports no failure', async () => {
  const { session, searchEngine, getState, recordedErrors } = await createTestSearchSession(FILES);
  const runSearch = jest.spyOn(searchEngine, 'runSearch');
  session.submitQuery({ text: 'apple' });

  session.stopSearch();

  await expect(runSearch.mock.results[0]?.value).rejects.toMatchObject({ name: 'AbortError' });
  await session.syncResults();
  expect(getState()).toMatchObject({ phase: 'stopped', resultStack: [] });
  expect(recordedErrors).toEqual([]);
});

test('an unexpected failure is recorded and becomes the failed phase', async () => {
  const { searchEngine, searchFor, getState, recordedErrors } =
    await createTestSearchSession(FILES);
  const error = new Error('Injected failure');
  jest.spyOn(searchEngine, 'runSearch').mockRejectedValueOnce(error);

  await searchFor('apple');

  expect(getState().phase).toBe('failed');
  expect(recordedErrors).toEqual([error]);
});
