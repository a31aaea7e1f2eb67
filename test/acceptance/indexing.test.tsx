import { act, screen } from '@testing-library/react-native';

import type { Database } from '../../src/ports/Database';
import { buildDocx } from '../documents/buildDocx';
import { buildPdf } from '../documents/buildPdf';
import { findResult, openTab, pressButton, pressCheckbox, searchFor } from '../support/appSteps';
import { createCallInterceptor } from '../support/createCallInterceptor';
import { openDirectories } from '../support/explorerSteps';
import { launchApp } from '../support/launchApp';
import { expectResults } from '../support/searchSteps';
import { RECORD_INSERT_SQL } from '../support/sqlPatterns';
import { wrapConnections } from '../support/wrapConnections';

const FILES = { 'Work/plan.txt': 'apple', 'Diary/monday.txt': 'apple' };

describe('the first launch', () => {
  const DENYING_DEVICE = { isAccessGranted: false, grantsAccessOnRequest: false };

  test('denying access shows a blocking notice and no search field', async () => {
    await launchApp({ isFirstLaunch: true, device: DENYING_DEVICE });

    await pressButton('Grant access');

    expect(await screen.findByText('File access is still off')).toBeOnTheScreen();
    expect(screen.queryByRole('searchbox', { includeHiddenElements: true })).toBeNull();
  });

  test('granting access on a retry leads to Index Setup', async () => {
    const { phone } = await launchApp({ isFirstLaunch: true, device: DENYING_DEVICE });
    await pressButton('Grant access');
    await screen.findByText('File access is still off');
    phone.device.store.setState({ grantsAccessOnRequest: true });

    await pressButton('Try again');

    expect(await screen.findByRole('checkbox', { name: /^Internal storage/ })).toBeChecked();
  });

  test('a txt, a docx and a pdf are indexed, and Settings counts 3 files', async () => {
    const files = {
      'notes.txt': 'apple',
      'letter.docx': buildDocx(['pear']),
      'lease.pdf': await buildPdf(['plum']),
    };
    await launchApp({ isFirstLaunch: true, files, device: { isAccessGranted: false } });

    await pressButton('Grant access');
    await pressButton('Build index');

    await screen.findByText('Ready to search');
    expect(screen.getByLabelText('Indexed: 3')).toBeOnTheScreen();
    await pressButton('Start searching');
    await openTab('Settings');
    expect(await screen.findByText('3 files indexed')).toBeOnTheScreen();
  });
});

