import { decodeEscapes } from '../ooxml/decodeEscapes';
import { formatNumber, GENERAL_FORMAT } from '../ooxml/formatNumber';
import type { Workbook } from './readWorkbook';

const MAX_CACHE_SIZE = 10_000;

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

/** Returns a function that gives the text that a cell displays. */
export function createCellFormatter(workbook: Workbook): (cell: StoredCell) => string {
  /** Applying a number format costs as much as parsing the cell, and columns repeat their values. */
  const formattedNumbers = new Map<string, string>();

  function getFormatCode(styleIndex: number): string {
    return workbook.formatCodes[styleIndex] ?? GENERAL_FORMAT;
  }

  function formatNumberCell(value: string, styleIndex: number): string {
    const formatCode = getFormatCode(styleIndex);
    if (formatCode === GENERAL_FORMAT) {
      return formatNumber(value, formatCode);
    }
    const cacheKey = `${styleIndex} ${value}`;
    let text = formattedNumbers.get(cacheKey);
    if (text === undefined) {
      if (formattedNumbers.size === MAX_CACHE_SIZE) {
        formattedNumbers.clear();
      }
      text = formatNumber(value, formatCode, workbook.isEpoch1904);
      formattedNumbers.set(cacheKey, text);
    }
    return text;
  }

  return ({ type, styleIndex, value }) => {
    if (value === '') {
      return '';
    }
    switch (type) {
      case 's':
        return workbook.sharedStrings[Number(value)] ?? '';
      case 'n':
        return formatNumberCell(value, styleIndex);
      case 'b':
        return value === '0' || value === 'false' ? 'FALSE' : 'TRUE';
      case 'd':
        return formatIsoDate(value, getFormatCode(styleIndex));
      default:
        return decodeEscapes(value);
    }
  };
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
