import dayjs from 'dayjs';

import type { Entitlement } from '../../user-data/entitlementRecord';
import type { SubscriptionLevel } from './levelCapabilities';

// In hours, so that neither a time zone nor a daylight-saving change alters the durations.
const GRACE_PERIOD_HOURS = 7 * 24;
const CLOCK_TOLERANCE_HOURS = 24;

/** Returns the last instant at which `entitlement` holds without a new response from the store. */
export function getGracePeriodEndMs({ verifiedAtMs }: Entitlement): number {
  return dayjs(verifiedAtMs).add(GRACE_PERIOD_HOURS, 'hour').valueOf();
}

export function resolveEntitlementLevel(
  entitlement: Entitlement,
  currentTimeMs: number,
): SubscriptionLevel {
  const startMs = dayjs(entitlement.verifiedAtMs).subtract(CLOCK_TOLERANCE_HOURS, 'hour').valueOf();
  const isValid = startMs <= currentTimeMs && currentTimeMs <= getGracePeriodEndMs(entitlement);
  return isValid ? entitlement.level : 'basic';
}
