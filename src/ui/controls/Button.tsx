import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../Icon';
import type { LabeledAction } from '../LabeledAction';
import { AppText } from '../text/AppText';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  iconSizes,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
  type ColorPair,
  type ColorToken,
} from '../theme';
import { InsetPressable } from './InsetPressable';

const VARIANT_COLORS = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
  outlined: { background: 'transparent', foreground: 'primary' },
  text: { background: 'transparent', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
} satisfies Record<string, ColorPair>;

const DISABLED_COLORS: ColorPair = {
  background: 'surfaceContainerHighest',
  foreground: 'onSurfaceVariant',
};

export interface ButtonProps extends LabeledAction {
  readonly variant?: keyof typeof VARIANT_COLORS;
  /** 40, 48 or 56 dp high. `footer` buttons share the width of their row equally. */
  readonly size?: 'small' | 'medium' | 'footer';
  readonly icon?: LucideIcon;
  /** Replaces the variant's label color, for a text button on a tinted surface. */
  readonly color?: ColorToken;
  readonly isDisabled?: boolean;
  /** Shows a spinner instead of the icon, and ignores presses. */
  readonly isBusy?: boolean;
  readonly 'aria-label'?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'medium',
  icon,
  color,
  isDisabled = false,
  isBusy = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasFill = VARIANT_COLORS[variant].background !== 'transparent';
  const colorPair = isDisabled && hasFill ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const foreground = color ?? colorPair.foreground;

  return (
    <InsetPressable
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      backgroundColor={colorPair.background}
      rippleColor={foreground}
      style={[
        styles.target,
        size === 'footer' && styles.footerTarget,
        isDisabled && !hasFill && styles.disabled,
        style,
      ]}
      shapeStyle={[
        styles.shape,
        styles[size],
        variant === 'outlined' && styles.outlined,
        variant === 'text' && styles.text,
      ]}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden size={iconSizes.button} color={colors[foreground]} />
      )}
      {icon && !isBusy && <Icon icon={icon} size={iconSizes.button} color={foreground} />}
      <AppText
        variant={size === 'footer' ? 'titleMedium' : 'labelLarge'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </InsetPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%' },
  footerTarget: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
  shape: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.inline,
    borderRadius: radii.full,
  },
  small: { minHeight: 40, paddingHorizontal: spacing.lg },
  medium: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.xxl },
  footer: { flexGrow: 1, minHeight: 56, paddingHorizontal: spacing.lg },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
}));
