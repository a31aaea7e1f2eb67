import { writeFileSync } from 'node:fs';

import { createFakeDevice, type FakeDeviceState } from '../../../test/fakes/createFakeDevice';
import { searchNames } from '../../../test/indexing/inspectIndex';
import { overwriteTable } from '../../../test/indexing/overwriteTable';
import { addCleanup } from '../../../test/support/cleanup';
import { createTestStorage, type TestStorage } from '../../../test/support/createTestStorage';
import { openTestUserData } from '../../../test/support/openTestUserData';
import type { IndexJobState } from '../../engine/indexing/IndexJob';
import { createDefaultIndexSettings } from '../../engine/indexing/IndexSettings';
import { openEngine } from '../../engine/openEngine';
import { waitForState } from '../../engine/waitForState';
import { createSearchHistory } from '../../user-data/createSearchHistory';
import { createStorageAccess } from '../access/createStorageAccess';
import { createIndexManager } from './createIndexManager';
import { addExclusion } from './settingsUpdates';

async function launchManager(storage: TestStorage, deviceState?: Partial<FakeDeviceState>) {
  const device = createFakeDevice(deviceState);
  const services = { ...storage.services, ...device.services };
  const engine = await openEngine(services);
  const userData = await openTestUserData(storage);
  const storageAccess = await createStorageAccess(services);
  const manager = await createIndexManager({ engine, userData, storageAccess, services });
  const { jobStore } = engine.indexer;

  function closeApp(): Promise<void> {
    manager.dispose();
    return engine.close();
  }
  addCleanup(closeApp);

  return {
    storage,
    device,
    engine,
    userData,
    manager,
    closeApp,
    getJobState: () => jobStore.getState().state,
    waitForJob: (state: IndexJobState) => waitForState(jobStore, (job) => job.state === state),
  };
}

/** Resolves while the first job is running. */
async function launchAndStartJob() {
  const storage = createTestStorage({ 'a.txt': 'apple', 'Docs/b.txt': 'apple' });
  const launch = await launchManager(storage);
  await launch.manager.completeSetup({
    ...launch.manager.store.getState().settings,
    maxFileSizeMb: 10,
  });
  return launch;
}

async function createIndexedStorage(): Promise<TestStorage> {
  const { waitForJob, closeApp, storage } = await launchAndStartJob();
  await waitForJob('done');
  await closeApp();
  return storage;
}

test('the first launch offers the internal volume and starts no job', async () => {
  const { manager, storage, getJobState } = await launchManager(createTestStorage());

  expect(manager.store.getState()).toMatchObject({
    settings: createDefaultIndexSettings([storage.internalPath]),
    isSetupComplete: false,
    hasIndex: false,
  });
  expect(getJobState()).toBe('idle');
});

test('a later launch updates the index', async () => {
  const storage = await createIndexedStorage();
  storage.writeFile('c.txt', 'pear');

  const { engine, waitForJob } = await launchManager(storage);
  await waitForJob('done');

  expect(await searchNames(engine, 'pear')).toEqual(['c.txt']);
});

test('a launch in the background pauses its update', async () => {
  const { getJobState } = await launchManager(await createIndexedStorage(), {
    isForeground: false,
  });

  expect(getJobState()).toBe('paused');
});

describe('a launch without access', () => {
  async function launchWithoutAccess() {
    return launchManager(await createIndexedStorage(), { isAccessGranted: false });
  }

  test('keeps the index', async () => {
    const { manager } = await launchWithoutAccess();

    expect(manager.store.getState().hasIndex).toBe(true);
  });

  test('refuses to start a job', async () => {
    const { manager, getJobState } = await launchWithoutAccess();

    await manager.startJob('update');

    expect(getJobState()).toBe('idle');
  });

  test('updates the index once access is granted', async () => {
    const { device, waitForJob } = await launchWithoutAccess();

    await device.services.storagePermission.openSettings();

    expect(await waitForJob('done')).toMatchObject({ scannedCount: 2 });
  });
});

test('leaving the app pauses the job', async () => {
  const { device, getJobState } = await launchAndStartJob();

  device.store.setState({ isForeground: false });

  expect(getJobState()).toBe('paused');
});

test('returning to the app resumes the job that leaving it paused', async () => {
  const { device, waitForJob } = await launchAndStartJob();
  device.store.setState({ isForeground: false });

  device.store.setState({ isForeground: true });

  expect(await waitForJob('done')).toMatchObject({ indexedCount: 2 });
});

test('returning to the app does not resume a job that the user paused', async () => {
  const { device, manager, getJobState } = await launchAndStartJob();
  await manager.pauseJob();

  device.store.setState({ isForeground: false });
  device.store.setState({ isForeground: true });

  expect(getJobState()).toBe('paused');
});

