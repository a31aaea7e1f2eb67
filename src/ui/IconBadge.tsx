import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { iconSizes, radii, useTheme, type ColorPair } from './theme';

const TONES = {
  tonal: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
  neutral: { background: 'surfaceContainer', foreground: 'onSurfaceVariant' },
  success: { background: 'tertiaryContainer', foreground: 'tertiary' },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
} satisfies Record<string, ColorPair>;

interface IconBadgeProps {
  readonly icon: LucideIcon;
  readonly tone?: keyof typeof TONES;
  readonly shape?: 'circle' | 'square';
  readonly size?: 32 | 40 | 48;
}

/** An icon on a tinted circle or rounded square. */
export function IconBadge({ icon, tone = 'tonal', shape = 'circle', size = 40 }: IconBadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        styles[shape],
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon
        icon={icon}
        color={foreground}
        size={size === 48 ? iconSizes.standard : iconSizes.medium}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.full },
  square: { borderRadius: radii.chip },
});
