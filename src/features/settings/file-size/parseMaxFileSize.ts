import * as v from 'valibot';

import { maxFileSizeMbSchema } from '../../../user-data/indexSettingsRecord';

const sizeTextSchema = v.pipe(v.string(), v.trim(), v.digits(), v.toNumber(), maxFileSizeMbSchema);

/** Returns `null` unless `text` is a valid `maxFileSizeMb`. */
export function parseMaxFileSize(text: string): number | null {
  const result = v.safeParse(sizeTextSchema, text);
  return result.success ? result.output : null;
}
