import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useRuntime } from '../../state/RuntimeContext';
import { useSearchSession } from './SearchSessionContext';

/** Syncs the results on return from a settings change, which can remove files without a job. */
export function useSettingsSync(): void {
  const { syncResults } = useSearchSession();
  const { store } = useRuntime().indexManager;
  const syncedSettingsRef = useRef(store.getState().settings);

  useFocusEffect(
    useCallback(() => {
      const { settings } = store.getState();
      if (settings !== syncedSettingsRef.current) {
        syncedSettingsRef.current = settings;
        void syncResults();
      }
    }, [store, syncResults]),
  );
}
