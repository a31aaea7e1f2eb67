import { useMutation, useQueryClient } from '@tanstack/react-query';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { isValiError } from 'valibot';

import { createDirectory } from '../../../domain/file-operations/createDirectory';
import { STORAGE_QUERY_SCOPE } from '../../../state/queryKeys';
import { useRuntime } from '../../../state/RuntimeContext';
import { Button, Dialog, IconButton, TextField } from '../../../ui';
import { formatFileError } from '../../../ui/format';
import type { DirectoryBrowser } from './useDirectoryBrowser';

interface NewDirectoryButtonProps {
  readonly browser: DirectoryBrowser;
  readonly onCreated: (path: string) => void;
}

export function NewDirectoryButton({ browser, onCreated }: NewDirectoryButtonProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={FolderPlus}
        label="New folder"
        isDisabled={!browser.isAccessible}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && browser.directoryPath !== undefined && (
        <NewDirectoryDialog
          parentPath={browser.directoryPath}
          onCreated={onCreated}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

interface NewDirectoryDialogProps {
  readonly parentPath: string;
  readonly onCreated: (path: string) => void;
  readonly onClose: () => void;
}

function NewDirectoryDialog({ parentPath, onCreated, onClose }: NewDirectoryDialogProps) {
  const { fileSystem } = useRuntime().services;
  const queryClient = useQueryClient();
  const [name, setName] = useState('');
  const creation = useMutation({
    mutationFn: () => createDirectory(fileSystem, parentPath, name),
    async onSuccess(path) {
      await queryClient.invalidateQueries({ queryKey: [STORAGE_QUERY_SCOPE] });
      onClose();
      onCreated(path);
    },
  });

  function changeName(nextName: string): void {
    setName(nextName);
    creation.reset();
  }

  /** A press on the scrim does not discard a typed name. */
  function closeIfEmpty(): void {
    if (name === '') {
      onClose();
    }
  }

  return (
    <Dialog
      icon={FolderPlus}
      title="New folder"
      onRequestClose={closeIfEmpty}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onClose} />
          <Button label="Create" isBusy={creation.isPending} onPress={creation.mutate} />
        </>
      }
    >
      <TextField
        label="Folder name"
        value={name}
        onChangeText={changeName}
        errorMessage={creation.error && formatCreationError(creation.error)}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => creation.mutate()}
      />
    </Dialog>
  );
}

function formatCreationError(error: Error): string {
  return isValiError(error) ? error.issues[0].message : formatFileError(error);
}
