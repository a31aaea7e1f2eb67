import { pipeline, type Readable } from 'node:stream';
import { createInflateRaw, inflateRawSync } from 'node:zlib';

import type yauzl from 'yauzl';

import { DocumentReadError } from '../../src/ports/DocumentReadError';
import type { ZipReader } from '../../src/ports/ZipReader';
import { openZipFile, type OpenZipFile } from './openZipFile';

const DEFLATE_METHOD = 8;

/** Each chunk is a round trip to zlib's thread, so yauzl's 16 KB chunks double the CPU time. */
const INFLATED_CHUNK_LENGTH = 256 * 1024;

interface EntryCursor {
  readonly stream: Readable;
  readonly buffers: AsyncIterator<Buffer>;
  /** Bytes that were inflated and not yet returned. */
  remainder: Buffer;
}

interface OpenArchive extends OpenZipFile {
  readonly entries: readonly yauzl.Entry[];
  readonly cursors: Map<number, EntryCursor>;
}

export function createNodeZipReader(): ZipReader {
  const archives = new Map<number, OpenArchive>();
  let nextArchiveId = 1;

  return {
    openArchive: (path) =>
      translateErrors(async () => {
        const archive = await readCentralDirectory(path);
        const archiveId = nextArchiveId++;
        archives.set(archiveId, archive);
        const entries = archive.entries.map((entry) => ({
          name: getEntryName(entry),
          inflatedSizeBytes: entry.uncompressedSize,
        }));
        return { archiveId, entries };
      }),

    readEntryBlock: (archiveId, entryIndex, offset, maxLength) =>
      translateErrors(async () => {
        const archive = archives.get(archiveId);
        const entry = archive?.entries[entryIndex];
        if (archive && entry && offset === 0) {
          if (isSmallEntry(entry, maxLength)) {
            return inflateEntry(archive, entry, maxLength);
          }
          archive.cursors.get(entryIndex)?.stream.destroy();
          archive.cursors.set(entryIndex, await openCursor(archive, entry));
        }
        const cursor = archive?.cursors.get(entryIndex);
        if (!cursor) {
          throw new RangeError(
            `Entry is not open: archiveId=${archiveId}, entryIndex=${entryIndex}`,
          );
        }
        return readBlock(cursor, maxLength);
      }),

    closeArchive(archiveId) {
      const archive = archives.get(archiveId);
      archives.delete(archiveId);
      archive?.cursors.forEach((cursor) => cursor.stream.destroy());
      archive?.zipFile.close();
      return Promise.resolve();
    },
  };
}

async function readCentralDirectory(path: string): Promise<OpenArchive> {
  const { zipFile, readRange } = await openZipFile(path);
  const entries: yauzl.Entry[] = [];
  try {
    for await (const entry of zipFile.eachEntry()) {
      if (!getEntryName(entry).endsWith('/')) {
        entries.push(entry);
      }
    }
  } catch (error) {
    zipFile.close();
    throw error;
  }
  return { zipFile, readRange, entries, cursors: new Map() };
}

function getEntryName(entry: yauzl.Entry): string {
  return entry.fileNameRaw.toString('utf8');
}

/** Most entries fit in one block, and setting up a stream would cost more than inflating them. */
function isSmallEntry(entry: yauzl.Entry, maxLength: number): boolean {
  return (
    entry.compressionMethod === DEFLATE_METHOD &&
    Math.max(entry.compressedSize, entry.uncompressedSize) < maxLength
  );
}

async function inflateEntry(
  { zipFile, readRange }: OpenArchive,
  entry: yauzl.Entry,
  maxLength: number,
): Promise<Uint8Array> {
  const { fileDataStart } = await zipFile.readLocalFileHeaderPromise(entry, { minimal: true });
  const deflatedBytes = readRange(fileDataStart, entry.compressedSize);
  return new Uint8Array(inflateRawSync(deflatedBytes, { maxOutputLength: maxLength - 1 }));
}

async function openCursor({ zipFile }: OpenArchive, entry: yauzl.Entry): Promise<EntryCursor> {
  const stream =
    entry.compressionMethod === DEFLATE_METHOD
      ? inflateStream(await zipFile.openReadStreamPromise(entry, { decodeFileData: false }))
      : await zipFile.openReadStreamPromise(entry);
  const buffers = stream[Symbol.asyncIterator]() as AsyncIterator<Buffer>;
  return { stream, buffers, remainder: Buffer.alloc(0) };
}

function inflateStream(deflatedStream: Readable): Readable {
  const inflater = createInflateRaw({ chunkSize: INFLATED_CHUNK_LENGTH });
  // An error destroys `inflater`, and so reaches the caller that reads it.
  return pipeline(deflatedStream, inflater, () => undefined);
}

async function readBlock(cursor: EntryCursor, maxLength: number): Promise<Uint8Array> {
  const buffers = [cursor.remainder];
  let byteCount = cursor.remainder.length;
  while (byteCount < maxLength) {
    const result = await cursor.buffers.next();
    if (result.done) {
      break;
    }
    buffers.push(result.value);
    byteCount += result.value.length;
  }
  const bytes = Buffer.concat(buffers);
  cursor.remainder = bytes.subarray(maxLength);
  return new Uint8Array(bytes.subarray(0, maxLength));
}

async function translateErrors<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    const isSystemError = (error as NodeJS.ErrnoException).syscall !== undefined;
    throw new DocumentReadError(isSystemError ? 'unreadable' : 'corrupt', error);
  }
}
