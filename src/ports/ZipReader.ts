interface ZipEntry {
  readonly name: string;
  /** The size that the archive declares. A malformed entry can inflate to more. */
  readonly inflatedSizeBytes: number;
}

export interface ZipArchive {
  readonly archiveId: number;
  /** File entries in central directory order. */
  readonly entries: readonly ZipEntry[];
}

/** Reads ZIP entries without extracting them to disk. Rejects with `DocumentReadError`. */
export interface ZipReader {
  openArchive(path: string): Promise<ZipArchive>;

  /**
   * Returns the inflated bytes of `entries[entryIndex]` from `offset`, and fewer than `maxLength`
   * only at its end. Reading is sequential: `offset` is 0, which restarts the entry, or the number
   * of bytes read from it so far. Reads of different entries can be interleaved.
   */
  readEntryBlock(
    archiveId: number,
    entryIndex: number,
    offset: number,
    maxLength: number,
  ): Promise<Uint8Array>;

  /** Also closes the entries that were not read to their end. */
  closeArchive(archiveId: number): Promise<void>;
}
