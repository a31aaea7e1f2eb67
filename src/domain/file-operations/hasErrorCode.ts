import { FileOperationError, type FileErrorCode } from '../../ports/FileSystem';

export function hasErrorCode(error: unknown, code: FileErrorCode): boolean {
  return error instanceof FileOperationError && error.code === code;
}
