import { buildQuery } from '../../src/engine/query/SearchQuery';
import { describeHits, searchDocument } from './searchFiles';

test.each([
  { query: 'art', text: 'start artist art', expectedHits: ['art'] },
  { query: 'b2b', text: 'b2b b2', expectedHits: ['b2b'] },
  { query: 'pay', text: 'payпал', expectedHits: [] },
  { query: 'payпал', text: 'PayПал', expectedHits: ['PayПал'] },
])('a word matches whole tokens: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'agree*', text: 'agree disagreed agreements', expectedHits: ['agree', 'agreements'] },
  {
    query: '"terminat* the lease"',
    text: 'terminates the lease',
    expectedHits: ['terminates the lease'],
  },
  { query: '"big app"*', text: 'big apple', expectedHits: ['big apple'] },
  { query: '#tag*', text: 'tags #tags', expectedHits: ['#tags'] },
  { query: '2*3', text: '2*3 23', expectedHits: ['2*3'] },
  { query: '*', text: '2*3', expectedHits: ['*'] },
])('a final star makes a prefix: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: '#abc', text: 'abc (#abc), # abc', expectedHits: ['#abc'] },
  { query: 'C++', text: 'C C+ C++11', expectedHits: ['C++'] },
  { query: 'foo.bar', text: 'foo bar x=foo.bar(1)', expectedHits: ['foo.bar'] },
  { query: '10.0.0.1', text: '10.0.0.12', expectedHits: [] },
  { query: '$5', text: '5 $5 $50', expectedHits: ['$5'] },
  { query: '[a-z]^', text: '[a-z]^', expectedHits: ['[a-z]^'] },
  { query: '"c++ & #d"', text: 'c & #d, c++ & #d', expectedHits: ['c++ & #d'] },
])('symbols in a word are required: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: '=>', text: 'a=>b = >', expectedHits: ['=>'] },
  { query: '€', text: '5€', expectedHits: ['€'] },
  { query: '🚀', text: 'go🚀now', expectedHits: ['🚀'] },
  { query: '==', text: '=====', expectedHits: ['==', '=='] },
  { query: '?', text: 'why？', expectedHits: ['？'] },
  { query: '^', text: 'a^b-c', expectedHits: ['^'] },
  { query: '%', text: '5 _', expectedHits: [] },
])('a word of symbols matches literally: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'lease?!', text: 'lease', expectedHits: ['lease'] },
  { query: '"the lease"?', text: 'the lease', expectedHits: ['the lease'] },
  { query: 'C++,', text: 'C++', expectedHits: ['C++'] },
  { query: '"yes, we can."', text: 'yes we can', expectedHits: ['yes we can'] },
  { query: '合同。', text: '合同', expectedHits: ['合同'] },
  { query: 'काम।', text: 'काम', expectedHits: ['काम'] },
])(
  'sentence punctuation at the end of a word is ignored: $query',
  async ({ query, text, expectedHits }) => {
    expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
  },
);

test.each([
  {
    query: 'e-mail',
    text: 'e-mail, e mail, email, e-\nmail, e. mail',
    expectedHits: ['e-mail', 'e mail', 'email', 'e-\nmail'],
  },
  { query: '12-34', text: '1234 12 34', expectedHits: [] },
  {
    query: '"a third-party claim"',
    text: 'a thirdparty claim',
    expectedHits: ['a thirdparty claim'],
  },
  { query: 'e-mail sent ~1', text: 'sent an email', expectedHits: ['sent', 'email'] },
  { query: 'a-b-c-d-e-f-g-h', text: 'ab c-def gh', expectedHits: ['ab c-def gh'] },
])('a hyphen between letters is optional: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: '猫', text: '猫和小猫', expectedHits: ['猫', '猫'] },
  { query: '北京都', text: '北京的京都', expectedHits: [] },
  { query: '𠮷野', text: '𠮷野家', expectedHits: ['𠮷野'] },
  { query: '野𠮷家', text: '大野𠮷家', expectedHits: ['野𠮷家'] },
  { query: '哈哈', text: '哈哈哈', expectedHits: ['哈哈'] },
  { query: '약서', text: '계약서를', expectedHits: ['약서'] },
  { query: 'น้ำ', text: 'ดื่มน้ำเย็น', expectedHits: ['น้ำ'] },
  { query: '北京', text: '北。京', expectedHits: [] },
])('any substring of an unspaced script matches: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'python3', text: '用Python3写', expectedHits: ['Python3'] },
  { query: '2024年', text: '于2024年、2024 年、12024年', expectedHits: ['2024年', '2024 年'] },
  { query: '用c++写', text: '使用C++写作', expectedHits: ['用C++写'] },
])('a change of script separates tokens: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: '赔偿', text: '赔\n偿', expectedHits: ['赔\n偿'] },
  { query: '赔偿', text: '赔\n\n偿', expectedHits: [] },
  { query: '你好，世界', text: '你好，\n世界', expectedHits: ['你好，\n世界'] },
  { query: '계약', text: '계\n약', expectedHits: [] },
])(
  'only a single line break joins an unspaced run: $query',
  async ({ query, text, expectedHits }) => {
    expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
  },
);

