import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../format';
import { haptics } from '../haptics';
import { Icon } from '../Icon';
import type { LabeledAction } from '../LabeledAction';
import { AppText } from '../text/AppText';
import { createThemedStyles, fontFamilies, iconSizes, radii, spacing } from '../theme';
import { InsetPressable } from './InsetPressable';

interface FilterChipProps extends LabeledAction {
  /**
   * - `check`: shows a check mark while selected.
   * - `grid`: the same, 40 dp high, for a `ChipGrid`.
   * - `removable`: an active filter that a press removes.
   */
  readonly variant?: 'plain' | 'check' | 'grid' | 'removable';
  readonly isSelected?: boolean;
  readonly count?: number;
}

export function FilterChip({
  label,
  onPress,
  variant = 'plain',
  isSelected = false,
  count,
}: FilterChipProps) {
  const styles = useStyles();
  const isRemovable = variant === 'removable';
  const isTonal = isSelected || isRemovable;
  const hasCheckMark = isSelected && (variant === 'check' || variant === 'grid');
  const foreground = isTonal ? 'onSecondaryContainer' : 'onSurface';
  const fullLabel = count === undefined ? label : `${label} ${formatNumber(count)}`;

  function handlePress(): void {
    haptics.playTick();
    onPress();
  }

  return (
    <InsetPressable
      role={isRemovable ? 'button' : 'checkbox'}
      aria-label={isRemovable ? `Remove ${fullLabel}` : fullLabel}
      aria-checked={isRemovable ? undefined : isSelected}
      onPress={handlePress}
      backgroundColor={isTonal ? 'secondaryContainer' : 'transparent'}
      style={styles.target}
      shapeStyle={[styles.chip, variant === 'grid' && styles.gridChip]}
    >
      {!isTonal && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      {hasCheckMark && (
        <Icon icon={Check} size={iconSizes.small} strokeWidth={2.5} color={foreground} />
      )}
      <AppText variant="labelLarge" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText color={foreground} style={styles.count}>
          {formatNumber(count)}
        </AppText>
      )}
      {isRemovable && <Icon icon={X} size={iconSizes.small} strokeWidth={2.5} color={foreground} />}
    </InsetPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: 280 },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inline,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
  gridChip: { minHeight: 40, gap: spacing.xs, paddingHorizontal: spacing.xs },
  outline: { borderWidth: 1, borderRadius: radii.chip, borderColor: colors.outlineVariant },
  label: { flexShrink: 1 },
  count: { fontFamily: fontFamilies.sansMedium },
}));
