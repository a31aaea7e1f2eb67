import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { rmSync } from 'node:fs';

import { findResult, pressButton, searchFor } from '../support/appSteps';
import { SD_CARD } from '../support/createTestStorage';
import {
  chooseFileAction,
  openDirectories,
  openExplorer,
  selectAllFiles,
} from '../support/explorerSteps';
import { launchApp, pressSystemBack } from '../support/launchApp';
import { readFileTree } from '../support/readFileTree';
import { chooseViewerAction, openResult } from '../support/viewerSteps';
import { waitUntil } from '../support/waitUntil';

const FILES = { 'a.txt': 'apple', 'b.txt': 'banana' };
const ARCHIVED_FILES = { 'Archive/a.txt': 'old apple', 'Archive/b.txt': 'old banana' };

test('a moved result is in the target directory, and the next search finds it there', async () => {
  const { storage } = await launchApp({
    files: { 'Inbox/budget.txt': 'quarterly totals', 'Archive/old.txt': 'old' },
  });
  await searchFor('quarterly');
  await userEvent.longPress(await findResult('budget.txt'));

  await pressButton('Move');
  await openDirectories('Archive');
  await pressButton('Move here');
  await screen.findByText('Moved 1 file to Archive');
  await searchFor('totals');

  expect(readFileTree(storage)).toEqual({
    'Archive/budget.txt': 'quarterly totals',
    'Archive/old.txt': 'old',
  });
  await waitFor(() => expect(screen.getByTestId('highlight')).toHaveTextContent('totals'));
  expect(await findResult('budget.txt')).toHaveTextContent(/Archive/);
});

test('opening a result that was deleted outside the app says so and removes its row', async () => {
  const { storage } = await launchApp({ files: { 'a.txt': 'apple', 'b.txt': 'apple' } });
  await searchFor('apple');
  const staleRow = await findResult('a.txt');
  rmSync(storage.resolvePath('a.txt'));

  await userEvent.press(staleRow);

  expect(await screen.findByText('File no longer exists')).toBeOnTheScreen();
  await screen.findByText('1 file');
  expect(screen.queryByText('a.txt')).toBeNull();
});

test('a result on a removed SD card is reported as unreachable and keeps its row', async () => {
  const { storage } = await launchApp({
    files: { [`${SD_CARD}/a.txt`]: 'apple' },
    getSettings: ({ sdCardPath }) => ({ rootPaths: [sdCardPath] }),
  });
  await searchFor('apple');
  await userEvent.longPress(await findResult('a.txt'));
  rmSync(storage.sdCardPath, { recursive: true });

  await pressButton('Delete');

  await screen.findByText(/can’t be reached/);
  expect(await findResult('a.txt')).toBeOnTheScreen();
});

test('Select all reaches the results beyond the first page', async () => {
  const matchingFiles = Object.fromEntries(
    Array.from({ length: 60 }, (_, fileIndex) => [`draft ${fileIndex}.txt`, 'apple']),
  );
  const { storage } = await launchApp({ files: { ...matchingFiles, 'b.txt': 'banana' } });
  await searchFor('apple');
  await selectAllFiles('draft 0.txt');

  await pressButton('Delete');
  await pressButton('Delete 60 files');

  await screen.findByText('Deleted 60 files');
  expect(readFileTree(storage)).toEqual({ 'b.txt': 'banana' });
});

test('Delete asks with a count, and then removes the files and their rows', async () => {
  const { storage } = await launchApp({ files: FILES });
  await openExplorer();
  await selectAllFiles('a.txt');

  await pressButton('Delete');
  await screen.findByText('Delete 2 files?');
  await pressButton('Delete 2 files');

  expect(await screen.findByText('This folder is empty')).toBeOnTheScreen();
  expect(readFileTree(storage)).toEqual({});
});

test('cancelling the confirmation keeps the files and the selection', async () => {
  const { storage } = await launchApp({ files: FILES });
  await openExplorer();
  await selectAllFiles('a.txt');

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
  expect(readFileTree(storage)).toEqual(FILES);
});

