import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';

import { FileActionsContext } from '../../state/FileActionsContext';
import { STORAGE_QUERY_SCOPE } from '../../state/queryKeys';
import { useRootNavigation } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { useShowSnackbar } from '../../state/SnackbarContext';
import { useDirectoryPicker } from '../../state/useDirectoryPicker';
import { useStorageAccess } from '../../state/useStorageAccess';
import { createFileActions } from './createFileActions';
import { createDialogController } from './dialogs/createDialogController';
import { DialogHost } from './dialogs/DialogHost';

export function FileActionsProvider({ children }: { readonly children: ReactNode }) {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const pickDirectory = useDirectoryPicker();
  const showSnackbar = useShowSnackbar();
  const { requestAccess } = useStorageAccess();
  const [dialogs] = useState(createDialogController);

  const fileActions = useMemo(
    () =>
      createFileActions({
        runtime,
        dialogs,
        pickDirectory,
        requestAccess,
        showSnackbar,
        invalidateListings: () =>
          void queryClient.invalidateQueries({ queryKey: [STORAGE_QUERY_SCOPE] }),
        revealFile: (revealedFilePath) =>
          navigation.navigate(
            'Tabs',
            { screen: 'Explorer', params: { revealedFilePath } },
            { pop: true },
          ),
      }),
    [runtime, dialogs, pickDirectory, requestAccess, showSnackbar, queryClient, navigation],
  );

  return (
    <FileActionsContext value={fileActions}>
      {children}
      <DialogHost dialogs={dialogs} />
    </FileActionsContext>
  );
}
