import { screen, userEvent } from '@testing-library/react-native';

import { DatabaseError } from '../../src/ports/Database';
import {
  findResult,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  searchFor,
} from '../support/appSteps';
import { buildNumberedFiles } from '../support/buildNumberedFiles';
import { createCallInterceptor } from '../support/createCallInterceptor';
import { launchApp, pressSystemBack, type AppOptions, type TestApp } from '../support/launchApp';
import { expectResults } from '../support/searchSteps';
import { skipLaunchUpdate } from '../support/skipLaunchUpdate';
import { CHUNK_INSERT_SQL, RESULT_PAGE_SQL } from '../support/sqlPatterns';

const FILES = {
  'Notes/pie.txt': 'apple pie',
  'large.py': 'apple '.repeat(100_000),
  'apple.jpg': new Uint8Array(4),
  'cherry.txt': 'cherry pie',
};

async function launchWithResults(options: AppOptions = {}): Promise<TestApp> {
  const app = await launchApp({ files: FILES, level: 'premium', ...options });
  await searchFor('apple');
  await screen.findByText(/^Page 1 of/);
  return app;
}

/** "Turn on" then starts the first update without leaving the Search tab. */
function launchWithoutAccess(options: AppOptions = {}): Promise<TestApp> {
  return launchWithResults({ ...options, device: { isAccessGranted: false } });
}

describe('sorting and filtering', () => {
  test('a sort reorders all results, not only the loaded page', async () => {
    await launchWithResults({ files: buildNumberedFiles(60, 'apple') });

    await pressButton('Sort');
    await pressRadio('Name');
    await screen.findByText('A to Z');
    await pressRadio('Descending');
    await pressSystemBack();

    expect(await findResult('note-060.txt')).toBeOnTheScreen();
  });

  test('a file type chip filters the results', async () => {
    await launchWithResults();

    await pressCheckbox('Other 1');

    await expectResults(['apple.jpg']);
  });

  test('on Basic, a file type chip offers the upgrade', async () => {
    await launchWithResults({ level: 'basic' });

    await pressCheckbox('Other 1');

    expect(await screen.findByText('Sort and filter with Standard')).toBeOnTheScreen();
  });

  test('the Filter sheet counts the files of a size that is typed with a comma', async () => {
    await launchWithResults();

    await pressButton('Filter');
    await userEvent.paste(screen.getByLabelText('At least'), '0,5');
    await pressButton('Show 1 file');

    await expectResults(['large.py']);
  });

  test('an invalid size cannot be applied', async () => {
    await launchWithResults();

    await pressButton('Filter');
    await userEvent.paste(screen.getByLabelText('At most'), '1..2');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, like 2.5');
    expect(screen.getByRole('button', { name: 'Show files' })).toBeDisabled();
  });

  test('a date range includes its whole last local day', async () => {
    const { storage, relaunchApp } = await launchApp({
      level: 'standard',
      overrideServices: () => ({
        datePicker: { pickDate: () => Promise.resolve(new Date('2026-06-09T08:00:00')) },
      }),
    });
    storage.writeFile('inside.txt', 'apple', new Date('2026-06-09T23:59:59'));
    storage.writeFile('outside.txt', 'apple', new Date('2026-06-10T00:00:00'));
    await relaunchApp();
    await screen.findByText(/^2 files ready/);
    await searchFor('apple');

    await pressButton('Filter');
    await pressCheckbox('Custom');
    await pressButton('To, Any date');
    await pressButton('Show 1 file');

    await expectResults(['inside.txt']);
  });

  test('a directory filter applies until its chip is removed', async () => {
    await launchWithResults();

    await pressButton('Filter');
    await pressButton(/^In folder/);
    await pressButton(/^Notes/);
    await pressButton('Use this folder');
    await pressButton('Show 1 file');
    await expectResults(['pie.txt']);

    await pressButton('Remove In Notes');
    expect(await screen.findByText('3 files')).toBeOnTheScreen();
  });

  test('filters that exclude every result can be cleared', async () => {
    await launchWithResults();
    await pressButton('Filter');
    await pressCheckbox('EPUB');
    await pressButton('Show 0 files');
    await screen.findByText('3 files match “apple” without them.');

    await pressButton('Clear filters');

    expect(await screen.findByText('3 files')).toBeOnTheScreen();
  });
});

