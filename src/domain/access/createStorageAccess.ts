import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../../engine/ReadonlyStore';
import type { Services } from '../../ports/Services';

interface StorageAccessState {
  readonly isGranted: boolean;
  /** The user came back from the settings page without granting access. */
  readonly isDenied: boolean;
}

export interface StorageAccess {
  /** Checked at launch and on every return to the app. */
  readonly store: ReadonlyStore<StorageAccessState>;

  /** Opens the system settings page. */
  requestAccess(): Promise<void>;

  /** Asks the system now, and updates `store`. A failed check keeps the last result. */
  checkAccess(): Promise<boolean>;

  dispose(): void;
}

export async function createStorageAccess({
  appLifecycle,
  storagePermission,
}: Pick<Services, 'appLifecycle' | 'storagePermission'>): Promise<StorageAccess> {
  const store = createStore<StorageAccessState>(() => ({ isGranted: false, isDenied: false }));
  let isRequested = false;

  async function checkAccess(): Promise<boolean> {
    const isGranted = await storagePermission.isGranted().catch(() => store.getState().isGranted);
    store.setState({ isGranted, isDenied: isRequested && !isGranted });
    return isGranted;
  }

  function requestAccess(): Promise<void> {
    isRequested = true;
    return storagePermission.openSettings();
  }

  await checkAccess();
  const removeListener = appLifecycle.addListener((isForeground) => {
    if (isForeground) {
      void checkAccess();
    }
  });

  return { store, requestAccess, checkAccess, dispose: removeListener };
}
