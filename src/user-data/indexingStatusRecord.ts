import * as v from 'valibot';

import type { RecordDefinition } from './PersistedRecord';

const indexingStatusSchema = v.object({
  isSetupComplete: v.boolean(),
  /** The user paused or cancelled a job, and has started none since. */
  isStoppedByUser: v.boolean(),
  wasIndexReset: v.boolean(),
});

export type IndexingStatus = v.InferOutput<typeof indexingStatusSchema>;

export const INDEXING_STATUS_RECORD: RecordDefinition<IndexingStatus> = {
  key: 'indexingStatus',
  schema: indexingStatusSchema,
  defaultValue: { isSetupComplete: false, isStoppedByUser: false, wasIndexReset: false },
};
