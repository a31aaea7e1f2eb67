import type { Archive } from '../archive/Archive';
import { createTextBuffer, takeLines, type TextBuffer } from '../createTextBuffer';
import { ExtractionError } from '../ExtractionError';
import { createXmlParser } from './createXmlParser';
import type { XmlFilter } from './createXmlWriter';
import type { ElementRules } from './ElementRule';

/** Applies `rules` to a whole XML part. */
export async function parsePart(
  archive: Archive,
  partName: string,
  rules: ElementRules,
): Promise<void> {
  if (!archive.hasPart(partName)) {
    return;
  }
  const parser = createXmlParser(rules);
  for await (const xml of archive.readPart(partName)) {
    parser.write(xml);
  }
  parser.end();
}

/** Applies `rules` to a part of any size, and yields their output after each slice. */
export async function* streamPart<Output>(
  archive: Archive,
  partName: string,
  rules: ElementRules,
  takeOutput: () => Output,
  filterXml?: XmlFilter,
): AsyncIterable<Output> {
  const parser = createXmlParser(rules, filterXml);
  for await (const xml of archive.readPart(partName)) {
    parser.write(xml);
    yield takeOutput();
  }
  parser.end();
  yield takeOutput();
}

/** Returns the lines that the rules write for a small part. */
export async function readPartText(
  archive: Archive,
  partName: string,
  createRules: (buffer: TextBuffer) => ElementRules,
): Promise<string> {
  const buffer = createTextBuffer();
  await parsePart(archive, partName, createRules(buffer));
  return takeLines(buffer);
}

interface RequiredElement {
  readonly rules: ElementRules;
  readonly throwIfMissing: () => void;
}

/** Detects a document of another format, which would otherwise be indexed as empty. */
export function requireElement(elementName: string): RequiredElement {
  let isPresent = false;
  return {
    rules: {
      [elementName]: {
        onOpen() {
          isPresent = true;
        },
      },
    },
    throwIfMissing() {
      if (!isPresent) {
        throw new ExtractionError('corrupt', `the main part has no ${elementName} element`);
      }
    },
  };
}
