import type { CellValue, Sheet } from './content';
import { buildOdfPackage, buildOdfParagraph } from './odfPackage';
import { escapeXml, joinXml } from './xml';

export function buildOds(sheets: readonly Sheet[]): Uint8Array {
  return buildOdfPackage('spreadsheet', joinXml(sheets, buildTable));
}

function buildTable({ name, rows }: Sheet): string {
  const rowsXml = joinXml(
    rows,
    (row) => `<table:table-row>${joinXml(row, buildCell)}</table:table-row>`,
  );
  return `<table:table table:name="${escapeXml(name)}"><table:table-column/>${rowsXml}</table:table>`;
}

function buildCell(value: CellValue): string {
  if (value === null) {
    return '<table:table-cell/>';
  }
  const attributes =
    typeof value === 'number'
      ? `office:value-type="float" office:value="${value}"`
      : 'office:value-type="string"';
  return `<table:table-cell ${attributes}>${buildOdfParagraph(String(value))}</table:table-cell>`;
}
