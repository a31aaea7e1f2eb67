import { format } from 'numfmt';

export const GENERAL_FORMAT = 'General';

/** Excel's precision. Further digits of a stored fraction are binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const INTEGER = /^-?\d+$/;

/** Returns a stored number as the en-US locale displays it with `formatCode`. */
export function formatNumber(storedValue: string, formatCode: string, epoch1904 = false): string {
  if (formatCode === GENERAL_FORMAT || (formatCode === '0' && INTEGER.test(storedValue))) {
    return formatGeneralNumber(storedValue);
  }
  const value = Number(storedValue);
  if (!Number.isFinite(value)) {
    return storedValue;
  }
  try {
    return format(formatCode, value, { epoch1904, nbsp: false }).trim();
  } catch {
    // The format code is invalid.
    return formatGeneralNumber(storedValue);
  }
}

/** Keeps every digit, where Excel would shorten an account number to `1.23457E+11`. */
function formatGeneralNumber(storedValue: string): string {
  if (INTEGER.test(storedValue)) {
    return storedValue;
  }
  const value = Number(storedValue);
  return Number.isFinite(value)
    ? String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)))
    : storedValue;
}
