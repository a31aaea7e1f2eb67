import { createHash } from 'node:crypto';

import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { extractWholeText, findSkipReason } from '../../../../test/support/extractDocument';

const BLOCK_LENGTH = 512 * 1024;
const FRENCH_TEXT = 'Le café coûte 3 € à l’hôtel, près de la gare.\n';
const RUSSIAN_TEXT = 'Договор аренды квартиры подписан вчера.\n';

const encodeWindows1251 = createSinglebyteEncoder('windows-1251');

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
  { encoding: 'windows-1252', text: 'El niño' },
  { encoding: 'windows-1252', text: 'café au lait' },
  { encoding: 'windows-1250', text: 'Umowa została podpisana wczoraj w Łodzi.\n'.repeat(20) },
  { encoding: 'windows-1251', text: RUSSIAN_TEXT },
  { encoding: 'koi8-r', text: RUSSIAN_TEXT },
  { encoding: 'windows-1253', text: 'Καλημέρα κόσμε\n'.repeat(40) },
  { encoding: 'windows-1254', text: 'Günaydın, nasılsınız? Teşekkürler' },
  { encoding: 'windows-1255', text: 'שלום עולם מה שלומך\n'.repeat(40) },
  { encoding: 'windows-1256', text: 'مرحبا بالعالم' },
])('the single-byte encoding $encoding is decoded', async ({ encoding, text }) => {
  expect(await extractWholeText('a.txt', createSinglebyteEncoder(encoding)(text))).toBe(text);
});

test.each([
  { encoding: 'gbk', text: '这是一个测试文件' },
  { encoding: 'big5', text: '這是一個測試檔案' },
  { encoding: 'shift_jis', text: '名前,住所\n佐藤,名古屋' },
  { encoding: 'euc-kr', text: '회의록 작성' },
])('the multi-byte encoding $encoding is decoded', async ({ encoding, text }) => {
  expect(await extractWholeText('a.txt', createMultibyteEncoder(encoding)(text))).toBe(text);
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

test('an invalid byte late in a UTF-8 file changes nothing around it', async () => {
  const validBytes = Buffer.from(RUSSIAN_TEXT.repeat(1000));
  const bytes = Buffer.concat([validBytes, Buffer.from([0xff]), validBytes]);

  expect(await extractWholeText('a.log', bytes)).toContain(`${RUSSIAN_TEXT}\uFFFD${RUSSIAN_TEXT}`);
});

test.each(['\n', '\r\n', '\r'])('the line ending %j becomes LF', async (lineEnding) => {
  expect(await extractWholeText('a.txt', ['one', '', 'two'].join(lineEnding))).toBe('one\n\ntwo');
});

test('CSV keeps its delimiters and quotes', async () => {
  const csv = 'name;note\n"Doe; Jane";"said ""hi"""\n';

  expect(await extractWholeText('a.csv', csv)).toBe(csv);
});

test('a video with the extension ts is binary', async () => {
  const packets = Array.from({ length: 100 }, (_, index) => [
    Buffer.from('47010010', 'hex'),
    createHash('shake128', { outputLength: 184 }).update(String(index)).digest(),
  ]);

  expect(await findSkipReason('clip.ts', Buffer.concat(packets.flat()))).toBe('binary');
});
