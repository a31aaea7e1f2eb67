import { fireEvent, screen } from '@testing-library/react-native';

import type { HistoryEntry } from '../../src/user-data/createSearchHistory';
import { openTab, pressButton } from '../support/appSteps';
import { buildHistoryEntry } from '../support/buildHistoryEntry';
import { launchApp } from '../support/launchApp';
import { expectResults } from '../support/searchSteps';

async function openHistory(entries: readonly HistoryEntry[]): Promise<void> {
  await launchApp({
    files: { 'upper.txt': 'INV-2041', 'lower.txt': 'inv-2042' },
    device: { fixedTimeMs: Date.parse('2030-03-08T12:00') },
    prepareData: ({ searchHistory }) => searchHistory.restoreEntries(entries),
  });
  await openTab('History');
}

test('entries are grouped by local day', async () => {
  const times = ['2030-03-08T00:00', '2030-03-07T23:59', '2030-03-07T08:00', '2030-03-05T10:00'];

  await openHistory(
    times.map((time) => buildHistoryEntry(time, { searchedAtMs: Date.parse(time) })),
  );

  const headings = screen.getAllByRole('heading').flatMap((heading) => heading.children);
  expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Tuesday, Mar 5']);
});

test('tapping an entry runs it with all of its options', async () => {
  await openHistory([
    buildHistoryEntry('INV-\\d+', { syntax: 'grep', caseSensitive: true, mode: 'brief' }),
  ]);

  await pressButton(/Grep · Brief · Match case/);

  await expectResults(['upper.txt']);
  expect(screen.getByRole('button', { name: 'How to search: Grep' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Brief' })).toBeChecked();
});

test('the accessibility action deletes an entry', async () => {
  await openHistory([buildHistoryEntry('lentil soup')]);

  await fireEvent(screen.getByRole('button', { name: /lentil soup/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  expect(await screen.findByText('No searches yet')).toBeOnTheScreen();
});

test('Undo restores the entries after Clear all', async () => {
  await openHistory([buildHistoryEntry('lentil soup'), buildHistoryEntry('boiler')]);
  await pressButton('Clear all');
  await screen.findByText('No searches yet');

  await pressButton('Undo');

  expect(await screen.findAllByText('Simple · Full')).toHaveLength(2);
});
