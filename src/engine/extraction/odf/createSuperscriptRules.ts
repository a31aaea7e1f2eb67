import type { TextBuffer } from '../createTextBuffer';
import type { ElementRules } from '../xml/ElementRule';

/** A text position starts with `super`, `sub`, or a percentage above the baseline. */
const RAISED_POSITION = /^(super|[1-9])/;

/** Reports the spans whose style is a superscript. The styles precede the text in the same part. */
export function createSuperscriptRules(buffer: TextBuffer): ElementRules {
  const superscriptStyleNames = new Set<string | undefined>();
  let styleName = '';
  return {
    'style:style': {
      onOpen(getAttribute) {
        styleName = getAttribute('style:name') ?? '';
      },
      onClose() {
        styleName = '';
      },
    },
    'style:text-properties': {
      onOpen(getAttribute) {
        if (RAISED_POSITION.test(getAttribute('style:text-position') ?? '')) {
          superscriptStyleNames.add(styleName);
        }
      },
    },
    'text:span': {
      onOpen(getAttribute) {
        // Most documents have no such style, and then no attribute needs parsing.
        if (superscriptStyleNames.size > 0) {
          buffer.setSuperscript(superscriptStyleNames.has(getAttribute('text:style-name')));
        }
      },
      onClose: () => buffer.setSuperscript(false),
    },
  };
}
