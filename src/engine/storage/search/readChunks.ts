import type { Database } from '../../../ports/Database';
import type { TextChunk } from '../../analysis/TextChunk';
import { CHUNK_SEQUENCE_BITS } from '../indexSchema';
import { bindOpaquely, embedSql, matchAnyGlob, selectRows, sql } from './sql';

/** The most code points between a glob's leading and trailing `*`. */
export const MAX_GLOB_MATCH_LENGTH = 24;
const MAX_CODE_POINT_BYTES = 4;
const MAX_GLOB_MATCH_BYTES = embedSql(MAX_GLOB_MATCH_LENGTH * MAX_CODE_POINT_BYTES);

const CHUNK_COLUMNS = embedSql(`id, id >> ${CHUNK_SEQUENCE_BITS} AS contentId,
  id % ${2 ** CHUNK_SEQUENCE_BITS} AS sequence, start_offset AS startOffset,
  start_line AS startLine, page_number AS pageNumber, text`);

export interface StoredChunk extends TextChunk {
  readonly id: number;
  readonly contentId: number;
}

interface GlobRequest {
  /** Each list ascends. */
  readonly chunkIdLists: readonly (readonly number[])[];
  readonly globs: readonly string[];
  readonly maxCountPerList: number;
}

/** Returns the chunks that exist, each once and in the order of their IDs. */
export async function readChunksById(
  database: Database,
  chunkIds: readonly number[],
): Promise<StoredChunk[]> {
  if (chunkIds.length === 0) {
    return [];
  }
  return selectRows(
    database,
    sql`SELECT ${CHUNK_COLUMNS} FROM chunks
      WHERE id IN (SELECT value FROM json_each(${JSON.stringify(chunkIds)})) ORDER BY id`,
  );
}

/**
 * Reads the first chunks of each list that match one of `globs`, in the order of their IDs. After a
 * cut inside a line, the match can continue in the next chunk, and past it if that one is very short.
 */
export function readMatchingChunks(
  database: Database,
  { chunkIdLists, globs, maxCountPerList }: GlobRequest,
): Promise<StoredChunk[]> {
  // As a blob, a text is sliced without decoding all of it.
  const textAroundCut = sql`(substr(CAST(chunks.text AS BLOB), -${MAX_GLOB_MATCH_BYTES})
    || substr(CAST(next.text AS BLOB), 1, ${MAX_GLOB_MATCH_BYTES}))`;
  const canMatchAcrossCut = sql`substr(CAST(text AS BLOB), -1) <> x'0a' AND EXISTS (
    SELECT 1 FROM chunks AS next WHERE next.id = chunks.id + 1
    AND (octet_length(next.text) < ${MAX_GLOB_MATCH_BYTES} OR ${matchAnyGlob(textAroundCut, globs)}))`;
  return selectRows(
    database,
    sql`SELECT ${CHUNK_COLUMNS} FROM chunks WHERE id IN (
        SELECT chunk.id FROM json_each(${JSON.stringify(chunkIdLists)}) AS list
        CROSS JOIN chunks AS chunk ON chunk.id IN (
          SELECT chunks.id FROM json_each(list.value) AS ids CROSS JOIN chunks ON chunks.id = ids.value
          WHERE ${matchAnyGlob(sql`text`, globs)} OR ${canMatchAcrossCut}
          LIMIT ${bindOpaquely(maxCountPerList)}
        )
      )
      ORDER BY id`,
  );
}

/** Parses a JSON array of chunk IDs, and sorts it. */
export function parseChunkIds(json: string | null): number[] {
  return (JSON.parse(json ?? '[]') as number[]).sort((left, right) => left - right);
}
