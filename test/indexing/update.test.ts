import { renameSync, rmSync } from 'node:fs';

import { FileOperationError } from '../../src/ports/FileSystem';
import { SD_CARD } from '../support/createTestStorage';
import { createIndexedFixture, createIndexingFixture } from './createIndexingFixture';
import { readIndexBytes } from './inspectIndex';

const MODIFIED_AT = new Date('2030-01-01T00:00:00Z');

test('an update with nothing changed opens no file', async () => {
  const { hooks, runJob } = await createIndexedFixture({ 'a.txt': 'x', 'b/broken.docx': 'x' });
  hooks.beforeRead = jest.fn();

  const job = await runJob();

  expect(job).toMatchObject({ state: 'done', scannedCount: 2, queuedCount: 0, extractedCount: 0 });
  expect(hooks.beforeRead).not.toHaveBeenCalled();
});

test('an update reads a new file and none of its siblings', async () => {
  const { storage, runJob, searchNames } = await createIndexedFixture({ 'a.txt': 'apple' });
  storage.writeFile('b.txt', 'apple');

  expect(await runJob()).toMatchObject({ extractedCount: 1 });
  expect(await searchNames('apple')).toEqual(['a.txt', 'b.txt']);
});

test.each([
  { difference: 'size', text: 'banana', offsetMs: 0 },
  { difference: 'later time', text: 'lemon', offsetMs: 1 },
  { difference: 'earlier time', text: 'lemon', offsetMs: -1 },
])('a file that differs only by its $difference is read again', async ({ text, offsetMs }) => {
  const { storage, runJob, searchNames } = await createIndexingFixture();
  storage.writeFile('a.txt', 'apple', MODIFIED_AT);
  await runJob();
  storage.writeFile('a.txt', text, new Date(MODIFIED_AT.getTime() + offsetMs));

  await runJob();

  expect(await searchNames(text)).toEqual(['a.txt']);
  expect(await searchNames('apple')).toEqual([]);
});

test('a changed file keeps its ID', async () => {
  const { storage, runJob, engine } = await createIndexedFixture({ 'a.txt': 'apple' });
  const path = storage.writeFile('a.txt', 'banana');
  const oldEntry = await engine.indexReader.findFile(path);

  await runJob();

  expect(await engine.indexReader.findFile(path)).toMatchObject({ fileId: oldEntry?.fileId });
});

test.each(['Docs/sub/a.txt', 'Docs/sub', 'Docs'])(
  'deleting %s removes the entry',
  async (deletedPath) => {
    const fixture = await createIndexedFixture({ 'Docs/sub/a.txt': 'x', 'Docs 2/b.txt': 'x' });
    rmSync(fixture.storage.resolvePath(deletedPath), { recursive: true });

    await fixture.runJob();

    expect(await fixture.readEntries()).toEqual({ 'Docs 2/b.txt': 'indexed' });
  },
);

test('deleting a directory that is a root removes its entries', async () => {
  const fixture = await createIndexedFixture({ 'Docs/a.txt': 'x' });
  await fixture.applySettings({ rootPaths: [fixture.storage.resolvePath('Docs')] });
  rmSync(fixture.storage.resolvePath('Docs'), { recursive: true });

  await fixture.runJob();

  expect(await fixture.readEntries()).toEqual({});
});

test('a file and a directory that swap names are both followed', async () => {
  const { storage, runJob, readEntries } = await createIndexedFixture({ one: 'x', 'two/a': 'x' });
  renameSync(storage.resolvePath('one'), storage.resolvePath('temporary'));
  renameSync(storage.resolvePath('two'), storage.resolvePath('one'));
  renameSync(storage.resolvePath('temporary'), storage.resolvePath('two'));

  await runJob();

  expect(await readEntries()).toEqual({ 'one/a': 'indexed', two: 'indexed' });
});

test('one deletion among 1,200 files of a directory is found', async () => {
  const names = Array.from({ length: 1_200 }, (_, index) => `${index}.jpg`);
  const fixture = await createIndexedFixture(Object.fromEntries(names.map((name) => [name, ''])));
  rmSync(fixture.storage.resolvePath('999.jpg'));

  await fixture.runJob();

  const expectedNames = names.filter((name) => name !== '999.jpg').sort();
  expect(Object.keys(await fixture.readEntries())).toEqual(expectedNames);
});

test('the text of a deleted file leaves the database files', async () => {
  const { storage, runJob } = await createIndexedFixture({ 'a.txt': 'zconfidential', b: 'x' });
  rmSync(storage.resolvePath('a.txt'));

  await runJob();

  expect(readIndexBytes(storage).includes('confidential')).toBe(false);
});

describe('a changed file that cannot be read', () => {
  async function failUpdate() {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple' });
    const path = fixture.storage.writeFile('a.txt', 'banana');
    fixture.hooks.beforeRead = () => Promise.reject(new FileOperationError('read', 'other', path));
    await fixture.runJob();
    fixture.hooks.beforeRead = undefined;
    return { ...fixture, path };
  }

  test('has status error and no text', async () => {
    const { engine, path } = await failUpdate();

    expect(await engine.indexReader.findFile(path)).toMatchObject({
      status: 'error',
      skipReason: 'unreadable',
      contentId: null,
    });
  });

  test('is retried by the next update', async () => {
    const { runJob, searchNames } = await failUpdate();

    await runJob();

    expect(await searchNames('banana')).toEqual(['a.txt']);
  });
});

