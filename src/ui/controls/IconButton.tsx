import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '../Icon';
import type { LabeledAction } from '../LabeledAction';
import { AppText } from '../text/AppText';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  type ColorToken,
} from '../theme';
import { LockBadge } from './LockBadge';
import { RipplePressable } from './RipplePressable';

export interface IconButtonProps extends LabeledAction {
  readonly icon: LucideIcon;
  readonly color?: ColorToken;
  readonly iconSize?: number;
  readonly isDisabled?: boolean;
  /** Shows a lock. The button stays pressable, so that it can offer the upgrade. */
  readonly isLocked?: boolean;
  /** The number of active options. Zero shows no badge. */
  readonly badgeCount?: number;
}

/** `label` is for screen readers, which hear a badge as ", locked" or ", 2 active" after it. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'onSurface',
  iconSize,
  isDisabled = false,
  isLocked = false,
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles();
  const hasCount = badgeCount > 0 && !isLocked;
  const labelParts = [label, isLocked && 'locked', hasCount && `${badgeCount} active`];

  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      <RipplePressable
        aria-label={labelParts.filter(Boolean).join(', ')}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.button}
      >
        <Icon icon={icon} size={iconSize} color={hasCount ? 'primary' : color} />
      </RipplePressable>
      {isLocked && (
        <View style={styles.badge}>
          <LockBadge />
        </View>
      )}
      {hasCount && (
        <View aria-hidden style={[styles.badge, styles.countBadge]}>
          <AppText variant="labelSmall" color="onPrimary" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  disabled: { opacity: DISABLED_OPACITY },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  badge: { position: 'absolute', top: 5, end: 3, pointerEvents: 'none' },
  countBadge: {
    minWidth: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
