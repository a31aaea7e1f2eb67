import { createStore } from 'zustand/vanilla';

import type {
  BatchOptions,
  BatchProgress,
  BatchResult,
} from '../../../domain/file-operations/Batch';
import type { ConflictDecision, NameConflict } from '../../../domain/file-operations/NameConflict';
import type { FileMetadata } from '../../../engine/FileMetadata';
import type { ReadonlyStore } from '../../../engine/ReadonlyStore';
import type { ConflictDialogProps } from './ConflictDialog';
import type { DeleteDialogProps } from './DeleteDialog';
import type { FailureDialogProps } from './FailureDialog';
import type { BatchDescription } from '../formatBatchResult';
import type { ProgressDialogProps } from './ProgressDialog';

type Prompt =
  | { readonly kind: 'delete'; readonly props: DeleteDialogProps }
  | { readonly kind: 'conflict'; readonly props: ConflictDialogProps }
  | { readonly kind: 'failure'; readonly props: FailureDialogProps };

interface DialogState {
  readonly prompt: Prompt | null;
  readonly runningBatch: ProgressDialogProps | null;
}

/** Turns each dialog into a promise, so that an action reads as one sequence of steps. */
export interface DialogController {
  readonly store: ReadonlyStore<DialogState>;
  confirmDeletion(files: readonly FileMetadata[]): Promise<boolean>;
  resolveConflict(
    batch: BatchDescription,
    conflict: NameConflict,
  ): Promise<ConflictDecision | null>;
  showFailures(batch: BatchDescription, result: BatchResult): void;
  runWithProgress(
    batch: BatchDescription,
    runBatch: (options: BatchOptions) => Promise<BatchResult>,
  ): Promise<BatchResult>;
}

export function createDialogController(): DialogController {
  const store = createStore<DialogState>(() => ({ prompt: null, runningBatch: null }));

  function closePrompt(): void {
    store.setState({ prompt: null });
  }

  function showPrompt<Response>(
    createPrompt: (respond: (response: Response) => void) => Prompt,
  ): Promise<Response> {
    return new Promise<Response>((resolve) => {
      store.setState({ prompt: createPrompt(resolve) });
    }).finally(closePrompt);
  }

  return {
    store,
    confirmDeletion: (files) =>
      showPrompt((onRespond) => ({ kind: 'delete', props: { files, onRespond } })),
    resolveConflict: (batch, conflict) =>
      showPrompt((onRespond) => ({ kind: 'conflict', props: { batch, conflict, onRespond } })),
    showFailures(batch, result) {
      store.setState({
        prompt: { kind: 'failure', props: { batch, result, onClose: closePrompt } },
      });
    },
    async runWithProgress(batch, runBatch) {
      const abortController = new AbortController();
      let latestProgress: BatchProgress | null = null;
      store.setState({
        runningBatch: {
          batch,
          getProgress: () => latestProgress,
          onStop: () => abortController.abort(),
        },
      });
      try {
        return await runBatch({
          signal: abortController.signal,
          onProgress: (progress) => {
            latestProgress = progress;
          },
        });
      } finally {
        store.setState({ runningBatch: null });
      }
    },
  };
}
