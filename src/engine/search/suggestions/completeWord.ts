import type { Database } from '../../../ports/Database';
import { skipClass } from '../../analysis/characterClasses';
import { normalizeName } from '../../analysis/fileNames';
import { throwIfAborted } from '../../scheduling';
import { countTermFiles, listTermsByPrefix } from '../../storage/search/vocabulary';
import type { Suggestion } from '../SearchEngine';
import { findSpellings } from './findSpellings';

/** Counting a term's files reads its postings, so only the terms in the most chunks are counted. */
const CANDIDATES_PER_COMPLETION = 4;

/** The vocabulary holds bigrams for unspaced scripts, not words, so they get no completions. */
export async function completeWord(
  database: Database,
  prefix: string,
  maxCount: number,
  signal?: AbortSignal,
): Promise<Suggestion[]> {
  const termPrefix = normalizeName(prefix);
  if (termPrefix === '' || skipClass(termPrefix, 0, 'word') < termPrefix.length) {
    return [];
  }

  const terms = await listTermsByPrefix(database, termPrefix, maxCount * CANDIDATES_PER_COMPLETION);
  throwIfAborted(signal);
  const completions = (await countTermFiles(database, terms, termPrefix)).slice(0, maxCount);
  throwIfAborted(signal);
  const spellings = await findSpellings(
    database,
    completions.map(({ term }) => term),
    signal,
  );
  return completions.map(({ term, fileCount }) => ({
    text: spellings.get(term) ?? term,
    fileCount,
  }));
}
