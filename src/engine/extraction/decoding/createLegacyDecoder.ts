/** Decodes bytes that failed the UTF-8 attempt. `decodeText` loads this module on first use. */

import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { detect } from 'jschardet';

import { ExtractionError } from '../ExtractionError';
import type { ByteSlice } from './readSlices';

/** The WHATWG label of each encoding that jschardet may name. */
const ENCODING_LABELS: Readonly<Record<string, string>> = {
  ascii: 'windows-1252',
  'utf-8': 'utf-8',
  'utf-16-be': 'utf-16be',
  'utf-16-le': 'utf-16le',
  'windows-1250': 'windows-1250',
  'windows-1251': 'windows-1251',
  'windows-1252': 'windows-1252',
  'windows-1253': 'windows-1253',
  'windows-1254': 'windows-1254',
  'windows-1255': 'windows-1255',
  'windows-1256': 'windows-1256',
  'koi8-r': 'koi8-r',
  gb18030: 'gb18030',
  big5: 'big5',
  cp932: 'shift_jis',
  'euc-jp': 'euc-jp',
  cp949: 'euc-kr',
};

/** Given only a few words, jschardet names these for Western text such as `café au lait`. */
const LONG_SAMPLE_ENCODINGS = ['windows-1250', 'windows-1253', 'windows-1255'];
const LONG_SAMPLE_LENGTH = 500;

const EXAMINED_LENGTH = 64 * 1024;

const DIGITS_AND_PUNCTUATION = /[\t\r\n -?]{2,}/g;
const ASCII_RUN = /[\t\r\n -~]+/g;
const CONTEXT_LENGTH = 16;

/** Returns a stateful decoder for `failedSlice` and the slices after it. */
export function createLegacyDecoder(
  firstSlice: ByteSlice,
  failedSlice: ByteSlice,
  declarationPattern: RegExp | undefined,
): (slice: ByteSlice) => string {
  const decoder = new TextDecoder(
    getBOMEncoding(firstSlice.bytes) ??
      findDeclaredEncoding(firstSlice.bytesWithLookahead, declarationPattern) ??
      detectEncoding(failedSlice.bytesWithLookahead),
  );
  return ({ bytes, isLast }) => decoder.decode(bytes, { stream: !isLast });
}

function findDeclaredEncoding(bytes: Uint8Array, pattern: RegExp | undefined): string | null {
  const label = pattern?.exec(isomorphicDecode(bytes.subarray(0, EXAMINED_LENGTH)))?.[1];
  const encoding = label === undefined ? null : normalizeEncoding(label);
  // UTF-8 has failed, and in UTF-16 the declaration would not have been readable as ASCII.
  return encoding?.startsWith('utf-') || encoding === 'replacement' ? null : encoding;
}

function detectEncoding(bytes: Uint8Array): string {
  const sample = selectSample(isomorphicDecode(bytes.subarray(0, EXAMINED_LENGTH)));
  const { encoding, mimeType } = detect(sample, {
    detectEncodings: Object.keys(ENCODING_LABELS),
    excludeEncodings: sample.length < LONG_SAMPLE_LENGTH ? LONG_SAMPLE_ENCODINGS : undefined,
  });
  const label = ENCODING_LABELS[encoding?.toLowerCase() ?? ''];
  if (label === undefined) {
    throw new ExtractionError(
      'binary',
      `encoding=${String(encoding)}, mimeType=${String(mimeType)}`,
    );
  }
  return label;
}

/**
 * Keeps the non-ASCII bytes and the words next to them. Otherwise the ASCII of a source file or a
 * CSV export outweighs its few accented or Cyrillic words.
 */
function selectSample(byteString: string): string {
  // UTF-16 and binary data are recognized by the positions of their NUL bytes.
  if (byteString.includes('\0')) {
    return byteString;
  }
  return byteString
    .replace(DIGITS_AND_PUNCTUATION, ' ')
    .replace(ASCII_RUN, (run) =>
      run.length > 2 * CONTEXT_LENGTH
        ? run.slice(0, CONTEXT_LENGTH) + run.slice(-CONTEXT_LENGTH)
        : run,
    );
}
