import { createFakePhone, type FakePhoneOptions } from '../../test/fakes/createFakePhone';
import { addCleanup } from '../../test/support/cleanup';
import { createTestStorage, type TestStorage } from '../../test/support/createTestStorage';
import type { Services } from '../ports/Services';
import { openRuntime } from './openRuntime';

function createServices(storage: TestStorage, options: FakePhoneOptions = {}): Services {
  return {
    ...storage.services,
    ...createFakePhone(options).services,
    backButton: { addHandler: () => () => undefined },
    datePicker: { pickDate: () => Promise.resolve(null) },
  };
}

test('a launch starts on the cached level without waiting for the store', async () => {
  const storage = createTestStorage();
  const firstRuntime = await openRuntime(createServices(storage, { level: 'premium' }));
  await firstRuntime.subscription.verifyPurchases();
  await firstRuntime.close();

  const runtime = await openRuntime(createServices(storage, { billing: { isResponding: false } }));
  addCleanup(() => runtime.close());

  expect(runtime.subscription.store.getState().level).toBe('premium');
});

test('a failed launch closes the database connections that it opened', async () => {
  const services = createServices(createTestStorage());
  const launchError = new Error('Permission check failed');
  const closeSpies: jest.SpyInstance[] = [];

  const launch = openRuntime({
    ...services,
    storagePermission: {
      ...services.storagePermission,
      isGranted: () => Promise.reject(launchError),
    },
    databaseProvider: {
      ...services.databaseProvider,
      async openDatabase(name, role) {
        const database = await services.databaseProvider.openDatabase(name, role);
        closeSpies.push(jest.spyOn(database, 'close'));
        return database;
      },
    },
  });

  await expect(launch).rejects.toBe(launchError);
  expect(closeSpies.map((spy) => spy.mock.calls.length)).toEqual([1, 1, 1]);
});
