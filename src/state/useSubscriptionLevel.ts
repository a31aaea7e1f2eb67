import { useStore } from 'zustand';

import type { SubscriptionLevel } from '../domain/subscription/levelCapabilities';
import { useRuntime } from './RuntimeContext';

export const LEVEL_LABELS: Readonly<Record<SubscriptionLevel, string>> = {
  basic: 'Basic',
  standard: 'Standard',
  premium: 'Premium',
};

export function useSubscriptionLevel(): SubscriptionLevel {
  return useStore(useRuntime().subscription.store, (state) => state.level);
}
