import { createStore } from 'zustand/vanilla';

import { ignoreDatabaseError } from '../../database/ignoreDatabaseError';
import type { Engine } from '../../engine/Engine';
import { isJobRunning, type IndexJob, type IndexJobKind } from '../../engine/indexing/IndexJob';
import {
  createDefaultIndexSettings,
  type IndexSettings,
} from '../../engine/indexing/IndexSettings';
import type { FileSystem } from '../../ports/FileSystem';
import type { Services } from '../../ports/Services';
import { INDEXING_STATUS_RECORD, type IndexingStatus } from '../../user-data/indexingStatusRecord';
import { INDEX_SETTINGS_RECORD } from '../../user-data/indexSettingsRecord';
import type { UserData } from '../../user-data/openUserData';
import type { StorageAccess } from '../access/createStorageAccess';
import { bindJobToForeground } from './bindJobToForeground';
import type { IndexManager, IndexManagerState, SettingsUpdate } from './IndexManager';

/** Failing storage can corrupt every new index. Past this count, only the user starts a job. */
const MAX_AUTOMATIC_REBUILD_COUNT = 2;

interface IndexManagerDependencies {
  readonly engine: Engine;
  readonly userData: UserData;
  readonly storageAccess: StorageAccess;
  readonly services: Pick<Services, 'appLifecycle' | 'fileSystem' | 'wakeLock'>;
}

/** Applies the saved settings, and starts the launch's update if one is due. */
export async function createIndexManager({
  engine: { indexer, indexReader, resetCountStore },
  userData,
  storageAccess,
  services,
}: IndexManagerDependencies): Promise<IndexManager> {
  const settingsRecord = userData.openRecord(INDEX_SETTINGS_RECORD);
  const statusRecord = userData.openRecord(INDEXING_STATUS_RECORD);
  const savedSettings = settingsRecord.store.getState();
  const savedStatus = statusRecord.store.getState();
  const initialSettings = savedSettings ?? (await loadDefaultSettings(services.fileSystem));
  const store = createStore<IndexManagerState>(() => ({
    ...savedStatus,
    // Lost settings need a new setup: the defaults would read the directories that were excluded.
    isSetupComplete: savedStatus.isSetupComplete && savedSettings !== null,
    settings: initialSettings,
    hasIndex: false,
    isJobStartedByUser: false,
  }));

  /** On a full disk the changes still hold for this launch, so that Pause and Cancel work. */
  async function saveStatus(changes: Partial<IndexingStatus>): Promise<void> {
    store.setState(changes);
    await statusRecord
      .updateValue((status) => ({ ...status, ...changes }))
      .catch(ignoreDatabaseError);
  }

  async function saveSettings(update: SettingsUpdate): Promise<void> {
    await settingsRecord.updateValue((currentSettings) => {
      const settings = currentSettings ?? initialSettings;
      return { ...settings, ...update(settings) };
    });
    store.setState({ settings: settingsRecord.store.getState() ?? initialSettings });
  }

  function applySavedSettings(): Promise<void> {
    return indexer.applySettings(store.getState().settings);
  }

  async function saveSetup(settings: IndexSettings): Promise<void> {
    await saveSettings(() => settings);
    await applySavedSettings();
    await saveStatus({ isSetupComplete: true });
  }

  async function refreshHasIndex(): Promise<void> {
    const hasIndex =
      (await indexReader.hasFiles()) || (await indexReader.getStatistics()).updatedAtMs !== null;
    store.setState({ hasIndex });
  }

  function startAutomaticUpdate(): void {
    const { isSetupComplete, isStoppedByUser } = store.getState();
    const isAllowed =
      isSetupComplete && !isStoppedByUser && storageAccess.store.getState().isGranted;
    const job = indexer.jobStore.getState();
    if (isAllowed && !isJobRunning(job) && job.state !== 'paused') {
      store.setState({ isJobStartedByUser: false });
      indexer.startJob('update');
    }
  }

  async function startJob(kind: IndexJobKind): Promise<void> {
    if (!(await storageAccess.checkAccess())) {
      return;
    }
    if (!store.getState().isSetupComplete) {
      await saveSetup(store.getState().settings);
    }
    await saveStatus({ isStoppedByUser: false });
    store.setState({ isJobStartedByUser: true });
    if (kind === 'rebuild') {
      indexer.cancelJob();
    }
    if (indexer.jobStore.getState().state === 'paused') {
      indexer.resumeJob();
    } else {
      indexer.startJob(kind);
    }
  }

  async function stopJob(sendCommand: () => void): Promise<void> {
    // A job can complete while its confirmation dialog is open.
    if (indexer.jobStore.getState().state !== 'done') {
      sendCommand();
      await saveStatus({ isStoppedByUser: true });
    }
  }

  function handleJobChange(job: IndexJob, previousJob: IndexJob): void {
    if (job.state === previousJob.state) {
      return;
    }
    if (job.state === 'done') {
      store.setState({ hasIndex: true });
    } else if (!store.getState().hasIndex) {
      refreshHasIndex().catch(ignoreDatabaseError);
    }
    if (job.errorCode === 'access-revoked') {
      void storageAccess.checkAccess();
    }
  }

  function handleIndexReset(resetCount: number): void {
    store.setState({ hasIndex: false });
    // The user's Pause or Cancel applied to the index that is gone.
    void saveStatus({ wasIndexReset: true, isStoppedByUser: false });
    if (resetCount <= MAX_AUTOMATIC_REBUILD_COUNT) {
      startAutomaticUpdate();
    }
  }

  // A full disk is reported by the next job, and corruption through `resetCountStore`.
  if (savedSettings) {
    await applySavedSettings().catch(ignoreDatabaseError);
  }
  await refreshHasIndex().catch(ignoreDatabaseError);

  const removeListeners = [
    bindJobToForeground(indexer, services),
    indexer.jobStore.subscribe(handleJobChange),
    resetCountStore.subscribe(handleIndexReset),
    storageAccess.store.subscribe((access, previousAccess) => {
      if (access.isGranted && !previousAccess.isGranted) {
        startAutomaticUpdate();
      }
    }),
  ];
  if (resetCountStore.getState() > 0) {
    handleIndexReset(resetCountStore.getState());
  } else {
    startAutomaticUpdate();
  }

  return {
    store,
    async completeSetup(settings) {
      await saveSetup(settings);
      await startJob('update');
    },
    async updateSettings(update) {
      await saveSettings(update);
      // A job applies the settings too, so it retries a failure here.
      await applySavedSettings().finally(startAutomaticUpdate);
    },
    startJob,
    pauseJob: () => stopJob(() => indexer.pauseJob()),
    cancelJob: () => stopJob(() => indexer.cancelJob()),
    dismissResetNotice: () => void saveStatus({ wasIndexReset: false }),
    dispose: () => removeListeners.forEach((removeListener) => removeListener()),
  };
}

async function loadDefaultSettings(fileSystem: FileSystem): Promise<IndexSettings> {
  const volumes = await fileSystem.listVolumes();
  return createDefaultIndexSettings(
    volumes.filter((volume) => volume.kind === 'internal').map((volume) => volume.path),
  );
}
