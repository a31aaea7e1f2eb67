import type { FileType } from '../fileTypes';

export const RESULT_PAGE_SIZE = 50;

/** `brief` shows a file as its snippets, and `full` as its whole text. */
export const RESULT_MODES = ['brief', 'full'] as const;

export type ResultMode = (typeof RESULT_MODES)[number];

export type SortKey = 'relevance' | 'name' | 'modified' | 'size' | 'type';

export interface ResultSort {
  readonly key: SortKey;
  readonly direction: 'ascending' | 'descending';
}

/** All bounds are inclusive. `null` and an empty list mean no restriction. */
export interface ResultFilter {
  readonly fileTypes: readonly FileType[];
  readonly minModifiedAtMs: number | null;
  readonly maxModifiedAtMs: number | null;
  readonly minSizeBytes: number | null;
  readonly maxSizeBytes: number | null;
  readonly directoryPrefix: string | null;
}

export interface ResultView {
  readonly sort: ResultSort;
  readonly filter: ResultFilter;
}

export const DEFAULT_SORT: ResultSort = { key: 'relevance', direction: 'descending' };

export const EMPTY_FILTER: ResultFilter = {
  fileTypes: [],
  minModifiedAtMs: null,
  maxModifiedAtMs: null,
  minSizeBytes: null,
  maxSizeBytes: null,
  directoryPrefix: null,
};

export const DEFAULT_VIEW: ResultView = { sort: DEFAULT_SORT, filter: EMPTY_FILTER };
