import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { FileSelection } from '../../../domain/file-operations/createFileSelection';
import { EMPTY_FILTER } from '../../../engine/search/ResultView';
import { EmptyState, useEntranceStyle } from '../../../ui';
import { formatCount } from '../../../ui/format';
import { FilterChips } from '../filter/FilterChips';
import { useSearchSession } from '../SearchSessionContext';
import type { LoadedResults } from '../session/loadResults';
import { ResultList } from './ResultList';
import { RefreshButton } from './ResultNotices';
import { ResultsToolbar } from './ResultsToolbar';

export interface ResultsPaneProps {
  readonly results: LoadedResults;
  readonly selection: FileSelection;
  readonly isSelecting: boolean;
  readonly onFocusField: () => void;
}

export function ResultsPane({ results, selection, isSelecting, onFocusField }: ResultsPaneProps) {
  const entranceStyle = useEntranceStyle('fade');
  const [pageNumber, setPageNumber] = useState(1);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasRows = results.counts.totalCount > 0;

  return (
    <Animated.View style={[styles.pane, entranceStyle]}>
      {!isSelecting && (
        <ResultsToolbar
          results={results}
          pageNumber={pageNumber}
          hasDivider={hasRows && isScrolled}
          onFocusField={onFocusField}
          onSelect={selection.start}
        />
      )}
      {hasRows ? (
        <ResultList
          results={results}
          selection={selection}
          isSelecting={isSelecting}
          onPageChange={setPageNumber}
          onScrolledChange={setIsScrolled}
        />
      ) : (
        <AllResultsFiltered results={results} />
      )}
      {!isSelecting && <RefreshButton />}
    </Animated.View>
  );
}

function AllResultsFiltered({ results }: Pick<ResultsPaneProps, 'results'>) {
  const { changeView } = useSearchSession();
  const matchingFiles = formatCount(results.counts.unfilteredCount, 'file matches', 'files match');
  return (
    <>
      <FilterChips results={results} />
      <EmptyState
        icon={ListFilter}
        title="Nothing fits these filters"
        message={`${matchingFiles} “${results.resultSet.query.text}” without them.`}
        action={{
          label: 'Clear filters',
          variant: 'tonal',
          onPress: () => void changeView({ filter: EMPTY_FILTER }),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
