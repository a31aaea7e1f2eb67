import { fileURLToPath } from 'node:url';

import { toFileUri } from './toFileUri';

test.each([
  'a#b.txt',
  '100%.txt',
  'a%20b.txt',
  '%2e%2e',
  'why?.txt',
  '[draft] (1).txt',
  'a\\b.txt',
  '📄.txt',
  're\u0301sume\u0301.txt',
  'trailing space ',
])('URL parsing preserves the name %j', (name) => {
  const path = `/storage/emulated/0/${name}`;

  expect(fileURLToPath(toFileUri(path))).toBe(path);
});

test('the characters that java.net.URI rejects are encoded', () => {
  expect(toFileUri('/storage/[a]|{b}^')).toBe('file:///storage/%5Ba%5D%7C%7Bb%7D%5E');
});
