import type { SkipReason } from '../../engine/extraction/ExtractionError';
import { exceedsSizeLimit } from '../../engine/indexing/IndexSettings';
import { formatSize } from './numbers';

/** Short enough for a chip. */
export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  'no text layer': 'No text layer',
  encrypted: 'Password locked',
  'too large': 'Too large',
  corrupt: 'Damaged',
  binary: 'Not text',
  unreadable: 'Couldn’t be opened',
  'unsupported type': 'Not a document',
  'disabled type': 'Type switched off',
};

const SKIP_REASON_DESCRIPTIONS: Record<SkipReason, string> = {
  'no text layer': 'No text layer, probably a scan',
  encrypted: 'Locked with a password',
  'too large': 'Too large to read',
  corrupt: 'The file is damaged',
  binary: 'The file doesn’t contain text',
  unreadable: 'The file couldn’t be opened',
  'unsupported type': 'This type of file can’t be read',
  'disabled type': 'This file type is switched off in Settings',
};

interface FileSizeDetails {
  readonly sizeBytes: number;
  readonly maxFileSizeMb: number;
}

/** A file under the user's limit can be `too large` once unpacked, so the limit is not always named. */
export function formatSkipReason(skipReason: SkipReason, size?: FileSizeDetails): string {
  if (skipReason === 'too large' && size && exceedsSizeLimit(size.sizeBytes, size.maxFileSizeMb)) {
    return `${formatSize(size.sizeBytes)}, over your ${size.maxFileSizeMb} MB limit`;
  }
  return SKIP_REASON_DESCRIPTIONS[skipReason];
}
