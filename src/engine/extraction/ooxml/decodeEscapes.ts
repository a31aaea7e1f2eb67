const ESCAPE = /_x([0-9A-Fa-f]{4})_/g;

/** Decodes `_x000D_`, OOXML's notation for characters that XML cannot hold. */
export function decodeEscapes(text: string): string {
  return text.includes('_x')
    ? text.replace(ESCAPE, (_, hexDigits: string) => String.fromCharCode(parseInt(hexDigits, 16)))
    : text;
}
