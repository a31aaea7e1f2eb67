/** `unreadable` means that the file could not be opened or read, whatever its content. */
export type DocumentReadErrorCode = 'encrypted' | 'corrupt' | 'unreadable';

/** The error of `ZipReader` and `PdfReader`. */
export class DocumentReadError extends Error {
  override readonly name = 'DocumentReadError';
  readonly code: DocumentReadErrorCode;

  constructor(code: DocumentReadErrorCode, cause: unknown) {
    super(`Document read failed: code=${code}, cause=${String(cause)}`, { cause });
    this.code = code;
  }
}
