import { File, FileMode } from 'expo-file-system';

import { toFileUri } from './toFileUri';

export interface FileRange {
  readonly path: string;
  readonly fileSizeBytes: number;
  readonly offset: number;
  readonly maxLength: number;
}

export async function readFileRange(range: FileRange): Promise<Uint8Array> {
  const { path, fileSizeBytes, offset, maxLength } = range;
  const file = new File(toFileUri(path));
  // `open` waits for the storage on the JavaScript thread, and `bytes` does not.
  if (offset === 0 && fileSizeBytes <= maxLength) {
    return (await file.bytes()).subarray(0, maxLength);
  }

  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(maxLength);
  } finally {
    handle.close();
  }
}
