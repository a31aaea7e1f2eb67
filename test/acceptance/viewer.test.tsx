import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { rmSync } from 'node:fs';
import { AccessibilityInfo } from 'react-native';

import { DatabaseError, type Database } from '../../src/ports/Database';
import type { Services } from '../../src/ports/Services';
import { buildPdf } from '../documents/buildPdf';
import { buildXlsx } from '../documents/buildXlsx';
import { pressButton, pressRadio } from '../support/appSteps';
import { createCallInterceptor } from '../support/createCallInterceptor';
import type { TestStorage } from '../support/createTestStorage';
import { exhaustViewQuota } from '../support/exhaustViewQuota';
import { openDirectories, openExplorer } from '../support/explorerSteps';
import { launchApp, pressSystemBack } from '../support/launchApp';
import { readFileTree } from '../support/readFileTree';
import { CHUNK_READ_SQL } from '../support/sqlPatterns';
import {
  chooseViewerAction,
  expectActiveRow,
  openResult,
  QUOTA_TITLE,
} from '../support/viewerSteps';
import { wrapConnections } from '../support/wrapConnections';

const FILLER = 'The river runs past the old mill.\n'.repeat(300);
const FILES = {
  'birds.txt': ['first', 'second', 'third', 'fourth']
    .map((ordinal) => `The ${ordinal} heron.\n`)
    .join(FILLER),
};

function countChunks({ indexPath }: TestStorage): unknown {
  const database = new Sqlite(indexPath, { readonly: true });
  try {
    return database.prepare('SELECT count(*) FROM chunks').pluck().get();
  } finally {
    database.close();
  }
}

/** A query whose rows contain `text` never resolves. */
function withholdRows({ databaseProvider }: Services, text: string): Partial<Services> {
  const wrapDatabase = (database: Database): Database => ({
    ...database,
    async queryRows<Row>(...args: Parameters<Database['queryRows']>) {
      const rows = await database.queryRows<Row>(...args);
      return JSON.stringify(rows).includes(text) ? new Promise<never>(() => undefined) : rows;
    },
  });
  return { databaseProvider: wrapConnections(databaseProvider, wrapDatabase) };
}

describe('hits', () => {
  test('three presses of the next arrow show the last of four hits', async () => {
    await launchApp({ files: FILES });
    await openResult('heron', 'birds.txt');

    await pressButton('Next match');
    await pressButton('Next match');
    await pressButton('Next match');

    expect(screen.getByText('4 of 4')).toBeOnTheScreen();
    await expectActiveRow('The fourth heron.');
  });

  test('the previous arrow wraps from the first hit to the last, and announces it', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await launchApp({ files: FILES });
    await openResult('heron', 'birds.txt');

    await pressButton('Previous match');

    await expectActiveRow('The fourth heron.');
    expect(announce).toHaveBeenLastCalledWith('Match 4 of 4');
  });

  test('a snippet in Brief mode opens its hit', async () => {
    await launchApp({ files: FILES });
    await openResult('heron', 'birds.txt');
    await screen.findByText('1 of 4');
    await pressRadio('Brief');

    await pressButton(/The third/);

    await expectActiveRow('The third heron.');
  });

  test('the first hit shows while the later ones are still being found', async () => {
    await launchApp({
      files: { 'birds.txt': `${`A heron.\n${FILLER}`.repeat(60)}The last heron.` },
      overrideServices: (services) => withholdRows(services, 'The last heron'),
    });

    await openResult('heron', 'birds.txt');

    await expectActiveRow('A heron.');
    expect(screen.getByText(/^1 of \d+\+$/)).toBeOnTheScreen();
  });

  test('a phrase across a page break is highlighted on both pages', async () => {
    await launchApp({ files: { 'birds.pdf': await buildPdf(['A grey', 'heron waits']) } });

    await openResult('"grey heron"', 'birds.pdf');

    const highlights = await screen.findAllByTestId('active-highlight');
    expect(highlights.flatMap((highlight) => highlight.children)).toEqual(['grey', 'heron']);
  });

  test('a file that matches by name only shows its text without arrows', async () => {
    await launchApp({ files: FILES });

    await openResult('birds', 'birds.txt');

    expect(await screen.findByText('The first heron.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next match' })).toBeNull();
  });
});

describe('layouts', () => {
  const WORKBOOK = buildXlsx([
    { name: 'Spring', rows: [['Gull', 12]] },
    { name: 'Autumn', rows: [['Crane', 3]] },
  ]);

  test('a right-to-left paragraph is aligned right', async () => {
    await launchApp({ files: { 'greetings.txt': 'Hello\nمرحبا بالعالم' } });

    await openExplorer('greetings.txt');

    expect(await screen.findByText('مرحبا بالعالم')).toHaveStyle({ textAlign: 'right' });
    expect(screen.getByText('Hello')).toHaveStyle({ textAlign: 'left' });
  });

  test('a number in a grid is aligned right', async () => {
    await launchApp({ files: { 'counts.xlsx': WORKBOOK } });

    await openExplorer('counts.xlsx');

    expect(await screen.findByText('12')).toHaveStyle({ textAlign: 'right' });
    expect(screen.getByText('Gull')).toHaveStyle({ textAlign: 'left' });
  });

  test('a hit in the name of a sheet is shown below its cells', async () => {
    await launchApp({ files: { 'counts.xlsx': WORKBOOK } });

    await openResult('autumn', 'counts.xlsx');

    await expectActiveRow('Autumn');
  });

  test('the sheet list opens the chosen sheet', async () => {
    await launchApp({ files: { 'counts.xlsx': WORKBOOK } });
    await openExplorer('counts.xlsx');

    await pressButton('Sheet 1 of 2 · Spring');
    await pressRadio(/Autumn/);

    expect(await screen.findByText('Sheet 2 of 2 · Autumn')).toBeOnTheScreen();
  });
});

