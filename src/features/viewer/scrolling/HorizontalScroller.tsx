import { useMemo, useState, type ReactNode, type Ref } from 'react';
import {
  Animated,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from 'react-native';

import { HorizontalScrollContext, useDocument } from '../blocks/contexts';
import type { HorizontalBounds } from '../layout/gridColumns';

interface HorizontalScrollerProps {
  readonly ref: Ref<ScrollViewInstance>;
  readonly contentWidth: number;
  readonly children: ReactNode;
}

/** Scrolls code and grids sideways, and tells its descendants how far. */
export function HorizontalScroller({ ref, contentWidth, children }: HorizontalScrollerProps) {
  const { viewportWidth } = useDocument();
  const [scrollX] = useState(() => new Animated.Value(0));
  /** `scrollX` rounded down to whole viewports, so that scrolling seldom renders. */
  const [coarseScrollX, setCoarseScrollX] = useState(0);

  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
          setCoarseScrollX(Math.floor(nativeEvent.contentOffset.x / viewportWidth) * viewportWidth),
      }),
    [scrollX, viewportWidth],
  );
  const horizontalScroll = useMemo(
    () => ({
      scrollX,
      isNearViewport: ({ left, width }: HorizontalBounds) =>
        left + width > coarseScrollX - viewportWidth && left < coarseScrollX + 3 * viewportWidth,
    }),
    [scrollX, coarseScrollX, viewportWidth],
  );

  return (
    <Animated.ScrollView
      ref={ref}
      horizontal
      persistentScrollbar
      scrollEnabled={contentWidth > viewportWidth}
      scrollsChildToFocus={false}
      scrollEventThrottle={1}
      onScroll={handleScroll}
      style={{ width: viewportWidth }}
    >
      <View style={{ width: contentWidth }}>
        <HorizontalScrollContext value={horizontalScroll}>{children}</HorizontalScrollContext>
      </View>
    </Animated.ScrollView>
  );
}
