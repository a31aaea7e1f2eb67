import { isRightToLeft } from '../format';

/**
 * Returns the `textAlign` that puts `text` on the side where its script starts. React Native aligns
 * by the layout direction, whatever the script.
 */
export function getTextAlignment(text: string): 'left' | 'right' {
  return isRightToLeft(text) ? 'right' : 'left';
}
