import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { haptics } from '../../ui';
import { formatCount } from '../../ui/format';
import { useSearchSession } from './SearchSessionContext';
import { getCurrentResults, type SearchState } from './session/SearchState';

/** While the screen is focused, drives the keyboard, haptics and screen reader announcements. */
export function useSearchFeedback(): void {
  const { store } = useSearchSession();
  useFocusEffect(useCallback(() => store.subscribe(giveSearchFeedback), [store]));
}

function giveSearchFeedback(state: SearchState, previousState: SearchState): void {
  const enteredPhase = state.phase === previousState.phase ? null : state.phase;
  const hasNewError = state.queryError !== null && state.queryError !== previousState.queryError;
  if (enteredPhase === 'searching') {
    Keyboard.dismiss();
  }
  if (enteredPhase === 'failed' || hasNewError) {
    haptics.playReject();
  }

  const results = getCurrentResults(state);
  const previousResults = getCurrentResults(previousState);
  const isNewList =
    results?.resultSet !== previousResults?.resultSet || results?.view !== previousResults?.view;
  if (results && isNewList) {
    const summary = `${formatCount(results.counts.totalCount, 'file')} found`;
    AccessibilityInfo.announceForAccessibility(
      results.resultSet.isPartial ? `${summary}, partial results` : summary,
    );
  }
}
