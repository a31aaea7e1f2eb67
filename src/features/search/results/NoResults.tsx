import { useQuery } from '@tanstack/react-query';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import FileX from 'lucide-react-native/icons/file-x';
import Files from 'lucide-react-native/icons/files';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet } from 'react-native';

import type { ResultSet, Suggestion } from '../../../engine/search/SearchEngine';
import type { IndexStatistics } from '../../../engine/storage/IndexReader';
import { useRootNavigation } from '../../../state/routes';
import { useRuntime } from '../../../state/RuntimeContext';
import { useIndexStatistics } from '../../../state/useIndexStatistics';
import { useJobCommands } from '../../../state/useJobCommands';
import { useStorageAccess } from '../../../state/useStorageAccess';
import { EmptyState, gutters, ListGroup, ListItem } from '../../../ui';
import { formatCount } from '../../../ui/format';
import { useSearchSession, useSearchState } from '../SearchSessionContext';
import type { LoadedResults } from '../session/loadResults';
import { getScopeResults } from '../session/SearchState';
import { useIsJobRunning } from '../status/useIsJobRunning';
import { PARTIAL_RESULTS_MESSAGE } from './ResultNotices';

export function NoResults({ resultSet }: { readonly resultSet: ResultSet }) {
  const { query } = resultSet;
  const navigation = useRootNavigation();
  const { submitQuery, startNewSearch } = useSearchSession();
  const mode = useSearchState((state) => state.mode);
  const scopeResults = useSearchState(getScopeResults);
  const statistics = useIndexStatistics();
  const correction = useCorrection(resultSet, { isEnabled: !scopeResults });
  const skippedCount = statistics?.skippedCount ?? 0;

  if (resultSet.isPartial && !scopeResults) {
    return <EmptyState icon={Timer} title="No matches so far" message={PARTIAL_RESULTS_MESSAGE} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title={`No matches for “${query.text}”`}
      message={describeSearchedFiles(scopeResults, statistics)}
      action={
        correction && {
          label: `Did you mean “${correction.text}”?`,
          onPress: () => submitQuery({ ...query, text: correction.text }),
        }
      }
    >
      <ListGroup placement="pane" style={styles.group}>
        {query.caseSensitive && (
          <ListItem
            icon={CaseSensitive}
            title="Not sure about the capitals?"
            description="Search without Match case"
            hasChevron
            onPress={() => submitQuery({ ...query, caseSensitive: false })}
          />
        )}
        {scopeResults ? (
          <ListItem
            icon={Files}
            title="Could it be in another file?"
            description="Search all files instead"
            hasChevron
            onPress={() => startNewSearch(query, mode)}
          />
        ) : (
          <UpdateIndexItem />
        )}
        {skippedCount > 0 && !scopeResults && (
          <ListItem
            icon={FileX}
            title="Is it a scan or a locked file?"
            description={`See the ${formatCount(skippedCount, 'skipped file')}`}
            hasChevron
            onPress={() => navigation.navigate('SkippedFiles')}
          />
        )}
      </ListGroup>
    </EmptyState>
  );
}

function UpdateIndexItem() {
  const { isGranted, requestAccess } = useStorageAccess();
  const { startUpdate } = useJobCommands();
  const isUpdating = useIsJobRunning();
  const updateLabel = isUpdating ? 'Updating the index…' : 'Update the index now';

  return (
    <ListItem
      icon={RefreshCw}
      title="Added the file recently?"
      description={isGranted ? updateLabel : 'Turn on file access to update the index'}
      hasChevron
      onPress={isGranted ? startUpdate : requestAccess}
    />
  );
}

function useCorrection(
  { id, query }: ResultSet,
  { isEnabled }: { readonly isEnabled: boolean },
): Suggestion | undefined {
  const { searchEngine } = useRuntime().engine;
  const { data: correction } = useQuery({
    queryKey: ['correction', id],
    queryFn: ({ signal }) => searchEngine.suggestCorrection(query, signal),
    enabled: isEnabled,
    gcTime: 0,
  });
  return correction ?? undefined;
}

function describeSearchedFiles(
  scopeResults: LoadedResults | undefined,
  statistics: IndexStatistics | undefined,
): string | undefined {
  if (scopeResults) {
    const { counts, resultSet } = scopeResults;
    return `We looked in the ${formatCount(counts.totalCount, 'file')} found for “${resultSet.query.text}”.`;
  }
  if (!statistics) {
    return undefined;
  }
  // No-break spaces keep the last word from wrapping alone.
  const ofFiles = `of ${formatCount(statistics.indexedCount, 'file')}`.replaceAll(' ', '\u00A0');
  return statistics.pendingCount > 0
    ? `The text of ${formatCount(statistics.pendingCount, 'file')} hasn’t been read yet, so matches may still appear.`
    : `We looked in every file name and in the text ${ofFiles}.`;
}

const styles = StyleSheet.create({
  group: { marginHorizontal: gutters.row },
});
