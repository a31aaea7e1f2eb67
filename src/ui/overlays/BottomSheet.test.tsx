import { act, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BottomSheet } from './BottomSheet';

async function renderSheet() {
  const props = { title: 'Sort by', onRequestClose: jest.fn(), onClosed: jest.fn() };
  await render(<BottomSheet {...props} isOpen />, { wrapper: GestureHandlerRootView });
  return props;
}

async function dragSheet(event: { translationY: number; velocityY: number }): Promise<void> {
  await act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [event, event, event]));
}

test.each([
  { translationY: 900, velocityY: 0, expectedCallCount: 1 },
  { translationY: 20, velocityY: 2000, expectedCallCount: 1 },
  { translationY: 20, velocityY: 0, expectedCallCount: 0 },
])(
  'a drag of $translationY dp at $velocityY dp/s makes $expectedCallCount close requests',
  async ({ expectedCallCount, ...event }) => {
    const { onRequestClose } = await renderSheet();

    await dragSheet(event);

    expect(onRequestClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('onClosed is called after the sheet slides out', async () => {
  const props = await renderSheet();

  await screen.rerender(<BottomSheet {...props} isOpen={false} />);

  await waitFor(() => expect(props.onClosed).toHaveBeenCalledTimes(1));
});
