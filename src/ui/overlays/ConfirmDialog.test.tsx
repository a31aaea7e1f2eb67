import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { ConfirmDialog } from './ConfirmDialog';

async function renderDialog() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(<ConfirmDialog title="Delete 3 files?" confirmLabel="Delete" {...callbacks} />);
  return callbacks;
}

test('the main button confirms', async () => {
  const { onConfirm } = await renderDialog();

  await fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('system Back cancels', async () => {
  const { onCancel } = await renderDialog();

  await fireEvent(screen.getByLabelText('Delete 3 files?'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('a press on the scrim cancels', async () => {
  const { onCancel } = await renderDialog();
  await waitFor(() => expect(screen.getByTestId('backdrop')).toBeEnabled());

  await fireEvent.press(screen.getByTestId('backdrop'));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
