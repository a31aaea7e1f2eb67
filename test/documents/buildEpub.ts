import { buildZip, type Parts } from './buildZip';
import { escapeXml, joinXml, XML_DECLARATION } from './xml';

interface Chapter {
  readonly title: string;
  readonly paragraphs: readonly string[];
}

interface PackageXml {
  readonly manifestXml: string;
  readonly spineXml: string;
  readonly title?: string;
}

export function buildEpub(chapters: readonly Chapter[], title?: string): Uint8Array {
  const items = chapters.map((chapter, index) => ({ ...chapter, id: `chapter${index + 1}` }));
  const itemsXml = joinXml(
    items,
    ({ id }) => `<item id="${id}" href="${id}.xhtml" media-type="application/xhtml+xml"/>`,
  );
  const linksXml = joinXml(
    items,
    (item) => `<li><a href="${item.id}.xhtml">${escapeXml(item.title)}</a></li>`,
  );
  return buildEpubFromXml(
    {
      manifestXml: `<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>${itemsXml}`,
      spineXml: joinXml(items, ({ id }) => `<itemref idref="${id}"/>`),
      title,
    },
    {
      'EPUB/nav.xhtml': buildXhtml(`<nav epub:type="toc"><ol>${linksXml}</ol></nav>`),
      ...Object.fromEntries(items.map((item) => [`EPUB/${item.id}.xhtml`, buildChapter(item)])),
    },
  );
}

/** The package document is `EPUB/package.opf`. */
export function buildEpubFromXml(
  { manifestXml, spineXml, title = 'Untitled' }: PackageXml,
  parts: Parts,
): Uint8Array {
  return buildZip({
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `${XML_DECLARATION}
      <container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles>
        <rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/>
      </rootfiles></container>`,
    'EPUB/package.opf': `${XML_DECLARATION}
      <package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="id">
        <metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
          <dc:identifier id="id">${escapeXml(title)}</dc:identifier>
          <dc:title>${escapeXml(title)}</dc:title>
          <dc:language>en</dc:language>
          <meta property="dcterms:modified">2024-01-01T00:00:00Z</meta>
        </metadata>
        <manifest>${manifestXml}</manifest>
        <spine>${spineXml}</spine>
      </package>`,
    ...parts,
  });
}

export function buildXhtml(bodyXml: string): string {
  return `${XML_DECLARATION}<!DOCTYPE html>
    <html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
      <head><title>Untitled</title></head><body>${bodyXml}</body>
    </html>`;
}

function buildChapter({ title, paragraphs }: Chapter): string {
  const paragraphsXml = joinXml(paragraphs, (text) => `<p>${escapeXml(text)}</p>`);
  return buildXhtml(`<h1>${escapeXml(title)}</h1>${paragraphsXml}`);
}
