import {
  buildPptx,
  buildPptxFromXml,
  buildShape,
  buildShapeTree,
} from '../../../../test/documents/buildPptx';
import { buildChartPart, buildSmartArtParts } from '../../../../test/documents/ooxmlGraphics';
import {
  buildDrawingParagraph,
  buildPartXml,
  type OoxmlPart,
} from '../../../../test/documents/ooxmlPackage';
import { extractPages, extractWholeText } from '../../../../test/support/extractDocument';

function extractSlide(shapesXml: string, relatedParts: readonly OoxmlPart[] = [], attributes = '') {
  return extractWholeText('a.pptx', buildPptxFromXml([{ shapesXml, relatedParts, attributes }]));
}

function buildLayoutPart(layoutShapesXml: string, masterShapesXml: string): OoxmlPart {
  return {
    name: 'ppt/slideLayouts/slideLayout1.xml',
    relationshipType: 'slideLayout',
    content: buildPartXml('p:sldLayout', buildShapeTree(layoutShapesXml)),
    relatedParts: [
      {
        name: 'ppt/slideMasters/slideMaster1.xml',
        relationshipType: 'slideMaster',
        content: buildPartXml('p:sldMaster', buildShapeTree(masterShapesXml)),
      },
    ],
  };
}

test('a typed footnote marker is not part of its word', async () => {
  const runs = '<a:r><a:t>Revenue</a:t></a:r><a:r><a:rPr baseline="30000"/><a:t>1</a:t></a:r>';

  expect(await extractSlide(`<p:sp><p:txBody><a:p>${runs}</a:p></p:txBody></p:sp>`)).toBe(
    'Revenue 1\n',
  );
});

test('each slide is a page with its title and its own notes', async () => {
  const pptx = buildPptx([
    { title: 'Plan', paragraphs: ['Hire'], notes: 'Smile' },
    {},
    { paragraphs: ['Thanks'], notes: 'Bow' },
  ]);

  expect(await extractPages('a.pptx', pptx)).toEqual([
    { label: 'Plan', text: 'Plan\nHire\nSmile\n' },
    { label: null, text: '' },
    { label: null, text: 'Thanks\nBow\n' },
  ]);
});

test('slides come in presentation order, whatever their part names', async () => {
  const pptx = buildPptxFromXml([
    { partName: 'ppt/slides/slide2.xml', shapesXml: buildShape(['First']) },
    { partName: 'ppt/slides/slide1.xml', shapesXml: buildShape(['Second']) },
  ]);

  expect(await extractWholeText('a.pptx', pptx)).toBe('First\nSecond\n');
});

test('the title comes before shapes that lie behind it', async () => {
  expect(await extractSlide(buildShape(['Body']) + buildShape(['Title'], 'ctrTitle'))).toBe(
    'Title\nBody\n',
  );
});

test('grouped shapes are read', async () => {
  expect(
    await extractSlide(`<p:grpSp>${buildShape(['One'])}${buildShape(['Two'])}</p:grpSp>`),
  ).toBe('One\nTwo\n');
});

test('a table row is a line of cells', async () => {
  const cells = ['a', 'b'].map(
    (text) => `<a:tc><a:txBody>${buildDrawingParagraph(text)}</a:txBody></a:tc>`,
  );

  expect(await extractSlide(`<a:tbl><a:tr>${cells.join('')}</a:tr></a:tbl>`)).toBe('a\tb\n');
});

test('charts and SmartArt are read', async () => {
  expect(await extractSlide('', [buildChartPart('Sales'), ...buildSmartArtParts('Director')])).toBe(
    'Sales\nDirector\n',
  );
});

test.each([
  { kind: 'legacy', commentXml: '<p:text>Reword</p:text>' },
  { kind: 'modern', commentXml: buildDrawingParagraph('Reword') },
])('a $kind comment is read', async ({ commentXml }) => {
  const content = buildPartXml('p:cmLst', `<p:cm>${commentXml}</p:cm>`);

  expect(
    await extractSlide('', [{ name: 'ppt/comment.xml', relationshipType: 'comments', content }]),
  ).toBe('Reword\n');
});

test('a slide shows the text boxes of its layout and master', async () => {
  const layout = buildLayoutPart(buildShape(['Confidential']), buildShape(['Acme']));

  expect(await extractSlide('', [layout])).toBe('Confidential\nAcme\n');
});

test('the prompts in the placeholders of a layout and a master are left out', async () => {
  const prompt = buildShape(['Click to edit'], 'title');

  expect(await extractSlide('', [buildLayoutPart(prompt, prompt)])).toBe('');
});

test('a slide that hides background graphics has no layout text', async () => {
  const layout = buildLayoutPart(buildShape(['Confidential']), buildShape(['Acme']));

  expect(await extractSlide('', [layout], 'showMasterSp="0"')).toBe('');
});
