import { buildZip, type Parts } from './buildZip';
import { declareNamespaces, escapeXml, XML_DECLARATION } from './xml';

const URN = 'urn:oasis:names:tc:opendocument:xmlns';

const NAMESPACES = declareNamespaces({
  ...Object.fromEntries(
    ['chart', 'form', 'manifest', 'office', 'presentation', 'style', 'table', 'text'].map(
      (prefix) => [prefix, `${URN}:${prefix}:1.0`],
    ),
  ),
  dc: 'http://purl.org/dc/elements/1.1/',
  draw: `${URN}:drawing:1.0`,
  svg: `${URN}:svg-compatible:1.0`,
  xlink: 'http://www.w3.org/1999/xlink',
});

type BodyKind = 'text' | 'spreadsheet' | 'presentation';

/** `bodyXml` holds the children of `office:text` or its like. `otherParts` can replace any part. */
export function buildOdfPackage(
  kind: BodyKind,
  bodyXml: string,
  otherParts: Parts = {},
): Uint8Array {
  const mediaType = `application/vnd.oasis.opendocument.${kind}`;
  return buildZip({
    mimetype: mediaType,
    'META-INF/manifest.xml': buildOdfXml(
      'manifest:manifest',
      `<manifest:file-entry manifest:full-path="/" manifest:media-type="${mediaType}"/>
      <manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/>`,
    ),
    'content.xml': buildOdfXml(
      'office:document-content',
      `<office:body><office:${kind}>${bodyXml}</office:${kind}></office:body>`,
    ),
    ...otherParts,
  });
}

/** Returns an XML document whose root declares the usual prefixes. */
export function buildOdfXml(rootName: string, childrenXml: string): string {
  const version = `${rootName.replace(/:.*/, '')}:version="1.3"`;
  return `${XML_DECLARATION}<${rootName} ${NAMESPACES} ${version}>${childrenXml}</${rootName}>`;
}

export function buildOdfParagraph(text: string): string {
  return `<text:p>${escapeXml(text)}</text:p>`;
}
