import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { extractWholeText } from '../../../../test/support/extractDocument';

test.each([
  {
    rule: 'block tags separate words',
    html: '<div>one<p>two</p>three<br>four',
    expectedText: 'one\ntwo\nthree\nfour\n',
  },
  {
    rule: 'inline tags do not separate words',
    html: 'un<b>break</b><wbr><a>able</a>',
    expectedText: 'unbreakable\n',
  },
  {
    rule: 'a footnote marker is not part of its word',
    html: 'Einstein<a href="#note"><sup>12</sup></a> wrote',
    expectedText: 'Einstein 12 wrote\n',
  },
  {
    rule: 'an exponent or an ordinal suffix is part of its word',
    html: '5 km<sup>2</sup> on the 21<sup>st</sup>',
    expectedText: '5 km2 on the 21st\n',
  },
  {
    rule: 'prefixed SVG labels are separate words',
    html: '<svg:text>North</svg:text><svg:text>South</svg:text>',
    expectedText: 'North South\n',
  },
  {
    rule: 'whitespace collapses',
    html: '<p>\n  one\n  <i> two </i>\tthree </p>',
    expectedText: 'one two three\n',
  },
  {
    rule: 'preformatted text keeps its whitespace',
    html: '<pre>a\n  b</pre>',
    expectedText: 'a\n  b\n',
  },
  {
    rule: 'a source line break does not split a Japanese word',
    html: '<p>東\n  京</p>',
    expectedText: '東京\n',
  },
  {
    rule: 'a table row is a line of cells',
    html: '<table><tr><td>a<td><p>b</p><tr><th>c<td>d</table>',
    expectedText: 'a\tb\nc\td\n',
  },
  {
    rule: 'entities are decoded',
    html: 'caf&eacute; &#x1F600; &amp;lt; &copy 1',
    expectedText: 'café 😀 &lt; © 1\n',
  },
  {
    rule: 'the title is text',
    html: '<title>Home</title>Welcome',
    expectedText: 'Home\nWelcome\n',
  },
  {
    rule: 'a form shows its values and placeholders',
    html: '<input value="Tom &amp; Al"><input placeholder=City>',
    expectedText: 'Tom & Al City\n',
  },
  {
    rule: 'an empty XHTML script hides nothing',
    html: '<script src="a.js"/><title/>Welcome',
    expectedText: 'Welcome\n',
  },
  {
    rule: 'ruby readings are left out',
    html: '<ruby>東<rp>(<rt>とう<rp>)</ruby><ruby>京<rt>きょう</rt></ruby>',
    expectedText: '東京\n',
  },
])('$rule', async ({ html, expectedText }) => {
  expect(await extractWholeText('a.html', html)).toBe(expectedText);
});

test.each([
  '<script>if (a < b) write("<p>code")</script>',
  '<style>p { color: red }</style>',
  '<svg:style>text { fill: red }</svg:style>',
  '<ix:header>iso4217:USD</ix:header>',
  '<!-- comment -->',
  '<template><p>unused</p></template>',
  '<input type="hidden" value="token">',
  '<a href="https://example.com" class="link"></a>',
])('%s is not text', async (markup) => {
  expect(await extractWholeText('a.html', `<p>before ${markup} after`)).toBe('before after\n');
});

test('an entity that spans two slices is decoded', async () => {
  const text = await extractWholeText('a.html', 'x&eacute;'.repeat(20_000));

  expect(text).toBe(`${'xé'.repeat(20_000)}\n`);
});

test.each([
  '<meta charset=iso-8859-5>',
  '<META http-equiv="Content-Type" content="text/html; charset=ISO-8859-5">',
  '<?xml version="1.0" encoding="iso-8859-5"?>',
])('the encoding is taken from %s', async (declaration) => {
  const bytes = createSinglebyteEncoder('iso-8859-5')(`${declaration}<p>Да`);

  expect(await extractWholeText('a.html', bytes)).toBe('Да\n');
});

test.each([
  { declaredEncoding: 'windows-1252', actualEncoding: 'utf8' },
  { declaredEncoding: 'utf-8', actualEncoding: 'latin1' },
  { declaredEncoding: 'utf-8', actualEncoding: 'utf16le' },
] as const)(
  'a page that declares $declaredEncoding is read after it was saved as $actualEncoding',
  async ({ declaredEncoding, actualEncoding }) => {
    const html = `<meta charset="${declaredEncoding}"><p>Die schöne Frau grüßt die Gäste`;

    expect(await extractWholeText('a.html', Buffer.from(html, actualEncoding))).toBe(
      'Die schöne Frau grüßt die Gäste\n',
    );
  },
);