test.each([
  { query: 'body:x NEAR', text: 'body:x near', expectedHits: ['body:x', 'near'] },
  { query: 'a OR', text: 'a or b', expectedHits: ['a', 'or'] },
  { query: '{a}+^b', text: '{a}+^b', expectedHits: ['{a}+^b'] },
])('FTS5 syntax is text: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: '„big apple“', text: 'apple big apple', expectedHits: ['big apple'] },
  { query: '« big apple »', text: 'apple big apple', expectedHits: ['big apple'] },
  { query: '「big apple」', text: 'apple big apple', expectedHits: ['big apple'] },
])('quotes in any style make a phrase: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: '"apple big', text: 'big apple', expectedHits: ['big', 'apple'] },
  { query: '27" "big screen"', text: '27 inch big screen', expectedHits: ['27', 'big screen'] },
  { query: 'red apple ~99', text: 'red apple ~99', expectedHits: ['red', 'apple', '~99'] },
  { query: 'PROGRA~1', text: 'progra, progra~1', expectedHits: ['progra~1'] },
  { query: '3~5 days', text: '3~5 days', expectedHits: ['3~5', 'days'] },
])('Simple syntax has no errors: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
});

test.each([
  { query: 'agree* agreed', text: 'agreed', expectedHits: ['agreed'] },
  { query: '"big apple" apple', text: 'big apple', expectedHits: ['big apple'] },
  { query: '北京 京都', text: '北京都', expectedHits: ['北京都'] },
  { query: 'red red', text: 'red', expectedHits: ['red'] },
])(
  'overlapping hits of different words are one hit: $query',
  async ({ query, text, expectedHits }) => {
    expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
  },
);

test.each([
  { query: 'good faith', text: 'faith good\nfaith', expectedHits: ['good\nfaith'] },
  { query: '"good" faith', text: 'good, faith', expectedHits: ['good, faith'] },
  { query: 'good faith', text: 'good old faith', expectedHits: [] },
])('Phrase syntax takes the whole query: $query', async ({ query, text, expectedHits }) => {
  expect(await searchDocument(text, buildQuery(query, { syntax: 'phrase' }))).toMatchObject(
    describeHits(expectedHits),
  );
});

test.each([
  { query: 'red apple', text: 'apple, not red', expectedHits: ['apple', 'red'] },
  { query: 'red apple', text: 'red very big apple', expectedHits: [] },
  { query: 'red apple ~2', text: 'red very big apple', expectedHits: ['red', 'apple'] },
  { query: '"red apple"~2', text: 'red very big apple', expectedHits: ['red', 'apple'] },
  { query: 'a b c', text: 'c a b', expectedHits: ['c', 'a', 'b'] },
  { query: 'a b c', text: 'c a x b', expectedHits: [] },
  { query: '"new york" times', text: 'times in new york', expectedHits: ['times', 'new york'] },
  { query: 'red apple', text: 'red x y z red apple', expectedHits: ['red', 'apple'] },
  { query: 'price €', text: '€ 5 price x y €', expectedHits: ['€', 'price'] },
  { query: '$ €', text: '$5 €', expectedHits: ['$', '€'] },
  { query: '北京 大学', text: '北京的大学', expectedHits: ['北京', '大学'] },
  { query: '北京 大学', text: '北京师范大学', expectedHits: [] },
  { query: '계약 보냈다', text: '계약서를 어제 보냈다', expectedHits: ['계약', '보냈다'] },
  { query: '계약 보냈다', text: '계약서를 어제 다시 보냈다', expectedHits: [] },
])(
  'proximity counts the words between the first and the last term: $query',
  async ({ query, text, expectedHits }) => {
    expect(
      await searchDocument(text, buildQuery(query, { syntax: 'proximity', maxTokenGap: 1 })),
    ).toMatchObject(describeHits(expectedHits));
  },
);

test.each([
  { query: 'had had ~1', text: 'he had it', expectedHits: [] },
  { query: 'had had ~1', text: 'had not had', expectedHits: ['had', 'had'] },
  { query: 'run* runner ~1', text: 'runner', expectedHits: [] },
])(
  'one token does not satisfy two proximity terms: $query',
  async ({ query, text, expectedHits }) => {
    expect(await searchDocument(text, buildQuery(query))).toMatchObject(describeHits(expectedHits));
  },
);

test('a flag does not match the halves of two others', async () => {
  const outcome = await searchDocument('🇩🇪🇸🇪 🇩🇪🇪🇸', buildQuery('🇪🇸'));

  expect(outcome).toMatchObject(describeHits(['🇪🇸']));
});

test('hits of two words that share a symbol count as one', async () => {
  expect(await searchDocument('C++', buildQuery('C++ +'))).toMatchObject(describeHits(['C++']));
});
