import { range } from 'es-toolkit/math';

import { DAILY_VIEW_QUOTA } from '../../src/domain/subscription/levelCapabilities';
import type { Runtime } from '../../src/state/RuntimeContext';

/** Uses the day's full views on other files, except for `remainingCount` of them. */
export async function exhaustViewQuota({ viewQuota }: Runtime, remainingCount = 0): Promise<void> {
  for (const index of range(DAILY_VIEW_QUOTA - remainingCount)) {
    await viewQuota.requestFullView(`/viewed/${index}.txt`);
  }
}
