/** These only draw a state. The row around one is the touch target and has the role and state. */

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '../Icon';
import { createThemedStyles, iconSizes, radii, useTransitionStyle } from '../theme';

interface SelectionControlProps {
  readonly isChecked: boolean;
}

export function Checkbox({ isChecked }: SelectionControlProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, styles.checkbox, isChecked && styles.filled]}>
      {isChecked && <Icon icon={Check} size={iconSizes.small} strokeWidth={3} color="onPrimary" />}
    </View>
  );
}

export function Radio({ isChecked }: SelectionControlProps) {
  const styles = useStyles();
  return (
    <View style={[styles.box, styles.radio, isChecked && styles.checkedRadio]}>
      {isChecked && <View style={styles.radioDot} />}
    </View>
  );
}

export function Switch({ isChecked }: SelectionControlProps) {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle(['backgroundColor', 'borderColor', 'transform']);
  return (
    <Animated.View style={[styles.track, isChecked && styles.filled, transitionStyle]}>
      <Animated.View style={[styles.thumb, isChecked && styles.checkedThumb, transitionStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: 4 },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  radio: { borderRadius: radii.full },
  checkedRadio: { borderColor: colors.primary },
  radioDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.primary },
  track: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceContainerHighest,
  },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
    transform: [{ translateX: -10 }, { scale: 16 / 24 }],
  },
  checkedThumb: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 10 }, { scale: 1 }],
  },
}));
