import type { FileType } from '../../../engine/fileTypes';
import type { ResultFilter } from '../../../engine/search/ResultView';
import { findPresetDayCount, hasDateRange, type DateRange } from './dateRanges';
import { formatSizeTexts, parseSizeRange, type SizeErrors, type SizeTexts } from './sizeRanges';

/** A filter while it is being edited. */
export interface FilterForm {
  readonly fileTypes: readonly FileType[];
  readonly dateRange: DateRange;
  readonly isCustomDateRange: boolean;
  readonly sizeTexts: SizeTexts;
  readonly directoryPrefix: string | null;
}

interface ParsedFilterForm {
  /** `null` while a size is invalid. */
  readonly filter: ResultFilter | null;
  readonly sizeErrors: SizeErrors;
}

export function createFilterForm(filter: ResultFilter, currentTimeMs: number): FilterForm {
  const { fileTypes, minModifiedAtMs, maxModifiedAtMs, directoryPrefix } = filter;
  const isPreset = findPresetDayCount(filter, currentTimeMs) !== undefined;
  return {
    fileTypes,
    dateRange: { minModifiedAtMs, maxModifiedAtMs },
    isCustomDateRange: hasDateRange(filter) && !isPreset,
    sizeTexts: formatSizeTexts(filter),
    directoryPrefix,
  };
}

export function parseFilterForm(form: FilterForm): ParsedFilterForm {
  const { fileTypes, dateRange, sizeTexts, directoryPrefix } = form;
  const { range: sizeRange, errors: sizeErrors } = parseSizeRange(sizeTexts);
  return {
    filter: sizeRange && { fileTypes, ...dateRange, ...sizeRange, directoryPrefix },
    sizeErrors,
  };
}
