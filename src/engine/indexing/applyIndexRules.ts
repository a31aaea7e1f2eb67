import { chunk } from 'es-toolkit/array';

import { FORMATS } from '../extraction/formatRegistry';
import { READABLE_FILE_TYPES } from '../fileTypes';
import { yieldIfDue } from '../scheduling';
import { requireMerge } from '../storage/compactIndex';
import { deleteDirectories, readDirectorySignatures } from '../storage/directoryRows';
import { disableFileTypes } from '../storage/fileRows';
import { saveRulesFingerprint } from '../storage/indexState';
import type { IndexingContext } from './IndexingContext';
import { isDirectoryInScope } from './indexScope';
import type { IndexSettings } from './IndexSettings';

const DIRECTORIES_PER_STEP = 250;

/**
 * If the settings or the extractors differ from those that the index last saw, removes the entries
 * that are out of scope and unlinks the text of disabled types. Needs no storage access. Returns
 * whether they differed.
 */
export function applyIndexRules(context: IndexingContext): Promise<boolean> {
  return context.getWriteQueue().runTransaction(async (database) => {
    const settings = context.getSettings();
    if (!(await saveRulesFingerprint(database, getRulesFingerprint(settings)))) {
      return false;
    }

    const directoryPaths = [...(await readDirectorySignatures(database)).keys()];
    for (const paths of chunk(directoryPaths, DIRECTORIES_PER_STEP)) {
      await yieldIfDue();
      await deleteDirectories(
        database,
        paths.filter((path) => !isDirectoryInScope(path, settings)),
      );
    }
    await disableFileTypes(
      database,
      READABLE_FILE_TYPES.filter((fileType) => !settings.enabledFileTypes.includes(fileType)),
    );
    await requireMerge(database);
    return true;
  });
}

function getRulesFingerprint(settings: IndexSettings): string {
  return JSON.stringify([
    settings.rootPaths,
    settings.excludedPaths,
    settings.enabledFileTypes,
    settings.maxFileSizeMb,
    FORMATS.map(({ extensions, extractorVersion }) => [extensions, extractorVersion]),
  ]);
}
