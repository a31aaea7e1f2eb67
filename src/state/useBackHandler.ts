import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from './RuntimeContext';

/** Takes the system Back button while `isEnabled` and the screen is focused. The newest wins. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { backButton } = useRuntime().services;
  const isActive = useIsFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    return backButton.addHandler(() => {
      handleBack();
      return true;
    });
  }, [backButton, isActive]);
}
