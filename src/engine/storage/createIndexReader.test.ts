import { buildPdf } from '../../../test/documents/buildPdf';
import { createIndexingFixture } from '../../../test/indexing/createIndexingFixture';

async function createFixture() {
  const { storage, engine, runJob } = await createIndexingFixture({ 'a.txt': 'x', 'b.jpg': 'x' });
  storage.writeFile('old-scan.pdf', await buildPdf(['']), new Date(2020, 0));
  storage.writeFile('broken.pdf', '%PDF-1.7', new Date(2021, 0));
  storage.writeFile('new-scan.pdf', await buildPdf(['']), new Date(2022, 0));
  await runJob();
  return { indexReader: engine.indexReader, resolvePath: storage.resolvePath };
}

test('countSkippedFiles omits unsupported types', async () => {
  const { indexReader } = await createFixture();

  expect(await indexReader.countSkippedFiles()).toEqual({ 'no text layer': 2, corrupt: 1 });
});

test.each([
  { failure: null, offset: 0, expectedNames: ['new-scan.pdf', 'broken.pdf'] },
  { failure: null, offset: 2, expectedNames: ['old-scan.pdf'] },
  { failure: 'no text layer', offset: 0, expectedNames: ['new-scan.pdf', 'old-scan.pdf'] },
] as const)(
  'listSkippedFiles lists the newest first for failure $failure at offset $offset',
  async ({ failure, offset, expectedNames }) => {
    const { indexReader } = await createFixture();

    const files = await indexReader.listSkippedFiles(failure, { offset, limit: 2 });

    expect(files.map((file) => file.name)).toEqual(expectedNames);
  },
);

test('listNameOnlyPaths omits indexed files and unsupported types', async () => {
  const { indexReader, resolvePath } = await createFixture();

  const paths = await indexReader.listNameOnlyPaths(resolvePath('.'));

  expect(paths.sort()).toEqual(['broken.pdf', 'new-scan.pdf', 'old-scan.pdf'].map(resolvePath));
});
