import type { Archive } from '../archive/Archive';
import { checkCharacterCount } from '../limits';
import { decodeEscapes } from '../ooxml/decodeEscapes';
import {
  findMainPartName,
  findPartNames,
  mapPartNamesById,
  readRelationships,
} from '../ooxml/relationships';
import { parseBoolean, SKIPPED_ELEMENT } from '../xml/ElementRule';
import { parsePart, requireElement } from '../xml/parsePart';
import { readFormatCodes } from './readFormatCodes';

export interface SheetReference {
  readonly name: string;
  readonly partName: string;
}

/** What the cells of all sheets refer to. */
export interface Workbook {
  readonly sheets: readonly SheetReference[];
  readonly sharedStrings: readonly string[];
  /** The number format of each cell style. */
  readonly formatCodes: readonly string[];
  readonly isEpoch1904: boolean;
}

export async function readWorkbook(archive: Archive): Promise<Workbook> {
  const partName = await findMainPartName(archive, 'xl/workbook.xml');
  const relationships = await readRelationships(archive, partName);
  const [stringsPartName = 'xl/sharedStrings.xml'] = findPartNames(relationships, 'sharedStrings');
  const [stylesPartName = 'xl/styles.xml'] = findPartNames(relationships, 'styles');
  return {
    ...(await readSheetList(archive, partName, mapPartNamesById(relationships))),
    sharedStrings: await readSharedStrings(archive, stringsPartName),
    formatCodes: await readFormatCodes(archive, stylesPartName),
  };
}

async function readSheetList(
  archive: Archive,
  workbookPartName: string,
  partNamesById: ReadonlyMap<string, string>,
): Promise<Pick<Workbook, 'sheets' | 'isEpoch1904'>> {
  const sheets: SheetReference[] = [];
  let isEpoch1904 = false;
  const rootElement = requireElement('x:workbook');
  await parsePart(archive, workbookPartName, {
    ...rootElement.rules,
    'x:workbookPr': {
      onOpen(getAttribute) {
        isEpoch1904 = parseBoolean(getAttribute('date1904'), false);
      },
    },
    'x:sheet': {
      onOpen(getAttribute) {
        const partName = partNamesById.get(getAttribute('r:id') ?? '');
        if (partName !== undefined) {
          sheets.push({ name: decodeEscapes(getAttribute('name') ?? ''), partName });
        }
      },
    },
  });
  rootElement.throwIfMissing();
  return { sheets, isEpoch1904 };
}

async function readSharedStrings(archive: Archive, partName: string): Promise<string[]> {
  const sharedStrings: string[] = [];
  let currentString = '';
  let characterCount = 0;
  await parsePart(archive, partName, {
    'x:rPh': SKIPPED_ELEMENT,
    'x:t': {
      onText(text) {
        currentString += text;
        characterCount += text.length;
        checkCharacterCount(characterCount);
      },
    },
    'x:si': {
      onClose() {
        sharedStrings.push(decodeEscapes(currentString));
        currentString = '';
      },
    },
  });
  return sharedStrings;
}
