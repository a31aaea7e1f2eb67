import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderX from 'lucide-react-native/icons/folder-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { hasErrorCode } from '../../../domain/file-operations/hasErrorCode';
import { EmptyState } from '../../../ui';
import type { DirectoryBrowser } from './useDirectoryBrowser';

export function ListingError({ browser }: { readonly browser: DirectoryBrowser }) {
  const { listing, openParentDirectory } = browser;
  const backAction = { label: 'Go back', variant: 'tonal', onPress: openParentDirectory } as const;

  if (hasErrorCode(listing.error, 'permission-denied')) {
    return (
      <EmptyState
        icon={FolderLock}
        title="This folder is private"
        message="Android doesn’t let apps look inside it. Your other folders still open."
        action={backAction}
      />
    );
  }
  if (hasErrorCode(listing.error, 'not-found')) {
    return (
      <EmptyState
        icon={FolderX}
        title="This folder is gone"
        message="It was moved, renamed or deleted."
        action={backAction}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title="This folder didn’t open"
      message="Check that its storage is connected."
      action={{ label: 'Try again', variant: 'tonal', onPress: () => void listing.refetch() }}
    />
  );
}
