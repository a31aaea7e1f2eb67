import { I18nManager } from 'react-native';

import { isRightToLeft } from '../format';

/**
 * Returns the `textAlign` that puts `text` on the side where its script starts. React Native aligns
 * by the layout direction, whatever the script, and its `left` means the start of the layout.
 */
export function getTextAlignment(text: string): 'left' | 'right' {
  return isRightToLeft(text) === I18nManager.getConstants().isRTL ? 'left' : 'right';
}
