/** Decodes bytes that failed the UTF-8 attempt. `decodeText` loads this module on first use. */

import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';

import { detectEncoding } from './detectEncoding';
import type { ByteSlice } from './readSlices';

const EXAMINED_LENGTH = 32 * 1024;

/** An XML declaration, or either form of HTML's `<meta>`. */
const ENCODING_DECLARATION =
  /<(?:\?xml\s[^<>]*encoding|meta\s[^<>]*charset)\s*=\s*["']?([\w:.-]+)/i;

/** Returns a stateful decoder for `failedSlice` and the slices after it. */
export function createLegacyDecoder(
  firstSlice: ByteSlice,
  failedSlice: ByteSlice,
): (slice: ByteSlice) => string {
  const decoder = new TextDecoder(
    getBOMEncoding(firstSlice.bytes) ??
      findDeclaredEncoding(toByteString(firstSlice)) ??
      detectEncoding(toByteString(failedSlice)),
  );
  return ({ bytes, isLast }) => decoder.decode(bytes, { stream: !isLast });
}

function toByteString({ bytesWithLookahead }: ByteSlice): string {
  return isomorphicDecode(bytesWithLookahead.subarray(0, EXAMINED_LENGTH));
}

function findDeclaredEncoding(byteString: string): string | null {
  // Markup that follows a NUL byte is embedded in binary data.
  const [leadingText = ''] = byteString.split('\0', 1);
  const encoding = normalizeEncoding(ENCODING_DECLARATION.exec(leadingText)?.[1] ?? '');
  // UTF-8 has failed, and in UTF-16 the declaration would not have been readable as ASCII.
  return encoding?.startsWith('utf-') || encoding === 'replacement' ? null : encoding;
}
