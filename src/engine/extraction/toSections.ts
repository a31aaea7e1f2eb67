import type { TextSection } from './Format';

/** Yields `texts` as the sections of one page, or of a document without pages. */
export async function* toSections(
  texts: AsyncIterable<string>,
  pageNumber: number | null = null,
  pageLabel: string | null = null,
): AsyncIterable<TextSection> {
  if (pageNumber !== null) {
    // The page counts even if `texts` is empty.
    yield { text: '', pageNumber, pageLabel };
  }
  for await (const text of texts) {
    if (text !== '') {
      yield { text, pageNumber, pageLabel };
    }
  }
}
