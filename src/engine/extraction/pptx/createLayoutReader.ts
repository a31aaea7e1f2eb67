import type { Archive } from '../archive/Archive';
import { findPartNames, readRelationships } from '../ooxml/relationships';
import { readShapes } from './readShapes';

/** Returns the lines that a layout and its master display on each slide that uses them. */
export type ReadLayoutText = (layoutPartName: string) => Promise<string>;

/** Reads each layout and master once. */
export function createLayoutReader(archive: Archive): ReadLayoutText {
  const readMasterText = cacheByPartName(async (partName) => {
    const master = await readShapes(archive, partName, 'template');
    return master.text;
  });

  return cacheByPartName(async (partName) => {
    const layout = await readShapes(archive, partName, 'template');
    const relationships = await readRelationships(archive, partName);
    const [masterPartName] = findPartNames(relationships, 'slideMaster');
    return masterPartName !== undefined && layout.showsInheritedShapes
      ? layout.text + (await readMasterText(masterPartName))
      : layout.text;
  });
}

function cacheByPartName(readText: ReadLayoutText): ReadLayoutText {
  const textsByPartName = new Map<string, string>();
  return async (partName) => {
    const text = textsByPartName.get(partName) ?? (await readText(partName));
    textsByPartName.set(partName, text);
    return text;
  };
}
