import { rmSync } from 'node:fs';

import type { Engine } from '../../src/engine/Engine';
import { buildPdf } from '../documents/buildPdf';
import { createIndexedFixture } from './createIndexingFixture';
import { readIndexBytes } from './inspectIndex';

async function openText({ indexer, indexReader }: Engine, path: string) {
  const document = await indexer.openDocument(path);
  if (document.kind !== 'text') {
    throw new Error(`Document has no text: kind=${document.kind}`);
  }
  const readChunks = () => indexReader.readChunks(document.outline.contentId, 0, 1_000);
  const readText = async () => (await readChunks()).map((chunk) => chunk.text).join('');
  return { ...document, readChunks, readText };
}

test('an unchanged file opens without being read', async () => {
  const { engine, storage, hooks } = await createIndexedFixture({ 'a.txt': 'apple' });
  hooks.beforeRead = jest.fn();

  const { readText } = await openText(engine, storage.resolvePath('a.txt'));

  expect(await readText()).toBe('apple');
  expect(hooks.beforeRead).not.toHaveBeenCalled();
});

test('a changed file is indexed again when it is opened', async () => {
  const { engine, storage, searchNames } = await createIndexedFixture({ 'a.txt': 'apple' });

  const { readText } = await openText(engine, storage.writeFile('a.txt', 'banana'));

  expect(await readText()).toBe('banana');
  expect(await searchNames('banana')).toEqual(['a.txt']);
});

test('without access a file opens from its stored text', async () => {
  const { engine, storage, setAccess } = await createIndexedFixture({ 'a.txt': 'apple' });
  setAccess(false);

  const { readText } = await openText(engine, storage.writeFile('a.txt', 'banana'));

  expect(await readText()).toBe('apple');
});

test.each([
  { cause: 'a full disk', pragma: 'max_page_count = 1' },
  { cause: 'a read-only index', pragma: 'query_only = ON' },
])('with $cause a changed file opens from its stored text', async ({ pragma }) => {
  const { engine, storage, executeOnWriter } = await createIndexedFixture({ 'a.txt': 'apple' });
  await executeOnWriter(`PRAGMA ${pragma}`);

  const { readText } = await openText(engine, storage.writeFile('a.txt', 'pear '.repeat(50_000)));

  expect(await readText()).toBe('apple');
});

test('a deleted file is missing', async () => {
  const { indexer, storage } = await createIndexedFixture({ 'a.txt': 'apple' });
  rmSync(storage.resolvePath('a.txt'));

  expect(await indexer.openDocument(storage.resolvePath('a.txt'))).toEqual({ kind: 'missing' });
});

test.each(['scan.pdf', '.hidden/scan.pdf'])('%s gives its skip reason', async (path) => {
  const { indexer, storage } = await createIndexedFixture({ [path]: await buildPdf(['']) });

  const document = await indexer.openDocument(storage.resolvePath(path));

  expect(document).toMatchObject({ kind: 'no-text', skipReason: 'no text layer' });
});

test('a file outside the index opens without becoming searchable', async () => {
  const { engine, storage, searchNames } = await createIndexedFixture({ '.hidden/a.txt': 'apple' });

  const { readText } = await openText(engine, storage.resolvePath('.hidden/a.txt'));

  expect(await readText()).toBe('apple');
  expect(await searchNames('apple')).toEqual([]);
  expect(await engine.searchEngine.completeWord('app', 5)).toEqual([]);
});

test('releasing a file outside the index removes its text from the database files', async () => {
  const { engine, storage } = await createIndexedFixture({ '.hidden/a.txt': 'confidential' });
  const { release } = await openText(engine, storage.resolvePath('.hidden/a.txt'));

  await release();
  await engine.close();

  expect(readIndexBytes(storage).includes('confidential')).toBe(false);
});

test('replaced text stays readable until its document is released', async () => {
  const { engine, storage, runJob } = await createIndexedFixture({ 'a.txt': 'apple' });
  const { readText, release } = await openText(engine, storage.resolvePath('a.txt'));

  await runJob('rebuild');
  const retainedText = await readText();
  await release();
  await runJob();

  expect(retainedText).toBe('apple');
  expect(await readText()).toBe('');
});

test('the outline lists pages without text', async () => {
  const pdf = await buildPdf(['', 'one\ntwo', '', 'three', '']);
  const { engine, storage } = await createIndexedFixture({ 'a.pdf': pdf });

  const { outline } = await openText(engine, storage.resolvePath('a.pdf'));

  expect(outline).toMatchObject({ textLength: 14, lineCount: 3, chunkCount: 2 });
  expect(outline.pages).toMatchObject([
    { pageNumber: 1, startOffset: 0, startLine: 1 },
    { pageNumber: 2, startOffset: 0, startLine: 1 },
    { pageNumber: 3, startOffset: 8, startLine: 3 },
    { pageNumber: 4, startOffset: 8, startLine: 3 },
    { pageNumber: 5, startOffset: 14, startLine: 4 },
  ]);
});

test('findChunkSequence finds the first and the last offset of every chunk', async () => {
  const text = 'one line of text\n'.repeat(1_500);
  const { engine, storage } = await createIndexedFixture({ a: text, b: text, c: text });
  const { outline, readChunks } = await openText(engine, storage.resolvePath('b'));
  const findSequence = (offset: number) =>
    engine.indexReader.findChunkSequence(outline.contentId, offset);

  expect(outline.chunkCount).toBe(7);
  for (const chunk of await readChunks()) {
    expect(await findSequence(chunk.startOffset)).toBe(chunk.sequence);
    expect(await findSequence(chunk.startOffset + chunk.text.length - 1)).toBe(chunk.sequence);
  }
});
