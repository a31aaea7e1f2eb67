import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import type { FileSelection } from '../../../domain/file-operations/createFileSelection';
import type { ResultItem } from '../../../engine/search/SearchEngine';
import { FilterChips } from '../filter/FilterChips';
import { useSearchSession, useSearchState } from '../SearchSessionContext';
import { countPages, type LoadedResults } from '../session/loadResults';
import { NextPageFooter, PartialResultsBanner } from './ResultNotices';
import { ResultRow } from './ResultRow';

const VIEWABILITY_CONFIG = { minimumViewTime: 0, itemVisiblePercentThreshold: 1 };

/** In list heights before the end, so that the next page is usually there before it is reached. */
const NEXT_PAGE_THRESHOLD = 1.5;

interface ResultListProps {
  readonly results: LoadedResults;
  readonly selection: FileSelection;
  readonly isSelecting: boolean;
  /** Reports the page of the last visible row, so that a short last page counts too. */
  readonly onPageChange: (pageNumber: number) => void;
  readonly onScrolledChange: (isScrolled: boolean) => void;
}

export function ResultList({
  results,
  selection,
  isSelecting,
  onPageChange,
  onScrolledChange,
}: ResultListProps) {
  const { resultSet, view, items } = results;
  const { loadNextPage } = useSearchSession();
  const mode = useSearchState((state) => state.mode);
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const [isExpandedByFileId, setIsExpandedByFileId] = useState(new Map<number, boolean>());

  // The list holds its first visible key in place. A new view or mode moves every row, so it gets
  // new keys and starts at the top.
  const layoutKey = JSON.stringify([view, mode]);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [layoutKey]);

  const setRowExpanded = useCallback((fileId: number, isExpanded: boolean) => {
    setIsExpandedByFileId((previous) => new Map(previous).set(fileId, isExpanded));
  }, []);

  function reportPage({ viewableItems }: { viewableItems: ViewToken<ResultItem>[] }): void {
    const lastIndex = viewableItems.at(-1)?.index;
    if (typeof lastIndex === 'number') {
      onPageChange(countPages(lastIndex + 1));
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="result-list"
      data={items}
      keyExtractor={(item) => `${item.fileId}:${layoutKey}`}
      renderItem={({ item, index }) => (
        <ResultRow
          item={item}
          resultSet={resultSet}
          mode={mode}
          selection={selection}
          isSelecting={isSelecting}
          isFirst={index === 0}
          isExpandedByUser={isExpandedByFileId.get(item.fileId)}
          onExpandedChange={setRowExpanded}
        />
      )}
      ListHeaderComponent={
        isSelecting ? null : (
          <>
            {resultSet.isPartial && <PartialResultsBanner />}
            <FilterChips results={results} />
          </>
        )
      }
      ListFooterComponent={<NextPageFooter results={results} />}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportPage}
      onScroll={({ nativeEvent }) => onScrolledChange(nativeEvent.contentOffset.y > 0)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
