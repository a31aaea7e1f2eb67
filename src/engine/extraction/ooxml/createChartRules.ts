import type { TextBuffer } from '../createTextBuffer';
import { shareRule, SKIPPED_ELEMENT, type ElementRules } from '../xml/ElementRule';
import { createDrawingRules } from './createDrawingRules';
import { decodeEscapes } from './decodeEscapes';
import { formatNumber } from './formatNumber';

/** These values are drawn as bars, lines and points, not as text. */
const PLOTTED_VALUES = ['c:val', 'c:xVal', 'c:yVal', 'c:bubbleSize', 'c:errBars', 'cx:numDim'];

/** Reads a chart's titles, labels, series names and categories. */
export function createChartRules(buffer: TextBuffer): ElementRules {
  /** Every series repeats the categories, which the chart shows once. */
  const writtenLabels = new Set<string>();
  let formatCode: string | null = null;

  function appendLabel(value: string): void {
    const label = formatCode === null ? decodeEscapes(value) : formatNumber(value, formatCode);
    if (!writtenLabels.has(label)) {
      writtenLabels.add(label);
      buffer.appendText(label);
      buffer.endParagraph();
    }
  }

  return {
    ...createDrawingRules(buffer),
    ...shareRule(PLOTTED_VALUES, SKIPPED_ELEMENT),
    ...shareRule(['c:v', 'cx:v', 'cx:pt'], { onText: appendLabel }),
    'c:formatCode': {
      onText(text) {
        formatCode = text;
      },
    },
    ...shareRule(['c:numCache', 'c:numLit'], {
      onClose() {
        formatCode = null;
      },
    }),
  };
}
