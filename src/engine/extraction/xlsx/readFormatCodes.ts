import type { Archive } from '../archive/Archive';
import { GENERAL_FORMAT, normalizeFormatCode } from '../ooxml/formatNumber';
import { shareRule, SKIPPED_ELEMENT } from '../xml/ElementRule';
import { parsePart } from '../xml/parsePart';

/**
 * The formats that a workbook uses without defining them (ECMA-376 Part 1, 18.8.30), as the en-US
 * locale displays them. IDs 27 to 36 and from 50 belong to East Asian and Thai locales.
 */
const BUILT_IN_FORMATS: readonly (readonly [formatCode: string, ...formatIds: number[]])[] = [
  ['0', 1, 59],
  ['0.00', 2, 60],
  ['#,##0', 3, 61],
  ['#,##0.00', 4, 62],
  ['"$"#,##0;("$"#,##0)', 5, 6],
  ['"$"#,##0.00;("$"#,##0.00)', 7, 8],
  ['0%', 9, 67],
  ['0.00%', 10, 68],
  ['0.00E+00', 11],
  ['# ?/?', 12, 69],
  ['# ??/??', 13, 70],
  ['m/d/yyyy', 14, 27, 28, 29, 30, 31, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58, 71, 81],
  ['d-mmm-yy', 15, 72],
  ['d-mmm', 16, 73],
  ['mmm-yy', 17, 74],
  ['h:mm AM/PM', 18],
  ['h:mm:ss AM/PM', 19],
  ['h:mm', 20, 32, 34, 75],
  ['h:mm:ss', 21, 33, 35, 76],
  ['m/d/yyyy h:mm', 22, 77],
  ['#,##0;(#,##0)', 37, 38],
  ['#,##0.00;(#,##0.00)', 39, 40],
  ['#,##0;(#,##0);"-"', 41],
  ['"$"#,##0;"$"(#,##0);"$-"', 42],
  ['#,##0.00;(#,##0.00);"-"', 43],
  ['"$"#,##0.00;"$"(#,##0.00);"$-"', 44],
  ['mm:ss', 45, 78],
  ['[h]:mm:ss', 46, 79],
  ['mm:ss.0', 47, 80],
  ['##0.0E+0', 48],
];

/** Returns the number format of each cell style, by style index. */
export async function readFormatCodes(archive: Archive, stylesPartName: string): Promise<string[]> {
  const formatCodesById = new Map(
    BUILT_IN_FORMATS.flatMap(([formatCode, ...ids]) => ids.map((id) => [id, formatCode])),
  );
  const formatIds: number[] = [];
  await parsePart(archive, stylesPartName, {
    // Named styles and conditional formats have their own `xf` and `numFmt` elements.
    ...shareRule(['x:cellStyleXfs', 'x:dxfs', 'x:extLst', 'mc:Choice'], SKIPPED_ELEMENT),
    'x:numFmt': {
      onOpen: (getAttribute) =>
        formatCodesById.set(Number(getAttribute('numFmtId')), getAttribute('formatCode') ?? ''),
    },
    'x:xf': { onOpen: (getAttribute) => formatIds.push(Number(getAttribute('numFmtId'))) },
  });
  return formatIds.map((id) => formatCodesById.get(id) ?? GENERAL_FORMAT).map(normalizeFormatCode);
}
