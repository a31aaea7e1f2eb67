import { mkdirSync, mkdtempSync, realpathSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import type { EngineServices } from '../../src/ports/Services';
import { createNodeEngineServices } from '../adapters/createNodeEngineServices';
import { addCleanup } from './cleanup';

export type FileContent = string | Uint8Array;

/** File contents by their path relative to the internal volume. */
export type FileTree = Readonly<Record<string, FileContent>>;

/** The SD card's path relative to the internal volume, for keys of a file tree. */
export const SD_CARD = '../sd-card';

export interface TestStorage {
  readonly internalPath: string;
  /** The SD card is mounted while this directory exists. At first it does not. */
  readonly sdCardPath: string;
  readonly indexPath: string;
  /** The Node adapters on these directories. */
  readonly services: EngineServices;
  readonly resolvePath: (relativePath: string) => string;
  /** `path` is absolute or relative to the internal volume. Returns the absolute path. */
  readonly writeFile: (path: string, content: FileContent, modifiedAt?: Date) => string;
}

/** Creates a phone's storage in a temporary directory, which is deleted after the test. */
export function createTestStorage(files: FileTree = {}): TestStorage {
  const directoryPath = realpathSync(mkdtempSync(join(tmpdir(), 'file-content-search-')));
  addCleanup(() => rmSync(directoryPath, { recursive: true, force: true }));

  const internalPath = join(directoryPath, 'internal');
  const sdCardPath = join(internalPath, SD_CARD);
  const indexPath = join(directoryPath, 'databases', 'index.db');
  mkdirSync(internalPath);

  function resolvePath(relativePath: string): string {
    return resolve(internalPath, relativePath);
  }

  function writeFile(path: string, content: FileContent, modifiedAt?: Date): string {
    const absolutePath = resolvePath(path);
    mkdirSync(dirname(absolutePath), { recursive: true });
    writeFileSync(absolutePath, content);
    if (modifiedAt) {
      utimesSync(absolutePath, modifiedAt, modifiedAt);
    }
    return absolutePath;
  }

  for (const [path, content] of Object.entries(files)) {
    writeFile(path, content);
  }

  const services = createNodeEngineServices({ indexPath, volumePaths: [internalPath, sdCardPath] });
  return { internalPath, sdCardPath, indexPath, services, resolvePath, writeFile };
}
