import type { Archive } from '../archive/Archive';
import { createTextBuffer, takeLines } from '../createTextBuffer';
import { decodeEscapes } from '../ooxml/decodeEscapes';
import { findPartNames, type Relationship } from '../ooxml/relationships';
import { shareRule, SKIPPED_ELEMENT, type ElementRules } from '../xml/ElementRule';
import { parsePart } from '../xml/parsePart';

/** Threads come first, because they decide which notes are skipped. */
const COMMENT_PART_TYPES = ['threadedComment', 'comments'];

/** Returns the lines of a sheet's comment threads and notes. */
export async function readComments(
  archive: Archive,
  sheetRelationships: readonly Relationship[],
): Promise<string> {
  const buffer = createTextBuffer();
  const cellsWithThread = new Set<string | undefined>();
  const rules: ElementRules = {
    'tc:threadedComment': {
      onOpen: (getAttribute) => cellsWithThread.add(getAttribute('ref')),
      onClose: buffer.endParagraph,
    },
    'x:comment': {
      // Excel copies each thread into a note, with a notice for its older versions.
      isSkipped: (getAttribute) => cellsWithThread.has(getAttribute('ref')),
      onClose: buffer.endParagraph,
    },
    'x:rPh': SKIPPED_ELEMENT,
    ...shareRule(['tc:text', 'x:t'], { onText: (text) => buffer.appendText(decodeEscapes(text)) }),
  };
  for (const partName of COMMENT_PART_TYPES.flatMap((type) =>
    findPartNames(sheetRelationships, type),
  )) {
    await parsePart(archive, partName, rules);
  }
  return takeLines(buffer);
}
