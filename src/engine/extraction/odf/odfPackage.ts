/** The parts that all OpenDocument formats have in common. */

import { createArchiveExtractor, type Archive } from '../archive/Archive';
import { resolvePartName } from '../archive/partNames';
import { ExtractionError } from '../ExtractionError';
import type { Extractor, TextSection } from '../Format';
import type { ElementRules } from '../xml/ElementRule';
import { parsePart, readPartText, requireElement, streamPart } from '../xml/parsePart';
import { createOdfTextRules } from './createOdfTextRules';

const CONTENT_PART_NAME = 'content.xml';

export function createOdfExtractor(
  extractParts: (archive: Archive) => AsyncIterable<TextSection>,
): Extractor {
  return createArchiveExtractor(async function* extractOdf(archive) {
    await throwIfEncrypted(archive);
    yield* extractParts(archive);
  });
}

async function throwIfEncrypted(archive: Archive): Promise<void> {
  await parsePart(archive, 'META-INF/manifest.xml', {
    'manifest:encryption-data': {
      onOpen() {
        throw new ExtractionError('encrypted', 'the manifest has encryption-data');
      },
    },
  });
}

/** Applies `rules` to the document's content, and yields their output after each slice. */
export async function* streamContent<Output>(
  archive: Archive,
  bodyElementName: 'office:text' | 'office:spreadsheet' | 'office:presentation',
  rules: ElementRules,
  takeOutput: () => Output,
): AsyncIterable<Output> {
  const bodyElement = requireElement(bodyElementName);
  yield* streamPart(archive, CONTENT_PART_NAME, { ...rules, ...bodyElement.rules }, takeOutput);
  bodyElement.throwIfMissing();
}

/** Collects the part names of embedded charts, formulas and tables in `objectPartNames`. */
export function createObjectRules(objectPartNames: string[]): ElementRules {
  return {
    'draw:object': {
      onOpen(getAttribute) {
        const directory = getAttribute('xlink:href') ?? '';
        const partName = resolvePartName(CONTENT_PART_NAME, `${directory}/${CONTENT_PART_NAME}`);
        if (partName !== CONTENT_PART_NAME) {
          objectPartNames.push(partName);
        }
      },
    },
  };
}

export async function* readObjects(
  archive: Archive,
  objectPartNames: readonly string[],
): AsyncIterable<string> {
  for (const partName of objectPartNames) {
    yield await readPartText(archive, partName, createOdfTextRules);
  }
}
