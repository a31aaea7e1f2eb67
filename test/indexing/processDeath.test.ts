import { spawnSync } from 'node:child_process';

import Sqlite from 'better-sqlite3';
import fc from 'fast-check';

import type { Engine } from '../../src/engine/Engine';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import { openEngine } from '../../src/engine/openEngine';
import { createIndexedEngine, openTestEngine } from '../support/createIndexedEngine';
import { createTestStorage, type TestStorage } from '../support/createTestStorage';
import { buildTextFiles } from './createIndexingFixture';
import { readEntries, searchItems, searchNames } from './inspectIndex';
import type { KillableJobOptions } from './runKillableJob';

/** Returns whether the process was killed before it finished the job. */
function runKillableJob(
  { indexPath, internalPath }: TestStorage,
  trigger: Pick<KillableJobOptions, 'fatalCallNumber' | 'fatalPath'>,
): boolean {
  const options: KillableJobOptions = { indexPath, rootPath: internalPath, ...trigger };
  const { signal, status, stderr } = spawnSync(process.execPath, [
    '--require',
    require.resolve('tsx/cjs'),
    require.resolve('./runKillableJob'),
    JSON.stringify(options),
  ]);
  if (status) {
    throw new Error(`Job process failed: status=${status}, stderr=${stderr.toString()}`);
  }
  return signal === 'SIGKILL';
}

async function summarizeIndex(engine: Engine, storage: TestStorage) {
  const items = await searchItems(engine, 'first last');
  const entries = await readEntries(engine, storage);
  const database = new Sqlite(storage.indexPath);
  const rowCounts = ['chunks', 'chunk_index', 'contents', 'extraction_queue'].map((table) =>
    database.prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
  );
  const integrity = database.pragma('integrity_check', { simple: true });
  database.close();
  return { scores: items.map((item) => [item.name, item.score]), entries, rowCounts, integrity };
}

test('a job that is killed at random moments ends with the index of an uninterrupted one', async () => {
  const files = buildTextFiles(24, 40_000);
  const reference = await createIndexedEngine(files);
  const storage = createTestStorage(files);
  const callNumbers = fc.sample(fc.noBias(fc.integer({ min: 1, max: 60 })), {
    seed: 1,
    numRuns: 8,
  });

  for (const fatalCallNumber of callNumbers.sort((left, right) => left - right)) {
    expect(runKillableJob(storage, { fatalCallNumber })).toBe(true);
    const partialEngine = await openEngine(storage.services);
    expect(partialEngine.resetCountStore.getState()).toBe(0);
    expect(await searchNames(partialEngine, 'first')).toEqual(
      await searchNames(partialEngine, 'last'),
    );
    await partialEngine.close();
  }
  const engine = await openTestEngine(storage);
  await runJobToCompletion(engine.indexer, 'update');

  expect(await summarizeIndex(engine, storage)).toEqual({
    ...(await summarizeIndex(reference.engine, reference.storage)),
    integrity: 'ok',
  });
});

test('a file that kills the process is skipped after 3 attempts, and no other file is', async () => {
  const storage = createTestStorage(buildTextFiles(20, 10));
  const trigger = { fatalPath: storage.resolvePath('group2/file10.txt') };

  const kills = Array.from({ length: 4 }, () => runKillableJob(storage, trigger));

  const engine = await openTestEngine(storage);
  expect(kills).toEqual([true, true, true, false]);
  expect(await engine.indexReader.findFile(trigger.fatalPath)).toMatchObject({
    skipReason: 'corrupt',
  });
  expect(await searchNames(engine, 'first')).toHaveLength(19);
  expect(await runJobToCompletion(engine.indexer, 'update')).toMatchObject({ extractedCount: 0 });
});
