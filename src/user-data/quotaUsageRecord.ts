import * as v from 'valibot';

import type { RecordDefinition } from './PersistedRecord';

export interface QuotaUsage {
  /** The local date, as YYYY-MM-DD. */
  readonly date: string;
  readonly fullViewCount: number;
  /** The current paths of the counted files. A deleted file still counts, but has no path. */
  readonly viewedPaths: readonly string[];
}

export const QUOTA_USAGE_RECORD: RecordDefinition<QuotaUsage> = {
  key: 'quotaUsage',
  schema: v.object({
    date: v.pipe(v.string(), v.isoDate()),
    fullViewCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
    viewedPaths: v.array(v.string()),
  }),
  defaultValue: { date: '1970-01-01', fullViewCount: 0, viewedPaths: [] },
};
