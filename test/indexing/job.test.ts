import { renameSync, rmSync } from 'node:fs';

import type { IndexJobState } from '../../src/engine/indexing/IndexJob';
import { SD_CARD } from '../support/createTestStorage';
import {
  buildTextFiles,
  createIndexedFixture,
  createIndexingFixture,
} from './createIndexingFixture';

test('a job passes through scanning and extracting to done', async () => {
  const { indexer, runJob } = await createIndexingFixture({ 'a.txt': 'x' });
  const states = new Set<IndexJobState>([indexer.jobStore.getState().state]);
  indexer.jobStore.subscribe((job) => states.add(job.state));

  await runJob();

  expect([...states]).toEqual(['idle', 'scanning', 'extracting', 'done']);
});

test('a completed job records its time', async () => {
  const { device, runJob, engine } = await createIndexingFixture();
  device.store.setState({ fixedTimeMs: 1_900_000_000_000 });

  await runJob();

  expect((await engine.indexReader.getStatistics()).updatedAtMs).toBe(1_900_000_000_000);
});

test('starting a job while one runs does nothing', async () => {
  const { indexer, hooks, runJob } = await createIndexingFixture({ 'a.txt': 'x' });
  hooks.beforeRead = () => indexer.startJob('rebuild');

  expect(await runJob('update')).toMatchObject({ kind: 'update', extractedCount: 1 });
});

test('names are searchable before any content is read', async () => {
  const { hooks, runJob, searchNames } = await createIndexingFixture({ 'budget.txt': 'x' });
  let names: string[] | undefined;
  hooks.beforeRead = async () => (names ??= await searchNames('budget'));

  await runJob();

  expect(names).toEqual(['budget.txt']);
});

test('the most recently modified files are read first', async () => {
  const { hooks, runJob, storage } = await createIndexingFixture();
  for (const year of [2021, 2023, 2020, 2022]) {
    storage.writeFile(`${year}.txt`, 'x', new Date(year, 0));
  }
  const readNames = new Set<string>();
  hooks.beforeRead = (name) => readNames.add(name);

  await runJob();

  expect([...readNames]).toEqual(['2023.txt', '2022.txt', '2021.txt', '2020.txt']);
});

test('a resumed job does not read the files that it indexed before the pause', async () => {
  const { hooks, indexer, waitForJob } = await createIndexingFixture(buildTextFiles(40, 1));
  const readNames = new Set<string>();
  hooks.beforeRead = (name) => readNames.add(name).size === 30 && indexer.pauseJob();
  indexer.startJob('update');
  await waitForJob('paused');

  readNames.clear();
  indexer.resumeJob();

  expect(await waitForJob('done')).toMatchObject({ queuedCount: 40, indexedCount: 40 });
  expect(readNames.size).toBeLessThan(20);
});

test('a resumed scan lists no directory twice', async () => {
  const { hooks, indexer, waitForJob } = await createIndexingFixture({ 'a/b/c/d.txt': 'x' });
  const listedPaths: string[] = [];
  hooks.onList = (path) => {
    listedPaths.push(path);
    if (path.endsWith('/b')) {
      indexer.pauseJob();
    }
    return undefined;
  };
  indexer.startJob('update');
  await waitForJob('paused');

  indexer.resumeJob();

  expect(await waitForJob('done')).toMatchObject({ scannedCount: 1, indexedCount: 1 });
  expect(listedPaths).toEqual([...new Set(listedPaths)]);
});

test('repeated pauses during one file do not get it skipped', async () => {
  const { hooks, indexer, runJob, readEntries } = await createIndexingFixture({ 'a.txt': 'x' });
  let pauseCount = 0;
  hooks.beforeRead = () => {
    if (++pauseCount <= 6) {
      indexer.pauseJob();
      indexer.resumeJob();
    }
  };

  await runJob();

  expect(await readEntries()).toEqual({ 'a.txt': 'indexed' });
});

test('a root added during a pause is scanned on resuming', async () => {
  const fixture = await createIndexingFixture({ 'a.txt': 'apple', [`${SD_CARD}/b.txt`]: 'apple' });
  const { internalPath, sdCardPath } = fixture.storage;
  await fixture.applySettings({ rootPaths: [internalPath] });
  fixture.indexer.startJob('update');
  await fixture.waitForJob('extracting');
  fixture.indexer.pauseJob();

  await fixture.applySettings({ rootPaths: [internalPath, sdCardPath] });
  fixture.indexer.resumeJob();
  await fixture.waitForJob('done');

  expect(await fixture.searchNames('apple')).toEqual(['a.txt', 'b.txt']);
});

