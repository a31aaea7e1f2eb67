import { useState } from 'react';

import { formatActionError } from '../../../state/useRunAction';
import { ConfirmDialog, haptics, TextField } from '../../../ui';
import { FILE_SIZE_LIMIT_RANGE_MB } from '../../../user-data/indexSettingsRecord';
import { parseMaxFileSize } from './parseMaxFileSize';

const { min, max } = FILE_SIZE_LIMIT_RANGE_MB;
const INVALID_SIZE_MESSAGE = `Enter a whole number from ${min} to ${max}.`;

interface CustomSizeDialogProps {
  readonly initialSizeMb: number;
  /** If it rejects, the dialog shows the failure and keeps the text. */
  readonly onSave: (maxFileSizeMb: number) => Promise<void>;
  readonly onCancel: () => void;
}

export function CustomSizeDialog({ initialSizeMb, onSave, onCancel }: CustomSizeDialogProps) {
  const [text, setText] = useState(String(initialSizeMb));
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(null);
  }

  function submitText(): void {
    const maxFileSizeMb = parseMaxFileSize(text);
    if (maxFileSizeMb === null) {
      haptics.playReject();
      setErrorMessage(INVALID_SIZE_MESSAGE);
    } else {
      onSave(maxFileSizeMb).catch((error: unknown) => setErrorMessage(formatActionError(error)));
    }
  }

  return (
    <ConfirmDialog
      title="Custom size"
      message="A higher limit makes indexing slower and the index larger."
      confirmLabel="Save"
      onConfirm={submitText}
      onCancel={onCancel}
    >
      <TextField
        label="Read files up to"
        suffix="MB"
        value={text}
        errorMessage={errorMessage}
        inputMode="numeric"
        enterKeyHint="done"
        submitBehavior="submit"
        autoFocus
        selectTextOnFocus
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </ConfirmDialog>
  );
}
