import { screen } from '@testing-library/react-native';

import { buildEncryptedOfficeFile } from '../documents/buildOleFile';
import { openTab, pressButton, pressCheckbox, scrollToRow } from '../support/appSteps';
import { buildNumberedFiles } from '../support/buildNumberedFiles';
import { chooseFileAction } from '../support/explorerSteps';
import { launchApp } from '../support/launchApp';
import type { LaunchOptions } from '../support/prepareAppData';

const BINARY_CONTENT = '\0\x01\0\0\x02'.repeat(100);
const FILES = { 'pay.xlsx': buildEncryptedOfficeFile(), 'dump.txt': BINARY_CONTENT };

async function openSkippedFiles(options: LaunchOptions): Promise<void> {
  await launchApp(options);
  await openTab('Settings');
  await pressButton(/^Skipped files/);
}

test('a reason’s chip lists only the files skipped for that reason', async () => {
  await openSkippedFiles({ files: FILES });
  await screen.findByText('dump.txt');

  await pressCheckbox('Password locked 1');

  expect(await screen.findByLabelText(/^pay\.xlsx, Locked with a password/)).toBeOnTheScreen();
  expect(screen.queryByText('dump.txt')).toBeNull();
});

test('deleting the last file of the selected reason returns to all skipped files', async () => {
  await openSkippedFiles({ files: FILES });
  await pressCheckbox('Password locked 1');

  await chooseFileAction('pay.xlsx', 'Delete');
  await pressButton(/^Delete/);

  expect(await screen.findByRole('checkbox', { name: 'All 1' })).toBeChecked();
  expect(await screen.findByText('dump.txt')).toBeOnTheScreen();
});

test('scrolling loads the files after the first 50', async () => {
  await openSkippedFiles({
    files: buildNumberedFiles(50, BINARY_CONTENT),
    getSettings({ writeFile }) {
      writeFile('oldest.txt', BINARY_CONTENT, new Date('2020-01-01'));
      return {};
    },
  });
  await screen.findAllByText(/^note-/);

  await scrollToRow('skipped-file-list', 43);

  expect(await screen.findByText('oldest.txt')).toBeOnTheScreen();
});

test('a file of an unsupported type is not listed as skipped', async () => {
  await openSkippedFiles({ files: { 'photo.jpg': BINARY_CONTENT } });

  expect(await screen.findByText('Nothing was skipped')).toBeOnTheScreen();
});
