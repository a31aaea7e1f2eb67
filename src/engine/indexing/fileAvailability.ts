/**
 * Decides whether a path is gone.
 *
 * Invariant: a path is missing only if, on a mounted volume, a successful listing lacks it or one
 * of its ancestors, and access still holds after that listing. Without access, Android lets a
 * listing succeed and leaves entries out.
 */

import { isSubset } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import type { DirectoryEntry, FileErrorCode, FileSystem } from '../../ports/FileSystem';
import type { EngineServices } from '../../ports/Services';
import type { FileMetadata } from '../FileMetadata';
import { getFileName, getParentPath, isWithinDirectory } from '../paths';
import { yieldIfDue } from '../scheduling';

type StorageServices = Pick<EngineServices, 'fileSystem' | 'storagePermission'>;
type EntryKind = DirectoryEntry['kind'];

/** The kind of each child by name, or the reason why the listing failed. */
type ChildKinds = ReadonlyMap<string, EntryKind> | FileErrorCode;

export type FileProbe =
  | { readonly availability: 'available'; readonly file: FileMetadata }
  | { readonly availability: 'missing' | 'unreachable' };

export class AccessRevokedError extends Error {
  override readonly name = 'AccessRevokedError';

  constructor() {
    super('Indexing needs storage access: isGranted=false');
  }
}

export async function requireAccess({ storagePermission }: StorageServices): Promise<void> {
  if (!(await storagePermission.isGranted())) {
    throw new AccessRevokedError();
  }
}

export async function probeFile(services: StorageServices, path: string): Promise<FileProbe> {
  const [isGranted, entry] = await Promise.all([
    services.storagePermission.isGranted(),
    services.fileSystem.getEntry(path).catch(() => null),
  ]);
  if (!isGranted) {
    return { availability: 'unreachable' };
  }
  if (entry?.kind === 'file') {
    const { sizeBytes, modifiedAtMs } = entry;
    const file = { path, name: getFileName(path), sizeBytes, modifiedAtMs };
    return { availability: 'available', file };
  }
  const missingPaths = await findMissingPaths(services, [path], 'file');
  return { availability: missingPaths.length > 0 ? 'missing' : 'unreachable' };
}

/** Returns those of `paths` at which there is provably no entry of `expectedKind`. */
export async function findMissingPaths(
  { fileSystem, storagePermission }: StorageServices,
  paths: readonly string[],
  expectedKind: EntryKind,
): Promise<string[]> {
  if (paths.length === 0) {
    return [];
  }
  const volumePaths = await listVolumePaths(fileSystem);
  const getChildKinds = memoize((directoryPath: string) =>
    listChildKinds(fileSystem, directoryPath),
  );

  async function isUnlisted(path: string, kind: EntryKind): Promise<boolean> {
    const parentPath = getParentPath(path);
    if (
      path === '/' ||
      !volumePaths.some((volumePath) => isWithinDirectory(parentPath, volumePath))
    ) {
      return false;
    }
    const childKinds = await getChildKinds(parentPath);
    if (typeof childKinds === 'string') {
      return childKinds === 'not-found' && isUnlisted(parentPath, 'directory');
    }
    return childKinds.get(getFileName(path)) !== kind;
  }

  const unlistedPaths: string[] = [];
  for (const path of paths) {
    await yieldIfDue();
    if (await isUnlisted(path, expectedKind)) {
      unlistedPaths.push(path);
    }
  }

  const areStillMounted = isSubset(await listVolumePaths(fileSystem), volumePaths);
  return areStillMounted && (await storagePermission.isGranted()) ? unlistedPaths : [];
}

async function listVolumePaths(fileSystem: FileSystem): Promise<string[]> {
  return (await fileSystem.listVolumes()).map((volume) => volume.path);
}

async function listChildKinds(fileSystem: FileSystem, directoryPath: string): Promise<ChildKinds> {
  const [listing] = await fileSystem.listDirectories([directoryPath]);
  return listing?.kind === 'listed'
    ? new Map(listing.entries.map((entry) => [entry.name, entry.kind]))
    : (listing?.errorCode ?? 'other');
}