describe('the quota', () => {
  test('a snippet in Brief mode does not open the text once the quota is used up', async () => {
    await launchApp({ files: FILES, prepareData: (runtime) => exhaustViewQuota(runtime) });
    await pressRadio('Brief');
    await openResult('heron', 'birds.txt');

    const snippets = within(await screen.findByTestId('document-snippets'));
    await userEvent.press(snippets.getByRole('button', { name: /The third/ }));

    expect(await screen.findByText(QUOTA_TITLE)).toBeOnTheScreen();
    expect(screen.queryByTestId('document-text')).toBeNull();
  });

  test('the Explorer does not open the text once the quota is used up', async () => {
    await launchApp({ files: FILES, prepareData: (runtime) => exhaustViewQuota(runtime) });

    await openExplorer('birds.txt');

    expect(await screen.findByText(QUOTA_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('The first heron.')).toBeNull();
  });

  test('an upgrade unlocks the open file', async () => {
    const { phone } = await launchApp({
      files: FILES,
      prepareData: (runtime) => exhaustViewQuota(runtime),
    });
    await openResult('heron', 'birds.txt');
    await screen.findByText(QUOTA_TITLE);

    await act(() => phone.setLevel('premium'));

    await expectActiveRow('The first heron.');
  });

  test.each([
    { fileName: 'photo.jpg', expectedTitle: 'This type of file can’t be read' },
    { fileName: 'empty.txt', expectedTitle: 'This file is empty' },
  ])('$fileName says "$expectedTitle" and uses no view', async ({ fileName, expectedTitle }) => {
    await launchApp({
      files: { ...FILES, [fileName]: '' },
      prepareData: (runtime) => exhaustViewQuota(runtime, 1),
    });
    await openExplorer(fileName);
    await screen.findByRole('heading', { name: expectedTitle });
    await pressSystemBack();

    await userEvent.press(await screen.findByText('birds.txt'));

    expect(await screen.findByText('The first heron.')).toBeOnTheScreen();
  });
});

describe('the file', () => {
  test('after a move, Open externally passes the new path', async () => {
    const { phone, storage } = await launchApp({ files: { ...FILES, 'Archive/old.txt': '' } });
    await openResult('heron', 'birds.txt');
    await chooseViewerAction('Move');
    await openDirectories('Archive');
    await pressButton('Move here');
    await screen.findByText(/Moved/i);

    await pressButton('Open externally');

    await waitFor(() =>
      expect(phone.shareClient.store.getState().requests).toEqual([
        { action: 'open', paths: [storage.resolvePath('Archive/birds.txt')] },
      ]),
    );
  });

  test('Delete closes the Viewer', async () => {
    const { storage } = await launchApp({ files: FILES });
    await openResult('heron', 'birds.txt');

    await chooseViewerAction('Delete');
    await pressButton(/^Delete/);

    expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
    expect(readFileTree(storage)).toEqual({});
  });

  test('without access, the stored text opens under the access banner', async () => {
    await launchApp({ files: FILES, device: { isAccessGranted: false } });

    await openResult('heron', 'birds.txt');

    await expectActiveRow('The first heron.');
    expect(screen.getByText('File access is off')).toBeOnTheScreen();
  });

  test('closing a file that is outside the index removes its stored text', async () => {
    const { storage } = await launchApp({
      files: { 'Private/diary.txt': 'Dear diary' },
      getSettings: ({ resolvePath }) => ({ excludedPaths: [resolvePath('Private')] }),
    });
    await openExplorer('Private', 'diary.txt');
    await screen.findByText('Dear diary');
    expect(countChunks(storage)).toBe(1);

    await pressSystemBack();

    await waitFor(() => expect(countChunks(storage)).toBe(0));
  });
});

describe('after a failed read', () => {
  async function openWithFailure(): Promise<TestStorage> {
    const { overrideServices, failNextCall } = createCallInterceptor();
    const { storage } = await launchApp({ files: FILES, overrideServices });
    failNextCall(CHUNK_READ_SQL, new DatabaseError('other', 'Injected failure'));
    await openExplorer('birds.txt');
    await screen.findByText('This file didn’t open');
    return storage;
  }

  test('Try again shows the text', async () => {
    await openWithFailure();

    await pressButton('Try again');

    expect(await screen.findByText('The first heron.')).toBeOnTheScreen();
  });

  test('Try again reports a file that has since been deleted', async () => {
    const storage = await openWithFailure();
    rmSync(storage.resolvePath('birds.txt'));

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'File no longer exists' })).toBeOnTheScreen();
  });
});
