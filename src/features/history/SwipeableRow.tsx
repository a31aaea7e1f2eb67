import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText, createThemedStyles, Icon, iconSizes, radii, spacing } from '../../ui';
import type { Swipe } from './useSwipeToDelete';

const ACTION_START_MARGIN = spacing.xs;
const ACTION_END_MARGIN = spacing.sm;

interface SwipeableRowProps {
  readonly swipe: Swipe;
  readonly children: ReactNode;
}

/** Follows `swipe` and reveals Delete. `children` must offer deletion to screen readers. */
export function SwipeableRow({ swipe, children }: SwipeableRowProps) {
  const { gesture, swipeDistance, recordRowWidth } = swipe;
  const styles = useStyles();
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -swipeDistance.get() }] }));
  const tintStyle = useAnimatedStyle(() => ({ opacity: swipeDistance.get() > 0 ? 1 : 0 }));
  const actionStyle = useAnimatedStyle(() => ({
    width: Math.max(0, swipeDistance.get() - ACTION_START_MARGIN - ACTION_END_MARGIN),
  }));

  return (
    <View onLayout={recordRowWidth}>
      <Animated.View aria-hidden style={[styles.action, actionStyle]}>
        <View style={styles.actionContent}>
          <Icon icon={Trash} size={iconSizes.medium} color="onError" />
          <AppText variant="labelMedium" color="onError" numberOfLines={1}>
            Delete
          </AppText>
        </View>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.row, rowStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.tint, tintStyle]} />
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: ACTION_END_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
  actionContent: { width: 80, alignItems: 'center', gap: spacing.xxs },
  row: {
    overflow: 'hidden',
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  tint: { backgroundColor: colors.surfaceContainer },
}));
