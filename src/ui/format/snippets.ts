import type { TextRange } from '../../engine/analysis/TextChunk';
import type { Snippet } from '../../engine/search/SearchEngine';
import { DETAIL_SEPARATOR } from './labels';
import {
  findCharacterBoundary,
  FULL_WIDTH_PATTERN,
  shiftRanges,
  splitByHighlights,
} from './textSegments';

export type SnippetContent = Pick<
  Snippet,
  'text' | 'highlights' | 'isStartClipped' | 'isEndClipped'
>;

/** In Latin characters. A full-width character counts as two. */
const MAX_LEADING_WIDTH = 35;

/** The most text that is dropped in order to start at a whole word. */
const MAX_PARTIAL_WORD_LENGTH = 15;

function getDisplayWidth(character: string): number {
  return character === '\t' || FULL_WIDTH_PATTERN.test(character) ? 2 : 1;
}

/** Shortens the text before the first highlight, so that the highlight shows within two lines. */
export function trimLeadingContext(snippet: SnippetContent): SnippetContent {
  const { text, highlights } = snippet;
  const hitOffset = highlights[0]?.start ?? 0;

  let cutOffset = hitOffset;
  for (let width = 0; cutOffset > 0 && width < MAX_LEADING_WIDTH; cutOffset -= 1) {
    width += getDisplayWidth(text.charAt(cutOffset - 1));
  }
  if (text.slice(0, cutOffset).trim() === '') {
    return snippet;
  }

  const partialWordLength = text.slice(cutOffset - 1, hitOffset).search(/\s/);
  const startOffset =
    partialWordLength >= 0 && partialWordLength <= MAX_PARTIAL_WORD_LENGTH
      ? cutOffset + partialWordLength
      : findCharacterBoundary(text, cutOffset);
  return {
    text: text.slice(startOffset),
    highlights: shiftRanges(highlights, -startOffset),
    isStartClipped: true,
    isEndClipped: snippet.isEndClipped,
  };
}

/** Drops the word at each clipped end, which can be a fragment. Never drops part of a highlight. */
export function trimPartialWords(snippet: SnippetContent): SnippetContent {
  const { text, highlights, isStartClipped, isEndClipped } = snippet;
  const leadingContext = text.slice(0, highlights[0]?.start);
  const trailingContext = text.slice(highlights.at(-1)?.end);
  const startLength = isStartClipped ? getPartialWordLength(leadingContext, /^\S+(?=\s)/) : 0;
  // The ellipsis also takes the place of the punctuation before it.
  const endLength = isEndClipped ? getPartialWordLength(trailingContext, /[.,;:]?\s\S*$/) : 0;
  return {
    ...snippet,
    text: text.slice(startLength, text.length - endLength),
    highlights: shiftRanges(highlights, -startLength),
  };
}

/** Returns 0 for a long or full-width run, which is more than one word. */
function getPartialWordLength(context: string, pattern: RegExp): number {
  const word = pattern.exec(context)?.[0] ?? '';
  return word.length > MAX_PARTIAL_WORD_LENGTH || FULL_WIDTH_PATTERN.test(word) ? 0 : word.length;
}

/** Tabs separate table cells, unless they indent a line. In a table, so do line breaks. */
function collapseWhitespace(text: string, isTable: boolean): string {
  return text.replace(/\s+/g, (run) => (isTable && /[\t\n]/.test(run) ? DETAIL_SEPARATOR : ' '));
}

/** Returns the snippet as one paragraph, with an ellipsis at each clipped end. */
export function formatSnippet(snippet: SnippetContent): Pick<Snippet, 'text' | 'highlights'> {
  const indentLength = snippet.text.length - snippet.text.trimStart().length;
  const trimmedText = snippet.text.trim();
  const isTable = /[^\t\n]\t/.test(trimmedText);

  let text = snippet.isStartClipped ? '…' : '';
  const highlights: TextRange[] = [];
  for (const segment of splitByHighlights(
    trimmedText,
    shiftRanges(snippet.highlights, -indentLength),
  )) {
    const start = text.length;
    // A pattern's hit can end inside a run of tabs, which is still one separator.
    const isAfterSeparator =
      isTable && segment.highlightIndex === null && text.endsWith(DETAIL_SEPARATOR);
    text += collapseWhitespace(isAfterSeparator ? segment.text.trimStart() : segment.text, isTable);
    if (segment.highlightIndex !== null) {
      highlights.push({ start, end: text.length });
    }
  }
  return { text: snippet.isEndClipped ? `${text}…` : text, highlights };
}
