import { buildHistoryEntry } from '../../test/support/buildHistoryEntry';
import { openTestUserData } from '../../test/support/openTestUserData';
import { createSearchHistory, type HistoryEntry } from './createSearchHistory';

async function createHistory(entries: readonly HistoryEntry[]) {
  const history = createSearchHistory(await openTestUserData());
  for (const entry of entries) {
    await history.addEntry(entry);
  }
  return { history, listTexts: () => history.store.getState().map(({ query }) => query.text) };
}

test('a repeated query moves to the top with its new options', async () => {
  const { history } = await createHistory([buildHistoryEntry('rent'), buildHistoryEntry('lease')]);

  await history.addEntry(buildHistoryEntry('rent', { mode: 'brief' }));

  expect(history.store.getState()).toEqual([
    buildHistoryEntry('rent', { mode: 'brief' }),
    buildHistoryEntry('lease'),
  ]);
});

test('the 101st query evicts the oldest', async () => {
  const texts = Array.from({ length: 101 }, (_, index) => `query ${index}`);

  const { listTexts } = await createHistory(texts.map((text) => buildHistoryEntry(text)));

  expect(listTexts()).toEqual(texts.slice(1).reverse());
});

test('a restored entry returns to its former index', async () => {
  const removedEntry = buildHistoryEntry('second', { searchedAtMs: 2 });
  const { history, listTexts } = await createHistory([
    buildHistoryEntry('first', { searchedAtMs: 1 }),
    removedEntry,
    buildHistoryEntry('third', { searchedAtMs: 3 }),
  ]);
  await history.removeEntry(removedEntry);

  await history.restoreEntries([removedEntry]);

  expect(listTexts()).toEqual(['third', 'second', 'first']);
});

test('an invalid entry is dropped and the others are kept', async () => {
  const { listTexts } = await createHistory([buildHistoryEntry('rent'), buildHistoryEntry('')]);

  expect(listTexts()).toEqual(['rent']);
});
