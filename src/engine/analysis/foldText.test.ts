import { getClassAt } from './characterClasses';
import { extendsCluster, foldCluster } from './foldCluster';
import { foldCase, foldText, STABLE_UNSPACED_RANGES, STABLE_WORD_RANGES } from './foldText';

const CHARACTERS = Array.from({ length: 0x20000 }, (_character, codePoint) =>
  String.fromCodePoint(codePoint),
);

function listCharacters(pattern: RegExp): string[] {
  return CHARACTERS.filter((character) => pattern.test(character));
}

function foldFully(text: string): string {
  return foldCase(foldText(text).text);
}

test.each([
  { ranges: STABLE_WORD_RANGES, expectedClass: 'word' },
  { ranges: STABLE_UNSPACED_RANGES, expectedClass: 'unspaced' },
])(
  'the $expectedClass characters that the fast paths skip need no work',
  ({ ranges, expectedClass }) => {
    const unstableCharacters = listCharacters(new RegExp(`[${ranges}]`)).filter(
      (character) =>
        foldCluster(character) !== character ||
        extendsCluster(character) ||
        getClassAt(character, 0) !== expectedClass,
    );

    expect(unstableCharacters).toEqual([]);
  },
);

test('every character of the Basic Multilingual Plane folds like its canonical decomposition', () => {
  const differingCharacters = CHARACTERS.slice(0, 0x10000).filter((character) => {
    const decomposedText = character.normalize('NFD');
    return (
      decomposedText !== character && foldText(decomposedText).text !== foldText(character).text
    );
  });

  expect(differingCharacters).toEqual([]);
});

test('every capital letter folds like its lowercase form', () => {
  const differingCharacters = listCharacters(/[\p{Lu}\p{Lt}]/u).filter(
    (character) => foldFully(character) !== foldFully(character.toLowerCase()),
  );

  expect(differingCharacters).toEqual([]);
});

test('lowercasing keeps the offsets of any folded text', () => {
  const { text } = foldText(listCharacters(/\p{Cased}/u).join(' '));

  expect(foldCase(text)).toHaveLength(text.length);
});
