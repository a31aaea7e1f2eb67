/** Opens a ZIP file with yauzl, and accepts what `java.util.zip` accepts on the phone. */

import fs from 'node:fs';
import { Readable } from 'node:stream';

import yauzl from 'yauzl';

const STREAM_BLOCK_LENGTH = 64 * 1024;

const END_RECORD_SIGNATURE = Buffer.from('504b0506', 'hex');
const END_RECORD_LENGTH = 22;
const END_RECORD_COMMENT_LENGTH_OFFSET = 20;
const MAX_COMMENT_LENGTH = 0xffff;

export interface OpenZipFile {
  readonly zipFile: yauzl.ZipFile;
  readonly readRange: (start: number, length: number) => Buffer;
}

/** Reads synchronously, which costs a fraction of the CPU time of yauzl's own file reader. */
class FileReader extends yauzl.RandomAccessReader {
  private readonly descriptor: number;

  constructor(descriptor: number) {
    super();
    this.descriptor = descriptor;
  }

  readRange(start: number, length: number): Buffer {
    const buffer = Buffer.allocUnsafe(length);
    return buffer.subarray(0, fs.readSync(this.descriptor, buffer, 0, length, start));
  }

  override read(
    buffer: Buffer,
    offset: number,
    length: number,
    position: number,
    callback: (error: Error | null, byteCount?: number) => void,
  ): void {
    try {
      const byteCount = fs.readSync(this.descriptor, buffer, offset, length, position);
      queueMicrotask(() => callback(null, byteCount));
    } catch (error) {
      queueMicrotask(() => callback(error as Error));
    }
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return Readable.from(this.readBlocks(start, end), { objectMode: false });
  }

  override close(callback: (error: Error | null) => void): void {
    fs.close(this.descriptor, callback);
  }

  private *readBlocks(start: number, end: number): Iterable<Buffer> {
    for (let position = start; position < end; position += STREAM_BLOCK_LENGTH) {
      yield this.readRange(position, Math.min(STREAM_BLOCK_LENGTH, end - position));
    }
  }
}

export async function openZipFile(path: string): Promise<OpenZipFile> {
  const descriptor = fs.openSync(path, 'r');
  try {
    const reader = new FileReader(descriptor);
    const archiveLength = findArchiveLength(reader, fs.fstatSync(descriptor).size);
    // Any entry name is accepted, and the declared sizes are not trusted.
    const zipFile = await yauzl.fromRandomAccessReaderPromise(reader, archiveLength, {
      autoClose: false,
      decodeStrings: false,
      validateEntrySizes: false,
    });
    return { zipFile, readRange: (start, length) => reader.readRange(start, length) };
  } catch (error) {
    fs.closeSync(descriptor);
    throw error;
  }
}

/** Leaves out bytes after the archive's end record, such as a newline that a web server appended. */
function findArchiveLength(reader: FileReader, fileLength: number): number {
  const tailStart = Math.max(0, fileLength - END_RECORD_LENGTH - MAX_COMMENT_LENGTH);
  const tail = reader.readRange(tailStart, fileLength - tailStart);
  const recordIndex = tail.lastIndexOf(END_RECORD_SIGNATURE, -END_RECORD_LENGTH);
  if (recordIndex === -1) {
    return fileLength;
  }
  const commentLength = tail.readUInt16LE(recordIndex + END_RECORD_COMMENT_LENGTH_OFFSET);
  return Math.min(fileLength, tailStart + recordIndex + END_RECORD_LENGTH + commentLength);
}
