import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { iconSizes, useTheme, type ColorToken } from './theme';

interface IconProps {
  readonly icon: LucideIcon;
  readonly color?: ColorToken;
  readonly size?: number;
  readonly strokeWidth?: number;
}

/** Decorative: screen readers skip it, so the enclosing control carries the label. */
export function Icon({
  icon: Glyph,
  color = 'onSurfaceVariant',
  size = iconSizes.standard,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
