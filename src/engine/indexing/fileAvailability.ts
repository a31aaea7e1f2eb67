/**
 * Decides whether a path is gone.
 *
 * Invariant: a path is missing only if, on a mounted volume, a successful listing lacks it or one
 * of its ancestors, and access still holds after that listing. Without access, Android lets a
 * listing succeed and leaves entries out.
 */

import type { DirectoryEntry, FileErrorCode } from '../../ports/FileSystem';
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
  const childKindsByPath = new Map<string, ChildKinds>();

  async function listChildKinds(directoryPath: string): Promise<ChildKinds> {
    const [listing] = await fileSystem.listDirectories([directoryPath]);
    return listing?.kind === 'listed'
      ? new Map(listing.entries.map((entry) => [entry.name, entry.kind]))
      : (listing?.errorCode ?? 'other');
  }

  /** Returns the directory whose listing shows that `path` is gone, if there is one. */
  async function findProvingDirectory(path: string, kind: EntryKind): Promise<string | null> {
    const parentPath = getParentPath(path);
    const childKinds = childKindsByPath.get(parentPath) ?? (await listChildKinds(parentPath));
    childKindsByPath.set(parentPath, childKinds);
    if (typeof childKinds !== 'string') {
      return childKinds.get(getFileName(path)) === kind ? null : parentPath;
    }
    const mayParentBeGone = childKinds === 'not-found' && parentPath !== '/';
    return mayParentBeGone ? findProvingDirectory(parentPath, 'directory') : null;
  }

  const pathsByProvingDirectory = new Map<string, string[]>();
  for (const path of paths) {
    await yieldIfDue();
    const directoryPath = await findProvingDirectory(path, expectedKind);
    if (directoryPath !== null) {
      const absentPaths = pathsByProvingDirectory.get(directoryPath) ?? [];
      absentPaths.push(path);
      pathsByProvingDirectory.set(directoryPath, absentPaths);
    }
  }

  if (pathsByProvingDirectory.size === 0 || !(await storagePermission.isGranted())) {
    return [];
  }
  const volumes = await fileSystem.listVolumes();
  return [...pathsByProvingDirectory].flatMap(([directoryPath, absentPaths]) =>
    volumes.some((volume) => isWithinDirectory(directoryPath, volume.path)) ? absentPaths : [],
  );
}
