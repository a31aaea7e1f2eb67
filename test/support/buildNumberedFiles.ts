import { range } from 'es-toolkit/math';

import type { FileTree } from './createTestStorage';

/** Returns note-001.txt, note-002.txt and so on. Equal content makes them rank in that order. */
export function buildNumberedFiles(fileCount: number, content: string): FileTree {
  return Object.fromEntries(
    range(1, fileCount + 1).map((number) => [
      `note-${String(number).padStart(3, '0')}.txt`,
      content,
    ]),
  );
}