describe('selection and search in results', () => {
  test('Select all includes the pages that are not loaded', async () => {
    await launchWithResults({ files: buildNumberedFiles(60, 'apple') });

    await userEvent.longPress(await findResult('note-001.txt'));
    await pressButton('Select all');

    expect(await screen.findByText('60 selected')).toBeOnTheScreen();
  });

  test('system Back ends the selection first, and then the search in results', async () => {
    await launchWithResults();
    await pressButton('Search in results');
    await searchFor('pie');
    await expectResults(['pie.txt']);
    await pressButton('Select');

    await pressSystemBack();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('pie');

    await pressSystemBack();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('apple');
    expect(screen.getByText('3 files')).toBeOnTheScreen();
  });
});

describe('the state of the index', () => {
  test('without storage access, search works under a banner', async () => {
    await launchWithoutAccess();

    expect(screen.getByText('File access is off')).toBeOnTheScreen();
    expect(screen.getByText('3 files')).toBeOnTheScreen();
  });

  test('the progress of a job renders no result row again', async () => {
    const { overrideServices, holdCalls } = createCallInterceptor();
    const { storage } = await launchWithoutAccess({ overrideServices });
    storage.writeFile('first.txt', 'pear');
    storage.writeFile('second.txt', 'pear');
    const releaseFirstFile = holdCalls(/first\.txt$/);
    holdCalls(/second\.txt$/);
    await pressButton('Turn on');
    await screen.findByText('Indexing · 0%');
    const expectedProps = (await findResult('pie.txt')).props;

    releaseFirstFile();
    await screen.findByText('Indexing · 50%');

    expect((await findResult('pie.txt')).props).toBe(expectedProps);
  });

  test('a match that a job adds is shown on request', async () => {
    const { storage } = await launchWithoutAccess({ files: { 'old.txt': 'apple' } });
    storage.writeFile('new.txt', 'apple');
    await pressButton('Turn on');

    await pressButton('Show 1 new result');

    await expectResults(['new.txt', 'old.txt']);
  });

  test('an update from the empty state finds a file that was just added', async () => {
    const { storage } = await launchWithResults({ prepareData: skipLaunchUpdate });
    await searchFor('pear');
    storage.writeFile('new.txt', 'pear');

    await pressButton(/Update the index now/);

    await expectResults(['new.txt']);
  });

  test('an exclusion removes listed results even if no job follows it', async () => {
    await launchWithResults({ prepareData: skipLaunchUpdate });

    await openTab('Settings');
    await pressButton(/^Excluded folders/);
    await pressButton('Exclude a folder');
    await pressButton(/^Notes/);
    await pressButton('Exclude folder');
    await screen.findByText('Notes is now excluded');
    await pressSystemBack();
    await openTab('Search');

    await expectResults(['apple.jpg', 'large.py']);
  });

  test('a failed job has a notice that can be dismissed', async () => {
    const { overrideServices, failNextCall } = createCallInterceptor();
    const { storage } = await launchWithoutAccess({ overrideServices });
    storage.writeFile('new.txt', 'pear');
    failNextCall(CHUNK_INSERT_SQL, new DatabaseError('disk-full', 'injected'));
    await pressButton('Turn on');
    const notice = await screen.findByText('Indexing ran out of space');

    await pressButton('Dismiss');

    expect(notice).not.toBeOnTheScreen();
  });

  test('a replaced index drops the results, says so, and can be searched again', async () => {
    const { overrideServices, failNextCall } = createCallInterceptor();
    await launchWithResults({ overrideServices, prepareData: skipLaunchUpdate });
    failNextCall(RESULT_PAGE_SQL, new DatabaseError('corrupt', 'injected'));

    await pressCheckbox('Other 1');

    expect(await screen.findByText('The index was damaged')).toBeOnTheScreen();
    await screen.findByText(/^3 files ready/);
    await pressButton('Search');
    await expectResults(['apple.jpg', 'large.py', 'pie.txt']);
  });
});
