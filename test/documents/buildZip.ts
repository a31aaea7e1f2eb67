import { mapValues } from 'es-toolkit/object';
import { strFromU8, strToU8, unzipSync, zipSync, type Zippable } from 'fflate';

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

/** Returns a copy of an archive of text parts, with the parts that `editParts` returns. */
export function editZip(
  archive: Uint8Array,
  editParts: (parts: Readonly<Record<string, string>>) => Parts,
): Uint8Array {
  return buildZip(editParts(mapValues(unzipSync(archive), (bytes) => strFromU8(bytes))));
}

/** Returns a copy of an archive of text parts, with `editPart` applied to each. */
export function editEachPart(
  archive: Uint8Array,
  editPart: (text: string, partIndex: number) => string | Uint8Array,
): Uint8Array {
  return editZip(archive, (parts) =>
    Object.fromEntries(
      Object.entries(parts).map(([name, text], index) => [name, editPart(text, index)]),
    ),
  );
}
