import type { Archive } from '../archive/Archive';
import { getPartKey, resolvePartName } from '../archive/partNames';
import { parseLooseXml } from './parseLooseXml';

/** Ruby readings, and the lists of pages and figures in an NCX. */
const IGNORED_ELEMENTS = ['rp', 'rt', 'pagelist', 'navlist'];

/**
 * Returns the first title that the table of contents gives each part, by part key.
 * An entry is `<a href>` in a navigation document, and `<navLabel>` then `<content src>` in an NCX.
 */
export async function readChapterTitles(
  archive: Archive,
  tocPartName: string,
): Promise<Map<string, string>> {
  const titles = new Map<string, string>();
  let title = '';
  let linkTarget = '';
  let ignoredDepth = 0;

  function addTitle(reference: string): void {
    const partKey = getPartKey(resolvePartName(tocPartName, reference));
    titles.set(partKey, titles.get(partKey) ?? title);
  }

  await parseLooseXml(archive, tocPartName, {
    onOpen(name, attributes) {
      const isOtherList = name === 'nav' && !/\btoc\b/.test(attributes['epub:type'] ?? 'toc');
      if (ignoredDepth > 0 || isOtherList || IGNORED_ELEMENTS.includes(name)) {
        ignoredDepth += 1;
      } else if (name === 'a' || name === 'navlabel') {
        title = '';
        linkTarget = attributes.href ?? '';
      } else if (name === 'content') {
        addTitle(attributes.src ?? '');
      }
    },
    onText(text) {
      title += ignoredDepth === 0 ? text : '';
    },
    onClose(name) {
      if (ignoredDepth > 0) {
        ignoredDepth -= 1;
      } else if (name === 'a') {
        addTitle(linkTarget);
      }
    },
  });
  return titles;
}
