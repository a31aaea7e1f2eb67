/** In window coordinates. */
export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

interface Size {
  readonly width: number;
  readonly height: number;
}

/** Aligns the menu's right edge with `anchor`, below it or else above it, and inside `viewport`. */
export function getMenuPosition(
  anchor: Bounds,
  menuSize: Size,
  viewport: Bounds,
): Pick<Bounds, 'left' | 'top'> {
  const fitsBelow = anchor.bottom + menuSize.height <= viewport.bottom;
  const top = fitsBelow ? anchor.bottom : Math.min(anchor.top, viewport.bottom) - menuSize.height;
  const left = Math.min(anchor.right, viewport.right) - menuSize.width;
  return { left: Math.max(left, viewport.left), top: Math.max(top, viewport.top) };
}
