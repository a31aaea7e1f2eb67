/** An OOXML part can have any name, and is found through the relationships of another part. */

import type { Archive } from '../archive/Archive';
import { resolvePartName } from '../archive/partNames';
import { parsePart } from '../xml/parsePart';

export interface Relationship {
  readonly id: string;
  /** The last segment of the type's URI, which Transitional and Strict OOXML share. */
  readonly type: string;
  readonly partName: string;
}

const PACKAGE_ROOT = '';

/** Returns the relationships from `sourcePartName` to other parts of the archive. */
export async function readRelationships(
  archive: Archive,
  sourcePartName: string,
): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  await parsePart(archive, sourcePartName.replace(/[^/]*$/, '_rels/$&.rels'), {
    'rel:Relationship': {
      isSkipped: (getAttribute) => getAttribute('TargetMode') === 'External',
      onOpen(getAttribute) {
        const typeUri = getAttribute('Type') ?? '';
        relationships.push({
          id: getAttribute('Id') ?? '',
          type: typeUri.slice(typeUri.lastIndexOf('/') + 1),
          partName: resolvePartName(sourcePartName, getAttribute('Target') ?? ''),
        });
      },
    },
  });
  return relationships;
}

export function findPartNames(relationships: readonly Relationship[], type: string): string[] {
  return relationships
    .filter((relationship) => relationship.type === type)
    .map((relationship) => relationship.partName);
}

export function mapPartNamesById(relationships: readonly Relationship[]): Map<string, string> {
  return new Map(relationships.map(({ id, partName }) => [id, partName]));
}

export async function findMainPartName(
  archive: Archive,
  conventionalPartName: string,
): Promise<string> {
  const relationships = await readRelationships(archive, PACKAGE_ROOT);
  return findPartNames(relationships, 'officeDocument')[0] ?? conventionalPartName;
}
