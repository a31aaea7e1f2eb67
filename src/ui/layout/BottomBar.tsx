/** The layout that `NavigationBar` and `SelectionActionBar` share, so one can replace the other. */

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RipplePressable, type RipplePressableProps } from '../controls/RipplePressable';
import { Icon } from '../Icon';
import { AppText } from '../text/AppText';
import {
  createThemedStyles,
  DISABLED_OPACITY,
  durationsMs,
  fontFamilies,
  radii,
  spacing,
  useEntranceStyle,
  useTransitionStyle,
  type ColorToken,
} from '../theme';

/** Four labels still fit side by side at this font scale. */
const MAX_LABEL_SCALE = 1.6;

export function BottomBar({
  children,
  ...viewProps
}: Pick<ViewProps, 'role' | 'aria-label' | 'children'>) {
  const styles = useStyles();
  const entranceStyle = useEntranceStyle('fade');
  const { bottom, left, right } = useSafeAreaInsets();
  const insetStyle = {
    paddingBottom: Math.max(bottom, spacing.sm),
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View {...viewProps} collapsable={false} style={[styles.bar, insetStyle]}>
      <Animated.View style={[styles.items, entranceStyle]}>{children}</Animated.View>
    </View>
  );
}

interface BottomBarItemProps extends Pick<RipplePressableProps, 'role' | 'disabled' | 'onPress'> {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly color: ColorToken;
  readonly isSelected?: boolean;
}

export function BottomBarItem({
  icon,
  label,
  color,
  isSelected,
  ...pressableProps
}: BottomBarItemProps) {
  const styles = useStyles();
  const transitionStyle = useTransitionStyle(['opacity', 'transform'], durationsMs.medium);
  return (
    <RipplePressable
      {...pressableProps}
      aria-label={label}
      aria-selected={isSelected}
      style={[styles.item, pressableProps.disabled && styles.disabledItem]}
    >
      <View style={styles.iconArea}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.indicator,
            isSelected && styles.selectedIndicator,
            transitionStyle,
          ]}
        />
        <Icon
          icon={icon}
          color={isSelected ? 'onSecondaryContainer' : color}
          strokeWidth={isSelected ? 2.4 : 2}
        />
      </View>
      <AppText
        variant="labelMedium"
        color={isSelected ? 'onSurface' : color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[
          isSelected === true && styles.selectedLabel,
          isSelected === false && styles.unselectedLabel,
        ]}
      >
        {label}
      </AppText>
    </RipplePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surfaceContainer },
  items: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  item: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 10,
    borderRadius: radii.card,
  },
  disabledItem: { opacity: DISABLED_OPACITY },
  iconArea: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    borderRadius: radii.full,
    backgroundColor: colors.secondaryContainer,
    opacity: 0,
    transform: [{ scaleX: 0.5 }],
  },
  selectedIndicator: { opacity: 1, transform: [{ scaleX: 1 }] },
  selectedLabel: { fontFamily: fontFamilies.sansBold },
  unselectedLabel: { fontFamily: fontFamilies.sansMedium },
}));
