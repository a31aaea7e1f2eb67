import type { PdfDocument, PdfReader } from '../../../ports/PdfReader';
import type { FileMetadata } from '../../FileMetadata';
import { ExtractionError } from '../ExtractionError';
import type { ExtractionServices, TextSection } from '../Format';
import { cleanPageText } from './cleanPageText';

/** Few native round trips, yet a cancelled job does not wait long for the current one. */
const PAGES_PER_READ = 16;

export async function* extractPdf(
  file: FileMetadata,
  { pdfReader }: ExtractionServices,
): AsyncIterable<TextSection> {
  const document = await pdfReader.openDocument(file.path);
  let pageNumber = 0;
  let hasLoadedPage = false;
  let hasText = false;
  try {
    for await (const pageText of readPageTexts(pdfReader, document)) {
      const text = cleanPageText(pageText ?? '');
      pageNumber += 1;
      hasLoadedPage ||= pageText !== null;
      hasText ||= text !== '';
      yield { text, pageNumber, pageLabel: null };
    }
  } finally {
    await pdfReader.closeDocument(document.documentId);
  }
  if (!hasText) {
    const skipReason = hasLoadedPage ? 'no text layer' : 'corrupt';
    throw new ExtractionError(skipReason, `pageCount=${document.pageCount}`);
  }
}

async function* readPageTexts(
  pdfReader: PdfReader,
  { documentId, pageCount }: PdfDocument,
): AsyncIterable<string | null> {
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += PAGES_PER_READ) {
    const readCount = Math.min(PAGES_PER_READ, pageCount - pageIndex);
    yield* await pdfReader.readPageTexts(documentId, pageIndex, readCount);
  }
}
