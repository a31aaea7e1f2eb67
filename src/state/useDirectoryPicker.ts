import { useCallback } from 'react';

import { useRootNavigation, type RootParamList } from './routes';

/** Resolves to `null` if the user backs out. */
export type PickDirectory = (request: RootParamList['DirectoryPicker']) => Promise<string | null>;

/** Route parameters must be serializable, so the one open picker's callback is kept here. */
let resolvePendingRequest: ((directoryPath: string | null) => void) | null = null;

export function useDirectoryPicker(): PickDirectory {
  const navigation = useRootNavigation();

  return useCallback(
    (request) =>
      new Promise((resolve) => {
        resolveDirectoryRequest(null);
        resolvePendingRequest = resolve;
        navigation.navigate('DirectoryPicker', request);
      }),
    [navigation],
  );
}

/** Ends the pending request, if there is one. */
export function resolveDirectoryRequest(directoryPath: string | null): void {
  resolvePendingRequest?.(directoryPath);
  resolvePendingRequest = null;
}
