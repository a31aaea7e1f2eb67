import { render, screen, userEvent } from '@testing-library/react-native';

import { addCleanup } from '../../test/support/cleanup';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

function FailingChild(): never {
  throw RENDER_ERROR;
}

/** Renders no provider, because the restart screen must work without them. */
async function renderFailingChild() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  addCleanup(() => consoleError.mockRestore());
  const onError = jest.fn();
  const onRestart = jest.fn();

  await render(
    <ErrorBoundary onError={onError} onRestart={onRestart}>
      <FailingChild />
    </ErrorBoundary>,
  );
  return { onError, onRestart };
}

test('a render error is passed to onError once', async () => {
  const { onError } = await renderFailingChild();

  expect(onError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('a render error offers Restart instead of a blank screen', async () => {
  const { onRestart } = await renderFailingChild();

  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(onRestart).toHaveBeenCalledTimes(1);
});
