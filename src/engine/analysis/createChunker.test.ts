import fc from 'fast-check';

import { TOKENLESS_CHUNK_TERM } from './createBoundaryStage';
import { createChunker } from './createChunker';
import { MAX_CHUNK_LENGTH } from './createTextSplitter';
import { foldText } from './foldText';
import { listTerms, toIndexForm } from './indexForm';
import type { AnalyzedChunk } from './TextChunk';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

const fragmentsArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom('ab ', 'x', 'e\u0301', '山', '𠮷', 'ｶﾞ', '\n', '.', '🚀'),
      fc.constantFrom(1, 2, 1333, 3999),
    )
    .map(([text, count]) => text.repeat(count)),
);

function chunkTexts(texts: readonly string[], hasPages = false): AnalyzedChunk[] {
  const chunker = createChunker();
  const chunks = texts.flatMap((text, index) =>
    chunker.addSection({ text, pageNumber: hasPages ? index + 1 : null, pageLabel: null }),
  );
  return [...chunks, ...chunker.finishDocument()];
}

test('chunks are well-formed slices that reproduce the text', () => {
  const property = fc.property(fragmentsArbitrary, (fragments) => {
    let text = '';
    for (const [sequence, chunk] of chunkTexts(fragments).entries()) {
      expect(chunk).toMatchObject({
        sequence,
        startOffset: text.length,
        startLine: text.split('\n').length,
      });
      expect(chunk.text.length).toBeLessThanOrEqual(MAX_CHUNK_LENGTH);
      expect(chunk.text).not.toMatch(/\p{Surrogate}/u);
      text += chunk.text;
    }
    expect(text).toBe(fragments.join(''));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('chunks do not depend on how the text is cut into sections', () => {
  const property = fc.property(fragmentsArbitrary, (fragments) => {
    expect(chunkTexts(fragments)).toEqual(chunkTexts([fragments.join('')]));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the bodies hold as many terms as the uncut text', () => {
  const property = fc.property(fragmentsArbitrary, (fragments) => {
    const expectedTerms = listTerms(toIndexForm(foldText(fragments.join('')).text, '', ''));

    expect(chunkTexts(fragments).flatMap((chunk) => listTerms(chunk.body))).toHaveLength(
      expectedTerms.length,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a chunk ends at its last line break', () => {
  expect(chunkTexts([`first line\n${'word '.repeat(900)}`])[0]?.text).toBe('first line\n');
});

test('an unspaced run becomes its bigrams and its last character, also across pages', () => {
  const chunks = chunkTexts(['日本\n', '語 é\n'], true);

  expect(chunks.map((chunk) => listTerms(chunk.body))).toEqual([
    ['日本', '本語'],
    ['語', 'e'],
  ]);
});

test('a boundary continues through all following pages that are short', () => {
  const chunks = chunkTexts(['a\n', '...\n', 'b\n', 'c\n'], true);

  expect(chunks.map((chunk) => chunk.boundary)).toEqual(['a b c', TOKENLESS_CHUNK_TERM, 'b c', '']);
});

test('a boundary has 51 tokens on each side', () => {
  const [chunk] = chunkTexts(['a '.repeat(99), 'b '.repeat(99)], true);

  expect(chunk?.boundary).toBe(('a '.repeat(51) + 'b '.repeat(51)).trim());
});

test('chunks are returned before the document ends', () => {
  const text = 'word '.repeat(8000);

  expect(createChunker().addSection({ text, pageNumber: null, pageLabel: null })).toHaveLength(7);
});
