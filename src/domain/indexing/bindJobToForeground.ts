import type { Indexer } from '../../engine/indexing/Indexer';
import { isJobRunning } from '../../engine/indexing/IndexJob';
import type { Services } from '../../ports/Services';

/**
 * Lets a job run only while the app is visible, and keeps the screen on meanwhile. Returning to the
 * app resumes only a job that leaving it paused. Returns the function that undoes the binding.
 */
export function bindJobToForeground(
  indexer: Indexer,
  { appLifecycle, wakeLock }: Pick<Services, 'appLifecycle' | 'wakeLock'>,
): () => void {
  let resumesOnReturn = false;

  function pauseInBackground(): void {
    if (!appLifecycle.isForeground() && isJobRunning(indexer.jobStore.getState())) {
      resumesOnReturn = true;
      indexer.pauseJob();
    }
  }

  function setWakeLock(isHeld: boolean): void {
    // Without the lock the job still runs, until the screen turns off.
    (isHeld ? wakeLock.acquire() : wakeLock.release()).catch(() => undefined);
  }

  const removeLifecycleListener = appLifecycle.addListener((isForeground) => {
    pauseInBackground();
    if (isForeground && resumesOnReturn) {
      resumesOnReturn = false;
      indexer.resumeJob();
    }
  });

  const removeJobListener = indexer.jobStore.subscribe((job, previousJob) => {
    if (isJobRunning(job) !== isJobRunning(previousJob)) {
      setWakeLock(isJobRunning(job));
      pauseInBackground();
    }
  });

  return () => {
    removeLifecycleListener();
    removeJobListener();
    setWakeLock(false);
  };
}
