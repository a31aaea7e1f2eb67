import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** A spacer that keeps the end of the content clear of the system navigation bar. */
export function BottomInset() {
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: bottom + spacing.md }} />;
}
