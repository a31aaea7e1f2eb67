import { foldCase, foldText } from './foldText';

/** A file name has at most 255 characters, so three digits hold the length of any number in it. */
const LENGTH_PREFIX_WIDTH = 3;

/** Returns the form of `name` in which a folded, lowercase query word is a plain substring. */
export function normalizeName(name: string): string {
  return foldCase(foldText(name).text);
}

/** Returns a key whose code point order is the natural order of names: `ch2` before `ch10`. */
export function getNameSortKey(name: string): string {
  return normalizeName(name).replace(
    /0*(\d+)/g,
    (_number, digits: string) => String(digits.length).padStart(LENGTH_PREFIX_WIDTH, '0') + digits,
  );
}
