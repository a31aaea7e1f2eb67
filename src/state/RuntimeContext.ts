import { createContext } from 'react';

import type { StorageAccess } from '../domain/access/createStorageAccess';
import type { CrashReporting } from '../domain/crash-reporting/createCrashReporting';
import type { FileOperations } from '../domain/file-operations/createFileOperations';
import type { IndexManager } from '../domain/indexing/IndexManager';
import type { Subscription } from '../domain/subscription/Subscription';
import type { ViewQuota } from '../domain/subscription/createViewQuota';
import type { Engine } from '../engine/Engine';
import type { Services } from '../ports/Services';
import type { SearchHistory } from '../user-data/createSearchHistory';
import { useRequiredContext } from './useRequiredContext';

/** The objects that live as long as the app. */
export interface Runtime {
  readonly services: Services;
  readonly crashReporting: CrashReporting;
  readonly engine: Engine;
  readonly fileOperations: FileOperations;
  readonly indexManager: IndexManager;
  readonly searchHistory: SearchHistory;
  readonly storageAccess: StorageAccess;
  readonly subscription: Subscription;
  readonly viewQuota: ViewQuota;

  close(): Promise<void>;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
