import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRootNavigation } from '../../../state/routes';
import { useFeatureGate } from '../../../state/useFeatureGate';
import { useSheetRoute } from '../../../state/useSheetRoute';
import { useSearchState } from '../SearchSessionContext';
import { getCurrentResults } from '../session/SearchState';

/** For the Sort and Filter sheets, which close if the results or the subscription go away. */
export function useResultViewSheet() {
  const navigation = useRootNavigation();
  const sheetProps = useSheetRoute();
  const results = useSearchState(getCurrentResults);
  const { isAllowed } = useFeatureGate('sortAndFilter');
  const shouldClose = useIsFocused() && !(isAllowed && results);

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  return { sheetProps, results };
}
