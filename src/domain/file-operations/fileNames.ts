import * as v from 'valibot';

import { isAscii } from '../../engine/analysis/foldText';

const MAX_NAME_BYTES = 255;

/** `.profile` has no extension, and the long suffix of `Dr. Smith letter` is not one. */
const EXTENSION = /(?<=.)(?:\.tar)?\.[^.\s]{1,16}$/i;

/** Android applies the rules of FAT to all shared storage. */
const INVALID_CHARACTER = /["*/:<>?\\|\p{Cc}]/u;

/** Returns a key that is equal for names or paths that shared storage treats as the same. */
export function getConflictKey(name: string): string {
  // On Hermes `normalize` is a JNI call, even for ASCII.
  if (isAscii(name)) {
    return name.toLowerCase();
  }
  // Both conversions are needed to equate `ẞ`, `ß` and `ss`.
  return name.toLowerCase().toUpperCase().toLowerCase().normalize('NFD');
}

/** Returns `a (1).pdf` for `a.pdf` and 1. Truncates the stem where the name would be too long. */
export function createNumberedName(name: string, copyNumber: number): string {
  const extensionIndex = EXTENSION.exec(name)?.index ?? name.length;
  const suffix = ` (${copyNumber})${name.slice(extensionIndex)}`;
  const stemCodePoints = Array.from(name.slice(0, extensionIndex));
  while (!fitsNameLimit(stemCodePoints.join('') + suffix)) {
    stemCodePoints.pop();
  }
  return stemCodePoints.join('') + suffix;
}

function fitsNameLimit(name: string): boolean {
  return new TextEncoder().encode(name).length <= MAX_NAME_BYTES;
}

/** The messages are shown beside the field. */
export const directoryNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name'),
  v.check(
    (name) => !INVALID_CHARACTER.test(name),
    ({ input }) => `A name can’t include “${input.charAt(input.search(INVALID_CHARACTER))}”`,
  ),
  v.check((name) => !name.endsWith('.'), 'A name can’t end with a period'),
  v.check(fitsNameLimit, 'That name is too long'),
);
