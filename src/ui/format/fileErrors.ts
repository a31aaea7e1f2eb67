import { FileOperationError, type FileErrorCode } from '../../ports/FileSystem';
import { ShareError, type ShareErrorCode } from '../../ports/ShareClient';

export const FILE_ERROR_MESSAGES: Record<FileErrorCode, string> = {
  'not-found': 'File no longer exists',
  'permission-denied': 'Allow access to your files in Settings, then try again',
  'disk-full': 'There isn’t enough space. Free some up and try again',
  'already-exists': 'That name is taken. Choose another one',
  'cross-volume': 'It can’t be moved there. Try copying it instead',
  'invalid-name': 'That name can’t be used here. Choose another one',
  other: 'Something went wrong. Check the storage and try again',
};

const SHARE_ERROR_MESSAGES: Record<ShareErrorCode, string> = {
  'no-handler': 'No app on this phone can open this file',
  'too-many-files': 'That’s too many files to share at once. Select fewer',
  other: 'The other app couldn’t be opened. Try again',
};

/** Accepts any thrown value. Never shows `error.message`, which is written for developers. */
export function formatFileError(error: unknown): string {
  if (error instanceof ShareError) {
    return SHARE_ERROR_MESSAGES[error.code];
  }
  return FILE_ERROR_MESSAGES[error instanceof FileOperationError ? error.code : 'other'];
}
