/** Widths in dp, computed from the text so that they are known before a block is mounted. */

import { spacing, typography } from '../../../ui';
import type { BlockOfKind, DocumentBlock } from '../layout/DocumentBlock';
import { positionColumns, type HorizontalBounds } from '../layout/gridColumns';
import { countColumns } from '../layout/textSpans';
import type { DocumentView } from './contexts';

/** Every glyph of JetBrains Mono advances by 0.6 em. */
const CODE_COLUMN_WIDTH = typography.code.fontSize * 0.6;
/** Android rounds a font size up to whole pixels, and scales small text by more than `fontScale`. */
const MAX_FONT_SIZE_ERROR_FACTOR = 1.06;
const TAB_SPACES = '    ';
const MIN_GUTTER_DIGIT_COUNT = 2;

export function expandTabs(text: string): string {
  return text.replaceAll('\t', TAB_SPACES);
}

export function getCodeWidth(text: string, { fontScale }: DocumentView): number {
  return countColumns(expandTabs(text)) * CODE_COLUMN_WIDTH * fontScale;
}

/** The width of the column of line numbers or row numbers. */
export function getGutterWidth({ outline, fontScale }: DocumentView): number {
  const digitCount = Math.max(String(outline.lineCount).length, MIN_GUTTER_DIGIT_COUNT);
  return Math.ceil(digitCount * CODE_COLUMN_WIDTH * fontScale) + spacing.xxl;
}

/** The bounds start after the gutter. */
export function getColumnBounds(
  block: BlockOfKind<'grid'>,
  view: DocumentView,
): HorizontalBounds[] {
  return positionColumns(
    block,
    Math.floor(view.viewportWidth) - getGutterWidth(view),
    view.fontScale,
  );
}

export function getBlockWidth(block: DocumentBlock, view: DocumentView): number {
  switch (block.kind) {
    case 'prose':
    case 'notes':
      return view.viewportWidth;
    case 'code': {
      const textWidth = Math.max(...block.rows.map((row) => getCodeWidth(row.text, view)));
      return getGutterWidth(view) + Math.ceil(textWidth * MAX_FONT_SIZE_ERROR_FACTOR) + spacing.lg;
    }
    case 'grid': {
      const { left = 0, width = 0 } = getColumnBounds(block, view).at(-1) ?? {};
      return getGutterWidth(view) + left + width;
    }
  }
}
