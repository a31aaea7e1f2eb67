/**
 * Runs a pattern with re2js, in linear time, with `\b` and `\B` correct in every script.
 *
 * RE2 takes only ASCII for word characters and has no lookaround. Where that matters, the text is
 * padded: each character gets an ASCII marker of its own kind on both sides, so `д` becomes `_д_`.
 * Each atom of the pattern consumes the markers too, and assertions then see only markers.
 */

import { RE2JS } from 're2js';

import type { TextRange } from '../../analysis/TextChunk';
import { WORD_CHARACTERS } from './expandShorthands';
import { tokenizePattern } from './tokenizePattern';

/** Returns the leftmost match, possibly empty, from `startOffset` on. Earlier text is context. */
export type FindMatch = (startOffset: number) => TextRange | null;

export type Matcher = (text: string) => FindMatch;

const WORD_CHARACTER = new RegExp(`[${WORD_CHARACTERS}]`, 'u');
const NON_ASCII_WORD_CHARACTER = new RegExp(`[^\\0-\\x7f](?<=[${WORD_CHARACTERS}])`, 'u');

const WORD_MARKER = '_';
const NON_WORD_MARKER = '~';
const MARKER_CLASS = `[${WORD_MARKER}${NON_WORD_MARKER}\\n]`;

/** Each program is compiled on first use. */
export function compileMatcher(source: string, flags: number): Matcher {
  const hasWordBoundary = tokenizePattern(source).some(({ text }) => /^\\b$/i.test(text));
  let program: RE2JS | undefined;
  let paddedProgram: RE2JS | undefined;

  return (text) => {
    if (hasWordBoundary && NON_ASCII_WORD_CHARACTER.test(text)) {
      paddedProgram ??= RE2JS.compile(padPattern(source), flags);
      return bindPaddedText(paddedProgram, text);
    }
    program ??= RE2JS.compile(source, flags);
    return bindText(program, text);
  };
}

function bindText(program: RE2JS, text: string): FindMatch {
  const matcher = program.matcher(text);
  return (startOffset) =>
    startOffset <= text.length && matcher.find(startOffset)
      ? { start: matcher.start(), end: matcher.end() }
      : null;
}

function bindPaddedText(paddedProgram: RE2JS, text: string): FindMatch {
  const { paddedText, textOffsets, paddedOffsets } = padText(text);
  const findPaddedMatch = bindText(paddedProgram, paddedText);

  return (startOffset) => {
    let match = findPaddedMatch(paddedOffsets.get(startOffset) ?? Infinity);
    while (match) {
      const start = textOffsets.get(match.start);
      const end = textOffsets.get(match.end);
      if (start !== undefined && end !== undefined) {
        return { start, end };
      }
      // A match that starts inside a padded character took text for a marker.
      match = findPaddedMatch(match.start + 1);
    }
    return null;
  };
}

function padPattern(source: string): string {
  return tokenizePattern(source)
    .map(({ kind, text }) => (kind === 'atom' ? `(?:${MARKER_CLASS}${text}${MARKER_CLASS})` : text))
    .join('');
}

/** The maps translate the offsets between characters, and no others, in each direction. */
function padText(text: string) {
  const textOffsets = new Map([[0, 0]]);
  const paddedOffsets = new Map([[0, 0]]);
  let paddedText = '';
  let textOffset = 0;
  for (const character of text) {
    const marker = getMarker(character);
    paddedText += marker + character + marker;
    textOffset += character.length;
    textOffsets.set(paddedText.length, textOffset);
    paddedOffsets.set(textOffset, paddedText.length);
  }
  return { paddedText, textOffsets, paddedOffsets };
}

function getMarker(character: string): string {
  if (character === '\n') {
    return character;
  }
  return WORD_CHARACTER.test(character) ? WORD_MARKER : NON_WORD_MARKER;
}
