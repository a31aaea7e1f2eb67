import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type TextInputInstance } from 'react-native';

import type { FileSelection } from '../../domain/file-operations/createFileSelection';
import type { TabScreenProps } from '../../state/routes';
import { useBackHandler } from '../../state/useBackHandler';
import {
  useFileSelection,
  useSelectionActionBarProps,
  useSelectionTopBarProps,
} from '../../state/useFileSelection';
import { Screen, SelectionActionBar, SelectionTopBar } from '../../ui';
import { QueryOptionsBar } from './query/QueryOptionsBar';
import { ScopeBar } from './query/ScopeBar';
import { SearchBar, type SearchBarProps } from './query/SearchBar';
import { SearchPane } from './SearchPane';
import { useSearchSession, useSearchState } from './SearchSessionContext';
import type { LoadedResults } from './session/loadResults';
import { findBackIndex, getCurrentResults } from './session/SearchState';
import { IndexBanners } from './status/IndexBanners';
import { useSearchFeedback } from './useSearchFeedback';
import { useSettingsSync } from './useSettingsSync';

export function SearchScreen({ route: { params } }: TabScreenProps<'Search'>) {
  const { startNewSearch, returnToResults } = useSearchSession();
  const results = useSearchState(getCurrentResults);
  const backIndex = useSearchState(findBackIndex);
  const { selection, isSelecting } = useFileSelection();
  const inputRef = useRef<TextInputInstance>(null);
  const focusField = useCallback(() => inputRef.current?.focus(), []);

  useSearchFeedback();
  useSettingsSync();
  useBackHandler(backIndex !== null && !isSelecting, () => returnToResults(backIndex ?? 0));

  useLayoutEffect(() => {
    if (params) {
      startNewSearch(params.query, params.mode);
    }
  }, [params, startNewSearch]);

  // An action must never apply to selected files that are no longer listed.
  useLayoutEffect(() => selection.exit(), [selection, results?.resultSet, results?.view]);

  return (
    <Screen>
      {isSelecting && results && <ResultSelectionTopBar selection={selection} results={results} />}
      {/* Stays mounted, so that a dismissed notice does not return after a selection. */}
      <View style={isSelecting && styles.hidden}>
        <SearchHeader inputRef={inputRef} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <SearchPane selection={selection} isSelecting={isSelecting} onFocusField={focusField} />
      </KeyboardAvoidingView>
      {isSelecting && <ResultSelectionActionBar selection={selection} />}
    </Screen>
  );
}

const SearchHeader = memo(function SearchHeader({ inputRef }: SearchBarProps) {
  return (
    <>
      <SearchBar inputRef={inputRef} />
      <QueryOptionsBar />
      <ScopeBar />
      <IndexBanners />
    </>
  );
});

interface SelectionBarProps {
  readonly selection: FileSelection;
  readonly results: LoadedResults;
}

function ResultSelectionTopBar({ selection, results }: SelectionBarProps) {
  const barProps = useSelectionTopBarProps(selection, results.counts.totalCount, () =>
    results.resultSet.listFiles(results.view.filter),
  );
  return <SelectionTopBar {...barProps} />;
}

function ResultSelectionActionBar({ selection }: Pick<SelectionBarProps, 'selection'>) {
  const barProps = useSelectionActionBarProps(selection);
  return <SelectionActionBar {...barProps} />;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  body: { flex: 1 },
});