test('a file deleted between the scan and its extraction leaves the index', async () => {
  const { hooks, storage, runJob, readEntries } = await createIndexingFixture({ 'a.txt': 'x' });
  hooks.beforeRead = () => rmSync(storage.resolvePath('a.txt'));

  expect(await runJob()).toMatchObject({ state: 'done', queuedCount: 0, skippedCount: 0 });
  expect(await readEntries()).toEqual({});
});

test.each(['beforeRead', 'afterRead'] as const)(
  'a file that is moved at %s is indexed at its new path',
  async (moment) => {
    const fixture = await createIndexingFixture({ 'a.txt': 'apple' });
    const sourcePath = fixture.storage.resolvePath('a.txt');
    const targetPath = fixture.storage.resolvePath('b.txt');
    fixture.hooks[moment] = () => {
      fixture.hooks[moment] = undefined;
      renameSync(sourcePath, targetPath);
      return fixture.indexer.applyFileChange({ kind: 'moved', sourcePath, targetPath });
    };

    await fixture.runJob();

    expect(await fixture.readEntries()).toEqual({ 'b.txt': 'indexed' });
    expect(await fixture.searchNames('apple')).toEqual(['b.txt']);
  },
);

test('text that a job read does not overwrite a newer version', async () => {
  const fixture = await createIndexingFixture({ 'a.txt': 'apple' });
  fixture.hooks.afterRead = () => {
    fixture.hooks.afterRead = undefined;
    const path = fixture.storage.writeFile('a.txt', 'banana');
    return fixture.indexer.applyFileChange({ kind: 'modified', path });
  };

  await fixture.runJob();

  expect(await fixture.searchNames('banana')).toEqual(['a.txt']);
});

describe('a search during a job', () => {
  // Each file spans several read blocks, and all of them span several transactions.
  const files = buildTextFiles(8, 120_000);

  test('finds the end of every file whose start it finds', async () => {
    const { hooks, runJob, searchNames } = await createIndexingFixture(files);
    const resultCounts = new Set<number>();
    const partialNames: string[] = [];
    hooks.beforeRead = async () => {
      const startNames = await searchNames('first');
      const endNames = await searchNames('last');
      resultCounts.add(startNames.length);
      partialNames.push(...startNames.filter((name) => !endNames.includes(name)));
    };

    expect(await runJob()).toMatchObject({ indexedCount: 8 });
    expect(partialNames).toEqual([]);
    expect(resultCounts.size).toBeGreaterThan(1);
  });

  test('finds every file once throughout a rebuild', async () => {
    const { hooks, runJob, searchNames } = await createIndexedFixture(files);
    const resultCounts = new Set<number>();
    hooks.beforeRead = async () => resultCounts.add((await searchNames('first last')).length);

    expect(await runJob('rebuild')).toMatchObject({ indexedCount: 8 });
    expect([...resultCounts]).toEqual([8]);
  });
});

describe('a full disk', () => {
  async function createFullDiskFixture() {
    const fixture = await createIndexingFixture(buildTextFiles(30, 20_000));
    await fixture.executeOnWriter('PRAGMA max_page_count = 85');
    return fixture;
  }

  test('leaves the files that were indexed before the failure searchable', async () => {
    const { runJob, searchNames } = await createFullDiskFixture();

    const job = await runJob();

    expect(job).toMatchObject({ state: 'failed', errorCode: 'disk-full' });
    expect(job.indexedCount).toBeGreaterThan(0);
    expect(await searchNames('first last')).toHaveLength(job.indexedCount);
  });

  test('gets no file skipped, however often the job fails', async () => {
    const { runJob, executeOnWriter, searchNames } = await createFullDiskFixture();
    for (let attempt = 0; attempt < 4; attempt++) {
      await runJob();
    }

    await executeOnWriter('PRAGMA max_page_count = 100000');
    await runJob();

    expect(await searchNames('first last')).toHaveLength(30);
  });
});
