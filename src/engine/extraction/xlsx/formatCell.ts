import { decodeEscapes } from '../ooxml/decodeEscapes';
import { formatNumber, GENERAL_FORMAT } from '../ooxml/formatNumber';
import type { Workbook } from './readWorkbook';

const MS_PER_DAY = 86_400_000;
/** Day 0 of the 1900 date system, for dates from March 1900. */
const EPOCH_DATE = '1899-12-30';

export interface StoredCell {
  /** The `t` attribute. */
  type: string;
  styleIndex: number;
  /** For a formula, its cached result. */
  value: string;
}

/** Returns the text that the cell displays. */
export function formatCell({ type, styleIndex, value }: StoredCell, workbook: Workbook): string {
  if (value === '') {
    return '';
  }
  const formatCode = workbook.formatCodes[styleIndex] ?? GENERAL_FORMAT;
  switch (type) {
    case 's':
      return workbook.sharedStrings[Number(value)] ?? '';
    case 'n':
      return formatNumber(value, formatCode, workbook.isEpoch1904);
    case 'b':
      return value === '0' || value === 'false' ? 'FALSE' : 'TRUE';
    case 'd':
      return formatIsoDate(value, formatCode);
    default:
      return decodeEscapes(value);
  }
}

/** Strict OOXML stores a date, a time or both in ISO 8601. */
function formatIsoDate(isoValue: string, formatCode: string): string {
  const date = /^\d{4}-\d\d-\d\d/.exec(isoValue)?.[0] ?? EPOCH_DATE;
  const time = /\d\d:\d\d(:\d\d(\.\d{3})?)?/.exec(isoValue)?.[0] ?? '00:00';
  const serialNumber = (Date.parse(`${date}T${time}Z`) - Date.parse(EPOCH_DATE)) / MS_PER_DAY;
  return formatCode === GENERAL_FORMAT || Number.isNaN(serialNumber)
    ? isoValue
    : formatNumber(String(serialNumber), formatCode);
}
