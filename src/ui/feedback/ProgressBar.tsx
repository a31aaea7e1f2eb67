import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '../theme';

const INDETERMINATE_ANIMATION = {
  animationName: { from: { left: '-40%' }, to: { left: '100%' } },
  animationDuration: 1400,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface ProgressBarProps {
  /** Names the bar for screen readers. */
  readonly label: string;
  /** From 0 to 100. Without it the bar is indeterminate. */
  readonly percent?: number | null;
  readonly style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, percent = null, style }: ProgressBarProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  if (percent === null) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-busy
        style={[styles.bar, styles.track, style]}
      >
        <Animated.View
          style={[
            styles.indicator,
            styles.indeterminateIndicator,
            !isMotionReduced && INDETERMINATE_ANIMATION,
          ]}
        />
      </View>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, style]}
    >
      {percent > 0 && <View style={[styles.indicator, { flex: percent }]} />}
      {percent < 100 && <View style={[styles.track, { flex: 100 - percent }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: 4, flexDirection: 'row', gap: spacing.xs, overflow: 'hidden' },
  track: { borderRadius: radii.full, backgroundColor: colors.secondaryContainer },
  indicator: { minWidth: 4, borderRadius: radii.full, backgroundColor: colors.primary },
  indeterminateIndicator: { width: '40%' },
}));
