import * as v from 'valibot';

import type { RecordDefinition } from './PersistedRecord';

export const CRASH_REPORT_OPT_IN_RECORD: RecordDefinition<boolean> = {
  key: 'crashReportOptIn',
  schema: v.boolean(),
  defaultValue: false,
};
