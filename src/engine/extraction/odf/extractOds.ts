import { formatGridNotes } from '../createGridBuffer';
import { createSheetRules, type Sheet } from './createSheetRules';
import { createOdfExtractor, readObjects, streamContent } from './odfPackage';
import { readMasterPages } from './readMasterPages';

export const extractOds = createOdfExtractor(async function* extractSheets(archive) {
  const sheets: Sheet[] = [];
  const rules = createSheetRules(sheets, await readMasterPages(archive));

  /** Returns the sheets of the last slice of XML, and keeps the one that continues after it. */
  function takeSheets(): Sheet[] {
    const takenSheets = sheets.splice(0);
    sheets.push(...takenSheets.filter((sheet) => !sheet.isFinished));
    return takenSheets;
  }

  for await (const takenSheets of streamContent(archive, 'office:spreadsheet', rules, takeSheets)) {
    for (const sheet of takenSheets) {
      const page = { pageNumber: sheet.pageNumber, pageLabel: sheet.name };
      yield { ...page, text: sheet.grid.takeText() };
      if (sheet.isFinished) {
        yield { ...page, text: formatGridNotes(`${sheet.name}\n${sheet.anchoredText}`) };
        for await (const text of readObjects(archive, sheet.objectPartNames)) {
          yield { ...page, text: formatGridNotes(text) };
        }
        yield { ...page, text: formatGridNotes(sheet.masterPageText) };
      }
    }
  }
});
