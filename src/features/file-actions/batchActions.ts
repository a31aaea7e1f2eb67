/** The actions that change files. Each resolves to `false` if the user backs out. */

import type { BatchOptions, BatchResult } from '../../domain/file-operations/Batch';
import type { TransferKind } from '../../domain/file-operations/createFileTransferrer';
import type { FileMetadata } from '../../engine/FileMetadata';
import { getFileName, getParentPath } from '../../engine/paths';
import { haptics } from '../../ui';
import { formatCount, formatFullDirectoryPath } from '../../ui/format';
import type { ActionDependencies } from './ActionDependencies';
import { BATCH_VERBS, formatBatchResult, type BatchDescription } from './formatBatchResult';

export async function transferFiles(
  dependencies: ActionDependencies,
  kind: TransferKind,
  files: readonly FileMetadata[],
): Promise<boolean> {
  const { runtime, dialogs, pickDirectory, showSnackbar } = dependencies;
  const { imperative } = BATCH_VERBS[kind];
  const directoryPath = await pickDirectory({
    title: `${imperative} ${formatCount(files.length, 'file')} to…`,
    confirmLabel: `${imperative} here`,
  });
  if (directoryPath === null) {
    return false;
  }

  const volumes = await runtime.services.fileSystem.listVolumes();
  const directoryName = getFileName(formatFullDirectoryPath(directoryPath, volumes));
  if (kind === 'move' && files.every((file) => getParentPath(file.path) === directoryPath)) {
    showSnackbar({ message: `Already in ${directoryName}` });
    return false;
  }

  const batch = { kind, totalCount: files.length, directoryName };
  return runAndReport(dependencies, batch, (options) =>
    runtime.fileOperations.transferFiles({
      ...options,
      kind,
      files,
      directoryPath,
      resolveConflict: (conflict) => dialogs.resolveConflict(batch, conflict),
    }),
  );
}

export async function deleteFiles(
  dependencies: ActionDependencies,
  files: readonly FileMetadata[],
): Promise<boolean> {
  const { runtime, dialogs } = dependencies;
  if (!(await dialogs.confirmDeletion(files))) {
    return false;
  }
  return runAndReport(dependencies, { kind: 'delete', totalCount: files.length }, (options) =>
    runtime.fileOperations.deleteFiles(files, options),
  );
}

async function runAndReport(
  { dialogs, revealFile, showSnackbar }: ActionDependencies,
  batch: BatchDescription,
  runBatch: (options: BatchOptions) => Promise<BatchResult>,
): Promise<boolean> {
  const result = await dialogs.runWithProgress(batch, runBatch);
  const { failures, isCancelled, lastChange } = result;

  if (failures.length > 0) {
    haptics.playReject();
    dialogs.showFailures(batch, result);
  } else {
    haptics.playConfirm();
    const action =
      lastChange && 'targetPath' in lastChange
        ? { label: 'Show', onPress: () => revealFile(lastChange.targetPath) }
        : undefined;
    showSnackbar({ message: formatBatchResult(batch, result), action });
  }
  return !isCancelled || lastChange !== null;
}
