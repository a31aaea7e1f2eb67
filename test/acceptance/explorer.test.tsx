import { act, screen, userEvent } from '@testing-library/react-native';
import { existsSync, rmSync } from 'node:fs';

import type { DirectoryListing } from '../../src/ports/FileSystem';
import { openTab, pressButton } from '../support/appSteps';
import { SD_CARD } from '../support/createTestStorage';
import { openExplorer } from '../support/explorerSteps';
import { launchApp, pressSystemBack, type TestApp } from '../support/launchApp';

/** The app sees `listing` as the content of the directory `Special`. */
function launchWithListing(listing: DirectoryListing): Promise<TestApp> {
  return launchApp({
    files: { 'Special/a.txt': 'apple' },
    getSettings: ({ resolvePath }) => ({ excludedPaths: [resolvePath('Special')] }),
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        listDirectories: (paths) =>
          paths[0]?.endsWith('/Special')
            ? Promise.resolve([listing])
            : fileSystem.listDirectories(paths),
      },
    }),
  });
}

test('the breadcrumb opens an ancestor', async () => {
  await launchApp({ files: { 'top.txt': '', 'Documents/Home/lease.txt': '' } });
  await openExplorer('Documents', 'Home');

  await pressButton('Internal storage');

  expect(await screen.findByText('top.txt')).toBeOnTheScreen();
});

test('system Back ends a selection before it opens the parent directory', async () => {
  await launchApp({ files: { 'top.txt': '', 'Documents/lease.txt': '' } });
  await openExplorer('Documents');
  await userEvent.longPress(await screen.findByText('lease.txt'));
  expect(screen.queryByRole('tab', { name: 'Explorer' })).toBeNull();

  await pressSystemBack();
  expect(screen.getByRole('tab', { name: 'Explorer' })).toBeOnTheScreen();
  expect(screen.getByText('lease.txt')).toBeOnTheScreen();

  await pressSystemBack();
  expect(await screen.findByText('top.txt')).toBeOnTheScreen();
});

test('returning to the tab lists a file that another app has added', async () => {
  const { storage } = await launchApp({ files: { 'a.txt': '' } });
  await openExplorer();
  await screen.findByText('a.txt');
  await openTab('History');
  storage.writeFile('b.txt', '');

  await openExplorer();

  expect(await screen.findByText('b.txt')).toBeOnTheScreen();
});

test('removing the SD card that is being browsed returns to internal storage', async () => {
  const app = await launchApp({ files: { 'top.txt': '', [`${SD_CARD}/Books/novel.txt`]: '' } });
  await openExplorer('SD card', 'Books');
  await screen.findByText('novel.txt');

  rmSync(app.storage.sdCardPath, { recursive: true });
  await act(() => app.phone.changeDeviceInBackground({}));

  expect(await screen.findByText('top.txt')).toBeOnTheScreen();
});

test.each([
  { listing: { kind: 'listed', entries: [] }, expectedTitle: 'This folder is empty' },
  {
    listing: { kind: 'failed', errorCode: 'permission-denied' },
    expectedTitle: 'This folder is private',
  },
  { listing: { kind: 'failed', errorCode: 'not-found' }, expectedTitle: 'This folder is gone' },
] as const)(
  'a directory without entries says “$expectedTitle”',
  async ({ listing, expectedTitle }) => {
    await launchWithListing(listing);

    await openExplorer('Special');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('a directory of 10,000 entries renders only its first rows', async () => {
  const entries = Array.from({ length: 10_000 }, (_, entryIndex) => ({
    name: `photo ${10_000 - entryIndex}.jpg`,
    kind: 'file' as const,
    sizeBytes: 1,
    modifiedAtMs: 0,
  }));
  await launchWithListing({ kind: 'listed', entries });

  await openExplorer('Special');

  await screen.findByText('photo 2.jpg');
  expect(screen.getAllByText(/^photo/).length).toBeLessThan(50);
});

test('rows say what search does not read', async () => {
  await launchApp({
    files: { 'DCIM/a.jpg': 'photo', 'damaged.docx': 'not a document' },
    getSettings: ({ resolvePath }) => ({ excludedPaths: [resolvePath('DCIM')] }),
  });

  await openExplorer();

  expect(await screen.findByText('1 item · Excluded from search')).toBeOnTheScreen();
  expect(await screen.findByText('14 B · Searchable by name only')).toBeOnTheScreen();
});

test('a new directory is created once its name is free', async () => {
  const { storage } = await launchApp({ files: { 'Taxes/a.txt': '' } });
  await openExplorer();
  await pressButton('New folder');

  await userEvent.type(screen.getByLabelText('Folder name'), 'taxes', { submitEditing: true });
  await screen.findByText('That name is taken. Choose another one');
  await userEvent.type(screen.getByLabelText('Folder name'), ' 2027');
  await pressButton('Create');

  expect(await screen.findByText('taxes 2027')).toBeOnTheScreen();
  expect(existsSync(storage.resolvePath('taxes 2027'))).toBe(true);
});

test('the banner restores access, and then the files are listed', async () => {
  await launchApp({ files: { 'a.txt': '' }, device: { isAccessGranted: false } });
  await openExplorer();
  await screen.findByText('Turn on file access to browse them here.');

  await pressButton('Turn on');

  expect(await screen.findByText('a.txt')).toBeOnTheScreen();
});