describe('Index Setup', () => {
  test('Build index is disabled while no storage is selected', async () => {
    await launchApp({ isFirstLaunch: true });

    await pressCheckbox(/^Internal storage/);

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one place to search.');
    expect(screen.getByRole('button', { name: 'Build index' })).toBeDisabled();
  });

  test('a single directory can be the only root', async () => {
    await launchApp({ isFirstLaunch: true, files: FILES });
    await pressCheckbox(/^Internal storage/);
    await pressButton('Add a single folder');
    await openDirectories('Work');
    await pressButton('Add this folder');

    await pressButton('Build index');
    await pressButton('Start searching');
    await searchFor('apple');

    await expectResults(['plan.txt']);
  });

  test('a root without files leads back to the choice of roots', async () => {
    await launchApp({ isFirstLaunch: true });
    await pressButton('Build index');
    await screen.findByText('No files found');

    await pressButton('Choose other places');

    expect(await screen.findByRole('button', { name: 'Add a single folder' })).toBeOnTheScreen();
  });

  test('a failed save is reported and keeps the draft', async () => {
    const { overrideServices, failNextCall } = createCallInterceptor();
    await launchApp({ isFirstLaunch: true, overrideServices });
    await pressCheckbox('PDF');
    failNextCall(RECORD_INSERT_SQL, new Error('injected'));

    await pressButton('Build index');

    expect(await screen.findByText('Your choices weren’t saved. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'PDF' })).not.toBeChecked();
  });
});

describe('a running job', () => {
  /** Returns once `plan.txt` is indexed. `monday.txt` is held until `releaseFile` is called. */
  async function startHeldJob() {
    const { overrideServices, holdCalls } = createCallInterceptor();
    const app = await launchApp({ isFirstLaunch: true, files: FILES, overrideServices });
    // The most recently modified file starts first.
    app.storage.writeFile('Work/plan.txt', 'apple', new Date('2020-01-01'));
    const releaseFile = holdCalls(/monday\.txt$/);
    await pressButton('Build index');
    await screen.findByRole('progressbar', { value: { now: 50 } });
    return { ...app, releaseFile };
  }

  async function cancelJob(): Promise<void> {
    await pressButton('Cancel');
    await pressButton('Cancel indexing');
    await pressButton('Go to Search');
  }

  test('the elapsed time advances while one file is slow', async () => {
    await startHeldJob();

    expect(await screen.findByLabelText(/^Elapsed: (?!0:0[01])/)).toBeOnTheScreen();
  });

  test('the current path is the slow file, although another one started after it', async () => {
    await startHeldJob();

    expect(screen.getByText('monday.txt')).toBeOnTheScreen();
  });

  test('the files read so far can be searched', async () => {
    await startHeldJob();

    await pressButton('Search what’s ready');
    await searchFor('apple');

    await expectResults(['plan.txt']);
  });

  test('its completion is reported on another screen', async () => {
    const { releaseFile } = await startHeldJob();
    await pressButton('Search what’s ready');

    releaseFile();

    expect(await screen.findByText('Index updated: 2 files read')).toBeOnTheScreen();
  });

  test('Pause keeps its progress', async () => {
    await startHeldJob();

    await pressButton('Pause');
    await screen.findByRole('heading', { name: 'Paused' });

    expect(screen.getByLabelText('Indexed: 1')).toBeOnTheScreen();
  });

  test('Resume completes it', async () => {
    const { releaseFile } = await startHeldJob();
    await pressButton('Pause');

    releaseFile();
    await pressButton('Resume');

    await screen.findByText('Ready to search');
    expect(screen.getByLabelText('Indexed: 2')).toBeOnTheScreen();
  });

  test('while it is paused without access, the access request replaces Resume', async () => {
    const { phone } = await startHeldJob();
    await pressButton('Pause');

    await act(() => phone.changeDeviceInBackground({ isAccessGranted: false }));

    expect(await screen.findByRole('button', { name: 'Turn on access' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test('Cancel keeps the files read so far searchable', async () => {
    await startHeldJob();

    await cancelJob();
    await searchFor('apple');

    await expectResults(['plan.txt']);
  });

  test('after Cancel it can be finished from Settings', async () => {
    const { releaseFile } = await startHeldJob();
    await cancelJob();
    await openTab('Settings');
    await screen.findByText('Stopped with 1 file still to read.');
    releaseFile();

    await pressButton('Finish indexing');

    expect(await screen.findByText('2 files indexed')).toBeOnTheScreen();
  });

  test('its completion closes the Cancel confirmation', async () => {
    const { releaseFile } = await startHeldJob();
    await pressButton('Cancel');
    await screen.findByText('Cancel indexing?');

    releaseFile();

    await screen.findByText('Ready to search');
    expect(screen.queryByText('Cancel indexing?')).toBeNull();
  });
});

describe('a full disk', () => {
  /** Fails the first job on `large.txt`, after `small.txt` has been indexed. */
  async function failJobOnFullDisk() {
    const interceptor = createCallInterceptor();
    let indexWriter: Database | undefined;
    await launchApp({
      isFirstLaunch: true,
      files: { 'small.txt': 'apple', 'large.txt': 'pear '.repeat(50_000) },
      overrideServices: (services) => ({
        ...interceptor.overrideServices(services),
        databaseProvider: wrapConnections(services.databaseProvider, (database, name, role) => {
          indexWriter = name === 'index' && role === 'writer' ? database : indexWriter;
          return database;
        }),
      }),
    });
    const setMaxPageCount = (pageCount: number) =>
      act(() => indexWriter?.queryRows(`PRAGMA max_page_count = ${pageCount}`, []));

    const releaseLargeFile = interceptor.holdCalls(/large\.txt$/);
    await pressButton('Build index');
    await screen.findByLabelText('Indexed: 1');
    await setMaxPageCount(1);
    releaseLargeFile();
    await screen.findByText('Your phone is full');
    return { freeSpace: () => setMaxPageCount(100_000) };
  }

  test('fails the job with a message that counts the searchable files', async () => {
    await failJobOnFullDisk();
    expect(await screen.findByText(/You can already search the 1 indexed file/)).toBeOnTheScreen();
  });

  test('leaves the partial index searchable', async () => {
    await failJobOnFullDisk();

    await pressButton('Search what’s ready');
    await searchFor('apple');

    expect(await findResult('small.txt')).toBeOnTheScreen();
  });

  test('Try again reads the remaining files once there is space', async () => {
    const { freeSpace } = await failJobOnFullDisk();
    await freeSpace();

    await pressButton('Try again');

    expect(await screen.findByText('Holds the text of 2 files')).toBeOnTheScreen();
  });
});
