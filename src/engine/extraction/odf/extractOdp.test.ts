import { buildFrame, buildOdp } from '../../../../test/documents/buildOdp';
import { buildOdfPackage, buildOdfXml } from '../../../../test/documents/odfPackage';
import { extractPages, extractWholeText } from '../../../../test/support/extractDocument';

test('each slide is a page with its title and its own notes', async () => {
  const odp = buildOdp([
    { title: 'Plan', paragraphs: ['Hire'], notes: 'Smile' },
    {},
    { paragraphs: ['Thanks'] },
  ]);

  expect(await extractPages('a.odp', odp)).toEqual([
    { label: 'Plan', text: 'Plan\nHire\nSmile\n' },
    { label: null, text: '' },
    { label: null, text: 'Thanks\n' },
  ]);
});

test('a slide shows the text boxes of its master, but not its prompts', async () => {
  const styles = buildOdfXml(
    'office:document-styles',
    `<style:master-page style:name="Main">
      ${buildFrame(['Click to edit'], 'title')}${buildFrame(['Acme'])}
    </style:master-page>`,
  );
  const odp = buildOdfPackage('presentation', '<draw:page draw:master-page-name="Main"/>', {
    'styles.xml': styles,
  });

  expect(await extractWholeText('a.odp', odp)).toBe('Acme\n');
});

test('a declared footer is on the slides that use it', async () => {
  const odp = buildOdfPackage(
    'presentation',
    `<presentation:footer-decl presentation:name="ftr1">Confidential</presentation:footer-decl>
    <draw:page/><draw:page presentation:use-footer-name="ftr1"/>`,
  );

  expect(await extractPages('a.odp', odp)).toEqual([
    { label: null, text: '' },
    { label: null, text: 'Confidential\n' },
  ]);
});
