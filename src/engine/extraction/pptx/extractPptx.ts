import { createArchiveExtractor, type Archive } from '../archive/Archive';
import type { TextBuffer } from '../createTextBuffer';
import { createDrawingRules } from '../ooxml/createDrawingRules';
import { readGraphicsText } from '../ooxml/readGraphicsText';
import {
  findMainPartName,
  findPartNames,
  mapPartNamesById,
  readRelationships,
} from '../ooxml/relationships';
import { toSections } from '../toSections';
import type { ElementRules } from '../xml/ElementRule';
import { parsePart, readPartText, requireElement } from '../xml/parsePart';
import { createLayoutReader, type ReadLayoutText } from './createLayoutReader';
import { readShapes, type Shapes } from './readShapes';

export const extractPptx = createArchiveExtractor(async function* extractSlides(archive) {
  const readLayoutText = createLayoutReader(archive);
  for (const [index, partName] of (await listSlidePartNames(archive)).entries()) {
    const shapes = await readShapes(archive, partName, 'slide');
    yield* toSections(
      readSlide(archive, partName, shapes, readLayoutText),
      index + 1,
      shapes.title,
    );
  }
});

/** Lists the slides in presentation order, which is not the order of their part names. */
async function listSlidePartNames(archive: Archive): Promise<string[]> {
  const mainPartName = await findMainPartName(archive, 'ppt/presentation.xml');
  const relationshipIds: string[] = [];
  const rootElement = requireElement('p:presentation');
  await parsePart(archive, mainPartName, {
    ...rootElement.rules,
    'p:sldId': { onOpen: (getAttribute) => relationshipIds.push(getAttribute('r:id') ?? '') },
  });
  rootElement.throwIfMissing();
  const partNamesById = mapPartNamesById(await readRelationships(archive, mainPartName));
  return relationshipIds.flatMap((id) => partNamesById.get(id) ?? []);
}

async function* readSlide(
  archive: Archive,
  slidePartName: string,
  shapes: Shapes,
  readLayoutText: ReadLayoutText,
): AsyncIterable<string> {
  yield shapes.text;
  const relationships = await readRelationships(archive, slidePartName);
  yield* readGraphicsText(archive, relationships);
  const [layoutPartName] = findPartNames(relationships, 'slideLayout');
  if (layoutPartName !== undefined && shapes.showsInheritedShapes) {
    yield await readLayoutText(layoutPartName);
  }
  for (const partName of findPartNames(relationships, 'notesSlide')) {
    const notes = await readShapes(archive, partName, 'notes');
    yield notes.text;
  }
  for (const partName of findPartNames(relationships, 'comments')) {
    yield await readPartText(archive, partName, createCommentRules);
  }
}

/** A modern comment holds DrawingML, and a legacy one `p:text`. */
function createCommentRules(buffer: TextBuffer): ElementRules {
  return {
    ...createDrawingRules(buffer),
    'p:text': { onText: buffer.appendText, onClose: buffer.endParagraph },
  };
}
