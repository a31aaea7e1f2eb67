import { strToU8, zipSync, type Zippable } from 'fflate';

/** The content of each part, by part name. */
export type Parts = Readonly<Record<string, string | Uint8Array>>;

/** A fixed time makes equal parts give equal bytes. */
const MODIFIED_AT = new Date(2024, 0, 1);

export function buildZip(parts: Parts): Uint8Array {
  const entries: Zippable = {};
  for (const [partName, content] of Object.entries(parts)) {
    // ODF and EPUB require `mimetype` to be stored uncompressed.
    const level = partName === 'mimetype' ? 0 : 1;
    entries[partName] = [typeof content === 'string' ? strToU8(content) : content, { level }];
  }
  return zipSync(entries, { mtime: MODIFIED_AT });
}
