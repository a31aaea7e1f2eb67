/** The one place where bytes become text: for files and archive entries alike. */

import { yieldIfDue } from '../../scheduling';
import type * as LegacyDecoding from './createLegacyDecoder';
import { readSlices, type ByteSlice, type ReadBlock } from './readSlices';

const strictUtf8Decoder = new TextDecoder('utf-8', { fatal: true });
const utf8Decoder = new TextDecoder('utf-8');

/**
 * Yields the text in slices that are small enough to parse within a frame.
 *
 * ASCII reads the same in UTF-8 and in the legacy encodings, so the encoding is chosen at the first
 * slice that holds anything else, however late it comes.
 */
export async function* decodeText(
  readBlock: ReadBlock,
  signal: AbortSignal | undefined,
): AsyncIterable<string> {
  let firstSlice: ByteSlice | null = null;
  let decodeSlice: ((slice: ByteSlice) => string) | null = null;

  for await (const slice of readSlices(readBlock)) {
    await yieldIfDue(signal);
    firstSlice ??= slice;
    if (decodeSlice) {
      yield decodeSlice(slice);
      continue;
    }
    const text = tryDecodeUtf8(slice.bytes);
    // UTF-16 and binary data can be valid UTF-8, but then they hold NUL from the start.
    if (text === null || (slice === firstSlice && text.includes('\0'))) {
      decodeSlice = loadLegacyDecoding().createLegacyDecoder(firstSlice, slice);
      yield decodeSlice(slice);
    } else {
      const isAscii = text.length === slice.bytes.length;
      decodeSlice = isAscii ? null : ({ bytes }) => utf8Decoder.decode(bytes);
      yield text;
    }
  }
}

function tryDecodeUtf8(bytes: Uint8Array): string | null {
  try {
    return strictUtf8Decoder.decode(bytes);
  } catch {
    return null;
  }
}

function loadLegacyDecoding(): typeof LegacyDecoding {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require keeps a megabyte of encoding tables out of app start-up.
  return require('./createLegacyDecoder') as typeof LegacyDecoding;
}
