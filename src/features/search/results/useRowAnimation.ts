import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, type RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ResultItem } from '../../../engine/search/SearchEngine';
import { useRootNavigation } from '../../../state/routes';
import { durationsMs } from '../../../ui';
import { useSearchSession } from '../SearchSessionContext';
import { getCurrentResults, type SearchState } from '../session/SearchState';

/** It applies to the whole next commit, so it leaves views that mount or unmount alone. */
const ROW_ANIMATION = { duration: durationsMs.medium, update: { type: 'easeInEaseOut' } } as const;

/** Animates the removal of rows. Returns a function to call before a row changes its height. */
export function useRowAnimation(listRef: RefObject<FlashListRef<ResultItem> | null>): () => void {
  const { store } = useSearchSession();
  const isMotionReduced = useReducedMotion();
  const navigation = useRootNavigation();

  const animateNextLayout = useCallback(() => {
    if (!isMotionReduced && navigation.isFocused()) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(ROW_ANIMATION);
    }
  }, [isMotionReduced, listRef, navigation]);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (hasRemovedRows(state, previousState)) {
          animateNextLayout();
        }
      }),
    [store, animateNextLayout],
  );

  return animateNextLayout;
}

function hasRemovedRows(state: SearchState, previousState: SearchState): boolean {
  const results = getCurrentResults(state);
  const previousResults = getCurrentResults(previousState);
  return (
    results !== undefined &&
    results.resultSet === previousResults?.resultSet &&
    results.view === previousResults.view &&
    results.counts.totalCount < previousResults.counts.totalCount
  );
}
