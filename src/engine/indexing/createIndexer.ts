import { createTaskQueue } from '../../database/createTaskQueue';
import { ignoreDatabaseError } from '../../database/ignoreDatabaseError';
import type { EngineServices } from '../../ports/Services';
import { compactIndex } from '../storage/compactIndex';
import { createContentStore } from '../storage/createContentStore';
import type { RecoverableIndex } from '../storage/openRecoverableIndex';
import { applyIndexRules } from './applyIndexRules';
import { createFileIndexer } from './createFileIndexer';
import { createJobPhases } from './createJobPhases';
import { createJobRunner } from './createJobRunner';
import type { Indexer } from './Indexer';
import type { IndexingContext } from './IndexingContext';
import type { IndexJobKind } from './IndexJob';
import { createDefaultIndexSettings, type IndexSettings } from './IndexSettings';

/** Lets one cleanup serve a whole batch of file actions. */
const CLEANUP_DELAY_MS = 1_000;

const INITIAL_SETTINGS = createDefaultIndexSettings([]);

interface ClosableIndexer extends Indexer {
  /** Cancels the job, and waits for its writes and for a scheduled cleanup. */
  close(): Promise<void>;
}

export async function createIndexer(
  services: EngineServices,
  { getDatabase, getWriteQueue, resetCountStore }: RecoverableIndex,
): Promise<ClosableIndexer> {
  let settings = INITIAL_SETTINGS;
  let cleanupTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const contentStore = createContentStore(getWriteQueue, (await getDatabase()).lastContentId);
  const context: IndexingContext = {
    services,
    contentStore,
    getWriteQueue,
    getSettings: () => settings,
  };
  /** Job phases, changes of the settings and cleanups run one at a time. */
  const runTask = createTaskQueue();
  const { jobStore, sendEvent } = createJobRunner(context, runTask);
  resetCountStore.subscribe(() => sendEvent({ type: 'indexReset' }));
  jobStore.subscribe((job, previousJob) => {
    if (job.errorCode === 'other' && previousJob.errorCode === null) {
      startIntegrityCheck();
    }
  });

  /** A damaged index is replaced, which `resetCountStore` reports. */
  function startIntegrityCheck(): void {
    getDatabase()
      .then((database) => database.checkIntegrity())
      .catch(ignoreDatabaseError);
  }

  async function deleteUnusedData(): Promise<void> {
    clearTimeout(cleanupTimer);
    cleanupTimer = undefined;
    try {
      await contentStore.deleteUnusedContents();
      await compactIndex(getWriteQueue());
    } catch {
      // No search finds unused data. Every job repeats both steps, and reports their failure.
    }
  }

  function scheduleCleanup(): void {
    clearTimeout(cleanupTimer);
    if (!isClosed) {
      cleanupTimer = setTimeout(() => void runTask(deleteUnusedData), CLEANUP_DELAY_MS);
    }
  }

  function applySettings(newSettings: IndexSettings): Promise<void> {
    settings = newSettings;
    // Queued before the event, so it runs between the aborted phase and the new scan.
    const settingsApplied = runTask(async () => {
      if (await applyIndexRules(context)) {
        await deleteUnusedData();
      } else {
        // An earlier process can have died before its cleanup.
        scheduleCleanup();
      }
    });
    sendEvent({ type: 'settingsChanged' });
    return settingsApplied;
  }

  function startJob(kind: IndexJobKind): void {
    if (settings === INITIAL_SETTINGS) {
      throw new Error(`startJob was called before applySettings: kind=${kind}`);
    }
    if (kind === 'rebuild') {
      startIntegrityCheck();
    }
    sendEvent({ type: 'start', phases: createJobPhases(context, kind) });
  }

  function closeIndexer(): Promise<void> {
    sendEvent({ type: 'cancel' });
    return runTask(async () => {
      isClosed = true;
      if (cleanupTimer !== undefined) {
        await deleteUnusedData();
      }
    });
  }

  return {
    ...createFileIndexer(context, scheduleCleanup),
    jobStore,
    applySettings,
    startJob,
    pauseJob: () => sendEvent({ type: 'pause' }),
    resumeJob: () => sendEvent({ type: 'resume' }),
    cancelJob: () => sendEvent({ type: 'cancel' }),
    close: closeIndexer,
  };
}
