/** The hooks return styles for `Animated.View`. With reduced motion, changes are immediate. */

import type { ViewStyle } from 'react-native';
import { cubicBezier, Easing, useReducedMotion } from 'react-native-reanimated';

export const durationsMs = { short: 150, medium: 200, long: 300 } as const;

const EASING_CONTROL_POINTS = [0.2, 0, 0, 1] as const;
const TIMING_FUNCTION = cubicBezier(...EASING_CONTROL_POINTS);

/** For `withTiming`, which obeys the system's reduced motion setting by default. */
export const STANDARD_EASING = Easing.bezier(...EASING_CONTROL_POINTS);

const ENTRANCE_KEYFRAMES = {
  fade: { from: { opacity: 0 }, to: { opacity: 1 } },
  scale: {
    from: { opacity: 0, transform: [{ scale: 0.95 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
};

/** Animates each later change of `properties`. */
export function useTransitionStyle<Property extends keyof ViewStyle>(
  properties: Property[],
  durationMs: number = durationsMs.short,
) {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) {
    return undefined;
  }
  return {
    transitionProperty: properties,
    transitionDuration: durationMs,
    transitionTimingFunction: TIMING_FUNCTION,
  };
}

/** Animates the view once, when it mounts. */
export function useEntranceStyle(effect: keyof typeof ENTRANCE_KEYFRAMES) {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) {
    return undefined;
  }
  return {
    animationName: ENTRANCE_KEYFRAMES[effect],
    animationDuration: durationsMs.short,
    animationTimingFunction: TIMING_FUNCTION,
  };
}
