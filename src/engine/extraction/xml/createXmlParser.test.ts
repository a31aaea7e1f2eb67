import fc from 'fast-check';

import { createXmlParser } from './createXmlParser';
import { FORMATTING_ELEMENT } from './ElementRule';

const WORD_URI = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';

function wrapInRoot(xml: string): string {
  return `<w:document xmlns:w="${WORD_URI}">${xml}</w:document>`;
}

/** Returns the text of the `w:t` elements outside `w:del`. */
function parseText(slices: readonly string[], deletionRule = FORMATTING_ELEMENT): string {
  const texts: string[] = [];
  const parser = createXmlParser({
    'w:t': { onText: (text) => texts.push(text) },
    'w:del': deletionRule,
  });
  slices.forEach((slice) => parser.write(slice));
  parser.end();
  return texts.join('');
}

test.each([
  { spelling: 'another prefix', xml: `<ns0:t xmlns:ns0="${WORD_URI}">text</ns0:t>` },
  { spelling: 'the default namespace', xml: `<t xmlns="${WORD_URI}">text</t>` },
])('a rule matches an element written with $spelling', ({ xml }) => {
  expect(parseText([xml])).toBe('text');
});

test('a rule does not match the same prefix in another namespace', () => {
  expect(parseText(['<w:t xmlns:w="urn:other">text</w:t>'])).toBe('');
});

test('character references are decoded, above U+FFFF too', () => {
  expect(parseText([wrapInRoot('<w:t>&lt;&#233;&#x1F600;&amp;amp;</w:t>')])).toBe('<é😀&amp;');
});

test('CDATA is literal text', () => {
  const literalText = '&amp; <w:del>kept</w:del>';

  expect(parseText([wrapInRoot(`<w:t><![CDATA[${literalText}]]></w:t>`)])).toBe(literalText);
});

test('CDATA is literal text in a slice that holds neither of its ends', () => {
  const xml = wrapInRoot('<w:t><![CDATA[<a>|<w:del>kept</w:del><b>|]]></w:t>');

  expect(parseText(xml.split('|'))).toBe('<a><w:del>kept</w:del><b>');
});

test('an entity that a DOCTYPE declares is not expanded', () => {
  const xml = `<!DOCTYPE d [<!ENTITY a "expanded">]>${wrapInRoot('<w:t>&a;</w:t>')}`;

  expect(parseText([xml])).toBe('&a;');
});

test('an unclosed element is an error', () => {
  expect(() => parseText([`<w:t xmlns:w="${WORD_URI}">text`])).toThrow('unexpected end of file');
});

test('the text does not depend on where the XML is cut', () => {
  const xml = wrapInRoot(`<w:t a="1 > 0" b='/>'>a&amp;b<!-- <w:t> --><![CDATA[<c>]]></w:t>`);

  for (let offset = 0; offset <= xml.length; offset += 1) {
    expect(parseText([xml.slice(0, offset), xml.slice(offset)])).toBe('a&b<c>');
  }
});

test('cutting formatting elements out before parsing gives the same text as skipping them', () => {
  const { content } = fc.letrec<{ content: string; element: string }>((tie) => ({
    content: fc
      .array(fc.oneof({ maxDepth: 4 }, fc.constantFrom('a', 'w:del', '<w:del/>'), tie('element')), {
        maxLength: 4,
      })
      .map((nodes) => nodes.join('')),
    element: fc
      .tuple(
        fc.constantFrom('w:del', 'w:delText', 'w:t'),
        fc.constantFrom('', ' a="1"'),
        tie('content'),
      )
      .map(([name, attributes, children]) => `<${name}${attributes}>${children}</${name}>`),
  }));

  fc.assert(
    fc.property(content.map(wrapInRoot), fc.nat({ max: 300 }), (xml, offset) => {
      const expectedText = parseText([xml], { isSkipped: () => true });

      expect(parseText([xml.slice(0, offset), xml.slice(offset)])).toBe(expectedText);
    }),
    { seed: 1, numRuns: 500 },
  );
});
