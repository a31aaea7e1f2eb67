import { createHash } from 'node:crypto';

import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { extractWholeText, findSkipReason } from '../../../../test/support/extractDocument';

const BLOCK_LENGTH = 512 * 1024;
const FRENCH_TEXT = 'Le café coûte 3 € à l’hôtel, près de la gare.\n';
const RUSSIAN_TEXT = 'Договор аренды квартиры подписан вчера.\n';

const encodeWindows1251 = createSinglebyteEncoder('windows-1251');
const encodeWindows1252 = createSinglebyteEncoder('windows-1252');

test.each([
  { encoding: 'UTF-8', bytes: Buffer.from(FRENCH_TEXT) },
  { encoding: 'UTF-8 with a BOM', bytes: Buffer.from(`\uFEFF${FRENCH_TEXT}`) },
  { encoding: 'UTF-16LE with a BOM', bytes: Buffer.from(`\uFEFF${FRENCH_TEXT}`, 'utf16le') },
  {
    encoding: 'UTF-16BE with a BOM',
    bytes: Buffer.from(`\uFEFF${FRENCH_TEXT}`, 'utf16le').swap16(),
  },
  { encoding: 'UTF-16LE', bytes: Buffer.from(FRENCH_TEXT, 'utf16le') },
  { encoding: 'UTF-16BE', bytes: Buffer.from(FRENCH_TEXT, 'utf16le').swap16() },
])('$encoding is decoded', async ({ bytes }) => {
  expect(await extractWholeText('a.txt', bytes)).toBe(FRENCH_TEXT);
});

test.each([
  { encoding: 'windows-1252', text: FRENCH_TEXT },
  { encoding: 'windows-1251', text: RUSSIAN_TEXT },
  { encoding: 'koi8-r', text: RUSSIAN_TEXT },
  { encoding: 'windows-1253', text: 'Το συμβόλαιο υπογράφηκε χθες.' },
  { encoding: 'windows-1255', text: 'חוזה השכירות נחתם אתמול בערב.' },
  { encoding: 'windows-1256', text: 'تم توقيع عقد الإيجار أمس.' },
  { encoding: 'windows-874', text: 'สัญญาเช่าได้รับการลงนามแล้ว' },
])('the single-byte encoding $encoding is decoded', async ({ encoding, text }) => {
  expect(await extractWholeText('a.txt', createSinglebyteEncoder(encoding)(text))).toBe(text);
});

test.each([
  { encoding: 'gbk', text: '这是一个测试文件' },
  { encoding: 'big5', text: '這是一個測試檔案' },
  { encoding: 'shift_jis', text: '名前,住所\n佐藤,名古屋' },
  { encoding: 'euc-kr', text: '회의록 작성' },
  { encoding: 'euc-jp', text: '昨日、賃貸契約に署名しました。' },
])('the multi-byte encoding $encoding is decoded', async ({ encoding, text }) => {
  expect(await extractWholeText('a.txt', createMultibyteEncoder(encoding)(text))).toBe(text);
});

test.each([
  'déjà vu',
  'café',
  'She said “yes” – it’s done.',
  'BMW Service München',
  'Núñez,Schäfer,Jürgen,García,Gonçalves,Hélène,Björn,Jérôme,Rodríguez,Céline',
])('%j is Windows-1252', async (text) => {
  expect(await extractWholeText('a.txt', encodeWindows1252(text))).toBe(text);
});

test('one Chinese comment in English source code is GBK', async () => {
  const code = 'return formatInvoice(customer, items);\n'.repeat(50);
  const text = `${code}// 计算订单的总金额\n${code}`;

  expect(await extractWholeText('a.js', createMultibyteEncoder('gbk')(text))).toBe(text);
});

test('a CSV of numbers in UTF-16 without a BOM keeps its byte order', async () => {
  const csv = `Иванов,17\n${'1001,4821.50,2024-01-02,paid\n'.repeat(20)}`;

  expect(await extractWholeText('a.csv', Buffer.from(csv, 'utf16le'))).toBe(csv);
});

test('an XML file is read in the encoding that it declares', async () => {
  const xml = '<?xml version="1.0" encoding="ISO-8859-2"?><city>Łódź</city>';

  expect(await extractWholeText('a.xml', createSinglebyteEncoder('iso-8859-2')(xml))).toBe(xml);
});

test('a few accented names in a CSV of numbers are Windows-1252', async () => {
  const csv = ['Müller', 'Smith', 'Björn', 'Peña']
    .map((name) => `17,${name},4821.50,2024-01-02\n`)
    .join('');

  expect(await extractWholeText('a.csv', Buffer.from(csv, 'latin1'))).toBe(csv);
});

test.each([BLOCK_LENGTH - 1, BLOCK_LENGTH, 3 * BLOCK_LENGTH + 9000])(
  'a legacy encoding is recognized after %i ASCII bytes',
  async (asciiLength) => {
    const text = ''.padEnd(asciiLength, 'plain log line\n') + RUSSIAN_TEXT;

    const actualText = await extractWholeText('a.log', encodeWindows1251(text));

    expect(actualText.slice(asciiLength)).toBe(RUSSIAN_TEXT);
  },
);

test.each([
  { encoding: 'UTF-8', encodeText: (text: string) => Buffer.from(text) },
  { encoding: 'Shift-JIS', encodeText: createMultibyteEncoder('shift_jis') },
])('a $encoding character that spans two blocks is decoded', async ({ encodeText }) => {
  const text = `x${'会議の議事録です。'.repeat(40_000)}`;

  expect(await extractWholeText('a.txt', encodeText(text))).toBe(text);
});

test('a Latin-1 word late in a UTF-8 file loses one character', async () => {
  const text = RUSSIAN_TEXT.repeat(1000);
  const bytes = Buffer.concat([Buffer.from(text), encodeWindows1252('café\n'), Buffer.from(text)]);

  expect(await extractWholeText('a.log', bytes)).toBe(`${text}caf\uFFFD\n${text}`);
});

test.each([
  { feature: 'trailing NUL bytes', text: `Grüße${'\0'.repeat(4096)}` },
  { feature: 'a block of NUL bytes between lines', text: `start\n${'\0'.repeat(4096)}Grüße\n` },
  { feature: 'a DOS end-of-file mark', text: 'Viele Grüße\r\n\x1a' },
  { feature: 'color codes', text: '\x1b[32mINFO\x1b[0m Viele Grüße\n' },
])('text with $feature is not binary', async ({ text }) => {
  expect(await extractWholeText('a.log', encodeWindows1252(text))).toContain('Grüße');
});

test('a file of NUL bytes is binary', async () => {
  expect(await findSkipReason('a.txt', Buffer.alloc(4096))).toBe('binary');
});

test('binary data that embeds an XML declaration is binary', async () => {
  const content = `${'\x01\0\0\0'.repeat(100)}<?xml version="1.0" encoding="ISO-8859-1"?>`;

  expect(await findSkipReason('archive', content)).toBe('binary');
});

test('a video with the extension ts is binary', async () => {
  const packets = Array.from({ length: 100 }, (_, index) => [
    Buffer.from('47010010', 'hex'),
    createHash('shake128', { outputLength: 184 }).update(String(index)).digest(),
  ]);

  expect(await findSkipReason('clip.ts', Buffer.concat(packets.flat()))).toBe('binary');
});
