import { useLayoutEffect } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDelay, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs, haptics, STANDARD_EASING } from '../../ui';

const DELETE_WIDTH_FRACTION = 0.4;
const ACTIVATION_DISTANCE = 12;
const SLIDE_TIMING = { duration: durationsMs.medium, easing: STANDARD_EASING };

/** A row that is still mounted after this time was not deleted, and slides back in. */
const RESTORE_DELAY_MS = 1000;

const { playTick } = haptics;

export type Swipe = ReturnType<typeof useSwipeToDelete>;

/** `swipeDistance` is how far the row has moved left. It is reset when `itemKey` changes. */
export function useSwipeToDelete(itemKey: string, onDelete: () => void) {
  const rowWidth = useSharedValue(0);
  const swipeDistance = useSharedValue(0);

  // The list reuses a deleted item's row for another item.
  useLayoutEffect(() => swipeDistance.set(0), [itemKey, swipeDistance]);

  const gesture = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const deleteDistance = rowWidth.get() * DELETE_WIDTH_FRACTION;
      const wasPastThreshold = swipeDistance.get() > deleteDistance;
      swipeDistance.set(Math.max(0, -translationX));
      const isPastThreshold = swipeDistance.get() > deleteDistance;
      if (isPastThreshold !== wasPastThreshold) {
        scheduleOnRN(playTick);
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (canceled || swipeDistance.get() <= rowWidth.get() * DELETE_WIDTH_FRACTION) {
        swipeDistance.set(withTiming(0, SLIDE_TIMING));
        return;
      }
      swipeDistance.set(
        withSequence(
          withTiming(rowWidth.get(), SLIDE_TIMING, () => scheduleOnRN(onDelete)),
          withDelay(RESTORE_DELAY_MS, withTiming(0, SLIDE_TIMING)),
        ),
      );
    },
  });

  function recordRowWidth(event: LayoutChangeEvent): void {
    rowWidth.set(event.nativeEvent.layout.width);
  }

  return { gesture, swipeDistance, recordRowWidth };
}
