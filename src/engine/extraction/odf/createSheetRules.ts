import { createGridBuffer, type GridBuffer } from '../createGridBuffer';
import { createTextBuffer, takeLines } from '../createTextBuffer';
import { checkCharacterCount } from '../limits';
import {
  shareRule,
  SKIPPED_ELEMENT,
  type ElementRule,
  type ElementRules,
  type GetAttribute,
} from '../xml/ElementRule';
import {
  ANCHORED_ELEMENTS,
  createOdfTextRules,
  ignoreText,
  parseCount,
} from './createOdfTextRules';
import { createObjectRules } from './odfPackage';

export interface Sheet {
  readonly pageNumber: number;
  readonly name: string;
  readonly masterPageText: string;
  readonly grid: GridBuffer;
  /** The lines of comments and shapes. */
  anchoredText: string;
  objectPartNames: readonly string[];
  isFinished: boolean;
}

function createSheet(pageNumber: number, name: string, masterPageText: string): Sheet {
  const grid = createGridBuffer();
  return {
    pageNumber,
    name,
    masterPageText,
    grid,
    anchoredText: '',
    objectPartNames: [],
    isFinished: false,
  };
}

/** Appends each sheet to `sheets` when it starts, and then fills it in. */
export function createSheetRules(
  sheets: Sheet[],
  masterPages: ReadonlyMap<string, string>,
): ElementRules {
  const buffer = createTextBuffer();
  const objectPartNames: string[] = [];
  const masterPageTextsByStyle = new Map<string | undefined, string | undefined>();
  let sheet = createSheet(0, '', '');
  let rowRepeatCount = 1;
  let cell = { repeatCount: 1, storedValue: '', text: '' };
  let anchoredDepth = 0;

  /** A table inside a shape is text of that shape, not a sheet. */
  function createGridRule(
    onOpen: (getAttribute: GetAttribute) => void,
    onClose: () => void,
  ): ElementRule {
    return {
      onOpen: (getAttribute) => (anchoredDepth === 0 ? onOpen(getAttribute) : undefined),
      onClose: () => (anchoredDepth === 0 ? onClose() : undefined),
    };
  }

  function startSheet(getAttribute: GetAttribute): void {
    const masterPageText = masterPageTextsByStyle.get(getAttribute('table:style-name')) ?? '';
    sheet = createSheet(sheet.pageNumber + 1, getAttribute('table:name') ?? '', masterPageText);
    sheets.push(sheet);
  }

  function endSheet(): void {
    sheet.objectPartNames = objectPartNames.splice(0);
    sheet.isFinished = true;
  }

  function startRow(getAttribute: GetAttribute): void {
    rowRepeatCount = parseCount(getAttribute('table:number-rows-repeated'));
  }

  function startCell(getAttribute: GetAttribute): void {
    const repeatCount = parseCount(getAttribute('table:number-columns-repeated'));
    cell = { repeatCount, storedValue: getStoredValue(getAttribute), text: '' };
  }

  function endCell(): void {
    const displayedText = (cell.text + takeLines(buffer)).trimEnd();
    sheet.grid.appendCell(displayedText || cell.storedValue, cell.repeatCount);
  }

  function startAnchoredElement(): void {
    if (anchoredDepth === 0) {
      cell.text += takeLines(buffer);
    }
    anchoredDepth += 1;
  }

  function endAnchoredElement(): void {
    anchoredDepth -= 1;
    sheet.anchoredText += takeLines(buffer);
    checkCharacterCount(sheet.anchoredText.length);
  }

  return {
    ...createOdfTextRules(buffer),
    ...createObjectRules(objectPartNames),
    ...shareRule(['table:content-validations', 'table:dde-links'], SKIPPED_ELEMENT),
    'style:style': {
      onOpen(getAttribute) {
        const masterPageText = masterPages.get(getAttribute('style:master-page-name') ?? '');
        masterPageTextsByStyle.set(getAttribute('style:name'), masterPageText);
      },
    },
    'table:table': createGridRule(startSheet, endSheet),
    'table:table-row': createGridRule(startRow, () => sheet.grid.endRow(rowRepeatCount)),
    ...shareRule(
      ['table:table-cell', 'table:covered-table-cell'],
      createGridRule(startCell, endCell),
    ),
    ...shareRule([...ANCHORED_ELEMENTS, 'office:forms'], {
      onOpen: startAnchoredElement,
      onText: ignoreText,
      onClose: endAnchoredElement,
    }),
  };
}

/** Office programs also save a cell's displayed text, but some libraries save only its value. */
function getStoredValue(getAttribute: GetAttribute): string {
  const valueType = getAttribute('office:value-type');
  return valueType === undefined
    ? ''
    : (getAttribute('office:value') ?? getAttribute(`office:${valueType}-value`) ?? '');
}
