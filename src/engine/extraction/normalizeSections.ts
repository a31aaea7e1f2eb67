/** Establishes the invariants of `TextSection`, so that an extractor may cut its text anywhere. */

import type { TextSection } from './Format';
import { splitText } from './splitText';

/** The first half of a CRLF or of a surrogate pair. */
const INCOMPLETE_ENDING = /[\r\uD800-\uDBFF]/;

export async function* normalizeSections(
  rawSections: AsyncIterable<TextSection>,
): AsyncIterable<TextSection> {
  /** Held back until the next section shows whether it ends its page. */
  let heldSection: TextSection | null = null;

  for await (const section of splitLongSections(rawSections)) {
    if (!heldSection) {
      heldSection = section;
    } else if (heldSection.pageNumber !== section.pageNumber) {
      yield finishPage(heldSection);
      heldSection = section;
    } else if (section.text !== '') {
      const [completeText, ending] = splitIncompleteEnding(heldSection.text);
      if (completeText !== '') {
        yield normalizeSection({ ...heldSection, text: completeText });
      }
      heldSection = { ...section, text: ending + section.text };
    }
  }
  if (heldSection) {
    yield finishPage(heldSection);
  }
}

async function* splitLongSections(
  sections: AsyncIterable<TextSection>,
): AsyncIterable<TextSection> {
  for await (const section of sections) {
    for (const text of splitText(section.text)) {
      yield { ...section, text };
    }
  }
}

function splitIncompleteEnding(text: string): [completeText: string, ending: string] {
  const ending = text.slice(-1);
  return INCOMPLETE_ENDING.test(ending) ? [text.slice(0, -1), ending] : [text, ''];
}

function finishPage(lastSection: TextSection): TextSection {
  const section = normalizeSection(lastSection);
  const { text, pageNumber } = section;
  const needsLineEnd = pageNumber !== null && text !== '' && !text.endsWith('\n');
  return needsLineEnd ? { ...section, text: `${text}\n` } : section;
}

function normalizeSection({ text, pageNumber, pageLabel }: TextSection): TextSection {
  const label = normalizeCharacters(pageLabel ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  return { text: normalizeCharacters(text), pageNumber, pageLabel: label === '' ? null : label };
}

function normalizeCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', ' ').toWellFormed();
}
