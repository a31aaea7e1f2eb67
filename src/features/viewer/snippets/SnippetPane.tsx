import { skipToken, useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SearchQuery } from '../../../engine/query/SearchQuery';
import { useRuntime } from '../../../state/RuntimeContext';
import { BottomInset, EmptyState } from '../../../ui';
import { formatCount, joinDetails } from '../../../ui/format';
import { FailureNotice } from '../DocumentNotice';
import type { DocumentHits } from '../hits/useDocumentHits';
import { TextSkeleton } from '../TextSkeleton';
import { ToolbarTitle, ViewerToolbar } from '../ViewerToolbar';
import { QuotaCard } from './QuotaCard';
import { SnippetRows, type SnippetRowsProps } from './SnippetRows';

interface SnippetPaneProps extends Omit<SnippetRowsProps, 'snippets' | 'hitCount'> {
  readonly query: SearchQuery | undefined;
  readonly documentHits: DocumentHits;
  readonly onRetry: () => void;
}

/** Brief mode, or with `isLocked` all that is left of a file once the quota is used up. */
export function SnippetPane({ query, documentHits, onRetry, ...rowProps }: SnippetPaneProps) {
  const { isLocked, outline } = rowProps;
  const { searchEngine } = useRuntime().engine;
  const { data: snippets, isError } = useQuery({
    // An open document's content never changes, so the key needs no invalidation scope.
    queryKey: ['viewerSnippets', outline.contentId, query],
    queryFn: query
      ? ({ signal }) => searchEngine.listSnippets(outline.contentId, query, signal)
      : skipToken,
    gcTime: 0,
  });
  const hitCount = documentHits.status === 'complete' ? documentHits.hits.length : null;

  function renderSnippets() {
    if (hitCount === 0) {
      return (
        <EmptyState
          icon={Lock}
          title="No excerpts to show"
          message="Search for a word in this file to read the text around it."
        />
      );
    }
    if (isError) {
      return <FailureNotice onRetry={onRetry} />;
    }
    return snippets ? (
      <SnippetRows {...rowProps} snippets={snippets} hitCount={hitCount} />
    ) : (
      <TextSkeleton />
    );
  }

  return (
    <>
      <ViewerToolbar queryLabel={query?.text}>
        <ToolbarTitle>
          {joinDetails(
            isLocked ? 'Excerpts only' : 'Excerpts',
            hitCount ? formatCount(hitCount, 'match', 'matches') : null,
          )}
        </ToolbarTitle>
      </ViewerToolbar>
      <View style={styles.snippets}>{renderSnippets()}</View>
      {isLocked && (
        <ScrollView style={styles.quota}>
          <QuotaCard />
          <BottomInset />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  snippets: { flex: 1 },
  // With large text or in landscape, the card scrolls and leaves room for the snippets.
  quota: { flexGrow: 0, maxHeight: '60%' },
});
