import type { TextBuffer } from '../createTextBuffer';
import { parseBoolean, shareRule, SKIPPED_ELEMENT, type ElementRules } from '../xml/ElementRule';
import { createDrawingRules } from './createDrawingRules';
import { decodeEscapes } from './decodeEscapes';
import { formatNumber, normalizeFormatCode } from './formatNumber';

/** These values are drawn as bars, lines and points, not as text. */
const PLOTTED_VALUES = ['c:xVal', 'c:bubbleSize', 'c:errBars', 'cx:numDim'];
/** These are also text if their series has data labels. */
const LABELLED_VALUES = ['c:val', 'c:yVal'];

/** Reads a chart's titles, series names, categories and data labels. */
export function createChartRules(buffer: TextBuffer): ElementRules {
  /** Every series repeats the categories, which the chart shows once. */
  const writtenLabels = new Set<string>();
  let formatCode: string | null = null;
  let hasValueLabels = false;
  let valueLabelFormatCode: string | null = null;

  function appendLabel(value: string): void {
    const label =
      formatCode === null
        ? decodeEscapes(value)
        : formatNumber(value, normalizeFormatCode(formatCode));
    if (!writtenLabels.has(label)) {
      writtenLabels.add(label);
      buffer.appendText(label);
      buffer.endParagraph();
    }
  }

  return {
    ...createDrawingRules(buffer),
    ...shareRule(PLOTTED_VALUES, SKIPPED_ELEMENT),
    'c:ser': {
      onOpen() {
        hasValueLabels = false;
        valueLabelFormatCode = null;
      },
    },
    'c:showVal': {
      onOpen(getAttribute) {
        hasValueLabels ||= parseBoolean(getAttribute('val'), true);
      },
    },
    'c:numFmt': {
      isSkipped: (getAttribute) => parseBoolean(getAttribute('sourceLinked'), false),
      onOpen(getAttribute) {
        valueLabelFormatCode ??= getAttribute('formatCode') ?? null;
      },
    },
    ...shareRule(LABELLED_VALUES, {
      isSkipped: () => !hasValueLabels,
      onOpen() {
        formatCode = valueLabelFormatCode;
      },
    }),
    ...shareRule(['c:v', 'cx:v', 'cx:pt'], { onText: appendLabel }),
    'c:formatCode': {
      onText(text) {
        formatCode ??= text;
      },
    },
    ...shareRule(['c:numRef', 'c:numLit'], {
      onClose() {
        formatCode = null;
      },
    }),
  };
}
