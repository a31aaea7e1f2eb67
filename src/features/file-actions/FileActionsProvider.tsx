import { useState, type ReactNode } from 'react';

import { FileActionsContext } from '../../state/FileActionsContext';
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
  const pickDirectory = useDirectoryPicker();
  const showSnackbar = useShowSnackbar();
  const { requestAccess } = useStorageAccess();
  const [dialogs] = useState(createDialogController);

  const [fileActions] = useState(() =>
    createFileActions({
      runtime,
      dialogs,
      pickDirectory,
      requestAccess,
      showSnackbar,
      revealFile: (revealedFilePath) =>
        navigation.navigate(
          'Tabs',
          { screen: 'Explorer', params: { revealedFilePath } },
          { pop: true },
        ),
    }),
  );

  return (
    <FileActionsContext value={fileActions}>
      {children}
      <DialogHost dialogs={dialogs} />
    </FileActionsContext>
  );
}
