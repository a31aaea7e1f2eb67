import { useEffect, useState } from 'react';

import { useRuntime } from '../../state/RuntimeContext';
import { useSubscriptionLevel } from '../../state/useSubscriptionLevel';

type FullViewAccess = 'unknown' | 'granted' | 'denied';

/** Uses one of the day's full views once `isRequested`, and asks again when the level changes. */
export function useFullViewAccess(path: string, isRequested: boolean): FullViewAccess {
  const { viewQuota } = useRuntime();
  const level = useSubscriptionLevel();
  const [access, setAccess] = useState<FullViewAccess>('unknown');

  useEffect(() => {
    if (isRequested) {
      void viewQuota
        .requestFullView(path)
        .then((isGranted) => setAccess(isGranted ? 'granted' : 'denied'));
    }
  }, [viewQuota, path, isRequested, level]);

  return access;
}
