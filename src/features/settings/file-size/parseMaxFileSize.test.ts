import { parseMaxFileSize } from './parseMaxFileSize';

test.each([
  { text: '1', expected: 1 },
  { text: ' 075 ', expected: 75 },
  { text: '2000', expected: 2000 },
])('$text is $expected MB', ({ text, expected }) => {
  expect(parseMaxFileSize(text)).toBe(expected);
});

test.each(['', '0', '2001', '-5', '1.5', '1,5', '1e3', '0x10'])('"%s" is invalid', (text) => {
  expect(parseMaxFileSize(text)).toBeNull();
});
