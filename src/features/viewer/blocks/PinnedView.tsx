import { Animated, type ViewProps } from 'react-native';

import { useHorizontalScroll } from './contexts';

/** Stays in place, above its siblings, while the document scrolls sideways. */
export function PinnedView({
  style,
  ...viewProps
}: Pick<ViewProps, 'style' | 'children' | 'aria-hidden'>) {
  const { scrollX } = useHorizontalScroll();
  return (
    <Animated.View
      {...viewProps}
      style={[style, { zIndex: 1, transform: [{ translateX: scrollX }] }]}
    />
  );
}
