import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../ports/WakeLock';

const KEEP_AWAKE_TAG = 'wake-lock';

export function createAndroidWakeLock(): WakeLock {
  return {
    acquire: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreMissingActivity),
    release: () => deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreMissingActivity),
  };
}

function ignoreMissingActivity(): void {
  // expo-keep-awake rejects only when there is no activity, and so no screen to keep on.
}
