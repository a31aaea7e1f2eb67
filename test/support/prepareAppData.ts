import { openRuntime } from '../../src/application/openRuntime';
import type { IndexSettings } from '../../src/engine/indexing/IndexSettings';
import { runJobToCompletion } from '../../src/engine/indexing/runJobToCompletion';
import type { Runtime } from '../../src/state/RuntimeContext';
import { createFakePhone, type FakePhoneOptions } from '../fakes/createFakePhone';
import type { FileTree, TestStorage } from './createTestStorage';

export interface LaunchOptions extends FakePhoneOptions {
  readonly files?: FileTree;
  /** `true` starts on a fresh install. By default the files are indexed before the launch. */
  readonly isFirstLaunch?: boolean;
  /** Changes to the default index settings. */
  readonly getSettings?: (storage: TestStorage) => Partial<IndexSettings>;
  /** Runs after indexing and before the launch, to store history or other user data. */
  readonly prepareData?: (runtime: Runtime, storage: TestStorage) => Promise<unknown>;
}

/** Leaves the databases as an earlier launch with storage access would have. */
export async function prepareAppData(storage: TestStorage, options: LaunchOptions): Promise<void> {
  if (options.isFirstLaunch) {
    return;
  }
  const fakePhone = createFakePhone({
    ...options,
    device: { ...options.device, isAccessGranted: true },
  });
  const runtime = await openRuntime({ ...storage.services, ...fakePhone.services });
  try {
    const { settings } = runtime.indexManager.store.getState();
    await runtime.indexManager.completeSetup({ ...settings, ...options.getSettings?.(storage) });
    await runJobToCompletion(runtime.engine.indexer, 'update');
    await options.prepareData?.(runtime, storage);
  } finally {
    await runtime.close();
  }
}
