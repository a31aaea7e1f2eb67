import { openTestUserData } from '../../test/support/openTestUserData';
import { createSearchHistory, type HistoryEntry } from './createSearchHistory';

function buildEntry(text: string, overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    query: { text, syntax: 'simple', caseSensitive: false, maxTokenGap: 5 },
    mode: 'full',
    searchedAtMs: 0,
    ...overrides,
  };
}

async function createHistory(entries: readonly HistoryEntry[]) {
  const history = createSearchHistory(await openTestUserData());
  for (const entry of entries) {
    await history.addEntry(entry);
  }
  return { history, listTexts: () => history.store.getState().map(({ query }) => query.text) };
}

test('a repeated query moves to the top with its new options', async () => {
  const { history } = await createHistory([buildEntry('rent'), buildEntry('lease')]);

  await history.addEntry(buildEntry('rent', { mode: 'brief' }));

  expect(history.store.getState()).toEqual([
    buildEntry('rent', { mode: 'brief' }),
    buildEntry('lease'),
  ]);
});

test('the 101st query evicts the oldest', async () => {
  const texts = Array.from({ length: 101 }, (_, index) => `query ${index}`);

  const { listTexts } = await createHistory(texts.map((text) => buildEntry(text)));

  expect(listTexts()).toEqual(texts.slice(1).reverse());
});

test('a restored entry returns to its former index', async () => {
  const removedEntry = buildEntry('second', { searchedAtMs: 2 });
  const { history, listTexts } = await createHistory([
    buildEntry('first', { searchedAtMs: 1 }),
    removedEntry,
    buildEntry('third', { searchedAtMs: 3 }),
  ]);
  await history.removeEntry(removedEntry);

  await history.restoreEntries([removedEntry]);

  expect(listTexts()).toEqual(['third', 'second', 'first']);
});

test('an invalid entry is dropped and the others are kept', async () => {
  const { listTexts } = await createHistory([buildEntry('rent'), buildEntry('')]);

  expect(listTexts()).toEqual(['rent']);
});
