import type { FileAccessModule } from '../../modules/file-access/FileAccessModule';
import { DocumentReadError } from '../ports/DocumentReadError';
import type { PdfReader } from '../ports/PdfReader';
import type { ZipReader } from '../ports/ZipReader';
import { getDocumentReadErrorCode } from './nativeErrors';

export function createAndroidZipReader(fileAccess: FileAccessModule): ZipReader {
  return {
    openArchive: (path) => fileAccess.openArchive(path).catch(throwReadError),
    readEntryBlock: (archiveId, entryIndex, offset, maxLength) =>
      fileAccess.readEntryBlock(archiveId, entryIndex, offset, maxLength).catch(throwReadError),
    closeArchive: (archiveId) => fileAccess.closeArchive(archiveId).catch(throwReadError),
  };
}

export function createAndroidPdfReader(fileAccess: FileAccessModule): PdfReader {
  return {
    openDocument: (path) => fileAccess.openDocument(path).catch(throwReadError),
    readPageTexts: (documentId, firstPageIndex, pageCount) =>
      fileAccess.readPageTexts(documentId, firstPageIndex, pageCount).catch(throwReadError),
    closeDocument: (documentId) => fileAccess.closeDocument(documentId).catch(throwReadError),
  };
}

function throwReadError(error: unknown): never {
  throw new DocumentReadError(getDocumentReadErrorCode(error), error);
}
