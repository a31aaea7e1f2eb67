import { fireEvent, render, screen } from '@testing-library/react-native';
import X from 'lucide-react-native/icons/x';

import { IconButton } from '../controls/IconButton';
import { ListItem } from './ListItem';

test.each(['checkbox', 'radio', 'switch'] as const)(
  'a row with a %s has its role and state',
  async (control) => {
    await render(<ListItem title="SD card" control={control} isChecked onPress={jest.fn()} />);

    expect(screen.getByRole(control, { name: 'SD card' })).toBeChecked();
  },
);

test('a press on the action does not press the row', async () => {
  const onPress = jest.fn();
  const onRemove = jest.fn();
  const action = <IconButton icon={X} label="Remove" onPress={onRemove} />;
  await render(<ListItem title="DCIM" onPress={onPress} action={action} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(onRemove).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});
