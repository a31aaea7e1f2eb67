import { useCallback, useState } from 'react';

import { getParentPath } from '../../../engine/paths';

export interface BrowserLocation {
  /** Increases with each navigation, so that each has its own scroll position. */
  readonly id: number;
  readonly requestedPath: string;
  /** The list opens at the entry that is or contains this path. */
  readonly anchorPath: string;
  readonly isAnchorHighlighted: boolean;
}

export function useBrowserLocation(initialPath = '/') {
  const [location, setLocation] = useState<BrowserLocation>({
    id: 0,
    requestedPath: initialPath,
    anchorPath: initialPath,
    isAnchorHighlighted: false,
  });

  const openDirectory = useCallback((path: string) => {
    setLocation((previous) => ({
      id: previous.id + 1,
      requestedPath: path,
      anchorPath: previous.requestedPath,
      isAnchorHighlighted: false,
    }));
  }, []);

  const revealEntry = useCallback((path: string) => {
    setLocation((previous) => ({
      id: previous.id + 1,
      requestedPath: getParentPath(path),
      anchorPath: path,
      isAnchorHighlighted: true,
    }));
  }, []);

  return { location, openDirectory, revealEntry };
}
