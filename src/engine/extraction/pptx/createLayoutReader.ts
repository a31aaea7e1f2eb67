import { memoize } from 'es-toolkit/function';

import type { Archive } from '../archive/Archive';
import { findPartNames, readRelationships } from '../ooxml/relationships';
import { readShapes } from './readShapes';

/** Returns the lines that a layout and its master display on each slide that uses them. */
export type ReadLayoutText = (layoutPartName: string) => Promise<string>;

/** Reads each layout and master once. */
export function createLayoutReader(archive: Archive): ReadLayoutText {
  const readMasterText = memoize(async (partName: string) => {
    const master = await readShapes(archive, partName, 'template');
    return master.text;
  });

  return memoize(async (partName: string) => {
    const layout = await readShapes(archive, partName, 'template');
    const relationships = await readRelationships(archive, partName);
    const [masterPartName] = findPartNames(relationships, 'slideMaster');
    return masterPartName !== undefined && layout.showsInheritedShapes
      ? layout.text + (await readMasterText(masterPartName))
      : layout.text;
  });
}