test('system Back in the directory picker keeps the selection', async () => {
  await launchApp({ files: FILES });
  await openExplorer();
  await selectAllFiles('a.txt');
  await pressButton('Move');
  await screen.findByText('Move 2 files to…');

  await pressSystemBack();

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

test('one decision resolves all conflicts with “Do the same for the rest”', async () => {
  const { storage } = await launchApp({ files: { ...FILES, ...ARCHIVED_FILES } });
  await openExplorer();
  await selectAllFiles('a.txt');
  await pressButton('Move');
  await screen.findByText('Move 2 files to…');
  await openDirectories('Archive');
  await pressButton('Move here');

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Do the same for the rest' }));
  await pressButton('Keep both');

  await screen.findByText('Moved 2 files to Archive');
  expect(readFileTree(storage)).toEqual({
    ...ARCHIVED_FILES,
    'Archive/a (1).txt': 'apple',
    'Archive/b (1).txt': 'banana',
  });
});

test('a copy into the file’s own directory does not offer Replace', async () => {
  await launchApp({ files: FILES });
  await openExplorer();

  await chooseFileAction('a.txt', 'Copy');
  await pressButton('Copy here');

  await screen.findByText('Keep both saves the new one as a (1).txt.');
  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
});

test('the summary of a batch names the file that failed and the cause', async () => {
  const { storage } = await launchApp({ files: FILES });
  await openExplorer();
  await selectAllFiles('a.txt');
  rmSync(storage.resolvePath('a.txt'));

  await pressButton('Delete');
  await pressButton('Delete 2 files');

  expect(await screen.findByLabelText('Couldn’t delete 1 file')).toHaveTextContent(
    /Deleted 1 of 2 files.*a\.txtFile no longer exists/,
  );
});

test('Stop ends a long batch after the current file', async () => {
  let isStopPressed = false;
  const { storage } = await launchApp({
    files: FILES,
    overrideServices: ({ fileSystem }) => ({
      fileSystem: {
        ...fileSystem,
        deleteFile: (path) =>
          waitUntil(() => isStopPressed).then(() => fileSystem.deleteFile(path)),
      },
    }),
  });
  await openExplorer();
  await selectAllFiles('a.txt');
  await pressButton('Delete');
  await pressButton('Delete 2 files');

  await pressButton('Stop');
  isStopPressed = true;

  await screen.findByText('Stopped. Deleted 1 of 2 files');
  expect(readFileTree(storage)).toEqual({ 'b.txt': 'banana' });
});

test('Share passes the selected files that still exist', async () => {
  const { storage, phone } = await launchApp({ files: { ...FILES, 'c.txt': 'cherry' } });
  await openExplorer();
  await selectAllFiles('a.txt');
  rmSync(storage.resolvePath('b.txt'));

  await pressButton('Share');

  await waitFor(() =>
    expect(phone.shareClient.store.getState().requests).toEqual([
      { action: 'share', paths: ['a.txt', 'c.txt'].map(storage.resolvePath) },
    ]),
  );
});

test('a second press while Share is preparing opens no second share sheet', async () => {
  const shareFiles = jest.fn(() => new Promise<void>(() => undefined));
  await launchApp({
    files: FILES,
    overrideServices: ({ shareClient }) => ({ shareClient: { ...shareClient, shareFiles } }),
  });
  await openExplorer();
  await selectAllFiles('a.txt');

  await pressButton('Share');
  await pressButton('Share');

  expect(shareFiles).toHaveBeenCalledTimes(1);
});

test('Open externally says when no app can open the file', async () => {
  const { phone } = await launchApp({ files: FILES });
  phone.shareClient.store.setState({ errorCode: 'no-handler' });
  await openExplorer();

  await chooseFileAction('a.txt', 'Open externally');

  expect(await screen.findByText('No app on this phone can open this file')).toBeOnTheScreen();
});

test('an action is blocked once access has been revoked', async () => {
  const { phone } = await launchApp({ files: FILES });
  await openExplorer();
  await screen.findByText('a.txt');
  await act(() => phone.device.store.setState({ isAccessGranted: false }));

  await chooseFileAction('a.txt', 'Share');

  await screen.findAllByText('File access is off');
  expect(phone.shareClient.store.getState().requests).toEqual([]);
});

describe('in the Viewer', () => {
  const files = { 'Inbox/lease.txt': 'deposit', 'Archive/old.txt': 'old' };

  test('Show in folder opens the Explorer at the file', async () => {
    await launchApp({ files });
    await openResult('deposit', 'lease.txt');

    await chooseViewerAction('Show in folder');

    expect(await screen.findByRole('button', { name: 'Actions for lease.txt' })).toBeOnTheScreen();
  });

  test('a file that has just been moved is shared from its new path', async () => {
    const { storage, phone } = await launchApp({ files });
    await openExplorer('Inbox');
    await userEvent.press(await screen.findByText('lease.txt'));
    await chooseViewerAction('Move');
    await openDirectories('Archive');
    await pressButton('Move here');
    await screen.findByText('Moved 1 file to Archive');

    await pressButton('Share');

    await waitFor(() =>
      expect(phone.shareClient.store.getState().requests).toEqual([
        { action: 'share', paths: [storage.resolvePath('Archive/lease.txt')] },
      ]),
    );
  });
});
