import { buildQuery } from '../../src/engine/query/SearchQuery';
import { describeHits, searchDocument } from './searchFiles';

test.each([
  { query: 'HAUPTSTRASSE', text: 'Hauptstraße', expectedHits: ['Hauptstraße'] },
  { query: 'straße', text: 'STRAẞE', expectedHits: ['STRAẞE'] },
  { query: 'ışık', text: 'IŞIK', expectedHits: ['IŞIK'] },
  { query: 'istanbul', text: 'İSTANBUL', expectedHits: ['İSTANBUL'] },
  { query: 'ΟΔΟΣ', text: 'οδός', expectedHits: ['οδός'] },
  { query: 'ΟΔΟΣ*', text: 'οδόστρωμα', expectedHits: ['οδόστρωμα'] },
  { query: '𐐨𐐩', text: '𐐀𐐁', expectedHits: ['𐐀𐐁'] },
])('case is ignored: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'lodz', text: 'Łódź', expectedHits: ['Łódź'] },
  { query: 'café', text: 'cafe\u0301', expectedHits: ['cafe\u0301'] },
  { query: 'dong', text: 'Đồng', expectedHits: ['Đồng'] },
  { query: 'coeur', text: 'cœur', expectedHits: ['cœur'] },
  { query: 'احمد', text: 'أَحْمَدُ', expectedHits: ['أَحْمَدُ'] },
  { query: 'שלום', text: 'שָׁלוֹם', expectedHits: ['שָׁלוֹם'] },
  { query: 'еж', text: 'ёж', expectedHits: ['ёж'] },
  { query: 'замок', text: 'за\u0301мок', expectedHits: ['за\u0301мок'] },
])('accents are ignored: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'мои', text: 'мой мои\u0306', expectedHits: [] },
  { query: 'мой', text: 'мои\u0306', expectedHits: ['мои\u0306'] },
  { query: 'कम', text: 'काम', expectedHits: [] },
  { query: 'ไม้', text: 'ไม่', expectedHits: [] },
  { query: 'カ', text: 'ガ ｶﾞ カ\u3099', expectedHits: [] },
  { query: '가', text: '\u1100\u1161\u11bc', expectedHits: [] },
])(
  'a mark that makes another letter is required: $query',
  async ({ query, text, expectedHits }) => {
    expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
  },
);

test.each([
  { query: 'pdf', text: 'ＰＤＦ', expectedHits: ['ＰＤＦ'] },
  { query: 'データ', text: 'ﾃﾞｰﾀ', expectedHits: ['ﾃﾞｰﾀ'] },
  { query: 'office', text: 'oﬃce', expectedHits: ['oﬃce'] },
  { query: 'bold', text: '𝐛𝐨𝐥𝐝', expectedHits: ['𝐛𝐨𝐥𝐝'] },
  { query: 'h2o', text: 'H₂O', expectedHits: ['H₂O'] },
  { query: '人口', text: '⼈⼝', expectedHits: ['⼈⼝'] },
  { query: 'c++', text: 'Ｃ＋＋', expectedHits: ['Ｃ＋＋'] },
  {
    query: '한글',
    text: '\u1112\u1161\u11ab\u1100\u1173\u11af',
    expectedHits: ['\u1112\u1161\u11ab\u1100\u1173\u11af'],
  },
  { query: 'm2', text: 'm² m2 m³', expectedHits: ['m²', 'm2'] },
  { query: 'm²', text: 'm² m2 m', expectedHits: ['m²', 'm2'] },
])('compatibility forms are equal: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'liability', text: 'liability²', expectedHits: ['liability'] },
  { query: '"acme tools"', text: 'Acme™ tools', expectedHits: ['Acme™ tools'] },
  { query: 'apple', text: '①apple', expectedHits: ['apple'] },
  { query: '1/2', text: '1½', expectedHits: ['½'] },
  { query: 'kg', text: '5㎏', expectedHits: ['㎏'] },
])('an annotation is not a part of its word: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'photograph', text: 'photo\u00adgraph', expectedHits: ['photo\u00adgraph'] },
  { query: 'pho\u200bto', text: 'photo', expectedHits: ['photo'] },
  { query: 'word', text: '\u200eword\u200e', expectedHits: ['word'] },
  { query: 'كتاب', text: 'كتـــاب', expectedHits: ['كتـــاب'] },
  { query: '❤', text: '❤\ufe0f', expectedHits: ['❤\ufe0f'] },
])('invisible characters are ignored: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: "it's", text: 'it’s itʼs it´s its', expectedHits: ['it’s', 'itʼs', 'it´s'] },
  { query: '10–12', text: '10-12 10−12', expectedHits: ['10-12', '10−12'] },
])('apostrophes are equal, and so are dashes: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'Polish', text: 'polish Polish POLISH', expectedHits: ['Polish'] },
  { query: 'Resume', text: 'résumé Résumé', expectedHits: ['Résumé'] },
  { query: 'Strasse', text: 'STRASSE Straße', expectedHits: ['Straße'] },
  { query: 'PDF', text: 'ｐｄｆ ＰＤＦ', expectedHits: ['ＰＤＦ'] },
  { query: 'McCoy', text: 'Mc\u00adCoy', expectedHits: ['Mc\u00adCoy'] },
  { query: 'Мир', text: 'мир Мир', expectedHits: ['Мир'] },
  { query: 'Agree*', text: 'agreed Agreed', expectedHits: ['Agreed'] },
  { query: '"in May"', text: 'in may, in May', expectedHits: ['in May'] },
  { query: 'Red Fox ~1', text: 'Red fox', expectedHits: [] },
])(
  'Match case changes only how case is compared: $query',
  async ({ query, text, expectedHits }) => {
    expect(await searchDocument(text, buildQuery(query, { caseSensitive: true }))).toMatchObject(
      describeHits(expectedHits),
    );
  },
);

test('Persian and Arabic yeh and kaf are equal', async () => {
  const arabicSpelling = '\u0643\u064a\u0641';

  const outcome = await searchDocument(arabicSpelling, buildQuery('\u06a9\u06cc\u0641'));

  expect(outcome).toMatchObject(describeHits([arabicSpelling]));
});

test.each([
  { query: 'צה״ל', text: 'צה"ל', expectedHits: ['צה"ל'] },
  { query: 'צה"ל', text: 'צה״ל', expectedHits: ['צה״ל'] },
  { query: 'צה"ל ארה"ב', text: 'ארה"ב עם צה"ל', expectedHits: ['ארה"ב', 'צה"ל'] },
])(
  'a Hebrew abbreviation is one word with either mark: $query',
  async ({ query, text, expectedHits }) => {
    expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
  },
);
