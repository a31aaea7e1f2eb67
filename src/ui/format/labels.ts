import type { PageKind } from '../../engine/extraction/Format';
import type { FileType } from '../../engine/fileTypes';
import { getExtension } from '../../engine/paths';
import type { QuerySyntax } from '../../engine/query/SearchQuery';
import type { ResultMode } from '../../engine/search/ResultView';
import { formatNumber } from './numbers';

export const DETAIL_SEPARATOR = ' · ';

export const FILE_TYPE_LABELS: Record<FileType, string> = {
  pdf: 'PDF',
  word: 'Word',
  excel: 'Excel',
  powerpoint: 'PowerPoint',
  epub: 'EPUB',
  odt: 'ODT',
  html: 'HTML',
  text: 'Text',
  code: 'Code',
  other: 'Other',
};

export const SYNTAX_LABELS: Record<QuerySyntax, string> = {
  simple: 'Simple',
  logical: 'Logical',
  phrase: 'Phrase',
  proximity: 'Proximity',
  regex: 'Regex',
  grep: 'Grep',
};

export const RESULT_MODE_LABELS: Record<ResultMode, string> = { brief: 'Brief', full: 'Full' };

export const RESULT_MODE_OPTIONS = [
  { value: 'brief', label: RESULT_MODE_LABELS.brief },
  { value: 'full', label: RESULT_MODE_LABELS.full },
] as const;

const PAGE_KIND_LABELS: Record<PageKind, string> = {
  page: 'Page',
  slide: 'Slide',
  sheet: 'Sheet',
  chapter: 'Chapter',
};

const MAX_BADGE_LABEL_LENGTH = 4;
const BADGE_LABELS_BY_EXTENSION = new Map([
  ['docx', 'DOC'],
  ['xlsx', 'XLS'],
  ['pptx', 'PPT'],
  ['xhtml', 'HTML'],
  ['markdown', 'MD'],
]);

/** "412 KB · Jan 4". Omits the details that are absent. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

/** "Page 3", or "Sheet 3 of 4" with `pageCount`. */
export function formatPageLabel(
  pageKind: PageKind,
  pageNumber: number,
  pageCount?: number,
): string {
  const label = `${PAGE_KIND_LABELS[pageKind]} ${formatNumber(pageNumber)}`;
  return pageCount === undefined ? label : `${label} of ${formatNumber(pageCount)}`;
}

/** "Sheet 3 · March". A chapter's title stands alone, because its position is not its number. */
export function formatPageTitle(
  pageKind: PageKind,
  pageNumber: number,
  label: string | null,
): string {
  return pageKind === 'chapter' && label !== null
    ? label
    : joinDetails(formatPageLabel(pageKind, pageNumber), label);
}

/** The extension in capitals, or "FILE" if there is none that fits a badge. */
export function formatBadgeLabel(fileName: string): string {
  const extension = getExtension(fileName);
  const label = BADGE_LABELS_BY_EXTENSION.get(extension) ?? extension.toUpperCase();
  return label === '' || label.length > MAX_BADGE_LABEL_LENGTH ? 'FILE' : label;
}
