// The app's text is English, so the device locale does not apply.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

const BYTES_PER_KB = 1024;
const LARGE_SIZE_UNITS = ['MB', 'GB'];

/** "4,812" */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "1 file", "4,812 files" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "412 KB", "2.4 MB", "184 MB". Each unit is 1,024 of the previous one. */
export function formatSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_KB) {
    return `${sizeBytes} B`;
  }
  let size = sizeBytes / BYTES_PER_KB;
  if (Math.round(size) < BYTES_PER_KB) {
    return `${Math.round(size)} KB`;
  }
  for (const unit of LARGE_SIZE_UNITS) {
    size /= BYTES_PER_KB;
    if (Math.round(size) < BYTES_PER_KB) {
      return `${roundSize(size)} ${unit}`;
    }
  }
  return `${roundSize(size / BYTES_PER_KB)} TB`;
}

function roundSize(size: number): number {
  return size < 10 ? Math.round(size * 10) / 10 : Math.round(size);
}
