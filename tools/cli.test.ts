import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestStorage, type FileTree } from '../test/support/createTestStorage';

function runCli(cliArguments: readonly string[], input = '') {
  const nodeArguments = ['--require', 'tsx/cjs', join(__dirname, 'cli.ts')];
  return spawnSync(process.execPath, [...nodeArguments, ...cliArguments], {
    input,
    encoding: 'utf8',
  });
}

function parseLines(output: string): unknown[] {
  return output
    .trimEnd()
    .split('\n')
    .map((line): unknown => JSON.parse(line));
}

function indexFiles(files: FileTree) {
  const storage = createTestStorage(files);
  const runWithIndex = (command: string, input?: string) =>
    parseLines(runCli([command, '--database', storage.indexPath], input).stdout);
  const { stdout } = runCli(['index', '--database', storage.indexPath, storage.internalPath]);
  return { storage, summaries: parseLines(stdout), runWithIndex };
}

test('index prints the counts of the whole index', () => {
  const { summaries } = indexFiles({ 'a.txt': 'text', 'b.docx': 'not a ZIP', 'c.jpg': 'photo' });

  expect(summaries).toMatchObject([
    { scannedCount: 3, indexedCount: 1, skippedCount: 1, extractedCount: 2 },
  ]);
});

test('list-files prints the status and skip reason of each file', () => {
  const { storage, runWithIndex } = indexFiles({ 'a.txt': 'text', 'b.docx': 'not a ZIP' });

  expect(runWithIndex('list-files')).toEqual([
    { path: storage.resolvePath('a.txt'), status: 'indexed', skipReason: null },
    { path: storage.resolvePath('b.docx'), status: 'skipped', skipReason: 'corrupt' },
  ]);
});

test('search prints results with hit counts and highlighted snippets', () => {
  const { storage, runWithIndex } = indexFiles({ 'a.txt': 'red big apple' });

  const responses = runWithIndex('search', '{"text": "big apple"}\n');

  const highlights = [
    { start: 4, end: 7 },
    { start: 8, end: 13 },
  ];
  const snippet = { text: 'red big apple', documentPageNumber: null, highlights };
  expect(responses).toMatchObject([
    {
      totalCount: 1,
      isPartial: false,
      items: [{ path: storage.resolvePath('a.txt'), hitCount: 2, snippet }],
    },
  ]);
});

test.each([
  { line: '{"text": "[abc", "syntax": "regex"}', expectedError: 'invalid-regex' },
  { line: '{"text": "a", "resultPageNumber": 0}', expectedError: 'invalid-request' },
  { line: 'not JSON', expectedError: 'invalid-request' },
])('search responds to $line with $expectedError and continues', ({ line, expectedError }) => {
  const { runWithIndex } = indexFiles({ 'a.txt': 'apple' });

  const responses = runWithIndex('search', `${line}\n{"text": "apple"}\n`);

  expect(responses).toMatchObject([{ error: expectedError }, { totalCount: 1 }]);
});

test('extract prints only the text', () => {
  const path = createTestStorage().writeFile('a.txt', 'first\r\nsecond');

  expect(runCli(['extract', path])).toMatchObject({ status: 0, stdout: 'first\nsecond' });
});

test('extract reports a skip reason on standard error', () => {
  const path = createTestStorage().writeFile('a.docx', 'not a ZIP');

  expect(runCli(['extract', path])).toMatchObject({ status: 1, stdout: '', stderr: 'corrupt\n' });
});

test('index does not overwrite a document that is passed as the database', () => {
  const storage = createTestStorage();
  const path = storage.writeFile('notes.txt', 'keep this');

  const { status } = runCli(['index', '--database', path, storage.internalPath]);

  expect({ status, content: readFileSync(path, 'utf8') }).toEqual({
    status: 2,
    content: 'keep this',
  });
});
