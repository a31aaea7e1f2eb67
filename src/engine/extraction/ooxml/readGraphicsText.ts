import type { Archive } from '../archive/Archive';
import type { TextBuffer } from '../createTextBuffer';
import type { ElementRules } from '../xml/ElementRule';
import { readPartText } from '../xml/parsePart';
import { createChartRules } from './createChartRules';
import { createDrawingRules } from './createDrawingRules';
import { readRelationships, type Relationship } from './relationships';

/** `diagramDrawing` is absent because it repeats the text of `diagramData`, which is SmartArt. */
const RULE_FACTORIES = new Map<string, (buffer: TextBuffer) => ElementRules>([
  ['chart', createChartRules],
  ['chartEx', createChartRules],
  ['chartUserShapes', createDrawingRules],
  ['diagramData', createDrawingRules],
  ['drawing', createDrawingRules],
]);

/** Yields the lines of the charts, SmartArt and drawings that `relationships` lead to. */
export async function* readGraphicsText(
  archive: Archive,
  relationships: readonly Relationship[],
  visitedPartNames = new Set<string>(),
): AsyncIterable<string> {
  for (const { type, partName } of relationships) {
    const createRules = RULE_FACTORIES.get(type);
    if (createRules && !visitedPartNames.has(partName)) {
      visitedPartNames.add(partName);
      yield await readPartText(archive, partName, createRules);
      const nestedRelationships = await readRelationships(archive, partName);
      yield* readGraphicsText(archive, nestedRelationships, visitedPartNames);
    }
  }
}
