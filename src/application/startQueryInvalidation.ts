import type { QueryClient } from '@tanstack/react-query';
import { throttle } from 'es-toolkit/function';

import { INDEX_QUERY_SCOPE, STORAGE_QUERY_SCOPE } from '../state/queryKeys';
import type { Runtime } from '../state/RuntimeContext';

/** A batch of file actions reports every file, and a job reports several times a second. */
const CHANGE_THROTTLE_MS = 300;
const PROGRESS_THROTTLE_MS = 2000;

/** Invalidates each query scope on the events that change its data. Returns the stop function. */
export function startQueryInvalidation(runtime: Runtime, queryClient: QueryClient): () => void {
  const { engine, indexManager, services, storageAccess } = runtime;

  function createInvalidator(scope: string, throttleMs: number) {
    return throttle(() => void queryClient.invalidateQueries({ queryKey: [scope] }), throttleMs);
  }

  const invalidateStorage = createInvalidator(STORAGE_QUERY_SCOPE, CHANGE_THROTTLE_MS);
  const invalidateIndex = createInvalidator(INDEX_QUERY_SCOPE, CHANGE_THROTTLE_MS);
  const invalidateIndexOnProgress = createInvalidator(INDEX_QUERY_SCOPE, PROGRESS_THROTTLE_MS);

  const cleanups = [
    engine.indexer.jobStore.subscribe((job, previousJob) =>
      job.state === previousJob.state ? invalidateIndexOnProgress() : invalidateIndex(),
    ),
    engine.indexer.addFileChangeListener(invalidateIndex),
    indexManager.store.subscribe(invalidateIndex),

    engine.indexer.addFileChangeListener(invalidateStorage),
    services.appLifecycle.addListener(invalidateStorage),
    storageAccess.store.subscribe(invalidateStorage),

    // The content IDs in cached data mean nothing in a replaced index.
    engine.resetCountStore.subscribe(() => void queryClient.resetQueries()),

    invalidateStorage.cancel,
    invalidateIndex.cancel,
    invalidateIndexOnProgress.cancel,
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
