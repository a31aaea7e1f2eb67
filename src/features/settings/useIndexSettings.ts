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

/** Returns the saved settings, and a function that saves a change and reports its outcome. */
export function useIndexSettings() {
  const { indexManager } = useRuntime();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const settings = useStore(indexManager.store, (state) => state.settings);

  function saveChange({ update, message, undo }: SettingsChange): void {
    const action = undo && {
      label: 'Undo',
      onPress: () => runAction(() => indexManager.updateSettings(undo)),
    };
    runAction(async () => {
      await indexManager.updateSettings(update);
      showSnackbar({ message, action });
    });
  }

  return { settings, saveChange };
}
