import { File, FileMode } from 'expo-file-system';

import { toFileUri } from './toFileUri';

export async function readFileRange(
  path: string,
  offset: number,
  maxLength: number,
): Promise<Uint8Array> {
  const handle = new File(toFileUri(path)).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(maxLength);
  } finally {
    handle.close();
  }
}