test('the wake lock is held only while a job runs', async () => {
  const { device, waitForJob } = await launchAndStartJob();
  expect(device.store.getState().isWakeLockHeld).toBe(true);

  await waitForJob('done');

  expect(device.store.getState().isWakeLockHeld).toBe(false);
});

test.each(['pauseJob', 'cancelJob'] as const)(
  'after %s, only the user restarts indexing in a later launch',
  async (command) => {
    const firstLaunch = await launchAndStartJob();
    await firstLaunch.manager[command]();
    await firstLaunch.closeApp();

    const { manager, engine, getJobState, waitForJob } = await launchManager(firstLaunch.storage);
    await manager.updateSettings(() => ({ maxFileSizeMb: 20 }));
    expect(getJobState()).toBe('idle');
    await manager.startJob('update');
    await waitForJob('done');

    expect(await searchNames(engine, 'apple')).toEqual(['a.txt', 'b.txt']);
  },
);

test('a rebuild replaces a running update', async () => {
  const { manager, waitForJob } = await launchAndStartJob();

  await manager.startJob('rebuild');

  expect(await waitForJob('done')).toMatchObject({ kind: 'rebuild', indexedCount: 2 });
});

test('a new root is indexed without a further command', async () => {
  const { manager, storage, engine, waitForJob } = await launchAndStartJob();
  await waitForJob('done');
  storage.writeFile(`${storage.sdCardPath}/c.txt`, 'pear');

  await manager.updateSettings(() => ({ rootPaths: [storage.internalPath, storage.sdCardPath] }));
  await waitForJob('done');

  expect(await searchNames(engine, 'pear')).toEqual(['c.txt']);
});

test('concurrent updates of one setting both take effect', async () => {
  const { manager } = await launchAndStartJob();

  await Promise.all([
    manager.updateSettings(addExclusion('/first')),
    manager.updateSettings(addExclusion('/second')),
  ]);

  expect(manager.store.getState().settings.excludedPaths).toEqual(['/first', '/second']);
});

test('invalid settings are rejected and change nothing', async () => {
  const { manager } = await launchAndStartJob();

  await expect(manager.updateSettings(() => ({ maxFileSizeMb: 0 }))).rejects.toThrow();

  expect(manager.store.getState().settings.maxFileSizeMb).toBe(10);
});

describe('a launch that finds invalid settings', () => {
  async function launchWithInvalidSettings() {
    const storage = await createIndexedStorage();
    const database = await storage.services.databaseProvider.openDatabase('user-data', 'writer');
    await database.executeScript("UPDATE records SET json = '{}' WHERE key = 'indexSettings'");
    await database.close();
    return launchManager(storage);
  }

  test('starts no job on the defaults, which lack the exclusions', async () => {
    const { getJobState } = await launchWithInvalidSettings();

    expect(getJobState()).toBe('idle');
  });

  test('uses the defaults for a job that the user starts', async () => {
    const { manager, waitForJob } = await launchWithInvalidSettings();

    await manager.startJob('update');

    expect(await waitForJob('done')).toMatchObject({ scannedCount: 2 });
  });
});

describe('a corrupt index', () => {
  test('found at launch is rebuilt with the saved settings', async () => {
    const firstLaunch = await launchAndStartJob();
    const { storage } = firstLaunch;
    await firstLaunch.manager.updateSettings(addExclusion(storage.resolvePath('Docs')));
    await firstLaunch.closeApp();
    writeFileSync(storage.indexPath, 'not a database'.repeat(100));

    const { engine, waitForJob } = await launchManager(storage);
    await waitForJob('done');

    expect(await searchNames(engine, 'apple')).toEqual(['a.txt']);
  });

  test('leaves the history intact', async () => {
    const storage = await createIndexedStorage();
    const query = {
      text: 'apple',
      syntax: 'simple',
      caseSensitive: false,
      maxTokenGap: 5,
    } as const;
    const historyEntry = { query, mode: 'full', searchedAtMs: 0 } as const;
    await createSearchHistory(await openTestUserData(storage)).addEntry(historyEntry);
    writeFileSync(storage.indexPath, 'not a database'.repeat(100));

    const { userData } = await launchManager(storage);

    expect(createSearchHistory(userData).store.getState()).toEqual([historyEntry]);
  });

  test.each([
    { finder: 'the launch', tableName: 'index_state' },
    { finder: 'a job', tableName: 'directories' },
    { finder: 'a search', tableName: 'chunks' },
  ])('that $finder finds is reported and rebuilt', async ({ tableName }) => {
    const storage = await createIndexedStorage();
    overwriteTable(storage.indexPath, tableName);

    const { manager, engine, waitForJob } = await launchManager(storage);
    await Promise.allSettled([searchNames(engine, 'apple')]);
    await waitForJob('done');

    expect(manager.store.getState().wasIndexReset).toBe(true);
    expect(await searchNames(engine, 'apple')).toEqual(['a.txt', 'b.txt']);
  });
});
