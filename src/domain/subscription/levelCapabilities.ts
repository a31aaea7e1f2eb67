/** In ascending order. */
export const SUBSCRIPTION_LEVELS = ['basic', 'standard', 'premium'] as const;

export type SubscriptionLevel = (typeof SUBSCRIPTION_LEVELS)[number];

export type PaidFeature = 'sortAndFilter' | 'searchInResults' | 'unlimitedViews';

/** Full views per local day on a level without `unlimitedViews`. */
export const DAILY_VIEW_QUOTA = 10;

const LEVEL_CAPABILITIES: Record<SubscriptionLevel, Record<PaidFeature, boolean>> = {
  basic: { sortAndFilter: false, searchInResults: false, unlimitedViews: false },
  standard: { sortAndFilter: true, searchInResults: false, unlimitedViews: false },
  premium: { sortAndFilter: true, searchInResults: true, unlimitedViews: true },
};

export function isFeatureAllowed(level: SubscriptionLevel, feature: PaidFeature): boolean {
  return LEVEL_CAPABILITIES[level][feature];
}

/** Returns the levels that include `feature`, in ascending order. */
export function listLevelsWithFeature(feature: PaidFeature): SubscriptionLevel[] {
  return SUBSCRIPTION_LEVELS.filter((level) => isFeatureAllowed(level, feature));
}
