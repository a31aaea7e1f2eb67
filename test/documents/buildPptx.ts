import type { Slide } from './content';
import {
  buildDrawingParagraph,
  buildOoxmlPackage,
  buildPartXml,
  type OoxmlPart,
} from './ooxmlPackage';
import { joinXml } from './xml';

/** Slide IDs start here (ECMA-376 Part 1, `ST_SlideId`). */
const FIRST_SLIDE_ID = 256;

interface SlideXml {
  readonly shapesXml: string;
  /** Attributes of `<p:sld>`. */
  readonly attributes?: string;
  readonly partName?: string;
  readonly relatedParts?: readonly OoxmlPart[];
}

export function buildPptx(slides: readonly Slide[]): Uint8Array {
  return buildPptxFromXml(
    slides.map(({ title, paragraphs, notes }, index) => ({
      shapesXml:
        (title === undefined ? '' : buildShape([title], 'title')) +
        (paragraphs === undefined ? '' : buildShape(paragraphs, 'body')),
      relatedParts: notes === undefined ? [] : [buildNotesPart(notes, index)],
    })),
  );
}

export function buildPptxFromXml(slides: readonly SlideXml[]): Uint8Array {
  const slideIdsXml = joinXml(
    slides,
    (_, index) => `<p:sldId id="${FIRST_SLIDE_ID + index}" r:id="rId${index + 1}"/>`,
  );
  return buildOoxmlPackage({
    name: 'ppt/presentation.xml',
    relationshipType: 'officeDocument',
    contentType: 'presentationml.presentation.main',
    content: buildPartXml(
      'p:presentation',
      `<p:sldIdLst>${slideIdsXml}</p:sldIdLst>
      <p:sldSz cx="9144000" cy="6858000"/><p:notesSz cx="6858000" cy="9144000"/>`,
    ),
    relatedParts: slides.map(({ shapesXml, attributes, partName, relatedParts }, index) => ({
      name: partName ?? `ppt/slides/slide${index + 1}.xml`,
      relationshipType: 'slide',
      contentType: 'presentationml.slide',
      content: buildPartXml('p:sld', buildShapeTree(shapesXml), attributes),
      relatedParts,
    })),
  });
}

/** Without `placeholderType`, the shape is a plain text box. */
export function buildShape(paragraphs: readonly string[], placeholderType?: string): string {
  const placeholderXml = placeholderType === undefined ? '' : `<p:ph type="${placeholderType}"/>`;
  const [id, top, height] =
    placeholderType === 'title' ? [2, 300_000, 1_100_000] : [3, 1_600_000, 4_500_000];
  return `<p:sp>
    <p:nvSpPr><p:cNvPr id="${id}" name="Shape"/><p:cNvSpPr/><p:nvPr>${placeholderXml}</p:nvPr></p:nvSpPr>
    <p:spPr><a:xfrm><a:off x="450000" y="${top}"/><a:ext cx="8200000" cy="${height}"/></a:xfrm></p:spPr>
    <p:txBody><a:bodyPr/>${joinXml(paragraphs, buildDrawingParagraph)}</p:txBody>
  </p:sp>`;
}

export function buildShapeTree(shapesXml: string): string {
  return `<p:cSld><p:spTree>
    <p:nvGrpSpPr><p:cNvPr id="1" name=""/><p:cNvGrpSpPr/><p:nvPr/></p:nvGrpSpPr><p:grpSpPr/>
    ${shapesXml}
  </p:spTree></p:cSld>`;
}

function buildNotesPart(notes: string, slideIndex: number): OoxmlPart {
  return {
    name: `ppt/notesSlides/notesSlide${slideIndex + 1}.xml`,
    relationshipType: 'notesSlide',
    contentType: 'presentationml.notesSlide',
    content: buildPartXml('p:notes', buildShapeTree(buildShape([notes], 'body'))),
  };
}
