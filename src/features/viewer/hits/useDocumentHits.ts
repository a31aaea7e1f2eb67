import { throttle } from 'es-toolkit/function';
import { useEffect, useState } from 'react';

import type { TextRange } from '../../../engine/analysis/TextChunk';
import type { SearchQuery } from '../../../engine/query/SearchQuery';
import { useRuntime } from '../../../state/RuntimeContext';

const PROGRESS_THROTTLE_MS = 250;

export interface DocumentHits {
  /** While `status` is `loading`, the first hits of the document. */
  readonly hits: readonly TextRange[];
  readonly status: 'loading' | 'complete' | 'failed';
}

export function useDocumentHits(contentId: number, query: SearchQuery | undefined): DocumentHits {
  const { searchEngine } = useRuntime().engine;
  const [documentHits, setDocumentHits] = useState<DocumentHits>({
    hits: [],
    status: query ? 'loading' : 'complete',
  });

  useEffect(() => {
    if (!query) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const publishProgress = throttle(
      (hits: readonly TextRange[]) => setDocumentHits({ hits: [...hits], status: 'loading' }),
      PROGRESS_THROTTLE_MS,
      { signal },
    );

    function publishResult(result: DocumentHits): void {
      publishProgress.cancel();
      if (!signal.aborted) {
        setDocumentHits(result);
      }
    }

    searchEngine.listHits(contentId, query, signal, publishProgress).then(
      (hits) => publishResult({ hits, status: 'complete' }),
      () => publishResult({ hits: [], status: 'failed' }),
    );
    return () => controller.abort();
  }, [searchEngine, contentId, query]);

  return documentHits;
}
