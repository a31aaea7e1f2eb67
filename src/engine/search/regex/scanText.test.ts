import fc from 'fast-check';
import { RE2JS } from 're2js';

import { buildPatternQuery } from '../../../../test/support/searchPattern';
import type { TextRange } from '../../analysis/TextChunk';
import type { SearchQuery } from '../../query/SearchQuery';
import { compilePattern } from './compilePattern';
import { createWholeWindow, findNameHits, scanText } from './scanText';

function listHitTexts(pattern: string, text: string, overrides?: Partial<SearchQuery>): string[] {
  const hits = findNameHits(compilePattern(buildPatternQuery(pattern, overrides)), text);
  return hits.map(({ start, end }) => text.slice(start, end));
}

test.each([
  { pattern: '\\w+', text: 'naïve, हिन्दी 合同', expectedHits: ['naïve', 'हिन्दी', '合同'] },
  { pattern: '[\\W\\d]+', text: 'да — 1нет', expectedHits: [' — 1'] },
  { pattern: '[^\\W\\d]+', text: 'é1ж', expectedHits: ['é', 'ж'] },
  { pattern: '5\\s€', text: '5\u00a0€', expectedHits: ['5\u00a0€'] },
  { pattern: '\\S+', text: '東京\u3000大阪', expectedHits: ['東京', '大阪'] },
  { pattern: '\\bкот\\b', text: 'скот котик кот', expectedHits: ['кот'] },
  { pattern: '\\bcaf\\b', text: 'café', expectedHits: [] },
  { pattern: '\\b(кот|коты)\\b', text: 'коты', expectedHits: ['коты'] },
  { pattern: '@[\\w.]+\\b', text: 'я@почта.рф.', expectedHits: ['@почта.рф'] },
  { pattern: 'да.*\\bнет', text: 'да, монет', expectedHits: [] },
  { pattern: '\\Bот', text: 'от кот', expectedHits: ['от'] },
])('$pattern works outside ASCII', ({ pattern, text, expectedHits }) => {
  expect(listHitTexts(pattern, text)).toEqual(expectedHits);
});

test.each([
  { pattern: 'договор', text: 'ДОГОВОР' },
  { pattern: 'ΟΔΟΣ', text: 'οδος' },
  { pattern: '[\\sa-z]+', text: 'A B' },
  { pattern: '300k', text: '300\u212a' },
  { pattern: '𐐨', text: '𐐀' },
])('$pattern matches $text by default', ({ pattern, text }) => {
  expect(listHitTexts(pattern, text)).toEqual([text]);
});

test('match case distinguishes capitals', () => {
  expect(listHitTexts('Дом', 'дом Дом', { caseSensitive: true })).toEqual(['Дом']);
});

test('empty matches are not hits', () => {
  expect(listHitTexts('q*', 'a😀qqb')).toEqual(['qq']);
});

test('Regex matches across a line break', () => {
  expect(listHitTexts('a\\sb', 'a\nb')).toEqual(['a\nb']);
});

test.each(['a\\sb', 'a\\nb', 'a[^x]b', '(?s)a.b', '\\n'])(
  'Grep does not match %s across a line break',
  (pattern) => {
    expect(listHitTexts(pattern, 'a\nb', { syntax: 'grep' })).toEqual([]);
  },
);

test('a costly match offers pauses before its first hit', () => {
  const pattern = compilePattern(buildPatternQuery('.{0,1000}x'));

  const steps = [...scanText(pattern, createWholeWindow(`${'a'.repeat(1000)}x`))];

  expect(steps.findIndex((step) => step !== null)).toBeGreaterThan(100);
});

function findHitsWithRe2(pattern: string, text: string): TextRange[] {
  const matcher = RE2JS.compile(pattern, RE2JS.MULTILINE | RE2JS.CASE_INSENSITIVE).matcher(text);
  const matches: TextRange[] = [];
  while (matcher.find()) {
    matches.push({ start: matcher.start(), end: matcher.end() });
  }
  return matches.filter(({ start, end }) => end > start);
}

test('on ASCII text, the hits are those of the matcher of re2js', () => {
  const atoms = [
    'a',
    'b',
    'ab',
    '.',
    '[^a]',
    '\\s',
    '\\n',
    '',
    '^',
    '$',
    '\\b',
    '\\B',
    '\\A',
    '\\z',
  ];
  const quantifiers = ['*', '+', '?', '*?', '+?', '??', '{2}', '{0,2}', '{2,}'];
  const { pattern: patternArbitrary } = fc.letrec<{ pattern: string }>((tie) => ({
    pattern: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom(...atoms),
      fc.array(tie('pattern'), { minLength: 2, maxLength: 3 }).map((parts) => parts.join('')),
      fc.tuple(tie('pattern'), tie('pattern')).map((parts) => `(${parts.join('|')})`),
      fc
        .tuple(tie('pattern'), fc.constantFrom(...quantifiers))
        .map(([operand, quantifier]) => `(?:${operand})${quantifier}`),
    ),
  }));
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'B', 'c', ' ', '\n'),
    maxLength: 60,
    size: 'max',
  });

  fc.assert(
    fc.property(patternArbitrary, textArbitrary, (pattern, text) => {
      const hits = findNameHits(compilePattern(buildPatternQuery(pattern)), text);

      expect(hits).toEqual(findHitsWithRe2(pattern, text));
    }),
    { seed: 1, numRuns: 3000 },
  );
});
