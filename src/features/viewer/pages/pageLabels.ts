import type { PageKind } from '../../../engine/extraction/Format';
import type { DocumentOutline, DocumentPage } from '../../../engine/storage/IndexReader';
import { formatNumber, formatPageLabel, formatPageTitle, joinDetails } from '../../../ui/format';
import type { DocumentBlock, ProseRow } from '../layout/DocumentBlock';
import type { DocumentLocation } from '../scrolling/windowGeometry';

export function findPage(
  { pages }: DocumentOutline,
  pageNumber: number | null,
): DocumentPage | undefined {
  return pages.find((page) => page.pageNumber === pageNumber);
}

/** "Sheet 3 · March", or `null` for a format without pages. */
export function findPageTitle(
  outline: DocumentOutline,
  pageKind: PageKind | null,
  pageNumber: number | null,
): string | null {
  const page = findPage(outline, pageNumber);
  return pageKind && page ? formatPageTitle(pageKind, page.pageNumber, page.label) : null;
}

/** Returns the first row of a page if it is the page's title. */
export function findTitleRow(outline: DocumentOutline, block: DocumentBlock): ProseRow | null {
  const firstRow = block.kind === 'prose' && block.isPageStart ? block.rows[0] : undefined;
  return firstRow && firstRow.text === findPage(outline, block.pageNumber)?.label ? firstRow : null;
}

/** "Slide 3 of 9". Front matter counts too, so a titled chapter is "8 of 144" and not "Chapter 8". */
export function formatPagePosition(
  { pages }: DocumentOutline,
  pageKind: PageKind,
  { pageNumber, label }: DocumentPage,
): string {
  return pageKind === 'chapter' && label !== null
    ? `${formatNumber(pageNumber)} of ${formatNumber(pages.length)}`
    : formatPageLabel(pageKind, pageNumber, pages.length);
}

/** "Sheet 3 of 4 · March", "Line 16 of 30", or for prose without pages "Full text · 42%". */
export function formatLocation(
  outline: DocumentOutline,
  pageKind: PageKind | null,
  { blockKind, offset, pageNumber, lineNumber }: DocumentLocation,
): string {
  const page = findPage(outline, pageNumber);
  if (pageKind && page) {
    return joinDetails(formatPagePosition(outline, pageKind, page), page.label);
  }
  if (lineNumber !== null) {
    const unit = blockKind === 'grid' ? 'Row' : 'Line';
    return `${unit} ${formatNumber(lineNumber)} of ${formatNumber(outline.lineCount)}`;
  }
  const percent = Math.round((100 * offset) / outline.textLength);
  return joinDetails('Full text', outline.chunkCount > 1 && `${percent}%`);
}
