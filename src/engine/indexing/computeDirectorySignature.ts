import { chunk } from 'es-toolkit/array';

import type { DirectoryEntry } from '../../ports/FileSystem';
import { yieldIfDue } from '../scheduling';

const FILES_PER_STEP = 250;

// The primes of xxHash32. Each drives one of two 32-bit hashes.
const FIRST_MULTIPLIER = 0x9e3779b1;
const SECOND_MULTIPLIER = 0x85ebca77;

/**
 * Hashes the names, sizes and times of a directory's files into 64 bits. The files' hashes are
 * added, so the order of the listing does not matter.
 */
export async function computeDirectorySignature(files: readonly DirectoryEntry[]): Promise<string> {
  let firstSum = 0;
  let secondSum = 0;
  for (const batch of chunk(files, FILES_PER_STEP)) {
    await yieldIfDue();
    for (const file of batch) {
      firstSum = (firstSum + hashFile(file, FIRST_MULTIPLIER)) >>> 0;
      secondSum = (secondSum + hashFile(file, SECOND_MULTIPLIER)) >>> 0;
    }
  }
  return [files.length, firstSum, secondSum].map((value) => value.toString(36)).join(':');
}

function hashFile({ name, sizeBytes, modifiedAtMs }: DirectoryEntry, multiplier: number): number {
  let hash = name.length;
  for (let offset = 0; offset < name.length; offset++) {
    hash = mixValue(hash, name.charCodeAt(offset), multiplier);
  }
  hash = mixValue(hash, sizeBytes, multiplier);
  hash = mixValue(hash, sizeBytes / 2 ** 32, multiplier);
  hash = mixValue(hash, modifiedAtMs, multiplier);
  return mixValue(hash, modifiedAtMs / 2 ** 32, multiplier);
}

/** Uses the low 32 bits of `value`. */
function mixValue(hash: number, value: number, multiplier: number): number {
  const product = Math.imul(hash ^ value, multiplier);
  return product ^ (product >>> 15);
}
