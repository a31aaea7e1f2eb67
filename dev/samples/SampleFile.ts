/** An invented document. All names, places and amounts are fictional. */
export interface SampleFile {
  /** Relative to the volume. */
  readonly path: string;
  readonly ageDays: number;
  readonly buildContent: () => string | Uint8Array | Promise<Uint8Array>;
}

export function joinLines(...lines: readonly string[]): string {
  return `${lines.join('\n')}\n`;
}
