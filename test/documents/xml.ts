export { escapeUTF8 as escapeXml } from 'entities';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

export function joinXml<Item>(
  items: readonly Item[],
  buildXml: (item: Item, index: number) => string,
): string {
  return items.map(buildXml).join('');
}

export function declareNamespaces(urisByPrefix: Readonly<Record<string, string>>): string {
  return Object.entries(urisByPrefix)
    .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
    .join(' ');
}
