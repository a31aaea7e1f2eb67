import { sumBy } from 'es-toolkit/math';

import { DocumentReadError } from '../../../ports/DocumentReadError';
import type { ZipArchive, ZipReader } from '../../../ports/ZipReader';
import type { FileMetadata } from '../../FileMetadata';
import { decodeText } from '../decoding/decodeText';
import { ExtractionError } from '../ExtractionError';
import type { ExtractionServices, Extractor, TextSection } from '../Format';
import { checkInflatedSize } from '../limits';
import { isEncryptedOfficeFile } from './isEncryptedOfficeFile';
import { getPartKey } from './partNames';

/** The parts of a ZIP-based document. Part names ignore letter case and percent-encoding. */
export interface Archive {
  readonly hasPart: (partName: string) => boolean;
  /** Yields nothing for a missing part: office programs open documents with dangling links too. */
  readonly readPart: (partName: string) => AsyncIterable<string>;
}

/** Creates the extractor of a ZIP-based format. The archive is open while `extractParts` runs. */
export function createArchiveExtractor(
  extractParts: (archive: Archive) => AsyncIterable<TextSection>,
): Extractor {
  return async function* extractArchive(file, services, signal) {
    const zipArchive = await openZipArchive(file, services);
    try {
      checkInflatedSize(sumBy(zipArchive.entries, (entry) => entry.inflatedSizeBytes));
      yield* extractParts(createArchive(zipArchive, services.zipReader, signal));
    } catch (error) {
      const isBinaryPart = error instanceof ExtractionError && error.skipReason === 'binary';
      throw isBinaryPart ? new ExtractionError('corrupt', 'a text part is binary', error) : error;
    } finally {
      await services.zipReader.closeArchive(zipArchive.archiveId);
    }
  };
}

async function openZipArchive(
  file: FileMetadata,
  { fileSystem, zipReader }: ExtractionServices,
): Promise<ZipArchive> {
  try {
    return await zipReader.openArchive(file.path);
  } catch (error) {
    const isNotZip = error instanceof DocumentReadError && error.code === 'corrupt';
    if (isNotZip && (await isEncryptedOfficeFile(fileSystem, file.path))) {
      throw new ExtractionError('encrypted', 'the file is an OLE container', error);
    }
    throw error;
  }
}

function createArchive(
  { archiveId, entries }: ZipArchive,
  zipReader: ZipReader,
  signal: AbortSignal | undefined,
): Archive {
  const entryIndexes = new Map(entries.map((entry, index) => [getPartKey(entry.name), index]));
  let inflatedBytes = 0;

  async function readBlock(entryIndex: number, offset: number, maxLength: number) {
    // An entry that understates its size would otherwise be parsed all the way to the limit.
    const declaredBytes = entries[entryIndex]?.inflatedSizeBytes ?? 0;
    if (offset > declaredBytes) {
      throw new ExtractionError('corrupt', `offset=${offset}, declaredBytes=${declaredBytes}`);
    }
    const block = await zipReader.readEntryBlock(archiveId, entryIndex, offset, maxLength);
    // A document can refer to one part any number of times.
    inflatedBytes += block.length;
    checkInflatedSize(inflatedBytes);
    return block;
  }

  return {
    hasPart: (partName) => entryIndexes.has(getPartKey(partName)),
    readPart(partName) {
      const entryIndex = entryIndexes.get(getPartKey(partName));
      return decodeText(
        (offset, maxLength) =>
          entryIndex === undefined
            ? Promise.resolve(new Uint8Array(0))
            : readBlock(entryIndex, offset, maxLength),
        signal,
      );
    },
  };
}
