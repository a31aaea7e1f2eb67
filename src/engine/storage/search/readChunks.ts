import type { Database } from '../../../ports/Database';
import type { TextChunk } from '../../analysis/TextChunk';
import { CHUNK_SEQUENCE_BITS } from '../indexSchema';

export interface StoredChunk extends TextChunk {
  readonly contentId: number;
}

/** Returns the chunks that exist, each once and in the order of their IDs. */
export async function readChunksById(
  database: Database,
  chunkIds: readonly number[],
): Promise<StoredChunk[]> {
  if (chunkIds.length === 0) {
    return [];
  }
  return database.queryRows<StoredChunk>(
    `SELECT id >> ${CHUNK_SEQUENCE_BITS} AS contentId, id % ${2 ** CHUNK_SEQUENCE_BITS} AS sequence,
       start_offset AS startOffset, start_line AS startLine, page_number AS pageNumber, text
     FROM chunks WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(chunkIds)],
  );
}
