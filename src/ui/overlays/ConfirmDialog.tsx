import { Button } from '../controls/Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'onRequestClose'> {
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly onConfirm: () => void;
  /** Also called for system Back and for a press on the scrim. */
  readonly onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog
      {...dialogProps}
      onRequestClose={onCancel}
      actions={
        <>
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
          <Button
            variant={dialogProps.isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
