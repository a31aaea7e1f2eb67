import type { Archive } from '../archive/Archive';
import { resolvePartName } from '../archive/partNames';
import { ExtractionError } from '../ExtractionError';
import { parseLooseXml } from './parseLooseXml';

const MARKUP_MEDIA_TYPE = /html|svg|dtbook|oeb1-document/;
const NCX_MEDIA_TYPE = 'application/x-dtbncx+xml';

interface ManifestItem {
  readonly partName: string;
  readonly mediaType: string;
  readonly fallbackId: string | undefined;
  readonly isNavigationDocument: boolean;
}

interface PackageDocument {
  /** In spine order. */
  readonly chapterPartNames: readonly string[];
  /** The navigation document of EPUB 3, or else the NCX of EPUB 2. */
  readonly tocPartName: string | undefined;
}

export async function readPackageDocument(archive: Archive): Promise<PackageDocument> {
  const packagePartName = await findPackagePartName(archive);
  const itemsById = new Map<string, ManifestItem>();
  const spineIds: string[] = [];
  await parseLooseXml(archive, packagePartName, {
    onOpen(name, attributes) {
      if (name === 'item') {
        itemsById.set(attributes.id ?? '', {
          partName: resolvePartName(packagePartName, attributes.href ?? ''),
          mediaType: attributes['media-type'] ?? 'text/html',
          fallbackId: attributes.fallback,
          isNavigationDocument: /\bnav\b/.test(attributes.properties ?? ''),
        });
      } else if (name === 'itemref') {
        spineIds.push(attributes.idref ?? '');
      }
    },
  });

  const items = [...itemsById.values()];
  if (spineIds.length === 0 || !items.some((item) => archive.hasPart(item.partName))) {
    throw new ExtractionError('corrupt', `no content in packagePartName=${packagePartName}`);
  }
  const tocItem =
    items.find((item) => item.isNavigationDocument) ??
    items.find((item) => item.mediaType === NCX_MEDIA_TYPE);
  return {
    chapterPartNames: spineIds.flatMap((id) => findMarkupItem(itemsById, id)?.partName ?? []),
    tocPartName: tocItem?.partName,
  };
}

/** The first root file is the default rendition. */
async function findPackagePartName(archive: Archive): Promise<string> {
  const partNames: string[] = [];
  await parseLooseXml(archive, 'META-INF/container.xml', {
    onOpen(name, attributes) {
      if (name === 'rootfile') {
        partNames.push(attributes['full-path'] ?? '');
      }
    },
  });
  return partNames[0] ?? '';
}

/** A spine item such as a picture names a fallback item, which can name another. */
function findMarkupItem(
  itemsById: ReadonlyMap<string | undefined, ManifestItem>,
  id: string,
): ManifestItem | undefined {
  const visitedItems = new Set<ManifestItem>();
  let item = itemsById.get(id);
  while (item && !visitedItems.has(item)) {
    if (MARKUP_MEDIA_TYPE.test(item.mediaType)) {
      return item;
    }
    visitedItems.add(item);
    item = itemsById.get(item.fallbackId);
  }
  return undefined;
}
