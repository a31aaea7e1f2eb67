import { createArchiveExtractor, type Archive } from '../archive/Archive';
import { createGridBuffer, formatGridNotes } from '../createGridBuffer';
import { createTextBuffer, takeLines } from '../createTextBuffer';
import { readGraphicsText } from '../ooxml/readGraphicsText';
import { readRelationships } from '../ooxml/relationships';
import { toSections } from '../toSections';
import { streamPart } from '../xml/parsePart';
import { createCellRules } from './createCellRules';
import { createHeaderFooterRules } from './createHeaderFooterRules';
import { filterSheetXml } from './filterSheetXml';
import { readComments } from './readComments';
import { readWorkbook, type SheetReference, type Workbook } from './readWorkbook';

export const extractXlsx = createArchiveExtractor(async function* extractSheets(archive) {
  const workbook = await readWorkbook(archive);
  for (const [index, sheet] of workbook.sheets.entries()) {
    yield* toSections(readSheet(archive, workbook, sheet), index + 1, sheet.name);
  }
});

async function* readSheet(
  archive: Archive,
  workbook: Workbook,
  { name, partName }: SheetReference,
): AsyncIterable<string> {
  const grid = createGridBuffer();
  const headersAndFooters = createTextBuffer();
  const rules = {
    ...createCellRules(grid, workbook),
    ...createHeaderFooterRules(headersAndFooters),
  };
  yield* streamPart(archive, partName, rules, grid.takeText, filterSheetXml);
  yield formatGridNotes(name);

  const relationships = await readRelationships(archive, partName);
  yield formatGridNotes(await readComments(archive, relationships));
  for await (const text of readGraphicsText(archive, relationships)) {
    yield formatGridNotes(text);
  }
  yield formatGridNotes(takeLines(headersAndFooters));
}
