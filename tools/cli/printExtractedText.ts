import { statSync } from 'node:fs';

import { ExtractionError } from '../../src/engine/extraction/ExtractionError';
import { extractText } from '../../src/engine/extraction/extractText';
import type { FileMetadata } from '../../src/engine/FileMetadata';
import {
  DEFAULT_MAX_FILE_SIZE_MB,
  exceedsSizeLimit,
} from '../../src/engine/indexing/IndexSettings';
import { getFileName } from '../../src/engine/paths';
import { createNodeEngineServices } from '../../test/adapters/createNodeEngineServices';

export async function printExtractedText(path: string): Promise<void> {
  const services = createNodeEngineServices({ indexPath: ':memory:', volumePaths: [] });
  try {
    // A file can fail halfway, and then none of its text is printed.
    const texts: string[] = [];
    for await (const section of extractText(readMetadata(path), services)) {
      texts.push(section.text);
    }
    process.stdout.write(texts.join(''));
  } catch (error) {
    if (!(error instanceof ExtractionError)) {
      throw error;
    }
    console.error(error.skipReason);
    process.exitCode = 1;
  }
}

function readMetadata(path: string): FileMetadata {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new ExtractionError('unreadable', `path=${path} is not a file`);
  }
  if (exceedsSizeLimit(stats.size, DEFAULT_MAX_FILE_SIZE_MB)) {
    throw new ExtractionError('too large', `sizeBytes=${stats.size}`);
  }
  return { path, name: getFileName(path), sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs };
}
