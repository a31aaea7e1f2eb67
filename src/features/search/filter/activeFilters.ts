import type { ResultFilter } from '../../../engine/search/ResultView';
import type { StorageVolume } from '../../../ports/FileSystem';
import { formatDirectoryPath, formatFullDate, shortenPath } from '../../../ui/format';
import { ANY_DATE, findPresetDayCount, hasDateRange, type DateRange } from './dateRanges';
import { ANY_SIZE, formatSizeTexts, hasSizeRange, type SizeRange } from './sizeRanges';

const MAX_PATH_LENGTH = 24;

interface ActiveFilter {
  readonly label: string;
  /** The changes to the filter that remove this part. */
  readonly removal: Partial<ResultFilter>;
}

/** Counts the parts in use, out of file type, date, size and directory. */
export function countActiveFilters(filter: ResultFilter): number {
  return [
    filter.fileTypes.length > 0,
    hasDateRange(filter),
    hasSizeRange(filter),
    filter.directoryPrefix !== null,
  ].filter(Boolean).length;
}

/** Lists the parts in use, except the file types. */
export function listActiveFilters(
  filter: ResultFilter,
  volumes: readonly StorageVolume[],
  currentTimeMs: number,
): ActiveFilter[] {
  const activeFilters: ActiveFilter[] = [];
  if (hasDateRange(filter)) {
    activeFilters.push({ label: formatDateRange(filter, currentTimeMs), removal: ANY_DATE });
  }
  if (hasSizeRange(filter)) {
    activeFilters.push({ label: formatSizeRange(filter), removal: ANY_SIZE });
  }
  if (filter.directoryPrefix !== null) {
    const path = shortenPath(formatDirectoryPath(filter.directoryPrefix, volumes), MAX_PATH_LENGTH);
    activeFilters.push({ label: `In ${path}`, removal: { directoryPrefix: null } });
  }
  return activeFilters;
}

function formatDateRange(range: DateRange, currentTimeMs: number): string {
  const dayCount = findPresetDayCount(range, currentTimeMs);
  if (dayCount !== undefined) {
    return `Last ${dayCount} days`;
  }
  const firstDay = range.minModifiedAtMs === null ? '' : formatFullDate(range.minModifiedAtMs);
  const lastDay = range.maxModifiedAtMs === null ? '' : formatFullDate(range.maxModifiedAtMs);
  if (firstDay === '' || lastDay === '') {
    return firstDay === '' ? `Until ${lastDay}` : `Since ${firstDay}`;
  }
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}

function formatSizeRange(range: SizeRange): string {
  const { min, max } = formatSizeTexts(range);
  if (min === '' || max === '') {
    return min === '' ? `At most ${max} MB` : `At least ${min} MB`;
  }
  return `${min} – ${max} MB`;
}
