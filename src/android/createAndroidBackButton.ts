import { BackHandler } from 'react-native';

import type { BackButton } from '../ports/BackButton';

export function createAndroidBackButton(): BackButton {
  return {
    addHandler(handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
      return () => subscription.remove();
    },
  };
}
