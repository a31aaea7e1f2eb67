import { buildOoxmlPackage, buildPartXml, type OoxmlPart } from './ooxmlPackage';
import { escapeXml, joinXml } from './xml';

export function buildDocx(paragraphs: readonly string[]): Uint8Array {
  return buildDocxFromXml(joinXml(paragraphs, buildWordParagraph));
}

export function buildDocxFromXml(bodyXml: string, relatedParts?: readonly OoxmlPart[]): Uint8Array {
  return buildOoxmlPackage({
    name: 'word/document.xml',
    relationshipType: 'officeDocument',
    contentType: 'wordprocessingml.document.main',
    content: buildPartXml('w:document', `<w:body>${bodyXml}</w:body>`),
    relatedParts,
  });
}

export function buildWordParagraph(text: string): string {
  return `<w:p>${buildWordRun(text)}</w:p>`;
}

export function buildWordRun(text: string): string {
  return `<w:r><w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`;
}
