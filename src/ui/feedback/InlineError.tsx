import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '../Icon';
import { AppText } from '../text/AppText';
import { fontFamilies, iconSizes, spacing, useEntranceStyle } from '../theme';

interface InlineErrorProps {
  readonly message: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function InlineError({ message, style }: InlineErrorProps) {
  const entranceStyle = useEntranceStyle('fade');
  return (
    <Animated.View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.row, entranceStyle, style]}
    >
      <Icon icon={CircleAlert} size={iconSizes.button} color="error" />
      <AppText color="error" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1, fontFamily: fontFamilies.sansMedium },
});
