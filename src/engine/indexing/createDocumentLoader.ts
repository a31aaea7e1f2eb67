import type { Database } from '../../ports/Database';
import type { FileMetadata } from '../FileMetadata';
import { READABLE_FILE_TYPES } from '../fileTypes';
import { readOutline } from '../storage/contentRows';
import { findStoredFile } from '../storage/fileRows';
import { planExtraction } from './changeDetection';
import { createBatchWriter } from './createBatchWriter';
import { extractContent } from './extractContent';
import type { OpenedDocument } from './Indexer';
import type { IndexingContext } from './IndexingContext';

interface DocumentLoader {
  /** Returns `null` if the index has neither text nor a skip reason for `path`. */
  loadStoredDocument(path: string): Promise<OpenedDocument | null>;
  /** Reads a file that has no entry. Its text is stored only until the document is released. */
  loadTemporaryDocument(file: FileMetadata, signal?: AbortSignal): Promise<OpenedDocument>;
}

export function createDocumentLoader(
  context: IndexingContext,
  onRelease: () => void,
): DocumentLoader {
  const { contentStore, getWriteQueue } = context;

  /** Runs on the writer, so that no deletion comes between finding a content and retaining it. */
  async function openContent(
    database: Database,
    file: FileMetadata,
    contentId: number,
  ): Promise<OpenedDocument> {
    const outline = await readOutline(database, contentId);
    contentStore.retainContent(contentId);
    let isRetained = true;

    function releaseDocument(): Promise<void> {
      if (isRetained) {
        isRetained = false;
        contentStore.releaseContent(contentId);
        onRelease();
      }
      return Promise.resolve();
    }
    return { kind: 'text', file, outline, release: releaseDocument };
  }

  return {
    loadStoredDocument: (path) =>
      getWriteQueue().runExclusive(async (database): Promise<OpenedDocument | null> => {
        const storedFile = await findStoredFile(database, path);
        if (!storedFile) {
          return null;
        }
        const { name, sizeBytes, modifiedAtMs, contentId, skipReason } = storedFile;
        const file = { path, name, sizeBytes, modifiedAtMs };
        if (contentId !== null) {
          return openContent(database, file, contentId);
        }
        return skipReason === null ? null : { kind: 'no-text', file, skipReason };
      }),

    async loadTemporaryDocument(file, signal) {
      // The type toggles decide what is indexed, and this file is not.
      const settings = { ...context.getSettings(), enabledFileTypes: READABLE_FILE_TYPES };
      const plan = planExtraction(file, settings);
      if (plan.skipReason !== null) {
        return { kind: 'no-text', file, skipReason: plan.skipReason };
      }

      const writer = createBatchWriter(context, { isSearchable: false });
      try {
        const { contentId, skipReason } = await extractContent(
          file,
          context.services,
          writer,
          signal,
        );
        if (skipReason !== null) {
          return { kind: 'no-text', file, skipReason };
        }
        await writer.flush();
        return await getWriteQueue().runExclusive((database) =>
          openContent(database, file, contentId),
        );
      } finally {
        await writer.close();
      }
    },
  };
}
