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
  cp874: 'windows-874',
  gb18030: 'gb18030',
  big5: 'big5',
  cp932: 'shift_jis',
  'euc-jp': 'euc-jp',
  cp949: 'euc-kr',
};

const DECLARATION_SEARCH_LENGTH = 64 * 1024;
const SAMPLE_LENGTH = 16 * 1024;
/** The sample starts at a multiple of this, which keeps some context and UTF-16's alignment. */
const SAMPLE_ALIGNMENT = 1024;
/** In shorter text, jschardet takes Western words such as "naïve" for Central European ones. */
const SHORT_TEXT_LENGTH = 150;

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
  const label = pattern?.exec(isomorphicDecode(bytes.subarray(0, DECLARATION_SEARCH_LENGTH)))?.[1];
  const encoding = label === undefined ? null : normalizeEncoding(label);
  // UTF-8 has failed, and in UTF-16 the declaration would not have been readable as ASCII.
  return encoding?.startsWith('utf-') || encoding === 'replacement' ? null : encoding;
}

function detectEncoding(bytes: Uint8Array): string {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte === 0 || byte > 0x7f);
  const sampleStart = firstNonAsciiIndex - (firstNonAsciiIndex % SAMPLE_ALIGNMENT);
  const { encoding, mimeType } = detect(bytes.subarray(sampleStart, sampleStart + SAMPLE_LENGTH), {
    detectEncodings: Object.keys(ENCODING_LABELS),
    excludeEncodings: bytes.length < SHORT_TEXT_LENGTH ? ['windows-1250'] : undefined,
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
