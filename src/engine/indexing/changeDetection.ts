/** Decides, for a scan and for a single file alike, which entries are stale, and queues them. */

import type { Database } from '../../ports/Database';
import type { SkipReason } from '../extraction/ExtractionError';
import { findFormat } from '../extraction/formatRegistry';
import type { FileMetadata } from '../FileMetadata';
import { enqueueFiles } from '../storage/extractionQueue';
import { saveDiscoveredFiles, type StoredFile } from '../storage/fileRows';
import { exceedsSizeLimit, type IndexSettings } from './IndexSettings';

/** Differs from every real version, so a file is stale once the size limit passes over it. */
const OVERSIZED_FILE_VERSION = -1;

/** What the settings say about a file before it is opened. */
export interface ExtractionPlan {
  /** `null` if the file is to be opened. */
  readonly skipReason: SkipReason | null;
  /** What an up-to-date entry records. `null` for a name-only file, which is never queued. */
  readonly extractorVersion: number | null;
}

export function planExtraction(file: FileMetadata, settings: IndexSettings): ExtractionPlan {
  const format = findFormat(file.name);
  if (!format) {
    return { skipReason: 'unsupported type', extractorVersion: null };
  }
  if (!settings.enabledFileTypes.includes(format.fileType)) {
    return { skipReason: 'disabled type', extractorVersion: null };
  }
  return exceedsSizeLimit(file.sizeBytes, settings.maxFileSizeMb)
    ? { skipReason: 'too large', extractorVersion: OVERSIZED_FILE_VERSION }
    : { skipReason: null, extractorVersion: format.extractorVersion };
}

function hasFileChanged(file: FileMetadata, storedFile: FileMetadata): boolean {
  return file.sizeBytes !== storedFile.sizeBytes || file.modifiedAtMs !== storedFile.modifiedAtMs;
}

/** An unchanged file that is already queued is not stale, so its failed attempts keep counting. */
export function isEntryStale(
  file: FileMetadata,
  storedFile: StoredFile | null,
  settings: IndexSettings,
): boolean {
  if (!storedFile || hasFileChanged(file, storedFile)) {
    return true;
  }
  const { skipReason, extractorVersion } = planExtraction(file, settings);
  return extractorVersion === null
    ? storedFile.skipReason !== skipReason
    : !storedFile.isQueued && storedFile.extractorVersion !== extractorVersion;
}

/** Makes `files` searchable by name, and queues those whose content is to be read. */
export async function saveStaleFiles(
  database: Database,
  files: readonly FileMetadata[],
  settings: IndexSettings,
): Promise<void> {
  const discoveredFiles = files.map((file) => {
    const { skipReason, extractorVersion } = planExtraction(file, settings);
    return { file, skipReason: extractorVersion === null ? skipReason : null };
  });
  await saveDiscoveredFiles(database, discoveredFiles);
  await enqueueFiles(
    database,
    discoveredFiles.filter(({ skipReason }) => skipReason === null).map(({ file }) => file.path),
  );
}
