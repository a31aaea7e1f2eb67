import { createContext } from 'react';

import type { FileMetadata } from '../engine/FileMetadata';
import { useRequiredContext } from './useRequiredContext';

/**
 * Each action checks access and stale files, shows its own dialogs, progress and outcome, and never
 * rejects. A batch action resolves to `false` if it was blocked or the user backed out.
 */
export interface FileActions {
  readonly copyFiles: (files: readonly FileMetadata[]) => Promise<boolean>;
  readonly moveFiles: (files: readonly FileMetadata[]) => Promise<boolean>;
  readonly deleteFiles: (files: readonly FileMetadata[]) => Promise<boolean>;
  readonly shareFiles: (files: readonly FileMetadata[]) => Promise<boolean>;
  readonly openExternally: (file: FileMetadata) => Promise<void>;
  readonly showInDirectory: (file: FileMetadata) => Promise<void>;
}

export const FileActionsContext = createContext<FileActions | null>(null);

export function useFileActions(): FileActions {
  return useRequiredContext(FileActionsContext, 'FileActionsContext');
}
