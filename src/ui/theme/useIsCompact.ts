import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 400;
const MAX_REGULAR_FONT_SCALE = 1.15;

/** Whether controls should use their short labels. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || fontScale > MAX_REGULAR_FONT_SCALE;
}
