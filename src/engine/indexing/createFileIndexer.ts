import { ignoreDatabaseError } from '../../database/ignoreDatabaseError';
import type { FileMetadata } from '../FileMetadata';
import { throwIfAborted } from '../scheduling';
import { createDocumentLoader } from './createDocumentLoader';
import { probeFile, type FileProbe } from './fileAvailability';
import type { FileChange, Indexer, OpenedDocument } from './Indexer';
import type { IndexingContext } from './IndexingContext';
import { refreshEntry } from './refreshEntry';
import { saveFileChange } from './saveFileChange';

type FileIndexer = Pick<
  Indexer,
  'applyFileChange' | 'addFileChangeListener' | 'checkFile' | 'openDocument'
>;

/** The operations on one file. They call `scheduleCleanup` when they may have left unused text. */
export function createFileIndexer(
  context: IndexingContext,
  scheduleCleanup: () => void,
): FileIndexer {
  const listeners = new Set<(change: FileChange) => void>();
  const documentLoader = createDocumentLoader(context, scheduleCleanup);

  function notifyListeners(change: FileChange): void {
    [...listeners].forEach((listener) => listener(change));
  }

  async function applyFileChange(change: FileChange): Promise<void> {
    try {
      await saveFileChange(context, change);
    } finally {
      // The file has changed even if the index could not follow.
      scheduleCleanup();
      notifyListeners(change);
    }
  }

  async function verifyFile(path: string): Promise<FileProbe> {
    const probe = await probeFile(context.services, path);
    if (probe.availability === 'missing') {
      // The file is gone even if its entry cannot be deleted.
      await applyFileChange({ kind: 'deleted', path }).catch(ignoreDatabaseError);
    }
    return probe;
  }

  async function refreshDocument(file: FileMetadata, signal?: AbortSignal): Promise<void> {
    if (await refreshEntry(context, file, signal)) {
      notifyListeners({ kind: 'modified', path: file.path });
    }
  }

  async function openDocument(path: string, signal?: AbortSignal): Promise<OpenedDocument> {
    const probe = await verifyFile(path);
    throwIfAborted(signal);
    switch (probe.availability) {
      case 'missing':
        return { kind: 'missing' };
      case 'unreachable':
        return (await documentLoader.loadStoredDocument(path)) ?? { kind: 'unreachable' };
      case 'available':
        // If the index cannot be written, as on a full disk, the stored text still opens.
        await refreshDocument(probe.file, signal).catch(ignoreDatabaseError);
        return (
          (await documentLoader.loadStoredDocument(path)) ??
          documentLoader.loadTemporaryDocument(probe.file, signal)
        );
    }
  }

  return {
    applyFileChange,
    addFileChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    checkFile: async (path) => (await verifyFile(path)).availability,
    openDocument: (path, signal) => openDocument(path, signal).finally(scheduleCleanup),
  };
}
