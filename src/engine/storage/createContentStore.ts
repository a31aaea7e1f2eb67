/**
 * Decides how long a content lives: while a file points to it or a caller retains it.
 * References are held in memory, so after a crash every unlinked content is unused.
 */

import type { WriteQueue } from '../../database/createWriteQueue';
import { deleteContents, listUnlinkedContents } from './contentRows';

/** Bounds the write-ahead log, and the time for which other writes wait. */
const CONTENTS_PER_TRANSACTION = 128;

export interface ContentStore {
  /** Returns an ID above all earlier ones, already retained. */
  createContentId(): number;
  retainContent(contentId: number): void;
  releaseContent(contentId: number): void;
  listRetainedIds(): number[];
  deleteUnusedContents(): Promise<void>;
}

export function createContentStore(
  getWriteQueue: () => WriteQueue,
  lastContentId: number,
): ContentStore {
  const referenceCounts = new Map<number, number>();
  let nextContentId = lastContentId + 1;

  function addReferences(contentId: number, addend: number): void {
    const referenceCount = (referenceCounts.get(contentId) ?? 0) + addend;
    if (referenceCount > 0) {
      referenceCounts.set(contentId, referenceCount);
    } else {
      referenceCounts.delete(contentId);
    }
  }

  function listRetainedIds(): number[] {
    return [...referenceCounts.keys()];
  }

  return {
    listRetainedIds,
    createContentId() {
      addReferences(nextContentId, 1);
      return nextContentId++;
    },
    retainContent: (contentId) => addReferences(contentId, 1),
    releaseContent: (contentId) => addReferences(contentId, -1),

    async deleteUnusedContents() {
      let deletedCount: number;
      do {
        deletedCount = await getWriteQueue().runTransaction(async (database) => {
          const retainedIds = listRetainedIds();
          const ids = await listUnlinkedContents(database, retainedIds, CONTENTS_PER_TRANSACTION);
          await deleteContents(database, ids);
          return ids.length;
        });
      } while (deletedCount === CONTENTS_PER_TRANSACTION);
    },
  };
}
