import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createAndroidBackButton } from '../../src/android/createAndroidBackButton';
import { App } from '../../src/application/App';
import type { Database, DatabaseProvider } from '../../src/ports/Database';
import type { Services } from '../../src/ports/Services';
import { createFakePhone, type FakePhone } from '../fakes/createFakePhone';
import { addCleanup } from './cleanup';
import { createTestStorage, type TestStorage } from './createTestStorage';
import { prepareAppData, type LaunchOptions } from './prepareAppData';
import { waitUntil } from './waitUntil';
import { wrapConnections } from './wrapConnections';

export interface AppOptions extends LaunchOptions {
  /** Replaces ports, to inject a fault or to pick a date. */
  readonly overrideServices?: (services: Services) => Partial<Services>;
}

export interface TestApp {
  readonly storage: TestStorage;
  /** Change it inside `act`. */
  readonly phone: FakePhone;
  /** Ends the app, runs `changePhone`, and starts the app again on the same storage and phone. */
  readonly relaunchApp: (changePhone?: () => void) => Promise<void>;
}

/** Renders the whole app on real files and real SQLite, and waits for its first screen. */
export async function launchApp(options: AppOptions = {}): Promise<TestApp> {
  const storage = createTestStorage(options.files);
  await prepareAppData(storage, options);

  const phone = createFakePhone(options);
  const connections = new Set<Database>();
  const defaultServices: Services = {
    ...storage.services,
    ...phone.services,
    databaseProvider: trackConnections(storage.services.databaseProvider, connections),
    backButton: createAndroidBackButton(),
  };
  const services = { ...defaultServices, ...options.overrideServices?.(defaultServices) };

  async function startApp(): Promise<() => Promise<void>> {
    const { unmount } = await render(<App services={services} />);
    await screen.findAllByRole('button');
    return async () => {
      await unmount();
      await waitUntil(() => connections.size === 0);
    };
  }

  let stopApp = await startApp();
  addCleanup(() => stopApp());

  return {
    storage,
    phone,
    async relaunchApp(changePhone) {
      await stopApp();
      changePhone?.();
      stopApp = await startApp();
    },
  };
}

export async function pressSystemBack(): Promise<void> {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

function trackConnections(
  provider: DatabaseProvider,
  connections: Set<Database>,
): DatabaseProvider {
  return wrapConnections(provider, (database) => {
    connections.add(database);
    return {
      ...database,
      close: () => database.close().finally(() => connections.delete(database)),
    };
  });
}
