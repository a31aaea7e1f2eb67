import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { OpenedDocument } from '../../engine/indexing/Indexer';
import { useRuntime } from '../../state/RuntimeContext';

export type DocumentState =
  OpenedDocument | { readonly kind: 'loading' } | { readonly kind: 'failed' };

const LOADING_STATE: DocumentState = { kind: 'loading' };

/**
 * Opens the file at `path`, and releases its text on unmount. A later `path` is the same file after
 * a move, so only `reopenDocument` reads it.
 */
export function useOpenedDocument(path: string) {
  const { indexer, resetCountStore } = useRuntime().engine;
  const [retryCount, setRetryCount] = useState(0);
  // A replaced index no longer has the open content.
  const attemptNumber = retryCount + useStore(resetCountStore);
  const [result, setResult] = useState({ attemptNumber, document: LOADING_STATE });
  const openDocument = useEffectEvent((signal: AbortSignal) => indexer.openDocument(path, signal));

  useEffect(() => {
    const controller = new AbortController();
    const opening = openDocument(controller.signal).catch(() => ({ kind: 'failed' }) as const);
    void opening.then((document) => {
      if (!controller.signal.aborted) {
        setResult({ attemptNumber, document });
      }
    });
    return () => {
      controller.abort();
      void opening.then((document) => (document.kind === 'text' ? document.release() : undefined));
    };
  }, [attemptNumber]);

  return {
    document: result.attemptNumber === attemptNumber ? result.document : LOADING_STATE,
    reopenDocument: () => setRetryCount((count) => count + 1),
  };
}
