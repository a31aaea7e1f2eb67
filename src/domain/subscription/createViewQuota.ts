import dayjs from 'dayjs';
import { difference, intersection } from 'es-toolkit/array';

import type { FileChange, Indexer } from '../../engine/indexing/Indexer';
import type { Clock } from '../../ports/Clock';
import { createWriteBehindRecord } from '../../user-data/createWriteBehindRecord';
import type { UserData } from '../../user-data/openUserData';
import { QUOTA_USAGE_RECORD, type QuotaUsage } from '../../user-data/quotaUsageRecord';
import { DAILY_VIEW_QUOTA, isFeatureAllowed, type SubscriptionLevel } from './levelCapabilities';

export interface ViewQuota {
  /**
   * Resolves to whether the file at `path` may be shown in full, and counts it once per local day.
   * Never rejects.
   */
  requestFullView(path: string): Promise<boolean>;

  dispose(): void;
}

interface ViewQuotaOptions {
  readonly clock: Clock;
  readonly getLevel: () => SubscriptionLevel;
  readonly indexer: Pick<Indexer, 'addFileChangeListener'>;
  readonly userData: UserData;
}

export function createViewQuota({
  clock,
  getLevel,
  indexer,
  userData,
}: ViewQuotaOptions): ViewQuota {
  const usageRecord = createWriteBehindRecord(userData.openRecord(QUOTA_USAGE_RECORD));

  function consumeQuota(path: string): boolean {
    const date = dayjs(clock.getCurrentTimeMs()).format('YYYY-MM-DD');
    const usage = countView(changeDate(usageRecord.getValue(), date), path);
    usageRecord.setValue(usage);
    return usage.viewedPaths.includes(path);
  }

  const removeFileChangeListener = indexer.addFileChangeListener((change) => {
    const usage = usageRecord.getValue();
    const stalePaths = intersection(listStalePaths(change), usage.viewedPaths);
    if (stalePaths.length === 0) {
      return;
    }
    const viewedPaths = difference(usage.viewedPaths, stalePaths);
    if (change.kind === 'moved' && stalePaths.includes(change.sourcePath)) {
      viewedPaths.push(change.targetPath);
    }
    usageRecord.setValue({ ...usage, viewedPaths });
  });

  return {
    requestFullView: (path) =>
      Promise.resolve(isFeatureAllowed(getLevel(), 'unlimitedViews') || consumeQuota(path)),
    dispose: removeFileChangeListener,
  };
}

/**
 * Only a later date resets the usage. When the clock or the time zone goes back, the usage moves to
 * the earlier date, so that it still ends at the next midnight.
 */
function changeDate(usage: QuotaUsage, date: string): QuotaUsage {
  return date > usage.date ? { date, fullViewCount: 0, viewedPaths: [] } : { ...usage, date };
}

function countView(usage: QuotaUsage, path: string): QuotaUsage {
  const { date, fullViewCount, viewedPaths } = usage;
  if (viewedPaths.includes(path) || fullViewCount >= DAILY_VIEW_QUOTA) {
    return usage;
  }
  return { date, fullViewCount: fullViewCount + 1, viewedPaths: [...viewedPaths, path] };
}

/** Returns the paths that no longer hold the file that they held before `change`. */
function listStalePaths(change: FileChange): string[] {
  switch (change.kind) {
    case 'moved':
      return [change.sourcePath, change.targetPath];
    case 'copied':
      return [change.targetPath];
    case 'deleted':
      return [change.path];
    case 'modified':
      return [];
  }
}
