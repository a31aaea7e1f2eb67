import { createContext } from 'react';

import type { StorageAccess } from '../domain/access/createStorageAccess';
import type { IndexManager } from '../domain/indexing/IndexManager';
import type { Engine } from '../engine/Engine';
import type { Services } from '../ports/Services';
import type { SearchHistory } from '../user-data/createSearchHistory';
import { useRequiredContext } from './useRequiredContext';

/** The objects that live as long as the app. */
export interface Runtime {
  readonly services: Services;
  readonly engine: Engine;
  readonly indexManager: IndexManager;
  readonly searchHistory: SearchHistory;
  readonly storageAccess: StorageAccess;

  close(): Promise<void>;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}
