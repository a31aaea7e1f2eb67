import { useStore } from 'zustand';

import { ConflictDialog } from './ConflictDialog';
import type { DialogController } from './createDialogController';
import { DeleteDialog } from './DeleteDialog';
import { FailureDialog } from './FailureDialog';
import { ProgressDialog } from './ProgressDialog';

/** Shows the controller's prompt, or else the progress of its batch. */
export function DialogHost({ dialogs }: { readonly dialogs: DialogController }) {
  const { prompt, runningBatch } = useStore(dialogs.store);
  switch (prompt?.kind) {
    case 'delete':
      return <DeleteDialog {...prompt.props} />;
    case 'conflict':
      return <ConflictDialog key={prompt.props.conflict.kind} {...prompt.props} />;
    case 'failure':
      return <FailureDialog {...prompt.props} />;
    case undefined:
      return runningBatch && <ProgressDialog {...runningBatch} />;
  }
}
