import type { Runtime } from '../../state/RuntimeContext';
import type { SnackbarRequest } from '../../state/SnackbarContext';
import type { PickDirectory } from '../../state/useDirectoryPicker';
import type { DialogController } from './dialogs/createDialogController';

export interface ActionDependencies {
  readonly runtime: Runtime;
  readonly dialogs: DialogController;
  readonly pickDirectory: PickDirectory;
  readonly requestAccess: () => void;
  readonly revealFile: (path: string) => void;
  readonly showSnackbar: (request: SnackbarRequest) => void;
}
