import { debounce, throttle } from 'es-toolkit/function';

import {
  isFeatureAllowed,
  type SubscriptionLevel,
} from '../../../domain/subscription/levelCapabilities';
import { isJobFinished, type IndexJob } from '../../../engine/indexing/IndexJob';
import { DEFAULT_VIEW } from '../../../engine/search/ResultView';
import type { Runtime } from '../../../state/RuntimeContext';
import type { SearchSession } from './SearchSession';

/** A batch of file actions reports every file. */
const SYNC_THROTTLE_MS = 300;
const CHECK_DEBOUNCE_MS = 1000;

/** Makes `session` follow the index and the subscription. Returns the function that ends it. */
export function bindSessionToRuntime(
  session: SearchSession,
  { engine, subscription }: Pick<Runtime, 'engine' | 'subscription'>,
): () => void {
  const syncResults = throttle(() => void session.syncResults(), SYNC_THROTTLE_MS);
  // A copied or modified file can be a new result.
  const checkForChanges = debounce(() => void session.checkForChanges(), CHECK_DEBOUNCE_MS);

  function handleJobChange(job: IndexJob, previousJob: IndexJob): void {
    if (job.state !== previousJob.state && isJobFinished(job)) {
      void session.checkForChanges();
    }
  }

  function removeLockedFeatures(level: SubscriptionLevel): void {
    if (!isFeatureAllowed(level, 'searchInResults') && session.store.getState().scopeDepth > 0) {
      session.returnToResults(0);
    }
    if (!isFeatureAllowed(level, 'sortAndFilter')) {
      void session.changeView(DEFAULT_VIEW);
    }
  }

  const cleanups = [
    engine.indexer.addFileChangeListener(syncResults),
    engine.indexer.addFileChangeListener(checkForChanges),
    engine.indexer.jobStore.subscribe(handleJobChange),
    engine.resetCountStore.subscribe(session.resetResults),
    subscription.store.subscribe(({ level }) => removeLockedFeatures(level)),
    syncResults.cancel,
    checkForChanges.cancel,
    session.resetResults,
  ];
  return () => cleanups.forEach((cleanup) => cleanup());
}
