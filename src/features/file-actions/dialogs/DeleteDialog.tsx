import Trash from 'lucide-react-native/icons/trash';

import type { FileMetadata } from '../../../engine/FileMetadata';
import { ConfirmDialog } from '../../../ui';
import { formatCount } from '../../../ui/format';
import { DialogFileList } from './DialogFileList';

const MAX_LISTED_FILE_COUNT = 4;

export interface DeleteDialogProps {
  readonly files: readonly FileMetadata[];
  readonly onRespond: (isConfirmed: boolean) => void;
}

export function DeleteDialog({ files, onRespond }: DeleteDialogProps) {
  const label = `Delete ${formatCount(files.length, 'file')}`;
  const subject = files.length === 1 ? 'It' : 'They';
  return (
    <ConfirmDialog
      isDestructive
      icon={Trash}
      title={`${label}?`}
      message={`${subject} will be removed from your phone for good. You can’t undo this.`}
      confirmLabel={label}
      onConfirm={() => onRespond(true)}
      onCancel={() => onRespond(false)}
    >
      <DialogFileList
        items={files.slice(0, MAX_LISTED_FILE_COUNT).map((file) => ({ file }))}
        totalCount={files.length}
      />
    </ConfirmDialog>
  );
}
