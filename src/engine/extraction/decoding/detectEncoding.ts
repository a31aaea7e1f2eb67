import { detect } from 'jschardet';

import { ExtractionError } from '../ExtractionError';

/**
 * The candidates' WHATWG labels, by jschardet's names. Windows-1250 is absent, because it outscores
 * Windows-1252 on lists of Western names of any length.
 */
const ENCODING_LABELS: Readonly<Record<string, string>> = {
  ascii: 'windows-1252',
  'utf-8': 'utf-8',
  'utf-16-be': 'utf-16be',
  'utf-16-le': 'utf-16le',
  'windows-1251': 'windows-1251',
  'windows-1252': 'windows-1252',
  'windows-1253': 'windows-1253',
  'windows-1255': 'windows-1255',
  'windows-1256': 'windows-1256',
  cp874: 'windows-874',
  'koi8-r': 'koi8-r',
  gb18030: 'gb18030',
  big5: 'big5',
  cp932: 'shift_jis',
  'euc-jp': 'euc-jp',
  cp949: 'euc-kr',
};

/** A preallocated file ends in NUL bytes, and a crash leaves a block of them between log lines. */
const NUL_PADDING = /(?<=[^\0])\0+$|(?<=\n)\0{16,}/g;
const NON_ASCII_BYTE = /[\x80-\xff]/;
/** Controls, spaces, digits and punctuation. A double-byte character holds none of these bytes. */
const NON_LETTERS = /[\0-?]+/g;

/** Returns the WHATWG label of the encoding that jschardet names. One character is one byte. */
export function detectEncoding(byteString: string): string {
  const { encoding, mimeType } = detect(selectSample(byteString.replace(NUL_PADDING, '')), {
    detectEncodings: Object.keys(ENCODING_LABELS),
  });
  const label = ENCODING_LABELS[encoding?.toLowerCase() ?? ''];
  if (label === undefined) {
    throw new ExtractionError('binary', `mimeType=${String(mimeType)}`);
  }
  return label;
}

/** jschardet is trained on prose, so the ASCII lines and numbers of a log or a CSV mislead it. */
function selectSample(byteString: string): string {
  if (byteString.includes('\0')) {
    // In UTF-16 and binary data, offsets must not shift.
    return byteString;
  }
  const nonAsciiLines = byteString.split('\n').filter((line) => NON_ASCII_BYTE.test(line));
  // Without the space, text that starts with `BMW` would match the signature of a bitmap.
  return ` ${nonAsciiLines.join('').replace(NON_LETTERS, '')}`;
}
