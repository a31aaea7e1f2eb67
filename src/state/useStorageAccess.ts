import { useStore } from 'zustand';

import { useRuntime } from './RuntimeContext';
import { useRunAction } from './useRunAction';

export function useStorageAccess() {
  const { storageAccess } = useRuntime();
  const runAction = useRunAction();
  const { isGranted, isDenied } = useStore(storageAccess.store);

  function requestAccess(): void {
    runAction(
      () => storageAccess.requestAccess(),
      'Android settings didn’t open. Look there for “All files access”.',
    );
  }

  return { isGranted, isDenied, requestAccess };
}
