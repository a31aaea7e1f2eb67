export * from './breakpoints';
export type { ColorPair, ColorToken } from './colors';
export * from './dimensions';
export * from './motion';
export * from './typography';
export * from './useTheme';
