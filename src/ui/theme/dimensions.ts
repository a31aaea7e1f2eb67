/** All lengths are in dp. */

export const spacing = {
  xxs: 2,
  xs: 4,
  /** Between a small icon or a count and its label. */
  inline: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

/** Distances from the left and right edges of the screen. */
export const gutters = { card: 12, row: 16, document: 24, heading: 28 } as const;

export const radii = { groupItem: 4, segment: 6, chip: 12, card: 20, pane: 28, full: 999 } as const;

export const iconSizes = { small: 16, button: 18, medium: 20, standard: 22 } as const;

/** Values of `boxShadow`. All other surfaces are flat. */
export const shadows = {
  menu: '0 1px 3px rgba(0, 0, 0, 0.2), 0 4px 12px rgba(0, 0, 0, 0.18)',
  snackbar: '0 3px 8px rgba(0, 0, 0, 0.25)',
} as const;

export const MIN_TOUCH_TARGET = 48;
export const DISABLED_OPACITY = 0.5;
