/** jschardet names the encoding. This module chooses its candidates and its sample. */

import { detect } from 'jschardet';

import { ExtractionError } from '../ExtractionError';

/** WHATWG labels by jschardet's names. */
const COMMON_ENCODINGS = {
  ascii: 'windows-1252',
  'utf-8': 'utf-8',
  'utf-16-be': 'utf-16be',
  'utf-16-le': 'utf-16le',
  'windows-1251': 'windows-1251',
  'windows-1252': 'windows-1252',
  gb18030: 'gb18030',
  big5: 'big5',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
};

/** Windows-1250 is absent: it outscores Windows-1252 on lists of Western names of any length. */
const ALL_ENCODINGS: Readonly<Record<string, string>> = {
  ...COMMON_ENCODINGS,
  'windows-1253': 'windows-1253',
  'windows-1254': 'windows-1254',
  'windows-1255': 'windows-1255',
  'windows-1256': 'windows-1256',
  cp874: 'windows-874',
  'koi8-r': 'koi8-r',
  'euc-jp': 'euc-jp',
};

/** With fewer distinct non-ASCII bigrams, a rare encoding often outscores the correct common one. */
const MIN_BIGRAM_COUNT = 12;
const NON_ASCII_BIGRAM = /[\x80-\xff]./g;

/** A preallocated file ends in NUL bytes, and a crash leaves a block of them between log lines. */
const NUL_PADDING = /(?<=[^\0])\0+$|(?<=\n)\0{16,}/g;
const UTF_16_NON_LETTER = /[!-?]\0/g;

const ASCII_RUN = /[^\x80-\xff]{2,}/g;
/** Includes DOS's end-of-file mark and the ESC of a color code, which would count as binary. */
const NON_LETTERS = /[\s!-?\x1a\x1b]+/g;
const CONTEXT_LENGTH = 12;

/** The second byte of a double-byte character can be in the range `@` to `~`. */
const ISOLATED_NON_ASCII_BYTE = /(?<![\x80-\xff][@-~]?)[\x80-\xff](?![@-~]?[\x80-\xff])/g;
const FREQUENT_LATIN_BIGRAM = 'en';

/** Returns a WHATWG label. `byteString` has one character per byte. */
export function detectEncoding(byteString: string): string {
  const { encoding, mimeType } = detect(selectSample(byteString.replace(NUL_PADDING, '')), {
    detectEncodings: listCandidates(byteString),
  });
  const label = ALL_ENCODINGS[encoding?.toLowerCase() ?? ''];
  if (label === undefined) {
    throw new ExtractionError('binary', `mimeType=${String(mimeType)}`);
  }
  return label;
}

function listCandidates(byteString: string): string[] {
  const bigramCount = new Set(byteString.match(NON_ASCII_BIGRAM)).size;
  return Object.keys(bigramCount < MIN_BIGRAM_COUNT ? COMMON_ENCODINGS : ALL_ENCODINGS);
}

/** jschardet's models are trained on prose in one language, which a CSV export or a log is not. */
function selectSample(byteString: string): string {
  if (byteString.includes('\0')) {
    // UTF-16 or binary data, so offsets must not shift. The byte order with more letters wins.
    return byteString.replace(UTF_16_NON_LETTER, 'x\0');
  }
  // Long ASCII runs would outweigh a few Chinese words. An isolated `à` or `è` is evidence of Latin
  // text, but would score higher as a one-letter Russian word.
  const sample = byteString
    .replace(ASCII_RUN, shortenAsciiRun)
    .replace(ISOLATED_NON_ASCII_BYTE, FREQUENT_LATIN_BIGRAM);
  // At offset 0, `BMW` would match the signature of a bitmap.
  return FREQUENT_LATIN_BIGRAM + sample;
}

function shortenAsciiRun(run: string): string {
  const letters = run.replace(NON_LETTERS, '') || run.charAt(0);
  return letters.length > 2 * CONTEXT_LENGTH
    ? letters.slice(0, CONTEXT_LENGTH) + letters.slice(-CONTEXT_LENGTH)
    : letters;
}