test('a newer extractor reads the files of its format again', async () => {
  const { executeOnWriter, runJob } = await createIndexedFixture({ 'a.html': 'x', 'b.txt': 'x' });
  await executeOnWriter(`UPDATE files SET extractor_version = 0 WHERE extension = 'html';
    UPDATE index_state SET rules_fingerprint = 'an earlier release'`);

  expect(await runJob()).toMatchObject({ extractedCount: 1 });
});

test('a rebuild reads every readable file again', async () => {
  const fixture = await createIndexedFixture({ 'a.txt': 'apple', 'b.docx': 'x', 'c.jpg': 'x' });

  expect(await fixture.runJob('rebuild')).toMatchObject({ extractedCount: 2 });
  expect(await fixture.searchNames('apple')).toEqual(['a.txt']);
});

describe('no entry is lost', () => {
  test.each(['update', 'rebuild'] as const)(
    'to an unmounted volume during a job of kind %s',
    async (kind) => {
      const fixture = await createIndexedFixture({ [`${SD_CARD}/Docs/a.txt`]: 'apple' });
      fixture.unmountSdCard();

      expect(await fixture.runJob(kind)).toMatchObject({ state: 'done', queuedCount: 0 });
      expect(await fixture.searchNames('apple')).toEqual(['a.txt']);
    },
  );

  test('to a volume that is unmounted between the scan and the extraction', async () => {
    const fixture = await createIndexedFixture({ [`${SD_CARD}/a.txt`]: 'apple' });
    fixture.hooks.beforeRead = fixture.unmountSdCard;

    await fixture.runJob('rebuild');

    expect(await fixture.searchNames('apple')).toEqual(['a.txt']);
  });

  test('to a volume that is unmounted only while a rebuild reads its file', async () => {
    const fixture = await createIndexedFixture({ [`${SD_CARD}/a.txt`]: 'apple' });
    fixture.hooks.beforeRead = (name) =>
      Promise.reject(new FileOperationError('read', 'not-found', name));

    await fixture.runJob('rebuild');

    expect(await fixture.searchNames('apple')).toEqual(['a.txt']);
  });

  test.each(['permission-denied', 'not-found', 'other'] as const)(
    'to a listing that fails with %s',
    async (errorCode) => {
      const fixture = await createIndexedFixture({ 'Docs/a.txt': 'x', 'Docs/sub/b.txt': 'x' });
      fixture.hooks.onList = (path) =>
        path.includes('/Docs') ? { kind: 'failed', errorCode } : undefined;

      await fixture.runJob();

      expect(await fixture.searchNames('x')).toEqual(['a.txt', 'b.txt']);
    },
  );

  test('to access that is revoked during the scan and makes listings empty', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple', 'Docs/b.txt': 'apple' });
    fixture.hooks.onList = () => {
      fixture.setAccess(false);
      return { kind: 'listed', entries: [] };
    };

    expect(await fixture.runJob()).toMatchObject({ state: 'failed', errorCode: 'access-revoked' });
    expect(await fixture.searchNames('apple')).toEqual(['a.txt', 'b.txt']);
  });

  test('to a listing that is empty only while the walk passes it', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple', 'Docs/b.txt': 'apple' });
    fixture.hooks.onList = () => {
      fixture.hooks.onList = undefined;
      return { kind: 'listed', entries: [] };
    };

    await fixture.runJob();

    expect(await fixture.searchNames('apple')).toEqual(['a.txt', 'b.txt']);
  });

  test('to access that is revoked during the extraction', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple' });
    fixture.hooks.beforeRead = (name) => {
      fixture.setAccess(false);
      throw new FileOperationError('read', 'permission-denied', name);
    };

    expect(await fixture.runJob('rebuild')).toMatchObject({ errorCode: 'access-revoked' });
    expect(await fixture.searchNames('apple')).toEqual(['a.txt']);
  });

  test('to a cancelled scan', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple', 'Docs/sub/b.txt': 'apple' });
    rmSync(fixture.storage.resolvePath('a.txt'));
    fixture.hooks.onList = () => {
      fixture.indexer.cancelJob();
      return undefined;
    };

    await fixture.runJob();
    await fixture.waitForWrites();

    expect(await fixture.searchNames('apple')).toEqual(['a.txt', 'b.txt']);
  });

  test('to a cancelled rebuild', async () => {
    const fixture = await createIndexedFixture({ 'a.txt': 'apple', 'b.txt': 'apple' });
    fixture.hooks.afterRead = () => fixture.indexer.cancelJob();

    const job = await fixture.runJob('rebuild');
    await fixture.waitForWrites();

    expect(job.state).toBe('cancelled');
    expect(await fixture.searchNames('apple')).toEqual(['a.txt', 'b.txt']);
  });
});

test('a file that changed on a volume that was unmounted is read once it is mounted', async () => {
  const fixture = await createIndexedFixture({ [`${SD_CARD}/a.txt`]: 'apple' });
  fixture.storage.writeFile(`${SD_CARD}/a.txt`, 'banana');
  fixture.hooks.beforeRead = fixture.unmountSdCard;
  await fixture.runJob();

  fixture.hooks.beforeRead = undefined;
  fixture.mountSdCard();
  await fixture.runJob();

  expect(await fixture.searchNames('banana')).toEqual(['a.txt']);
});
