import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, STANDARD_EASING } from '../theme';

const OPEN_TIMING = { duration: durationsMs.long, easing: STANDARD_EASING };
const CLOSE_TIMING = { duration: durationsMs.medium, easing: STANDARD_EASING };

/** Twice Android's touch slop, so content that can scroll takes a drag before the sheet does. */
const DRAG_ACTIVATION_DISTANCE = 16;
const DISMISS_HEIGHT_FRACTION = 0.3;
/** In dp a second. */
const DISMISS_VELOCITY = 800;

export interface SheetLifecycle {
  /** The sheet slides in when it mounts open, and slides out when this becomes `false`. */
  readonly isOpen: boolean;
  /** Called for a press on the scrim and for a downward drag. It must set `isOpen` to `false`. */
  readonly onRequestClose: () => void;
  /** Called when the sheet has left the screen. */
  readonly onClosed: () => void;
}

export function useSheetMotion({ isOpen, onRequestClose, onClosed }: SheetLifecycle) {
  const isMotionReduced = useReducedMotion();
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  /** The part of the sheet's height that is below the screen. */
  const hiddenFraction = useSharedValue(1);
  const notifyClosed = useEffectEvent(onClosed);

  useEffect(() => {
    if (isOpen) {
      hiddenFraction.set(withTiming(0, OPEN_TIMING));
      return undefined;
    }
    hiddenFraction.set(withTiming(1, CLOSE_TIMING));
    // A timer fires even if the animation is interrupted, so a hidden sheet never blocks the screen.
    const timer = setTimeout(() => notifyClosed(), isMotionReduced ? 0 : CLOSE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMotionReduced, hiddenFraction]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    enabled: isOpen,
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      hiddenFraction.set(Math.max(0, translationY / sheetHeight.get()));
    },
    onDeactivate: ({ velocityY, canceled }) => {
      'worklet';
      const isPastThreshold =
        hiddenFraction.get() > DISMISS_HEIGHT_FRACTION || velocityY > DISMISS_VELOCITY;
      if (isPastThreshold && !canceled) {
        scheduleOnRN(onRequestClose);
      } else {
        hiddenFraction.set(withTiming(0, OPEN_TIMING));
      }
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * sheetHeight.get() }],
  }));

  function recordSheetHeight(event: LayoutChangeEvent): void {
    sheetHeight.set(event.nativeEvent.layout.height);
  }

  return { dragGesture, scrimStyle, sheetStyle, recordSheetHeight };
}
