import { findCharacterBoundary, FULL_WIDTH_PATTERN } from '../../../ui/format';
import { HIDDEN_CHARACTER, type TextSpan } from './DocumentBlock';

const FULL_WIDTH_CHARACTERS = new RegExp(FULL_WIDTH_PATTERN, 'g');

/** Each matches up to the last boundary of its kind. The best kind is first. */
const BOUNDARY_PATTERNS = [
  /^[^]*(?:[.!?…؟।]["'”’»)]?\s+(?=[^\s\p{Ll}])|[。．！？][」』”]?)/u,
  /^[^]*\s/,
  /^[^]*[,;，、]/,
];

/** Returns the number of monospace columns that `text` takes. */
export function countColumns(text: string): number {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  return removeHiddenCharacters(text).length + fullWidthCount;
}

export function removeHiddenCharacters(text: string): string {
  return text.replaceAll(HIDDEN_CHARACTER, '');
}

export function createSpan(start: number, text: string): TextSpan {
  return { start, end: start + text.length, text };
}

/** A line's range includes its line break, and its text does not. */
export function splitLines({ start, text }: TextSpan): TextSpan[] {
  return Array.from(text.matchAll(/[^\n]*\n|[^\n]+/g), (match) => ({
    ...createSpan(start + match.index, match[0]),
    text: match[0].replace('\n', ''),
  }));
}

/** Cuts `span` into parts of about `maxLength` at most: after a sentence, or else after a word. */
export function splitLongSpan(span: TextSpan, maxLength: number): TextSpan[] {
  const parts: TextSpan[] = [];
  let { start, text } = span;
  while (text.length > maxLength) {
    const length = findCutOffset(text, maxLength);
    if (length === text.length) {
      break;
    }
    parts.push(createSpan(start, text.slice(0, length)));
    start += length;
    text = text.slice(length);
  }
  return [...parts, { start, end: span.end, text }];
}

function findCutOffset(text: string, maxLength: number): number {
  const minLength = Math.floor(maxLength / 2);
  const candidateText = text.slice(minLength, maxLength);
  for (const pattern of BOUNDARY_PATTERNS) {
    const match = pattern.exec(candidateText);
    if (match) {
      return minLength + match[0].length;
    }
  }
  return findCharacterBoundary(text, maxLength);
}
