import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { addCleanup } from '../../test/support/cleanup';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

/** Renders, without any provider, a child that throws until `onRestart` is called. */
async function renderFailingChild() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  addCleanup(() => consoleError.mockRestore());
  const onError = jest.fn();
  const onRestart = jest.fn();

  function Child() {
    if (onRestart.mock.calls.length === 0) {
      throw RENDER_ERROR;
    }
    return <Text>Search</Text>;
  }

  await render(
    <ErrorBoundary onError={onError} onRestart={onRestart}>
      <Child />
    </ErrorBoundary>,
  );
  return { onError };
}

test('a render error is passed to onError once', async () => {
  const { onError } = await renderFailingChild();

  expect(onError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('Restart mounts the children again', async () => {
  await renderFailingChild();

  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Search')).toBeOnTheScreen();
});
