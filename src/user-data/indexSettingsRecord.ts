import * as v from 'valibot';

import { READABLE_FILE_TYPES } from '../engine/fileTypes';
import type { IndexSettings } from '../engine/indexing/IndexSettings';
import type { RecordDefinition } from './PersistedRecord';

const absolutePathSchema = v.pipe(v.string(), v.startsWith('/'));

export const FILE_SIZE_LIMIT_RANGE_MB = { min: 1, max: 2000 } as const;

export const maxFileSizeMbSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(FILE_SIZE_LIMIT_RANGE_MB.min),
  v.maxValue(FILE_SIZE_LIMIT_RANGE_MB.max),
);

const indexSettingsSchema = v.object({
  rootPaths: v.pipe(v.array(absolutePathSchema), v.nonEmpty()),
  excludedPaths: v.array(absolutePathSchema),
  enabledFileTypes: v.array(v.picklist(READABLE_FILE_TYPES)),
  maxFileSizeMb: maxFileSizeMbSchema,
});

/** `null` means the default settings, whose root is the device's internal volume. */
export const INDEX_SETTINGS_RECORD: RecordDefinition<IndexSettings | null> = {
  key: 'indexSettings',
  schema: v.nullable(indexSettingsSchema),
  defaultValue: null,
};
