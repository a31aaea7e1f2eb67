import { useStore } from 'zustand';

import { isJobRunning } from '../../../engine/indexing/IndexJob';
import { useRuntime } from '../../../state/RuntimeContext';

export function useIsJobRunning(): boolean {
  return useStore(useRuntime().engine.indexer.jobStore, isJobRunning);
}
