/** Passes files to other apps, with read access only. Rejects with `ShareError`. */
export interface ShareClient {
  /** Resolves when the system share sheet opens. */
  shareFiles(paths: readonly string[]): Promise<void>;

  openFile(path: string): Promise<void>;
}

export type ShareErrorCode = 'no-handler' | 'too-many-files' | 'other';

export class ShareError extends Error {
  override readonly name = 'ShareError';
  readonly code: ShareErrorCode;

  constructor(code: ShareErrorCode, cause?: unknown) {
    super(`Share failed: code=${code}`, { cause });
    this.code = code;
  }
}
