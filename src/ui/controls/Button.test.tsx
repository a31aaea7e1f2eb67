import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

test('a press on the label calls onPress once, without the event', async () => {
  const onPress = jest.fn();
  await render(<Button label="Rebuild" onPress={onPress} />);

  await fireEvent.press(screen.getByText('Rebuild'));

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each([{ isDisabled: true }, { isBusy: true }])('a press is ignored with %o', async (state) => {
  const onPress = jest.fn();
  await render(<Button {...state} label="Rebuild" onPress={onPress} />);

  await fireEvent.press(screen.getByText('Rebuild'));
  await fireEvent.press(screen.getByRole('button', { name: 'Rebuild' }));

  expect(onPress).not.toHaveBeenCalled();
});
