import { DocumentReadError } from '../../ports/DocumentReadError';
import { FileOperationError } from '../../ports/FileSystem';
import type { FileMetadata } from '../FileMetadata';
import { AbortError, throwIfAborted, yieldIfDue } from '../scheduling';
import { ExtractionError } from './ExtractionError';
import type { ExtractionServices, TextSection } from './Format';
import { findFormat } from './formatRegistry';
import { checkCharacterCount } from './limits';
import { normalizeSections } from './normalizeSections';

/**
 * Yields the text of `file` as it is read. Throws only `ExtractionError` or `AbortError`.
 *
 * An error can follow any number of sections, and the caller then discards them. The caller also
 * checks the size on disk and the disabled types, because they are settings.
 */
export async function* extractText(
  file: FileMetadata,
  services: ExtractionServices,
  signal?: AbortSignal,
): AsyncIterable<TextSection> {
  throwIfAborted(signal);
  const format = findFormat(file.name);
  if (!format) {
    throw new ExtractionError('unsupported type', `name=${file.name}`);
  }
  if (file.sizeBytes === 0) {
    return;
  }

  let characterCount = 0;
  try {
    for await (const section of normalizeSections(format.extractSections(file, services, signal))) {
      characterCount += section.text.length;
      checkCharacterCount(characterCount);
      await yieldIfDue(signal);
      yield section;
    }
  } catch (error) {
    throw translateError(error);
  }
}

function translateError(error: unknown): ExtractionError | AbortError {
  if (error instanceof ExtractionError || error instanceof AbortError) {
    return error;
  }
  if (error instanceof DocumentReadError) {
    return new ExtractionError(error.code, error.message, error);
  }
  if (error instanceof FileOperationError) {
    return new ExtractionError('unreadable', error.message, error);
  }
  // The parsers report malformed input with plain errors.
  return new ExtractionError('corrupt', `cause=${String(error)}`, error);
}
