/** The edits that the user can make to the index settings, and the rules that refuse one. */

import { union, without } from 'es-toolkit/array';

import { READABLE_FILE_TYPES, type ReadableFileType } from '../../engine/fileTypes';
import { isDirectoryInScope, type IndexScope } from '../../engine/indexing/indexScope';
import type { SettingsUpdate } from './IndexManager';

export function addRoot(path: string): SettingsUpdate {
  return ({ rootPaths }) => ({ rootPaths: union(rootPaths, [path]) });
}

export function removeRoot(path: string): SettingsUpdate {
  return ({ rootPaths }) => ({ rootPaths: without(rootPaths, path) });
}

/** Keeps the exclusions below `path`, so that removing this one does not expose them. */
export function addExclusion(path: string): SettingsUpdate {
  return ({ excludedPaths }) => ({ excludedPaths: union(excludedPaths, [path]) });
}

export function removeExclusion(path: string): SettingsUpdate {
  return ({ excludedPaths }) => ({ excludedPaths: without(excludedPaths, path) });
}

export function setFileTypeEnabled(fileType: ReadableFileType, isEnabled: boolean): SettingsUpdate {
  return ({ enabledFileTypes }) => ({
    enabledFileTypes: READABLE_FILE_TYPES.filter((type) =>
      type === fileType ? isEnabled : enabledFileTypes.includes(type),
    ),
  });
}

/** `false` if there is no root, or if exclusions cover all of them. */
export function hasScannedRoot(scope: IndexScope): boolean {
  return scope.rootPaths.some((rootPath) => isDirectoryInScope(rootPath, scope));
}

/** Returns another root whose scan reaches `path`. No scan reaches a hidden directory. */
export function findCoveringRoot(path: string, scope: IndexScope): string | undefined {
  return without(scope.rootPaths, path).find((rootPath) =>
    isDirectoryInScope(path, { ...scope, rootPaths: [rootPath] }),
  );
}
