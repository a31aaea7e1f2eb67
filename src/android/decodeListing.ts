/** Decodes the strings of DirectoryListings.kt, which describes their format. */

import type { DirectoryEntry, DirectoryListing } from '../ports/FileSystem';
import { toFileErrorCode } from './nativeErrors';

const FIELD_SEPARATOR = '/';
const FIELDS_PER_ENTRY = 4;

export function decodeListing(encodedListing: string): DirectoryListing {
  const fields = encodedListing.split(FIELD_SEPARATOR);
  if (fields[0] !== 'listed') {
    return { kind: 'failed', errorCode: toFileErrorCode(encodedListing) };
  }
  const entries: DirectoryEntry[] = [];
  for (let fieldIndex = 1; fieldIndex < fields.length; fieldIndex += FIELDS_PER_ENTRY) {
    entries.push(readEntry(fields, fieldIndex));
  }
  return { kind: 'listed', entries };
}

export function decodeEntry(encodedEntry: string): DirectoryEntry {
  return readEntry(encodedEntry.split(FIELD_SEPARATOR), 0);
}

function readEntry(fields: readonly string[], startIndex: number): DirectoryEntry {
  const kind = fields[startIndex];
  return {
    kind: kind === 'file' || kind === 'directory' ? kind : 'other',
    sizeBytes: Number(fields[startIndex + 1]),
    modifiedAtMs: Number(fields[startIndex + 2]),
    name: fields[startIndex + 3] ?? '',
  };
}
