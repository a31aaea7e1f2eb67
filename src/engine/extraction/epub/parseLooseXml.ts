import { Parser } from 'htmlparser2';

import type { Archive } from '../archive/Archive';

/** Element names are lowercase and have no prefix. Attribute names are lowercase. */
interface LooseXmlHandler {
  readonly onOpen: (name: string, attributes: Partial<Record<string, string>>) => void;
  readonly onText?: (text: string) => void;
  readonly onClose?: (name: string) => void;
}

/** Parses an EPUB's metadata as book readers do, which accept malformed XML and any namespace. */
export async function parseLooseXml(
  archive: Archive,
  partName: string,
  { onOpen, onText, onClose }: LooseXmlHandler,
): Promise<void> {
  const parser = new Parser(
    {
      onopentag: (name, attributes) => onOpen(removePrefix(name), attributes),
      ontext: onText,
      onclosetag: (name) => onClose?.(removePrefix(name)),
    },
    { recognizeCDATA: true, recognizeSelfClosing: true },
  );
  for await (const xml of archive.readPart(partName)) {
    parser.write(xml);
  }
  parser.end();
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}
