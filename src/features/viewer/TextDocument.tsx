import { useState } from 'react';

import type { SearchQuery } from '../../engine/query/SearchQuery';
import type { ResultMode } from '../../engine/search/ResultView';
import type { DocumentOutline } from '../../engine/storage/IndexReader';
import { ContentPane } from '../../ui';
import { FailureNotice } from './DocumentNotice';
import { FullText } from './FullText';
import { HitNavigator } from './hits/HitNavigator';
import { useDocumentHits } from './hits/useDocumentHits';
import { SnippetPane } from './snippets/SnippetPane';
import { TextSkeleton } from './TextSkeleton';
import { useFullViewAccess } from './useFullViewAccess';

interface TextDocumentProps {
  readonly path: string;
  readonly fileName: string;
  readonly outline: DocumentOutline;
  readonly query: SearchQuery | undefined;
  readonly initialMode: ResultMode;
  readonly initialHitIndex: number;
  readonly onRetry: () => void;
}

/** Chooses between the full text and the snippets. Only the full text counts against the quota. */
export function TextDocument({
  path,
  initialMode,
  initialHitIndex,
  onRetry,
  ...paneProps
}: TextDocumentProps) {
  const documentHits = useDocumentHits(paneProps.outline.contentId, paneProps.query);
  const { hits, status } = documentHits;
  const [chosenMode, setChosenMode] = useState(initialMode);
  // Each selection is a new object, so selecting the current hit scrolls back to it.
  const [selection, setSelection] = useState({ hitIndex: initialHitIndex });
  const [hasTextFailed, setHasTextFailed] = useState(false);

  const mode = status === 'complete' && hits.length === 0 ? 'full' : chosenMode;
  const hitIndex = Math.min(selection.hitIndex, hits.length - 1);
  const isHitPending = status === 'loading' && hitIndex < selection.hitIndex;
  const access = useFullViewAccess(path, mode === 'full');

  if (status === 'failed' || hasTextFailed) {
    return (
      <ContentPane>
        <FailureNotice onRetry={onRetry} />
      </ContentPane>
    );
  }

  function selectHit(selectedIndex: number): void {
    setSelection({ hitIndex: selectedIndex });
    setChosenMode('full');
  }

  function renderPane() {
    if (access === 'denied' || mode === 'brief') {
      return (
        <SnippetPane
          {...paneProps}
          documentHits={documentHits}
          isLocked={access === 'denied'}
          onRetry={onRetry}
          onSelectHit={selectHit}
        />
      );
    }
    if (access === 'unknown' || isHitPending) {
      return <TextSkeleton />;
    }
    return (
      <FullText
        {...paneProps}
        hits={hits}
        activeHit={hits[hitIndex]}
        selection={selection}
        onFailure={() => setHasTextFailed(true)}
      />
    );
  }

  return (
    <>
      <ContentPane>{renderPane()}</ContentPane>
      {hits.length > 0 && !isHitPending && access !== 'denied' && (
        <HitNavigator
          mode={mode}
          documentHits={documentHits}
          hitIndex={hitIndex}
          onChangeMode={setChosenMode}
          onSelectHit={selectHit}
        />
      )}
    </>
  );
}
