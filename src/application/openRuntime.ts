import { createStorageAccess } from '../domain/access/createStorageAccess';
import {
  createCrashReporting,
  installLaunchErrorHandlers,
} from '../domain/crash-reporting/createCrashReporting';
import { createFileOperations } from '../domain/file-operations/createFileOperations';
import { createIndexManager } from '../domain/indexing/createIndexManager';
import { createSubscription } from '../domain/subscription/createSubscription';
import { createViewQuota } from '../domain/subscription/createViewQuota';
import { openEngine } from '../engine/openEngine';
import type { Services } from '../ports/Services';
import type { Runtime } from '../state/RuntimeContext';
import { createSearchHistory } from '../user-data/createSearchHistory';
import { openUserData } from '../user-data/openUserData';
import { createCleanupStack, type CleanupStack } from './createCleanupStack';

/**
 * Waits for neither Google Play nor a file on shared storage. If it rejects, nothing stays open, so
 * the caller can retry.
 */
export async function openRuntime(services: Services): Promise<Runtime> {
  const cleanupStack = createCleanupStack();
  try {
    return await createRuntime(services, cleanupStack);
  } catch (error) {
    await cleanupStack.runCleanups();
    throw error;
  }
}

async function createRuntime(
  services: Services,
  { addCleanup, runCleanups }: CleanupStack,
): Promise<Runtime> {
  const { clock, crashReporter, databaseProvider, fileSystem } = services;

  installLaunchErrorHandlers(crashReporter);

  function closeOnCleanup<Resource extends { close(): Promise<void> }>(resource: Resource) {
    addCleanup(() => resource.close());
    return resource;
  }

  const userDataOpened = openUserData(databaseProvider).then(closeOnCleanup);
  const engineOpened = openEngine(services).then(closeOnCleanup);
  // If one fails, the other must still add its cleanup before the cleanups run.
  await Promise.allSettled([userDataOpened, engineOpened]);
  const userData = await userDataOpened;
  const engine = await engineOpened;
  const { indexer } = engine;

  const subscription = createSubscription(userData, services);
  addCleanup(() => subscription.dispose());

  const crashReporting = createCrashReporting({
    crashReporter,
    jobStore: indexer.jobStore,
    subscriptionStore: subscription.store,
    userData,
  });
  addCleanup(() => crashReporting.dispose());

  const getLevel = () => subscription.store.getState().level;
  const viewQuota = createViewQuota({ clock, getLevel, indexer, userData });
  addCleanup(() => viewQuota.dispose());

  const storageAccess = await createStorageAccess(services);
  addCleanup(() => storageAccess.dispose());

  const fileOperations = createFileOperations({ fileSystem, indexer, userData });
  void fileOperations.deleteTemporaryFiles();

  const indexManager = await createIndexManager({ engine, userData, storageAccess, services });
  addCleanup(() => indexManager.dispose());

  return {
    services,
    crashReporting,
    engine,
    fileOperations,
    indexManager,
    searchHistory: createSearchHistory(userData),
    storageAccess,
    subscription,
    viewQuota,
    close: runCleanups,
  };
}
