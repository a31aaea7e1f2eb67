import type { ViewStyle } from 'react-native';

import { isRightToLeft } from '../../../ui/format';

/** Columns and scroll offsets count from the left, so a right-to-left locale does not mirror them. */
export const DOCUMENT_DIRECTION_STYLE: ViewStyle = { direction: 'ltr' };

/** The `textAlign` of a paragraph inside a view with `DOCUMENT_DIRECTION_STYLE`. */
export function getParagraphAlignment(text: string): 'left' | 'right' {
  return isRightToLeft(text) ? 'right' : 'left';
}
