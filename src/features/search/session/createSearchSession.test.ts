import { createTestSearchSession } from '../../../../test/support/createTestSearchSession';
import { waitUntil } from '../../../../test/support/waitUntil';
import { EMPTY_FILTER, type ResultFilter } from '../../../engine/search/ResultView';
import { findBackIndex } from './SearchState';

const FILES = { 'a.txt': 'Apple pie', 'b.txt': 'apple cider', 'c.py': 'apple pie', 'd.txt': 'pie' };
const TEXT_FILTER: ResultFilter = { ...EMPTY_FILTER, fileTypes: ['text'] };

describe('submitting', () => {
  test('a blank query changes nothing', async () => {
    const { session, searchFor, getState } = await createTestSearchSession(FILES);
    await searchFor('cider');
    const expectedState = getState();

    session.submitQuery({ text: '  ' });

    expect(getState()).toBe(expectedState);
  });

  test('editing an invalid query removes its error', async () => {
    const { session, searchFor, getState } = await createTestSearchSession(FILES);
    await searchFor('apple AND', { syntax: 'logical' });
    expect(getState().queryError?.code).toBe('missing-operand');

    session.editQuery({ text: 'apple AND p' });

    expect(getState().queryError).toBeNull();
  });

  test('a pattern keeps its outer spaces', async () => {
    const { searchFor, listNames } = await createTestSearchSession(FILES);

    await searchFor(' pie', { syntax: 'regex' });

    expect(listNames().sort()).toEqual(['a.txt', 'c.py']);
  });

  test('the history gets a valid query with its options, and no invalid one', async () => {
    const { session, searchFor, runtime } = await createTestSearchSession(FILES);
    session.setMode('brief');

    await searchFor('apple AND', { syntax: 'logical' });
    await searchFor(' Apple pie ', { syntax: 'proximity', caseSensitive: true, maxTokenGap: 2 });

    await waitUntil(() => runtime.searchHistory.store.getState().length > 0);
    expect(runtime.searchHistory.store.getState()).toMatchObject([
      {
        mode: 'brief',
        query: { text: 'Apple pie', syntax: 'proximity', caseSensitive: true, maxTokenGap: 2 },
      },
    ]);
  });

  test('a new text starts without the previous filter', async () => {
    const { session, searchFor, listNames } = await createTestSearchSession(FILES);
    await searchFor('apple');
    await session.changeView({ filter: TEXT_FILTER });

    await searchFor('pie');

    expect(listNames()).toContain('c.py');
  });
});

describe('changing an option', () => {
  test('searches again with the same filter', async () => {
    const { session, searchFor, waitForSearch, listNames } = await createTestSearchSession(FILES);
    await searchFor('apple');
    await session.changeView({ filter: TEXT_FILTER });

    session.changeOptions({ caseSensitive: true });
    await waitForSearch();

    expect(listNames()).toEqual(['b.txt']);
  });

  test('does not search for text that is still being typed', async () => {
    const { session, getState } = await createTestSearchSession(FILES);
    session.editQuery({ text: 'app' });

    session.changeOptions({ syntax: 'regex' });

    expect(getState()).toMatchObject({ phase: 'editing', query: { syntax: 'regex' } });
  });
});

describe('search in results', () => {
  test('covers only the results that pass the filter', async () => {
    const { session, searchFor, listNames } = await createTestSearchSession(FILES);
    await searchFor('apple');
    await session.changeView({ filter: TEXT_FILTER });

    session.narrowScope();
    await searchFor('pie');

    expect(listNames()).toEqual(['a.txt']);
  });

  test('a second query replaces the first within the same scope', async () => {
    const { session, searchFor, listNames, listOpenQueries } = await createTestSearchSession(FILES);
    await searchFor('apple');
    session.narrowScope();
    await searchFor('pie');

    await searchFor('cider');

    expect(listNames()).toEqual(['b.txt']);
    expect(listOpenQueries()).toEqual(['apple', 'cider']);
  });

  test('returning to a parent restores its query and releases the sets after it', async () => {
    const { session, searchFor, getState, listOpenQueries } = await createTestSearchSession(FILES);
    await searchFor('apple');
    session.narrowScope();
    await searchFor('p.e', { syntax: 'regex' });

    session.returnToResults(0);

    expect(getState()).toMatchObject({ scopeDepth: 0, query: { text: 'apple', syntax: 'simple' } });
    expect(listOpenQueries()).toEqual(['apple']);
  });

  test('Back ends an edit before it leaves the scope', async () => {
    const { session, searchFor, getState } = await createTestSearchSession(FILES);
    await searchFor('apple');
    session.narrowScope();
    await searchFor('pie');
    expect(findBackIndex(getState())).toBe(0);

    session.editQuery({ text: 'pi' });

    expect(findBackIndex(getState())).toBe(1);
  });
});

test('clearing the field releases its results', async () => {
  const { session, searchFor, listOpenQueries } = await createTestSearchSession(FILES);
  await searchFor('apple');

  session.clearQuery();

  expect(listOpenQueries()).toEqual([]);
});
