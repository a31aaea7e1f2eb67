import { useStore } from 'zustand';

import type { SettingsUpdate } from '../../domain/indexing/IndexManager';
import { useRuntime } from '../../state/RuntimeContext';
import { useShowSnackbar } from '../../state/SnackbarContext';
import { useRunAction } from '../../state/useRunAction';

interface SettingsChange {
  readonly update: SettingsUpdate;
  /** Shown once the index reflects `update`. */
  readonly message: string;
  /** The inverse of `update`, offered as Undo. */
  readonly undo?: SettingsUpdate;
}

/** Returns the saved settings, and functions that save a change and report its outcome. */
export function useIndexSettings() {
  const { indexManager } = useRuntime();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const settings = useStore(indexManager.store, (state) => state.settings);

  /** Resolves to `false` if the update was saved but the index could not apply it yet. */
  async function applyUpdate(update: SettingsUpdate): Promise<boolean> {
    const previousSettings = indexManager.store.getState().settings;
    try {
      await indexManager.updateSettings(update);
      return true;
    } catch (error) {
      if (indexManager.store.getState().settings === previousSettings) {
        throw error;
      }
      showSnackbar({ message: 'Saved, but search won’t change until the next update.' });
      return false;
    }
  }

  function saveChange({ update, message, undo }: SettingsChange): void {
    const action = undo && { label: 'Undo', onPress: () => runAction(() => applyUpdate(undo)) };
    runAction(async () => {
      if (await applyUpdate(update)) {
        showSnackbar({ message, action });
      }
    });
  }

  return { settings, applyUpdate, saveChange };
}
