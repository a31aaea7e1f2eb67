import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RipplePressable } from '../controls/RipplePressable';
import type { LabeledAction } from '../LabeledAction';
import { AppText } from '../text/AppText';
import {
  createThemedStyles,
  gutters,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
  useEntranceStyle,
} from '../theme';

interface SnackbarProps {
  readonly message: string;
  readonly action?: LabeledAction;
}

/** Has its own margins. The host positions it and removes it after a timeout. */
export function Snackbar({ message, action }: SnackbarProps) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('scale');
  return (
    <Animated.View style={[styles.snackbar, entranceStyle]}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <AppText color="inverseOnSurface">{message}</AppText>
      </View>
      {action && (
        <RipplePressable
          rippleColor="inversePrimary"
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="labelLarge" color="inversePrimary">
            {action.label}
          </AppText>
        </RipplePressable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  snackbar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    margin: gutters.card,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.snackbar,
  },
  message: { flex: 1, padding: spacing.md },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
}));
