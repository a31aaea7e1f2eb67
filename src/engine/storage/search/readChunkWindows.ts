import type { Database } from '../../../ports/Database';
import type { TextChunk } from '../../analysis/TextChunk';
import { CHUNK_SEQUENCE_BITS } from '../indexSchema';
import { ENDS_MID_LINE, matchAnyGlob } from './patternCandidates';
import { embedSql, selectRows, sql } from './sql';

/** The longest match that is found across a cut, and one character for an assertion at its end. */
const CONTEXT_LENGTH = 1001;

/** The most code points between a glob's leading and trailing `*`. */
export const MAX_GLOB_MATCH_LENGTH = 24;

const SEQUENCE_MASK = embedSql(2 ** CHUNK_SEQUENCE_BITS - 1);

/** A chunk with up to `CONTEXT_LENGTH` code points of the document on each side. */
export interface ChunkWindow extends TextChunk {
  readonly chunkId: number;
  readonly textBefore: string;
  readonly textAfter: string;
  readonly documentLength: number;
}

interface WindowRequest {
  /** Each list ascends. */
  readonly chunkIdLists: readonly (readonly number[])[];
  readonly globs: readonly string[];
  readonly maxCountPerList: number;
}

/**
 * Reads the first chunks of each list that match one of `globs`. After a cut inside a line, the
 * match can continue in the next chunk, and past it if that one is very short.
 */
export async function readChunkWindows(
  database: Database,
  { chunkIdLists, globs, maxCountPerList }: WindowRequest,
): Promise<ChunkWindow[][]> {
  // A page can be shorter than the context, so the context can span several chunks.
  const rows = await selectRows<ChunkWindow & { listIndex: number }>(
    database,
    sql`SELECT list.key AS listIndex, chunk.id AS chunkId, chunk.id & ${SEQUENCE_MASK} AS sequence,
        chunk.start_offset AS startOffset, chunk.start_line AS startLine,
        chunk.page_number AS pageNumber, chunk.text, contents.text_length AS documentLength,
        (
          WITH RECURSIVE context (id, text) AS (
            SELECT chunk.id, ''
            UNION ALL
            SELECT chunks.id, substr(chunks.text || context.text, -${CONTEXT_LENGTH})
            FROM context JOIN chunks ON chunks.id = context.id - 1
            WHERE length(context.text) < ${CONTEXT_LENGTH}
          )
          SELECT text FROM context ORDER BY id LIMIT 1
        ) AS textBefore,
        (
          WITH RECURSIVE context (id, text) AS (
            SELECT chunk.id, ''
            UNION ALL
            SELECT chunks.id, substr(context.text || chunks.text, 1, ${CONTEXT_LENGTH})
            FROM context JOIN chunks ON chunks.id = context.id + 1
            WHERE length(context.text) < ${CONTEXT_LENGTH}
          )
          SELECT text FROM context ORDER BY id DESC LIMIT 1
        ) AS textAfter
      FROM json_each(${JSON.stringify(chunkIdLists)}) AS list
      CROSS JOIN chunks AS chunk ON chunk.id IN (
        SELECT chunks.id FROM json_each(list.value) AS ids CROSS JOIN chunks ON chunks.id = ids.value
        WHERE ${matchAnyGlob('text', globs)} OR (
          ${ENDS_MID_LINE} AND EXISTS (
            SELECT 1 FROM chunks AS next WHERE next.id = chunks.id + 1 AND (
              length(next.text) < ${MAX_GLOB_MATCH_LENGTH}
              OR ${matchAnyGlob('chunks.text || next.text', globs)}
            )
          )
        )
        LIMIT ${maxCountPerList}
      )
      CROSS JOIN contents ON contents.id = chunk.id >> ${CHUNK_SEQUENCE_BITS}`,
  );

  const windowLists = chunkIdLists.map((): ChunkWindow[] => []);
  for (const row of rows.sort((left, right) => left.chunkId - right.chunkId)) {
    windowLists[row.listIndex]?.push(row);
  }
  return windowLists;
}
