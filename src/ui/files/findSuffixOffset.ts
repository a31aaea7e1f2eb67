import { findCharacterBoundary, hasRightToLeftText } from '../format';

const MAX_UNSPLIT_LENGTH = 28;
const MIN_SUFFIX_LENGTH = 9;
const MAX_SUFFIX_LENGTH = 15;

/**
 * Returns where the part of a long name that never truncates starts, at a word if possible.
 * Returns `null` for a short name, and for right-to-left text, which a split would reorder.
 */
export function findSuffixOffset(name: string): number | null {
  if (name.length <= MAX_UNSPLIT_LENGTH || hasRightToLeftText(name)) {
    return null;
  }
  const minOffset = name.length - MAX_SUFFIX_LENGTH;
  const maxOffset = name.length - MIN_SUFFIX_LENGTH;
  const separatorIndex = name.slice(minOffset - 1, maxOffset).search(/[ _-]/);
  return separatorIndex >= 0 ? minOffset + separatorIndex : findCharacterBoundary(name, maxOffset);
}
