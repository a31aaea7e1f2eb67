import { symlinkSync } from 'node:fs';

import { BYTES_PER_MB } from '../../src/engine/indexing/IndexSettings';
import { buildDocx } from '../documents/buildDocx';
import { buildEncryptedPdf, buildPdf } from '../documents/buildPdf';
import { SD_CARD } from '../support/createTestStorage';
import {
  buildTextFiles,
  createIndexedFixture,
  createIndexingFixture,
} from './createIndexingFixture';
import { readIndexBytes } from './inspectIndex';

test('a txt, a docx and a PDF are found by their text', async () => {
  const { searchNames } = await createIndexedFixture({
    'a.txt': 'quarterly',
    'b.docx': buildDocx(['quarterly']),
    'c.pdf': await buildPdf(['quarterly']),
  });

  expect(await searchNames('quarterly')).toEqual(['a.txt', 'b.docx', 'c.pdf']);
});

test('a file of an unsupported type is found by its name', async () => {
  const { searchNames } = await createIndexedFixture({ 'holiday.jpg': 'x' });

  expect(await searchNames('holiday')).toEqual(['holiday.jpg']);
});

test('unsupported and disabled types count as neither indexed nor skipped', async () => {
  const { applySettings, runJob, engine } = await createIndexingFixture({
    'read.txt': 'x',
    'broken.docx': 'x',
    'disabled.html': 'x',
    'unsupported.jpg': 'x',
  });
  await applySettings({ enabledFileTypes: ['text', 'word'] });

  const job = await runJob();

  const expectedCounts = { scannedCount: 4, indexedCount: 1, skippedCount: 1 };
  expect(job).toMatchObject({ ...expectedCounts, queuedCount: 2 });
  expect(await engine.indexReader.getStatistics()).toMatchObject(expectedCounts);
});

test('each file without text records its reason', async () => {
  const { readEntries } = await createIndexedFixture({
    'empty.txt': '',
    'locked.pdf': await buildEncryptedPdf(),
    'scan.pdf': await buildPdf(['']),
    'truncated.docx': buildDocx(['text']).slice(0, 100),
  });

  expect(await readEntries()).toEqual({
    'empty.txt': 'indexed',
    'locked.pdf': 'encrypted',
    'scan.pdf': 'no text layer',
    'truncated.docx': 'corrupt',
  });
});

test.each([
  { path: '.hidden/a.txt', isIndexed: false },
  { path: 'Documents/.git/objects/a.txt', isIndexed: false },
  { path: 'project/node_modules/a.txt', isIndexed: false },
  { path: 'Android/data/app/a.txt', isIndexed: false },
  { path: 'Android/obb/a.txt', isIndexed: false },
  { path: 'Android/media/a.txt', isIndexed: true },
  { path: 'Android/database/a.txt', isIndexed: true },
  { path: 'Backup/Android/data/a.txt', isIndexed: true },
  { path: 'v1.0/.a.txt', isIndexed: true },
  { path: `50% "it's" [x]_#?\\é日本/a.txt`, isIndexed: true },
])('isIndexed is $isIndexed for $path', async ({ path, isIndexed }) => {
  const { readEntries } = await createIndexedFixture({ [path]: 'text' });

  expect(await readEntries()).toEqual(isIndexed ? { [path]: 'indexed' } : {});
});

test('overlapping roots index a file once', async () => {
  const { applySettings, runJob, storage } = await createIndexingFixture({ 'Docs/a.txt': 'x' });
  await applySettings({ rootPaths: [storage.resolvePath('Docs'), storage.internalPath] });

  expect(await runJob()).toMatchObject({ scannedCount: 1, extractedCount: 1 });
});

test('symbolic links are not followed', async () => {
  const { storage, runJob, readEntries } = await createIndexingFixture({ 'Docs/a.txt': 'x' });
  symlinkSync(storage.internalPath, storage.resolvePath('Docs/cycle'));
  symlinkSync(storage.resolvePath('Docs/a.txt'), storage.resolvePath('link.txt'));

  await runJob();

  expect(await readEntries()).toEqual({ 'Docs/a.txt': 'indexed' });
});

test('excluding /Doc removes its entries at once and leaves /Documents', async () => {
  const { applySettings, storage, readEntries } = await createIndexedFixture({
    'Doc/sub/a.txt': 'x',
    'Documents/b.txt': 'x',
  });

  await applySettings({ excludedPaths: [storage.resolvePath('Doc')] });

  expect(await readEntries()).toEqual({ 'Documents/b.txt': 'indexed' });
});

