/** Why a file's content could not be read. Files with one of these count as skipped. */
export const EXTRACTION_FAILURES = [
  'no text layer',
  'encrypted',
  'too large',
  'corrupt',
  'binary',
  'unreadable',
] as const;

export type ExtractionFailure = (typeof EXTRACTION_FAILURES)[number];

/** Why a file is searchable by name only. */
export type SkipReason = ExtractionFailure | 'unsupported type' | 'disabled type';

export class ExtractionError extends Error {
  override readonly name = 'ExtractionError';
  readonly skipReason: SkipReason;

  constructor(skipReason: SkipReason, detail: string, cause?: unknown) {
    super(`Extraction failed: skipReason=${skipReason}, ${detail}`, { cause });
    this.skipReason = skipReason;
  }
}
