import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import type { TestStorage } from './createTestStorage';

/** Returns the text of every file on both volumes, by its path relative to the internal one. */
export function readFileTree({ internalPath, sdCardPath }: TestStorage): Record<string, string> {
  const paths = [internalPath, sdCardPath]
    .filter((volumePath) => existsSync(volumePath))
    .flatMap((volumePath) => readdirSync(volumePath, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(
    paths.map((path) => [relative(internalPath, path), readFileSync(path, 'utf8')]),
  );
}
