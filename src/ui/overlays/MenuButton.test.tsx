import { fireEvent, render, screen } from '@testing-library/react-native';
import Copy from 'lucide-react-native/icons/copy';

import { MenuButton } from './MenuButton';

test('selecting an item runs it and closes the menu', async () => {
  const onPress = jest.fn();
  await render(<MenuButton label="More" items={[{ icon: Copy, label: 'Copy', onPress }]} />);

  await fireEvent.press(screen.getByRole('button', { name: 'More' }));
  await fireEvent.press(screen.getByRole('menuitem', { name: 'Copy' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('menuitem')).toBeNull();
});
