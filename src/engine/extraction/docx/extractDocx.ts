import { createArchiveExtractor, type Archive } from '../archive/Archive';
import { createTextBuffer, takeLines } from '../createTextBuffer';
import { readGraphicsText } from '../ooxml/readGraphicsText';
import {
  findMainPartName,
  findPartNames,
  readRelationships,
  type Relationship,
} from '../ooxml/relationships';
import { toSections } from '../toSections';
import { readPartText, requireElement, streamPart } from '../xml/parsePart';
import { createWordRules } from './createWordRules';
import { readImportedText } from './readImportedText';

/** The relationship types of the text outside the body, in the order in which it follows it. */
const STORY_TYPES = ['footnotes', 'endnotes', 'comments', 'header', 'footer'];

export const extractDocx = createArchiveExtractor((archive) => toSections(readDocument(archive)));

async function* readDocument(archive: Archive): AsyncIterable<string> {
  const mainPartName = await findMainPartName(archive, 'word/document.xml');
  yield* readBody(archive, mainPartName);

  const relationships = await readRelationships(archive, mainPartName);
  for (const partName of findPartNames(relationships, 'aFChunk')) {
    yield* readImportedText(archive, partName);
  }
  yield* readGraphicsText(archive, relationships);
  yield* readStories(archive, relationships);
}

async function* readBody(archive: Archive, partName: string): AsyncIterable<string> {
  const buffer = createTextBuffer();
  const rootElement = requireElement('w:document');
  const rules = { ...createWordRules(buffer), ...rootElement.rules };
  yield* streamPart(archive, partName, rules, buffer.takeText);
  rootElement.throwIfMissing();
  yield takeLines(buffer);
}

async function* readStories(
  archive: Archive,
  relationships: readonly Relationship[],
): AsyncIterable<string> {
  /** Each section of a document can have its own copy of the same header. */
  const storyTexts = new Set<string>();
  for (const partName of STORY_TYPES.flatMap((type) => findPartNames(relationships, type))) {
    const text = await readPartText(archive, partName, createWordRules);
    if (!storyTexts.has(text)) {
      storyTexts.add(text);
      yield text;
    }
    yield* readGraphicsText(archive, await readRelationships(archive, partName));
  }
}
