import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ExtractionFailure } from '../../../engine/extraction/ExtractionError';
import type { IndexedFile } from '../../../engine/storage/IndexReader';
import { INDEX_QUERY_SCOPE } from '../../../state/queryKeys';
import { useRuntime } from '../../../state/RuntimeContext';
import { Banner, BottomInset, SkeletonRow } from '../../../ui';
import { useIndexSettings } from '../useIndexSettings';
import { LoadFailure } from './LoadFailure';
import { SkippedFileRow } from './SkippedFileRow';

const PAGE_SIZE = 50;

/** Lists the files skipped for `failure`, or all skipped files if it is `null`. */
export function SkippedFileList({ failure }: { readonly failure: ExtractionFailure | null }) {
  const { maxFileSizeMb } = useIndexSettings().settings;
  const query = useSkippedFiles(failure);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  if (query.isLoadingError) {
    return <LoadFailure onRetry={() => void query.refetch()} />;
  }
  return (
    <FlashList
      testID="skipped-file-list"
      data={query.data}
      keyExtractor={(file) => file.path}
      renderItem={({ item: file }) => <SkippedFileRow file={file} maxFileSizeMb={maxFileSizeMb} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        <>
          {query.isFetchNextPageError ? (
            <Banner
              icon={TriangleAlert}
              title="More files didn’t load"
              message="Try again to see the rest."
              action={{ label: 'Try again', onPress: loadNextPage }}
            />
          ) : (
            query.hasNextPage && <SkeletonRow hasSnippet={false} />
          )}
          <BottomInset />
        </>
      }
    />
  );
}

function useSkippedFiles(failure: ExtractionFailure | null) {
  const { indexReader } = useRuntime().engine;
  return useInfiniteQuery({
    queryKey: [INDEX_QUERY_SCOPE, 'skippedFiles', failure],
    queryFn: ({ pageParam: offset }) =>
      indexReader.listSkippedFiles(failure, { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
    select: flattenPages,
  });
}

/** A running job inserts rows between two reads, so a file can appear on two pages. */
function flattenPages({ pages }: InfiniteData<IndexedFile[], number>): IndexedFile[] {
  return uniqBy(pages.flat(), (file) => file.path);
}
