import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `message` on mount and on each change. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
