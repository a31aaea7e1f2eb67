import { dirname, join } from 'node:path';
import { inspect } from 'node:util';

import { createFakeCrashReporter } from '../../test/fakes/createFakeCrashReporter';
import { createFakePhone, type FakePhoneOptions } from '../../test/fakes/createFakePhone';
import { searchNames } from '../../test/indexing/inspectIndex';
import { addCleanup } from '../../test/support/cleanup';
import { createTestStorage, SD_CARD, type TestStorage } from '../../test/support/createTestStorage';
import { prepareAppData } from '../../test/support/prepareAppData';
import { waitUntil } from '../../test/support/waitUntil';
import { wrapConnections } from '../../test/support/wrapConnections';
import { UnsupportedSchemaError } from '../database/runMigrations';
import type { Database } from '../ports/Database';
import type { Services } from '../ports/Services';
import type { Runtime } from '../state/RuntimeContext';
import { openRuntime } from './openRuntime';

const PORT_ERROR = new Error('Native call failed');

function createServices(storage: TestStorage, options: FakePhoneOptions = {}): Services {
  return { ...storage.services, ...createFakePhone(options).services };
}

/** Returns `services` with a provider that passes each new connection to `onOpen`. */
function observeConnections(services: Services, onOpen: (database: Database) => unknown): Services {
  return {
    ...services,
    databaseProvider: wrapConnections(services.databaseProvider, async (database) => {
      await onOpen(database);
      return database;
    }),
  };
}

async function launchRuntime(services: Services): Promise<Runtime> {
  const runtime = await openRuntime(services);
  addCleanup(() => runtime.close());
  return runtime;
}

async function createIndexedStorage(): Promise<TestStorage> {
  const storage = createTestStorage({ 'a.txt': 'apple', [`${SD_CARD}/b.txt`]: 'apple' });
  await prepareAppData(storage, {
    getSettings: () => ({ rootPaths: [storage.internalPath, storage.sdCardPath] }),
  });
  return storage;
}

test('a launch starts on the cached level without waiting for the store', async () => {
  const storage = createTestStorage();
  const firstRuntime = await openRuntime(createServices(storage, { level: 'premium' }));
  await firstRuntime.subscription.verifyPurchases();
  await firstRuntime.close();

  const runtime = await launchRuntime(
    createServices(storage, { billing: { isResponding: false } }),
  );

  expect(runtime.subscription.store.getState().level).toBe('premium');
});

describe('a launch keeps the index searchable', () => {
  test.each([
    {
      cause: 'the volumes cannot be listed',
      injectFault: ({ fileSystem }: Services) =>
        jest.spyOn(fileSystem, 'listVolumes').mockRejectedValue(PORT_ERROR),
    },
    {
      cause: 'the access check fails',
      injectFault: ({ storagePermission }: Services) =>
        jest.spyOn(storagePermission, 'isGranted').mockRejectedValue(PORT_ERROR),
    },
    {
      cause: 'the network check fails',
      injectFault: ({ networkMonitor }: Services) =>
        jest.spyOn(networkMonitor, 'isOnline').mockRejectedValue(PORT_ERROR),
    },
  ])('when $cause', async ({ injectFault }) => {
    const services = createServices(await createIndexedStorage());
    injectFault(services);

    const { engine } = await launchRuntime(services);

    expect(await searchNames(engine, 'apple')).toEqual(['a.txt', 'b.txt']);
  });

  test('on a full disk', async () => {
    const services = observeConnections(createServices(await createIndexedStorage()), (database) =>
      database.executeScript('PRAGMA max_page_count = 1'),
    );

    const { engine } = await launchRuntime(services);

    expect(await searchNames(engine, 'apple')).toEqual(['a.txt', 'b.txt']);
  });

  test('when the user’s data is corrupt', async () => {
    const storage = await createIndexedStorage();
    storage.writeFile(join(dirname(storage.indexPath), 'user-data.db'), 'garbage'.repeat(200));

    const { engine } = await launchRuntime(createServices(storage));

    expect(await searchNames(engine, 'apple')).toEqual(['a.txt', 'b.txt']);
  });

  test('when the volume of an interrupted copy does not respond', async () => {
    const storage = await createIndexedStorage();
    const services = createServices(storage);
    const deleteFile = jest
      .spyOn(services.fileSystem, 'deleteFile')
      .mockReturnValue(new Promise(() => undefined));
    const firstRuntime = await openRuntime(services);
    void firstRuntime.fileOperations.transferFiles({
      kind: 'copy',
      files: [],
      directoryPath: storage.sdCardPath,
      resolveConflict: () => Promise.resolve(null),
    });
    await waitUntil(() => deleteFile.mock.calls.length > 0);
    await firstRuntime.close();

    const { engine } = await launchRuntime(services);

    expect(await searchNames(engine, 'apple')).toEqual(['a.txt', 'b.txt']);
  });
});

describe('a launch that finds an index from a newer version', () => {
  async function createNewerIndex(): Promise<TestStorage> {
    const storage = createTestStorage();
    const database = await storage.services.databaseProvider.openDatabase('index', 'writer');
    await database.executeScript('PRAGMA user_version = 1000');
    await database.close();
    return storage;
  }

  test('closes the database connections that it opened', async () => {
    const closeSpies: jest.SpyInstance[] = [];
    const services = observeConnections(createServices(await createNewerIndex()), (database) =>
      closeSpies.push(jest.spyOn(database, 'close')),
    );

    await expect(openRuntime(services)).rejects.toThrow(UnsupportedSchemaError);

    expect(closeSpies.map((spy) => spy.mock.calls.length)).toEqual([1, 1]);
  });

  test('still keeps the message of a fatal error out of the native crash', async () => {
    const crashReporter = createFakeCrashReporter();
    const services = { ...createServices(await createNewerIndex()), crashReporter };
    await Promise.allSettled([openRuntime(services)]);

    const nativeCrash = crashReporter.simulateFatalError(new Error('path=/Diagnosis.txt'));

    expect(inspect(nativeCrash)).not.toContain('Diagnosis');
  });
});
