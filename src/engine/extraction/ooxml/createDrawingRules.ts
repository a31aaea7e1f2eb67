import type { TextBuffer } from '../createTextBuffer';
import { shareRule, type ElementRules } from '../xml/ElementRule';
import { decodeEscapes } from './decodeEscapes';

/** The parts of an equation that are typeset apart, such as a numerator or an exponent. */
const EQUATION_ARGUMENTS = ['m:oMath', 'm:e', 'm:num', 'm:den', 'm:sub', 'm:sup', 'm:deg', 'm:lim'];

/** The markup that all OOXML formats share: DrawingML text and tables, and equations. */
export function createDrawingRules(buffer: TextBuffer): ElementRules {
  return {
    ...createAlternateContentRules(),
    'a:t': { onText: (text) => buffer.appendText(decodeEscapes(text)) },
    'a:r': { onOpen: () => buffer.setSuperscript(false) },
    'a:rPr': {
      onOpen: (getAttribute) =>
        buffer.setSuperscript(parseFloat(getAttribute('baseline') ?? '0') > 0),
    },
    'a:br': { onOpen: buffer.endParagraph },
    'a:p': { onClose: buffer.endParagraph },
    'a:tc': { onClose: buffer.endCell },
    'a:tr': { onOpen: buffer.endLine, onClose: buffer.endLine },
    'm:t': { onText: buffer.appendText },
    ...shareRule(EQUATION_ARGUMENTS, { onOpen: buffer.endWord, onClose: buffer.endWord }),
  };
}

/**
 * Reads only the first branch of `mc:AlternateContent`, as a current Office does. The others
 * repeat its text, or hold a notice for older versions.
 */
function createAlternateContentRules(): ElementRules {
  let hasReadBranch = false;
  return {
    'mc:AlternateContent': {
      onOpen() {
        hasReadBranch = false;
      },
    },
    ...shareRule(['mc:Choice', 'mc:Fallback'], {
      isSkipped: () => hasReadBranch,
      onClose() {
        hasReadBranch = true;
      },
    }),
  };
}