test('the text, terms and name of an excluded file leave the database files', async () => {
  const { applySettings, storage } = await createIndexedFixture({
    ...buildTextFiles(40, 5_000),
    'Private/zdiagnosis.txt': 'zconfidential',
  });
  expect(readIndexBytes(storage).includes('confidential')).toBe(true);

  await applySettings({ excludedPaths: [storage.resolvePath('Private')] });

  expect(readIndexBytes(storage).includes('confidential')).toBe(false);
  expect(readIndexBytes(storage).includes('diagnosis')).toBe(false);
});

test('an exclusion returns its space to the system', async () => {
  const { applySettings, storage } = await createIndexedFixture(buildTextFiles(4, 150_000));
  const initialSizeBytes = readIndexBytes(storage).length;

  await applySettings({ excludedPaths: [storage.internalPath] });

  expect(initialSizeBytes - readIndexBytes(storage).length).toBeGreaterThan(4_000_000);
});

test('the files of a removed exclusion are indexed again', async () => {
  const fixture = await createIndexedFixture({ 'Doc/a.txt': 'apple' });
  await fixture.applySettings({ excludedPaths: [fixture.storage.resolvePath('Doc')] });

  await fixture.applySettings({ excludedPaths: [] });
  await fixture.runJob();

  expect(await fixture.searchNames('apple')).toEqual(['a.txt']);
});

test('an exclusion added during an extraction leaves none of its text', async () => {
  const { applySettings, hooks, storage, runJob, searchNames } = await createIndexingFixture({
    'Private/a.txt': 'apple zconfidential',
    'b.txt': 'apple',
  });
  hooks.afterRead = () => {
    hooks.afterRead = undefined;
    void applySettings({ excludedPaths: [storage.resolvePath('Private')] });
  };

  await runJob();

  expect(await searchNames('apple')).toEqual(['b.txt']);
  expect(readIndexBytes(storage).includes('confidential')).toBe(false);
});

test('removing a root removes its entries, even while it is unmounted', async () => {
  const fixture = await createIndexedFixture({ 'a.txt': 'x', [`${SD_CARD}/b.txt`]: 'x' });
  fixture.unmountSdCard();

  await fixture.applySettings({ rootPaths: [fixture.storage.internalPath] });

  expect(await fixture.readEntries()).toEqual({ 'a.txt': 'indexed' });
});

test('disabling a type leaves its files searchable by name only', async () => {
  const { applySettings, searchNames } = await createIndexedFixture({ 'page.html': 'apple' });

  await applySettings({ enabledFileTypes: ['text'] });

  expect(await searchNames('apple')).toEqual([]);
  expect(await searchNames('page')).toEqual(['page.html']);
});

test('enabling a type reads only its files', async () => {
  const fixture = await createIndexedFixture({ 'a.html': 'apple', 'b.txt': 'pear' });
  await fixture.applySettings({ enabledFileTypes: ['text'] });

  await fixture.applySettings({ enabledFileTypes: ['text', 'html'] });

  expect(await fixture.runJob()).toMatchObject({ extractedCount: 1 });
  expect(await fixture.searchNames('apple')).toEqual(['a.html']);
});

describe('the size limit', () => {
  const files = { 'at.txt': ' '.repeat(BYTES_PER_MB), 'over.txt': ' '.repeat(BYTES_PER_MB + 1) };

  test('lowering it skips the larger files without opening any', async () => {
    const { applySettings, runJob, readEntries } = await createIndexedFixture(files);

    await applySettings({ maxFileSizeMb: 1 });

    expect(await runJob()).toMatchObject({ skippedCount: 1, extractedCount: 0 });
    expect(await readEntries()).toEqual({ 'at.txt': 'indexed', 'over.txt': 'too large' });
  });

  test('raising it reads the files that it had skipped', async () => {
    const { applySettings, runJob, readEntries } = await createIndexingFixture(files);
    await applySettings({ maxFileSizeMb: 1 });
    await runJob();

    await applySettings({ maxFileSizeMb: 2 });

    expect(await runJob()).toMatchObject({ extractedCount: 1 });
    expect(await readEntries()).toEqual({ 'at.txt': 'indexed', 'over.txt': 'indexed' });
  });
});
