import type { Slide } from './content';
import { buildOdfPackage, buildOdfParagraph } from './odfPackage';
import { joinXml } from './xml';

export function buildOdp(slides: readonly Slide[]): Uint8Array {
  return buildOdfPackage('presentation', joinXml(slides, buildPage));
}

/** Without `presentationClass`, the frame is a plain text box. */
export function buildFrame(paragraphs: readonly string[], presentationClass?: string): string {
  const classAttribute =
    presentationClass === undefined ? '' : `presentation:class="${presentationClass}"`;
  const [top, height] = presentationClass === 'title' ? [1, 3] : [5, 12];
  return `<draw:frame ${classAttribute} svg:x="1cm" svg:y="${top}cm" svg:width="25cm" svg:height="${height}cm">
    <draw:text-box>${joinXml(paragraphs, buildOdfParagraph)}</draw:text-box>
  </draw:frame>`;
}

function buildPage({ title, paragraphs, notes }: Slide): string {
  return `<draw:page draw:master-page-name="Default">
    ${title === undefined ? '' : buildFrame([title], 'title')}
    ${paragraphs === undefined ? '' : buildFrame(paragraphs, 'outline')}
    ${notes === undefined ? '' : `<presentation:notes>${buildFrame([notes], 'notes')}</presentation:notes>`}
  </draw:page>`;
}
