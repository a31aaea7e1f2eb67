import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

import { FileOperationError } from '../../src/ports/FileSystem';
import { SD_CARD } from '../support/createTestStorage';
import { createIndexedFixture, createIndexingFixture } from './createIndexingFixture';
import { readIndexBytes } from './inspectIndex';

type Fixture = Awaited<ReturnType<typeof createIndexedFixture>>;

function moveFile({ storage, indexer }: Fixture, source: string, target: string): Promise<void> {
  const sourcePath = storage.resolvePath(source);
  const targetPath = storage.resolvePath(target);
  mkdirSync(dirname(targetPath), { recursive: true });
  renameSync(sourcePath, targetPath);
  return indexer.applyFileChange({ kind: 'moved', sourcePath, targetPath });
}

describe('applyFileChange', () => {
  test('a moved file keeps its ID and its content', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple' });
    const findFile = (path: string) =>
      fixture.engine.indexReader.findFile(fixture.storage.resolvePath(path));
    const oldEntry = await findFile('a.txt');

    await moveFile(fixture, 'a.txt', 'New/sub/b.txt');

    expect(await findFile('a.txt')).toBeNull();
    expect(await findFile('New/sub/b.txt')).toMatchObject({
      name: 'b.txt',
      fileId: oldEntry?.fileId,
      contentId: oldEntry?.contentId,
    });
  });

  test('an update follows a move that another app undoes', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple', 'Docs/b.jpg': '' });
    await moveFile(fixture, 'a.txt', 'Docs/a.txt');
    renameSync(fixture.storage.resolvePath('Docs/a.txt'), fixture.storage.resolvePath('a.txt'));

    await fixture.runJob();

    expect(Object.keys(await fixture.readEntries())).toEqual(['Docs/b.jpg', 'a.txt']);
  });

  test('a move that replaces a file drops the replaced text', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple', 'b.txt': 'pear' });

    await moveFile(fixture, 'a.txt', 'b.txt');

    expect(await fixture.searchNames('apple')).toEqual(['b.txt']);
    expect(await fixture.searchNames('pear')).toEqual([]);
  });

  test('a file moved out of the roots leaves the index', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple' });

    await moveFile(fixture, 'a.txt', '../elsewhere/a.txt');

    expect(await fixture.readEntries()).toEqual({});
  });

  test('a file moved into the roots is indexed at once', async () => {
    const fixture = await createIndexedFixture({ '.hidden/a.txt': 'apple' });

    await moveFile(fixture, '.hidden/a.txt', 'a.txt');

    expect(await fixture.searchNames('apple')).toEqual(['a.txt']);
  });

  test('a copy is indexed at once, even over a file of the same size and time', async () => {
    const { storage, indexer, runJob, searchNames } = await createIndexingFixture();
    const modifiedAt = new Date('2030-01-01T00:00:00Z');
    const sourcePath = storage.writeFile('a.txt', 'apple', modifiedAt);
    storage.writeFile('b.txt', 'lemon', modifiedAt);
    await runJob();

    const targetPath = storage.writeFile('b.txt', 'apple', modifiedAt);
    await indexer.applyFileChange({ kind: 'copied', sourcePath, targetPath });

    expect(await searchNames('apple')).toEqual(['a.txt', 'b.txt']);
  });

  test('a change whose target is unreachable is rejected', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple' });
    fixture.setAccess(false);

    await expect(moveFile(fixture, 'a.txt', 'b.txt')).rejects.toThrow(FileOperationError);
  });

  test('the text of a deleted file leaves the database files without a job', async () => {
    const { storage, indexer, engine } = await createIndexedFixture({ 'a.txt': 'zconfidential' });

    await indexer.applyFileChange({ kind: 'deleted', path: storage.resolvePath('a.txt') });
    await engine.close();

    expect(readIndexBytes(storage).includes('confidential')).toBe(false);
  });
});

describe('checkFile', () => {
  test.each(['Docs/a.txt', 'Docs'])(
    'removes and reports a file after %s is deleted',
    async (deletedPath) => {
      const { storage, indexer, readEntries } = await createIndexedFixture({ 'Docs/a.txt': 'x' });
      const path = storage.resolvePath('Docs/a.txt');
      const listener = jest.fn();
      indexer.addFileChangeListener(listener);
      rmSync(storage.resolvePath(deletedPath), { recursive: true });

      expect(await indexer.checkFile(path)).toBe('missing');
      expect(await readEntries()).toEqual({});
      expect(listener.mock.calls).toEqual([[{ kind: 'deleted', path }]]);
    },
  );

  test('reports a deleted file as missing even if the index cannot be written', async () => {
    const { storage, indexer, executeOnWriter } = await createIndexedFixture({ 'a.txt': 'x' });
    rmSync(storage.resolvePath('a.txt'));
    await executeOnWriter('PRAGMA query_only = ON');

    expect(await indexer.checkFile(storage.resolvePath('a.txt'))).toBe('missing');
  });

  test.each([
    { cause: 'an unmounted volume', arrange: (fixture: Fixture) => fixture.unmountSdCard() },
    { cause: 'revoked access', arrange: (fixture: Fixture) => fixture.setAccess(false) },
    {
      cause: 'a failed listing',
      arrange: (fixture: Fixture) => {
        fixture.hooks.onList = () => ({ kind: 'failed', errorCode: 'other' });
      },
    },
  ])('keeps the entry of a file that $cause hides', async ({ arrange }) => {
    const fixture = await createIndexedFixture({ [`${SD_CARD}/a.txt`]: 'apple' });
    const path = fixture.storage.resolvePath(`${SD_CARD}/a.txt`);
    rmSync(path);
    arrange(fixture);

    expect(await fixture.indexer.checkFile(path)).toBe('unreachable');
    expect(await fixture.searchNames('apple')).toEqual(['a.txt']);
  });
});
