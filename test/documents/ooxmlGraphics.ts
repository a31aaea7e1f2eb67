/** The chart and SmartArt parts that docx, xlsx and pptx share. */

import { buildDrawingParagraph, buildPartXml, type OoxmlPart } from './ooxmlPackage';

export function buildChartPart(title: string, seriesXml = ''): OoxmlPart {
  return {
    name: 'charts/chart1.xml',
    relationshipType: 'chart',
    content: buildPartXml(
      'c:chartSpace',
      `<c:chart>
        <c:title><c:tx><c:rich>${buildDrawingParagraph(title)}</c:rich></c:tx></c:title>
        <c:plotArea><c:barChart>${seriesXml}</c:barChart></c:plotArea>
      </c:chart>`,
    ),
  };
}

/** Office saves SmartArt twice: as a data model, and as the shapes that it drew from the model. */
export function buildSmartArtParts(text: string): OoxmlPart[] {
  const content = buildPartXml(
    'dgm:dataModel',
    `<dgm:pt><dgm:t>${buildDrawingParagraph(text)}</dgm:t></dgm:pt>`,
  );
  return [
    { name: 'diagrams/data1.xml', relationshipType: 'diagramData', content },
    { name: 'diagrams/drawing1.xml', relationshipType: 'diagramDrawing', content },
  ];
}
