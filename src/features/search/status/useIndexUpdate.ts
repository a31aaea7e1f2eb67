import { useStore } from 'zustand';

import { isJobRunning } from '../../../engine/indexing/IndexJob';
import { useRuntime } from '../../../state/RuntimeContext';
import { useRunAction } from '../../../state/useRunAction';

export function useIndexUpdate() {
  const { engine, indexManager } = useRuntime();
  const runAction = useRunAction();
  const isUpdating = useStore(engine.indexer.jobStore, isJobRunning);

  /** Also continues a paused or stopped job. */
  function startUpdate(): void {
    runAction(() => indexManager.startJob('update'), 'Indexing didn’t start. Try again.');
  }

  return { isUpdating, startUpdate };
}
