import { normalizeName } from '../../../engine/analysis/fileNames';
import type { DocumentOutline, DocumentPage } from '../../../engine/storage/IndexReader';

interface PageOption extends DocumentPage {
  readonly hasText: boolean;
}

/** Lists the pages whose number starts with `filterText`, or whose label contains it. */
export function listPageOptions(
  { pages, textLength }: DocumentOutline,
  filterText: string,
): PageOption[] {
  const filter = normalizeName(filterText.trim());
  return pages
    .map((page, index) => ({
      ...page,
      hasText: page.startOffset < (pages[index + 1]?.startOffset ?? textLength),
    }))
    .filter(
      ({ pageNumber, label }) =>
        String(pageNumber).startsWith(filter) || normalizeName(label ?? '').includes(filter),
    );
}
