import { createContext } from 'react';

import type { FileMetadata } from '../engine/FileMetadata';
import { useRequiredContext } from './useRequiredContext';

/** Resolves to `false` if it was blocked or the user backed out. `true` does not imply success. */
export type BatchAction = (files: readonly FileMetadata[]) => Promise<boolean>;

/**
 * Each action checks access and stale files, shows its own dialogs, progress and outcome, and never
 * rejects.
 */
export interface FileActions {
  readonly copyFiles: BatchAction;
  readonly moveFiles: BatchAction;
  readonly deleteFiles: BatchAction;
  readonly shareFiles: BatchAction;
  readonly openExternally: (file: FileMetadata) => Promise<void>;
  readonly showInDirectory: (file: FileMetadata) => Promise<void>;
}

export const FileActionsContext = createContext<FileActions | null>(null);

export function useFileActions(): FileActions {
  return useRequiredContext(FileActionsContext, 'FileActionsContext');
}
