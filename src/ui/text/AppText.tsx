import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALES, typography, useTheme, type ColorToken, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorToken;
}

export function AppText({
  variant = 'bodyMedium',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
