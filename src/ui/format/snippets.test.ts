import {
  formatSnippet,
  trimLeadingContext,
  trimPartialWords,
  type SnippetContent,
} from './snippets';

/** Highlights each "deposit" in `text`. */
function buildSnippet(text: string, overrides: Partial<SnippetContent> = {}): SnippetContent {
  const highlights = [...text.matchAll(/deposit/g)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  return { text, highlights, isStartClipped: false, isEndClipped: false, ...overrides };
}

function listHighlightedTexts({ text, highlights }: ReturnType<typeof formatSnippet>): string[] {
  return highlights.map(({ start, end }) => text.slice(start, end));
}

test('each clipped end gets an ellipsis', () => {
  const snippet = buildSnippet(' a deposit of ', { isStartClipped: true, isEndClipped: true });

  expect(formatSnippet(snippet).text).toBe('…a deposit of…');
});

test.each([
  { text: 'a\n\ndeposit\n\fof', expected: 'a deposit of' },
  { text: '\tMar 9\t\tdeposit\t600\nMar 11\t', expected: 'Mar 9 · deposit · 600 · Mar 11' },
  { text: 'if (a) {\n\t\tdeposit();', expected: 'if (a) { deposit();' },
])('whitespace collapses to "$expected"', ({ text, expected }) => {
  expect(formatSnippet(buildSnippet(text)).text).toBe(expected);
});

test('highlights cover the same text after whitespace collapses', () => {
  const snippet = buildSnippet('\n\n a\tdeposit\n\n\nb\t\tdeposit ', { isStartClipped: true });

  expect(listHighlightedTexts(formatSnippet(snippet))).toEqual(['deposit', 'deposit']);
});

test.each([
  { context: 'the tenant pays a ', expected: 'the tenant pays a deposit' },
  {
    context: 'before the keys are handed over, the tenant pays a security ',
    expected: '…over, the tenant pays a security deposit',
  },
  { context: '金'.repeat(60), expected: `…${'金'.repeat(18)}deposit` },
  { context: '😀'.repeat(30), expected: `…${'😀'.repeat(17)}deposit` },
])('leading context is trimmed to "$expected"', ({ context, expected }) => {
  const snippet = trimLeadingContext(buildSnippet(`${context}deposit`));

  expect(formatSnippet(snippet).text).toBe(expected);
});

test('highlights cover the same text after leading context is trimmed', () => {
  const snippet = trimLeadingContext(buildSnippet(`${'word '.repeat(12)}deposit and deposit`));

  expect(listHighlightedTexts(snippet)).toEqual(['deposit', 'deposit']);
});

test.each([
  { text: 'ant pays a deposit of $1,8', expected: '…pays a deposit of…' },
  { text: ' pays a deposit today ', expected: '…pays a deposit today…' },
  { text: 's a deposit today. Th', expected: '…a deposit today…' },
  { text: 'redeposited', expected: '…redeposited…' },
  { text: '保証金 deposit 一万円', expected: '…保証金 deposit 一万円…' },
])('without partial words, the clipped text "$text" reads "$expected"', ({ text, expected }) => {
  const snippet = buildSnippet(text, { isStartClipped: true, isEndClipped: true });

  const formattedSnippet = formatSnippet(trimPartialWords(snippet));

  expect(formattedSnippet.text).toBe(expected);
  expect(listHighlightedTexts(formattedSnippet)).toEqual(['deposit']);
});

test('a snippet that is not clipped keeps its first and last words', () => {
  expect(trimPartialWords(buildSnippet('a deposit of')).text).toBe('a deposit of');
});

test('a hit that ends inside a run of tabs is followed by one separator', () => {
  const snippet = buildSnippet('2023\t\tpaid', { highlights: [{ start: 0, end: 5 }] });

  expect(formatSnippet(snippet).text).toBe('2023 · paid');
});
