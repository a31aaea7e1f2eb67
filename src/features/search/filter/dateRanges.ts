import dayjs from 'dayjs';

import type { ResultFilter } from '../../../engine/search/ResultView';

export type DateRange = Pick<ResultFilter, 'minModifiedAtMs' | 'maxModifiedAtMs'>;

export const ANY_DATE: DateRange = { minModifiedAtMs: null, maxModifiedAtMs: null };

export const PRESET_DAY_COUNTS = [7, 30];

export function hasDateRange(range: DateRange): boolean {
  return range.minModifiedAtMs !== null || range.maxModifiedAtMs !== null;
}

/** The last `dayCount` local days, today included. */
export function getRecentRange(dayCount: number, currentTimeMs: number): DateRange {
  const firstDay = dayjs(currentTimeMs).subtract(dayCount - 1, 'day');
  return { minModifiedAtMs: firstDay.startOf('day').valueOf(), maxModifiedAtMs: null };
}

export function findPresetDayCount(range: DateRange, currentTimeMs: number): number | undefined {
  return PRESET_DAY_COUNTS.find(
    (dayCount) =>
      range.maxModifiedAtMs === null &&
      range.minModifiedAtMs === getRecentRange(dayCount, currentTimeMs).minModifiedAtMs,
  );
}

/** Returns the value of `bound` that includes the whole local day of `date`. */
export function getInclusiveBoundMs(bound: keyof DateRange, date: Date): number {
  const day = dayjs(date);
  return (bound === 'minModifiedAtMs' ? day.startOf('day') : day.endOf('day')).valueOf();
}
