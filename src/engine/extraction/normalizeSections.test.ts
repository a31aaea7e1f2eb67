import { Readable } from 'node:stream';

import { collectSections } from '../../../test/support/extractDocument';
import type { TextSection } from './Format';
import { normalizeSections } from './normalizeSections';

function runNormalization(sections: readonly Partial<TextSection>[]): Promise<TextSection[]> {
  const rawSections = sections.map((section) => ({
    text: '',
    pageNumber: null,
    pageLabel: null,
    ...section,
  }));
  return collectSections(normalizeSections(Readable.from(rawSections)));
}

async function normalizeTexts(texts: readonly string[], pageNumber: number | null = null) {
  const sections = await runNormalization(texts.map((text) => ({ text, pageNumber })));
  return sections.map((section) => section.text);
}

test('a CRLF that spans two sections is one line end', async () => {
  expect(await normalizeTexts(['one\r', '\ntwo'])).toEqual(['one', '\ntwo']);
});

test('a surrogate pair that spans two sections moves into the second', async () => {
  expect(await normalizeTexts(['a\uD83D', '\uDE00b'])).toEqual(['a', '😀b']);
});

test('a lone surrogate becomes a replacement character', async () => {
  expect(await normalizeTexts(['a\uDE00b\uD83D'])).toEqual(['a\uFFFDb\uFFFD']);
});

test('NUL becomes a space', async () => {
  expect(await normalizeTexts(['one\0two'])).toEqual(['one two']);
});

test('only the last section of a page gets a line end', async () => {
  expect(await normalizeTexts(['wo', 'rd', ''], 1)).toEqual(['wo', 'rd\n']);
});

test('a page without text keeps one empty section', async () => {
  expect(await normalizeTexts(['', ''], 1)).toEqual(['']);
});

test('a label becomes one line', async () => {
  const [section] = await runNormalization([{ pageNumber: 1, pageLabel: ' Annual\n report\n' }]);

  expect(section?.pageLabel).toBe('Annual report');
});

test('a long section is split without changing the text', async () => {
  const text = `x${'😀'.repeat(50_000)}`;

  const texts = await normalizeTexts([text]);

  expect(Math.max(...texts.map(({ length }) => length))).toBeLessThan(20_000);
  expect(texts.join('')).toBe(text);
});
