/**
 * Lays out the text of a marked-up document as lines.
 *
 * A separator is written only between two pieces of text, so empty paragraphs and cells leave
 * nothing behind, and the end of a table cell replaces the end of its last paragraph.
 */

import { collapseWhitespace } from './collapseWhitespace';
import { checkCharacterCount } from './limits';

/** Longer collapsible text is written out without waiting for the end of its paragraph. */
const MAX_COLLAPSIBLE_LENGTH = 16_384;

/** A superscript after three letters is a footnote marker. After fewer, as in `km2`, it is not. */
const WORD_ENDING_LENGTH = 3;
const WORD_ENDING = new RegExp(`\\p{L}{${WORD_ENDING_LENGTH}}`, 'u');

export interface TextBuffer {
  readonly appendText: (text: string) => void;
  /** Appends text in which a run of whitespace is displayed as one space, as in HTML. */
  readonly appendCollapsibleText: (text: string) => void;
  /** Applies to the text that is appended next. A footnote marker is separated from its word. */
  readonly setSuperscript: (isSuperscript: boolean) => void;
  readonly endWord: () => void;
  readonly endParagraph: () => void;
  readonly endCell: () => void;
  /** Unlike the end of a paragraph, this line end is final. */
  readonly endLine: () => void;
  /**
   * An aside is a note or a text box that is anchored inside a paragraph. Its text is moved behind
   * that paragraph, where it does not interrupt a word or a phrase.
   */
  readonly beginAside: () => void;
  readonly endAside: () => void;
  /** Removes and returns the text that is laid out so far. */
  readonly takeText: () => string;
}

/** The main text or one aside. */
interface TextFlow {
  text: string;
  pendingSeparator: '' | ' ' | '\t' | '\n';
  pendingAsides: string;
  isLineEmpty: boolean;
  /** The end of the current line. Empty after a superscript. */
  baselineText: string;
}

function createFlow(): TextFlow {
  return { text: '', pendingSeparator: '', pendingAsides: '', isLineEmpty: true, baselineText: '' };
}

export function createTextBuffer(): TextBuffer {
  const mainFlow = createFlow();
  const outerFlows: TextFlow[] = [];
  let flow = mainFlow;
  let collapsibleText = '';
  let isSuperscript = false;

  function writeText(text: string): void {
    if (text === '') {
      return;
    }
    const lineEnding = flow.baselineText.slice(-WORD_ENDING_LENGTH);
    if (isSuperscript && WORD_ENDING.test(lineEnding)) {
      requestSpace();
    }
    const separatedText = flow.pendingSeparator + text;
    flow.text += separatedText;
    flow.baselineText = isSuperscript ? '' : lineEnding + separatedText.slice(-WORD_ENDING_LENGTH);
    flow.pendingSeparator = '';
    flow.isLineEmpty = false;
  }

  function requestSpace(): void {
    if (!flow.isLineEmpty && flow.pendingSeparator === '') {
      flow.pendingSeparator = ' ';
    }
  }

  function flushCollapsibleText(): void {
    if (collapsibleText === '') {
      return;
    }
    const untrimmedText = collapsibleText;
    const text = untrimmedText.trim();
    collapsibleText = '';
    if (text === '' || !untrimmedText.startsWith(text.charAt(0))) {
      requestSpace();
    }
    if (text !== '') {
      writeText(collapseWhitespace(text));
      if (!untrimmedText.endsWith(text.slice(-1))) {
        requestSpace();
      }
    }
  }

  function endLine(): void {
    flushCollapsibleText();
    flow.text += (flow.isLineEmpty ? '' : '\n') + flow.pendingAsides;
    flow.pendingSeparator = '';
    flow.pendingAsides = '';
    flow.isLineEmpty = true;
    flow.baselineText = '';
  }

  function endBlock(separator: '\t' | '\n'): void {
    flushCollapsibleText();
    if (flow.pendingAsides !== '') {
      endLine();
    } else if (!flow.isLineEmpty && flow.pendingSeparator !== '\t') {
      flow.pendingSeparator = separator;
    }
  }

  return {
    appendText(text) {
      flushCollapsibleText();
      writeText(text);
      checkCharacterCount(flow.text.length);
    },
    appendCollapsibleText(text) {
      collapsibleText += text;
      checkCharacterCount(flow.text.length + collapsibleText.length);
    },
    setSuperscript(isNextSuperscript) {
      if (isNextSuperscript !== isSuperscript) {
        flushCollapsibleText();
        isSuperscript = isNextSuperscript;
      }
    },
    endWord() {
      flushCollapsibleText();
      requestSpace();
    },
    endParagraph: () => endBlock('\n'),
    endCell: () => endBlock('\t'),
    endLine,
    beginAside() {
      flushCollapsibleText();
      outerFlows.push(flow);
      flow = createFlow();
    },
    endAside() {
      endLine();
      const asideText = flow.text;
      flow = outerFlows.pop() ?? mainFlow;
      flow.pendingAsides += asideText;
      checkCharacterCount(flow.pendingAsides.length);
    },
    takeText() {
      if (collapsibleText.length > MAX_COLLAPSIBLE_LENGTH) {
        flushCollapsibleText();
      }
      const { text } = mainFlow;
      mainFlow.text = '';
      return text;
    },
  };
}

/** Ends the current line, then removes and returns all text. */
export function takeLines(buffer: TextBuffer): string {
  buffer.endLine();
  return buffer.takeText();
}
