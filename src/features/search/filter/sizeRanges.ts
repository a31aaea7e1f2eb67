import * as v from 'valibot';

import { BYTES_PER_MB } from '../../../engine/indexing/IndexSettings';
import type { ResultFilter } from '../../../engine/search/ResultView';

export type SizeRange = Pick<ResultFilter, 'minSizeBytes' | 'maxSizeBytes'>;

/** Megabytes as typed. An empty text means no bound. */
export interface SizeTexts {
  readonly min: string;
  readonly max: string;
}

export type SizeErrors = Partial<Record<keyof SizeTexts, string>>;

export const ANY_SIZE: SizeRange = { minSizeBytes: null, maxSizeBytes: null };

/** The decimal keypad offers a comma or a point, depending on the phone's language. */
const sizeBytesSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(/^(\d+[.,]?\d*|[.,]\d+)?$/, 'Enter a number, like 2.5'),
  v.transform((text) => (text === '' ? null : Number(text.replace(',', '.')) * BYTES_PER_MB)),
);

export function hasSizeRange(range: SizeRange): boolean {
  return range.minSizeBytes !== null || range.maxSizeBytes !== null;
}

/** `range` is `null` if there is an error. */
export function parseSizeRange(texts: SizeTexts): { range: SizeRange | null; errors: SizeErrors } {
  const min = v.safeParse(sizeBytesSchema, texts.min);
  const max = v.safeParse(sizeBytesSchema, texts.max);
  if (!min.success || !max.success) {
    return { range: null, errors: { min: min.issues?.[0].message, max: max.issues?.[0].message } };
  }
  if (min.output !== null && max.output !== null && min.output > max.output) {
    return { range: null, errors: { max: `Enter ${texts.min.trim()} or more` } };
  }
  return { range: { minSizeBytes: min.output, maxSizeBytes: max.output }, errors: {} };
}

export function formatSizeTexts({ minSizeBytes, maxSizeBytes }: SizeRange): SizeTexts {
  return { min: formatMegabytes(minSizeBytes), max: formatMegabytes(maxSizeBytes) };
}

function formatMegabytes(sizeBytes: number | null): string {
  return sizeBytes === null ? '' : String(sizeBytes / BYTES_PER_MB);
}
