import CircleStop from 'lucide-react-native/icons/circle-stop';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../state/RuntimeContext';
import { ContentPane, EmptyState } from '../../ui';
import { NoResults } from './results/NoResults';
import { ResultsPane, type ResultsPaneProps } from './results/ResultsPane';
import { useSearchSession, useSearchState } from './SearchSessionContext';
import { getCurrentResults, type SearchPhase } from './session/SearchState';
import { LoadingPane } from './status/LoadingPane';
import { NoIndex } from './status/NoIndex';
import { IdlePane } from './suggestions/IdlePane';
import { SuggestionsPane } from './suggestions/SuggestionsPane';
import { useDelayedValue } from './useDelayedValue';

/** Most searches end sooner, and a skeleton would only flicker. */
const SKELETON_DELAY_MS = 200;

type SearchPaneProps = Omit<ResultsPaneProps, 'results'>;

/** The results stay mounted under the other phases, so that they keep their scroll position. */
export function SearchPane(props: SearchPaneProps) {
  const sessionPhase = useSearchState((state) => state.phase);
  const phase = useDelayedValue(sessionPhase, sessionPhase === 'searching' ? SKELETON_DELAY_MS : 0);
  const isCovered = phase !== 'ready';

  return (
    <ContentPane>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.coveredContent]}
      >
        <ReadyContent {...props} />
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <PhaseOverlay phase={phase} onFocusField={props.onFocusField} />
        </View>
      )}
    </ContentPane>
  );
}

const ReadyContent = memo(function ReadyContent(props: SearchPaneProps) {
  const results = useSearchState(getCurrentResults);
  const hasIndex = useStore(useRuntime().indexManager.store, (state) => state.hasIndex);

  if (results && results.counts.unfilteredCount > 0) {
    return <ResultsPane key={results.resultSet.id} {...props} results={results} />;
  }
  if (!hasIndex) {
    return <NoIndex />;
  }
  if (results) {
    return <NoResults resultSet={results.resultSet} />;
  }
  return <IdlePane onFocusField={props.onFocusField} />;
});

interface PhaseOverlayProps {
  readonly phase: Exclude<SearchPhase, 'ready'>;
  readonly onFocusField: () => void;
}

function PhaseOverlay({ phase, onFocusField }: PhaseOverlayProps) {
  const { retrySearch } = useSearchSession();
  const isBlank = useSearchState((state) => state.query.text === '' && state.scopeDepth === 0);

  switch (phase) {
    case 'editing':
      return isBlank ? (
        <IdlePane onFocusField={onFocusField} />
      ) : (
        <SuggestionsPane onFocusField={onFocusField} />
      );
    case 'searching':
      return <LoadingPane />;
    case 'stopped':
      return (
        <EmptyState
          icon={CircleStop}
          title="Search stopped"
          message="Run it again, or add a word to make it quicker."
          action={{ label: 'Search again', variant: 'tonal', onPress: retrySearch }}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title="That search didn’t finish"
          message="The index couldn’t be read just now. Your files aren’t affected."
          action={{ label: 'Try again', onPress: retrySearch }}
        />
      );
  }
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  coveredContent: { opacity: 0, pointerEvents: 'none' },
});
