import { ExtractionError } from './ExtractionError';

const MAX_CHARACTER_COUNT = 50_000_000;
const MAX_INFLATED_BYTES = 500 * 1024 * 1024;

/** Applies to a document's whole text, and so to any text that is held in memory on the way. */
export function checkCharacterCount(characterCount: number): void {
  if (characterCount > MAX_CHARACTER_COUNT) {
    throw new ExtractionError(
      'too large',
      `characterCount=${characterCount} exceeds ${MAX_CHARACTER_COUNT}`,
    );
  }
}

export function checkInflatedSize(inflatedBytes: number): void {
  if (inflatedBytes > MAX_INFLATED_BYTES) {
    throw new ExtractionError(
      'too large',
      `inflatedBytes=${inflatedBytes} exceeds ${MAX_INFLATED_BYTES}`,
    );
  }
}
