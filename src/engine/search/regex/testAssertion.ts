import { getPreviousOffset } from '../../analysis/characterClasses';
import { ASSERTION } from './compileProgram';
import { WORD_CHARACTERS } from './expandShorthands';

const WORD_CHARACTER = new RegExp(`[${WORD_CHARACTERS}]`, 'yu');

/** Whether one of `ASSERTION` holds at `offset`. To Grep, each line is a whole text. */
export function testAssertion(
  assertion: number,
  text: string,
  offset: number,
  isGrep: boolean,
): boolean {
  const isLineStart = offset === 0 || text[offset - 1] === '\n';
  const isLineEnd = offset === text.length || text[offset] === '\n';
  switch (assertion) {
    case ASSERTION.lineStart:
      return isLineStart;
    case ASSERTION.lineEnd:
      return isLineEnd;
    case ASSERTION.textStart:
      return isGrep ? isLineStart : offset === 0;
    case ASSERTION.textEnd:
      return isGrep ? isLineEnd : offset === text.length;
    default:
      return isWordBoundary(text, offset) === (assertion === ASSERTION.wordBoundary);
  }
}

function isWordBoundary(text: string, offset: number): boolean {
  const followsWord = offset > 0 && isWordCharacterAt(text, getPreviousOffset(text, offset));
  return followsWord !== isWordCharacterAt(text, offset);
}

function isWordCharacterAt(text: string, offset: number): boolean {
  WORD_CHARACTER.lastIndex = offset;
  return WORD_CHARACTER.test(text);
}
