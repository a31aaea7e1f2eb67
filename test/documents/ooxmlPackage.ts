/** Builds an OOXML package from a tree of parts, with its content types and relationships. */

import { buildZip } from './buildZip';
import { declareNamespaces, escapeXml, joinXml, XML_DECLARATION } from './xml';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS_URI = `${SCHEMAS}/officeDocument/2006/relationships`;

const NAMESPACES = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" ${declareNamespaces({
  a: `${SCHEMAS}/drawingml/2006/main`,
  c: `${SCHEMAS}/drawingml/2006/chart`,
  dgm: `${SCHEMAS}/drawingml/2006/diagram`,
  m: `${SCHEMAS}/officeDocument/2006/math`,
  mc: `${SCHEMAS}/markup-compatibility/2006`,
  p: `${SCHEMAS}/presentationml/2006/main`,
  r: RELATIONSHIPS_URI,
  v: 'urn:schemas-microsoft-com:vml',
  w: `${SCHEMAS}/wordprocessingml/2006/main`,
  wp: `${SCHEMAS}/drawingml/2006/wordprocessingDrawing`,
  xdr: `${SCHEMAS}/drawingml/2006/spreadsheetDrawing`,
})}`;

export interface OoxmlPart {
  readonly name: string;
  /** The last segment of the type of the relationship that leads to this part. */
  readonly relationshipType: string;
  readonly content: string | Uint8Array;
  /** For example `wordprocessingml.header`. Without it, the part is generic XML. */
  readonly contentType?: string;
  /** Their relationship IDs are `rId1`, `rId2` and so on. */
  readonly relatedParts?: readonly OoxmlPart[];
}

/** Returns an XML document whose root declares the usual prefixes. SpreadsheetML has none. */
export function buildPartXml(rootName: string, childrenXml: string, attributes = ''): string {
  return `${XML_DECLARATION}<${rootName} ${NAMESPACES} ${attributes}>${childrenXml}</${rootName}>`;
}

export function buildDrawingParagraph(text: string): string {
  return `<a:p><a:r><a:t>${escapeXml(text)}</a:t></a:r></a:p>`;
}

/** A part that occurs more than once in the tree is written as it occurs first. */
export function buildOoxmlPackage(mainPart: OoxmlPart): Uint8Array {
  const parts: Record<string, string | Uint8Array> = {};
  let overridesXml = '';

  function addRelatedParts(sourceName: string, relatedParts: readonly OoxmlPart[] = []): void {
    if (relatedParts.length > 0) {
      parts[sourceName.replace(/[^/]*$/, '_rels/$&.rels')] = buildRelationships(relatedParts);
    }
    for (const part of relatedParts) {
      if (!(part.name in parts)) {
        parts[part.name] = part.content;
        overridesXml += buildContentTypeOverride(part);
        addRelatedParts(part.name, part.relatedParts);
      }
    }
  }

  addRelatedParts('', [mainPart]);
  return buildZip({
    '[Content_Types].xml': `${XML_DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>${overridesXml}</Types>`,
    ...parts,
  });
}

function buildContentTypeOverride({ name, contentType }: OoxmlPart): string {
  return contentType === undefined
    ? ''
    : `<Override PartName="/${name}" ContentType="application/vnd.openxmlformats-officedocument.${contentType}+xml"/>`;
}

function buildRelationships(targets: readonly OoxmlPart[]): string {
  const relationshipsXml = joinXml(
    targets,
    ({ name, relationshipType }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_URI}/${relationshipType}" Target="/${name}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationshipsXml}</Relationships>`;
}
