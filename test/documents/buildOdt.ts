import { buildOdfPackage, buildOdfParagraph } from './odfPackage';
import { joinXml } from './xml';

export function buildOdt(paragraphs: readonly string[]): Uint8Array {
  return buildOdfPackage('text', joinXml(paragraphs, buildOdfParagraph));
}
