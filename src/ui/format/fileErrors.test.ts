import { FileOperationError } from '../../ports/FileSystem';
import { ShareError } from '../../ports/ShareClient';
import { formatFileError } from './fileErrors';

test.each([
  { error: new FileOperationError('copy', 'not-found', '/a'), expected: 'File no longer exists' },
  { error: new ShareError('no-handler'), expected: 'No app on this phone can open this file' },
  {
    error: new Error('EIO: /a'),
    expected: 'Something went wrong. Check the storage and try again',
  },
])('$error.name is shown as "$expected"', ({ error, expected }) => {
  expect(formatFileError(error)).toBe(expected);
});
