import { useCallback } from 'react';

import { useRootNavigation, type RootParamList } from './routes';
import { useRuntime } from './RuntimeContext';
import { useShowSnackbar } from './SnackbarContext';
import { useRunAction } from './useRunAction';

/**
 * Returns a stable function that opens the Viewer, unless the file has been deleted. An unreachable
 * file still opens, because the index can hold its text.
 */
export function useOpenViewer(): (params: RootParamList['Viewer']) => void {
  const { indexer } = useRuntime().engine;
  const navigation = useRootNavigation();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (params) =>
      runAction(async () => {
        if ((await indexer.checkFile(params.path)) === 'missing') {
          showSnackbar({ message: 'File no longer exists' });
        } else {
          navigation.navigate('Viewer', params);
        }
      }, 'That file didn’t open. Try again.'),
    [indexer, navigation, runAction, showSnackbar],
  );
}
