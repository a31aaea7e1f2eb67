import type { SearchQuery } from '../query/SearchQuery';
import { throwIfAborted } from '../scheduling';
import {
  countResultsByType,
  deleteResults,
  listResultFiles,
  readResultPage,
  syncResults,
  type TypeCountRow,
} from '../storage/search/resultRows';
import { readFirstSnippets, type SnippetReader } from './readSnippets';
import type { ResultFilter } from './ResultView';
import type { ResultCounts, ResultSet } from './SearchEngine';

interface CompletedSearch {
  readonly id: number;
  readonly query: SearchQuery;
  readonly isPartial: boolean;
}

export function createResultSet(search: CompletedSearch, reader: SnippetReader): ResultSet {
  const { id } = search;
  const { database, compiledQuery } = reader;
  return {
    ...search,

    async countResults(filter) {
      return sumCounts(await countResultsByType(database, id, filter), filter);
    },

    async getPage(view, resultPageNumber, signal) {
      if (!Number.isSafeInteger(resultPageNumber) || resultPageNumber < 1) {
        throw new RangeError(
          `resultPageNumber must be an integer >= 1, received ${resultPageNumber}`,
        );
      }
      throwIfAborted(signal);
      const rows = await readResultPage(database, id, view, resultPageNumber);
      const requests = rows.flatMap(({ contentId, firstSequence, hitCount }) =>
        contentId === null || hitCount === 0 ? [] : { contentId, firstSequence },
      );
      const snippets = await readFirstSnippets(reader, requests, signal);
      return rows.map((row) => ({
        fileId: row.fileId,
        contentId: row.contentId,
        path: row.path,
        name: row.name,
        sizeBytes: row.sizeBytes,
        modifiedAtMs: row.modifiedAtMs,
        skipReason: row.skipReason,
        score: row.score,
        nameHighlights: compiledQuery.findNameHits(row.name),
        snippet: row.contentId === null ? null : (snippets.get(row.contentId) ?? null),
        hitCount: row.contentId === null ? 0 : row.hitCount,
      }));
    },

    listFiles: (filter) => listResultFiles(database, id, filter),
    syncWithIndex: () => syncResults(database, id),
    release: () => deleteResults(database, id),
  };
}

function sumCounts(rows: readonly TypeCountRow[], { fileTypes }: ResultFilter): ResultCounts {
  const countsByFileType: ResultCounts['countsByFileType'] = {};
  let totalCount = 0;
  let unfilteredCount = 0;
  for (const row of rows) {
    unfilteredCount += row.unfilteredCount;
    if (row.filteredCount > 0) {
      countsByFileType[row.fileType] = row.filteredCount;
    }
    if (fileTypes.length === 0 || fileTypes.includes(row.fileType)) {
      totalCount += row.filteredCount;
    }
  }
  return { totalCount, unfilteredCount, countsByFileType };
}
