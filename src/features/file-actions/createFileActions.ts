import type { FileMetadata } from '../../engine/FileMetadata';
import type { FileAvailability } from '../../engine/indexing/Indexer';
import { ShareError } from '../../ports/ShareClient';
import type { BatchAction, FileActions } from '../../state/FileActionsContext';
import { formatCount, formatFileError } from '../../ui/format';
import type { ActionDependencies } from './ActionDependencies';
import { deleteFiles, transferFiles } from './batchActions';
import { FAILURE_MESSAGES } from './formatBatchResult';

/** More files never fit in one Android intent, so they are refused without a check of each. */
const MAX_SHARED_FILE_COUNT = 1000;

type PathsByAvailability = Record<FileAvailability, string[]>;

export function createFileActions(dependencies: ActionDependencies): FileActions {
  const { runtime, requestAccess, revealFile, showSnackbar } = dependencies;
  const { shareClient } = runtime.services;
  let isActionRunning = false;

  /** Checks access, and shows a rejection instead of passing it on. */
  async function runAction(action: () => Promise<boolean>): Promise<boolean> {
    // The screen takes input while an action checks its files, and until a dialog appears.
    if (isActionRunning) {
      return false;
    }
    isActionRunning = true;
    try {
      if (!(await runtime.storageAccess.checkAccess())) {
        showSnackbar({
          message: 'File access is off',
          action: { label: 'Turn on', onPress: requestAccess },
        });
        return false;
      }
      return await action();
    } catch (error) {
      showSnackbar({ message: formatFileError(error) });
      return false;
    } finally {
      isActionRunning = false;
    }
  }

  /** Also tells the user about the files that are not available. */
  async function checkFiles(files: readonly FileMetadata[]): Promise<PathsByAvailability> {
    const paths: PathsByAvailability = { available: [], missing: [], unreachable: [] };
    for (const { path } of files) {
      paths[await runtime.engine.indexer.checkFile(path)].push(path);
    }
    const unavailableCount = files.length - paths.available.length;
    if (unavailableCount > 0) {
      const reason = paths.unreachable.length > 0 ? 'unreachable' : 'missing';
      showSnackbar({ message: formatUnavailableFiles(reason, unavailableCount) });
    }
    return paths;
  }

  /** A single file is checked before any dialog. A larger batch reports stale files at its end. */
  function createBatchAction(action: BatchAction): BatchAction {
    return (files) =>
      runAction(async () => {
        if (files.length > 1) {
          return action(files);
        }
        const { available, missing } = await checkFiles(files);
        return available.length > 0 ? action(files) : missing.length > 0;
      });
  }

  function createSingleFileAction(action: (path: string) => Promise<void> | void) {
    return async (file: FileMetadata): Promise<void> => {
      await runAction(async () => {
        const { available } = await checkFiles([file]);
        if (available.length > 0) {
          await action(file.path);
        }
        return true;
      });
    };
  }

  async function shareFiles(files: readonly FileMetadata[]): Promise<boolean> {
    if (files.length > MAX_SHARED_FILE_COUNT) {
      throw new ShareError('too-many-files');
    }
    const { available } = await checkFiles(files);
    if (available.length > 0) {
      await shareClient.shareFiles(available);
    }
    return true;
  }

  return {
    copyFiles: createBatchAction((files) => transferFiles(dependencies, 'copy', files)),
    moveFiles: createBatchAction((files) => transferFiles(dependencies, 'move', files)),
    deleteFiles: createBatchAction((files) => deleteFiles(dependencies, files)),
    shareFiles: (files) => runAction(() => shareFiles(files)),
    openExternally: createSingleFileAction((path) => shareClient.openFile(path)),
    showInDirectory: createSingleFileAction(revealFile),
  };
}

function formatUnavailableFiles(reason: 'missing' | 'unreachable', fileCount: number): string {
  if (fileCount === 1) {
    return FAILURE_MESSAGES[reason];
  }
  const predicate = reason === 'missing' ? 'no longer exist' : 'can’t be reached';
  return `${formatCount(fileCount, 'file')} ${predicate}`;
}
