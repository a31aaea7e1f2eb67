/** Recovers how a term is written, because the index holds `lodz` for `Łódź`. */

import type { Database } from '../../../ports/Database';
import { parsePhrase } from '../../query/parsePhrase';
import { yieldIfDue } from '../../scheduling';
import { readSampleChunks } from '../../storage/search/vocabulary';
import { matchText } from '../words/matchLeaves';

const SAMPLE_CHUNK_COUNT = 8;

/** Soft hyphens and zero-width spaces are layout. Joiners are a part of Persian and Indic spelling. */
const LINE_BREAK_HINT = /[\u00ad\u200b]/g;

/** Maps each term that a live file holds to its usual spelling in a sample of the text. */
export async function findSpellings(
  database: Database,
  terms: readonly string[],
  signal: AbortSignal | undefined,
): Promise<Map<string, string>> {
  const occurrencesByTerm = new Map<string, string[]>();
  for (const { term, text } of await readSampleChunks(database, terms, SAMPLE_CHUNK_COUNT)) {
    await yieldIfDue(signal);
    occurrencesByTerm.set(term, [
      ...(occurrencesByTerm.get(term) ?? []),
      ...listOccurrences(text, term),
    ]);
  }
  return new Map(
    Array.from(occurrencesByTerm, ([term, occurrences]) => [
      term,
      selectSpelling(occurrences) ?? term,
    ]),
  );
}

function listOccurrences(text: string, term: string): string[] {
  const phrase = parsePhrase(term, { caseSensitive: false, isQuoted: true });
  const hits = phrase ? matchText({ leaves: [phrase], caseSensitive: false }, text).flat() : [];
  return hits.map(({ start, end }) => text.slice(start, end));
}

/** Returns the most frequent spelling. It keeps its capitals only if it never occurs without them. */
function selectSpelling(occurrences: readonly string[]): string | undefined {
  const counts = new Map<string, number>();
  for (const occurrence of occurrences) {
    counts.set(occurrence, (counts.get(occurrence) ?? 0) + 1);
  }
  const spelling = [...counts].sort(([, left], [, right]) => right - left)[0]?.[0];
  const lowercaseSpelling = spelling?.toLowerCase() ?? '';
  return (counts.has(lowercaseSpelling) ? lowercaseSpelling : spelling)
    ?.replace(LINE_BREAK_HINT, '')
    .normalize('NFKC');
}
