import { createStore, type StoreApi } from 'zustand/vanilla';

import { ShareError, type ShareClient, type ShareErrorCode } from '../../src/ports/ShareClient';

interface ShareRequest {
  readonly action: 'share' | 'open';
  readonly paths: readonly string[];
}

interface FakeShareState {
  readonly requests: readonly ShareRequest[];
  /** While it is set, every call rejects with this code. */
  readonly errorCode: ShareErrorCode | null;
}

export interface FakeShareClient extends ShareClient {
  readonly store: StoreApi<FakeShareState>;
}

export function createFakeShareClient(): FakeShareClient {
  const store = createStore<FakeShareState>(() => ({ requests: [], errorCode: null }));

  function recordRequest(request: ShareRequest): Promise<void> {
    const { requests, errorCode } = store.getState();
    if (errorCode) {
      return Promise.reject(new ShareError(errorCode));
    }
    store.setState({ requests: [...requests, request] });
    return Promise.resolve();
  }

  return {
    store,
    shareFiles: (paths) => recordRequest({ action: 'share', paths }),
    openFile: (path) => recordRequest({ action: 'open', paths: [path] }),
  };
}
