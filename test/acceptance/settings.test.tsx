import { renameSync } from 'node:fs';
import { join } from 'node:path';

import { screen, userEvent, within } from '@testing-library/react-native';

import { BYTES_PER_MB } from '../../src/engine/indexing/IndexSettings';
import {
  findResult,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  searchFor,
} from '../support/appSteps';
import { createCallInterceptor } from '../support/createCallInterceptor';
import type { TestStorage } from '../support/createTestStorage';
import { openDirectories } from '../support/explorerSteps';
import { launchApp } from '../support/launchApp';
import { expectResults } from '../support/searchSteps';
import { RECORD_INSERT_SQL } from '../support/sqlPatterns';

const FILES = { 'Work/plan.txt': 'apple', 'Diary/monday.html': '<p>apple</p>' };

/** Also waits for the update that every launch starts. */
async function openSettings(): Promise<void> {
  await openTab('Settings');
  await screen.findByRole('button', { name: 'Update now' });
}

async function searchFromSubpage(text: string): Promise<void> {
  await pressButton('Back');
  await screen.findByRole('button', { name: 'Update now' });
  await openTab('Search');
  await searchFor(text);
}

describe('index maintenance', () => {
  test('Update now finds a new file', async () => {
    const { storage } = await launchApp({ files: FILES });
    await openSettings();
    storage.writeFile('new.txt', 'quince');

    await pressButton('Update now');

    await screen.findByText('Index updated: 1 file read');
    await openTab('Search');
    await searchFor('quince');
    await expectResults(['new.txt']);
  });

  test('a confirmed Rebuild reads every file again', async () => {
    await launchApp({ files: FILES });
    await openSettings();
    await pressButton('Rebuild');
    const dialog = await screen.findByLabelText('Rebuild the index?');

    await userEvent.press(within(dialog).getByRole('button', { name: 'Rebuild' }));

    await screen.findByText('Ready to search');
    expect(screen.getByLabelText('Indexed: 2')).toBeOnTheScreen();
  });

  test('revoked access blocks indexing', async () => {
    await launchApp({ files: FILES, device: { isAccessGranted: false } });

    await openSettings();

    expect(screen.getByText('File access is off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Update now' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Rebuild' })).toBeDisabled();
  });
});

describe('exclusions', () => {
  async function excludeDiary(): Promise<void> {
    await pressButton(/^Excluded folders/);
    await pressButton('Exclude a folder');
    await openDirectories('Diary');
    await pressButton('Exclude folder');
  }

  test('an exclusion removes its files from the results', async () => {
    await launchApp({ files: FILES });
    await openSettings();

    await excludeDiary();

    await screen.findByText('Diary is now excluded');
    await searchFromSubpage('apple');
    await expectResults(['plan.txt']);
  });

  test('Undo makes the excluded files searchable again', async () => {
    await launchApp({ files: FILES });
    await openSettings();
    await excludeDiary();

    await pressButton('Undo');

    await screen.findByText(/^Nothing is excluded/);
    await pressButton('Back');
    await screen.findByText('2 files indexed');
    await openTab('Search');
    await searchFor('apple');
    expect(await findResult('monday.html')).toBeOnTheScreen();
  });

  test('a saved exclusion takes effect although the first write to the index fails', async () => {
    const { overrideServices, failNextCall } = createCallInterceptor();
    await launchApp({ files: FILES, overrideServices });
    await openSettings();
    failNextCall(/rules_fingerprint/, new Error('injected'));

    await excludeDiary();

    await screen.findByText(/^Saved, but search won’t change/);
    await searchFromSubpage('apple');
    await expectResults(['plan.txt']);
  });

  test('a failed save is reported and changes nothing', async () => {
    const { overrideServices, failNextCall } = createCallInterceptor();
    await launchApp({ files: FILES, overrideServices });
    await openSettings();
    failNextCall(RECORD_INSERT_SQL, new Error('injected'));

    await excludeDiary();

    await screen.findByText('That change wasn’t saved. Try again.');
    await searchFromSubpage('apple');
    await expectResults(['plan.txt', 'monday.html']);
  });
});

describe('roots', () => {
  function addSdCardRoot({ internalPath, sdCardPath, writeFile }: TestStorage) {
    writeFile(join(sdCardPath, 'card.txt'), 'apple');
    return { rootPaths: [internalPath, sdCardPath] };
  }

  test('removing a root after confirmation removes its files from the results', async () => {
    await launchApp({ files: FILES, getSettings: addSdCardRoot });
    await openSettings();
    await pressButton(/^Storage and folders/);

    await pressCheckbox(/^Internal storage/);
    await pressButton('Stop searching');

    await screen.findByText('Internal storage was removed from search');
    await searchFromSubpage('apple');
    await expectResults(['card.txt']);
  });

  test('the last root cannot be removed', async () => {
    await launchApp();
    await openSettings();
    await pressButton(/^Storage and folders/);

    await pressCheckbox(/^Internal storage/);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Choose another place/);
    expect(screen.getByRole('checkbox', { name: /^Internal storage/ })).toBeChecked();
  });

  test('an unmounted SD card stays listed and searchable', async () => {
    const { storage, relaunchApp } = await launchApp({ getSettings: addSdCardRoot });

    await relaunchApp(() => renameSync(storage.sdCardPath, `${storage.sdCardPath}-unmounted`));

    await openSettings();
    await pressButton(/^Storage and folders/);
    expect(await screen.findByText(/^Not connected/)).toBeOnTheScreen();
    await searchFromSubpage('apple');
    await expectResults(['card.txt']);
  });
});

test('a disabled file type is found by name only', async () => {
  await launchApp({ files: FILES });
  await openSettings();
  await pressButton(/^File types/);

  await pressCheckbox('HTML');

  await screen.findByText('HTML files are now found by name only');
  await searchFromSubpage('apple');
  await expectResults(['plan.txt']);
  await searchFor('monday');
  await expectResults(['monday.html']);
});

describe('the maximum file size', () => {
  async function enterCustomSize(text: string): Promise<void> {
    await pressButton(/^Maximum file size/);
    await pressRadio(/^Custom/);
    await userEvent.paste(screen.getByLabelText('Read files up to'), text);
    await pressButton('Save');
  }

  test('raising it indexes a file that was too large', async () => {
    const files = { 'large.html': `<!--${'x'.repeat(BYTES_PER_MB)}--><p>apple</p>` };
    await launchApp({ files, getSettings: () => ({ maxFileSizeMb: 1 }) });
    await openSettings();
    await screen.findByText('0 files indexed');

    await pressButton(/^Maximum file size/);
    await pressRadio('10 MB');

    expect(await screen.findByText('1 file indexed')).toBeOnTheScreen();
  });

  test('a custom size survives a relaunch', async () => {
    const { relaunchApp } = await launchApp();
    await openSettings();
    await enterCustomSize('75');
    await screen.findByRole('button', { name: /75 MB$/ });

    await relaunchApp();

    await openSettings();
    expect(screen.getByText('75 MB')).toBeOnTheScreen();
  });

  test('an invalid custom size names the valid range', async () => {
    await launchApp();
    await openSettings();

    await enterCustomSize('0');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 2000.');
  });

  test('a failed save keeps the typed size', async () => {
    const { overrideServices, failNextCall } = createCallInterceptor();
    await launchApp({ overrideServices });
    await openSettings();
    failNextCall(RECORD_INSERT_SQL, new Error('injected'));

    await enterCustomSize('75');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^That change wasn’t saved/);
    expect(screen.getByLabelText('Read files up to')).toHaveDisplayValue('75');
  });
});
