export interface PdfDocument {
  readonly documentId: number;
  readonly pageCount: number;
}

/** Reads text layers with PDFium, on one background thread. Rejects with `DocumentReadError`. */
export interface PdfReader {
  /** Rejects with `encrypted` only if opening the document needs a password. */
  openDocument(path: string): Promise<PdfDocument>;

  /**
   * Returns PDFium's text for each page, unchanged: lines end in CRLF, and a hyphen at a line end
   * is U+FFFE. A page that cannot be loaded gives `null`. `firstPageIndex` is 0-based.
   */
  readPageTexts(
    documentId: number,
    firstPageIndex: number,
    pageCount: number,
  ): Promise<(string | null)[]>;

  closeDocument(documentId: number): Promise<void>;
}
