import type { PageKind } from '../../../engine/extraction/Format';
import type { DocumentOutline, DocumentPage } from '../../../engine/storage/IndexReader';
import { formatNumber, formatPageLabel, joinDetails } from '../../../ui/format';
import type { DocumentLocation } from '../scrolling/windowGeometry';

export function findPage(
  { pages }: DocumentOutline,
  pageNumber: number | null,
): DocumentPage | undefined {
  return pages.find((page) => page.pageNumber === pageNumber);
}

/** Front matter counts too, so "Chapter 8" would contradict the title "Chapter 2". */
function hasChapterTitle(pageKind: PageKind, page: DocumentPage): boolean {
  return pageKind === 'chapter' && page.label !== null;
}

/** "Sheet 3 · March", or `null` for a format without pages. */
export function formatPageTitle(
  outline: DocumentOutline,
  pageKind: PageKind | null,
  pageNumber: number | null,
): string | null {
  const page = findPage(outline, pageNumber);
  if (!pageKind || !page) {
    return null;
  }
  return hasChapterTitle(pageKind, page)
    ? page.label
    : joinDetails(formatPageLabel(pageKind, page.pageNumber), page.label);
}

/** "Sheet 3 of 4 · March", "Line 16 of 30", or for prose without pages "Full text · 42%". */
export function formatLocation(
  outline: DocumentOutline,
  pageKind: PageKind | null,
  { blockKind, offset, pageNumber, lineNumber }: DocumentLocation,
): string {
  const page = findPage(outline, pageNumber);
  if (pageKind && page) {
    const pageCount = outline.pages.length;
    const position = hasChapterTitle(pageKind, page)
      ? `${formatNumber(page.pageNumber)} of ${formatNumber(pageCount)}`
      : formatPageLabel(pageKind, page.pageNumber, pageCount);
    return joinDetails(position, page.label);
  }
  if (lineNumber !== null) {
    const unit = blockKind === 'grid' ? 'Row' : 'Line';
    return `${unit} ${formatNumber(lineNumber)} of ${formatNumber(outline.lineCount)}`;
  }
  const percent = Math.round((100 * offset) / outline.textLength);
  return joinDetails('Full text', outline.chunkCount > 1 && `${percent}%`);
}
