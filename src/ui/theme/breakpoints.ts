import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 400;
const MAX_REGULAR_FONT_SCALE = 1.15;
/** The window's width divided by the font scale. */
const MIN_REGULAR_SCALED_WIDTH = 300;

/** Whether controls should use their short labels. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Whether text is so large for the window that two texts no longer fit side by side. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_SCALED_WIDTH;
}
