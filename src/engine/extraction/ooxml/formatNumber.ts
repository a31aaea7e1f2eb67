import { format } from 'numfmt';

export const GENERAL_FORMAT = 'General';

/** Excel's precision. Further digits of a stored fraction are binary rounding noise. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const INTEGER = /^-?\d+$/;

/** General with a locale or padding, or the text format, in which a number is displayed alike. */
const GENERAL_FORMAT_ALIAS = /^(\[\$-\w+\])?(general|@|)(_.)?$/i;
const INTEGER_FORMAT_ALIAS = /^0_.$/;
/** In `[$€-407]`, the locale selects the currency symbol and leaves the separators unchanged. */
const CURRENCY_WITH_LOCALE = /(\[\$[^\]-]+)-[^\]]*/g;

/** Returns the spelling of a stored format code that `formatNumber` expects. */
export function normalizeFormatCode(formatCode: string): string {
  return formatCode
    .replace(GENERAL_FORMAT_ALIAS, GENERAL_FORMAT)
    .replace(INTEGER_FORMAT_ALIAS, '0')
    .replace(CURRENCY_WITH_LOCALE, '$1');
}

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
  if (!Number.isFinite(value)) {
    return storedValue;
  }
  // Google Sheets and Apache POI store an integer as `42.0` or `4.111111111111111E15`.
  const isInteger = Number.isInteger(value);
  const text = String(isInteger ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  // `String` uses an exponent from 1e21 and below 1e-6.
  return text.includes('e') ? format(isInteger ? '0' : GENERAL_FORMAT, value) : text;
}
