import { createNumberedName, getConflictKey } from './fileNames';

test.each([
  { name: 'a.pdf', expectedName: 'a (2).pdf' },
  { name: 'README', expectedName: 'README (2)' },
  { name: '.profile', expectedName: '.profile (2)' },
  { name: 'v1.2.final.docx', expectedName: 'v1.2.final (2).docx' },
  { name: 'backup.tar.gz', expectedName: 'backup (2).tar.gz' },
  { name: 'Dr. Smith letter', expectedName: 'Dr. Smith letter (2)' },
])('the second copy of $name is $expectedName', ({ name, expectedName }) => {
  expect(createNumberedName(name, 2)).toBe(expectedName);
});

test('a numbered name is truncated to 255 bytes between code points', () => {
  expect(createNumberedName(`abc${'😀'.repeat(62)}.txt`, 10)).toBe(
    `abc${'😀'.repeat(60)} (10).txt`,
  );
});

test.each([
  { left: 'Report.PDF', right: 'report.pdf' },
  { left: 'CAF\u00c9', right: 'cafe\u0301' },
  { left: 'STRAẞE', right: 'strasse' },
  { left: 'ΟΔΟΣ', right: 'οδοσ' },
  { left: '\ud55c', right: '\u1112\u1161\u11ab' },
])('$left conflicts with $right', ({ left, right }) => {
  expect(getConflictKey(left)).toBe(getConflictKey(right));
});

test('names that differ in an accent do not conflict', () => {
  expect(getConflictKey('résumé.pdf')).not.toBe(getConflictKey('resume.pdf'));
});
