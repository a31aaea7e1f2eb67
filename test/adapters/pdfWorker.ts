/** PDFium on a worker thread. It makes the same text calls as the phone's reader, and no others. */

import { readFileSync } from 'node:fs';

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { DocumentReadError } from '../../src/ports/DocumentReadError';
import { serveWorkerPort } from './workerPort';

const FPDF_ERR_PASSWORD = 4;
const UTF16_UNIT_BYTES = 2;

async function createPdfiumReader() {
  const wasmBinary = readFileSync(require.resolve('@embedpdf/pdfium/pdfium.wasm'));
  const library = await init({ wasmBinary });
  library.PDFiumExt_Init();
  /** The address of each open document's bytes, by the document's own address. */
  const bufferAddresses = new Map<number, number>();

  return {
    openDocument(path: string) {
      const bytes = readPdfFile(path);
      const bufferAddress = library.pdfium.wasmExports.malloc(bytes.length);
      getHeap(library).set(bytes, bufferAddress);
      const documentId = library.FPDF_LoadMemDocument(bufferAddress, bytes.length, '');
      if (documentId === 0) {
        const errorNumber = library.FPDF_GetLastError();
        library.pdfium.wasmExports.free(bufferAddress);
        const code = errorNumber === FPDF_ERR_PASSWORD ? 'encrypted' : 'corrupt';
        throw new DocumentReadError(code, `FPDF_GetLastError()=${errorNumber}`);
      }
      bufferAddresses.set(documentId, bufferAddress);
      return { documentId, pageCount: library.FPDF_GetPageCount(documentId) };
    },

    readPageTexts: (documentId: number, firstPageIndex: number, pageCount: number) =>
      Array.from({ length: pageCount }, (_, index) =>
        readPageText(library, documentId, firstPageIndex + index),
      ),

    closeDocument(documentId: number) {
      const bufferAddress = bufferAddresses.get(documentId);
      if (bufferAddress !== undefined) {
        bufferAddresses.delete(documentId);
        library.FPDF_CloseDocument(documentId);
        library.pdfium.wasmExports.free(bufferAddress);
      }
    },
  };
}

function readPdfFile(path: string): Buffer {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new DocumentReadError('unreadable', error);
  }
}

function readPageText(
  library: WrappedPdfiumModule,
  documentId: number,
  pageIndex: number,
): string | null {
  const page = library.FPDF_LoadPage(documentId, pageIndex);
  if (page === 0) {
    return null;
  }
  const textPage = library.FPDFText_LoadPage(page);
  const characterCount = Math.max(0, library.FPDFText_CountChars(textPage));
  const textAddress = library.pdfium.wasmExports.malloc((characterCount + 1) * UTF16_UNIT_BYTES);
  try {
    // The returned count includes the terminating NUL.
    const unitCount = library.FPDFText_GetText(textPage, 0, characterCount, textAddress);
    const byteLength = Math.max(0, unitCount - 1) * UTF16_UNIT_BYTES;
    return Buffer.from(getHeap(library).buffer, textAddress, byteLength).toString('utf16le');
  } finally {
    library.pdfium.wasmExports.free(textAddress);
    library.FPDFText_ClosePage(textPage);
    library.FPDF_ClosePage(page);
  }
}

/** The heap is replaced when it grows, so it is read again after every allocation. */
function getHeap(library: WrappedPdfiumModule): Uint8Array {
  return (library.pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;
}

serveWorkerPort(createPdfiumReader());
