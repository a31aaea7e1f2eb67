import { useRuntime } from './RuntimeContext';
import { useRunAction } from './useRunAction';

const START_FAILURE_MESSAGE = 'Indexing didn’t start. Try again.';

/** Returns the index job's commands as event handlers that show their failure. */
export function useJobCommands() {
  const { indexManager } = useRuntime();
  const runAction = useRunAction();

  return {
    /** Also continues a paused, cancelled or failed job. */
    startUpdate: () => runAction(() => indexManager.startJob('update'), START_FAILURE_MESSAGE),
    startRebuild: (onStarted: () => void) =>
      runAction(() => indexManager.startJob('rebuild').then(onStarted), START_FAILURE_MESSAGE),
    pauseJob: () => runAction(() => indexManager.pauseJob()),
    cancelJob: () => runAction(() => indexManager.cancelJob()),
  };
}
