import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useRootNavigation } from './routes';

/**
 * Returns the lifecycle props of a `BottomSheet` that is a route. Whatever removes the route, system
 * Back included, waits until the sheet has slid out.
 */
export function useSheetRoute() {
  const navigation = useRootNavigation();
  const [removalAction, setRemovalAction] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setRemovalAction(data.action));

  return {
    isOpen: removalAction === null,
    onRequestClose: () => navigation.goBack(),
    onClosed: () => {
      if (removalAction) {
        navigation.dispatch(removalAction);
      }
    },
  };
}
