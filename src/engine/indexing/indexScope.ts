import { getFileName, getParentPath, isWithinDirectory, joinPath } from '../paths';
import type { IndexSettings } from './IndexSettings';

export type IndexScope = Pick<IndexSettings, 'rootPaths' | 'excludedPaths'>;

const HIDDEN_OR_DEPENDENCY_SEGMENT = /(^|\/)(\.|node_modules(\/|$))/;
const APP_STORAGE_PREFIX = /^Android\/(data|obb)(\/|$)/;

/** An exclusion wins over a root. A root is scanned even if it is itself hidden. */
export function isDirectoryInScope(directoryPath: string, scope: IndexScope): boolean {
  return (
    findCoveringExclusion(directoryPath, scope) === undefined &&
    scope.rootPaths.some((rootPath) => isScannedFromRoot(directoryPath, rootPath))
  );
}

export function isFileInScope(filePath: string, scope: IndexScope): boolean {
  return isDirectoryInScope(getParentPath(filePath), scope);
}

/** Returns the exclusion that is `path` or contains it. */
export function findCoveringExclusion(path: string, scope: IndexScope): string | undefined {
  return scope.excludedPaths.find((excludedPath) => isWithinDirectory(path, excludedPath));
}

function isScannedFromRoot(directoryPath: string, rootPath: string): boolean {
  const relativePath = directoryPath.slice(joinPath(rootPath, '').length);
  return (
    isWithinDirectory(directoryPath, rootPath) &&
    !HIDDEN_OR_DEPENDENCY_SEGMENT.test(relativePath) &&
    !APP_STORAGE_PREFIX.test(relativePath) &&
    !APP_STORAGE_PREFIX.test(`${getFileName(rootPath)}/${relativePath}`)
  );
}
