import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { TextRange } from '../../engine/analysis/TextChunk';
import { findFormat } from '../../engine/extraction/formatRegistry';
import type { SearchQuery } from '../../engine/query/SearchQuery';
import type { DocumentOutline } from '../../engine/storage/IndexReader';
import { useRuntime } from '../../state/RuntimeContext';
import { DocumentContext, HitsContext } from './blocks/contexts';
import { HIT_INDICATOR_WIDTH, HitPositionIndicator } from './hits/HitPositionIndicator';
import { createBlockReader } from './layout/createBlockReader';
import { LocationTitle } from './pages/LocationTitle';
import { BlockScroller } from './scrolling/BlockScroller';
import { createBlockWindow } from './scrolling/createBlockWindow';
import { TextSkeleton } from './TextSkeleton';
import { ViewerToolbar } from './ViewerToolbar';

interface FullTextProps {
  readonly fileName: string;
  readonly outline: DocumentOutline;
  readonly query: SearchQuery | undefined;
  readonly hits: readonly TextRange[];
  readonly activeHit: TextRange | undefined;
  /** The text scrolls to `activeHit` whenever this is a different object. */
  readonly selection: object;
  readonly onFailure: () => void;
}

export function FullText({
  fileName,
  outline,
  query,
  hits,
  activeHit,
  selection,
  onFailure,
}: FullTextProps) {
  const { blockWindow, showOffset } = useBlockWindow(fileName, outline, onFailure);
  const content = useStore(blockWindow.store, (state) => state.content);
  const hasHits = hits.length > 0;
  const { documentView, recordPaneWidth } = useDocumentView(fileName, outline, hasHits);
  const highlightedHits = useMemo(() => ({ hits, activeHit }), [hits, activeHit]);

  const showActiveHit = useEffectEvent(() => showOffset(activeHit?.start ?? 0));
  useEffect(() => showActiveHit(), [selection]);

  return (
    <View onLayout={recordPaneWidth} style={styles.pane}>
      {content ? (
        <DocumentContext value={documentView}>
          <ViewerToolbar queryLabel={query && (hasHits ? query.text : 'No matches in text')}>
            <LocationTitle blockWindow={blockWindow} onSelectOffset={showOffset} />
          </ViewerToolbar>
          <View style={styles.body}>
            <HitsContext value={highlightedHits}>
              <BlockScroller key={content.generation} blockWindow={blockWindow} content={content} />
            </HitsContext>
            {hasHits && (
              <HitPositionIndicator {...highlightedHits} textLength={outline.textLength} />
            )}
          </View>
        </DocumentContext>
      ) : (
        <TextSkeleton />
      )}
    </View>
  );
}

function useBlockWindow(fileName: string, outline: DocumentOutline, onFailure: () => void) {
  const { indexReader } = useRuntime().engine;
  const { height } = useWindowDimensions();
  const [blockWindow] = useState(() =>
    createBlockWindow(
      createBlockReader(indexReader, outline, fileName),
      outline.textLength,
      onFailure,
    ),
  );
  return { blockWindow, showOffset: (offset: number) => blockWindow.moveTo(offset, height) };
}

function useDocumentView(fileName: string, outline: DocumentOutline, hasHits: boolean) {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [paneWidth, setPaneWidth] = useState(width);
  const format = findFormat(fileName);
  const pageKind = format?.pageKind ?? null;
  // Prose has a margin for the indicator. Other layouts scroll sideways, and would pass under it.
  const indicatorWidth = hasHits && format?.layout !== 'prose' ? HIT_INDICATOR_WIDTH : 0;
  const viewportWidth = paneWidth - indicatorWidth;
  // Without hits there is no bar below the text.
  const bottomInset = hasHits ? 0 : insets.bottom;

  function recordPaneWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a width of 0.
    if (layout.width > 0) {
      setPaneWidth(layout.width);
    }
  }

  const documentView = useMemo(
    () => ({ fileName, outline, pageKind, viewportWidth, fontScale, bottomInset }),
    [fileName, outline, pageKind, viewportWidth, fontScale, bottomInset],
  );
  return { documentView, recordPaneWidth };
}

const styles = StyleSheet.create({ pane: { flex: 1 }, body: { flex: 1 } });
