import type { CellValue, Sheet } from './content';
import { buildOoxmlPackage, buildPartXml, type OoxmlPart } from './ooxmlPackage';
import { escapeXml, joinXml } from './xml';

interface SheetXml {
  readonly name: string;
  /** The children of `<worksheet>`. */
  readonly xml: string;
  readonly relatedParts?: readonly OoxmlPart[];
}

interface WorkbookOptions {
  readonly isEpoch1904?: boolean;
  /** For example styles and shared strings. */
  readonly relatedParts?: readonly OoxmlPart[];
}

export function buildXlsx(sheets: readonly Sheet[]): Uint8Array {
  return buildXlsxFromXml(
    sheets.map(({ name, rows }) => ({
      name,
      xml: `<sheetData>${joinXml(rows, (row) => `<row>${joinXml(row, buildCell)}</row>`)}</sheetData>`,
    })),
  );
}

export function buildXlsxFromXml(
  sheets: readonly SheetXml[],
  { isEpoch1904 = false, relatedParts = [] }: WorkbookOptions = {},
): Uint8Array {
  const sheetsXml = joinXml(
    sheets,
    ({ name }, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return buildOoxmlPackage({
    name: 'xl/workbook.xml',
    relationshipType: 'officeDocument',
    contentType: 'spreadsheetml.sheet.main',
    content: buildPartXml(
      'workbook',
      `<workbookPr date1904="${String(isEpoch1904)}"/><sheets>${sheetsXml}</sheets>`,
    ),
    relatedParts: [...sheets.map(buildSheetPart), ...relatedParts],
  });
}

function buildSheetPart({ xml, relatedParts }: SheetXml, index: number): OoxmlPart {
  return {
    name: `xl/worksheets/sheet${index + 1}.xml`,
    relationshipType: 'worksheet',
    contentType: 'spreadsheetml.worksheet',
    content: buildPartXml('worksheet', xml),
    relatedParts,
  };
}

function buildCell(value: CellValue): string {
  if (value === null) {
    return '<c/>';
  }
  return typeof value === 'number'
    ? `<c><v>${value}</v></c>`
    : `<c t="inlineStr"><is><t xml:space="preserve">${escapeXml(value)}</t></is></c>`;
}
