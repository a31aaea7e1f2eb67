import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const fontFamilies = {
  sans: 'Figtree_400Regular',
  sansMedium: 'Figtree_500Medium',
  sansSemiBold: 'Figtree_600SemiBold',
  sansBold: 'Figtree_700Bold',
  serif: 'Literata_400Regular',
  serifMedium: 'Literata_500Medium',
  serifSemiBold: 'Literata_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
  monoSemiBold: 'JetBrainsMono_600SemiBold',
} as const satisfies Record<string, FontFamily>;

function createTextStyle(fontFamily: FontFamily, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight, includeFontPadding: false } satisfies TextStyle;
}

export const typography = {
  displayLarge: { ...createTextStyle(fontFamilies.serifMedium, 56, 64), letterSpacing: -1 },
  headlineLarge: { ...createTextStyle(fontFamilies.serifMedium, 32, 44), letterSpacing: -0.5 },
  headlineMedium: { ...createTextStyle(fontFamilies.serifMedium, 28, 38), letterSpacing: -0.3 },
  headlineSmall: createTextStyle(fontFamilies.serifMedium, 22, 28),
  titleLarge: createTextStyle(fontFamilies.sansSemiBold, 20, 28),
  titleMedium: createTextStyle(fontFamilies.sansSemiBold, 16, 22),
  titleSmall: createTextStyle(fontFamilies.sansSemiBold, 15, 20),
  listTitle: createTextStyle(fontFamilies.sansMedium, 16, 22),
  bodyLarge: createTextStyle(fontFamilies.sans, 16, 24),
  bodyMedium: createTextStyle(fontFamilies.sans, 14, 20),
  bodySmall: createTextStyle(fontFamilies.sans, 12, 16),
  labelLarge: createTextStyle(fontFamilies.sansSemiBold, 14, 20),
  labelMedium: createTextStyle(fontFamilies.sansSemiBold, 12, 16),
  labelSmall: createTextStyle(fontFamilies.sansBold, 10, 12),
  queryInput: createTextStyle(fontFamilies.sansMedium, 17, 24),
  patternInput: createTextStyle(fontFamilies.mono, 16, 24),
  snippet: createTextStyle(fontFamilies.serif, 15, 22),
  documentBody: createTextStyle(fontFamilies.serif, 17, 28),
  code: createTextStyle(fontFamilies.mono, 13, 22),
};

export type TextVariant = keyof typeof typography;

/** Headings grow less than body text, so that their longest words still fit on a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  displayLarge: 1.3,
  headlineLarge: 1.2,
  headlineMedium: 1.3,
  headlineSmall: 1.6,
  titleLarge: 1.5,
};

/** Returns weight 600 of the typeface of `variant`. */
export function getSemiBoldFontFamily(variant: TextVariant): FontFamily {
  switch (typography[variant].fontFamily) {
    case fontFamilies.serif:
    case fontFamilies.serifMedium:
      return fontFamilies.serifSemiBold;
    case fontFamilies.mono:
      return fontFamilies.monoSemiBold;
    default:
      return fontFamilies.sansSemiBold;
  }
}
