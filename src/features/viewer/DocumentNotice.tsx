import FileIcon from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import { useStore } from 'zustand';

import type { SkipReason } from '../../engine/extraction/ExtractionError';
import type { FileMetadata } from '../../engine/FileMetadata';
import { useFileActions } from '../../state/FileActionsContext';
import { useRootNavigation } from '../../state/routes';
import { useRuntime } from '../../state/RuntimeContext';
import { useStorageAccess } from '../../state/useStorageAccess';
import { EmptyState, SKIP_REASON_ICONS } from '../../ui';
import { formatSkipReason } from '../../ui/format';
import { TextSkeleton } from './TextSkeleton';
import type { DocumentState } from './useOpenedDocument';

interface RetryProps {
  readonly onRetry: () => void;
}

interface DocumentNoticeProps extends RetryProps {
  /** Of kind `text` only if the text is empty. */
  readonly document: DocumentState;
  readonly file: FileMetadata | null;
}

/** Says why there is no text to show, and what to do next. */
export function DocumentNotice({ document, file, onRetry }: DocumentNoticeProps) {
  const navigation = useRootNavigation();
  switch (document.kind) {
    case 'loading':
      return <TextSkeleton />;
    case 'failed':
      return <FailureNotice onRetry={onRetry} />;
    case 'unreachable':
      return <UnreachableNotice onRetry={onRetry} />;
    case 'text':
      return file && <NoTextNotice file={file} skipReason={null} />;
    case 'no-text':
      return file && <NoTextNotice file={file} skipReason={document.skipReason} />;
    case 'missing':
      return (
        <EmptyState
          icon={FileX}
          title="File no longer exists"
          message="It was moved or deleted, so it won’t appear in your results any more."
          action={{ label: 'Go back', variant: 'tonal', onPress: () => navigation.goBack() }}
        />
      );
  }
}

export function FailureNotice({ onRetry }: RetryProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title="This file didn’t open"
      message="Its text couldn’t be loaded. The file itself hasn’t changed."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

function UnreachableNotice({ onRetry }: RetryProps) {
  const { isGranted } = useStorageAccess();
  return (
    <EmptyState
      icon={Unplug}
      title="This file can’t be reached"
      message={
        isGranted
          ? 'If it’s on an SD card, check that the card is in your phone.'
          : 'Turn on file access to read it.'
      }
      action={isGranted ? { label: 'Try again', onPress: onRetry } : undefined}
    />
  );
}

interface NoTextNoticeProps {
  readonly file: FileMetadata;
  /** `null` for a file that was read and is empty. */
  readonly skipReason: SkipReason | null;
}

function NoTextNotice({ file, skipReason }: NoTextNoticeProps) {
  const { openExternally } = useFileActions();
  const { indexManager } = useRuntime();
  const maxFileSizeMb = useStore(indexManager.store, (state) => state.settings.maxFileSizeMb);
  const action = {
    label: 'Open externally',
    icon: SquareArrowOutUpRight,
    onPress: () => void openExternally(file),
  };

  return skipReason === null ? (
    <EmptyState
      icon={FileIcon}
      title={file.sizeBytes === 0 ? 'This file is empty' : 'This file has no text'}
      message="There’s nothing to read here."
      action={action}
    />
  ) : (
    <EmptyState
      icon={SKIP_REASON_ICONS[skipReason]}
      title={formatSkipReason(skipReason, { sizeBytes: file.sizeBytes, maxFileSizeMb })}
      message="There’s no text to show here, but another app may be able to open it."
      action={action}
    />
  );
}
