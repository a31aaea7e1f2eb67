import { extractWholeText } from '../../../../test/support/extractDocument';

test.each(['\n', '\r\n', '\r'])('the line ending %j becomes LF', async (lineEnding) => {
  expect(await extractWholeText('a.txt', ['one', '', 'two'].join(lineEnding))).toBe('one\n\ntwo');
});

test('CSV keeps its delimiters and quotes', async () => {
  const csv = 'name;note\n"Doe; Jane";"said ""hi"""\n';

  expect(await extractWholeText('a.csv', csv)).toBe(csv);
});

test('color codes are left out', async () => {
  const log = '\x1b[1;31mERROR\x1b[0m disk full\x1b[K\n';

  expect(await extractWholeText('a.log', log)).toBe('ERROR disk full\n');
});

test('a color code that spans two slices is left out', async () => {
  const log = '\x1b[32mok\x1b[0m '.repeat(3000);

  expect(await extractWholeText('a.log', log)).toBe('ok '.repeat(3000));
});
