import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import yauzl from 'yauzl';

import { DocumentReadError } from '../../src/ports/DocumentReadError';
import type { ZipReader } from '../../src/ports/ZipReader';

interface EntryCursor {
  readonly stream: Readable;
  readonly buffers: AsyncIterator<Buffer>;
  /** Bytes that were inflated and not yet returned. */
  remainder: Buffer;
}

interface OpenArchive {
  readonly zipFile: yauzl.ZipFile;
  readonly entries: readonly yauzl.Entry[];
  readonly cursors: Map<number, EntryCursor>;
}

const openZipFile = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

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
        if (archive && offset === 0) {
          await restartEntry(archive, entryIndex);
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
  // Like java.util.zip, accept any entry name and do not trust the declared sizes.
  const zipFile = await openZipFile(path, {
    autoClose: false,
    decodeStrings: false,
    validateEntrySizes: false,
  });
  const entries: yauzl.Entry[] = [];
  zipFile.on('entry', (entry: yauzl.Entry) => {
    if (!getEntryName(entry).endsWith('/')) {
      entries.push(entry);
    }
  });
  try {
    await once(zipFile, 'end');
  } catch (error) {
    zipFile.close();
    throw error;
  }
  return { zipFile, entries, cursors: new Map() };
}

function getEntryName(entry: yauzl.Entry): string {
  return entry.fileNameRaw.toString('utf8');
}

async function restartEntry(archive: OpenArchive, entryIndex: number): Promise<void> {
  const entry = archive.entries[entryIndex];
  if (!entry) {
    return;
  }
  archive.cursors.get(entryIndex)?.stream.destroy();
  const stream = await new Promise<Readable>((resolve, reject) => {
    archive.zipFile.openReadStream(entry, (error, result) =>
      error ? reject(error) : resolve(result),
    );
  });
  const buffers = stream[Symbol.asyncIterator]() as AsyncIterator<Buffer>;
  archive.cursors.set(entryIndex, { stream, buffers, remainder: Buffer.alloc(0) });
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
