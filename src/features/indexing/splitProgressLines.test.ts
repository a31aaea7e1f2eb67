import { splitProgressLines } from './splitProgressLines';

function getCompletedText(percent: number): string {
  const prefixes = splitProgressLines(percent).map((line) =>
    line.text.slice(0, line.completedLength),
  );
  return prefixes.join(' ').trim();
}

test.each([
  { percent: 0, expected: /^$/ },
  { percent: 4, expected: /^Every$/ },
  { percent: 27, expected: /^Every lease, letter and list, every$/ },
  { percent: 99, expected: /^Every .* a moment$/ },
  { percent: 100, expected: /^Every .* a moment away\.$/ },
])('at $percent% the completed text matches $expected', ({ percent, expected }) => {
  expect(getCompletedText(percent)).toMatch(expected);
});
