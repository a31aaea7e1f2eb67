import { isFeatureAllowed, type PaidFeature } from '../domain/subscription/levelCapabilities';
import { useRootNavigation } from './routes';
import { useSubscriptionLevel } from './useSubscriptionLevel';

interface FeatureGate {
  readonly isAllowed: boolean;
  /** Returns `isAllowed`. When it is `false`, opens the upgrade sheet, which names `resultCount`. */
  readonly requireFeature: (resultCount?: number) => boolean;
}

export function useFeatureGate(feature: PaidFeature): FeatureGate {
  const navigation = useRootNavigation();
  const isAllowed = isFeatureAllowed(useSubscriptionLevel(), feature);

  function requireFeature(resultCount?: number): boolean {
    if (!isAllowed) {
      navigation.navigate('UpgradeSheet', { feature, resultCount });
    }
    return isAllowed;
  }

  return { isAllowed, requireFeature };
}
