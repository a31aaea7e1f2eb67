import type { FileAccessModule } from '../../modules/file-access/FileAccessModule';
import { ShareError, type ShareClient } from '../ports/ShareClient';
import { getShareErrorCode } from './nativeErrors';

export function createAndroidShareClient(fileAccess: FileAccessModule): ShareClient {
  return {
    shareFiles: (paths) => fileAccess.shareFiles(paths).catch(throwShareError),
    openFile: (path) => fileAccess.openFile(path).catch(throwShareError),
  };
}

function throwShareError(error: unknown): never {
  throw new ShareError(getShareErrorCode(error), error);
}
