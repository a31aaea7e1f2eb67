import { findSuffixOffset } from './findSuffixOffset';

test.each([
  { name: 'Storage unit agreement 2025 signed copy.odt', expectedSuffix: 'signed copy.odt' },
  { name: 'quarterly_report_for_the_board_final.pdf', expectedSuffix: 'board_final.pdf' },
  { name: 'QuarterlyReportForTheBoardFinal.pdf', expectedSuffix: 'Final.pdf' },
  { name: `${'😀'.repeat(20)}.txt`, expectedSuffix: '😀😀.txt' },
])('the suffix of $name is $expectedSuffix', ({ name, expectedSuffix }) => {
  expect(findSuffixOffset(name)).toBe(name.length - expectedSuffix.length);
});

test('a short name is not split', () => {
  expect(findSuffixOffset('Alder Court lease.pdf')).toBeNull();
});

test('a name with right-to-left text is not split', () => {
  expect(findSuffixOffset('Lease of the apartment חוזה שכירות.pdf')).toBeNull();
});
